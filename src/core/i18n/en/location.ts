export const locationText = {
  'location.unavailable': "Can't get your position right now",
  'location.denied.title': 'Allow location access',
  'location.denied.locate':
    'Ringmark needs your location to show it on the map and centre circles on you. It stays on this phone.',
  'location.denied.follow':
    'Ringmark needs your location to move a circle as you move. It stays on this phone.',
  'location.openSettings': 'Open settings',
  'location.notNow': 'Not now',
  'location.openSettingsFailed':
    "Couldn't open your phone's settings. Open them from the home screen and choose Ringmark.",

  'location.follow.approximate': 'Following approximate location',
  'location.follow.change': 'Change',
  'location.follow.paused': 'Follow needs location access',
  'location.follow.allow': 'Allow',
  'location.follow.lapsed': {
    one: 'Follow needs Premium, so 1 circle has stopped following you.',
    other:
      'Follow needs Premium, so {count} circles have stopped following you.',
  },
} as const;
