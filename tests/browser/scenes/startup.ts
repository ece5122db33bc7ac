import { expect } from '@playwright/test';

import type { Scene } from '../support/scene';

export const startupScenes: Scene[] = [
  {
    name: 'startup-storage-unreadable',
    prepare: async ({ page, app }) => {
      await app.launch({ storageFailure: 'read' });
      await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    },
  },
];
