import type { Page } from '@playwright/test';

import { formatLaunchQuery, type LaunchParameters } from '../../../dev/preview/launchParameters';

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Launches the preview and drives its stand-ins. Any other control is in `window.deviceServices`. */
export function createAppDriver(page: Page, serverUrl: string) {
  const serverPattern = `${serverUrl}/**`;

  async function setServerReachable(isReachable: boolean) {
    await page.unroute(serverPattern);
    if (!isReachable) await page.route(serverPattern, route => route.abort('internetdisconnected'));
  }

  /** Without `scenario`, the app starts with what the previous launch stored. */
  async function launchPreview(parameters: LaunchParameters = {}) {
    await setServerReachable(parameters.connectivity !== 'offline');
    await page.goto(formatLaunchQuery({ serverUrl, ...parameters }));
    await page.waitForFunction(() => window.deviceServices !== undefined);
  }

  return {
    launchPreview,
    launchConnected: (parameters: LaunchParameters = {}) =>
      launchPreview({ scenario: 'connected', ...parameters }),
    setOffline: async (isOffline: boolean) => {
      await setServerReachable(!isOffline);
      await page.evaluate(
        isConnected => window.deviceServices.connectivity.setConnected(isConnected),
        !isOffline,
      );
    },
    getClipboardText: () => page.evaluate(() => window.deviceServices.clipboard.text),
    emitForeground: () => page.evaluate(() => window.deviceServices.lifecycle.emitForeground()),
    openDeepLink: (url: string) => page.evaluate(value => window.deviceServices.linking.emitUrl(value), url),
  };
}
