import { expect } from '@test/browser/support/fixtures';
import { addFollowingCircle } from '@test/browser/support/simulated-position';

import { defineScreenState } from './define-screen-state';

const LOCATION_STATES = [
  { name: 'map-located', location: 'granted', text: 'Saved' },
  { name: 'map-locating', location: 'pending', text: 'Finding your position…' },
  {
    name: 'map-permission-denied',
    location: 'denied',
    text: 'Allow location access',
  },
  {
    name: 'map-position-unavailable',
    location: 'unavailable',
    text: "Can't get your position right now",
  },
];

for (const { name, location, text } of LOCATION_STATES) {
  defineScreenState(
    name,
    async ({ app }) => {
      await app.open({ seed: 'sample', location });
      await app.pressButton('My location');
      await expect(app.getText(text)).toBeVisible();
    },
    { isMain: location === 'denied' }
  );
}

defineScreenState(
  'map-offline',
  ({ app }) => app.open({ seed: 'sample', network: 'offline' }),
  { isMain: true }
);

defineScreenState(
  'map-following',
  async ({ app }) => {
    await app.open({ entitlement: 'active' });
    await addFollowingCircle(app);
    await app.tapMap();
    await expect(app.getText('Following your location')).toBeVisible();
  },
  { isMain: true }
);

defineScreenState(
  'map-following-approximate',
  async ({ app }) => {
    await app.open({ entitlement: 'active', location: 'approximate' });
    await addFollowingCircle(app);
    await expect(app.getButton('Change')).toBeVisible();
  },
  { isMain: true }
);
