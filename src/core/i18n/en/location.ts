export const locationText = {
  'location.unavailable': "Can't get your position right now",
  'location.denied.title': 'Allow location access',
  'location.denied.locate':
    "Ringmark needs your location to show where you are and to centre circles on you. It stays on this phone. You can allow it in your phone's settings.",
  'location.denied.follow':
    "Ringmark needs your location to move a circle as you move. It stays on this phone. You can allow it in your phone's settings.",
  'location.openSettings': 'Open settings',
  'location.notNow': 'Not now',
  'location.openSettingsFailed':
    "Couldn't open your phone's settings. Open them from the home screen and choose Ringmark.",

  'location.follow.approximate':
    'Following your approximate location. Turn on precise location for an exact centre.',
  'location.follow.paused': 'Follow is paused until you allow location access.',
  'location.follow.allow': 'Allow',
  'location.follow.lapsed': {
    one: 'Follow needs Premium, so 1 circle has stopped following you.',
    other:
      'Follow needs Premium, so {count} circles have stopped following you.',
  },
} as const;
