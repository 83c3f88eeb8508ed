import type { Settings } from './settings';

/**
 * `recovered` means that damaged values were backed up and left out.
 * `unreadable` and `newerVersion` mean that the record must not be replaced.
 */
export type SettingsReadResult =
  | {
      readonly status: 'loaded' | 'recovered';
      readonly settings: Partial<Settings>;
    }
  | { readonly status: 'unreadable' | 'newerVersion' };

export interface SettingsRepository {
  /** Never rejects. */
  readSettings(): Promise<SettingsReadResult>;
  /** Starts a write, which is retried until it succeeds. */
  writeSettings(settings: Settings): void;
}
