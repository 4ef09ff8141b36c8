import { convertRegionToPixels, FULL_REGION, rotateSize } from '@/lib/picture/cropRegion';
import { encodeBitmap } from '@/lib/picture/encodeBitmap';
import { limitLongEdge } from '@/lib/picture/pictureSize';
import type { ImageTransform } from '@/lib/services/pictureServices';
import { loadTestGraphics } from '@/test/support/testGraphics';

import type { FakeFileStore } from './fileStore';

/** Encodes a white picture of the given size. */
export async function createImageBytes(
  width: number,
  height: number,
  format: ImageTransform['format'] = 'jpeg',
) {
  const graphics = await loadTestGraphics();
  const base64 = await encodeBitmap(graphics, { width, height }, format, () => undefined);
  return new Uint8Array(Buffer.from(base64, 'base64'));
}

/** Adds a photo outside app storage. Resolve `pickGalleryImage` or `takePhoto` with the result. */
export async function addSourceImage(fileStore: FakeFileStore, width = 400, height = 300) {
  const uri = `file:///gallery/${fileStore.filesByUri.size}.jpeg`;
  fileStore.filesByUri.set(uri, await createImageBytes(width, height));
  return { uri, mimeType: 'image/jpeg' };
}

/** `transformImage` decodes the real file, and writes a white picture of the resulting size. */
export function createFakePictureServices(fileStore: FakeFileStore) {
  let outputCount = 0;

  async function transformImage(uri: string, transform: ImageTransform) {
    const { quarterTurnCount = 0, region = FULL_REGION, maxLongEdgePx, format } = transform;
    const { skia } = await loadTestGraphics();
    const data = skia.Data.fromBytes(await fileStore.readBytes(uri));
    const image = skia.Image.MakeImageFromEncoded(data);
    if (!image) throw new Error(`Could not load the image: ${uri}`);

    const size = rotateSize({ width: image.width(), height: image.height() }, quarterTurnCount);
    const { width, height } = limitLongEdge(convertRegionToPixels(region, size), maxLongEdgePx);
    const bytes = await createImageBytes(width, height, format);
    return {
      uri: await fileStore.writeTemporaryFile(`transformed-${++outputCount}.${format}`, bytes),
      width,
      height,
      base64: transform.includesBase64 ? Buffer.from(bytes).toString('base64') : undefined,
    };
  }

  return {
    pickGalleryImage: jest.fn().mockResolvedValue(null),
    takePhoto: jest.fn().mockResolvedValue(null),
    readPendingImage: jest.fn().mockResolvedValue(null),
    transformImage: jest.fn(transformImage),
    loadGraphics: jest.fn(loadTestGraphics),
  };
}
