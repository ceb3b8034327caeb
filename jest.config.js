const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Name prefixes of the packages that ship ES modules, JSX or Flow and so need Babel. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'gifted-charts-core',
  'internmap',
  'is-network-error',
  'kdbush',
  'p-retry',
  'p-timeout',
  'react-native',
  'standard-navigation',
  'supercluster',
  'uuid',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const RESOLVER = '<rootDir>/tests/support/jest/resolver.js';
const MODULE_REPLACEMENTS = { '^expo-crypto$': '<rootDir>/tests/support/jest/expoCrypto.ts' };
const EMULATOR_SETUP = '<rootDir>/tests/support/jest/emulatorEnvironment.ts';
const TEST_HOOKS = [
  '<rootDir>/tests/support/jest/disableKeepAlive.ts',
  '<rootDir>/tests/support/jest/cleanupHooks.ts',
  '<rootDir>/tests/support/indexes/checkClientIndexes.ts',
];

function defineNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    transformIgnorePatterns,
    transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
    resolver: RESOLVER,
    moduleNameMapper: MODULE_REPLACEMENTS,
    setupFiles: [EMULATOR_SETUP],
    setupFilesAfterEnv: TEST_HOOKS,
  };
}

function definePhoneProject(displayName, { watchPlugins, ...preset }, testMatch) {
  return {
    ...preset,
    displayName,
    testMatch,
    transformIgnorePatterns,
    transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
    resolver: RESOLVER,
    moduleNameMapper: {
      ...MODULE_REPLACEMENTS,
      ...preset.moduleNameMapper,
    },
    setupFiles: [EMULATOR_SETUP, '<rootDir>/tests/support/jest/nodeFetch.ts', ...preset.setupFiles],
    setupFilesAfterEnv: [...TEST_HOOKS, '<rootDir>/tests/support/jest/nativeModuleMocks.ts'],
  };
}

module.exports = {
  testTimeout: 150_000,
  // Each test file that loads the whole app leaves several hundred megabytes in its worker.
  workerIdleMemoryLimit: '1GB',
  projects: [
    defineNodeProject('unit', ['<rootDir>/{catalog,dev,functions,packages,src}/**/*.test.ts']),
    defineNodeProject('server', ['<rootDir>/tests/{rules,functions,integration}/**/*.test.ts']),
    defineNodeProject('config', ['<rootDir>/tests/config/**/*.test.ts']),
    definePhoneProject('ios', iosPreset, [
      '<rootDir>/{dev,src}/**/*.test.tsx',
      '<rootDir>/tests/{acceptance,flows}/**/*.test.tsx',
    ]),
    definePhoneProject('android', androidPreset, ['<rootDir>/tests/acceptance/**/*.test.tsx']),
    definePhoneProject('bulk', iosPreset, ['<rootDir>/tests/bulk/**/*.test.tsx']),
    defineNodeProject('e2e', ['<rootDir>/tests/e2e/**/*.test.ts']),
    defineNodeProject('bundles', ['<rootDir>/tests/bundles/**/*.test.ts']),
  ],
};
