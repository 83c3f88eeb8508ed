export const commonText = {
  'common.back': 'Back',
  'common.cancel': 'Cancel',
  'common.close': 'Close',
  'common.delete': 'Delete',
  'common.done': 'Done',
  'common.loading': 'Loading',
  'common.premiumOnly': 'Needs Premium',
  'common.retry': 'Try again',
  'common.save': 'Save',
  'common.showLess': 'Show less',
  'common.showMore': 'Show more',
  'common.undo': 'Undo',
  'common.working': 'Working…',
  'recovery.title': 'Something went wrong',
  'recovery.body':
    'Your circles and markers are safe on this phone. Try again to get back to the map.',
} as const;
