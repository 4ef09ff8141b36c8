import type { LiteElement } from 'react-native-mathjax-svg/mathjax/es5/js/adaptors/lite/Element';

import {
  appendTransform,
  enclosePoints,
  IDENTITY_TRANSFORM,
  parseNumbers,
  transformBounds,
  type Bounds,
} from './transform';

/** `contour` is path data with absolute commands, as in MathJax's fonts. */
function measureContour(contour: string): Bounds {
  const xValues: number[] = [];
  const yValues: number[] = [];
  for (const segment of contour.match(/[A-Z][^A-Z]*/g) ?? []) {
    parseNumbers(segment).forEach((value, index) => {
      const isY = segment.startsWith('V') || index % 2 === 1;
      (isY ? yValues : xValues).push(value);
    });
  }
  return enclosePoints(xValues, yValues);
}

function findPathData(element: LiteElement): string {
  return element.attributes.d ?? (element.children as LiteElement[]).map(findPathData).join('');
}

/**
 * MathJax draws the straight part of a long bracket or arrow as a stretched glyph that a nested
 * `<svg>` clips. react-native-svg cannot position a nested `<svg>`, so this returns the visible
 * bars, in the coordinates of the parent of `viewport`.
 */
export function findExtenderBars(viewport: LiteElement): Bounds[] {
  const { x = 0, y = 0, width, height, viewBox } = viewport.attributes;
  const [viewLeft = 0, viewTop = 0] = parseNumbers(viewBox);
  const origin = { ...IDENTITY_TRANSFORM, x: Number(x) - viewLeft, y: Number(y) - viewTop };

  return (viewport.children as LiteElement[]).flatMap((glyph) => {
    const transform = appendTransform(origin, glyph.attributes.transform);
    return (findPathData(glyph).match(/M[^M]*/g) ?? []).map((contour) => {
      const bar = transformBounds(measureContour(contour), transform);
      return {
        left: Math.max(bar.left, Number(x)),
        top: Math.max(bar.top, Number(y)),
        right: Math.min(bar.right, Number(x) + Number(width)),
        bottom: Math.min(bar.bottom, Number(y) + Number(height)),
      };
    });
  });
}
