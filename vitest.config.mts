import { defineConfig } from 'vitest/config';

const DATABASE_TEST_TIMEOUT_MS = 120_000;

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    // Reloading the modules for each file would nearly double the run's CPU time.
    isolate: false,
    unstubEnvs: true,
    // The default grows with the cores and can exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: 3,
    setupFiles: ['test/support/seedPropertyTests.ts'],
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{domain,src,server,dev}/**/*.test.ts', 'test/app/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'database',
          include: ['test/{server,simulation}/**/*.test.ts'],
          testTimeout: DATABASE_TEST_TIMEOUT_MS,
          hookTimeout: DATABASE_TEST_TIMEOUT_MS,
        },
      },
    ],
  },
});
