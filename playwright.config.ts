import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  // Each worker runs a backend and a browser.
  workers: Math.max(2, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only at its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // A folder per run, because a run empties its folder as it starts.
  outputDir: (process.env.E2E_OUTPUT ??= `test-results/${process.pid}`),
  // The headless shell opens no browser window for each test.
  use: {
    ...PHONE,
    launchOptions: launchOptions(['chromium-headless-shell']),
    screenshot: 'only-on-failure',
    actionTimeout: 20_000,
  },
});
