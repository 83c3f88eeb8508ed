import { getMarkSvg, ICON_CORNER_RADIUS } from '@assets/artwork';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { lightPalette } from '@/core/theme/palette';

const ICON_SVG = getMarkSvg({
  color: lightPalette.onPrimary,
  backgroundColor: lightPalette.primary,
  cornerRadius: ICON_CORNER_RADIUS,
});

/** The app icon. It is decorative, and the same in both colour schemes. */
export function BrandMark({ size }: { readonly size: number }): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={ICON_SVG} width={size} height={size} />
    </View>
  );
}
