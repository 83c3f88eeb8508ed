import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import type { WriteQueue } from '@/core/storage/write-queue';

import type { SettingsRepository } from '../domain/settings-repository';
import {
  parseSettings,
  serializeSettings,
  SETTINGS_KEY,
} from './settings-record';

export const DAMAGED_SETTINGS_KEY = 'settings:damaged';

export function createStoredSettingsRepository(
  storage: KeyValueStorage,
  writeQueue: WriteQueue
): SettingsRepository {
  return {
    async readSettings() {
      try {
        const text = await storage.getItem(SETTINGS_KEY);
        if (text === null) return { status: 'loaded', settings: {} };
        const result = parseSettings(text);
        if (result.status === 'recovered') {
          await storage.setItem(DAMAGED_SETTINGS_KEY, text);
        }
        return result;
      } catch {
        return { status: 'unreadable' };
      }
    },

    writeSettings(settings) {
      writeQueue.enqueueWrite(SETTINGS_KEY, () => serializeSettings(settings));
    },
  };
}
