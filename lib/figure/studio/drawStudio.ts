/** Draws the figure with the editing aids that never print: grid, selection and handles. */
import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { palette } from '@/constants/tokens';
import { getOutline } from '@/lib/figure/curves';
import { createCoordsLookup, findObject, getObjects, type Figure } from '@/lib/figure/figure';
import { isPointHidden } from '@/lib/figure/FigureBuilder';
import type { Graphics, SkiaApi } from '@/lib/figure/graphics';
import { drawFigure } from '@/lib/figure/render/drawFigure';
import { createCirclePath, drawDots, drawPaths, type PathStyle } from '@/lib/figure/render/paths';
import type { Scene, Stroke, StrokePath } from '@/lib/figure/scene/scene';
import { getBounds, getDistance, ORIGIN, type Vector } from '@/lib/figure/vector';
import type { Size } from '@/lib/picture/cropRegion';
import { recordPicture } from '@/lib/picture/encodeBitmap';

import { getScene, type StudioState } from './studioState';
import { convertToFigure, getGridSpacing, roundToGrid, type Viewport } from './viewport';

const SIZES_DP = {
  gridDot: 2.4,
  handleRadius: 3.5,
  activeRadius: 6,
  activeRing: 2,
  haloRadius: 20,
  selectionWidth: 11,
  labelSelectionWidth: 28,
  guideWidth: 1.5,
  guideDash: 5,
};
const HALO_OPACITY = 0.18;
const FILL_OPACITY = 0.09;

/** Draws in figure units. `dp` is the length of one dp in those units. */
interface Painter {
  draw(paths: StrokePath[], style: PathStyle): void;
  dp: number;
  accent: string;
}

function recordViewport(
  skia: SkiaApi,
  { zoom, offset }: Viewport,
  canvasSize: Size,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  return recordPicture(skia, canvasSize, (canvas) => {
    canvas.translate(offset.x, offset.y);
    canvas.scale(zoom, zoom);
    draw(canvas);
  });
}

export function recordGrid(skia: SkiaApi, viewport: Viewport, canvasSize: Size): SkPicture {
  const spacing = getGridSpacing(viewport.zoom);
  const start = roundToGrid(convertToFigure(viewport, ORIGIN), spacing);
  const end = convertToFigure(viewport, { x: canvasSize.width, y: canvasSize.height });
  const dots: Vector[] = [];
  for (let y = start.y; y <= end.y + spacing; y += spacing) {
    for (let x = start.x; x <= end.x + spacing; x += spacing) dots.push({ x, y });
  }
  const style = { color: palette.insetStrong, strokeWidth: SIZES_DP.gridDot / viewport.zoom };
  return recordViewport(skia, viewport, canvasSize, (canvas) =>
    drawDots(skia, canvas, dots, style),
  );
}

function listCircles(centers: Vector[], radius: number): StrokePath[] {
  return centers.map((center) => createCirclePath(center, radius));
}

function drawActivePoints({ draw, dp, accent }: Painter, centers: Vector[]): void {
  const { activeRadius, activeRing, haloRadius } = SIZES_DP;
  draw(listCircles(centers.slice(-1), haloRadius * dp), { color: accent, opacity: HALO_OPACITY });
  draw(listCircles(centers, (activeRadius + activeRing) * dp), { color: palette.surface });
  draw(listCircles(centers, activeRadius * dp), { color: accent });
}

/** Shows where each point without a printed dot can be dragged. A hidden point is a ring. */
function drawHandles({ draw, dp, accent }: Painter, figure: Figure): void {
  const points = getObjects(figure, 'point').filter(({ style }) => style.marker === 'none');
  const radius = SIZES_DP.handleRadius * dp;
  const centers = points.map(({ coords }) => coords);
  const hiddenCenters = points.filter(isPointHidden).map(({ coords }) => coords);
  const rings = listCircles(hiddenCenters, radius + dp);
  draw(listCircles(centers, radius), { color: accent });
  draw(rings, { color: palette.surface });
  draw(rings, { color: accent, strokeWidth: SIZES_DP.guideWidth * dp });
}

function isTickOrGridLine({ style, path }: Stroke, em: number): boolean {
  if (style !== 'thin' || !Array.isArray(path)) return style === 'grid';
  const { width, height } = getBounds(path);
  return path.length === 2 && Math.max(width, height) < em;
}

function drawSelection(painter: Painter, figure: Figure, scene: Scene, selectedId: number): void {
  const { draw, dp, accent } = painter;
  const object = findObject(figure, selectedId);
  if (object?.kind === 'point') return drawActivePoints(painter, [object.coords]);

  const halo = { color: accent, opacity: HALO_OPACITY };
  const outline = object ? getOutline(object, createCoordsLookup(figure)) : [];
  const strokes = scene.strokes
    .filter((stroke) => stroke.objectId === selectedId && !isTickOrGridLine(stroke, scene.em))
    .map(({ path }) => path);
  if (outline.length > 0) draw([outline], { color: accent, opacity: FILL_OPACITY });
  if (object?.kind === 'polygon') strokes.push([...outline, ...outline.slice(0, 1)]);
  draw(strokes, { ...halo, strokeWidth: SIZES_DP.selectionWidth * dp });

  const label = scene.labels.find(({ objectId }) => objectId === selectedId);
  if (object?.kind !== 'text' || !label) return;
  const { center, width } = label;
  const centerLine = [-width / 2, width / 2].map((x) => ({ x: center.x + x, y: center.y }));
  draw([centerLine], { ...halo, strokeWidth: SIZES_DP.labelSelectionWidth * dp });
}

function drawUnfinishedShape(painter: Painter, state: StudioState): void {
  const { drag, tool, previewFigure } = state;
  const inputs = drag?.kind === 'draw' ? [...drag.inputs, drag.currentInput] : state.inputs;
  const positions = tool === 'angle' ? [] : inputs.map(({ target }) => target.position);
  const [first, second] = positions;
  if (first && second && !previewFigure) {
    const guides: StrokePath[] = [positions];
    if (tool === 'arc' || tool === 'sector') {
      guides.push(createCirclePath(first, getDistance(first, second)));
    }
    const dash = SIZES_DP.guideDash * painter.dp;
    const strokeWidth = SIZES_DP.guideWidth * painter.dp;
    painter.draw(guides, { color: painter.accent, strokeWidth, dashIntervals: [dash, dash] });
  }
  drawActivePoints(painter, positions);
}

function getHighlightedId({ sheet, drag, snapTarget, selectedId }: StudioState): number | null {
  if (sheet?.kind === 'label') return sheet.objectId;
  // A dragged point that has joined another no longer exists under its own id.
  return drag?.kind === 'move' && snapTarget?.kind === 'point' ? snapTarget.pointId : selectedId;
}

export function recordStudio(graphics: Graphics, state: StudioState, accent: string): SkPicture {
  const { viewport, canvasSize, sheet } = state;
  const figure = sheet?.kind === 'label' ? sheet.figure : (state.previewFigure ?? state.figure);
  const scene = getScene({ ...state, figure });
  const highlightedId = getHighlightedId(state);

  return recordViewport(graphics.skia, viewport, canvasSize, (canvas) => {
    const painter: Painter = {
      draw: (paths, style) => drawPaths(graphics.skia, canvas, paths, style),
      dp: 1 / viewport.zoom,
      accent,
    };
    drawFigure(graphics, canvas, scene);
    drawHandles(painter, figure);
    if (highlightedId !== null) drawSelection(painter, figure, scene, highlightedId);
    drawUnfinishedShape(painter, state);
  });
}
