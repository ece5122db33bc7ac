import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a tap on a switch toggles it once, although its row is pressable too', async ({ page, app }) => {
  await app.launchConnected();
  await page.getByLabel('Settings').tap();
  const autoCopySwitch = page.getByRole('switch', { name: 'Copy after creating' });

  await autoCopySwitch.tap();

  await expect(autoCopySwitch).not.toBeChecked();
});
