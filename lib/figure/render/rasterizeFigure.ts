import type { Figure } from '@/lib/figure/figure';
import type { Graphics } from '@/lib/figure/graphics';
import { getCenter } from '@/lib/figure/vector';
import { encodeBitmap } from '@/lib/picture/encodeBitmap';
import { PRINT_PIXELS_PER_POINT, type PrintedSize } from '@/lib/picture/pictureSize';

import { drawFigure } from './drawFigure';
import { createLabelMeasurer } from './labels';
import { layOutForPrint } from './printLayout';

/** Keeps the resolution above 300 dpi when a slightly wider node reuses the cached image. */
const EXPORT_PIXELS_PER_POINT = 1.05 * PRINT_PIXELS_PER_POINT;

/** Resolves to `figure` at its printed size as a base64 PNG, black on white. */
export function rasterizeFigure(
  graphics: Graphics,
  figure: Figure,
  size: PrintedSize,
  pixelsPerPoint: number = EXPORT_PIXELS_PER_POINT,
): Promise<string> {
  const layout = layOutForPrint(figure, size, createLabelMeasurer(graphics));
  const center = getCenter(layout.bounds);
  const scale = layout.pointsPerUnit * pixelsPerPoint;
  const width = Math.ceil(size.widthPt * pixelsPerPoint);
  const height = Math.ceil(size.heightPt * pixelsPerPoint);

  return encodeBitmap(graphics, { width, height }, 'png', (canvas) => {
    canvas.translate(width / 2 - center.x * scale, height / 2 - center.y * scale);
    canvas.scale(scale, scale);
    drawFigure(graphics, canvas, layout.scene);
  });
}
