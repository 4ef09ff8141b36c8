import { clamp } from '@/lib/common/numbers';
import type { Figure } from '@/lib/figure/figure';
import { buildScene } from '@/lib/figure/scene/buildScene';
import { getSceneBounds, type MeasureLabel, type Scene } from '@/lib/figure/scene/scene';
import type { Bounds } from '@/lib/figure/vector';
import { fitSize } from '@/lib/picture/cropRegion';
import type { PrintedSize } from '@/lib/picture/pictureSize';

const MIN_LABEL_SIZE_PT = 8;

const MAX_LABEL_SIZE_PT = 11;
/** Between those limits, the long edge of a figure measures this many em. */
const LONG_EDGE_EM = 13;
const MAX_FIGURE_HEIGHT_PT = 560;
/** A narrower figure, such as one vertical line, is padded so that its width sets its scale. */
const MIN_ASPECT_RATIO = 1 / 3;
const INITIAL_EM = 10;
const MAX_ITERATION_COUNT = 12;
const EM_TOLERANCE = 0.002;
const DEFAULT_BOX_PT = { width: 200, height: 130 };
const DEFAULT_AXES_BOX_PT = { width: 280, height: 210 };

export interface PrintLayout {
  scene: Scene;
  bounds: Bounds;
  pointsPerUnit: number;
}

function measureScene(scene: Scene): Bounds {
  const bounds = getSceneBounds(scene);
  const width = Math.max(bounds.width, bounds.height * MIN_ASPECT_RATIO);
  return { ...bounds, x: bounds.x - (width - bounds.width) / 2, width };
}

/**
 * Scales the geometry of `figure` to fill `size` while its labels keep a readable size. The labels
 * take part of the space, so the scale is found by iteration.
 */
export function layOutForPrint(
  figure: Figure,
  { widthPt, heightPt }: PrintedSize,
  measureLabel: MeasureLabel,
): PrintLayout {
  function layOut(em: number): PrintLayout {
    const scene = buildScene(figure, em, measureLabel);
    const bounds = measureScene(scene);
    const pointsPerUnit = Math.min(widthPt / bounds.width, heightPt / bounds.height);
    return { scene, bounds, pointsPerUnit };
  }

  let layout = layOut(INITIAL_EM);
  const longEdge = Math.max(layout.bounds.width, layout.bounds.height);
  const longEdgePt = longEdge * layout.pointsPerUnit;
  const labelSizePt = clamp(longEdgePt / LONG_EDGE_EM, MIN_LABEL_SIZE_PT, MAX_LABEL_SIZE_PT);
  // Labels that cannot fit at full size shrink rather than reduce the geometry to nothing.
  const maxEm = longEdge / 3;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const em = clamp(labelSizePt / layout.pointsPerUnit, INITIAL_EM / 20, maxEm);
    if (Math.abs(em / layout.scene.em - 1) < EM_TOLERANCE) break;
    layout = layOut(em);
  }
  return layout;
}

/** Returns the size of `figure` at `widthPt`, cropped to its content. */
export function calculateFigureSize(
  figure: Figure,
  widthPt: number,
  measureLabel: MeasureLabel,
): PrintedSize {
  const layout = layOutForPrint(figure, { widthPt, heightPt: Infinity }, measureLabel);
  return { widthPt, heightPt: layout.bounds.height * layout.pointsPerUnit };
}

/** Returns the largest width at which `figure` fits in a column and on a page. */
export function calculateMaxWidthPt(
  figure: Figure,
  columnWidthPt: number,
  measureLabel: MeasureLabel,
): number {
  const box = { widthPt: columnWidthPt, heightPt: MAX_FIGURE_HEIGHT_PT };
  const { bounds, pointsPerUnit } = layOutForPrint(figure, box, measureLabel);
  return Math.min(columnWidthPt, bounds.width * pointsPerUnit);
}

/** Returns the width that such a figure usually has in a question paper. */
export function calculateDefaultWidthPt(figure: Figure, measureLabel: MeasureLabel): number {
  const bounds = measureScene(buildScene(figure, INITIAL_EM, measureLabel));
  const box = figure.axes ? DEFAULT_AXES_BOX_PT : DEFAULT_BOX_PT;
  return Math.min(fitSize(bounds, box).width, (bounds.width * MAX_LABEL_SIZE_PT) / INITIAL_EM);
}
