import { dependencies, devDependencies } from '../../../../package.json';
import catalog from './licence-catalog.json';
import { getLicenceText } from './licences';

const packageNames = catalog.packages.map(({ name }) => name);

it('lists every production dependency (else npm run generate:licences)', () => {
  expect(packageNames).toEqual(
    expect.arrayContaining(Object.keys(dependencies))
  );
});

it('lists no development dependency', () => {
  expect(packageNames.filter((name) => name in devDependencies)).toEqual([]);
});

it("joins a package's copyright line and its shared paragraphs", () => {
  const text = getLicenceText(
    catalog,
    catalog.packages[packageNames.indexOf('zustand')]
  );

  expect(text).toMatch(/Paul Henschel\n\nPermission is hereby granted/);
});
