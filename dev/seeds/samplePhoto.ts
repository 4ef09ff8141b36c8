export interface SamplePhotoOptions {
  width: number;
  height: number;
  /** Photos with different seeds have different bytes. Must be positive. */
  seed: number;
  mimeType: string;
}

/**
 * Draws a grainy photo of a textbook page and returns it as a data URL. It needs a browser, and
 * refers to nothing outside itself so that `page.evaluate` can run it.
 */
export function drawSamplePhoto({ width, height, seed, mimeType }: SamplePhotoOptions): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no 2D canvas context');

  context.scale(width / 400, height / 300);
  context.fillStyle = '#7a5a3c';
  context.fillRect(0, 0, 400, 300);
  context.rotate(-0.02);
  context.fillStyle = '#ece5d3';
  context.fillRect(24, 22, 350, 268);
  context.fillStyle = context.strokeStyle = '#2a2622';
  context.font = '12px serif';
  context.fillText('A ray parallel to the principal axis passes through the focus', 44, 52);
  context.fillText('after refraction. A ray through the centre is not deviated.', 44, 68);
  context.fillText(`Figure 9.${seed}  Image formed by a convex lens`, 92, 262);
  context.stroke(new Path2D('M50 165h300M200 100q28 65 0 130q-28-65 0-130'));
  context.strokeStyle = '#b3372b';
  context.stroke(new Path2D('M90 165v-40h110l110 80v-40M90 125l220 80'));

  const pixels = context.getImageData(0, 0, width, height);
  let randomState = seed;
  pixels.data.forEach((value, index, data) => {
    if (index % 4 === 3) randomState = (randomState * 48271) % 2147483647;
    else data[index] = value + (randomState % 33) - 16;
  });
  context.putImageData(pixels, 0, 0);
  return canvas.toDataURL(mimeType, 0.9);
}
