import type { dictionary } from './en';

export type MessageKey = keyof typeof dictionary;

/**
 * Values for the `{name}` placeholders. Numbers get the device's separators,
 * and `count` selects between an entry's `one` and `other` forms.
 */
export type MessageParams = Readonly<Record<string, string | number>>;

/** Text for the user, not yet translated. It is the error type of `Result`. */
export interface Message {
  readonly key: MessageKey;
  readonly params?: MessageParams;
}
