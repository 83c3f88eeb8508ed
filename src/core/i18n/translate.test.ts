import { createTranslate } from './translate';

const t = createTranslate({ decimal: ',', grouping: '.' });

test('selects the singular form for a count of 1', () => {
  expect(t('item.circleCount', { count: 1 })).toBe('1 circle');
});

test("writes numbers with the device's separators", () => {
  expect(t('item.circleCount', { count: 12_000 })).toBe('12.000 circles');
});

test('does not expand placeholders inside a parameter', () => {
  expect(t('map.markerName', { title: '{color} $&', color: 'Red' })).toBe(
    '{color} $&, Red'
  );
});
