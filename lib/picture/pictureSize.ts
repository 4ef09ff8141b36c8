import { PIXELS_PER_POINT, POINTS_PER_INCH } from '@/lib/page/pageSetup';
import type { ImageAttrs } from '@/lib/richText/types';

import { fitSize, type Size } from './cropRegion';

export type PrintedSize = Pick<ImageAttrs, 'widthPt' | 'heightPt'>;

export const STORED_LONG_EDGE_PX = 2000;
export const PRINT_PIXELS_PER_POINT = 300 / POINTS_PER_INCH;

/** About 200 dpi across an A4 page, which keeps a photo under 500 kB. */
const EXPORT_LONG_EDGE_PX = 1400;
const DEFAULT_BOX_PT: Size = { width: 260, height: 200 };
const MIN_DEFAULT_WIDTH_PT = 36;

/** Scales `size` down, never up, to whole pixels with a long edge of at most `maxLongEdgePx`. */
export function limitLongEdge({ width, height }: Size, maxLongEdgePx: number): Size {
  const scale = Math.min(1, maxLongEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function calculateExportLongEdgePx({ widthPt, heightPt }: PrintedSize): number {
  const longEdgePx = Math.ceil(Math.max(widthPt, heightPt) * PRINT_PIXELS_PER_POINT);
  return Math.min(longEdgePx, EXPORT_LONG_EDGE_PX);
}

/** Returns the size at which a new picture is inserted in a column of `maxWidthPt`. */
export function calculateInitialPictureSize(sizePx: Size, maxWidthPt: number): PrintedSize {
  const naturalWidthPt = Math.max(sizePx.width / PIXELS_PER_POINT, MIN_DEFAULT_WIDTH_PT);
  const widthPt = Math.min(fitSize(sizePx, DEFAULT_BOX_PT).width, naturalWidthPt, maxWidthPt);
  return { widthPt, heightPt: (widthPt * sizePx.height) / sizePx.width };
}
