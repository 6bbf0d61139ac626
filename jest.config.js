const preset = require('jest-expo/ios/jest-preset');

process.env.TZ = 'Australia/Perth';

const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'nativewind',
  'moti',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
  'd3-',
  'internmap',
  'react-error-boundary',
];

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/test/native'],
  setupFilesAfterEnv: ['<rootDir>/test/native/globals.ts', '<rootDir>/test/native/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.css$': '<rootDir>/test/native/compileStyles.js',
    '\\.mjs$': preset.transform['\\.[jt]sx?$'],
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED.join('|')})`,
    ...preset.transformIgnorePatterns.slice(1),
  ],
  testTimeout: 120_000,
};
