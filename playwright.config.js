import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './src/platform/desktop/host/app-window';

const executablePath = findChromium();
if (!executablePath)
  throw new Error('The acceptance tests need Chromium: put it on PATH, or set CHROMIUM_PATH.');

const DISABLED_FEATURES = [
  // Chromium would load its address bar's pages for each test, which takes as long as loading the app.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  // This list replaces Playwright's. Of that, these keep the browser steady and off the network.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding',
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
];

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/acceptance/support/bundle.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath, args: [`--disable-features=${DISABLED_FEATURES.join()}`] },
    locale: 'en-US',
    // On a busy machine a sliding panel can stall, pass for still, and move away between press and release.
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  // A test runs at both widths, unless it is tagged with one.
  projects: [
    { name: 'phone', grepInvert: /@desktop/, use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    { name: 'desktop', grepInvert: /@phone/, use: { viewport: { width: 1280, height: 800 } } },
  ],
});
