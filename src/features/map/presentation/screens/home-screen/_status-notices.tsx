import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Move from 'lucide-react-native/icons/move';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';

import { useTranslate } from '@/core/i18n/use-translate';
import { useIsOffline } from '@/core/network/network-context';
import { useLocationState } from '@/features/location/presentation/location-context';

import { useItemState, useOverlayState } from '../../map-context';
import { Notice } from './_notice';

export function StatusNotices(): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const hasWriteError = useItemState((state) => state.hasWriteError);
  const isLocating = useLocationState((state) => state.isLocating);
  const liftedId = useOverlayState((state) => state.liftedMarkerId);
  // A marker that is deleted while lifted sends no drag end.
  const isLifting = useItemState(
    ({ items }) =>
      liftedId !== undefined && items.getItem(liftedId) !== undefined
  );
  const omittedCount = useOverlayState((state) => state.omittedCircleCount);

  return (
    <>
      {hasWriteError && (
        <Notice
          icon={TriangleAlert}
          iconColor="danger"
          text={t('map.notSaved')}
        />
      )}
      {isOffline && <Notice icon={CloudOff} text={t('map.offline')} />}
      {omittedCount > 0 && (
        <Notice
          icon={ZoomIn}
          text={t('map.omittedCircles', { count: omittedCount })}
        />
      )}
      {isLocating && <Notice icon={LocateFixed} text={t('map.locating')} />}
      {isLifting && <Notice icon={Move} text={t('map.markerLifted')} />}
    </>
  );
}
