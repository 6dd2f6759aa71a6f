const IGNORED_PATHS = ['<rootDir>/(android|ios|assets/generated|build)/'];

module.exports = {
  projects: [
    {
      // Logic without React Native: plain Node starts much faster.
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/native/'],
      modulePathIgnorePatterns: IGNORED_PATHS,
      transform: {
        '\\.tsx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/native/**/*.test.ts'],
      modulePathIgnorePatterns: IGNORED_PATHS,
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@shopify|nativewind|immer|react-redux|@reduxjs))',
      ],
    },
  ],
};
