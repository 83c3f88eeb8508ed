const FORMAT_VERSION = 1;
const ID_PREFIX_LENGTH = 2;
const VERSION_PATTERN = /^items\/v(\d+)\//;

export const SHARD_KEY_PREFIX = `items/v${FORMAT_VERSION}/shard/`;
export const JOURNAL_KEY_PREFIX = `items/v${FORMAT_VERSION}/import/`;
export const QUARANTINE_KEY_PREFIX = `items/v${FORMAT_VERSION}/damaged/`;

export function isNewerFormatKey(key: string): boolean {
  return Number(VERSION_PATTERN.exec(key)?.[1]) > FORMAT_VERSION;
}

export function getIdPrefix(id: string): string {
  return id.slice(0, ID_PREFIX_LENGTH);
}

export function getShardKey(idPrefix: string, number: number): string {
  return `${SHARD_KEY_PREFIX}${idPrefix}-${number}`;
}

export function parseIdPrefix(shardKey: string): string {
  return shardKey.slice(SHARD_KEY_PREFIX.length, shardKey.lastIndexOf('-'));
}
