import {
  evaluateCurve,
  getCurveReferences,
  getDistanceToArc,
  getDistanceToSegment,
  getNearestParameter,
  getParameterRange,
  isCircle,
  projectOntoCurve,
  resolveArc,
  resolveCurve,
  type Curve,
} from '@/lib/figure/curves';
import {
  createCoordsLookup,
  getObjects,
  type Constraint,
  type Figure,
  type PointObject,
} from '@/lib/figure/figure';
import { intersectCurves } from '@/lib/figure/intersections';
import {
  addVectors,
  EPSILON,
  findMinimum,
  getDistance,
  subtractVectors,
  type Vector,
} from '@/lib/figure/vector';

import { getGridSpacing, roundToGrid } from './viewport';

export const POINT_TOLERANCE_DP = 16;

const UNSNAPPED_POINT_TOLERANCE_DP = 8;
const CURVE_TOLERANCE_DP = 12;
const CIRCLE_ANGLE_STEP = Math.PI / 12;
const MAX_SHALLOW_SLOPE = 0.5;
/** Bounds the pairs tested where many curves pass under the finger. */
const MAX_NEARBY_CURVE_COUNT = 8;

/** A curve together with the part of it that is drawn. */
export interface DrawnCurve extends Curve {
  getDistance(position: Vector): number;
}

export interface SnapSources {
  points: PointObject[];
  curves: DrawnCurve[];
  /** The other ends of the lines that end at the point being placed. */
  anchors?: Vector[];
}

export interface SnapOptions {
  zoom: number;
  /** While off, only a touch right on a point joins it. */
  isSnapEnabled: boolean;
}

export type SnapTarget = { position: Vector } & (
  | { kind: 'point'; pointId: number }
  | { kind: 'intersection' | 'midpoint' | 'parallel' | 'line' | 'circle'; constraint: Constraint }
  | { kind: 'free' }
);

/** Lists what a touch can snap to, without the points in `excludedIds` and their curves. */
export function collectSnapSources(figure: Figure, excludedIds = new Set<number>()): SnapSources {
  const getCoords = createCoordsLookup(figure);
  const curves = figure.objects.flatMap((object) =>
    getCurveReferences(object)
      .filter(({ fromId, toId }) => !excludedIds.has(fromId) && !excludedIds.has(toId))
      .map((reference): DrawnCurve => {
        const curve = resolveCurve(reference, getCoords);
        if (isCircle(curve) && (object.kind === 'circle' || object.kind === 'arc')) {
          const arc = resolveArc(object, getCoords);
          return { ...curve, getDistance: (position) => getDistanceToArc(arc, position) };
        }
        const [startParameter, endParameter] = getParameterRange(curve);
        const start = evaluateCurve(curve, startParameter);
        const end = evaluateCurve(curve, endParameter);
        return { ...curve, getDistance: (position) => getDistanceToSegment(start, end, position) };
      }),
  );
  return { points: getObjects(figure, 'point').filter(({ id }) => !excludedIds.has(id)), curves };
}

/** Returns the curves within `tolerance` of `position`, nearest first. */
export function findNearbyCurves(
  curves: DrawnCurve[],
  position: Vector,
  tolerance: number,
): DrawnCurve[] {
  return curves
    .map((curve) => ({ curve, distance: curve.getDistance(position) }))
    .filter(({ distance }) => distance <= tolerance)
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_NEARBY_CURVE_COUNT)
    .map(({ curve }) => curve);
}

/** Lists the positions at which the drawn parts of two of `curves` cross. */
export function listIntersections(curves: DrawnCurve[]): SnapTarget[] {
  const targets: SnapTarget[] = [];
  for (const [index, first] of curves.entries()) {
    for (const second of curves.slice(index + 1)) {
      for (const [branch, position] of intersectCurves(first, second).entries()) {
        if (first.getDistance(position) + second.getDistance(position) > EPSILON) continue;
        const references = { curve: first.reference, otherCurve: second.reference };
        const constraint: Constraint = { type: 'intersection', ...references, branch };
        targets.push({ kind: 'intersection', position, constraint });
      }
    }
  }
  return targets;
}

export function createPointTarget({ id, coords }: PointObject): SnapTarget {
  return { kind: 'point', pointId: id, position: coords };
}

export function createCurveTarget(curve: Curve, parameter: number): SnapTarget {
  const lineKind = parameter === 0.5 ? 'midpoint' : 'line';
  return {
    kind: isCircle(curve) ? 'circle' : lineKind,
    position: evaluateCurve(curve, parameter),
    constraint: { type: 'onCurve', curve: curve.reference, parameter },
  };
}

/**
 * Returns where a straight `curve` crosses the grid row nearest to `position`, so that points on
 * two sides of a triangle can be level. A shallow curve crosses few rows, so it uses the columns.
 */
