import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** These replace modules or globals, so each needs a process of its own. */
const ISOLATED = ['test/services/**/*.test.ts'];

const USUAL = [
  { name: 'shared', include: ['test/**/*.test.ts'], exclude: ISOLATED, isolate: false },
  { name: 'isolated', include: ISOLATED },
];
const FAULTS = [{ name: 'faults', include: ['test/faults/faults.ts'], testTimeout: 300_000 }];

export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    globals: true,
    setupFiles: ['test/support/vitestSetup.ts'],
    reporters: ['dot'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // More would use up the 100 connections that PostgreSQL allows by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: (mode === 'faults' ? FAULTS : USUAL).map((test) => ({
      extends: true as const,
      test,
    })),
  },
}));
