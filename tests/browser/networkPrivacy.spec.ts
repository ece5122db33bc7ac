import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { confirmDeletion, getButton } from './support/pageActions';
import { acceptPlainHttp, submitServerForm } from './support/serverForm';

/** The DevTools protocol also reports the favicon and other requests that `page.on('request')` omits. */
async function recordRequestUrls(page: Page): Promise<URL[]> {
  const urls: URL[] = [];
  const session = await page.context().newCDPSession(page);
  session.on('Network.requestWillBeSent', ({ request }) => urls.push(new URL(request.url)));
  session.on('Network.webSocketCreated', ({ url }) => urls.push(new URL(url)));
  await session.send('Network.enable');
  return urls;
}

test('sends requests only to the API of the saved server throughout a whole flow', async ({
  page,
  server,
  app,
  baseURL,
}) => {
  const requestUrls = await recordRequestUrls(page);
  await app.launchPreview();

  await test.step('connect', async () => {
    await submitServerForm(page, server.baseUrl, server.apiKey);
    await acceptPlainHttp(page);
  });
  await test.step('create a link', async () => {
    await getButton(page, 'Create').tap();
    await page.getByRole('textbox', { name: 'Long URL' }).fill('https://example.com/sale');
    await page.getByRole('textbox', { name: 'Custom slug' }).fill('spring-sale');
    await getButton(page, 'Save').tap();
    await expect(page.getByRole('button', { name: 'Save image' })).toBeVisible();
  });
  await test.step('see a visit in Stats', async () => {
    await server.openShortUrl('spring-sale');
    await app.openDeepLink('linkperch://stats');
    await expect(page.getByText('1 visit', { exact: true }).first()).toBeVisible();
  });
  await test.step('edit the link', async () => {
    await app.openDeepLink('linkperch://links/spring-sale');
    await getButton(page, 'Edit').tap();
    await page.getByRole('textbox', { name: 'Title' }).fill('Spring sale');
    await getButton(page, 'Save').tap();
    await expect(page.getByRole('heading', { name: 'Spring sale' })).toBeVisible();
  });
  await test.step('delete the link', async () => {
    await getButton(page, 'Delete link').tap();
    await confirmDeletion(page, 'Delete this link?');
    await expect(page.getByText('No short links yet')).toBeVisible();
  });

  const previewHost = new URL(baseURL ?? '').host;
  // A data URL has no host and causes no network request.
  const remoteUrls = requestUrls.filter(({ host }) => host !== '' && host !== previewHost).map(String);
  expect(remoteUrls).not.toEqual([]);
  expect(remoteUrls.filter(url => !url.startsWith(`${server.baseUrl}/rest/`))).toEqual([]);
});
