import { resolveArc } from '@/lib/figure/curves';
import {
  createCoordsLookup,
  type Figure,
  type FigureObject,
  type GetCoords,
} from '@/lib/figure/figure';
import { getSignedArea } from '@/lib/figure/polygons';
import { getDistance, getRotation, type Vector } from '@/lib/figure/vector';

const MIN_LENGTH = 1;

/** Tests corners rather than the area, which is also zero for a symmetric bow tie. */
function areCollinear(vertices: Vector[]): boolean {
  return vertices.every(
    (_, index) => Math.abs(getSignedArea(vertices.slice(index, index + 3))) < MIN_LENGTH ** 2,
  );
}

function isZeroSize(object: FigureObject, getCoords: GetCoords): boolean {
  switch (object.kind) {
    case 'line':
    case 'circle':
    case 'ellipse':
      return getDistance(getCoords(object.pointIds[0]), getCoords(object.pointIds[1])) < MIN_LENGTH;
    case 'polygon':
      return areCollinear(object.pointIds.map(getCoords));
    case 'arc': {
      const { radius, sweep } = resolveArc(object, getCoords);
      return radius * Math.abs(getRotation(0, sweep)) < MIN_LENGTH;
    }
    default:
      return false;
  }
}

export function hasZeroSizeShape(figure: Figure): boolean {
  const getCoords = createCoordsLookup(figure);
  return figure.objects.some((object) => isZeroSize(object, getCoords));
}
