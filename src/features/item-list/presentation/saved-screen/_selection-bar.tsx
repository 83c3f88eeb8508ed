import Blend from 'lucide-react-native/icons/blend';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Palette from 'lucide-react-native/icons/palette';
import Radius from 'lucide-react-native/icons/radius';
import Trash from 'lucide-react-native/icons/trash';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { ActionTile } from '@/core/components/action-tile';
import { useTranslate } from '@/core/i18n/use-translate';
import { useBackButton } from '@/core/navigation/use-back-button';
import { createStyles } from '@/core/theme/create-styles';

import { SelectionDialog, type SelectionDialogName } from './_selection-dialog';
import type { Selection } from './_use-selection';
import { useSelectionActions } from './_use-selection-actions';

/** One row of actions. It scrolls sideways rather than cover the list. */
export function SelectionBar({
  selection,
}: {
  readonly selection: Selection;
}): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const actions = useSelectionActions(selection);
  const [dialogName, setDialogName] = useState<SelectionDialogName>();
  const hasNoCircle = selection.circleCount === 0;
  const isEmpty = selection.itemCount === 0;
  useBackButton(selection.endSelection);

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        style={styles.bar}
        contentContainerStyle={styles.tiles}
      >
        <BarTile
          icon={Blend}
          label={t('selection.coverage')}
          isDisabled={hasNoCircle}
          onPress={actions.openCoverage}
        />
        <BarTile
          icon={Palette}
          label={t('selection.recolor')}
          isDisabled={isEmpty}
          onPress={() => setDialogName('recolor')}
        />
        <BarTile
          icon={Radius}
          label={t('selection.setRadius')}
          isDisabled={hasNoCircle}
          onPress={() => setDialogName('setRadius')}
        />
        <BarTile
          icon={CirclePlus}
          label={t('selection.drawCircles')}
          isDisabled={selection.markerCount === 0}
          onPress={() => setDialogName('drawCircles')}
        />
        <BarTile
          icon={Trash}
          label={t('common.delete')}
          tone="danger"
          isDisabled={isEmpty}
          onPress={() => void actions.confirmAndDelete()}
        />
      </ScrollView>
      {dialogName && (
        <SelectionDialog
          name={dialogName}
          selection={selection}
          onClose={() => setDialogName(undefined)}
        />
      )}
    </>
  );
}

/** In a column, the tile is as wide as its label at any text size. */
function BarTile(props: ComponentProps<typeof ActionTile>): ReactNode {
  return (
    <View style={useStyles().tile}>
      <ActionTile {...props} />
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  bar: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.sm,
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  tiles: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  tile: { flexGrow: 1, minWidth: sizes.button },
}));
