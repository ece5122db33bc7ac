import { expect, type Page } from '@playwright/test';

import { confirmDeletion, getButton } from '../support/pageActions';
import type { Scene, SceneContext } from '../support/scene';
import { swipeElement } from '../support/touchGestures';

const FIRST_TITLE = 'Spring sale landing page';
const SECOND_TITLE = 'Beta invite for early testers';
const LIST_REQUEST = { method: 'GET', path: '/short-urls' };
const EXPORT_REQUEST = { ...LIST_REQUEST, query: { 'tags[]': 'blog' } };

async function showSampleLinks({ page, server, app }: SceneContext, clipboardText?: string) {
  server.loadSampleData();
  await app.launchConnected({ clipboardText });
  await expect(page.getByText(FIRST_TITLE)).toBeVisible();
}

async function openFilterSheet(context: SceneContext) {
  await showSampleLinks(context);
  await getButton(context.page, 'Filter links').click();
  await context.page.getByRole('checkbox', { name: /^blog/ }).click();
  await context.page.getByRole('checkbox', { name: /^events/ }).click();
}

async function openMoreOptions(context: SceneContext) {
  await openFilterSheet(context);
  await getButton(context.page, 'More options').click();
}

async function selectTwoLinks(context: SceneContext) {
  const { page } = context;
  await showSampleLinks(context);
  await page.getByText(FIRST_TITLE).click({ delay: 900 });
  await page.getByText(SECOND_TITLE).click();
  await expect(page.getByText('2 selected')).toBeVisible();
}

async function deleteSelectedLinks(page: Page) {
  await getButton(page, 'Delete').click();
  await confirmDeletion(page, 'Delete 2 links?');
}

export const linkScenes: Scene[] = [
  { name: 'links-list', prepare: showSampleLinks },
  {
    name: 'links-clipboard',
    prepare: async context => {
      await showSampleLinks(context, 'https://example.net/recipes/sourdough-for-beginners');
      await expect(context.page.getByText('Link on your clipboard')).toBeVisible();
    },
  },
  {
    name: 'links-stress',
    prepare: async ({ page, server, app }) => {
      server.loadStressData();
      await app.launchConnected();
      await expect(page.getByText(/^\+\d+$/).first()).toBeVisible();
    },
  },
  {
    name: 'links-swipe',
    prepare: async context => {
      await showSampleLinks(context);
      await swipeElement(context.page.getByText(SECOND_TITLE), { deltaX: -140 });
      await context.page.getByRole('button', { name: 'Delete', exact: true }).click({ trial: true });
    },
  },
  {
    name: 'links-loading',
    prepare: async ({ page, server, app }) => {
      server.holdRequests({ ...LIST_REQUEST, query: { itemsPerPage: '20' } });
      await app.launchConnected();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    },
  },
  {
    name: 'links-empty',
    prepare: async ({ page, app }) => {
      await app.launchConnected();
      await expect(page.getByText('No short links yet')).toBeVisible();
    },
  },
  {
    name: 'links-no-results',
    prepare: async context => {
      await showSampleLinks(context);
      await context.page.getByRole('searchbox').fill('invoice 2019');
      await expect(context.page.getByText('No matching links')).toBeVisible();
    },
  },
  {
    name: 'links-offline',
    prepare: async context => {
      await showSampleLinks(context);
      await context.app.setOffline(true);
      await expect(context.page.getByText('Offline – showing saved copy')).toBeVisible();
    },
  },
  {
    name: 'links-key-rejected',
    prepare: async context => {
      await showSampleLinks(context);
      context.server.configure({ apiKey: 'rotated' });
      await context.app.emitForeground();
      await expect(context.page.getByText('API key rejected')).toBeVisible();
    },
  },
  {
    name: 'links-redirected',
    prepare: async context => {
      await showSampleLinks(context);
      context.server.failRequests({ mode: 'redirect' });
      await context.app.emitForeground();
      await expect(getButton(context.page, 'Open Settings')).toBeVisible();
    },
  },
  {
    name: 'links-redirected-first-load',
    prepare: async ({ page, server, app }) => {
      server.failRequests({ ...LIST_REQUEST, query: { itemsPerPage: '20' }, mode: 'redirect' });
      await app.launchConnected();
      await expect(getButton(page, 'Open Settings')).toBeVisible();
    },
  },
  {
    name: 'links-error',
    prepare: async ({ page, server, app }) => {
      server.failRequests({ ...LIST_REQUEST, query: { itemsPerPage: '20' }, status: 500 });
      await app.launchConnected();
      await expect(page.getByText('Server error, try again')).toBeVisible();
    },
  },
  {
    name: 'links-page-error',
    prepare: async context => {
      const { page, server } = context;
      server.failRequests({ ...LIST_REQUEST, query: { page: '2' }, status: 429 });
      await showSampleLinks(context);
      await expect(async () => {
        await page.getByTestId('link-list').evaluate(list => (list.scrollTop = list.scrollHeight));
        await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport({ ratio: 1, timeout: 500 });
      }).toPass();
    },
  },
  { name: 'links-filter', prepare: openFilterSheet },
  { name: 'links-filter-options', prepare: openMoreOptions },
  {
    name: 'links-filtered',
    prepare: async context => {
      await openMoreOptions(context);
      await context.page.getByRole('switch', { name: 'Hide expired' }).click();
      await getButton(context.page, 'Show links').click();
      await expect(context.page.getByText('Filter by tag')).toBeHidden();
    },
  },
  {
    name: 'links-export',
    prepare: async context => {
      await openMoreOptions(context);
      context.server.addLinks(2_500, () => ({ tags: ['blog'] }));
      const releaseFirstBatch = context.server.holdRequests(EXPORT_REQUEST);
      await getButton(context.page, 'Export as CSV').click();
      await expect.poll(() => context.server.requests.some(({ query }) => 'tags[]' in query)).toBe(true);
      context.server.holdRequests(EXPORT_REQUEST);
      releaseFirstBatch();
      await expect(context.page.getByText(/^1,000 of/)).toBeVisible();
    },
  },
  { name: 'links-selection', prepare: selectTwoLinks },
  {
    name: 'links-bulk-tag',
    prepare: async context => {
      await selectTwoLinks(context);
      await getButton(context.page, 'Add tag').click();
      await context.page.getByLabel('Tags', { exact: true }).fill('promo,sh');
    },
  },
  {
    name: 'links-bulk-progress',
    prepare: async context => {
      await selectTwoLinks(context);
      context.server.holdRequests({ method: 'DELETE', path: '/short-urls/beta' });
      await deleteSelectedLinks(context.page);
      await expect(context.page.getByText('1 of 2')).toBeVisible();
    },
  },
  {
    name: 'links-bulk-failure',
    prepare: async context => {
      await selectTwoLinks(context);
      context.server.configure({ deletionThreshold: 1_000 });
      await deleteSelectedLinks(context.page);
      await expect(context.page.getByText('Couldn’t delete 1 link')).toBeVisible();
    },
  },
];
