const TRANSFORMED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'nativewind',
  'react-redux',
  '@reduxjs',
  'immer',
  'standard-navigation',
];

// The native branches, once as each platform. Logic that needs no phone is tested with Vitest.
module.exports = {
  testTimeout: 400_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.jest.{ts,tsx}'],
    setupFiles: ['<rootDir>/testing/native-modules.js'],
    moduleNameMapper: { '\\.css$': '<rootDir>/testing/no-styles.js', '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED.join('|')})/)`],
  })),
};
