import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'Africa/Nairobi' });

test('a phone at UTC+3 shows an expiry of 18:00 and sends it as 15:00 UTC', async ({ page, app, server }) => {
  await app.launchConnected({ deepLink: 'app://create?url=example.com' });
  await page.getByRole('button', { name: 'Valid until' }).click();
  await page.getByLabel('Date and time').fill('2099-03-31T18:00');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText(/Mar 31, 2099, 6:00\sPM/)).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => server.requests.find(({ method }) => method === 'POST')?.body)
    .toMatchObject({ validUntil: '2099-03-31T15:00:00Z' });
});
