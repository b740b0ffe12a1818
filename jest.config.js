const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  '@sayem314',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './test/support/environment.js',
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
};
