import { expect } from '@playwright/test';

import { getButton, scrollToHeading } from '../support/pageActions';
import type { Scene, SceneContext } from '../support/scene';

async function openDetail({ page, app }: SceneContext, shortCode: string) {
  await app.launchConnected({ deepLink: `app://links/${encodeURIComponent(shortCode)}` });
  await expect(getButton(page, 'Save image')).toBeVisible();
}

async function openSampleLink(context: SceneContext) {
  context.server.loadSampleData();
  await openDetail(context, 'spring-sale');
  await expect(context.page.getByText('Direct', { exact: true })).toBeAttached();
}

async function openStressLink(context: SceneContext, shortCode = 'viral') {
  context.server.loadStressData();
  await openDetail(context, shortCode);
}

export const linkDetailScenes: Scene[] = [
  { name: 'detail-active', prepare: openSampleLink },
  {
    name: 'detail-scrolled',
    prepare: async context => {
      await openSampleLink(context);
      await scrollToHeading(context.page, 'Destination');
    },
  },
  {
    name: 'detail-qr-code',
    prepare: async context => {
      await openSampleLink(context);
      await getButton(context.page, 'Enlarge QR code').click();
      await expect(context.page.getByRole('img', { name: /^QR code for/ })).toBeVisible();
    },
  },
  {
    name: 'detail-expired-at-limit',
    prepare: async context => {
      context.server.addLink({
        shortCode: 'rsvp',
        title: 'Winter meetup RSVP',
        validUntil: '2020-01-31T18:00:00Z',
        maxVisits: 250,
        visitCount: 250,
        botVisitCount: 12,
      });
      await openDetail(context, 'rsvp');
    },
  },
  { name: 'detail-stress', prepare: openStressLink },
  {
    name: 'detail-stress-scrolled',
    prepare: async context => {
      await openStressLink(context);
      await scrollToHeading(context.page, 'Destination');
    },
  },
  { name: 'detail-right-to-left', prepare: context => openStressLink(context, 'arabic') },
  { name: 'detail-emoji', prepare: context => openStressLink(context, '🎉') },
  { name: 'detail-unbreakable-text', prepare: context => openStressLink(context, 'W'.repeat(50)) },
  {
    name: 'detail-offline',
    prepare: async context => {
      await openSampleLink(context);
      await context.app.setOffline(true);
      await expect(getButton(context.page, 'Edit')).toBeDisabled();
    },
  },
  {
    name: 'detail-not-addressable',
    prepare: async context => {
      context.server.addLink({ shortCode: 'docs/visits', title: 'Visitor guide', visitCount: 12 });
      await openDetail(context, 'docs/visits');
    },
  },
  {
    name: 'detail-loading',
    prepare: async ({ page, app, server }) => {
      server.holdRequests({ path: '/short-urls/abc12' });
      await app.launchConnected({ deepLink: 'app://links/abc12' });
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    },
  },
  {
    name: 'detail-server-error',
    prepare: async ({ page, app, server }) => {
      server.failNextRequest({ path: '/short-urls/abc12', status: 500 });
      await app.launchConnected({ deepLink: 'app://links/abc12' });
      await expect(page.getByText('Server error, try again')).toBeVisible();
    },
  },
  {
    name: 'detail-offline-uncached',
    prepare: async ({ page, app }) => {
      await app.launchConnected();
      await expect(page.getByText('No short links yet')).toBeVisible();
      await app.setOffline(true);
      await app.openDeepLink('app://links/abc12');
      await expect(page.getByText(/^This phone is offline/)).toBeVisible();
    },
  },
  {
    name: 'detail-not-found',
    prepare: async ({ page, app }) => {
      await app.launchConnected({ deepLink: 'app://links/abc12' });
      await expect(getButton(page, 'Back to links')).toBeVisible();
    },
  },
];
