import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome').toString().trim();

export default defineConfig({
  globalSetup: './e2e/support/buildPreview.ts',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    actionTimeout: 25_000,
    launchOptions: { executablePath, args: ['--disable-gpu', '--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'e2e', testMatch: 'e2e/*.spec.ts', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
});
