import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/core/components/app-text';
import { CardSegment } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { Page } from '@/core/components/page';
import { ThemedIcon } from '@/core/components/themed-icon';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import catalog from '../domain/licence-catalog.json';
import { getLicenceText } from '../domain/licences';

export function LicencesScreen(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [expansionByName, setExpansionByName] = useState<
    Record<string, boolean>
  >({});

  return (
    <Page title={t('licences.title')} isScrollable={false}>
      <FlashList
        data={catalog.packages}
        extraData={expansionByName}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        ListHeaderComponent={
          <AppText color="textSecondary" style={styles.summary}>
            {t('licences.summary', { count: catalog.packages.length })}
          </AppText>
        }
        renderItem={({ item, index }) => {
          const isExpanded = expansionByName[item.name] === true;
          return (
            <CardSegment
              isFirst={index === 0}
              isLast={index === catalog.packages.length - 1}
            >
              <ListRow
                title={item.name}
                subtitle={item.licence}
                aria-expanded={isExpanded}
                trailing={
                  <ThemedIcon
                    icon={isExpanded ? ChevronUp : ChevronDown}
                    color="textSecondary"
                    size="iconSmall"
                  />
                }
                onPress={() =>
                  setExpansionByName({
                    ...expansionByName,
                    [item.name]: !isExpanded,
                  })
                }
              />
              {isExpanded && (
                <AppText
                  variant="caption"
                  color="textSecondary"
                  style={styles.licence}
                >
                  {getLicenceText(catalog, item) ||
                    t('licences.noText', { licence: item.licence })}
                </AppText>
              )}
            </CardSegment>
          );
        }}
      />
    </Page>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { marginBottom: spacing.lg },
  licence: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
