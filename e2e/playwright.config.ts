import { findChromiumPath } from '@levelmark/dev/prerequisites';
import { defineConfig } from '@playwright/test';

import type { TestOptions } from './support/fixtures';

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, hasTouch: true };
const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
const NOTCHED_PHONE = { ...PHONE, safeAreaInsets: { top: 47, bottom: 34 } };
const TABLET = { viewport: { width: 1180, height: 820 }, hasTouch: true };
const PORTRAIT_TABLET = { viewport: { width: 820, height: 1180 }, hasTouch: true };
const DESKTOP = { viewport: { width: 1440, height: 900 } };

export default defineConfig<TestOptions>({
  outputDir: '../artifacts/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'app', testDir: 'app', use: PHONE },
    { name: 'web', testDir: 'web', use: DESKTOP },
    { name: 'screenshots-small', testDir: 'screenshots/app', use: SMALL_PHONE },
    { name: 'screenshots-phone', testDir: 'screenshots/app', use: NOTCHED_PHONE },
    { name: 'screenshots-tablet', testDir: 'screenshots/app', use: TABLET },
    { name: 'screenshots-tablet-portrait', testDir: 'screenshots/app', use: PORTRAIT_TABLET },
    { name: 'screenshots-large-text', testDir: 'screenshots/app', use: { ...PHONE, fontScale: 2 } },
    { name: 'screenshots-report', testDir: 'screenshots/report' },
    { name: 'screenshots-web', testDir: 'screenshots/web', use: DESKTOP },
    { name: 'screenshots-web-narrow', testDir: 'screenshots/web', use: PHONE },
  ],
});
