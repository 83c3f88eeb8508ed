import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MessageKey } from '@/core/i18n/message';
import type { NotificationActions } from '@/core/notifications/notification-store';

import type { Settings } from '../domain/settings';
import type {
  SettingsReadResult,
  SettingsRepository,
} from '../domain/settings-repository';

interface SettingsState {
  readonly status: 'loading' | 'ready';
  /** The defaults, until they are loaded or if they cannot be read. */
  readonly settings: Settings;

  /** Never rejects, and always ends in `ready`. */
  loadSettings(): Promise<void>;
  /**
   * Applies `changes` at once. They are written only on top of a record that
   * was read: after a failed read, each update reads again first.
   */
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

type ReadStatus = SettingsReadResult['status'];

const READ_MESSAGE_KEYS: Partial<Record<ReadStatus, MessageKey>> = {
  recovered: 'settings.read.recovered',
  unreadable: 'storage.settingsReadFailed',
  newerVersion: 'settings.read.newerVersion',
};

export function createSettingsStore(
  repository: SettingsRepository,
  defaultSettings: Settings,
  { showSnackbar }: NotificationActions
): SettingsStore {
  let readStatus: ReadStatus | undefined;
  let unwrittenChanges: Partial<Settings> | undefined;
  let pendingRead: Promise<void> | undefined;

  return createStore<SettingsState>((set, get) => {
    async function readSettings(): Promise<void> {
      const result = await repository.readSettings();
      const messageKey = READ_MESSAGE_KEYS[result.status];
      if (messageKey && result.status !== readStatus) {
        showSnackbar({ key: messageKey });
      }
      readStatus = result.status;
      if (!('settings' in result)) {
        if (result.status === 'unreadable') pendingRead = undefined;
        return set({ status: 'ready' });
      }

      const settings = {
        ...defaultSettings,
        ...result.settings,
        ...unwrittenChanges,
      };
      if (unwrittenChanges || result.status === 'recovered') {
        repository.writeSettings(settings);
      }
      set({ status: 'ready', settings });
    }

    return {
      status: 'loading',
      settings: defaultSettings,

      loadSettings() {
        pendingRead ??= readSettings();
        return pendingRead;
      },

      updateSettings(changes) {
        const settings = { ...get().settings, ...changes };
        if (readStatus === 'loaded' || readStatus === 'recovered') {
          repository.writeSettings(settings);
        } else {
          unwrittenChanges = { ...unwrittenChanges, ...changes };
          void get().loadSettings();
        }
        set({ settings });
      },
    };
  });
}
