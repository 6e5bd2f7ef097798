import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: mode === 'faults' ? ['test/faults/faults.ts'] : ['test/**/*.test.ts'],
    globals: true,
    setupFiles: ['test/support/seededProperties.ts'],
    reporters: ['dot'],
    testTimeout: mode === 'faults' ? 300_000 : 60_000,
    hookTimeout: 60_000,
  },
}));
