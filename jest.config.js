// Expiry dates and notification times depend on the time zone; workers inherit this value.
process.env.TZ = 'Europe/Rome';

const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native(-community)?',
  '@react-navigation',
  '@reduxjs',
  'expo-checkbox',
  'immer',
  'lucide-react-native',
  'mrz',
  'react-redux',
  'uuid',
];

const UI_TEST_PATTERN = '/test/(components|phone|screens)/.+\\.test\\.tsx?$';

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    { ...sharedConfig, displayName: 'unit', testPathIgnorePatterns: [UI_TEST_PATTERN] },
    {
      ...sharedConfig,
      displayName: 'ui',
      testRegex: UI_TEST_PATTERN,
      setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.ts'],
    },
  ],
};
