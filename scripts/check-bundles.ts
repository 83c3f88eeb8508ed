/**
 * Usage: check-bundles.ts [output_directory]
 *
 * Reads the source maps of `expo export --source-maps`, and fails if the iOS
 * or Android bundle holds a module from dev/ or test/.
 */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;
// Its absence means another entry, or paths that the pattern cannot match.
const RELEASE_ENTRY = '/index.ts';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readSources(bundleDirectory: string): string[] {
  const fileNames = existsSync(bundleDirectory)
    ? readdirSync(bundleDirectory)
    : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) =>
      readFileSync(path.join(bundleDirectory, fileName), 'utf8')
    )
    .flatMap((text) => sourceMapSchema.parse(JSON.parse(text)).sources);
}

const outputDirectory = process.argv[2] ?? 'dist';

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(
    outputDirectory,
    '_expo/static/js',
    platform
  );
  const sources = readSources(bundleDirectory);
  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle holds ${source}`);
  if (!sources.includes(RELEASE_ENTRY)) {
    errors.push(`no source map in ${bundleDirectory} lists ${RELEASE_ENTRY}`);
  }

  for (const error of errors) console.error(`${platform}: ${error}`);
  if (errors.length > 0) process.exitCode = 1;
  else
    console.log(
      `${platform}: ${sources.length} modules, none from dev/ or test/`
    );
}
