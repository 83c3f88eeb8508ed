import { formatDecimalText, type NumberSeparators } from './decimal-text';
import { dictionary } from './en';
import type { Message, MessageKey, MessageParams } from './message';

export type Translate = (
  message: MessageKey | Message,
  params?: MessageParams
) => string;

type DictionaryEntry = string | { one: string; other: string };

export function createTranslate(separators: NumberSeparators): Translate {
  function translateKey(key: MessageKey, params: MessageParams = {}): string {
    const template = selectTemplate(dictionary[key], params.count);
    return template.replace(/\{(\w+)\}/g, (placeholder, name: string) => {
      const value = params[name] ?? placeholder;
      if (typeof value === 'string') return value;
      return formatDecimalText(String(value), separators);
    });
  }

  return (message, params) =>
    typeof message === 'string'
      ? translateKey(message, params)
      : translateKey(message.key, message.params);
}

function selectTemplate(entry: DictionaryEntry, count: unknown): string {
  if (typeof entry === 'string') return entry;
  return count === 1 ? entry.one : entry.other;
}
