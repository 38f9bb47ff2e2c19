const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

// These packages ship ES modules, Flow or TypeScript, so Babel has to compile them.
const COMPILED_PACKAGE_PREFIXES = [
  '@exodus',
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'encoding-sniffer',
  'entities',
  'expo',
  'htmlparser2',
  'immer',
  'p-queue',
  'p-timeout',
  'react-native',
  'react-redux',
  'simple-icons',
  'standard-navigation',
  'txml',
  'uuid',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${COMPILED_PACKAGE_PREFIXES.join('|')})`,
];

const pathAliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

// p-queue starts its next task in a microtask, which must not wait for a fake timer.
const fakeTimers = { doNotFake: ['queueMicrotask'] };

function createNodeProject(displayName, options) {
  return {
    displayName,
    testEnvironment: 'node',
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    transformIgnorePatterns,
    fakeTimers,
    moduleNameMapper: pathAliases,
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpCleanup.ts'],
    ...options,
  };
}

function createScreenProject(displayName, preset) {
  return {
    displayName,
    preset: `jest-expo/${displayName}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.svg$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns,
    fakeTimers,
    moduleNameMapper: {
      ...pathAliases,
      // Metro compiles this package from its source. Its CommonJS build does not load under Jest.
      '^@gorhom/bottom-sheet$':
        '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    },
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setUpCleanup.ts',
      '<rootDir>/test/support/setUpScreenTests.ts',
    ],
  };
}

// A .test.ts file runs in Node. A .test.tsx file renders screens, once per platform.
module.exports = {
  testTimeout: 120_000,
  // Each screen test file leaves its copy of React Native in the worker's memory.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('node', {
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/interop/'],
    }),
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
    createNodeProject('interop', {
      testMatch: ['<rootDir>/test/interop/**/*.test.ts'],
    }),
  ],
};
