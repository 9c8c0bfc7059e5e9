import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A test server holds up to 9 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 6),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: [
            '{domain,server,web}/src/**/*.test.ts',
            'e2e/server/**/*.test.ts',
          ],
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['e2e/web/**/*.test.ts'],
          globalSetup: 'e2e/web/support/buildPages.ts',
        },
      },
    ],
  },
});
