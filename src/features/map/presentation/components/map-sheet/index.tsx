import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsTablet } from '@/core/theme/use-is-tablet';

import { returnToMap } from '../../map-navigation';
import { BottomPanel } from './_bottom-panel';
import { FormPanel } from './_form-panel';
import { SidePanel } from './_side-panel';
import type { MapSheetProps } from './sheet-props';

export { SheetHeader } from './_sheet-header';

/**
 * A draggable sheet above the map, or a side panel on a tablet. It pads the
 * map, and is not rendered while another screen is on top.
 */
export function MapSheet<Row>({
  onClose = returnToMap,
  ...props
}: MapSheetProps<Row>): ReactNode {
  const PhonePanel = props.isForm ? FormPanel : BottomPanel;
  const Panel = useIsTablet() ? SidePanel : PhonePanel;
  if (!useIsFocused()) return null;
  return <Panel {...props} onClose={onClose} />;
}
