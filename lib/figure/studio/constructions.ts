/** The drawing tools whose points are derived from shapes that already exist. */
import { getNormalDirection } from '@/lib/figure/constraints';
import {
  evaluateCurve,
  isCircle,
  isOnCircle,
  projectOntoCurve,
  type Curve,
} from '@/lib/figure/curves';
import {
  createPointLookup,
  findPointAt,
  getObjects,
  GRID_SIZE,
  replaceObject,
} from '@/lib/figure/figure';
import {
  HIDDEN_POINT,
  isPointHidden,
  type FigureBuilder,
  type PointOptions,
} from '@/lib/figure/FigureBuilder';
import { findTangencyPoints } from '@/lib/figure/intersections';
import { EPSILON, getDistance, type Vector } from '@/lib/figure/vector';

import { findCorner } from './corners';
import {
  collectSnapSources,
  findNearbyCurves,
  type SnapOptions,
  type SnapTarget,
} from './snapping';

const CURVE_PICK_TOLERANCE_DP = 28;
const NORMAL_LENGTH = 5 * GRID_SIZE;

/** One input of a drawing tool. */
export interface ToolInput extends SnapOptions {
  target: SnapTarget;
  /** Where the finger was, before snapping. */
  touchPosition: Vector;
}

export type ToolError = 'zeroSize' | 'noCorner' | 'noLine' | 'noCircle' | 'insideCircle';

/** Returns the point at `target`, which is created or given a label if necessary. */
export function ensurePoint(
  builder: FigureBuilder,
  target: SnapTarget,
  options: PointOptions = {},
): number {
  if (target.kind === 'free') return builder.addPoint(target.position, options);
  if (target.kind !== 'point') return builder.addPoint(target.constraint, options);
  const point = createPointLookup(builder.figure)(target.pointId);
  if (isPointHidden(point)) {
    const label = builder.chooseLabel(options.label);
    const style = { ...point.style, marker: options.marker ?? point.style.marker };
    builder.figure = replaceObject(builder.figure, { ...point, label, style });
  }
  return point.id;
}

function listTouchedCurves(builder: FigureBuilder, { touchPosition, zoom }: ToolInput): Curve[] {
  const { curves } = collectSnapSources(builder.figure);
  return findNearbyCurves(curves, touchPosition, CURVE_PICK_TOLERANCE_DP / zoom);
}

/** Marks the corner around `input`, unless it already has a mark. */
export function addCornerMark(
  builder: FigureBuilder,
  input: Pick<ToolInput, 'touchPosition' | 'zoom'>,
): number | ToolError {
  const corner = findCorner(collectSnapSources(builder.figure), input.touchPosition, input.zoom);
  if (!corner) return 'noCorner';
  const vertexId = ensurePoint(builder, corner.vertex, HIDDEN_POINT);
  const firstId = ensurePoint(builder, corner.arms[0], HIDDEN_POINT);
  const secondId = ensurePoint(builder, corner.arms[1], HIDDEN_POINT);
  const existingMark = getObjects(builder.figure, 'angle').find(
    ({ pointIds }) =>
      pointIds[0] === vertexId && pointIds.includes(firstId) && pointIds.includes(secondId),
  );
  return existingMark?.id ?? builder.addAngle([vertexId, firstId, secondId]);
}

/** Drops a perpendicular from a point to a line, or erects one at a point of that line. */
export function addPerpendicular(
  builder: FigureBuilder,
  { target }: ToolInput,
  lineInput: ToolInput,
): number | ToolError {
  const line = listTouchedCurves(builder, lineInput).find((candidate) => !isCircle(candidate));
  if (!line) return 'noLine';
  const curve = line.reference;
  const footParameter = projectOntoCurve(line, target.position);
  const footPosition = evaluateCurve(line, footParameter);
  const fartherEndId = footParameter <= 0.5 ? curve.toId : curve.fromId;
  const pointId = ensurePoint(builder, target);

  if (getDistance(footPosition, target.position) < EPSILON) {
    const distance = Math.sin(getNormalDirection(line)) < 0 ? NORMAL_LENGTH : -NORMAL_LENGTH;
    const endId = builder.addPoint({ type: 'normal', curve, pointId, distance });
    builder.addAngle([pointId, endId, fartherEndId]);
    return builder.addLine([pointId, endId]);
  }
  const footId =
    findPointAt(builder.figure, footPosition)?.id ??
    builder.addPoint({ type: 'foot', curve, pointId });
  builder.addAngle([footId, pointId, fartherEndId]);
  return builder.addLine([pointId, footId]);
}

function addTangentAt(builder: FigureBuilder, centerId: number, pointId: number): number {
  const curve = { type: 'segment', fromId: centerId, toId: pointId } as const;
  const addEnd = (distance: number): number =>
    builder.addPoint({ type: 'normal', curve, pointId, distance });
  return builder.addLine([addEnd(-NORMAL_LENGTH), addEnd(NORMAL_LENGTH)], { arrowheads: 'both' });
}

/** Adds the tangent at a point of a circle, or both tangents from a point outside it. */
export function addTangents(
  builder: FigureBuilder,
  { target }: ToolInput,
  circleInput: ToolInput,
): number | ToolError {
  const circle = listTouchedCurves(builder, circleInput).find(isCircle);
  if (!circle) return 'noCircle';
  const curve = circle.reference;
  if (isOnCircle(circle, target.position)) {
    return addTangentAt(builder, curve.fromId, ensurePoint(builder, target, { marker: 'dot' }));
  }
  if (findTangencyPoints(circle, target.position).length === 0) return 'insideCircle';

  const pointId = ensurePoint(builder, target, { label: 'P' });
  for (const branch of [0, 1]) {
    builder.addLine([pointId, builder.addPoint({ type: 'tangency', curve, pointId, branch })]);
  }
  return pointId;
}
