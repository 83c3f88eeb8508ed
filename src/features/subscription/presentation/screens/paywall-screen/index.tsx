import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  type LayoutChangeEvent,
  ScrollView,
  View,
} from 'react-native';
import {
  SafeAreaProvider,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { useTranslate } from '@/core/i18n/use-translate';
import { goBack } from '@/core/navigation/go-back';
import { NotificationHost } from '@/core/notifications/notification-host';
import { useAppSize } from '@/core/theme/app-size';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { isPending } from '../../stores/purchase-store';
import { useIsPremium, useSubscription } from '../../subscription-context';
import { Benefits } from './_benefits';
import { FooterLinks } from './_footer-links';
import { Hero } from './_hero';
import { PendingPanel, SuccessPanel } from './_outcome-panels';
import { Plans } from './_plans';

/** The hero takes the height that the offer leaves, within these limits. */
const HERO_HEIGHT = { min: 132, max: 340 };
const OFFER_HEIGHT = 570;
const MAX_CONTENT_WIDTH = 480;
const SCROLL_THROTTLE_MS = 16;

export function PaywallScreen(): ReactNode {
  // iOS presents a sheet, whose frame and insets differ from the window's.
  return (
    <SafeAreaProvider>
      <Paywall />
    </SafeAreaProvider>
  );
}

function Paywall(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { spacing, maxChromeFontScale } = useAppTheme();
  const insets = useSafeAreaInsets();
  const frameHeight = useSafeAreaFrame().height;
  const appHeight = useAppSize().height;
  const scrollRef = useRef<ScrollView>(null);
  const viewHeightRef = useRef(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isPremium = useIsPremium();
  const { purchaseStore } = useSubscription();
  const purchase = useStore(purchaseStore, (state) => state.purchase);

  useEffect(() => purchaseStore.getState().dismissOutcome, [purchaseStore]);

  /** The keyboard shrinks the view; the form is at the end of the content. */
  function keepFormVisible({ nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout;
    if (height < viewHeightRef.current) scrollRef.current?.scrollToEnd();
    viewHeightRef.current = height;
  }

  function renderContent(): ReactNode {
    if (isPremium) return <SuccessPanel />;
    if (isPending(purchase)) return <PendingPanel status={purchase.status} />;
    return (
      <>
        <View style={styles.offer}>
          <AppText
            role="heading"
            variant="heroTitle"
            maxFontSizeMultiplier={maxChromeFontScale}
          >
            {t('paywall.title')}
          </AppText>
          <Benefits />
        </View>
        <View style={styles.plans}>
          <Plans />
          <FooterLinks />
        </View>
      </>
    );
  }

  const heroHeight = Math.min(
    Math.max(frameHeight - insets.bottom - OFFER_HEIGHT, HERO_HEIGHT.min),
    HERO_HEIGHT.max
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={Math.max(appHeight - frameHeight, 0)}
      style={styles.screen}
    >
      <View style={styles.screen}>
        <View style={[styles.close, { top: insets.top + spacing.md }]}>
          <IconButton icon={X} label={t('common.close')} onPress={goBack} />
        </View>
        <ScrollView
          ref={scrollRef}
          onLayout={keepFormVisible}
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          onScroll={({ nativeEvent }) =>
            setIsScrolled(nativeEvent.contentOffset.y > heroHeight - insets.top)
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}
        >
          <Hero height={heroHeight} />
          <View style={styles.content}>{renderContent()}</View>
        </ScrollView>
        {isScrolled && (
          <View style={[styles.statusBar, { height: insets.top }]} />
        )}
        <NotificationHost bottomOffset={insets.bottom} />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  statusBar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: colors.surface,
  },
  close: {
    position: 'absolute',
    right: spacing.lg,
    zIndex: 1,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  offer: { gap: spacing.lg, paddingHorizontal: spacing.lg + spacing.xs },
  plans: { marginTop: spacing.xl, paddingHorizontal: spacing.lg + spacing.xs },
}));
