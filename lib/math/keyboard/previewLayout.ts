import type { Caret } from '@/lib/math/expression/types';
import type { Bounds } from '@/lib/math/rendering/transform';
import type { RenderedEquation } from '@/lib/richText/assets';

/** An empty slot also takes taps that are this much nearer to another position. */
const EMPTY_SLOT_PRIORITY_EM = 0.25;

/** In em from the preview's top left corner. Only an empty slot has a width. */
export interface CaretBox extends Bounds {
  caret: Caret;
  caretKey: string;
  isEmptySlot: boolean;
  isStop: boolean;
}

export interface PreviewLayout {
  rendering: RenderedEquation;
  caretBoxes: CaretBox[];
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
