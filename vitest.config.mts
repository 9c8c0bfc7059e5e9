import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{domain,server,web}/src/**/*.test.ts',
      'e2e/{server,web}/**/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
