// Writes the licence notices of the packages that ship in the app.
// Usage: npm run generate:licences
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format } from 'prettier';
import { z } from 'zod';

import type { LicenceCatalog } from '../src/features/settings/domain/licences';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(
  ROOT_DIRECTORY,
  'src/features/settings/domain/licence-catalog.json'
);

/** Dependencies of Expo and React Native that run only on a build machine. */
const BUILD_TOOL_PATTERN = new RegExp(
  [
    '^@babel/(?!runtime$)',
    '^@expo/(cli|config|env|fingerprint|image-utils|local-build|metro(?!-runtime)|plist|prebuild|schema)',
    '^@react-native/(codegen|community-cli|gradle)',
    '^@(testing-library|types)/',
    '^(babel-|hermes-|metro-(?!runtime))',
    '^(commander|expo-modules-autolinking|glob|react-devtools-core|tinyglobby|ws|yargs)$',
  ].join('|')
);
const LICENCE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_LINE_PATTERN = /^\W*copyright (\(c\)|©|\d{4}).*$/gim;

const manifestSchema = z.object({
  name: z.string(),
  license: z.string().optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
});

function readManifest(directory: string): z.infer<typeof manifestSchema> {
  const text = readFileSync(path.join(directory, 'package.json'), 'utf8');
  return manifestSchema.parse(JSON.parse(text));
}

function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (fromDirectory === ROOT_DIRECTORY) {
    throw new Error(`Package ${name} is not installed; run npm ci`);
  }
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

/** Returns the directory of each direct and indirect dependency, by name. */
function findShippedPackages(): Map<string, string> {
  const directoriesByName = new Map<string, string>();
  const queue = [ROOT_DIRECTORY];
  for (const parentDirectory of queue) {
    for (const name of Object.keys(
      readManifest(parentDirectory).dependencies
    )) {
      if (directoriesByName.has(name) || BUILD_TOOL_PATTERN.test(name))
        continue;
      const directory = findPackageDirectory(name, parentDirectory);
      directoriesByName.set(name, directory);
      queue.push(directory);
    }
  }
  return directoriesByName;
}

function readLicenceFiles(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8'))
    .join('\n\n');
}

/** Removes hard line breaks and rules, which a phone's width would garble. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=*]{3,}\s*$/gm, '')
    .replace(COPYRIGHT_LINE_PATTERN, '\n$&\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

function buildCatalog(): LicenceCatalog {
  const paragraphs: string[] = [];

  function getParagraphIndex(paragraph: string): number {
    if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
    return paragraphs.indexOf(paragraph);
  }

  const packages = [...findShippedPackages()]
    .sort(([first], [second]) =>
      first.replace('@', '').localeCompare(second.replace('@', ''), 'en')
    )
    .map(([name, directory]) => {
      const licence = readManifest(directory).license;
      if (!licence) throw new Error(`Package ${name} declares no license`);
      const text = readLicenceFiles(directory);
      const paragraphIndexes = splitParagraphs(text).map(getParagraphIndex);
      return { name, licence, paragraphIndexes };
    });
  return { packages, paragraphs };
}

void format(JSON.stringify(buildCatalog()), { parser: 'json' }).then((text) =>
  writeFileSync(OUTPUT_PATH, text)
);
