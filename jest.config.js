const expoPreset = require('jest-expo/jest-preset');

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/empty-module.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
  },
};
const seededProperties = '<rootDir>/test/seed-properties.js';

module.exports = {
  testTimeout: 120000, // A cold cache transforms React Native inside the first test.
  projects: [
    {
      ...shared,
      displayName: 'pure',
      testMatch: ['**/*.test.ts'],
      setupFiles: [seededProperties],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    {
      ...shared,
      displayName: 'react-native',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      testEnvironment: '<rootDir>/test/canvaskit-environment.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        '<rootDir>/test/native-setup.js',
        seededProperties,
      ],
      transform: { '\\.bin$': require.resolve('jest-expo/src/preset/assetFileTransformer.js') },
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(@shopify/react-native-skia|nativewind|'),
      ),
    },
  ],
};
