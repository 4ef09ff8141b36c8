import { expect, test } from '@playwright/test';

import { openApp, tapButton } from '@/dev/browser/appPage';
import { openNewDocument, openSampleDocument, waitForPages } from '@/dev/browser/documentEditor';
import {
  dragOnCanvas,
  drawWithTool,
  readCenter,
  readPointOffset,
} from '@/dev/browser/figureStudio';
import { readPreviewPageCount } from '@/dev/browser/previewPage';
import { dragFingers } from '@/dev/browser/touchGestures';

test('a vertex of a reopened triangle follows a finger, alone', async ({ page }) => {
  await openNewDocument(page);
  await tapButton(page, 'Insert');
  await tapButton(page, 'Diagram');
  await drawWithTool(page, 'Triangle', [0, -100], [-100, 80], [100, 80]);
  await tapButton(page, 'Save');
  await tapButton(page, 'Insert');
  await tapButton(page, 'Edit diagram');
  await page.getByTestId('resize-topLeft').waitFor();
  await tapButton(page, 'Edit diagram');
  const [start, other] = [await readPointOffset(page, 'A'), await readPointOffset(page, 'B')];

  await dragOnCanvas(page, [start, [start[0] + 60, start[1]]]);

  await expect
    .poll(async () => (await readPointOffset(page, 'A'))[0])
    .toBeGreaterThan(start[0] + 30);
  expect(await readPointOffset(page, 'B')).toEqual(other);
});

test('a corner handle resizes a wrapped picture in proportion', async ({ page }) => {
  await openSampleDocument(page, 'handout');
  const picture = page.getByRole('button', { name: 'Edit picture' }).locator('img');
  const { width, height } = (await picture.boundingBox())!;
  await picture.tap();
  const from = await readCenter(page.getByTestId('resize-bottomLeft'));

  await dragFingers(page, [{ from, to: { x: from.x - width / 2, y: from.y + height / 2 } }]);

  await expect.poll(async () => (await picture.boundingBox())?.width).toBeGreaterThan(1.3 * width);
  await expect
    .poll(() => picture.evaluate((image) => image.clientWidth / image.clientHeight))
    .toBeCloseTo(width / height, 1);
});

test("a paper opened as a document has the paper's page count", async ({ page }) => {
  await openApp(page, { path: '/papers/board-exam/preview', seed: 'sample' });
  const pageCount = await readPreviewPageCount(page);

  await openApp(page, { path: '/papers/board-exam/document' });
  await waitForPages(page);

  await expect(page.getByText(`Saved · Page 1 of ${pageCount}`)).toBeVisible();
});
