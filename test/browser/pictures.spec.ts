import { expect, test, type Page } from '@playwright/test';

import { tapButton } from '@/dev/browser/appPage';
import { readCenter } from '@/dev/browser/figureStudio';
import { chooseGalleryFile, createJpegPhoto } from '@/dev/browser/picturePicker';
import { openQuestionForm } from '@/dev/browser/questionForm';
import { dragFingers } from '@/dev/browser/touchGestures';

/** An APP1 segment whose only tag is Orientation 6: show the image turned clockwise. */
const EXIF_QUARTER_TURN = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
  'hex',
);

async function insertAndReadAspectRatio(page: Page) {
  await tapButton(page, 'Use picture');
  const image = page.getByRole('button', { name: 'Edit picture' }).locator('img');
  return image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    return element.naturalWidth / element.naturalHeight;
  });
}

test.beforeEach(async ({ page }) => {
  await openQuestionForm(page);
  await tapButton(page, 'Picture');
});

test('a photo that EXIF marks as turned is inserted upright', async ({ page }) => {
  const photo = await createJpegPhoto(page, 800, 400);

  await chooseGalleryFile(
    page,
    Buffer.concat([photo.subarray(0, 2), EXIF_QUARTER_TURN, photo.subarray(2)]),
  );

  expect(await insertAndReadAspectRatio(page)).toBeCloseTo(0.5);
});

test('dragging the right edge to the middle keeps half of the picture', async ({ page }) => {
  await chooseGalleryFile(page, await createJpegPhoto(page, 800, 400));
  await page.getByTestId('crop-right').tap({ trial: true });
  const from = await readCenter(page.getByTestId('crop-right'));

  await dragFingers(page, [{ from, to: await readCenter(page.getByTestId('crop-region')) }]);

  expect(await insertAndReadAspectRatio(page)).toBeCloseTo(1, 0.5);
});
