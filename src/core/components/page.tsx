import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '@/core/i18n/use-translate';
import { goBack } from '@/core/navigation/go-back';
import { NotificationHost } from '@/core/notifications/notification-host';
import { useAppSize } from '@/core/theme/app-size';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface PageProps {
  readonly title: string;
  /** Buttons at the end of the header. */
  readonly actions?: ReactNode;
  /** Replaces the back button. */
  readonly leadingAction?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  readonly footer?: ReactNode;
  /** False when `children` hold their own virtualised list. */
  readonly isScrollable?: boolean;
  readonly children: ReactNode;
}

/** A full screen with a back button and a large title. */
export function Page({
  title,
  actions,
  leadingAction,
  footer,
  isScrollable = true,
  children,
}: PageProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { spacing, maxChromeFontScale } = useAppTheme();
  const insets = useSafeAreaInsets();
  const appHeight = useAppSize().height;
  const [pageHeight, setPageHeight] = useState(appHeight);
  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };
  const heading = (
    <AppText
      role="heading"
      variant="pageTitle"
      maxFontSizeMultiplier={maxChromeFontScale}
      style={styles.title}
    >
      {title}
    </AppText>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // An iOS modal sheet starts below the top of the window.
      keyboardVerticalOffset={Math.max(0, appHeight - pageHeight)}
      onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
      style={styles.page}
    >
      <View style={[styles.column, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          {leadingAction ?? (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={goBack}
            />
          )}
          <View style={styles.actions}>{actions}</View>
        </View>
        <View style={styles.body}>
          {isScrollable ? (
            <ScrollView
              // A keyboard must be able to scroll a page that holds only text.
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, bottomPadding]}
            >
              {heading}
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.content]}>
              {heading}
              {children}
            </View>
          )}
          <NotificationHost bottomOffset={footer ? 0 : insets.bottom} />
        </View>
        {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.pageContent,
    alignSelf: 'center',
  },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  body: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  title: { marginBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
