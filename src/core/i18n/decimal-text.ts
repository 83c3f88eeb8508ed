export interface NumberSeparators {
  readonly decimal: string;
  readonly grouping: string;
}

const SIGN_PATTERN = /^[-+−]/;
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const GROUP_PATTERN = /^\d{3}$/;
const LEADING_GROUP_PATTERN = /^[1-9]\d{0,2}$/;

/**
 * Converts typed text to a plain decimal string such as `-1500.25`, or to
 * `undefined` when it is not a number. A point and a comma are both decimal
 * separators, unless `separators.grouping` forms groups of three digits.
 */
export function parseDecimalText(
  text: string,
  separators: NumberSeparators
): string | undefined {
  const trimmedText = text.trim();
  const sign = /^[-−]/.test(trimmedText) ? '-' : '';
  const digits = removeGrouping(
    trimmedText.replace(SIGN_PATTERN, '').replace(/\s/g, ' '),
    separators
  );
  const [, integer = '', fraction = ''] =
    UNGROUPED_PATTERN.exec(digits.replace(separators.decimal, '.')) ?? [];
  if (integer === '' && fraction === '') return undefined;

  const plainInteger = integer.replace(/^0+/, '') || '0';
  const plainFraction = fraction.replace(/0+$/, '');
  return sign + plainInteger + (plainFraction ? `.${plainFraction}` : '');
}

function removeGrouping(text: string, separators: NumberSeparators): string {
  const [integer = '', ...rest] = text.split(separators.decimal);
  const groups = integer.split(separators.grouping.replace(/\s/, ' '));
  const isGrouped = groups.every((group, index) =>
    (index === 0 ? LEADING_GROUP_PATTERN : GROUP_PATTERN).test(group)
  );
  return isGrouped ? [groups.join(''), ...rest].join(separators.decimal) : text;
}

/** Writes a plain decimal string with the device's separators. */
export function formatDecimalText(
  plainDecimal: string,
  separators: NumberSeparators
): string {
  const [integer = '', fraction] = plainDecimal.split('.');
  const groupedInteger = integer.replace(
    /\B(?=(\d{3})+$)/g,
    separators.grouping
  );
  if (fraction === undefined) return groupedInteger;
  return groupedInteger + separators.decimal + fraction;
}