function findGridCrossing(curve: Curve, position: Vector, zoom: number): Vector {
  const delta = subtractVectors(curve.to, curve.from);
  const offset = subtractVectors(roundToGrid(position, getGridSpacing(zoom)), curve.from);
  const isShallow = Math.abs(delta.y) < MAX_SHALLOW_SLOPE * Math.abs(delta.x);
  return evaluateCurve(curve, isShallow ? offset.x / delta.x : offset.y / delta.y);
}

/** Returns where a line from an anchor meets `curve` while parallel to another, as DE ∥ BC. */
function findParallelTarget(
  { curves, anchors = [] }: SnapSources,
  curve: Curve,
  position: Vector,
  tolerance: number,
): SnapTarget | undefined {
  const isOnLine = (line: Curve, anchor: Vector): boolean =>
    getDistance(evaluateCurve(line, projectOntoCurve(line, anchor)), anchor) < EPSILON;
  const crossings = anchors
    .filter((anchor) => !isOnLine(curve, anchor))
    .flatMap((anchor) =>
      curves
        .filter((line) => !isCircle(line) && !isOnLine(line, anchor))
        .map((line) => ({
          ...line,
          from: anchor,
          to: addVectors(anchor, subtractVectors(line.to, line.from)),
        })),
    )
    .flatMap((parallel) => intersectCurves(curve, parallel));
  const crossing = findMinimum(
    crossings,
    (candidate) => getDistance(candidate, position),
    tolerance,
  );
  if (!crossing) return undefined;
  const parameter = getNearestParameter(curve, crossing);
  if (parameter !== projectOntoCurve(curve, crossing)) return undefined;
  const constraint: Constraint = { type: 'onCurve', curve: curve.reference, parameter };
  return { kind: 'parallel', position: crossing, constraint };
}

/** Prefers a multiple of 15° on a circle. On a line: a parallel, the midpoint, a grid crossing. */
export function snapToCurve(
  curve: Curve,
  position: Vector,
  options: SnapOptions,
  sources?: SnapSources,
): SnapTarget {
  const parameter = getNearestParameter(curve, position);
  if (!options.isSnapEnabled) return createCurveTarget(curve, parameter);
  if (isCircle(curve)) {
    return createCurveTarget(curve, Math.round(parameter / CIRCLE_ANGLE_STEP) * CIRCLE_ANGLE_STEP);
  }
  const parallelTolerance = POINT_TOLERANCE_DP / options.zoom;
  const parallelTarget =
    sources &&
    findParallelTarget(sources, curve, evaluateCurve(curve, parameter), parallelTolerance);
  if (parallelTarget) return parallelTarget;
  const midpointDistance = Math.abs(parameter - 0.5) * getDistance(curve.from, curve.to);
  if (midpointDistance <= CURVE_TOLERANCE_DP / options.zoom) return createCurveTarget(curve, 0.5);
  const crossing = findGridCrossing(curve, position, options.zoom);
  return createCurveTarget(curve, getNearestParameter(curve, crossing));
}

export function snapToGrid(position: Vector, { zoom, isSnapEnabled }: SnapOptions): Vector {
  return isSnapEnabled ? roundToGrid(position, getGridSpacing(zoom)) : position;
}

/** Snaps to the first within reach of: a point, an intersection, a curve, the grid. */
export function findSnapTarget(
  sources: SnapSources,
  position: Vector,
  options: SnapOptions,
): SnapTarget {
  const { points, curves } = sources;
  const { zoom, isSnapEnabled } = options;
  const pointTolerance = (isSnapEnabled ? POINT_TOLERANCE_DP : UNSNAPPED_POINT_TOLERANCE_DP) / zoom;
  const findPoint = (center: Vector, tolerance: number): PointObject | undefined =>
    findMinimum(points, ({ coords }) => getDistance(coords, center), tolerance);
  const point = findPoint(position, pointTolerance);
  if (point) return createPointTarget(point);
  if (!isSnapEnabled) return { kind: 'free', position };

  const curveTolerance = CURVE_TOLERANCE_DP / zoom;
  const nearbyCurves = findNearbyCurves(curves, position, curveTolerance);
  const intersection = findMinimum(
    listIntersections(nearbyCurves),
    (candidate) => getDistance(candidate.position, position),
    curveTolerance,
  );
  const curveTarget = nearbyCurves[0] && snapToCurve(nearbyCurves[0], position, options, sources);
  const gridTarget: SnapTarget = { kind: 'free', position: snapToGrid(position, options) };
  const target = intersection ?? curveTarget ?? gridTarget;
  const coincidentPoint = findPoint(target.position, EPSILON);
  return coincidentPoint ? createPointTarget(coincidentPoint) : target;
}
