import { getBounds, type Vector } from '@/lib/figure/vector';

import { loadTestGraphics } from './testGraphics';

const RGBA_8888 = 4;
const UNPREMULTIPLIED = 3;

/** Decodes a PNG or JPEG to RGBA pixels. */
export async function decodeBitmap(encoded: string | Uint8Array) {
  const { skia } = await loadTestGraphics();
  const bytes = typeof encoded === 'string' ? Buffer.from(encoded, 'base64') : encoded;
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(new Uint8Array(bytes)))!;
  const size = { width: image.width(), height: image.height() };
  const format = { ...size, colorType: RGBA_8888, alphaType: UNPREMULTIPLIED };
  return { ...size, pixels: Uint8Array.from(image.readPixels(0, 0, format)!) };
}

/** Returns the rectangle around the dark pixels. */
export function findInkBounds({ width, pixels }: Awaited<ReturnType<typeof decodeBitmap>>) {
  const positions: Vector[] = [];
  for (let index = 0; index < pixels.length / 4; index++) {
    if (pixels[4 * index] < 128) positions.push({ x: index % width, y: Math.floor(index / width) });
  }
  return getBounds(positions);
}
