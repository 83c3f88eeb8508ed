import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Separator } from '@/core/components/card';
import { IconBadge } from '@/core/components/icon-badge';
import { ListRow } from '@/core/components/list-row';
import type { LatLng } from '@/core/geo/lat-lng';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { createPositionTarget } from '@/features/map/domain/camera-targets';
import { CoordinatesCard } from '@/features/map/presentation/components/coordinates-card';
import { useMapServices } from '@/features/map/presentation/map-context';
import {
  openNewCircleEditor,
  returnToMap,
} from '@/features/map/presentation/map-navigation';
import { useItemActions } from '@/features/map/presentation/use-item-actions';

/** Shows how the search text was read, and what can be done there. */
export function PositionCard({
  position,
}: {
  readonly position: LatLng;
}): ReactNode {
  const t = useTranslate();
  const { viewportStore } = useMapServices();
  const { dropMarker } = useItemActions();

  function showPosition(): void {
    viewportStore.getState().requestCamera(createPositionTarget(position));
    returnToMap();
  }

  return (
    <View style={useStyles().cards}>
      <CoordinatesCard label={t('sheet.coordinates')} position={position} />
      <Card>
        <ListRow
          title={t('saved.goThere')}
          leading={<IconBadge icon={Crosshair} />}
          onPress={showPosition}
        />
        <Separator />
        <ListRow
          title={t('saved.addMarker')}
          leading={<IconBadge icon={MapPinPlus} />}
          onPress={() => {
            dropMarker(position);
            showPosition();
          }}
        />
        <Separator />
        <ListRow
          title={t('saved.addCircle')}
          leading={<IconBadge icon={CirclePlus} />}
          onPress={() => {
            showPosition();
            openNewCircleEditor(position);
          }}
        />
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cards: { gap: spacing.sm, marginBottom: spacing.md },
}));
