/** Characters that a one-line label cannot show; XML forbids most of them. */
const CONTROL_PATTERN = /[\x00-\x1f\x7f-\x9f\u2028\u2029\ufffe\uffff]+/;

/**
 * Cells that a spreadsheet would run as a formula. Leading apostrophes match
 * too, so that adding one on export and removing one on import is lossless.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function replaceControlCharacters(text: string): string {
  const hasControl = CONTROL_PATTERN.test(text);
  return (hasControl ? text.split(CONTROL_PATTERN).join(' ') : text).trim();
}
