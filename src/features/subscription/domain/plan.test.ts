import { computeAnnualSaving, type Plan } from './plan';

const buildOffer = (plan: Plan, amount: number | undefined) => ({
  plan,
  amount,
  productId: plan,
  displayPrice: '',
});

it.each([
  [19.99, 2.99, 44],
  [3000, 500, 50],
  [10.8, 1, 10],
  [10.81, 1, 9],
  [12, 1, undefined],
  [13, 1, undefined],
  [undefined, 1, undefined],
  [12, 0, undefined],
])(
  'computes the saving of %s a year over %s a month as %s',
  (annual, monthly, expectedSaving) => {
    const offers = [
      buildOffer('annual', annual),
      buildOffer('monthly', monthly),
    ];
    expect(computeAnnualSaving(offers)).toBe(expectedSaving);
  }
);
