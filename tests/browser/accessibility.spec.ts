import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { allScenes } from './scenes/allScenes';
import { applyColorScheme, COLOR_SCHEMES } from './support/applyColorScheme';
import { test } from './support/fixtures';

/** axe omits the text that a scroll view clips, so a half-visible row seems to differ from its label. */
async function revealMismatchedLabels(page: Page) {
  await page.evaluate(async () => {
    const { violations } = await window.axe.run({
      runOnly: ['label-content-name-mismatch'],
      elementRef: true,
    });
    violations[0]?.nodes[0].element.scrollIntoView({ block: 'nearest' });
  });
}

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
    await revealMismatchedLabels(page);

    for (const colorScheme of COLOR_SCHEMES) {
      await applyColorScheme(page, colorScheme);
      expect(await findSeriousViolations(page), `violations in ${colorScheme} mode`).toEqual([]);
    }
  });
}
