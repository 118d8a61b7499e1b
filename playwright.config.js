import os from 'node:os';
import { defineConfig } from '@playwright/test';
import { findHeadlessShell, launchOptionsWith } from './scripts/chromium.js';

// Without a graphics card, emulating one only costs CPU.
const { executablePath, args } = await launchOptionsWith(['--disable-gpu']);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.js',
  globalSetup: './e2e/fixtures/buildWebApp.js',
  fullyParallel: true,
  workers: Math.min(os.availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  // Node runs these as they are, so Playwright need not compile them.
  build: { external: ['**/server/**', '**/core/**'] },
  reporter: 'list',
  // Generous, since a passing test never waits them out and a busy machine is not a failure.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    // Far from the test store's New York, so that a date taken from the phone shows up as wrong.
    timezoneId: 'Asia/Tokyo',
    // Each test would store the whole app again. Those about the worker allow it.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findHeadlessShell() ?? executablePath, args },
  },
});
