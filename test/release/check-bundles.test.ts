import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const RELEASE_SOURCES = [
  '/index.ts',
  '/src/app/index.tsx',
  '/node_modules/package/dev/index.js',
];

function checkBundles(sourcesByPlatform: Record<string, string[]>) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ringmark-bundles-'));
  for (const [platform, sources] of Object.entries(sourcesByPlatform)) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    mkdirSync(directory, { recursive: true });
    writeFileSync(
      path.join(directory, 'index.js.map'),
      JSON.stringify({ sources })
    );
  }
  const result = spawnSync(
    'npx',
    ['tsx', 'scripts/check-bundles.ts', outputDirectory],
    { encoding: 'utf8' }
  );
  rmSync(outputDirectory, { recursive: true });
  return result;
}

it('accepts bundles of release code', () => {
  expect(
    checkBundles({ ios: RELEASE_SOURCES, android: RELEASE_SOURCES }).status
  ).toBe(0);
});

it('names each module from dev/ or test/', () => {
  const { status, stderr } = checkBundles({
    ios: [...RELEASE_SOURCES, '/dev/adapters/fake.ts'],
    android: [...RELEASE_SOURCES, '/test/support/fake.ts'],
  });
  expect(status).toBe(1);
  expect(stderr).toContain('ios: the bundle holds /dev/adapters/fake.ts');
  expect(stderr).toContain('android: the bundle holds /test/support/fake.ts');
});

it('fails when a platform has no source map', () => {
  const { status, stderr } = checkBundles({ ios: RELEASE_SOURCES });
  expect(status).toBe(1);
  expect(stderr).toContain('android: no source map');
});
