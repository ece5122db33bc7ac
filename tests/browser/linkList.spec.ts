import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { confirmDeletion } from './support/pageActions';
import { swipeElement, touchElement } from './support/touchGestures';

const SWIPE_LEFT = { deltaX: -140 };

test.describe('acceptance: delete', () => {
  test('a swipe, Delete and a confirmation delete the link and show the empty state', async ({
    page,
    server,
    app,
  }) => {
    server.addLink({ shortCode: 'sale', title: 'Spring sale' });
    await app.launchConnected();

    await swipeElement(page.getByText('Spring sale'), SWIPE_LEFT);
    await page.getByRole('button', { name: 'Delete' }).click();
    await confirmDeletion(page, 'Delete this link?');

    await expect(page.getByText('No short links yet')).toBeVisible();
    expect(server.findLink('sale')).toBeUndefined();
  });
});

test('a swipe and Copy copy the short URL', async ({ page, server, app }) => {
  server.addLink({ shortCode: 'sale', title: 'Spring sale' });
  await app.launchConnected();

  await swipeElement(page.getByText('Spring sale'), SWIPE_LEFT);
  await page.getByRole('button', { name: 'Copy', exact: true }).click();

  await expect.poll(() => app.getClipboardText()).toBe('https://s.example.com/sale');
});

test('the swipe action Delete is disabled while offline', async ({ page, server, app }) => {
  server.addLinks(1);
  await app.launchConnected();
  await page.getByText('Link 1').waitFor();
  await app.setOffline(true);

  await swipeElement(page.getByText('Link 1'), SWIPE_LEFT);

  await expect(page.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('swiping a second row closes the first', async ({ page, server, app }) => {
  server.addLinks(2);
  await app.launchConnected();
  await swipeElement(page.getByText('Link 1'), SWIPE_LEFT);
  await page.getByRole('button', { name: 'Delete' }).waitFor();

  await swipeElement(page.getByText('Link 2'), SWIPE_LEFT);

  await expect(page.getByText('Link 1')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(1);
});

test('a long press starts a selection without opening the link', async ({ page, server, app }) => {
  server.addLinks(2);
  await app.launchConnected();

  await page.getByText('Link 1').click({ delay: 900 });
  await page.getByText('Link 2').click();

  await expect(page.getByText('2 selected')).toBeVisible();
});

test('a long touch leaves its row selected after the finger lifts', async ({ page, server, app }) => {
  server.addLinks(2);
  await app.launchConnected();

  const liftFinger = await touchElement(page.getByText('Link 1'));
  await page.getByText('1 selected').waitFor();
  await liftFinger();
  await page.getByText('Link 2').tap();

  await expect(page.getByText('2 selected')).toBeVisible();
});

test('a row shows the tags that fit and counts the others', async ({ page, server, app }) => {
  server.addLink({ tags: ['announcements', 'blog', 'infrastructure', 'newsletter'] });

  await app.launchConnected();

  await expect(page.getByText('+2')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('blog')).toBeVisible();
  await expect(page.getByText('infrastructure')).toBeHidden();
});

test('a row counts its only tag if a badge leaves no room for it', async ({ page, server, app }) => {
  server.addLink({ tags: ['newsletter'], visitCount: 250, maxVisits: 250 });
  await page.setViewportSize({ width: 320, height: 568 });

  await app.launchConnected();

  await expect(page.getByText('+1')).toBeInViewport({ ratio: 1 });
});

test('a long host is truncated before the slug', async ({ page, server, app }) => {
  server.addLink({ shortCode: 'spring-sale', domain: 'links.marketing.europe-west.intranet.example.org' });
  await app.launchConnected();

  const hiddenWidth = await page
    .getByText('spring-sale', { exact: true })
    .evaluate(slug => slug.scrollWidth - slug.clientWidth);

  expect(hiddenWidth).toBe(0);
});

test('scrolling through 200 links keeps only a window of rows mounted', async ({ page, server, app }) => {
  test.slow();
  server.addLinks(200);
  await app.launchConnected();

  await expect(async () => {
    await page.getByTestId('link-list').evaluate(list => (list.scrollTop = list.scrollHeight));
    expect(await page.getByText('Link 1', { exact: true }).isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

  // Seven screens of seven rows, and the ten initial rows, which the list never unmounts.
  await expect.poll(() => page.getByText(/^Link \d+$/).count()).toBeLessThanOrEqual(60);
});
