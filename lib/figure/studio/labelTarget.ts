import { resolveAngle } from '@/lib/figure/curves';
import { createCoordsLookup, findObject, type Figure } from '@/lib/figure/figure';
import { FigureBuilder } from '@/lib/figure/FigureBuilder';
import { EPSILON, getDirection, getDistance, getRotation, type Vector } from '@/lib/figure/vector';

import { addCornerMark } from './constructions';
import type { Hit } from './hitTesting';
import { ensureSubsegment, findNearestSubsegment } from './subsegments';

const MAX_VERTEX_DISTANCE_DP = 48;

/** The object to label, in a figure to which it may just have been added. */
export interface LabelTarget {
  figure: Figure;
  objectId: number;
}

/** Marks the corner in which `position` is nearer to the bisector than to either arm. */
function findCornerTarget(figure: Figure, position: Vector, zoom: number): LabelTarget | null {
  const builder = new FigureBuilder(figure);
  const markId = addCornerMark(builder, { touchPosition: position, zoom });
  const angle = typeof markId === 'number' ? findObject(builder.figure, markId) : undefined;
  if (angle?.kind !== 'angle') return null;
  const { center, startAngle, sweep } = resolveAngle(angle, createCoordsLookup(builder.figure));
  const deviation = getRotation(startAngle + sweep / 2, getDirection(center, position));
  const isInsideCorner =
    Math.abs(sweep) < Math.PI - EPSILON &&
    Math.abs(deviation) < Math.abs(sweep) / 4 &&
    getDistance(center, position) * zoom <= MAX_VERTEX_DISTANCE_DP;
  return isInsideCorner ? { figure: builder.figure, objectId: angle.id } : null;
}

/** Returns what a tap at `position` labels, or `null` for free text. */
export function findLabelTarget(
  figure: Figure,
  hit: Hit | null,
  position: Vector,
  zoom: number,
): LabelTarget | null {
  const object = hit && findObject(figure, hit.objectId);
  if (!object || !('label' in object)) return findCornerTarget(figure, position, zoom);
  const hitTarget = { figure, objectId: object.id };
  if (object.kind !== 'line' || hit.part === 'label') return hitTarget;

  const subsegment = findNearestSubsegment(figure, object, position);
  const lineTarget = subsegment ? ensureSubsegment(figure, subsegment) : hitTarget;
  return findCornerTarget(figure, position, zoom) ?? lineTarget;
}
