import { sortInSlices } from './sort-in-slices';

describe('sortInSlices', () => {
  it.each([0, 1, 255, 256, 257, 512, 513, 1500, 5000])(
    'sorts %d values like the stable Array.prototype.sort',
    async (length) => {
      const values = Array.from({ length }, (_, index) => ({
        index,
        key: (index * 7919) % 101,
      }));
      const compareValues = (first: { key: number }, second: { key: number }) =>
        first.key - second.key;
      expect(await sortInSlices(Object.freeze(values), compareValues)).toEqual(
        [...values].sort(compareValues)
      );
    }
  );
});
