const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro neither watches nor resolves these, so no build of the app can import from them.
const NON_APP_DIRECTORIES = [
  '.data',
  'android',
  'build',
  'coverage',
  'dev',
  'dist',
  'docs',
  'e2e',
  'ios',
  'playwright-report',
  'scripts',
  'server',
  'test-results',
  'vendor',
];

function buildDirectoryPattern(directory) {
  const escapedPath = path
    .join(__dirname, directory)
    .replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: NON_APP_DIRECTORIES.map(buildDirectoryPattern) },
});
