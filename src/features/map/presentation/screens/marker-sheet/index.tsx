import { Redirect } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { Card, CardSegment } from '@/core/components/card';
import { SectionTitle } from '@/core/components/section-title';
import type { Translate } from '@/core/i18n/translate';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import { updateItem } from '../../../domain/models/item-factory';
import type { Circle, Marker } from '../../../domain/models/map-item';
import { getSwatchName } from '../../../domain/models/swatch';
import { CoordinatesCard } from '../../components/coordinates-card';
import { ItemBadge } from '../../components/item-badge';
import { MapSheet, SheetHeader } from '../../components/map-sheet';
import { SwatchPicker } from '../../components/swatch-picker';
import { getItemTitle } from '../../item-text';
import { useItemState } from '../../map-context';
import { openNewCircleEditor } from '../../map-navigation';
import { useItemActions } from '../../use-item-actions';
import { useSheetItem } from '../../use-sheet-item';
import { CircleDistanceRow } from './_circle-distance-row';
import { MarkerActions } from './_marker-actions';

export function MarkerSheet(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const items = useItemState((state) => state.items);

  const { saveItem, confirmAndDelete } = useItemActions();
  const { item: marker, cameraTarget } = useSheetItem();
  if (marker?.kind !== 'marker') return <Redirect href="/" />;

  const title = getItemTitle(marker, t);
  const coveringCircles = items.findCirclesAt(marker);
  const nearestCircle =
    coveringCircles.length === 0 ? items.findNearestCircle(marker) : undefined;
  const rows = nearestCircle ? [nearestCircle] : coveringCircles;

  return (
    <MapSheet
      label={title}
      cameraTarget={cameraTarget}
      header={
        <SheetHeader
          badge={<ItemBadge item={marker} />}
          title={title}
          subtitle={getSubtitle(marker, coveringCircles, t)}
        />
      }
      details={
        <>
          <MarkerActions marker={marker} />
          {rows.length > 0 && (
            <SectionTitle>
              {t(nearestCircle ? 'sheet.nearestTitle' : 'sheet.coveringTitle')}
            </SectionTitle>
          )}
        </>
      }
      rows={rows}
      renderRow={(circle, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <CircleDistanceRow
            circle={circle}
            marker={marker}
            isCovering={!nearestCircle}
          />
        </CardSegment>
      )}
    >
      <CoordinatesCard label={t('sheet.coordinates')} position={marker} />
      <Card style={styles.swatches}>
        <SwatchPicker
          value={marker.color}
          onChange={(color) => saveItem(updateItem(marker, { color }))}
        />
      </Card>
      <View style={styles.buttons}>
        <Button
          label={t('sheet.addCircleHere')}
          icon={CirclePlus}
          onPress={() => openNewCircleEditor(marker)}
          style={styles.addButton}
        />
        <Button
          label={t('common.delete')}
          icon={Trash}
          tone="danger"
          onPress={() => void confirmAndDelete(marker)}
          style={styles.deleteButton}
        />
      </View>
    </MapSheet>
  );
}

function getSubtitle(
  marker: Marker,
  coveringCircles: readonly Circle[],
  t: Translate
): string {
  const color = t(`swatch.${getSwatchName(marker.color)}`);
  const count = coveringCircles.length;
  const title = coveringCircles[0]?.label;
  if (count === 0) return color;
  if (count === 1 && title) return t('sheet.insideOne', { color, title });
  return t('sheet.insideMany', { color, count });
}

const useStyles = createStyles(({ spacing }) => ({
  swatches: { padding: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  addButton: { flexGrow: 8, maxWidth: '100%' },
  deleteButton: { flexGrow: 1 },
}));
