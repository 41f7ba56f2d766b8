import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS } from './scripts/programs';

// Generous, because a limit here is a guard against hangs and not a measurement.
const patience = Number(process.env.E2E_PATIENCE ?? 30_000);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  // A test that needs its second try is reported as flaky, and has a race to mend.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 6 * patience,
  expect: { timeout: patience },
  use: { actionTimeout: patience, launchOptions: CHROMIUM_OPTIONS },
});
