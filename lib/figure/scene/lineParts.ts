import { clamp } from '@/lib/common/numbers';
import { isConstrainedTo } from '@/lib/figure/constraints';
import {
  evaluateCurve,
  getParameterRange,
  projectOntoCurve,
  resolveCurve,
  type Curve,
} from '@/lib/figure/curves';
import {
  getCyclicPairs,
  getObjects,
  hasSide,
  type ObjectOf,
  type PointObject,
} from '@/lib/figure/figure';
import {
  EPSILON,
  findMinimum,
  getCentroid,
  getDirection,
  interpolatePosition,
  offsetPosition,
  type Vector,
} from '@/lib/figure/vector';

import { addLabel, LABEL_GAP_EM, offsetFromLine } from './labelParts';
import type { Scene, SceneContext } from './scene';

const ARROWHEAD_LENGTH_EM = 0.7;
const ARROWHEAD_HALF_ANGLE = 0.36;
const MARK_HALF_WIDTH_EM = 0.36;
const TICK_SPACING_EM = 0.26;
const CHEVRON_SPACING_EM = 0.36;
const CHEVRON_ARM_EM = 0.52;
const CHEVRON_HALF_ANGLE = 0.6;

/** Adds an arrowhead at `tip` and returns where its line must end to keep the tip sharp. */
export function addArrowhead(scene: Scene, tip: Vector, direction: number): Vector {
  const length = ARROWHEAD_LENGTH_EM * scene.em;
  const notch = offsetPosition(tip, direction, -0.75 * length);
  scene.arrowheads.push([
    tip,
    offsetPosition(tip, direction + ARROWHEAD_HALF_ANGLE, -length),
    notch,
    offsetPosition(tip, direction - ARROWHEAD_HALF_ANGLE, -length),
  ]);
  return notch;
}

function listTicks(count: number, center: Vector, direction: number, em: number): Vector[][] {
  return Array.from({ length: count }, (_, index) => {
    const offsetEm = (index - (count - 1) / 2) * TICK_SPACING_EM;
    const crossing = offsetPosition(center, direction, offsetEm * em);
    return [
      offsetPosition(crossing, direction + Math.PI / 2, MARK_HALF_WIDTH_EM * em),
      offsetPosition(crossing, direction - Math.PI / 2, MARK_HALF_WIDTH_EM * em),
    ];
  });
}

function listChevrons(count: number, center: Vector, direction: number, em: number): Vector[][] {
  return Array.from({ length: count }, (_, index) => {
    const offsetEm = (index + 1 - count / 2) * CHEVRON_SPACING_EM;
    const tip = offsetPosition(center, direction, offsetEm * em);
    return [
      offsetPosition(tip, direction + CHEVRON_HALF_ANGLE, -CHEVRON_ARM_EM * em),
      tip,
      offsetPosition(tip, direction - CHEVRON_HALF_ANGLE, -CHEVRON_ARM_EM * em),
    ];
  });
}

/** Returns the middle of the longest part of `curve` that has no point and no ticks on it. */
function findClearPosition(points: PointObject[], curve: Curve, hasTicks: boolean): Vector {
  const parameters = points
    .filter(({ constraint }) => constraint && isConstrainedTo(constraint, curve.reference))
    .map(({ coords }) => clamp(projectOntoCurve(curve, coords), 0, 1))
    .concat(hasTicks ? [0, 0.5, 1] : [0, 1])
    .sort((first, second) => first - second);
  const [start, end] = findMinimum(getCyclicPairs(parameters), ([from, to]) => from - to) ?? [0, 1];
  return evaluateCurve(curve, (start + end) / 2);
}

function addMarks(
  { scene, constrainedPoints }: SceneContext,
  line: ObjectOf<'line'>,
  curve: Curve,
): void {
  const { tickCount, parallelCount } = line.style;
  const direction = getDirection(curve.from, curve.to);
  const paths = listTicks(tickCount, evaluateCurve(curve, 0.5), direction, scene.em);
  if (parallelCount > 0) {
    const center = findClearPosition(constrainedPoints, curve, tickCount > 0);
    paths.push(...listChevrons(parallelCount, center, direction, scene.em));
  }
  for (const path of paths) scene.strokes.push({ objectId: line.id, style: 'thin', path });
}

/** Returns the normal that points out of the line's polygon or solid, or else away from the figure. */
function getOutwardNormal(
  { figure, getCoords, centroid }: SceneContext,
  line: ObjectOf<'line'>,
  middle: Vector,
  direction: number,
): number {
  const shape =
    getObjects(figure, 'polygon').find((polygon) => hasSide(polygon, line)) ??
    getObjects(figure, 'ellipse').find(({ pointIds }) =>
      pointIds.some((pointId) => line.pointIds.includes(pointId)),
    );
  const interior = shape ? getCentroid(shape.pointIds.map(getCoords)) : centroid;
  const upwardNormal = direction + (Math.cos(direction) >= 0 ? -Math.PI / 2 : Math.PI / 2);
  const interiorOffset =
    (interior.x - middle.x) * Math.cos(upwardNormal) +
    (interior.y - middle.y) * Math.sin(upwardNormal);
  return interiorOffset > EPSILON ? upwardNormal + Math.PI : upwardNormal;
}

export function addLineParts(context: SceneContext, line: ObjectOf<'line'>): void {
  const { scene, getCoords } = context;
  const { extent, arrowheads, isDashed, isThick, tickCount, parallelCount } = line.style;
  const [fromId, toId] = line.pointIds;
  const curve = resolveCurve({ type: extent, fromId, toId }, getCoords);
  const direction = getDirection(curve.from, curve.to);
  const [startParameter, endParameter] = getParameterRange(curve);
  const start = evaluateCurve(curve, startParameter);
  const end = evaluateCurve(curve, endParameter);
  const unbrokenStyle = isThick ? 'thick' : 'solid';
  scene.strokes.push({
    objectId: line.id,
    style: isDashed ? 'dashed' : unbrokenStyle,
    path: [
      arrowheads === 'both' ? addArrowhead(scene, start, direction + Math.PI) : start,
      arrowheads === 'none' ? end : addArrowhead(scene, end, direction),
    ],
  });

  const middle = interpolatePosition(curve.from, curve.to, 0.5);
  const hasMarks = tickCount + parallelCount > 0;
  if (hasMarks) addMarks(context, line, curve);
  if (line.label === '') return;
  const normal = getOutwardNormal(context, line, middle, direction);
  const gapEm = LABEL_GAP_EM + (hasMarks ? MARK_HALF_WIDTH_EM / 2 : 0);
  addLabel(context, line, middle, offsetFromLine(normal, gapEm));
}
