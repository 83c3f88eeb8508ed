import { parseBounds } from './parse-bounds';

describe('parseBounds', () => {
  it('reads south, west, north and east, with exponents', () => {
    expect(parseBounds('-1e-7,179.5,2,-179')).toEqual({
      south: -1e-7,
      west: 179.5,
      north: 2,
      east: -179,
    });
  });

  it.each(['', '1,2,3', '1,2,3,4,5', '1,2,91,4', 'a,b,c,d'])(
    'refuses "%s"',
    (text) => {
      expect(parseBounds(text)).toBeUndefined();
    }
  );
});
