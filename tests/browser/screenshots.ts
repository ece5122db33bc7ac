import { allScenes } from './scenes/allScenes';
import { applyColorScheme, COLOR_SCHEMES } from './support/applyColorScheme';
import { test } from './support/fixtures';

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

// The browser outlines the control that a dialog focuses, which a phone does not.
const PHONE_STYLE = '* { outline: none !important; }';

const TRANSLATED_LANGUAGES = process.env.SCREENSHOT_TRANSLATIONS ? (['de', 'es'] as const) : [];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const scene of allScenes) {
  for (const { viewport, insets } of PHONES) {
    const imageName = `${scene.name}-${viewport.width}`;

    test(imageName, async ({ page, server, app }) => {
      await page.setViewportSize(viewport);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

      await scene.prepare({ page, server, app });

      for (const colorScheme of COLOR_SCHEMES) {
        await applyColorScheme(page, colorScheme);
        await page.screenshot({
          path: `build/screenshots/${imageName}-${colorScheme}.png`,
          style: PHONE_STYLE,
        });
      }

      // Scenes find their controls by English text, so the language changes afterwards.
      for (const language of TRANSLATED_LANGUAGES) {
        await page.evaluate(value => window.setAppLanguage(value), language);
        await applyColorScheme(page, 'light');
        await page.screenshot({ path: `build/screenshots/${imageName}-${language}.png`, style: PHONE_STYLE });
      }
    });
  }
}
