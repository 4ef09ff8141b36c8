import { clamp } from '@/lib/common/numbers';
import { GRID_SIZE, isFigureEmpty, type Figure } from '@/lib/figure/figure';
import { buildScene } from '@/lib/figure/scene/buildScene';
import { getSceneBounds, type MeasureLabel, type Scene } from '@/lib/figure/scene/scene';
import {
  addVectors,
  getCenter,
  ORIGIN,
  scaleVector,
  subtractVectors,
  type Vector,
} from '@/lib/figure/vector';
import type { Size } from '@/lib/picture/cropRegion';

const LABEL_SIZE_DP = 19;
const MIN_ZOOM = 0.25;
const MAX_ZOOM = 6;
const MAX_FITTED_ZOOM = 1.6;
const FIT_MARGIN_DP = 12;
/** Extra space at the top, where buttons cover a corner of the canvas. */
const FIT_TOP_INSET_DP = 28;
const FIT_ITERATION_COUNT = 3;

/** Maps figure units to dp on the canvas: `position * zoom + offset`. */
export interface Viewport {
  zoom: number;
  offset: Vector;
}

export function convertToFigure({ zoom, offset }: Viewport, canvasPosition: Vector): Vector {
  return scaleVector(subtractVectors(canvasPosition, offset), 1 / zoom);
}

export function convertToCanvas({ zoom, offset }: Viewport, position: Vector): Vector {
  return addVectors(scaleVector(position, zoom), offset);
}

function createViewport(zoom: number, position: Vector, canvasPosition: Vector): Viewport {
  return { zoom, offset: subtractVectors(canvasPosition, scaleVector(position, zoom)) };
}

/** Zooms by `factor`, keeping the figure still under `focus`, a canvas position. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Vector): Viewport {
  const zoom = clamp(viewport.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  return createViewport(zoom, convertToFigure(viewport, focus), focus);
}

/** Lays out `figure` with labels and lines of a constant size on the screen. */
export function buildStudioScene(figure: Figure, zoom: number, measureLabel: MeasureLabel): Scene {
  return buildScene(figure, LABEL_SIZE_DP / zoom, measureLabel);
}

/** Returns the viewport that centres the whole of `figure` on the canvas. */
export function fitViewport(figure: Figure, canvas: Size, measureLabel: MeasureLabel): Viewport {
  const canvasCenter = { x: canvas.width / 2, y: canvas.height / 2 };
  let viewport = createViewport(1, ORIGIN, canvasCenter);
  if (isFigureEmpty(figure)) return viewport;
  const figureCenter = addVectors(canvasCenter, { x: 0, y: FIT_TOP_INSET_DP / 2 });
  // The bounds include the labels, whose size in figure units depends on the zoom.
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const bounds = getSceneBounds(buildStudioScene(figure, viewport.zoom, measureLabel));
    const fittingZoom = Math.min(
      (canvas.width - 2 * FIT_MARGIN_DP) / bounds.width,
      (canvas.height - 2 * FIT_MARGIN_DP - FIT_TOP_INSET_DP) / bounds.height,
    );
    const zoom = clamp(fittingZoom, MIN_ZOOM, MAX_FITTED_ZOOM);
    viewport = createViewport(zoom, getCenter(bounds), figureCenter);
  }
  return viewport;
}

/** The grid halves or doubles so that its dots stay apart on the screen. */
export function getGridSpacing(zoom: number): number {
  if (zoom >= 4) return GRID_SIZE / 4;
  if (zoom >= 2) return GRID_SIZE / 2;
  return zoom >= 0.6 ? GRID_SIZE : 2 * GRID_SIZE;
}

export function roundToGrid({ x, y }: Vector, spacing: number): Vector {
  // Adding 0 turns -0 into 0.
  return { x: Math.round(x / spacing) * spacing + 0, y: Math.round(y / spacing) * spacing + 0 };
}
