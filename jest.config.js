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

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testTimeout: 60000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};
