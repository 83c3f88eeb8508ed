import { MemoryStorage } from '@test/support/memory-storage';
import {
  readStoredSettings,
  writeStoredSettings,
} from '@test/support/stored-settings';
import { createTestCore } from '@test/support/test-core';

import { createSettingsServices } from '@/bootstrap/services/settings-services';

import { SETTINGS_KEY } from '../data/settings-record';
import { DAMAGED_SETTINGS_KEY } from '../data/stored-settings-repository';

let storage: MemoryStorage;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function createSettings() {
  const core = createTestCore();
  const store = createSettingsServices({ storage, core });
  return {
    ...store.getState(),
    getSettings: () => store.getState().settings,
    getStatus: () => store.getState().status,
    getMessageKey: () =>
      core.notificationStore.getState().snackbar?.message.key,
  };
}

async function launchSettings() {
  const settings = createSettings();
  await settings.loadSettings();
  return settings;
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = new MemoryStorage();
});

it('starts from the defaults and writes nothing on a fresh install', async () => {
  const { getSettings, getStatus, getMessageKey } = await launchSettings();
  await flushPromises();

  expect(getStatus()).toBe('ready');
  expect(getSettings()).toMatchObject({
    mapStyle: 'normal',
    fillEnabled: true,
  });
  expect(getMessageKey()).toBeUndefined();
  expect(storage.entries.size).toBe(0);
});

it('keeps every field across a restart', async () => {
  const expectedSettings = {
    mapStyle: 'terrain',
    defaultUnit: 'ft',
    defaultMarkerColor: '#2563EB',
    fillEnabled: false,
    lastCamera: { lat: -33.9, lng: 151.2, zoom: 12.5 },
  } as const;
  (await launchSettings()).updateSettings(expectedSettings);
  await flushPromises();

  expect((await launchSettings()).getSettings()).toEqual(expectedSettings);
});

it('merges an update made during loading into the stored record', async () => {
  await writeStoredSettings(storage, { mapStyle: 'terrain' });
  const { loadSettings, updateSettings } = createSettings();

  void loadSettings();
  updateSettings({ defaultUnit: 'ft' });
  await flushPromises();

  expect(await readStoredSettings(storage)).toMatchObject({
    mapStyle: 'terrain',
    defaultUnit: 'ft',
  });
});

it('reports a failed write and retries it', async () => {
  const { updateSettings, getMessageKey } = await launchSettings();
  storage.shouldFailWrite = () => true;

  updateSettings({ defaultUnit: 'ft' });
  await flushPromises();
  expect(getMessageKey()).toBe('storage.writeFailed');

  storage.shouldFailWrite = () => false;
  await jest.advanceTimersByTimeAsync(60_000);
  expect((await readStoredSettings(storage)).defaultUnit).toBe('ft');
});

describe('after a failed read', () => {
  beforeEach(async () => {
    await writeStoredSettings(storage, { mapStyle: 'terrain' });
    storage.shouldFailRead = () => true;
  });

  it('uses the defaults and tells the user', async () => {
    const { getSettings, getStatus, getMessageKey } = await launchSettings();

    expect(getStatus()).toBe('ready');
    expect(getSettings().mapStyle).toBe('normal');
    expect(getMessageKey()).toBe('storage.settingsReadFailed');
  });

  it('applies an update in memory and leaves the record untouched', async () => {
    const expectedText = storage.entries.get(SETTINGS_KEY);
    const { updateSettings, getSettings } = await launchSettings();

    updateSettings({ defaultUnit: 'ft' });
    await flushPromises();

    expect(getSettings().defaultUnit).toBe('ft');
    expect(storage.entries.get(SETTINGS_KEY)).toBe(expectedText);
  });

  it('merges the updates into the record once it can be read', async () => {
    const { updateSettings } = await launchSettings();
    updateSettings({ defaultUnit: 'ft' });
    await flushPromises();

    storage.shouldFailRead = () => false;
    updateSettings({ fillEnabled: false });
    await flushPromises();

    expect(await readStoredSettings(storage)).toMatchObject({
      mapStyle: 'terrain',
      defaultUnit: 'ft',
      fillEnabled: false,
    });
  });
});

it('leaves a record of a newer version untouched', async () => {
  const expectedText = '{"version":2,"preferences":[]}';
  storage.entries.set(SETTINGS_KEY, expectedText);
  const { updateSettings, getMessageKey } = await launchSettings();

  updateSettings({ defaultUnit: 'ft' });
  await flushPromises();

  expect(storage.entries.get(SETTINGS_KEY)).toBe(expectedText);
  expect(getMessageKey()).toBe('settings.read.newerVersion');
});

it.each(['{"version":1,"sett', 'null', '', '{"version":1,"settings":[]}'])(
  'backs up the damaged record %j and tells the user once',
  async (text) => {
    storage.entries.set(SETTINGS_KEY, text);

    const { getMessageKey } = await launchSettings();
    expect(getMessageKey()).toBe('settings.read.recovered');
    await flushPromises();

    expect(storage.entries.get(DAMAGED_SETTINGS_KEY)).toBe(text);
    expect((await launchSettings()).getMessageKey()).toBeUndefined();
  }
);

it('keeps a damaged record when its backup fails', async () => {
  storage.entries.set(SETTINGS_KEY, '{');
  storage.shouldFailWrite = (key) => key === DAMAGED_SETTINGS_KEY;

  (await launchSettings()).updateSettings({ defaultUnit: 'ft' });
  await flushPromises();

  expect(storage.entries.get(SETTINGS_KEY)).toBe('{');
});

it.each([
  { defaultUnit: 'yd' },
  { defaultMarkerColor: '#123456' },
  { fillEnabled: 'no' },
  { lastCamera: { lat: 91, lng: 0, zoom: 3 } },
  { lastCamera: { lat: 0, lng: 0, zoom: null } },
])('resets only the invalid field %j', async (field) => {
  const defaultSettings = createSettings().getSettings();
  const settings = { mapStyle: 'terrain', ...field };
  storage.entries.set(SETTINGS_KEY, JSON.stringify({ version: 1, settings }));

  expect((await launchSettings()).getSettings()).toEqual({
    ...defaultSettings,
    mapStyle: 'terrain',
  });
});
