import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import {
  parseSettings,
  serializeSettings,
  SETTINGS_KEY,
} from '@/features/settings/data/settings-record';
import type { Settings } from '@/features/settings/domain/settings';

export async function readStoredSettings(
  storage: KeyValueStorage
): Promise<Partial<Settings>> {
  const result = parseSettings((await storage.getItem(SETTINGS_KEY)) ?? '');
  return 'settings' in result ? result.settings : {};
}

/** Merges `changes` into the stored settings. Other fields keep their default. */
export async function writeStoredSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>
): Promise<void> {
  const settings = { ...(await readStoredSettings(storage)), ...changes };
  await storage.setItem(SETTINGS_KEY, serializeSettings(settings));
}
