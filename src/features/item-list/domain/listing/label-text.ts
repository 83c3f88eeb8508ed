const ASCII_PATTERN = /^[ -~]*$/;
/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. */
const ACCENT_PATTERN = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0652]/g;
/** Characters that Unicode does not decompose, and smart punctuation. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g'
);
const NUMBER_PATTERN = /0*(\d+)/g;
const ZERO_CHAR_CODE = 48;

/** Returns `text` in lower case and without accents. */
export function normalizeSearchText(text: string): string {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (letter) => REPLACEMENTS[letter] ?? letter);
}

/**
 * Returns a key that orders numbers by value under `<`, by writing each
 * number's digit count before it. `Intl.Collator` is a native call for each
 * comparison on Hermes.
 */
export function getNaturalSortKey(searchText: string): string {
  return searchText.replace(
    NUMBER_PATTERN,
    (_match, digits: string) =>
      `0${String.fromCharCode(ZERO_CHAR_CODE + digits.length)}${digits}`
  );
}
