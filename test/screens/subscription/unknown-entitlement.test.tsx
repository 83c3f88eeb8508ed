import { buildCircle } from '@test/support/item-builders';
import type { MemoryStorage } from '@test/support/memory-storage';
import { renderApp } from '@test/support/render-app';
import { readStoredSettings } from '@test/support/stored-settings';
import { screen } from 'expo-router/testing-library';

import { ENTITLEMENT_KEY } from '@/features/subscription/data/stored-entitlement-cache';

const REFRESH_PATH = '/entitlement/refresh';

const CACHE_FAULTS = {
  damaged: (storage: MemoryStorage) =>
    storage.entries.set(ENTITLEMENT_KEY, '{"status":'),
  unreadable: (storage: MemoryStorage) =>
    (storage.shouldFailRead = (key) => key === ENTITLEMENT_KEY),
};

describe.each(['damaged', 'unreadable'] as const)('a %s cache', (name) => {
  const launchApp = (serverFault?: 'stalled' | 'unreachable') =>
    renderApp({
      items: [buildCircle({ followsLocation: true })],
      settings: { fillEnabled: false },
      location: { hasAnsweredPrompt: true },
      prepare({ storage, subscription: { server } }) {
        CACHE_FAULTS[name](storage);
        if (serverFault) server.faults.set(REFRESH_PATH, serverFault);
      },
    });

  it('opens the map without an ad while the refresh runs', async () => {
    await launchApp('stalled');

    expect(screen.getByRole('button', { name: 'Settings' })).toBeVisible();
    expect(screen.queryByLabelText('Advertisement')).toBeNull();
  });

  it.each(['stalled', 'unreachable'] as const)(
    'keeps Follow and the fill setting while the server is %s',
    async (serverFault) => {
      const app = await launchApp(serverFault);

      expect(app.location.getUsage().activeWatchCount).toBe(1);
      expect(await app.readItems()).toMatchObject([{ followsLocation: true }]);
      expect((await readStoredSettings(app.storage)).fillEnabled).toBe(false);
    }
  );

  it('applies the lapse once the server answers none', async () => {
    const app = await launchApp();

    expect(await app.readItems()).toMatchObject([{ followsLocation: false }]);
    expect(screen.getByLabelText('Advertisement')).toBeVisible();
  });
});
