import type { Page } from '@playwright/test';

import type { SceneContext } from './scene';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function confirmDeletion(page: Page, dialogTitle: string) {
  await page.getByRole('dialog', { name: dialogTitle }).getByRole('button', { name: 'Delete' }).click();
}

export async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name })
    .evaluate(heading => heading.parentElement.parentElement.scrollIntoView());
}

export async function openStats({ page, app }: Pick<SceneContext, 'page' | 'app'>) {
  await app.launchConnected();
  await page.getByRole('tab', { name: /Stats/ }).click();
}
