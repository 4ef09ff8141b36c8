import { expect, test } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Create');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.touchscreen.tap(195, 10);

  await expect(page.getByRole('dialog')).toBeHidden();
});
