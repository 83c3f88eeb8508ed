import { useEffect, useLayoutEffect } from 'react';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { useBackButton } from '@/core/navigation/use-back-button';

import { useMapServices } from '../../map-context';
import type { MapSheetProps } from './sheet-props';

export type PanelProps<Row> = MapSheetProps<Row> & {
  readonly onClose: () => void;
};

/** Pads the map, moves the camera, announces the sheet, and handles Back. */
export function useSheetPresence<Row>(
  { label, cameraTarget, onClose }: PanelProps<Row>,
  sheetHeight: number,
  isMeasured: boolean
): void {
  const { viewportStore } = useMapServices();
  useAnnouncement(label);
  useBackButton(onClose);

  useLayoutEffect(() => {
    viewportStore.setState({ sheetHeight });
    return () => viewportStore.setState({ sheetHeight: undefined });
  }, [viewportStore, sheetHeight]);

  useEffect(() => {
    if (cameraTarget) viewportStore.getState().requestCamera(cameraTarget);
  }, [viewportStore, cameraTarget, isMeasured]);
}
