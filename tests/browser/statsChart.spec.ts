import { expect, type Page } from '@playwright/test';

import { getDaysAgo } from '../support/visits';
import { test } from './support/fixtures';
import { openStats } from './support/pageActions';

const getTooltip = (page: Page) => page.getByText(/human · .*bot/);

/** Presses the chart at `fraction` of its width, and returns the pressed x coordinate. */
async function pressChart(page: Page, fraction: number) {
  const chart = page.getByRole('img', { name: /^Daily visits/ });
  const { x = 0, y = 0, width = 0, height = 0 } = (await chart.boundingBox()) ?? {};
  await page.mouse.move(x + width * fraction, y + height / 2);
  await page.mouse.down();
  return x + width * fraction;
}

test.beforeEach(async ({ page, server, app }) => {
  server.addLink({ shortCode: 'sale' });
  server.addVisits('sale', { count: 172, date: getDaysAgo(3), isBot: false });
  server.addVisits('sale', { count: 19, date: getDaysAgo(3), isBot: true });
  await openStats({ page, app });
  await expect(page.getByText('191 visits')).toBeVisible();
  await page.getByRole('radio', { name: '7 days' }).click();
});

test("shows a day's values only while it is touched", async ({ page }) => {
  await pressChart(page, 0.52);
  await expect(getTooltip(page)).toHaveText('172 human · 19 bot');

  await page.mouse.up();

  await expect(getTooltip(page)).toBeHidden();
});

test('labels zero, the middle and the top of the vertical axis', async ({ page }) => {
  const labels = page.getByRole('img', { name: /^Daily visits/ }).getByText(/^\d+$/);

  await expect(labels).toHaveText(['0', '100', '200']);
});

for (const fraction of [0.13, 0.52, 0.93]) {
  test(`keeps the tooltip on the screen and off a point at ${fraction} of the width`, async ({ page }) => {
    const pointX = await pressChart(page, fraction);

    const { x = 0, width = Infinity } = (await getTooltip(page).boundingBox()) ?? {};

    await expect(getTooltip(page)).toBeInViewport({ ratio: 1 });
    expect(pointX < x || pointX > x + width).toBe(true);
  });
}
