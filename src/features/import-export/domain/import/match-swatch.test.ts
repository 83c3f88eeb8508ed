import {
  SWATCH_COLORS,
  type SwatchName,
} from '@/features/map/domain/models/swatch';

import { matchSwatch } from './match-swatch';

it.each<[string, SwatchName]>([
  ['#ff0000', 'red'],
  ['#00F', 'blue'],
  ['FFFF00', 'yellow'],
  ['#008000', 'green'],
  ['#ff8000ff', 'orange'],
  ['#800080', 'purple'],
  ['#795548', 'brown'],
  ['#7e7e7e', 'black'],
  ['rgb(0, 128, 128)', 'teal'],
  [' Dark Green ', 'green'],
  ['navy', 'blue'],
])('matches %j to %s', (text, name) => {
  expect(matchSwatch(text)).toBe(SWATCH_COLORS[name]);
});

it.each(['', 'plaid', '#12', '123', 'constructor'])('refuses %j', (text) => {
  expect(matchSwatch(text)).toBeUndefined();
});
