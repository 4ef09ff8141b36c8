import type { SkCanvas } from '@shopify/react-native-skia';

import type { Graphics, SkiaApi } from '@/lib/figure/graphics';
import { getLabelBounds, type Scene, type StrokeStyle } from '@/lib/figure/scene/scene';

import { drawShading } from './drawShading';
import { drawLabel } from './labels';
import { createCirclePath, drawPaths } from './paths';

const STROKE_WIDTHS_EM: Record<StrokeStyle, number> = {
  thick: 0.24,
  solid: 0.1,
  dashed: 0.085,
  hidden: 0.085,
  thin: 0.075,
  grid: 0.02,
};
const DASH_EM = 0.36;
const DASH_GAP_EM = 0.3;
const DOT_RADIUS_EM = 0.19;
const HOLLOW_RADIUS_EM = 0.26;
const LABEL_PADDING_EM = 0.1;

function drawStrokes(skia: SkiaApi, canvas: SkCanvas, scene: Scene, style: StrokeStyle): void {
  const paths = scene.strokes.filter((stroke) => stroke.style === style).map(({ path }) => path);
  const isDashed = style === 'dashed' || style === 'hidden';
  drawPaths(skia, canvas, paths, {
    color: 'black',
    strokeWidth: STROKE_WIDTHS_EM[style] * scene.em,
    dashIntervals: isDashed ? [DASH_EM * scene.em, DASH_GAP_EM * scene.em] : undefined,
  });
}

/** Clears the grid, the shading and hidden edges from behind each label. */
function drawLabelBackgrounds(skia: SkiaApi, canvas: SkCanvas, { labels, em }: Scene): void {
  const padding = LABEL_PADDING_EM * em;
  const rectangles = labels.map((label) => {
    const { x, y, width, height } = getLabelBounds(label);
    return [
      { x: x - padding, y },
      { x: x + width + padding, y },
      { x: x + width + padding, y: y + height },
      { x: x - padding, y: y + height },
    ];
  });
  drawPaths(skia, canvas, rectangles, { color: 'white' });
}

function drawMarkers(skia: SkiaApi, canvas: SkCanvas, { markers, em }: Scene): void {
  const dots = markers
    .filter(({ isHollow }) => !isHollow)
    .map(({ center }) => createCirclePath(center, DOT_RADIUS_EM * em));
  const rings = markers
    .filter(({ isHollow }) => isHollow)
    .map(({ center }) => createCirclePath(center, HOLLOW_RADIUS_EM * em));
  drawPaths(skia, canvas, dots, { color: 'black' });
  drawPaths(skia, canvas, rings, { color: 'white' });
  drawPaths(skia, canvas, rings, { color: 'black', strokeWidth: STROKE_WIDTHS_EM.thin * em });
}

/** Draws a figure's scene in figure units, for both the studio and the exported PNG. */
export function drawFigure(graphics: Graphics, canvas: SkCanvas, scene: Scene): void {
  const { skia } = graphics;
  drawShading(skia, canvas, scene);
  drawStrokes(skia, canvas, scene, 'grid');
  drawStrokes(skia, canvas, scene, 'hidden');
  drawLabelBackgrounds(skia, canvas, scene);
  drawStrokes(skia, canvas, scene, 'thin');
  drawStrokes(skia, canvas, scene, 'dashed');
  drawStrokes(skia, canvas, scene, 'solid');
  drawStrokes(skia, canvas, scene, 'thick');
  drawPaths(skia, canvas, scene.arrowheads, { color: 'black' });
  drawMarkers(skia, canvas, scene);
  for (const label of scene.labels) drawLabel(graphics, canvas, label);
}
