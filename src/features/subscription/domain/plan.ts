import Decimal from 'decimal.js';

/** In the order of the Paywall. */
export const PLANS = ['annual', 'monthly'] as const;

export type Plan = (typeof PLANS)[number];

export interface PlanListing {
  readonly plan: Plan;
  readonly productId: string;
  readonly displayPrice: string;
}

export interface PlanOffer extends PlanListing {
  /** The price as a number, in the currency of `displayPrice`. */
  readonly amount: number | undefined;
}

const MONTHS_PER_YEAR = 12;

/**
 * Returns the annual plan's saving over twelve monthly payments, rounded down
 * to a whole percentage, or `undefined` when there is none to claim.
 */
export function computeAnnualSaving(
  offers: readonly PlanOffer[]
): number | undefined {
  const annual = offers.find(({ plan }) => plan === 'annual')?.amount;
  const monthly = offers.find(({ plan }) => plan === 'monthly')?.amount;
  if (!annual || !monthly) return undefined;

  const ratio = new Decimal(annual).div(monthly).div(MONTHS_PER_YEAR);
  const percentage = new Decimal(1).minus(ratio).times(100).floor().toNumber();
  return percentage > 0 ? percentage : undefined;
}
