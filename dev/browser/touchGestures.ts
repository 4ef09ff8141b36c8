import type { Page } from '@playwright/test';

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface FingerPath {
  from: ScreenPoint;
  to: ScreenPoint;
}

const MOVE_STEP_COUNT = 12;
/** A finger that lifts while moving starts a fling, during which Chromium drops the next tap. */
const RELEASE_DELAY_MS = 150;

/** Sends real touch events: one path is a drag, two are a pinch or a two-finger pan. */
export async function dragFingers(page: Page, paths: FingerPath[], holdMs = 0): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number): (ScreenPoint & { id: number })[] =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / MOVE_STEP_COUNT),
    });
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
