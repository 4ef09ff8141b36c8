import type { Page } from '@playwright/test';

import { drawSamplePhoto } from '@/dev/seeds/samplePhoto';

import { tapButton } from './appPage';

export async function createJpegPhoto(page: Page, width: number, height: number): Promise<Buffer> {
  const options = { width, height, seed: 1, mimeType: 'image/jpeg' };
  const response = await fetch(await page.evaluate(drawSamplePhoto, options));
  return Buffer.from(await response.arrayBuffer());
}

/** Picks a file named as a JPEG, with the picture picker already open. */
export async function chooseGalleryFile(page: Page, buffer: Buffer): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from gallery');
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
