import { expect, type Page } from '@playwright/test';

import type { Scene, SceneContext } from '../support/scene';
import { acceptPlainHttp, submitServerForm } from '../support/serverForm';

const LONG_NAME = 'Marketing and communications production server';

async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).tap();
}

async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

async function openServerMenu({ page, app }: SceneContext) {
  await app.launchConnected();
  await openSettings(page);
  await tapButton(page, 'Options for Homelab');
}

/** Leaves "Homelab" with a rejected key, and a second, active server called `name`. */
async function launchWithTwoServers({ page, server, app }: SceneContext, name: string) {
  server.configure({ apiKey: 'rotated-key' });
  await app.launchConnected();
  await tapButton(page, /Key rejected/);
  await tapButton(page, 'Add server');
  await submitServerForm(page, server.baseUrl, 'rotated-key', name);
  await acceptPlainHttp(page);
  await expect(page.getByText('Server saved')).toBeVisible();
  await app.launchPreview();
}

export const serverScenes: Scene[] = [
  {
    name: 'onboarding',
    prepare: async ({ page, app }) => {
      await app.launchPreview();
      await expect(page.getByText('Connect your server')).toBeVisible();
    },
  },
  {
    name: 'onboarding-key-help',
    prepare: async ({ page, app }) => {
      await app.launchPreview();
      await tapButton(page, 'How do I get a key?');
      await expect(page.getByText(/^docker exec/)).toBeVisible();
    },
  },
  {
    name: 'onboarding-plain-http',
    prepare: async ({ page, server, app }) => {
      await app.launchPreview();
      await submitServerForm(page, server.baseUrl, server.apiKey);
      await expect(page.getByText('Connect without encryption?')).toBeVisible();
    },
  },
  {
    name: 'onboarding-testing',
    prepare: async ({ page, server, app }) => {
      server.holdRequests({ path: '/health' });
      await app.launchPreview();
      await submitServerForm(page, server.baseUrl, server.apiKey);
      await acceptPlainHttp(page);
    },
  },
  {
    name: 'onboarding-key-rejected',
    prepare: async ({ page, server, app }) => {
      await app.launchPreview();
      await submitServerForm(page, server.baseUrl, 'an-expired-api-key');
      await acceptPlainHttp(page);
      await expect(page.getByText('API key rejected')).toBeVisible();
    },
  },
  {
    name: 'onboarding-unreachable',
    prepare: async ({ page, server, app }) => {
      server.failRequests({ mode: 'connectionReset' });
      await app.launchPreview();
      await submitServerForm(page, server.baseUrl, server.apiKey);
      await acceptPlainHttp(page);
      await expect(page.getByText(/^Can’t reach this server/)).toBeVisible();
    },
  },
  {
    name: 'onboarding-keychain-failure',
    prepare: async ({ page, server, app }) => {
      await app.launchPreview();
      await page.evaluate(() => (window.deviceServices.secureStorage.failsWrites = true));
      await submitServerForm(page, server.baseUrl, server.apiKey);
      await acceptPlainHttp(page);
      await expect(page.getByText(/keychain couldn’t store the key/)).toBeVisible();
    },
  },
  {
    name: 'server-add-custom-headers',
    prepare: async ({ page, app }) => {
      await app.launchConnected();
      await openSettings(page);
      await tapButton(page, 'Add server');
      await tapButton(page, 'Advanced');
      await tapButton(page, 'Add header');
      await page.getByLabel('Header 1 name').fill('CF-Access-Client-Id');
      await page.getByLabel('Header 1 value', { exact: true }).fill('88bf3b6d86161464.access');
      await page.getByRole('button', { name: 'Add header' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'server-edit',
    prepare: async context => {
      await openServerMenu(context);
      await tapButton(context.page, 'Edit server');
      await expect(context.page.getByPlaceholder('Leave blank to keep it')).toBeVisible();
    },
  },
  {
    name: 'server-edit-key-missing',
    prepare: async ({ page, app }) => {
      await app.launchConnected();
      await page.evaluate(async () => {
        const { secureStorage } = window.deviceServices;
        for (const name of await secureStorage.listNames()) await secureStorage.removeItem(name);
      });
      await app.launchPreview();
      await openSettings(page);
      await tapButton(page, 'Enter a new API key');
      await expect(page.getByText(/Enter it again, with any custom headers/)).toBeVisible();
    },
  },
  {
    name: 'server-switcher',
    prepare: async context => {
      await launchWithTwoServers(context, LONG_NAME);
      await tapButton(context.page, /^Switch server/);
      await expect(context.page.getByRole('heading', { name: 'Switch server' })).toBeVisible();
    },
  },
  {
    name: 'settings',
    prepare: async context => {
      await launchWithTwoServers(context, 'Work');
      await openSettings(context.page);
    },
  },
  {
    name: 'settings-key-rejected',
    prepare: async ({ page, server, app }) => {
      server.configure({ apiKey: 'rotated-key' });
      await app.launchConnected();
      await openSettings(page);
      await expect(page.getByText('Enter a new API key')).toBeVisible();
    },
  },
  {
    name: 'settings-server-menu',
    prepare: async context => {
      await openServerMenu(context);
      await expect(context.page.getByText('Remove server')).toBeVisible();
    },
  },
  {
    name: 'settings-language',
    prepare: async ({ page, app }) => {
      await app.launchConnected();
      await openSettings(page);
      await tapButton(page, 'Language');
      await expect(page.getByText('Español')).toBeVisible();
    },
  },
  {
    name: 'settings-storage-failure',
    prepare: async ({ page, app }) => {
      await app.launchConnected();
      await openSettings(page);
      await page.evaluate(() => (window.deviceServices.keyValueStorage.failsWrites = true));
      await page.getByRole('switch', { name: 'Copy after creating' }).tap();
      await expect(page.getByText(/couldn’t be saved on this phone/).last()).toBeVisible();
    },
  },
];
