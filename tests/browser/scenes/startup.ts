import { expect } from '@playwright/test';

import type { Scene } from '../support/scene';

export const startupScenes: Scene[] = [
  {
    name: 'startup-storage-unreadable',
    prepare: async ({ page, app }) => {
      await app.launchPreview({ storageFailure: 'read' });
      await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    },
  },
  {
    name: 'startup-servers-damaged',
    prepare: async ({ page, app }) => {
      await app.launchPreview();
      await page.evaluate(() =>
        window.deviceServices.keyValueStorage.setItem('persist:servers', '{"profiles":'),
      );
      await app.launchPreview();
      await expect(page.getByRole('button', { name: 'Start over' })).toBeVisible();
    },
  },
  {
    name: 'crash',
    prepare: async ({ page, app }) => {
      await app.launchConnected();
      await expect(page.getByText('No short links yet')).toBeVisible();
      await page.evaluate(() => {
        // React logs every error that a boundary catches.
        console.error = () => undefined;
        window.deviceServices.locale.uses24HourClock = () => {
          throw new Error('uses24HourClock failed');
        };
      });
      await page.getByRole('tab', { name: 'Stats' }).tap();
      await expect(page.getByRole('button', { name: 'Restart' })).toBeVisible();
    },
  },
];
