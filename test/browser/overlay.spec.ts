import { expect, test, type Page } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';
import { dragFingers } from '@/dev/browser/touchGestures';

async function dragSheetDown(page: Page, distance: number) {
  const title = page.getByRole('dialog').getByRole('heading').first();
  await title.tap({ trial: true });
  const { x, y } = await title.boundingBox();
  await dragFingers(page, [{ from: { x, y }, to: { x, y: y + distance } }]);
}

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Create');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.touchscreen.tap(195, 10);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a drag down on its title closes a sheet', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Create');

  await dragSheetDown(page, 160);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a short drag leaves a sheet open', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Create');

  await dragSheetDown(page, 30);

  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a text prompt opens with its field focused', async ({ page }) => {
  await openApp(page, { seed: 'sample' });
  await tapButton(page, 'More actions for Pre-Board Examination');

  await tapButton(page, 'Rename');

  await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('a double tap that opens a sheet presses nothing in it', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  const { x, y, width, height } = await page.getByRole('button', { name: 'Create' }).boundingBox();
  await page.clock.pauseAt(Date.now() + 600_000);

  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(100);
  const sheetTitle = await page.getByRole('dialog').getAttribute('aria-label');
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();

  await expect(page.getByRole('dialog', { name: sheetTitle })).toHaveCSS('opacity', '1');
});
