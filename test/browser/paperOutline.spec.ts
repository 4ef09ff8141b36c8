import { expect, test, type Locator, type Page } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';
import { typeInField } from '@/dev/browser/questionForm';
import { dragFingers } from '@/dev/browser/touchGestures';

const DRAG_HOLD_MS = 300;

async function getCenter(locator: Locator) {
  // A trial tap waits until the element has stopped moving and takes touches.
  await locator.tap({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags the row `name` by its handle until it has passed the row `targetName`. */
async function dragRow(page: Page, name: string, targetName: string) {
  const to = await getCenter(page.getByTestId(`drag-handle:${targetName}`));
  const from = await getCenter(page.getByTestId(`drag-handle:${name}`));
  const overshoot = 24 * Math.sign(to.y - from.y);
  await dragFingers(page, [{ from, to: { ...to, y: to.y + overshoot } }], DRAG_HOLD_MS);
}

async function readOutline(page: Page) {
  const texts = await page.getByText(/^(Section [AB]|Item \d+)$/).allTextContents();
  return texts.map((text) => text.split(' ')[1]).join(' ');
}

test('drags a question into another section, and undoes the move', async ({ page }) => {
  await openApp(page, { path: '/papers/four-items', seed: 'outline' });

  await dragRow(page, 'Question 1', 'Question 3');
  await expect.poll(() => readOutline(page)).toBe('A 2 B 3 1 4');

  await tapButton(page, 'Undo last move or delete');
  await expect.poll(() => readOutline(page)).toBe('A 1 2 B 3 4');
});

test('drags a section together with its questions', async ({ page }) => {
  await openApp(page, { path: '/papers/four-items', seed: 'outline' });

  await dragRow(page, 'Section B', 'Section A');

  await expect.poll(() => readOutline(page)).toBe('B 3 4 A 1 2');
});

test('scrolls to the last of the questions that were just added', async ({ page }) => {
  await openApp(page, { path: '/papers/thirty-items', seed: 'outline' });
  await tapButton(page, 'More actions for Section A');
  await tapButton(page, 'Add question');
  await typeInField(page, 'Question', 'Added last');

  await tapButton(page, 'Done');

  await expect(page.getByRole('button', { name: /^Added last/ })).toBeInViewport();
});

test('a swipe beside the handles scrolls, and a drag still works there', async ({ page }) => {
  await openApp(page, { path: '/papers/thirty-items', seed: 'outline' });
  await page.getByText('Item 20').waitFor();

  await dragFingers(page, [{ from: { x: 200, y: 700 }, to: { x: 200, y: 200 } }]);
  await expect(page.getByText('Item 1', { exact: true })).not.toBeInViewport();
  await page
    .getByText('Item 12')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await dragRow(page, 'Question 13', 'Question 11');

  await expect.poll(() => readOutline(page)).toContain('10 13 11 12 14');
});
