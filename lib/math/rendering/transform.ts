/** A scale followed by a translation. MathJax emits no other transform. */
export interface Transform {
  scaleX: number;
  scaleY: number;
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const IDENTITY_TRANSFORM: Transform = { scaleX: 1, scaleY: 1, x: 0, y: 0 };

export function parseNumbers(text: string): number[] {
  return (text.match(/-?[\d.]+/g) ?? []).map(Number);
}

/** Returns `parent` composed with an SVG `transform` attribute. */
export function appendTransform(parent: Transform, attribute: string | undefined): Transform {
  if (!attribute) return parent;
  const result = { ...parent };
  for (const operation of attribute.split(')')) {
    const [first = 0, second] = parseNumbers(operation);
    if (operation.includes('translate')) {
      result.x += first * result.scaleX;
      result.y += (second ?? 0) * result.scaleY;
    } else if (operation.includes('scale')) {
      result.scaleX *= first;
      result.scaleY *= second ?? first;
    }
  }
  return result;
}

export function transformBounds(bounds: Bounds, { scaleX, scaleY, x, y }: Transform): Bounds {
  return enclosePoints(
    [x + bounds.left * scaleX, x + bounds.right * scaleX],
    [y + bounds.top * scaleY, y + bounds.bottom * scaleY],
  );
}

export function enclosePoints(xValues: number[], yValues: number[]): Bounds {
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}
