import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;

/**
 * Puts one finger on the element's center, and drags it horizontally by `deltaX`. The returned function
 * lifts the finger. Playwright's own touchscreen can only tap.
 */
export async function touchElement(locator: Locator, deltaX = 0) {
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
  return async () => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  };
}

export async function swipeElement(locator: Locator, { deltaX }: { deltaX: number }) {
  const liftFinger = await touchElement(locator, deltaX);
  await liftFinger();
}
