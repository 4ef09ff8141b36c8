import { clamp } from '@/lib/common/numbers';

import {
  GRID_SIZE,
  type CurveReference,
  type FigureObject,
  type GetCoords,
  type ObjectOf,
} from './figure';
import {
  EPSILON,
  FULL_TURN,
  getDirection,
  getDistance,
  getRotation,
  interpolatePosition,
  normalizeAngle,
  offsetPosition,
  ORIGIN,
  type Vector,
} from './vector';

/** How far a ray or line is drawn past its points. */
const LINE_OVERHANG = 2 * GRID_SIZE;
const ARC_FLATTENING_STEP = Math.PI / 48;
/** The minor axis of an ellipse, as a share of its major axis. */
const ELLIPSE_AXIS_RATIO = 0.32;

export interface Curve {
  reference: CurveReference;
  from: Vector;
  to: Vector;
}

/** `sweep` is signed: positive is clockwise. */
export interface Arc {
  center: Vector;
  radius: number;
  startAngle: number;
  sweep: number;
}

export function resolveCurve(reference: CurveReference, getCoords: GetCoords): Curve {
  return { reference, from: getCoords(reference.fromId), to: getCoords(reference.toId) };
}

export function isCircle(curve: Curve): boolean {
  return curve.reference.type === 'circle';
}

export function isOnCircle({ from, to }: Curve, position: Vector): boolean {
  return Math.abs(getDistance(from, position) - getDistance(from, to)) < EPSILON;
}

/** A segment, a ray and a line through the same two points count as one curve. */
export function includesCurve(curves: CurveReference[], curve: CurveReference): boolean {
  return curves.some(
    ({ type, fromId, toId }) =>
      fromId === curve.fromId &&
      toId === curve.toId &&
      (type === 'circle') === (curve.type === 'circle'),
  );
}

/** Returns the curves along which `object` is drawn. */
export function getCurveReferences(object: FigureObject): CurveReference[] {
  if (object.kind !== 'line' && object.kind !== 'circle' && object.kind !== 'arc') return [];
  const [fromId, toId] = object.pointIds;
  if (object.kind === 'line') return [{ type: object.style.extent, fromId, toId }];
  const circle: CurveReference = { type: 'circle', fromId, toId };
  if (object.kind === 'circle' || object.style.closure === 'open') return [circle];
  const endId = object.pointIds[2];
  return object.style.closure === 'chord'
    ? [circle, { type: 'segment', fromId: toId, toId: endId }]
    : [circle, { type: 'segment', fromId, toId }, { type: 'segment', fromId, toId: endId }];
}

/** The parameter is an angle on a circle; on a straight curve it is 0 at `from` and 1 at `to`. */
export function evaluateCurve(curve: Curve, parameter: number): Vector {
  const { from, to } = curve;
  return isCircle(curve)
    ? offsetPosition(from, parameter, getDistance(from, to))
    : interpolatePosition(from, to, parameter);
}

function getProjectionRatio(from: Vector, to: Vector, position: Vector): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  return ((position.x - from.x) * deltaX + (position.y - from.y) * deltaY) / squaredLength;
}

/** Returns the parameter nearest to `position`, taking a straight curve as infinite. */
export function projectOntoCurve(curve: Curve, position: Vector): number {
  return isCircle(curve)
    ? getDirection(curve.from, position)
    : getProjectionRatio(curve.from, curve.to, position);
}

/** Returns the parameters between which `curve` is drawn. */
export function getParameterRange({ reference, from, to }: Curve): [number, number] {
  if (reference.type === 'segment') return [0, 1];
  if (reference.type === 'circle') return [-Infinity, Infinity];
  const overhang = LINE_OVERHANG / Math.max(getDistance(from, to), EPSILON);
  return [reference.type === 'line' ? -overhang : 0, 1 + overhang];
}

export function getNearestParameter(curve: Curve, position: Vector): number {
  return clamp(projectOntoCurve(curve, position), ...getParameterRange(curve));
}

export function getDistanceToSegment(from: Vector, to: Vector, position: Vector): number {
  const ratio = clamp(getProjectionRatio(from, to, position), 0, 1);
  return getDistance(interpolatePosition(from, to, ratio), position);
}

export function getDistanceToArc(arc: Arc, position: Vector): number {
  const { center, radius, startAngle, sweep } = arc;
  const middleAngle = startAngle + sweep / 2;
  const halfSweep = Math.abs(sweep) / 2;
  const rotation = getRotation(middleAngle, getDirection(center, position));
  const nearestAngle = middleAngle + clamp(rotation, -halfSweep, halfSweep);
  return getDistance(offsetPosition(center, nearestAngle, radius), position);
}

export function resolveArc(object: ObjectOf<'circle' | 'arc'>, getCoords: GetCoords): Arc {
  const center = getCoords(object.pointIds[0]);
  const start = getCoords(object.pointIds[1]);
  const startAngle = getDirection(center, start);
  const arc = { center, radius: getDistance(center, start), startAngle, sweep: FULL_TURN };
  if (object.kind === 'circle') return arc;
  const sweep = normalizeAngle(getDirection(center, getCoords(object.pointIds[2])) - startAngle);
  return { ...arc, sweep: object.style.isClockwise ? sweep : sweep - FULL_TURN };
}

export function resolveAngle(angle: ObjectOf<'angle'>, getCoords: GetCoords): Omit<Arc, 'radius'> {
  const center = getCoords(angle.pointIds[0]);
  const startAngle = getDirection(center, getCoords(angle.pointIds[1]));
  const rotation = getRotation(startAngle, getDirection(center, getCoords(angle.pointIds[2])));
  const sweep = angle.style.isReflex ? rotation - Math.sign(rotation) * FULL_TURN : rotation;
  return { center, startAngle, sweep };
}

export function flattenArc({ center, radius, startAngle, sweep }: Arc): Vector[] {
  const segmentCount = Math.max(1, Math.ceil(Math.abs(sweep) / ARC_FLATTENING_STEP));
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    offsetPosition(center, startAngle + (sweep * index) / segmentCount, radius),
  );
}

/** The back half is the upper one, or the left one where the major axis is vertical. */
export function flattenEllipse(
  { pointIds }: ObjectOf<'ellipse'>,
  getCoords: GetCoords,
): Record<'front' | 'back', Vector[]> {
  const [from, to] = [getCoords(pointIds[0]), getCoords(pointIds[1])];
  const center = interpolatePosition(from, to, 0.5);
  const direction = getDirection(from, to);
  const frontSign = Math.sign(to.x - from.x || from.y - to.y);
  const flattenHalf = (sweep: number): Vector[] =>
    flattenArc({ center: ORIGIN, radius: getDistance(center, to), startAngle: 0, sweep }).map(
      ({ x, y }) =>
        offsetPosition(
          offsetPosition(center, direction, x),
          direction + Math.PI / 2,
          ELLIPSE_AXIS_RATIO * y,
        ),
    );
  return { front: flattenHalf(frontSign * Math.PI), back: flattenHalf(-frontSign * Math.PI) };
}

/** Returns the boundary of the area that `object` encloses, or nothing for an open shape. */
export function getOutline(object: FigureObject, getCoords: GetCoords): Vector[] {
  if (object.kind === 'polygon') return object.pointIds.map(getCoords);
  if (object.kind === 'circle') return flattenArc(resolveArc(object, getCoords));
  if (object.kind !== 'arc' || object.style.closure === 'open') return [];
  const arc = resolveArc(object, getCoords);
  return object.style.closure === 'sector' ? [arc.center, ...flattenArc(arc)] : flattenArc(arc);
}
