import type { Rectangle } from '@/lib/pagination/pageGeometry';

import type { ImageFrame } from './editing/documentBridge';

/** -1 is the left or top edge; 1 is the right or bottom edge. */
export interface Corner {
  x: -1 | 1;
  y: -1 | 1;
}

const MIN_IMAGE_WIDTH_PT = 24;

/** Returns `frame` with `corner` dragged by `translation`: same proportions, opposite corner fixed. */
export function resizeFrame(
  frame: ImageFrame,
  corner: Corner,
  translation: { x: number; y: number },
  maxWidthPt: number,
): ImageFrame {
  'worklet';
  const { width, height, widthPt } = frame;
  // The drag is projected onto the diagonal, so that the handle stays nearest to the finger.
  const growth =
    (corner.x * translation.x * width + corner.y * translation.y * height) /
    (width ** 2 + height ** 2);
  const resizedWidthPt = Math.min(maxWidthPt, Math.max(MIN_IMAGE_WIDTH_PT, widthPt * (1 + growth)));
  const scale = resizedWidthPt / widthPt;
  return {
    left: corner.x < 0 ? frame.left + width * (1 - scale) : frame.left,
    top: corner.y < 0 ? frame.top + height * (1 - scale) : frame.top,
    width: width * scale,
    height: height * scale,
    widthPt: resizedWidthPt,
  };
}

export function locateCorner(
  { left, top, width, height }: Rectangle,
  corner: Corner,
): Pick<Rectangle, 'left' | 'top'> {
  'worklet';
  return { left: corner.x < 0 ? left : left + width, top: corner.y < 0 ? top : top + height };
}
