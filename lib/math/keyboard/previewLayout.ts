import { space } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';
import type { Caret } from '@/lib/math/expression/types';
import type { Bounds } from '@/lib/math/rendering/transform';
import type { RenderedEquation } from '@/lib/richText/assets';

/** An empty slot also takes taps that are this much nearer to another position. */
const EMPTY_SLOT_PRIORITY_EM = 0.25;
/** The equation shrinks to fit between these sizes. Past the smaller one it scrolls. */
const MAX_FONT_SIZE = 32;
const MIN_FONT_SIZE = 21;
/** A tablet's larger viewport raises the maximum, to this share of its width. */
const FONT_SHARE_OF_VIEWPORT = 0.08;
/** Android draws an SVG into one bitmap and crashes on a very large one. In square points. */
const MAX_ARTWORK_AREA = 600_000;
const PADDING = { horizontal: space.lg, vertical: space.sm };

/** In em from the preview's top left corner. Only an empty slot has a width. */
export interface CaretBox extends Bounds {
  caret: Caret;
  caretKey: string;
  isEmptySlot: boolean;
  isStop: boolean;
}

export interface PreviewLayout {
  widthEm: number;
  heightEm: number;
  /** The artwork, in parts that stand side by side. */
  chunks: { rendering: RenderedEquation; leftEm: number; topEm: number }[];
  caretBoxes: CaretBox[];
}

/** The scrollable area, in points, with the equation centred in it at `origin`. */
export interface PreviewCanvas {
  fontSize: number;
  width: number;
  height: number;
  origin: { left: number; top: number };
}

export function fitPreview(
  { widthEm, heightEm }: PreviewLayout,
  viewport: { width: number; height: number },
): PreviewCanvas {
  const fittingFontSize = Math.min(
    (viewport.width - 2 * PADDING.horizontal) / widthEm,
    (viewport.height - 2 * PADDING.vertical) / heightEm,
  );
  const maxFontSize = Math.max(MAX_FONT_SIZE, Math.round(FONT_SHARE_OF_VIEWPORT * viewport.width));
  const fontSize = Math.min(
    clamp(Math.floor(fittingFontSize), MIN_FONT_SIZE, maxFontSize),
    Math.sqrt(MAX_ARTWORK_AREA / (widthEm * heightEm)),
  );
  const width = Math.max(viewport.width, widthEm * fontSize + 2 * PADDING.horizontal);
  const height = Math.max(viewport.height, heightEm * fontSize + 2 * PADDING.vertical);
  const left = (width - widthEm * fontSize) / 2;
  const top = (height - heightEm * fontSize) / 2;
  return { fontSize, width, height, origin: { left, top } };
}

function measureDistance(box: CaretBox, x: number, y: number): number {
  const distance = Math.hypot(
    Math.max(box.left - x, 0, x - box.right),
    Math.max(box.top - y, 0, y - box.bottom),
  );
  return box.isEmptySlot ? distance - EMPTY_SLOT_PRIORITY_EM : distance;
}

export function findNearestCaret({ caretBoxes }: PreviewLayout, x: number, y: number): Caret {
  return caretBoxes
    .filter((box) => box.isStop)
    .reduce((nearest, box) =>
      measureDistance(box, x, y) < measureDistance(nearest, x, y) ? box : nearest,
    ).caret;
}
