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
/** A canvas whose shorter side exceeds this shows everything larger. */
const PHONE_CANVAS_SIZE_DP = 400;
const FIT_ITERATION_COUNT = 5;

/** Maps figure units to dp on the canvas: `position * zoom + offset`. */
export interface Viewport {
  zoom: number;
  offset: Vector;
}

interface CanvasContent {
  figure: Figure;
  canvasSize: Size;
  measureLabel: MeasureLabel;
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

/** 1 on a phone, and about 1.7 on a tablet. */
export function getCanvasScale({ width, height }: Size): number {
  return Math.max(1, Math.min(width, height) / PHONE_CANVAS_SIZE_DP);
}

/** Lays out `figure` with labels and lines of a constant size on the screen. */
export function buildStudioScene(
  { figure, canvasSize, measureLabel }: CanvasContent,
  zoom: number,
): Scene {
  const labelSizeDp = LABEL_SIZE_DP * Math.sqrt(getCanvasScale(canvasSize));
  return buildScene(figure, labelSizeDp / zoom, measureLabel);
}

/** Returns the viewport that centres the whole figure on the canvas. */
export function fitViewport(content: CanvasContent, maxZoom = MAX_ZOOM): Viewport {
  const { width, height } = content.canvasSize;
  const canvasCenter = { x: width / 2, y: height / 2 };
  const canvasScale = getCanvasScale(content.canvasSize);
  const margin = FIT_MARGIN_DP * canvasScale;
  let viewport = createViewport(canvasScale, ORIGIN, canvasCenter);
  if (isFigureEmpty(content.figure)) return viewport;
  // The bounds include the labels, whose size in figure units depends on the zoom.
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const bounds = getSceneBounds(buildStudioScene(content, viewport.zoom));
    const fittingZoom = Math.min(
      (width - 2 * margin) / bounds.width,
      (height - 2 * margin) / bounds.height,
      maxZoom,
    );
    const zoom = clamp(fittingZoom, MIN_ZOOM, MAX_FITTED_ZOOM * canvasScale);
    viewport = createViewport(zoom, getCenter(bounds), canvasCenter);
  }
  return viewport;
}

export function isFigureInView(content: CanvasContent, viewport: Viewport): boolean {
  const { canvasSize } = content;
  const bounds = getSceneBounds(buildStudioScene(content, viewport.zoom));
  const { x, y } = convertToCanvas(viewport, bounds);
  const right = x + bounds.width * viewport.zoom;
  const bottom = y + bounds.height * viewport.zoom;
  return x >= 0 && y >= 0 && right <= canvasSize.width && bottom <= canvasSize.height;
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
