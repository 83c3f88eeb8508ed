import Link2Off from 'lucide-react-native/icons/link-2-off';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { StatusPanel } from '@/core/components/status-panel';
import { useCoreServices } from '@/core/context/core-context';
import type { CoordinateError } from '@/core/geo/coordinate-text';
import { createStyles } from '@/core/theme/create-styles';
import { formatCoordinates } from '@/features/map/domain/measurement-format';

interface NoMatchStateProps {
  /** Why the search text is no position either. */
  readonly error: CoordinateError;
  readonly onChangeQuery: (query: string) => void;
}

export function NoMatchState({
  error,
  onChangeQuery,
}: NoMatchStateProps): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const styles = useStyles();

  if (error.reason === 'link') {
    return (
      <StatusPanel
        icon={Link2Off}
        title={t('saved.linkTitle')}
        body={t(error)}
      />
    );
  }
  if (error.reason === 'unrecognized' || error.reason === 'incomplete') {
    return (
      <StatusPanel
        icon={SearchX}
        title={t('saved.noMatchTitle')}
        body={t('saved.noMatchBody')}
      >
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.centeredText}
        >
          {t(error)}
        </AppText>
      </StatusPanel>
    );
  }
  const coordinates =
    error.swappedPosition &&
    formatCoordinates(error.swappedPosition, locale.separators);
  return (
    <StatusPanel
      icon={MapPinX}
      title={t('saved.unreadableTitle')}
      body={t(error)}
    >
      {coordinates !== undefined && (
        <>
          <AppText variant="row" style={styles.centeredText}>
            {t('saved.didYouMean', { coordinates })}
          </AppText>
          <Button
            label={t('saved.swap')}
            onPress={() => onChangeQuery(coordinates)}
          />
        </>
      )}
    </StatusPanel>
  );
}

const useStyles = createStyles(() => ({
  centeredText: { textAlign: 'center' },
}));
