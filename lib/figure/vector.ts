/** A position or offset in figure units. The y axis points down, so angles grow clockwise. */
export interface Vector {
  x: number;
  y: number;
}

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const ORIGIN: Vector = { x: 0, y: 0 };
export const FULL_TURN = 2 * Math.PI;
/** Lengths and angles below this count as zero. */
export const EPSILON = 1e-4;

export function addVectors(first: Vector, second: Vector): Vector {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function scaleVector({ x, y }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor };
}

export function getDistance(from: Vector, to: Vector): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns the angle of the direction from `from` to `to`, in radians. */
export function getDirection(from: Vector, to: Vector): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function offsetPosition({ x, y }: Vector, direction: number, distance: number): Vector {
  return { x: x + distance * Math.cos(direction), y: y + distance * Math.sin(direction) };
}

export function interpolatePosition(from: Vector, to: Vector, ratio: number): Vector {
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

/** Returns the equivalent of `angle` from 0 up to a full turn. */
export function normalizeAngle(angle: number): number {
  return ((angle % FULL_TURN) + FULL_TURN) % FULL_TURN;
}

/** Returns the shorter rotation from one direction to another; a half turn is positive. */
export function getRotation(fromDirection: number, toDirection: number): number {
  const rotation = normalizeAngle(toDirection - fromDirection);
  return rotation > Math.PI + EPSILON ? rotation - FULL_TURN : rotation;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function getCentroid(positions: Vector[]): Vector {
  return scaleVector(positions.reduce(addVectors, ORIGIN), 1 / Math.max(1, positions.length));
}

export function getBounds(positions: Vector[]): Bounds {
  let { x: left, y: top } = positions[0] ?? ORIGIN;
  let [right, bottom] = [left, top];
  for (const { x, y } of positions) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getCenter({ x, y, width, height }: Bounds): Vector {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the item with the smallest score, if that is at most `maxScore`. */
export function findMinimum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
  maxScore = Infinity,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score < bestScore && score <= maxScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}
