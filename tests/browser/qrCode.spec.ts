import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { applyColorScheme, COLOR_SCHEMES } from './support/applyColorScheme';
import { test } from './support/fixtures';

test.use({ deviceScaleFactor: 3, contextOptions: { reducedMotion: 'reduce' } });

const getThumbnail = (page: Page) => page.getByRole('button', { name: 'Enlarge QR code' });

function decodeQrCode(screenshot: Buffer) {
  const { data, width, height } = PNG.sync.read(screenshot);
  const code = jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' });
  return { code, width };
}

test.describe('acceptance: QR code', () => {
  for (const colorScheme of COLOR_SCHEMES) {
    test(`resolves to the short URL in the ${colorScheme} theme`, async ({ page, server, app }) => {
      server.addLink({ shortCode: 'abc12' });
      await app.launchConnected({ deepLink: 'app://links/abc12' });
      await expect(getThumbnail(page)).toBeVisible();
      await applyColorScheme(page, colorScheme);

      const { code } = decodeQrCode(await page.screenshot());

      expect(code?.data).toBe('https://s.example.com/abc12');
    });
  }
});

test('percent-encodes a non-ASCII short URL in the enlarged code', async ({ page, server, app }) => {
  server.addLink({ shortCode: 'größe🎉' });
  await app.launchConnected({ deepLink: `app://links/${encodeURIComponent('größe🎉')}` });
  await getThumbnail(page).click();

  const { code } = decodeQrCode(await page.getByRole('img', { name: /^QR code for/ }).screenshot());

  expect(code?.data).toBe('https://s.example.com/gr%C3%B6%C3%9Fe%F0%9F%8E%89');
});

test('saves a code of at least 1,200 pixels with a quiet zone of four modules', async ({
  page,
  server,
  app,
}) => {
  server.addLink({ shortCode: 'abc12' });
  await page.setViewportSize({ width: 480, height: 844 });
  await app.launchConnected({ deepLink: 'app://links/abc12' });
  await applyColorScheme(page, 'dark');
  await page.getByRole('button', { name: 'Save image' }).click();
  const savedView = await page.evaluateHandle(() => {
    // A screenshot covers only the viewport, and the captured view is outside it.
    const view = window.deviceServices.photoLibrary.savedImages[0] as unknown as HTMLElement;
    Object.assign(view.style, { top: '0', left: '0', zIndex: '1' });
    return view;
  });

  const { code, width } = decodeQrCode(await savedView.screenshot());

  expect(code?.data).toBe('https://s.example.com/abc12');
  expect(width).toBeGreaterThanOrEqual(1_200);
  const { topLeftCorner, topRightCorner } = code.location;
  const moduleSize = (topRightCorner.x - topLeftCorner.x) / (17 + 4 * code.version);
  expect(topLeftCorner.x / moduleSize).toBeCloseTo(4, 0);
});
