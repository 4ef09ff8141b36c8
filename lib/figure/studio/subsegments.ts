/** A point D on side BC divides it into BD and DC, which take lengths and ticks of their own. */
import { getDistanceToSegment } from '@/lib/figure/curves';
import {
  createCoordsLookup,
  getCyclicPairs,
  getObjects,
  hasEndpoints,
  type Figure,
  type ObjectOf,
} from '@/lib/figure/figure';
import { FigureBuilder, isPointHidden } from '@/lib/figure/FigureBuilder';
import { EPSILON, findMinimum, getDistance, type Vector } from '@/lib/figure/vector';

type Line = ObjectOf<'line'>;
export type EndpointIds = Line['pointIds'];

/** Lists the ends of `line` and the visible points between them, in order along it. */
function listPointIdsAlong(figure: Figure, { pointIds }: Line): number[] {
  const getCoords = createCoordsLookup(figure);
  const [from, to] = [getCoords(pointIds[0]), getCoords(pointIds[1])];
  return getObjects(figure, 'point')
    .filter((point) => pointIds.includes(point.id) || !isPointHidden(point))
    .filter(({ coords }) => getDistanceToSegment(from, to, coords) < EPSILON)
    .sort((first, second) => getDistance(from, first.coords) - getDistance(from, second.coords))
    .map(({ id }) => id);
}

/** Empty for an undivided line, and for a dashed one, whose gaps a subsegment would fill. */
export function listSubsegments(figure: Figure, line: Line): EndpointIds[] {
  const pointIds = listPointIdsAlong(figure, line);
  return pointIds.length > 2 && !line.style.isDashed ? getCyclicPairs(pointIds).slice(0, -1) : [];
}

export function findNearestSubsegment(
  figure: Figure,
  line: Line,
  position: Vector,
): EndpointIds | undefined {
  const getCoords = createCoordsLookup(figure);
  return findMinimum(listSubsegments(figure, line), ([fromId, toId]) =>
    getDistanceToSegment(getCoords(fromId), getCoords(toId), position),
  );
}

/** Adds a segment between `endpointIds` unless there is one. Returns its id with the figure. */
export function ensureSubsegment(
  figure: Figure,
  endpointIds: EndpointIds,
): { figure: Figure; objectId: number } {
  const builder = new FigureBuilder(figure);
  const objectId = builder.addLine(endpointIds);
  return { figure: builder.figure, objectId };
}

/** Lists the segments that were added on top of part of `line`. */
export function findAddedSubsegments(figure: Figure, line: Line): Line[] {
  const pointIds = listPointIdsAlong(figure, line);
  return getObjects(figure, 'line').filter(
    (other) =>
      other.id > line.id &&
      other.style.extent === 'segment' &&
      !hasEndpoints(line, other.pointIds) &&
      other.pointIds.every((pointId) => pointIds.includes(pointId)),
  );
}
