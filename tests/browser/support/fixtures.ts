import { test as baseTest, expect } from '@playwright/test';

import { startFakeShlinkServer, type FakeShlinkServer } from '../../../dev/server/startFakeShlinkServer';
import { TOAST_DURATIONS_MS } from '../../../src/constants/timeouts';
import { ignoreTimeouts } from '../../support/ignoreTimeouts';
import { createAppDriver, type AppDriver } from './createAppDriver';

const EXPECTED_CONSOLE_ERRORS = [
  // Chromium logs every failed request, and tests cause those on purpose.
  /^Failed to load resource/,
  // react-native-web's responder system causes this during a touch gesture.
  /^Unable to preventDefault inside passive event listener/,
];

export const test = baseTest.extend<{ server: FakeShlinkServer; app: AppDriver }>({
  // Playwright reads a fixture's dependencies from the destructuring pattern, so it is required.
  server: async ({}, provideFixture) => {
    const server = await startFakeShlinkServer({ port: 0 });
    await provideFixture(server);
    await server.close();
  },

  app: async ({ page, server }, provideFixture) => {
    // On a loaded machine a toast could expire before a test has found it.
    await page.addInitScript(ignoreTimeouts, Object.values(TOAST_DURATIONS_MS));
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      const isExpected = EXPECTED_CONSOLE_ERRORS.some(pattern => pattern.test(message.text()));
      if (message.type() === 'error' && !isExpected) errors.push(message.text());
    });

    await provideFixture(createAppDriver(page, server.baseUrl));

    expect(errors, 'unexpected errors in the browser console').toEqual([]);
  },
});
