const { availableParallelism } = require('node:os');

// These ship ES modules or Flow, which Jest cannot load as they are.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'nativewind',
  'react-freeze',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'e2e/acceptance', 'e2e/app'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: './e2e/app/support/resolver.cjs',
  globalSetup: './e2e/app/support/startServers.ts',
  globalTeardown: './e2e/app/support/stopServers.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./e2e/app/support/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  testTimeout: 120_000,
  // Each worker runs a server too, which holds connections to PostgreSQL.
  maxWorkers: Math.min(availableParallelism(), 4),
};
