import type { ImageFormat, SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { Graphics, SkiaApi } from '@/lib/figure/graphics';

import type { Size } from './cropRegion';
import type { PictureFormat } from './pictureFormat';

export const EXPORT_JPEG_QUALITY = 0.75;

const SKIA_FORMATS: { jpeg: ImageFormat.JPEG; png: ImageFormat.PNG } = { jpeg: 3, png: 4 };

type Draw = (canvas: SkCanvas) => void;

export function recordPicture(skia: SkiaApi, { width, height }: Size, draw: Draw): SkPicture {
  const recorder = skia.PictureRecorder();
  draw(recorder.beginRecording({ x: 0, y: 0, width, height }));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Returns `picture` as a base64 file. It is a worklet, so that any thread can run it. */
export function rasterizePicture(
  skia: SkiaApi,
  picture: SkPicture,
  sizePx: Size,
  format: PictureFormat,
): string {
  'worklet';
  const surface = skia.Surface.Make(sizePx.width, sizePx.height);
  if (!surface) throw new Error(`Cannot allocate a ${sizePx.width}×${sizePx.height} surface`);
  try {
    surface.getCanvas().drawPicture(picture);
    const snapshot = surface.makeImageSnapshot();
    const base64 = snapshot.encodeToBase64(SKIA_FORMATS[format], EXPORT_JPEG_QUALITY * 100);
    snapshot.dispose();
    return base64;
  } finally {
    surface.dispose();
  }
}

/** Runs `draw` on a white bitmap of `sizePx` and resolves to the encoded file as base64. */
export async function encodeBitmap(
  { skia, rasterize }: Graphics,
  sizePx: Size,
  format: PictureFormat,
  draw: Draw,
): Promise<string> {
  const picture = recordPicture(skia, sizePx, (canvas) => {
    canvas.drawColor(skia.Color('white'));
    draw(canvas);
  });
  try {
    return await rasterize(skia, picture, sizePx, format);
  } finally {
    picture.dispose();
  }
}

/** Re-encodes a PNG as a JPEG in which transparent pixels are white. */
export async function convertPngToJpeg(graphics: Graphics, pngBase64: string): Promise<string> {
  const { skia } = graphics;
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(pngBase64));
  if (!image) throw new Error('pngBase64 is not a decodable image');
  const sizePx = { width: image.width(), height: image.height() };
  try {
    return await encodeBitmap(graphics, sizePx, 'jpeg', (canvas) => canvas.drawImage(image, 0, 0));
  } finally {
    image.dispose();
  }
}
