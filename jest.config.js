const { availableParallelism } = require('node:os');

// Packages that ship only ES modules, which Jest must compile first.
const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'cookie',
  'jose',
  '@kingstinct',
  '@formatjs',
];

function project(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    // The server runs in the same process, and its packages need their Node builds.
    testEnvironment: 'node',
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    setupFiles: ['<rootDir>/test/support/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/screenSetup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Its phone build needs a phone's networking. Its Node build reaches the real API.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${COMPILED.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** Screen tests end in .test.tsx. Vitest runs the rest. */
module.exports = {
  testTimeout: 120_000,
  // More would use up the 100 connections that PostgreSQL allows by default.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Each file leaves its copy of the app in memory, which slows a worker down.
  workerIdleMemoryLimit: '1GB',

  projects: [
    project('ios', ['<rootDir>/test/**/*.test.tsx']),
    project('android', ['<rootDir>/test/acceptance/*.test.tsx']),
  ],
};
