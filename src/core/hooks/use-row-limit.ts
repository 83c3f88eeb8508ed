import { useState } from 'react';

const FIRST_ROW_LIMIT = 100;

interface RowLimit {
  readonly rowLimit: number;
  /** Call when the end of the list comes into view. */
  raiseRowLimit(): void;
}

/**
 * Limits the rows that a virtualised list gets, because it lays out all of
 * them at each change. The limit starts again when `resetKey` changes.
 */
export function useRowLimit(rowCount: number, resetKey = ''): RowLimit {
  const [raised, setRaised] = useState({ resetKey, limit: FIRST_ROW_LIMIT });
  const rowLimit =
    raised.resetKey === resetKey ? raised.limit : FIRST_ROW_LIMIT;
  return {
    rowLimit,
    raiseRowLimit() {
      if (rowLimit < rowCount) setRaised({ resetKey, limit: 2 * rowLimit });
    },
  };
}
