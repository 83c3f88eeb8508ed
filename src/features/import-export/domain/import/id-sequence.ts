const HEX_BYTES = Array.from({ length: 256 }, (_, byte) =>
  byte.toString(16).padStart(2, '0')
);

/**
 * Returns a source of UUIDs that calls `generateId`, a native call, once per
 * 256 ids. The first byte counts up, which also spreads ids over the shards.
 */
export function createIdSequence(generateId: () => string): () => string {
  let suffix = '';
  let firstByte = 0;
  let count = 0;
  return () => {
    if (count % HEX_BYTES.length === 0) {
      const id = generateId();
      firstByte = parseInt(id.slice(0, 2), 16);
      suffix = id.slice(2);
    }
    count += 1;
    return HEX_BYTES[(firstByte + count) % HEX_BYTES.length] + suffix;
  };
}
