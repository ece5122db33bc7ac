import { expect } from '@playwright/test';

import { formatLaunchQuery } from '../../dev/preview/launchParameters';
import { test } from './support/fixtures';
import { confirmDeletion } from './support/pageActions';

const DELETE_REQUEST = {
  title: 'Delete this link?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

test('keeps the saved server across a reload', async ({ page, app }) => {
  await app.launchConnected();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Stats' })).toBeVisible();
});

test('refreshes the widget snapshot at launch, as a phone does', async ({ page, server, app }) => {
  server.addLink({ visitCount: 5 });

  await app.launchConnected();

  await expect
    .poll(() => page.evaluate(() => window.deviceServices.sharedStorage.getWidgetSnapshot()?.total))
    .toBe(5);
});

test('answers a confirmation request with the pressed button', async ({ page, app }) => {
  await app.launchPreview();
  const confirmation = page.evaluate(
    request => window.deviceServices.dialogs.requestConfirmation(request),
    DELETE_REQUEST,
  );

  await confirmDeletion(page, 'Delete this link?');

  expect(await confirmation).toBe(true);
});

test.describe('in a wide window', () => {
  test.beforeEach(async ({ page, server }) => {
    await page.setViewportSize({ width: 1280, height: 900 });
    await page.goto(formatLaunchQuery({ serverUrl: server.baseUrl }));
  });

  test('connects the framed app from the control panel', async ({ page }) => {
    await page.getByRole('button', { name: 'Connect to the sample server' }).click();

    await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Stats' })).toBeVisible();
  });

  test('sets the failure mode of the server from the control panel', async ({ page, server }) => {
    await page.getByLabel('Failure mode').selectOption('503');

    await expect.poll(async () => (await fetch(`${server.baseUrl}/rest/health`)).status).toBe(503);
  });
});
