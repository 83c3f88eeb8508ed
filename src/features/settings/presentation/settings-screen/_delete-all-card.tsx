import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { IconBadge } from '@/core/components/icon-badge';
import { ListRow } from '@/core/components/list-row';
import { useTranslate } from '@/core/i18n/use-translate';
import { SNACKBAR_TIMEOUT_MS } from '@/core/notifications/notification-store';
import { useNotifications } from '@/core/notifications/use-notifications';
import { useAppTheme } from '@/core/theme/theme';
import { formatItemCounts } from '@/features/map/presentation/item-text';
import {
  useItemState,
  useMapServices,
} from '@/features/map/presentation/map-context';
import { useUndoableChange } from '@/features/map/presentation/use-undoable-change';

const UNDO_SECONDS = SNACKBAR_TIMEOUT_MS / 1000;

export function DeleteAllCard(): ReactNode {
  const t = useTranslate();
  const { colors, spacing } = useAppTheme();
  const { itemStore } = useMapServices();
  const { requestConfirmation } = useNotifications();
  const applyUndoableChange = useUndoableChange();
  const hasItems = useItemState(
    (state) => state.circleCount + state.markerCount > 0
  );

  async function deleteAllItems(): Promise<void> {
    const state = itemStore.getState();
    const params = { items: formatItemCounts(state, t) };
    const countedItems = [state.items.getCircles(), state.items.getMarkers()];
    const isConfirmed = await requestConfirmation({
      title: { key: 'settings.deleteAll.title' },
      body: {
        key: 'settings.deleteAll.body',
        params: { ...params, seconds: UNDO_SECONDS },
      },
      confirmKey: 'settings.deleteAll.confirm',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await applyUndoableChange(
      { deletedIds: countedItems.flat().map((item) => item.id) },
      { key: 'settings.deleteAll.done', params }
    );
  }

  return (
    <Card style={{ marginTop: spacing.lg }}>
      <ListRow
        title={t('settings.deleteAll')}
        titleColor="danger"
        leading={
          <IconBadge icon={Trash} tint={colors.danger} size="badgeSmall" />
        }
        trailing={null}
        disabled={!hasItems}
        onPress={() => void deleteAllItems()}
      />
    </Card>
  );
}
