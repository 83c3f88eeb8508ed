const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const DEVELOPMENT_CODE = {
  group: ['@dev/*', '@test/*', '**/dev/**', '**/test/**'],
  message: 'Release code must not import from dev/ or test/.',
};
const LUCIDE_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.7 MB.',
};
const BOOTSTRAP = {
  group: ['@/bootstrap/*', '@/app/*'],
  message: 'Only routes and entries may import the bootstrap layer.',
};
const FEATURES = {
  group: ['**/features/**'],
  message: 'core must not import a feature.',
};
const DATA_LAYER = {
  group: ['**/data/**'],
  message: 'The data layer is injected by the dependency graph.',
};
const PRESENTATION_LAYER = {
  group: ['**/presentation/**'],
  message: 'Only the presentation layer may import the presentation layer.',
};
const FRAMEWORKS = {
  regex: '^(react|expo|@expo|@react-native|axios|zustand|socket\\.io)',
  message: 'The domain layer must not import React, Expo or an HTTP client.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [DEVELOPMENT_CODE, LUCIDE_BARREL, ...patterns] },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', '**/*.generated.ts'] },
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': [
        'error',
        { assertionStyle: 'never' },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/core/**'], [BOOTSTRAP, FEATURES]),
  restrictImports(['src/features/*/data/**'], [BOOTSTRAP, PRESENTATION_LAYER]),
  restrictImports(['src/features/*/presentation/**'], [BOOTSTRAP, DATA_LAYER]),
  restrictImports(
    ['src/features/*/domain/**'],
    [BOOTSTRAP, DATA_LAYER, PRESENTATION_LAYER, FRAMEWORKS]
  ),
]);
