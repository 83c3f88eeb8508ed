import { buildImportContext, describeItem } from '@test/support/import-export';
import { buildMarker } from '@test/support/item-builders';

import { createGeoLink } from './geo-link';
import { readGeoLink } from './import/read-import-file';

const readLink = (link: string) =>
  readGeoLink(link, buildImportContext()).map(({ plan }) =>
    plan.items.map(describeItem)
  );

it.each([null, 'Café (north) & 50% + more'])(
  'reads back its own link with the label %j',
  (label) => {
    const link = createGeoLink(buildMarker({ label }));

    expect(readLink(link)._unsafeUnwrap()).toEqual([`${label} @ 51.5, -0.12`]);
  }
);

it('takes the position from the query of a link to 0,0', () => {
  expect(readLink('geo:0,0?q=48.2,16.37(Cafe)')._unsafeUnwrap()).toEqual([
    'Cafe @ 48.2, 16.37',
  ]);
});

it('refuses a link with only an address', () => {
  expect(readLink('geo:0,0?q=High+Street')._unsafeUnwrapErr()).toEqual({
    key: 'import.error.link',
  });
});
