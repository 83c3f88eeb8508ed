import fc from 'fast-check';

import { formatDecimalText, parseDecimalText } from './decimal-text';

const ENGLISH = { decimal: '.', grouping: ',' };
const GERMAN = { decimal: ',', grouping: '.' };
const FRENCH = { decimal: ',', grouping: '\u202f' };

describe('parseDecimalText', () => {
  test.each([
    ['1.5', ENGLISH, '1.5'],
    ['1,5', ENGLISH, '1.5'],
    ['1.5', GERMAN, '1.5'],
    ['1,5', GERMAN, '1.5'],
    ['1,500', ENGLISH, '1500'],
    ['1,500', GERMAN, '1.5'],
    ['1.500', GERMAN, '1500'],
    ['0,500', ENGLISH, '0.5'],
    ['1,234,567.5', ENGLISH, '1234567.5'],
    ['1 500,25', FRENCH, '1500.25'],
    [' 007.50 ', ENGLISH, '7.5'],
    ['.5', ENGLISH, '0.5'],
    ['2.', ENGLISH, '2'],
    ['−2', ENGLISH, '-2'],
  ])('reads %j with %j as %s', (text, separators, expected) => {
    expect(parseDecimalText(text, separators)).toBe(expected);
  });

  test.each([
    '',
    '.',
    '-',
    'two',
    '1,50,0',
    '1.2.3',
    '1e3',
    '2 km',
    '1 5',
    '1_000',
    '--2',
  ])('rejects %j', (text) => {
    expect(parseDecimalText(text, ENGLISH)).toBeUndefined();
  });

  test('reads back what formatDecimalText writes', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 26_400_000_000 }),
        fc.constantFrom(ENGLISH, GERMAN, FRENCH),
        (thousandths, separators) => {
          const expected = String(thousandths / 1000);
          expect(
            parseDecimalText(
              formatDecimalText(expected, separators),
              separators
            )
          ).toBe(expected);
        }
      ),
      { seed: 1 }
    );
  });
});

test('formatDecimalText groups only the integer part', () => {
  expect(formatDecimalText('-1234567.123456', GERMAN)).toBe(
    '-1.234.567,123456'
  );
});
