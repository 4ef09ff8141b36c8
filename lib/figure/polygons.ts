import { getCyclicPairs } from './figure';
import type { Vector } from './vector';

/** Positive when `vertices` run clockwise. */
export function getSignedArea(vertices: Vector[]): number {
  const edges = getCyclicPairs(vertices);
  return edges.reduce((sum, [from, to]) => sum + from.x * to.y - to.x * from.y, 0) / 2;
}

export function containsPosition(vertices: Vector[], { x, y }: Vector): boolean {
  const crossings = getCyclicPairs(vertices).filter(
    ([from, to]) =>
      from.y > y !== to.y > y && x < from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y),
  );
  return crossings.length % 2 === 1;
}
