const UNCOMPILED_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@gluestack-ui|@shopify|nativewind';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/components', '<rootDir>/hooks', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES})`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/empty.js',
    '^@/(.*)$': '<rootDir>/$1',
    // react-native-sortables asks for the mock, which lacks functions that it calls.
    '^react-native-reanimated/mock$': 'react-native-reanimated',
  },
});

// A cold run compiles React Native inside the first test.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 600_000 };
