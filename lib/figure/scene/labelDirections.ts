import {
  getDistanceToSegment,
  isCircle,
  resolveAngle,
  resolveArc,
  resolveCurve,
} from '@/lib/figure/curves';
import {
  getConstraintCurves,
  getCyclicPairs,
  getObjects,
  GRID_SIZE,
  type FigureObject,
  type GetCoords,
  type PointObject,
} from '@/lib/figure/figure';
import { getGraphBranches } from '@/lib/figure/graphSampling';
import { getSignedArea } from '@/lib/figure/polygons';
import { EPSILON, FULL_TURN, getDirection, getDistance, normalizeAngle } from '@/lib/figure/vector';

import type { SceneContext } from './scene';

const [DOWN, LEFT, UP] = [Math.PI / 2, Math.PI, (3 * Math.PI) / 2];
/** Among gaps that differ by less than about twice this angle, the outward one wins. */
const OUTWARD_PREFERENCE = 0.2;
/** Obstacles this close together leave no space for a label. */
const OBSTACLE_SPACING = Math.PI / 4;
const LABEL_REACH_EM = 1.4;

/** Records that something is drawn from a point in `direction`. */
type AddObstacle = (pointId: number, direction: number) => void;

function addPolygonInterior(pointIds: number[], getCoords: GetCoords, add: AddObstacle): void {
  const isClockwise = getSignedArea(pointIds.map(getCoords)) > 0;
  const sides = getCyclicPairs(isClockwise ? pointIds : [...pointIds].reverse());
  for (const [[previousId], [vertexId, nextId]] of getCyclicPairs(sides)) {
    const toNext = getDirection(getCoords(vertexId), getCoords(nextId));
    const toPrevious = getDirection(getCoords(vertexId), getCoords(previousId));
    const interiorAngle = normalizeAngle(toPrevious - toNext);
    for (let angle = OBSTACLE_SPACING; angle < interiorAngle; angle += OBSTACLE_SPACING) {
      add(vertexId, toNext + angle);
    }
  }
}

/** Returns obstacles that fill the half plane around `normal`. */
function blockHalfPlane(normal: number): number[] {
  return [-2, -1, 0, 1, 2].map((index) => normalizeAngle(normal + index * OBSTACLE_SPACING));
}

/** Blocks the inside of a circle whose centre lies in direction `inward`. */
function addCircleObstacles(pointId: number, inward: number, add: AddObstacle): void {
  blockHalfPlane(inward).forEach((direction) => add(pointId, direction));
}

function addObstacles(object: FigureObject, getCoords: GetCoords, add: AddObstacle): void {
  switch (object.kind) {
    case 'line': {
      const [fromId, toId] = object.pointIds;
      const direction = getDirection(getCoords(fromId), getCoords(toId));
      add(fromId, direction);
      add(toId, direction + Math.PI);
      if (object.style.extent !== 'segment') add(toId, direction);
      if (object.style.extent === 'line') add(fromId, direction + Math.PI);
      return;
    }
    case 'polygon':
      return addPolygonInterior(object.pointIds, getCoords, add);
    case 'ellipse':
      for (const [endId, otherEndId] of getCyclicPairs(object.pointIds)) {
        addCircleObstacles(endId, getDirection(getCoords(endId), getCoords(otherEndId)), add);
      }
      return;
    case 'angle': {
      const { startAngle, sweep } = resolveAngle(object, getCoords);
      return add(object.pointIds[0], startAngle + sweep / 2);
    }
    case 'circle':
    case 'arc': {
      const [centerId, ...rimIds] = object.pointIds;
      const { center, startAngle, sweep } = resolveArc(object, getCoords);
      rimIds.forEach((id) => addCircleObstacles(id, getDirection(getCoords(id), center), add));
      if (object.kind === 'arc' && object.style.closure === 'sector') {
        [0, 0.5, 1].forEach((share) => add(centerId, startAngle + share * sweep));
      }
      return;
    }
    case 'point':
      for (const reference of object.constraint ? getConstraintCurves(object.constraint) : []) {
        const curve = resolveCurve(reference, getCoords);
        if (isCircle(curve)) {
          addCircleObstacles(object.id, getDirection(object.coords, curve.from), add);
        } else {
          add(object.id, getDirection(curve.from, curve.to));
          add(object.id, getDirection(curve.to, curve.from));
        }
      }
  }
}

