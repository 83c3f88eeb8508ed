export const adsText = {
  'ads.label': 'Advertisement',
  'ads.mark': 'Ad',
  'ads.premiumHeadline': 'Circles that follow you',
  'ads.seePlans': 'See plans',
  'ads.linkFailed': "Can't open that link right now.",
  'ads.consentNotice':
    "The free plan shows a banner. Asking for it sends no identifier or location, and with Premium the app doesn't ask at all. Your circles and markers stay on this phone.",
} as const;
