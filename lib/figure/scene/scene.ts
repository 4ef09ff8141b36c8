/** A scene is a figure reduced to strokes, fills and positioned labels, in figure units. */
import { flattenArc, type Arc } from '@/lib/figure/curves';
import type { Figure, GetCoords, PointObject, Shading } from '@/lib/figure/figure';
import { getBounds, type Bounds, type Vector } from '@/lib/figure/vector';

export const LABEL_HEIGHT_EM = 0.9;
const MARGIN_EM = 0.4;

/** `hidden` is the dashed back of an ellipse, which a label may cover. */
export type StrokeStyle = 'solid' | 'dashed' | 'hidden' | 'thick' | 'thin' | 'grid';
export type StrokePath = Vector[] | Arc;

export interface Stroke {
  objectId: number;
  style: StrokeStyle;
  path: StrokePath;
}

export interface SceneLabel {
  objectId: number;
  text: string;
  center: Vector;
  /** The position from which a dragged label's offset is measured. */
  anchor: Vector;
  width: number;
  fontSize: number;
}

export interface Scene {
  /** The label font size in figure units. Line widths and marks are multiples of it. */
  em: number;
  regions: { outline: Vector[]; shading: Exclude<Shading, 'none'> }[];
  strokes: Stroke[];
  arrowheads: Vector[][];
  markers: { center: Vector; isHollow: boolean }[];
  labels: SceneLabel[];
}

/** Returns the width of a label in em. */
export type MeasureLabel = (text: string) => number;

/** What the functions that add to a scene share. */
export interface SceneContext {
  scene: Scene;
  figure: Figure;
  constrainedPoints: PointObject[];
  getCoords: GetCoords;
  measureLabel: MeasureLabel;
  /** Labels prefer the side that faces away from here. */
  centroid: Vector;
}

export function getLabelBounds({ center, width, fontSize }: SceneLabel): Bounds {
  const height = LABEL_HEIGHT_EM * fontSize;
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Returns the rectangle around everything that `scene` draws. */
export function getSceneBounds({ em, strokes, arrowheads, markers, labels }: Scene): Bounds {
  const { x, y, width, height } = getBounds([
    ...strokes.flatMap(({ path }) => (Array.isArray(path) ? path : flattenArc(path))),
    ...arrowheads.flat(),
    ...markers.map(({ center }) => center),
    ...labels
      .map(getLabelBounds)
      .flatMap((box) => [box, { x: box.x + box.width, y: box.y + box.height }]),
  ]);
  const margin = MARGIN_EM * em;
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}