/** Keeps the label of a circle's centre off the diameters and the chords that pass close to it. */
function addChordObstacles(
  { figure, constrainedPoints, getCoords, scene }: SceneContext,
  add: AddObstacle,
): void {
  const centerIdsByRimId = new Map(
    getObjects(figure, 'circle').map(({ pointIds }) => [pointIds[1], pointIds[0]]),
  );
  for (const { id, constraint } of constrainedPoints) {
    if (constraint?.curve.type === 'circle') centerIdsByRimId.set(id, constraint.curve.fromId);
  }
  for (const { pointIds } of getObjects(figure, 'line')) {
    const centerId = centerIdsByRimId.get(pointIds[0]) ?? centerIdsByRimId.get(pointIds[1]);
    if (centerId === undefined || pointIds.includes(centerId)) continue;
    const [center, from, to] = [
      getCoords(centerId),
      getCoords(pointIds[0]),
      getCoords(pointIds[1]),
    ];
    if (getDistanceToSegment(from, to, center) > LABEL_REACH_EM * scene.em) continue;
    add(centerId, getDirection(center, from));
    add(centerId, getDirection(center, to));
  }
}

/** Returns the directions of the axes, their numbers and the graphs that pass through a point. */
function getAxesObstacles({ figure }: SceneContext, { coords }: PointObject): number[] {
  const { axes } = figure;
  if (!axes) return [];
  const directions: number[] = [];
  if (Math.abs(coords.y) < EPSILON) directions.push(...blockHalfPlane(DOWN));
  if (Math.abs(coords.x) < EPSILON && !axes.isNumberLine) directions.push(...blockHalfPlane(LEFT));
  for (const graph of getObjects(figure, 'graph')) {
    for (const branch of getGraphBranches(graph, axes)) {
      for (const sample of branch) {
        if (Math.abs(sample.x - coords.x) > GRID_SIZE) continue;
        const distance = getDistance(coords, sample);
        if (distance < GRID_SIZE / 4 || distance > GRID_SIZE) continue;
        directions.push(normalizeAngle(getDirection(coords, sample)));
      }
    }
  }
  return directions;
}

function findWidestGap(obstacles: number[], outward: number): number | undefined {
  // This runs for every point on every drag step, and a typed array sorts without callbacks.
  const sortedObstacles = new Float64Array(obstacles).sort();
  let gapStart = (sortedObstacles[obstacles.length - 1] ?? 0) - FULL_TURN;
  let bestDirection: number | undefined;
  let bestScore = -Infinity;
  for (const gapEnd of sortedObstacles) {
    const direction = (gapStart + gapEnd) / 2;
    const score = gapEnd - gapStart + OUTWARD_PREFERENCE * Math.cos(direction - outward);
    if (score > bestScore) {
      bestDirection = direction;
      bestScore = score;
    }
    gapStart = gapEnd;
  }
  return bestDirection;
}

/** Returns a function that gives the direction in which a point's label is clear of the figure. */
export function createLabelDirectionLookup(context: SceneContext): (point: PointObject) => number {
  const { figure, getCoords, centroid } = context;
  const obstaclesById = new Map<number, number[]>();
  const addObstacle: AddObstacle = (pointId, direction) => {
    const obstacles = obstaclesById.get(pointId) ?? [];
    obstacles.push(normalizeAngle(direction));
    obstaclesById.set(pointId, obstacles);
  };
  for (const object of figure.objects) addObstacles(object, getCoords, addObstacle);
  addChordObstacles(context, addObstacle);

  return (point) => {
    const obstacles = getAxesObstacles(context, point).concat(obstaclesById.get(point.id) ?? []);
    // The offset puts the labels of points in one horizontal line above that line.
    const outward = getDirection({ x: centroid.x, y: centroid.y + 1 }, point.coords);
    return findWidestGap(obstacles, outward) ?? (figure.axes && point.coords.y <= 0 ? UP : DOWN);
  };
}
