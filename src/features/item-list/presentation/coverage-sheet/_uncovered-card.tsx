import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/core/components/card';
import { IconBadge } from '@/core/components/icon-badge';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';
import { ExportDialog } from '@/features/import-export/presentation/components/export-dialog';
import type { Marker } from '@/features/map/domain/models/map-item';

interface UncoveredCardProps {
  readonly uncoveredMarkers: readonly Marker[];
  readonly markerCount: number;
}

export function UncoveredCard({
  uncoveredMarkers,
  markerCount,
}: UncoveredCardProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isExporting, setIsExporting] = useState(false);
  const count = uncoveredMarkers.length;
  const subtitle = t('coverage.coveredShare', {
    covered: markerCount - count,
    total: markerCount,
  });

  return (
    <Card>
      {count === 0 ? (
        <ListRow
          leading={<IconBadge icon={MapPinCheck} tint={colors.success} />}
          title={t('coverage.allCovered')}
          subtitle={subtitle}
        />
      ) : (
        <ListRow
          leading={<IconBadge icon={MapPinOff} tint={colors.danger} />}
          title={t('coverage.uncoveredCount', { count })}
          subtitle={subtitle}
          trailing={
            <View style={styles.action}>
              <IconButton
                icon={Share}
                label={t('coverage.exportUncovered')}
                appearance="plain"
                color="primary"
                onPress={() => setIsExporting(true)}
              />
            </View>
          }
        />
      )}
      {isExporting && (
        <ExportDialog
          items={uncoveredMarkers}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  action: { marginHorizontal: -spacing.md },
}));
