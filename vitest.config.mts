import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,bench}/**/*.test.ts', 'dev/{server,seed,region,native}/**/*.test.ts'],
    // Each worker holds its own connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
