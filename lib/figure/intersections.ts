import { evaluateCurve, isCircle, projectOntoCurve, type Curve } from './curves';
import { EPSILON, getDirection, getDistance, offsetPosition, type Vector } from './vector';

function intersectLines(first: Curve, second: Curve): Vector[] {
  const firstDirection = getDirection(first.from, first.to);
  const secondDirection = getDirection(second.from, second.to);
  const sine = Math.sin(secondDirection - firstDirection);
  if (Math.abs(sine) < EPSILON) return [];
  const separation =
    (second.from.x - first.from.x) * Math.sin(secondDirection) -
    (second.from.y - first.from.y) * Math.cos(secondDirection);
  return [offsetPosition(first.from, firstDirection, separation / sine)];
}

function intersectLineAndCircle(line: Curve, circle: Curve): Vector[] {
  const radius = getDistance(circle.from, circle.to);
  const foot = evaluateCurve(line, projectOntoCurve(line, circle.from));
  const distance = getDistance(foot, circle.from);
  if (distance > radius + EPSILON) return [];
  const halfChord = Math.sqrt(Math.max(0, radius ** 2 - distance ** 2));
  const direction = getDirection(line.from, line.to);
  return [offsetPosition(foot, direction, -halfChord), offsetPosition(foot, direction, halfChord)];
}

/** Returns both points of `circle` whose radius makes an angle of `cosine` with `target`. */
function findSymmetricPoints(circle: Curve, target: Vector, cosine: number): Vector[] {
  if (!(Math.abs(cosine) <= 1 + EPSILON)) return [];
  const angle = Math.acos(Math.sign(cosine) * Math.min(1, Math.abs(cosine)));
  const direction = getDirection(circle.from, target);
  return [evaluateCurve(circle, direction - angle), evaluateCurve(circle, direction + angle)];
}

function intersectCircles(first: Curve, second: Curve): Vector[] {
  const firstRadius = getDistance(first.from, first.to);
  const secondRadius = getDistance(second.from, second.to);
  const distance = getDistance(first.from, second.from);
  if (distance < EPSILON) return [];
  const cosine =
    (firstRadius ** 2 + distance ** 2 - secondRadius ** 2) / (2 * firstRadius * distance);
  return findSymmetricPoints(first, second.from, cosine);
}

/** Takes straight curves as infinite. The order of two solutions is stable while points move. */
export function intersectCurves(first: Curve, second: Curve): Vector[] {
  if (isCircle(first)) {
    return isCircle(second)
      ? intersectCircles(first, second)
      : intersectLineAndCircle(second, first);
  }
  return isCircle(second) ? intersectLineAndCircle(first, second) : intersectLines(first, second);
}

/** Returns where the tangents from `position` touch `circle`, or nothing unless it is outside. */
export function findTangencyPoints(circle: Curve, position: Vector): Vector[] {
  const cosine = getDistance(circle.from, circle.to) / getDistance(circle.from, position);
  return cosine < 1 - EPSILON ? findSymmetricPoints(circle, position, cosine) : [];
}
