import {
  parseEmail,
  parseOptionalEmail,
  parseRestoreCode,
} from './restore-input';

it.each([
  [' Name+Tag@Example.COM ', 'name+tag@example.com'],
  ['müller@bücher.example', 'müller@bücher.example'],
  ['', undefined],
  ['name@example', undefined],
  ['name@example..com', undefined],
  ['two words@example.com', undefined],
  [`${'a'.repeat(243)}@example.com`, undefined],
])('parses the e-mail %j', (text, expectedEmail) => {
  expect(parseEmail(text).unwrapOr(undefined)).toBe(expectedEmail);
});

it('accepts a blank optional e-mail', () => {
  expect(parseOptionalEmail('  ').unwrapOr('error')).toBeUndefined();
});

it.each([
  ['012345', '012345'],
  [' 012 345\n', '012345'],
  ['12345', undefined],
  ['1234567', undefined],
  ['12345a', undefined],
])('parses the code %j', (text, expectedCode) => {
  expect(parseRestoreCode(text).unwrapOr(undefined)).toBe(expectedCode);
});
