import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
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
