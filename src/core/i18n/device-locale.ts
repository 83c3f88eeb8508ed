import type { NumberSeparators } from './decimal-text';

export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-GB`. */
  readonly languageTag: string;
  /** An ISO 3166-1 alpha-2 code, such as `GB`. */
  readonly regionCode: string | null;
  readonly separators: NumberSeparators;
}
