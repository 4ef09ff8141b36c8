import { expect, test } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Create');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.touchscreen.tap(195, 10);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a text prompt opens with its field focused', async ({ page }) => {
  await openApp(page, { seed: 'sample' });
  await tapButton(page, 'More actions for Pre-Board Examination');

  await tapButton(page, 'Rename');

  await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
  await expect(page.getByRole('textbox')).toBeFocused();
});
