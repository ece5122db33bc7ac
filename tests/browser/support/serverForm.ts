import { expect, type Page } from '@playwright/test';

export async function submitServerForm(page: Page, baseUrl: string, apiKey: string, name = '') {
  await page.getByLabel('Server URL').fill(baseUrl);
  await page.getByLabel('API key', { exact: true }).fill(apiKey);
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('button', { name: 'Test & Save' }).tap();
}

/** The fake server has no TLS, so every new address causes the warning. */
export async function acceptPlainHttp(page: Page) {
  const dialog = page.getByRole('dialog', { name: 'Connect without encryption?' });
  await dialog.getByRole('button', { name: 'Connect anyway' }).tap();
  await expect(dialog).toBeHidden();
}
