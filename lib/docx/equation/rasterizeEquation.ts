import type { SkCanvas, Skia, SkPaint } from '@shopify/react-native-skia';

import { parseXml, type XmlElement } from '@/lib/office/xml';
import type { RenderedEquation } from '@/lib/richText/assets';

type SkiaApi = typeof Skia;

/** About 400 dpi in 12 pt text. */
const PIXELS_PER_EM = 64;
const MAX_EDGE_PX = 4000;
/** Skia's `PaintStyle.Stroke` and `ClipOp.Intersect`: lib/ imports only Skia's types. */
const STROKE_STYLE = 1;
const INTERSECT_CLIP = 1;

/** Characters outside the maths fonts are `<text>` elements, which have no outlines to draw. */
export function canRasterizeEquation({ svg }: RenderedEquation): boolean {
  return !svg.includes('<text');
}

function parseNumbers(list = ''): number[] {
  return list
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(Number);
}

function readNumber({ attributes }: XmlElement, name: string): number {
  return Number.parseFloat(attributes[name] ?? '0');
}

function applyTransform(canvas: SkCanvas, transform = ''): void {
  for (const [, name, parameters] of transform.matchAll(/(\w+)\(([^)]*)\)/g)) {
    const [first = 0, second, skewX = 0, scaleY = 1, x = 0, y = 0] = parseNumbers(parameters);
    if (name === 'translate') canvas.translate(first, second ?? 0);
    if (name === 'scale') canvas.scale(first, second ?? first);
    if (name === 'matrix') canvas.concat([first, skewX, x, second ?? 0, scaleY, y, 0, 0, 1]);
  }
}

function applyViewBox(canvas: SkCanvas, svg: XmlElement, width: number, height: number): void {
  const [left = 0, top = 0, boxWidth = width, boxHeight = height] = parseNumbers(
    svg.attributes.viewBox,
  );
  canvas.scale(width / boxWidth, height / boxHeight);
  canvas.translate(-left, -top);
}

function createPaint(skia: SkiaApi, element: XmlElement): SkPaint {
  const paint = skia.Paint();
  if (element.name === 'line' || element.attributes.fill === 'none') {
    paint.setStyle(STROKE_STYLE);
    paint.setStrokeWidth(readNumber(element, 'stroke-width'));
  }
  return paint;
}

function drawElement(skia: SkiaApi, canvas: SkCanvas, element: XmlElement): void {
  const read = (name: string): number => readNumber(element, name);
  const bounds = skia.XYWHRect(read('x'), read('y'), read('width'), read('height'));
  const paint = createPaint(skia, element);
  canvas.save();
  applyTransform(canvas, element.attributes.transform);
  if (element.name === 'path' && element.attributes.d) {
    const path = skia.Path.MakeFromSVGString(element.attributes.d);
    if (path) canvas.drawPath(path, paint);
  } else if (element.name === 'rect') {
    canvas.drawRect(bounds, paint);
  } else if (element.name === 'line') {
    canvas.drawLine(read('x1'), read('y1'), read('x2'), read('y2'), paint);
  } else if (element.name === 'svg') {
    canvas.clipRect(bounds, INTERSECT_CLIP, true);
    canvas.translate(bounds.x, bounds.y);
    applyViewBox(canvas, element, bounds.width, bounds.height);
  }
  for (const child of element.children) drawElement(skia, canvas, child);
  canvas.restore();
}

/** Draws the SVG elements that MathJax emits, in black on white, and returns a PNG file. */
export function rasterizeEquation(
  skia: SkiaApi,
  { svg, widthEm, heightEm }: RenderedEquation,
): Uint8Array {
  const scale = Math.min(PIXELS_PER_EM, MAX_EDGE_PX / Math.max(widthEm, heightEm));
  const widthPx = Math.max(1, Math.ceil(widthEm * scale));
  const heightPx = Math.max(1, Math.ceil(heightEm * scale));
  const surface = skia.Surface.Make(widthPx, heightPx);
  if (!surface) throw new Error(`Cannot create a ${widthPx}×${heightPx} surface`);
  try {
    const canvas = surface.getCanvas();
    const root = parseXml(svg);
    canvas.clear(skia.Color('white'));
    applyViewBox(canvas, root, widthPx, heightPx);
    for (const child of root.children) drawElement(skia, canvas, child);
    return surface.makeImageSnapshot().encodeToBytes();
  } finally {
    surface.dispose();
  }
}
