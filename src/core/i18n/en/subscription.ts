export const subscriptionText = {
  'subscription.manageOrRestore': 'Manage or restore',
  'subscription.none.title': 'Free plan',
  'subscription.none.subtitle': 'Follow, outlines and no ads with Premium',
  'subscription.active.title': 'Premium',
  'subscription.active.subtitle': '{plan} plan, active until {date}',
  'subscription.grace.title': 'Premium, grace period',
  'subscription.grace.subtitle':
    '{plan} plan. Update your payment method in the store by {date}.',
  'subscription.offline.subtitle':
    "{plan} plan. We can't check it right now, so Premium stays on until {date}.",
  'subscription.expired.title': 'Premium expired',
  'subscription.expired.subtitle': '{plan} plan, ended {date}',

  'plan.annual.name': 'Annual',
  'plan.annual.period': 'per year',
  'plan.annual.renewal':
    'Renews at {price} a year until you cancel in the store.',
  'plan.monthly.name': 'Monthly',
  'plan.monthly.period': 'per month',
  'plan.monthly.renewal':
    'Renews at {price} a month until you cancel in the store.',
  'plan.saving': 'Save {percentage}%',

  'paywall.title': 'Ringmark Premium',
  'paywall.follow.title': 'Follow your location',
  'paywall.follow.body': 'Circles move as you move',
  'paywall.fill.title': 'Turn fill on or off',
  'paywall.fill.body': 'See the map through clean outlines',
  'paywall.ads.title': 'No ads',
  'paywall.ads.body': 'The whole screen is yours',
  'paywall.plans': 'Plans',
  'paywall.loadingPlans': 'Loading plans',
  'paywall.plansFailed': "Can't load the plans",
  'paywall.email': 'E-mail',
  'paywall.emailPlaceholder': 'E-mail (optional)',
  'paywall.emailHint': 'Used only to restore Premium on another phone.',
  'paywall.subscribe': 'Subscribe',
  'paywall.purchasing': 'Waiting for the store…',
  'paywall.cancelled': "Purchase cancelled. You haven't been charged.",
  'paywall.restore': 'Restore',
  'paywall.terms': 'Terms',
  'paywall.privacy': 'Privacy',
  'paywall.pageFailed': "Can't open that page right now.",
  'paywall.pending.title': 'Waiting for your payment',
  'paywall.pending.body':
    "The store hasn't approved it yet. Premium turns on by itself when it does, so you can carry on.",
  'paywall.unconfirmed.title': 'Confirming your purchase',
  'paywall.unconfirmed.body':
    "The store has your payment, so there's no need to buy again. Premium turns on as soon as we can confirm it.",
  'paywall.backToPlans': 'Back to plans',
  'paywall.continue': 'Continue',
  'paywall.success.title': 'Premium is on',
  'paywall.success.body':
    'Circles can follow you, fill is yours to switch, and the ads are gone.',
  'paywall.success.view': 'View',
  'paywall.success.emailCaption': 'Restore on another phone with',
  'paywall.success.noEmail': 'Add an e-mail to restore on another phone.',
  'paywall.success.changeEmail': 'Change e-mail',
  'paywall.success.addEmail': 'Add e-mail',
  'paywall.success.saveEmail': 'Save e-mail',

  'restore.title': 'Restore Premium',
  'restore.emailBody':
    "Enter the e-mail you gave when you subscribed, and we'll send you a code.",
  'restore.emailPlaceholder': 'name@example.com',
  'restore.sendCode': 'Send code',
  'restore.codeBody':
    'If {email} has a subscription, a {length}-digit code is on its way. It works for 10 minutes.',
  'restore.code': 'Code',
  'restore.submitCode': 'Restore',
  'restore.resendCode': 'Send a new code',
  'restore.codeResent': 'A new code is on its way.',
  'restore.changeEmail': 'Use another e-mail',
  'restore.invalidCode': 'Enter the {length} digits from the e-mail.',
  'restore.wrongCode':
    'That code is wrong or has expired. Check it, or send a new one.',
  'restore.subscriptionEnded':
    'The subscription for this e-mail has ended. Subscribe again to get Premium back.',
  'restore.storeSection': "Subscribed with this phone's store account?",
  'restore.fromStore': 'Restore from the store',
  'restore.fromStoreHint': 'No e-mail needed',
  'restore.manage': 'Manage in the store',
  'restore.manageHint': 'Payment method and renewal',
  'restore.nothingInStore':
    'This store account has no active Ringmark subscription.',
  'restore.success': 'Premium restored',

  'billing.failed': "The purchase didn't go through. Please try again.",
  'billing.interrupted':
    'The purchase was interrupted. If you were charged, Premium turns on by itself.',
  'billing.invalidEmail': 'Enter an e-mail address like name@example.com.',
  'billing.invalidPurchase':
    "We couldn't confirm this purchase with the store. If you were charged, use Restore.",
  'billing.notAllowed':
    "This phone can't make purchases. Check your store account and its restrictions.",
  'billing.notForSale': "The store isn't offering Premium right now.",
  'billing.notPurchaser':
    'Only the phone that bought Premium can change its e-mail.',
  'billing.rateLimited': 'Too many tries. Please try again later.',
  'billing.serverUnavailable':
    "Can't reach Ringmark. Check your connection and try again.",
  'billing.storageFailed':
    "Ringmark can't use this phone's storage. Free some space and try again.",
  'billing.storeUnavailable':
    "Can't reach the store. Check your connection and try again.",
} as const;
