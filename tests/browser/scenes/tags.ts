import { expect } from '@playwright/test';

import { confirmDeletion } from '../support/pageActions';
import type { Scene, SceneContext } from '../support/scene';

async function openTags({ page, app }: SceneContext) {
  await app.launchConnected();
  await page.getByRole('tab', { name: /Settings/ }).click();
  await page.getByRole('button', { name: 'Manage tags' }).click();
}

async function openSampleTags(context: SceneContext) {
  context.server.loadSampleData();
  await openTags(context);
  await expect(context.page.getByText(/links? · /).first()).toBeVisible();
}

async function openTagSheet(context: SceneContext) {
  await openSampleTags(context);
  await context.page.getByRole('button', { name: /^blog / }).click();
  await expect(context.page.getByRole('button', { name: 'Rename tag' })).toBeVisible();
}

async function enterNewName(context: SceneContext, name: string) {
  await openTagSheet(context);
  await context.page.getByRole('button', { name: 'Rename tag' }).click();
  await context.page.getByRole('textbox', { name: 'New name' }).fill(name);
}

export const tagScenes: Scene[] = [
  { name: 'tags-list', prepare: openSampleTags },
  { name: 'tags-actions', prepare: openTagSheet },
  { name: 'tags-rename', prepare: context => enterNewName(context, 'Blog Posts') },
  {
    name: 'tags-conflict',
    prepare: async context => {
      await enterNewName(context, 'shop');
      await context.page.getByRole('button', { name: 'Save', exact: true }).click();
      await expect(context.page.getByText(/already exists/)).toBeVisible();
    },
  },
  {
    name: 'tags-forbidden',
    prepare: async context => {
      const { page, server } = context;
      server.configure({ keyRoles: ['AUTHORED_SHORT_URLS'] });
      await openTagSheet(context);
      await page.getByRole('button', { name: 'Delete tag' }).click();
      await confirmDeletion(page, 'Delete this tag?');
      await expect(page.getByText(/isn’t allowed to rename or delete/)).toBeVisible();
    },
  },
  {
    name: 'tags-stress',
    prepare: async context => {
      context.server.loadStressData();
      context.server.addTags([
        'a'.repeat(255),
        ...Array.from({ length: 20_000 }, (_, index) => `tag-${index}`),
      ]);
      await openTags(context);
      await expect(context.page.getByText(/links? · /).first()).toBeVisible();
    },
  },
  {
    name: 'tags-no-match',
    prepare: async context => {
      await openSampleTags(context);
      await context.page.getByRole('searchbox', { name: 'Search tags' }).fill('invoices');
      await expect(context.page.getByText('No matching tags')).toBeVisible();
    },
  },
  {
    name: 'tags-loading',
    prepare: async context => {
      context.server.holdRequests({ path: '/tags/stats' });
      await openTags(context);
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'tags-empty',
    prepare: async context => {
      await openTags(context);
      await expect(context.page.getByText('No tags yet')).toBeVisible();
    },
  },
  {
    name: 'tags-failed',
    prepare: async context => {
      context.server.failRequests({ path: '/tags/stats', status: 500 });
      await openTags(context);
      await expect(context.page.getByText('Server error, try again')).toBeVisible();
    },
  },
  {
    name: 'tags-offline',
    prepare: async context => {
      await openTagSheet(context);
      await context.app.setOffline(true);
      await expect(context.page.getByText('Offline – showing saved tags')).toBeVisible();
    },
  },
];
