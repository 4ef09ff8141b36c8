import { getParameterRange, isCircle, projectOntoCurve, resolveAngle } from '@/lib/figure/curves';
import {
  createCoordsLookup,
  getCyclicPairs,
  type Figure,
  type ObjectOf,
} from '@/lib/figure/figure';
import {
  EPSILON,
  getDirection,
  getDistance,
  getRotation,
  normalizeAngle,
  type Vector,
} from '@/lib/figure/vector';

import {
  collectSnapSources,
  createCurveTarget,
  createPointTarget,
  findNearbyCurves,
  listIntersections,
  type DrawnCurve,
  type SnapSources,
  type SnapTarget,
} from './snapping';

const CORNER_TOLERANCE_DP = 64;

/** A straight line that leaves a vertex, and a point on that line. */
export interface Arm {
  direction: number;
  target: SnapTarget;
}

export interface Corner {
  vertex: SnapTarget;
  /** In clockwise order. */
  arms: [SnapTarget, SnapTarget];
}

function listCurveArms(curve: DrawnCurve, vertex: Vector): SnapTarget[] {
  const parameter = projectOntoCurve(curve, vertex);
  const [startParameter, endParameter] = getParameterRange(curve);
  const targets: SnapTarget[] = [];
  if (parameter > EPSILON) {
    targets.push({ kind: 'point', pointId: curve.reference.fromId, position: curve.from });
  } else if (parameter > startParameter + EPSILON) {
    targets.push(createCurveTarget(curve, startParameter));
  }
  if (parameter < 1 - EPSILON) {
    targets.push({ kind: 'point', pointId: curve.reference.toId, position: curve.to });
  } else if (parameter < endParameter - EPSILON) {
    targets.push(createCurveTarget(curve, endParameter));
  }
  return targets;
}

export function hasArm(arms: Arm[], direction: number): boolean {
  return arms.some((arm) => Math.abs(getRotation(arm.direction, direction)) < EPSILON);
}

/** Lists the distinct straight lines that leave `vertex`, in clockwise order. */
export function listArms(curves: DrawnCurve[], vertex: Vector): Arm[] {
  return curves
    .filter((curve) => !isCircle(curve) && curve.getDistance(vertex) < EPSILON)
    .flatMap((curve) => listCurveArms(curve, vertex))
    .map((target) => ({ target, direction: getDirection(vertex, target.position) }))
    .filter((arm, index, arms) => !hasArm(arms.slice(0, index), arm.direction))
    .sort((first, second) => first.direction - second.direction);
}

function findCornerAt(vertex: SnapTarget, curves: DrawnCurve[], position: Vector): Corner | null {
  const arms = listArms(curves, vertex.position);
  if (arms.length < 2) return null;
  const touchDirection = getDirection(vertex.position, position);
  for (const [first, second] of getCyclicPairs(arms)) {
    const sweep = normalizeAngle(second.direction - first.direction);
    if (normalizeAngle(touchDirection - first.direction) > sweep) continue;
    return { vertex, arms: [first.target, second.target] };
  }
  return null;
}

/** Returns the nearest corner around `position`, at a point or where two lines cross. */
export function findCorner(sources: SnapSources, position: Vector, zoom: number): Corner | null {
  const tolerance = CORNER_TOLERANCE_DP / zoom;
  const measureDistance = (target: SnapTarget): number => getDistance(target.position, position);
  const crossings = listIntersections(findNearbyCurves(sources.curves, position, tolerance)).filter(
    (crossing) =>
      sources.points.every(({ coords }) => getDistance(coords, crossing.position) > EPSILON),
  );
  const corners = [...sources.points.map(createPointTarget), ...crossings]
    .filter((vertex) => measureDistance(vertex) <= tolerance)
    .sort((first, second) => measureDistance(first) - measureDistance(second))
    .map((vertex) => findCornerAt(vertex, sources.curves, position));
  return corners.find((corner) => corner !== null) ?? null;
}

/** Lists `angle` with one arm moved outwards to another line, as ∠APO becomes ∠APB. */
export function listWiderAngles(figure: Figure, angle: ObjectOf<'angle'>): ObjectOf<'angle'>[] {
  const getCoords = createCoordsLookup(figure);
  const [vertexId, firstId, secondId] = angle.pointIds;
  const { center, sweep } = resolveAngle(angle, getCoords);
  if (angle.style.isReflex || angle.style.mark === 'square') return [];

  return listArms(collectSnapSources(figure).curves, center)
    .flatMap(({ target }) => (target.kind === 'point' ? [target.pointId] : []))
    .flatMap((armId): ObjectOf<'angle'>[] => [
      { ...angle, pointIds: [vertexId, armId, secondId] },
      { ...angle, pointIds: [vertexId, firstId, armId] },
    ])
    .filter((candidate) => {
      const widerSweep = resolveAngle(candidate, getCoords).sweep * Math.sign(sweep);
      return widerSweep > Math.abs(sweep) + EPSILON && widerSweep < Math.PI - EPSILON;
    });
}
