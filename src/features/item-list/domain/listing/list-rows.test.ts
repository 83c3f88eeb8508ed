import { buildCircle, buildMarker } from '@test/support/item-builders';

import { getSectionRows, type ListSection } from './list-rows';

const SECTIONS: ListSection[] = [
  { kind: 'circle', items: [buildCircle(), buildCircle()] },
  { kind: 'marker', items: [buildMarker(), buildMarker()] },
];

describe('getSectionRows', () => {
  it('leaves out the header of a section beyond the limit', () => {
    expect(getSectionRows(SECTIONS, 2).map((row) => row.type)).toEqual([
      'header',
      'item',
      'item',
    ]);
  });

  it('leaves the card of a cut section open', () => {
    expect(getSectionRows(SECTIONS, 3).slice(2)).toMatchObject([
      { isFirst: false, isLast: true },
      { section: SECTIONS[1] },
      { isFirst: true, isLast: false },
    ]);
  });
});
