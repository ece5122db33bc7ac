import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;

/** Drags one finger horizontally from the element's center. Playwright's own touchscreen can only tap. */
export async function swipeElement(locator: Locator, { deltaX }: { deltaX: number }) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} is not visible`);

  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) => [
    { x: box.x + box.width / 2 + deltaX * progress, y: box.y + box.height / 2 },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const touchPoints = getTouchPoints(step / STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
