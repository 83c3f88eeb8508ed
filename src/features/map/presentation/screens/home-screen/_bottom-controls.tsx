import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { useLocationState } from '@/features/location/presentation/location-context';

import {
  createPositionTarget,
  createZoomTarget,
} from '../../../domain/camera-targets';
import { useItemState, useViewportState } from '../../map-context';
import { openNewCircleEditor } from '../../map-navigation';
import { ControlGroup } from './_control-group';
import { Notice } from './_notice';
import { ScaleBar } from './_scale-bar';

export function BottomControls(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const isEmpty = useItemState(
    (state) => state.circleCount + state.markerCount === 0
  );
  const requestCamera = useViewportState((state) => state.requestCamera);
  const hasPermission = useLocationState((state) => state.hasPermission);
  const isLocating = useLocationState((state) => state.isLocating);
  const requestPosition = useLocationState((state) => state.requestPosition);

  async function centerOnUser(): Promise<void> {
    const position = await requestPosition();
    if (position) requestCamera(createPositionTarget(position));
  }

  return (
    <View style={styles.column}>
      {isEmpty && (
        <View style={styles.hint}>
          <Notice text={t('map.emptyHint')} />
        </View>
      )}
      <ControlGroup
        controls={[
          {
            icon: ZoomIn,
            label: t('map.zoomIn'),
            onPress: () => requestCamera(createZoomTarget(1)),
          },
          {
            icon: ZoomOut,
            label: t('map.zoomOut'),
            onPress: () => requestCamera(createZoomTarget(-1)),
          },
        ]}
      />
      <ControlGroup
        controls={[
          {
            icon: hasPermission ? LocateFixed : Locate,
            label: t('map.myLocation'),
            isActive: hasPermission,
            isBusy: isLocating,
            onPress: () => void centerOnUser(),
          },
        ]}
      />
      <ScaleBar />
      <Button
        label={t('map.addCircle')}
        icon={Plus}
        onPress={() => openNewCircleEditor()}
        style={styles.addButton}
      />
    </View>
  );
}

const useStyles = createStyles(({ radii, shadows, spacing }) => ({
  column: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'flex-end',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  hint: { alignSelf: 'stretch', alignItems: 'center', pointerEvents: 'none' },
  addButton: { borderRadius: radii.full, boxShadow: shadows.floating },
}));
