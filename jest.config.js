const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'rbush',
  'quickselect',
  'kdbush',
  'flatbush',
  'flatqueue',
  'd3-',
  'internmap',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

const createPhoneProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    // `*.test.ts` files import no React Native module and run once, in Node.
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
