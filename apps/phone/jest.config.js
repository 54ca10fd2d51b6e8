const UNCOMPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/device-mocks.tsx'],
  setupFilesAfterEnv: ['<rootDir>/testing/jest-setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
