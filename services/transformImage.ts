import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { convertRegionToPixels, FULL_REGION } from '@/lib/picture/cropRegion';
import { limitLongEdge } from '@/lib/picture/pictureSize';
import type { ImageTransform, TransformedImage } from '@/lib/services/pictureServices';

const DEFAULT_JPEG_QUALITY = 0.9;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export async function transformImage(
  uri: string,
  transform: ImageTransform,
): Promise<TransformedImage> {
  const { quarterTurnCount = 0, region = FULL_REGION, maxLongEdgePx } = transform;
  const context = ImageManipulator.manipulate(uri);
  // Each holds a full-size bitmap, which must not wait for garbage collection.
  const nativeObjects: { release(): void }[] = [context];
  try {
    if (quarterTurnCount > 0) context.rotate(quarterTurnCount * 90);
    const rotatedImage = await context.renderAsync();
    nativeObjects.push(rotatedImage);

    const rectangle = convertRegionToPixels(region, rotatedImage);
    context.crop(rectangle);
    if (Math.max(rectangle.width, rectangle.height) > maxLongEdgePx) {
      context.resize(limitLongEdge(rectangle, maxLongEdgePx));
    }
    const outputImage = await context.renderAsync();
    nativeObjects.push(outputImage);

    return await outputImage.saveAsync({
      format: SAVE_FORMATS[transform.format],
      compress: transform.jpegQuality ?? DEFAULT_JPEG_QUALITY,
      base64: transform.includesBase64 ?? false,
    });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
