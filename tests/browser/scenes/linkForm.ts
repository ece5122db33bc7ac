import { expect, type Page } from '@playwright/test';

import { getButton } from '../support/pageActions';
import type { Scene, SceneContext } from '../support/scene';

const LONG_URL = 'https://shop.example.com/collections/spring?utm_source=newsletter';

const getInput = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function pickDate(page: Page, label: RegExp, isoDate: string) {
  await getButton(page, label).click();
  await getInput(page, 'Date and time').fill(isoDate);
  await getButton(page, 'Done').click();
}

async function openCreateForm({ page, app, server }: SceneContext) {
  server.addLink({ shortCode: 'spring-sale', tags: ['promo', 'shop'] });
  server.addTags(['shared']);
  await app.launchConnected({ deepLink: 'app://create' });
  await expect(page.getByText(/^s\.example\.com\/?$/).filter({ visible: true })).toBeVisible();
}

async function fillCreateForm(context: SceneContext) {
  const { page } = context;
  await openCreateForm(context);
  await getInput(page, 'Long URL').fill(LONG_URL);
  await getInput(page, 'Custom slug').fill('spring-sale');
  await getInput(page, 'Title').fill('Spring sale landing page');
  await pickDate(page, /^Valid until/, '2099-03-31T23:59');
  await getInput(page, 'Tags').fill('promo,sh');
  await expect(getButton(page, 'Add tag shared')).toBeVisible();
}

async function editStressLink({ page, app, server }: SceneContext, shortCode: string) {
  server.loadStressData();
  await app.launchConnected({ deepLink: `app://links/${encodeURIComponent(shortCode)}` });
  await getButton(page, 'Edit').click();
  await expect(getInput(page, 'Slug')).toBeVisible();
}

export const linkFormScenes: Scene[] = [
  { name: 'create-empty', prepare: openCreateForm },
  { name: 'create-filled', prepare: fillCreateForm },
  {
    name: 'create-slug-conflict',
    prepare: async context => {
      await fillCreateForm(context);
      await getButton(context.page, 'Save').click();
      await expect(context.page.getByText('That slug is already in use')).toBeVisible();
    },
  },
  {
    name: 'create-invalid-input',
    prepare: async context => {
      const { page } = context;
      await openCreateForm(context);
      await getInput(page, 'Long URL').fill('not a url');
      await getInput(page, 'Custom slug').fill('spring sale');
      await pickDate(page, /^Valid until/, '2020-03-31T23:59');
      await getInput(page, 'Max visits').fill('0');
      await getButton(page, 'Save').click();
      await expect(page.getByText('Choose a date in the future')).toBeVisible();
    },
  },
  {
    name: 'create-more-options',
    prepare: async context => {
      const { page } = context;
      await fillCreateForm(context);
      await getInput(page, 'Max visits').fill('5000');
      await getButton(page, 'More options').click();
      await page.getByText('Lets search engines follow this link').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'create-domain-picker',
    prepare: async context => {
      context.server.addDomain('go.example.org');
      await fillCreateForm(context);
      await getButton(context.page, 'Domain: s.example.com').click();
      await expect(context.page.getByRole('radio', { name: 'go.example.org' })).toBeVisible();
    },
  },
  {
    name: 'create-saving',
    prepare: async context => {
      await fillCreateForm(context);
      context.server.holdRequests({ method: 'POST' });
      await getButton(context.page, 'Save').click();
      await expect(getButton(context.page, 'Save')).toHaveAttribute('aria-busy', 'true');
    },
  },
  {
    name: 'create-leave-while-saving',
    prepare: async context => {
      await fillCreateForm(context);
      context.server.holdRequests({ method: 'POST' });
      await getButton(context.page, 'Save').click();
      await expect(getButton(context.page, 'Save')).toHaveAttribute('aria-busy', 'true');
      await getButton(context.page, 'Cancel').click();
      await expect(context.page.getByText('Leave while saving?')).toBeVisible();
    },
  },
  {
    name: 'create-server-error',
    prepare: async context => {
      await fillCreateForm(context);
      context.server.failNextRequest({ method: 'POST', status: 500 });
      await getButton(context.page, 'Save').click();
      await expect(context.page.getByText('Server error, try again')).toBeVisible();
    },
  },
  {
    name: 'create-offline',
    prepare: async context => {
      await fillCreateForm(context);
      await context.app.setOffline(true);
      await expect(getButton(context.page, 'Save')).toBeDisabled();
    },
  },
  {
    name: 'edit-link',
    prepare: async ({ page, app, server }) => {
      server.addLink({
        shortCode: 'spring-sale',
        longUrl: LONG_URL,
        title: 'Spring sale landing page',
        tags: ['campaign', 'newsletter', 'promo', 'shop'],
        validUntil: '2099-03-31T23:59:00Z',
        maxVisits: 5000,
      });
      await app.launchConnected({ deepLink: 'app://links/spring-sale' });
      await getButton(page, 'Edit').click();
      await expect(getInput(page, 'Slug')).toBeVisible();
    },
  },
  { name: 'edit-stress', prepare: context => editStressLink(context, 'viral') },
  { name: 'edit-right-to-left', prepare: context => editStressLink(context, 'arabic') },
  { name: 'edit-emoji', prepare: context => editStressLink(context, '🎉') },
];
