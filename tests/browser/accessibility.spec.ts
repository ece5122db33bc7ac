import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { allScenes } from './scenes/allScenes';
import { applyColorScheme, COLOR_SCHEMES } from './support/applyColorScheme';
import { test } from './support/fixtures';

async function findSeriousViolations(page: Page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const scene of allScenes) {
  test(`${scene.name} has no serious accessibility violation`, async ({ page, server, app }) => {
    await scene.prepare({ page, server, app });
    await page.addScriptTag({ content: axe.source });

    for (const colorScheme of COLOR_SCHEMES) {
      await applyColorScheme(page, colorScheme);
      expect(await findSeriousViolations(page), `violations in ${colorScheme} mode`).toEqual([]);
    }
  });
}
