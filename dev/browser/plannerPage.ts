import type { Page } from '@playwright/test';

import { findControl, openApp, type AppLocation } from './appPage';

/** Opens the app at 10:00 on Wednesday 13 January 2027, so that a seeded week shows every status. */
export async function openAppMidweek(page: Page, location: AppLocation): Promise<void> {
  await page.clock.setSystemTime(new Date(2027, 0, 13, 10));
  await openApp(page, location);
}

export async function tapChoice(
  page: Page,
  name: string | RegExp,
  role: 'radio' | 'checkbox' = 'radio',
): Promise<void> {
  await findControl(page, role, name).tap();
}
