import { expect, type Page } from '@playwright/test';

import { openStats } from '../support/pageActions';
import type { Scene, SceneContext } from '../support/scene';

const getStatsRow = (page: Page) => page.getByRole('button', { name: /Visits to missing links/ });

async function openMissingLinks(context: SceneContext) {
  await openStats(context);
  await getStatsRow(context.page).click();
}

async function openSampleList(context: SceneContext) {
  context.server.loadSampleData();
  await openMissingLinks(context);
  await expect(context.page.getByText(/^Last visit/).first()).toBeVisible();
}

async function openSheet(context: SceneContext, rowName: RegExp, expectedButtonName: string) {
  await openSampleList(context);
  await context.page.getByRole('button', { name: rowName }).click();
  await expect(context.page.getByRole('button', { name: expectedButtonName })).toBeVisible();
}

export const missingLinkScenes: Scene[] = [
  {
    name: 'missing-links-row',
    prepare: async context => {
      const { page, server } = context;
      server.loadSampleData();
      await openStats(context);
      await expect(getStatsRow(page)).toContainText('312');
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await getStatsRow(page).scrollIntoViewIfNeeded();
    },
  },
  { name: 'missing-links-list', prepare: openSampleList },
  { name: 'missing-links-create', prepare: context => openSheet(context, /spring-sael/, 'Create this link') },
  { name: 'missing-links-disabled', prepare: context => openSheet(context, /rsvp/, 'Show link details') },
  {
    name: 'missing-links-invalid-slug',
    prepare: async context => {
      context.server.addOrphanVisits({ visitedUrl: 'https://s.example.com/wp-login.php', count: 200 });
      await openSheet(context, /wp-login/, 'Close');
    },
  },
  {
    name: 'missing-links-check-failed',
    prepare: async context => {
      context.server.failRequests({ path: '/short-urls/spring-sael', status: 500 });
      await openSheet(context, /spring-sael/, 'Retry');
    },
  },
  {
    name: 'missing-links-stress',
    prepare: async context => {
      const { page, server } = context;
      server.loadStressData();
      server.addOrphanVisits({ visitedUrl: null, count: 12 });
      server.addOrphanVisits({ visitedUrl: `https://s.example.com/${encodeURIComponent('دليل')}`, count: 3 });
      await openMissingLinks(context);
      await expect(page.getByText(/covers the latest/)).toBeVisible();
    },
  },
  {
    name: 'missing-links-count-failed',
    prepare: async ({ page, server, app }) => {
      server.failRequests({ path: '/visits/orphan', status: 500 });
      await app.launchConnected({ deepLink: 'app://stats' });
      await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'missing-links-loading',
    prepare: async context => {
      context.server.holdRequests({ path: '/visits/orphan' });
      await openMissingLinks(context);
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'missing-links-empty',
    prepare: async context => {
      await openMissingLinks(context);
      await expect(context.page.getByText('No visits to missing links')).toBeVisible();
    },
  },
  {
    name: 'missing-links-failed',
    prepare: async context => {
      context.server.failRequests({ path: '/visits/orphan', status: 500 });
      await openMissingLinks(context);
      await expect(context.page.getByText('Server error, try again')).toBeVisible();
    },
  },
  {
    name: 'missing-links-offline',
    prepare: async context => {
      await openSampleList(context);
      await context.app.setOffline(true);
      await expect(context.page.getByText('Offline – this list may be out of date')).toBeVisible();
    },
  },
];
