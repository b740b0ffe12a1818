const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

const TOOLING = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'The app never imports its tooling.',
};
const DEVICE = {
  group: ['**/device', '**/device/**'],
  message: 'Only index.js imports the device adapters.',
};
const STORE = {
  group: ['**/redux/**', 'react-redux', '@reduxjs/*'],
  message: 'This layer sits below the store.',
};
const IMPURE = {
  group: [
    'react',
    'react-*',
    '@react-*/*',
    '@notifee/*',
    '**/services/**',
    '**/db/**',
    '**/hooks/**',
  ],
  message: 'The core is pure: no React and no device.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  ignorePatterns: ['dist/'],
  overrides: [
    { files: ['App.tsx', 'src/**'], rules: forbid(TOOLING, DEVICE) },
    {
      files: ['src/services/**', 'src/db/**'],
      rules: forbid(TOOLING, DEVICE, STORE),
    },
    { files: ['src/core/**'], rules: forbid(TOOLING, STORE, IMPURE) },
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
    },
    {
      files: ['dev/**', 'bench/**', 'test/browser/**'],
      env: { browser: true },
    },
    {
      files: ['test/**'],
      env: { node: true },
      globals: { setTimeZone: 'readonly' },
    },
  ],
};
