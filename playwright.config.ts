import { defineConfig } from '@playwright/test';

import { findChromium } from './tests/browser/support/findChromium';

const buildPort = process.env.PREVIEW_BUILD_PORT ?? '8092';
const runningPreviewUrl = process.env.PREVIEW_URL;
const previewUrl = runningPreviewUrl ?? `http://127.0.0.1:${buildPort}/preview`;

// Playwright empties its output directory on start, so each run has its own. The workers inherit the variable.
process.env.BROWSER_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: `build/playwright/${process.env.BROWSER_RUN_ID}`,
  fullyParallel: true,
  retries: 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : { command: `tsx scripts/servePreviewBuild.ts ${buildPort}`, url: previewUrl, timeout: 600_000 },
});
