/** Labels go through Skia's paragraph layout, which shapes Devanagari conjuncts. */
import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';

import type { Graphics, LabelFontFamily } from '@/lib/figure/graphics';
import { splitLabelRuns } from '@/lib/figure/labelText';
import type { MeasureLabel, SceneLabel } from '@/lib/figure/scene/scene';
import type { Vector } from '@/lib/figure/vector';

import { drawPaths } from './paths';

/** Each label is shaped once at this size and then scaled. */
const FONT_SIZE = 64;
const UNWRAPPED_WIDTH = 100 * FONT_SIZE;
const HALF_CAPITAL_HEIGHT = 0.33 * FONT_SIZE;
/** The height and stroke width of Tinos's radical sign, which the vinculum continues. */
const RADICAL_HEIGHT = 0.895 * FONT_SIZE;
const VINCULUM_WIDTH = 0.04 * FONT_SIZE;
const RADICAND_PATTERN = /√(\d+(?:\.\d+)?|[A-Za-z]|\([^()]*\))/g;
const MAX_CACHED_LABEL_COUNT = 1000;

interface ShapedLabel {
  paragraph: SkParagraph;
  width: number;
  baseline: number;
  vinculums: Vector[][];
}

const labelCaches = new WeakMap<Graphics, Map<string, ShapedLabel>>();

function shapeLabel({ skia, fontProvider }: Graphics, text: string): ShapedLabel {
  // The native builder has no `dispose` method, so it is left to the garbage collector.
  const builder = skia.ParagraphBuilder.Make({}, fontProvider);
  for (const run of splitLabelRuns(text)) {
    const fontFamilies: LabelFontFamily[] = [run.isItalic ? 'italic' : 'upright', 'devanagari'];
    builder.pushStyle({ color: skia.Color('black'), fontFamilies, fontSize: FONT_SIZE });
    builder.addText(run.text);
    builder.pop();
  }
  const paragraph = builder.build();
  paragraph.layout(UNWRAPPED_WIDTH);

  const baseline = paragraph.getLineMetrics()[0]?.baseline ?? FONT_SIZE;
  const vinculums = [...text.matchAll(RADICAND_PATTERN)]
    .flatMap((match) => paragraph.getRectsForRange(match.index + 1, match.index + match[0].length))
    .map(({ x, width }) => [x, x + width].map((end) => ({ x: end, y: baseline - RADICAL_HEIGHT })));
  return { paragraph, width: paragraph.getMaxIntrinsicWidth(), baseline, vinculums };
}

function getShapedLabel(graphics: Graphics, text: string): ShapedLabel {
  const cache = labelCaches.get(graphics) ?? new Map<string, ShapedLabel>();
  const cachedLabel = cache.get(text);
  if (cachedLabel) return cachedLabel;

  if (cache.size >= MAX_CACHED_LABEL_COUNT) {
    cache.forEach(({ paragraph }) => paragraph.dispose());
    cache.clear();
  }
  const label = shapeLabel(graphics, text);
  labelCaches.set(graphics, cache.set(text, label));
  return label;
}

export function createLabelMeasurer(graphics: Graphics): MeasureLabel {
  return (text) => getShapedLabel(graphics, text).width / FONT_SIZE;
}

export function drawLabel(
  graphics: Graphics,
  canvas: SkCanvas,
  { text, center, fontSize }: SceneLabel,
): void {
  const { paragraph, width, baseline, vinculums } = getShapedLabel(graphics, text);
  const scale = fontSize / FONT_SIZE;
  canvas.save();
  canvas.translate(
    center.x - (scale * width) / 2,
    center.y + scale * (HALF_CAPITAL_HEIGHT - baseline),
  );
  canvas.scale(scale, scale);
  paragraph.paint(canvas, 0, 0);
  drawPaths(graphics.skia, canvas, vinculums, { color: 'black', strokeWidth: VINCULUM_WIDTH });
  canvas.restore();
}
