const FORMAT_VERSION = 1;
const VERSION_PATTERN = /^items\/v(\d+)\//;

export const SHARD_KEY_PREFIX = `items/v${FORMAT_VERSION}/shard/`;
export const JOURNAL_KEY_PREFIX = `items/v${FORMAT_VERSION}/import/`;
export const QUARANTINE_KEY_PREFIX = `items/v${FORMAT_VERSION}/damaged/`;

export function isNewerFormatKey(key: string): boolean {
  return Number(VERSION_PATTERN.exec(key)?.[1]) > FORMAT_VERSION;
}
