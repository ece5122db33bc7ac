import { expect, type Page } from '@playwright/test';

import { formatApiDate } from '../../../src/utils/formatApiDate';
import { getRecentRange } from '../../../src/utils/visits/localDays';
import { addVisitsPerDay } from '../../support/visits';
import { openStats, scrollToHeading } from '../support/pageActions';
import type { Scene, SceneContext } from '../support/scene';

const getChart = (page: Page) => page.getByRole('img', { name: /visits from/i });

async function waitUntilLoaded(page: Page) {
  await expect(page.getByText('Where visits come from')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function openSampleStats(context: SceneContext) {
  context.server.loadSampleData();
  await openStats(context);
  await waitUntilLoaded(context.page);
}

async function openBusyStats(context: SceneContext) {
  context.server.addLink({ shortCode: 'launch', title: 'Product launch' });
  addVisitsPerDay(context.server, 'launch', { human: 2_900, bot: 430 });
  await openStats(context);
}

export const statsScenes: Scene[] = [
  { name: 'stats-overview', prepare: openSampleStats },
  {
    name: 'stats-top-links',
    prepare: async context => {
      await openSampleStats(context);
      await scrollToHeading(context.page, 'Share of visits');
    },
  },
  {
    name: 'stats-tooltip',
    prepare: async context => {
      const { page } = context;
      await openSampleStats(context);
      await getChart(page).hover();
      await page.mouse.down();
      await expect(page.getByText(/human · .*bot/)).toBeVisible();
    },
  },
  {
    name: 'stats-breakdown',
    prepare: async context => {
      await openBusyStats(context);
      await waitUntilLoaded(context.page);
      await scrollToHeading(context.page, 'Where visits come from');
    },
  },
  {
    name: 'stats-breakdown-loading-more',
    prepare: async context => {
      const { page, server } = context;
      await openBusyStats(context);
      await waitUntilLoaded(page);
      server.holdRequests({ query: { page: '5' } });
      await page.getByRole('radio', { name: 'Countries' }).click();
      await page.getByRole('button', { name: 'Load more' }).click();
      await expect(page.getByText(/From the latest 4,000/)).toBeVisible();
      await scrollToHeading(page, 'Where visits come from');
    },
  },
  {
    name: 'stats-loading',
    prepare: async context => {
      context.server.holdRequests();
      await openStats(context);
      await expect(context.page.getByText('Top links')).toBeVisible();
    },
  },
  {
    name: 'stats-counting',
    prepare: async context => {
      const { start } = getRecentRange(new Date(), 20);
      context.server.holdRequests({ query: { startDate: formatApiDate(start) } });
      await openBusyStats(context);
      await expect(context.page.getByRole('progressbar', { name: 'Counting visits' })).toHaveAttribute(
        'aria-valuenow',
        '95',
      );
    },
  },
  {
    name: 'stats-no-visits',
    prepare: async context => {
      await openStats(context);
      await expect(context.page.getByText('No visits recorded yet')).toBeVisible();
    },
  },
  {
    name: 'stats-one-visit',
    prepare: async context => {
      context.server.addLink({ shortCode: 'cv', title: 'CV', visitCount: 1 });
      await openStats(context);
      await waitUntilLoaded(context.page);
    },
  },
  {
    name: 'stats-millions',
    prepare: async context => {
      const { page, server } = context;
      server.addLink({
        shortCode: 'a-very-long-slug-that-went-viral',
        title: 'A launch video with a very long title',
      });
      const range = getRecentRange(new Date(), 40);
      server.addVisits('a-very-long-slug-that-went-viral', { count: 1_234_567, range, isBot: true });
      server.addVisits('a-very-long-slug-that-went-viral', { count: 11_111_111, range, isBot: false });
      await openStats(context);
      await waitUntilLoaded(page);
    },
  },
  {
    name: 'stats-stress-top-links',
    prepare: async context => {
      context.server.loadStressData();
      await openStats(context);
      await waitUntilLoaded(context.page);
      await context.page
        .getByRole('heading', { name: 'Share of visits' })
        .evaluate(heading => heading.scrollIntoView());
    },
  },
  {
    name: 'stats-offline',
    prepare: async context => {
      await openSampleStats(context);
      await context.app.setOffline(true);
      await expect(context.page.getByText(/^Updated /).first()).toBeVisible();
    },
  },
  {
    name: 'stats-section-failed',
    prepare: async context => {
      context.server.failRequests({ path: '/visits', status: 500 });
      await openSampleStats(context);
    },
  },
  {
    name: 'stats-key-rejected',
    prepare: async context => {
      context.server.failRequests({ status: 401 });
      await openStats(context);
      await expect(context.page.getByRole('heading', { name: 'API key rejected' })).toBeVisible();
    },
  },
];
