import type { DeviceLocale } from '@/core/i18n/device-locale';
import type { Translate } from '@/core/i18n/translate';

import type { ResolvedEntitlement } from '../domain/entitlement';

export function describeEntitlement(
  { status, entitlement, endsAt, isOffline }: ResolvedEntitlement,
  t: Translate,
  { languageTag }: DeviceLocale
): { title: string; subtitle: string } {
  if (status === 'none' || endsAt === undefined || !entitlement.plan) {
    return {
      title: t('subscription.none.title'),
      subtitle: t('subscription.none.subtitle'),
    };
  }
  const params = {
    plan: t(`plan.${entitlement.plan}.name`),
    date: new Date(endsAt).toLocaleDateString(languageTag, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
  };
  const variant = status === 'grace' && isOffline ? 'offline' : status;
  return {
    title: t(`subscription.${status}.title`),
    subtitle: t(`subscription.${variant}.subtitle`, params),
  };
}
