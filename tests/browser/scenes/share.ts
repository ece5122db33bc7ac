import { expect } from '@playwright/test';

import { LONG_DOMAIN, LONG_URL, TEN_TAGS } from '../../../dev/server/data/loadStressData';
import { MAX_INCOMING_TEXT_LENGTH } from '../../../src/constants/limits';
import type { Scene, SceneContext } from '../support/scene';

const sharedText = 'Great read - https://example.net/recipes/sourdough-starter';
const CREATE_REQUEST = { method: 'POST', path: '/short-urls' };

async function shortenSharedLink({ page, app }: SceneContext, tagText = '') {
  await app.launchConnected({ sharedText });
  if (tagText) await page.getByLabel('Tags').fill(tagText);
  await page.getByRole('button', { name: 'Shorten' }).tap();
}

function createNoLinkScene(name: string, text: string, expectedTitle: string): Scene {
  return {
    name,
    prepare: async ({ page, app }) => {
      await app.launchConnected({ sharedText: text });
      await expect(page.getByText(expectedTitle)).toBeVisible();
    },
  };
}

function createFailureScene(name: string, injectFailure: (server: SceneContext['server']) => void): Scene {
  return {
    name,
    prepare: async context => {
      injectFailure(context.server);
      await shortenSharedLink(context, 'baking,recipes,');
      await expect(context.page.getByRole('button', { name: 'Retry' })).toBeVisible();
    },
  };
}

export const shareScenes: Scene[] = [
  {
    name: 'share-form',
    prepare: async ({ page, app }) => {
      await app.launchConnected({ sharedText });
      await expect(page.getByRole('button', { name: 'Shorten' })).toBeVisible();
    },
  },
  {
    name: 'share-landscape',
    prepare: async ({ page, app }) => {
      await app.launchConnected({ sharedText });
      const { width, height } = page.viewportSize();
      await page.setViewportSize({ width: height, height: width });
      await expect(page.getByRole('button', { name: 'Shorten' })).toBeVisible();
    },
  },
  {
    name: 'share-crash',
    prepare: async ({ page, app }) => {
      await app.launchConnected({ sharedText });
      await page.evaluate(() => {
        // React logs every error that a boundary catches.
        console.error = () => undefined;
        window.deviceServices.haptics.playLightImpact = () => {
          throw new Error('playLightImpact failed');
        };
      });
      await page.getByRole('button', { name: 'Shorten' }).tap();
      await expect(page.getByRole('button', { name: 'Restart' })).toBeVisible();
    },
  },
  {
    name: 'share-servers-damaged',
    prepare: async ({ page, app }) => {
      await app.launchPreview();
      await page.evaluate(() =>
        window.deviceServices.keyValueStorage.setItem('persist:servers', '{"profiles":'),
      );
      await app.launchPreview({ sharedText });
      await expect(page.getByText('Open the app to start over')).toBeVisible();
    },
  },
  {
    name: 'share-busy',
    prepare: async context => {
      context.server.holdRequests(CREATE_REQUEST);
      await shortenSharedLink(context, 'baking,');
      await expect(context.page.getByRole('button', { name: 'Shorten' })).toBeDisabled();
    },
  },
  {
    name: 'share-result',
    prepare: async context => {
      await shortenSharedLink(context);
      await expect(context.page.getByRole('button', { name: 'Copied' })).toBeVisible();
    },
  },
  {
    name: 'share-no-server',
    prepare: async ({ page, app }) => {
      await app.launchPreview({ sharedText });
      await expect(page.getByText('Open the app to connect a server')).toBeVisible();
    },
  },
  {
    name: 'share-storage-unreadable',
    prepare: async ({ page, app }) => {
      await app.launchPreview({ sharedText, storageFailure: 'read' });
      await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    },
  },
  {
    name: 'share-starting',
    prepare: async ({ page, app }) => {
      await app.launchPreview({ sharedText, storageFailure: 'read' });
      await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
      await page.evaluate(() => {
        window.deviceServices.keyValueStorage.readDelayMs = 600_000;
      });
      await page.getByRole('button', { name: 'Retry' }).tap();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    },
  },
  {
    name: 'share-key-missing',
    prepare: async ({ page, app }) => {
      await app.launchConnected({ sharedText });
      await page.evaluate(() => {
        window.deviceServices.secureStorage.failsReads = true;
      });
      await page.getByRole('button', { name: 'Shorten' }).tap();
      await expect(page.getByText('This phone has no API key')).toBeVisible();
    },
  },
  createNoLinkScene('share-no-link', 'Remember to feed the starter', 'No link found'),
  createNoLinkScene(
    'share-url-too-long',
    `https://example.net/${'a'.repeat(2_000)}`,
    'This link is too long',
  ),
  {
    name: 'share-text-too-long',
    prepare: async ({ page, app }) => {
      // The text exceeds the preview server's request size, so it is put in the address after the page is requested.
      await page.addInitScript(
        text => {
          const url = new URL(location.href);
          url.searchParams.set('sharedText', text);
          history.replaceState(null, '', url);
        },
        'a'.repeat(MAX_INCOMING_TEXT_LENGTH + 1),
      );
      await app.launchConnected();
      await expect(page.getByText('This text is too long')).toBeVisible();
    },
  },
  {
    name: 'share-stress',
    prepare: async ({ page, app }) => {
      await app.launchConnected({ sharedText: LONG_URL });
      await page.getByLabel('Tags').fill(`${TEN_TAGS.join(',')},`);
      await expect(page.getByText('日本語')).toBeAttached();
    },
  },
  {
    name: 'share-stress-result',
    prepare: async ({ page, app, server }) => {
      server.configure({ defaultDomain: LONG_DOMAIN });
      await app.launchConnected({ sharedText: LONG_URL });
      await page.getByRole('button', { name: 'Shorten' }).tap();
      await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
    },
  },
  createFailureScene('share-key-rejected', server => server.failRequests({ ...CREATE_REQUEST, status: 401 })),
  createFailureScene('share-server-error', server => server.failRequests({ ...CREATE_REQUEST, status: 500 })),
  createFailureScene('share-unreachable', server =>
    server.failRequests({ ...CREATE_REQUEST, mode: 'connectionReset' }),
  ),
];
