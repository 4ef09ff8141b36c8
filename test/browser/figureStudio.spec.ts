import { expect, test, type Page } from '@playwright/test';

import { tapButton } from '@/dev/browser/appPage';
import {
  dragOnCanvas,
  drawWithTool,
  openStudio,
  readPointOffset,
  type CanvasOffset,
} from '@/dev/browser/figureStudio';
import { getField, openQuestionForm } from '@/dev/browser/questionForm';

const VERTICES: CanvasOffset[] = [
  [0, -60],
  [-60, 40],
  [60, 40],
];

function readVertices(page: Page) {
  return Promise.all(['A', 'B', 'C'].map((label) => readPointOffset(page, label)));
}

test('a labelled right triangle with its mark is in a question after five taps', async ({
  page,
}) => {
  await openQuestionForm(page);

  for (const name of ['Diagram', 'Templates', 'Right triangle', 'Save', 'Insert']) {
    await tapButton(page, name);
  }

  await expect(page.getByRole('button', { name: 'Edit diagram' }).locator('img')).toBeVisible();
  await tapButton(page, 'Edit diagram');
  await tapButton(page, 'Parts of the diagram');
  await tapButton(page, 'Angle ABC');
  await expect(page.getByRole('button', { name: 'Mark: right angle' })).toBeVisible();
});

test('each vertex of a saved and reopened triangle moves on its own', async ({ page }) => {
  await openStudio(page);
  await drawWithTool(page, 'Triangle', ...VERTICES);
  await tapButton(page, 'Save');
  await tapButton(page, 'Insert');
  await tapButton(page, 'Edit diagram');
  await page.getByRole('checkbox', { name: 'Snap' }).tap();
  const expectedVertices = await readVertices(page);

  for (const [index, [x, y]] of expectedVertices.entries()) {
    expectedVertices[index] = [x + 30, y - 40];
    await dragOnCanvas(page, [[x, y], expectedVertices[index]]);

    await expect.poll(() => readVertices(page)).toEqual(expectedVertices);
  }
});

test('two fingers pan and zoom without drawing', async ({ page }) => {
  await openStudio(page);
  await drawWithTool(page, 'Triangle', ...VERTICES);
  await drawWithTool(page, 'Point');

  await dragOnCanvas(
    page,
    [
      [-40, 100],
      [-40, 180],
    ],
    [
      [40, 100],
      [40, 180],
    ],
  );
  await expect.poll(async () => (await readPointOffset(page, 'A'))[1]).toBeGreaterThan(0);

  // The first 45 dp of the spread only make the pinch recognised.
  await dragOnCanvas(
    page,
    [
      [-40, 0],
      [-140, 0],
    ],
    [
      [40, 0],
      [140, 0],
    ],
  );
  await expect.poll(async () => (await readPointOffset(page, 'C'))[0]).toBeGreaterThan(90);

  await expect(page.getByRole('img', { name: /^Point/ })).toHaveCount(3);
});

test('the Label tool opens the label of the tapped piece of a side', async ({ page }) => {
  await openStudio(page);
  await drawWithTool(page, 'Segment', [-120, -80], [120, -80], [0, -80], [0, 40]);

  await drawWithTool(page, 'Label', [-60, -80]);
  await getField(page, 'Label text').fill('4 cm');

  await expect(page.getByRole('dialog', { name: 'Segment AC' })).toBeVisible();
});
