import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, useWindowDimensions, View } from 'react-native';

import { createRequiredContext } from '@/core/context/create-required-context';

type AppSize = Pick<LayoutRectangle, 'width' | 'height'>;

const [AppSizeContext, useAppSize] =
  createRequiredContext<AppSize>('AppSizeContext');

/** Returns the size of the app's root view, which may not fill the window. */
export { useAppSize };

export function AppSizeProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const [size, setSize] = useState<AppSize>(useWindowDimensions());
  return (
    <View
      style={{ flex: 1 }}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <AppSizeContext value={size}>{children}</AppSizeContext>
    </View>
  );
}
