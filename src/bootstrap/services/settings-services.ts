import type { CoreServices } from '@/core/context/core-context';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createWriteQueue } from '@/core/storage/write-queue';
import { createStoredSettingsRepository } from '@/features/settings/data/stored-settings-repository';
import { getDefaultSettings } from '@/features/settings/domain/default-settings';
import {
  createSettingsStore,
  type SettingsStore,
} from '@/features/settings/presentation/settings-store';

interface SettingsDependencies {
  readonly storage: KeyValueStorage;
  readonly core: CoreServices;
}

export function createSettingsServices({
  storage,
  core,
}: SettingsDependencies): SettingsStore {
  const notifications = core.notificationStore.getState();
  const writeQueue = createWriteQueue({
    storage,
    onErrorChange(hasError) {
      if (hasError) notifications.showSnackbar({ key: 'storage.writeFailed' });
    },
  });
  return createSettingsStore(
    createStoredSettingsRepository(storage, writeQueue),
    getDefaultSettings(core.locale),
    notifications
  );
}
