// These packages ship ES modules, Flow or JSX, so Babel must transform them.
const transformedPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@gorhom',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  '@reduxjs',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/dev/jest/mockNativeLibraries.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/configureTestingLibrary.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${transformedPackages.join('|')})`,
  ],
  // The first render of a file includes Babel's transform of React Native.
  testTimeout: 30_000,
};
