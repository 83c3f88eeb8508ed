/** Returns `undefined`, which JSON cannot express, when `text` is invalid. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
