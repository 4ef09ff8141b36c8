import type { SkCanvas } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/lib/figure/graphics';
import { parseNumbers } from '@/lib/math/rendering/transform';
import { parseXml, type XmlElement } from '@/lib/office/xml';
import type { RenderedEquation } from '@/lib/richText/assets';

/** About 400 dpi in 12 pt text. */
const PIXELS_PER_EM = 64;
const MAX_EDGE_PX = 4000;
/** Skia's `PaintStyle.Stroke`: lib/ imports only Skia's types. */
const STROKE_STYLE = 1;

/** Characters outside the maths fonts are `<text>` elements, which have no outlines to draw. */
export function canRasterizeEquation({ svg }: RenderedEquation): boolean {
  return !svg.includes('<text');
}

function drawPath(skia: SkiaApi, canvas: SkCanvas, { attributes }: XmlElement): void {
  const path = skia.Path.MakeFromSVGString(attributes.d ?? '');
  if (!path) return;
  const paint = skia.Paint();
  if (attributes.fill === 'none') {
    paint.setStyle(STROKE_STYLE);
    paint.setStrokeWidth(Number(attributes['stroke-width']));
  }
  const [scaleX = 1, , , scaleY = 1, x = 0, y = 0] = parseNumbers(attributes.transform ?? '');
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(scaleX, scaleY);
  canvas.drawPath(path, paint);
  canvas.restore();
}

/** Draws the flat list of paths from `renderEquation` in black on white, and returns a PNG file. */
export function rasterizeEquation(
  skia: SkiaApi,
  { svg, widthEm, heightEm }: RenderedEquation,
): Uint8Array {
  const root = parseXml(svg);
  const [left = 0, top = 0, width = 1, height = 1] = parseNumbers(root.attributes.viewBox ?? '');
  const scale = Math.min(PIXELS_PER_EM, MAX_EDGE_PX / Math.max(widthEm, heightEm));
  const widthPx = Math.max(1, Math.ceil(widthEm * scale));
  const heightPx = Math.max(1, Math.ceil(heightEm * scale));
  const surface = skia.Surface.Make(widthPx, heightPx);
  if (!surface) throw new Error(`Cannot create a ${widthPx}×${heightPx} surface`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('white'));
    canvas.scale(widthPx / width, heightPx / height);
    canvas.translate(-left, -top);
    for (const path of root.children) drawPath(skia, canvas, path);
    return surface.makeImageSnapshot().encodeToBytes();
  } finally {
    surface.dispose();
  }
}
