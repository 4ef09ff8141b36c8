import type { ImageFormat, SkCanvas } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/lib/figure/graphics';

import type { Size } from './cropRegion';
import type { PictureFormat } from './pictureFormat';

export const EXPORT_JPEG_QUALITY = 0.75;

const SKIA_FORMATS: { jpeg: ImageFormat.JPEG; png: ImageFormat.PNG } = { jpeg: 3, png: 4 };

/** Runs `draw` on a white bitmap of `sizePx` and returns the encoded file as base64. */
export function encodeBitmap(
  skia: SkiaApi,
  sizePx: Size,
  format: PictureFormat,
  draw: (canvas: SkCanvas) => void,
): string {
  const surface = skia.Surface.Make(sizePx.width, sizePx.height);
  if (!surface) throw new Error(`Cannot allocate a ${sizePx.width}×${sizePx.height} surface`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('white'));
    draw(canvas);
    const snapshot = surface.makeImageSnapshot();
    const base64 = snapshot.encodeToBase64(SKIA_FORMATS[format], EXPORT_JPEG_QUALITY * 100);
    snapshot.dispose();
    return base64;
  } finally {
    surface.dispose();
  }
}

/** Re-encodes a PNG as a JPEG in which transparent pixels are white. */
export function convertPngToJpeg(skia: SkiaApi, pngBase64: string): string {
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(pngBase64));
  if (!image) throw new Error('pngBase64 is not a decodable image');
  const sizePx = { width: image.width(), height: image.height() };
  const jpegBase64 = encodeBitmap(skia, sizePx, 'jpeg', (canvas) => canvas.drawImage(image, 0, 0));
  image.dispose();
  return jpegBase64;
}
