import { isConstrainedTo } from '@/lib/figure/constraints';
import { getCurveReferences, includesCurve, resolveAngle } from '@/lib/figure/curves';
import {
  AXES_ID,
  createCoordsLookup,
  findObject,
  getObjects,
  getParentIds,
  hasEndpoints,
  hasSide,
  type Figure,
  type FigureObject,
} from '@/lib/figure/figure';

import { hasArm, listArms } from './corners';
import { collectSnapSources } from './snapping';
import { findAddedSubsegments } from './subsegments';

function removeObjects(figure: Figure, removedObjects: FigureObject[]): Figure {
  const removedIds = new Set(removedObjects.map(({ id }) => id));
  return { ...figure, objects: figure.objects.filter(({ id }) => !removedIds.has(id)) };
}

/** Lists the shapes that cannot exist without `target`, or that exist only as part of it. */
function findAttachedShapes(figure: Figure, target: FigureObject): FigureObject[] {
  const otherPolygons = getObjects(figure, 'polygon').filter(({ id }) => id !== target.id);
  switch (target.kind) {
    case 'point':
      return figure.objects.filter(
        (object) => 'pointIds' in object && object.pointIds.includes(target.id),
      );
    case 'line': {
      const lines = getObjects(figure, 'line').filter((line) =>
        hasEndpoints(line, target.pointIds),
      );
      return lines.length > 1 ? [] : otherPolygons.filter((polygon) => hasSide(polygon, target));
    }
    case 'polygon':
      return getObjects(figure, 'line').filter(
        (line) => hasSide(target, line) && !otherPolygons.some((other) => hasSide(other, line)),
      );
    default:
      return [];
  }
}

/** Lists the angle marks that have a line along each arm. */
function findSupportedAngles(figure: Figure): FigureObject[] {
  const getCoords = createCoordsLookup(figure);
  const { curves } = collectSnapSources(figure);
  return getObjects(figure, 'angle').filter((angle) => {
    const { center, startAngle, sweep } = resolveAngle(angle, getCoords);
    const arms = listArms(curves, center);
    return hasArm(arms, startAngle) && hasArm(arms, startAngle + sweep);
  });
}

function findUnusedPoints(figure: Figure): FigureObject[] {
  const usedIds = new Set(
    figure.objects.flatMap((object) => ('pointIds' in object ? object.pointIds : [])),
  );
  return getObjects(figure, 'point').filter(
    ({ id, isStandalone }) => !isStandalone && !usedIds.has(id),
  );
}

/** Frees each point whose constraint used a point or curve that only `original` has. */
function releaseConstraints(figure: Figure, original: Figure): Figure {
  const removedObjects = removeObjects(original, figure.objects).objects;
  const removedCurves = removedObjects.flatMap(getCurveReferences);
  const remainingCurves = figure.objects.flatMap(getCurveReferences);
  const lostCurves = removedCurves.filter((curve) => !includesCurve(remainingCurves, curve));

  const objects = figure.objects.map((object) => {
    if (object.kind !== 'point' || !object.constraint) return object;
    const { constraint } = object;
    const isBroken =
      removedObjects.some(({ id }) => getParentIds(object).includes(id)) ||
      lostCurves.some((curve) => isConstrainedTo(constraint, curve));
    return isBroken ? { ...object, constraint: null } : object;
  });
  return { ...figure, objects };
}

/** Deletes an object, or the axes, with whatever has no meaning without it. */
export function deleteObject(figure: Figure, objectId: number): Figure {
  if (objectId === AXES_ID) {
    return { ...removeObjects(figure, getObjects(figure, 'graph')), axes: null };
  }
  const target = findObject(figure, objectId);
  if (!target) return figure;

  const shapes = [target, ...findAttachedShapes(figure, target)];
  const subsegments = shapes.flatMap((shape) =>
    shape.kind === 'line' ? findAddedSubsegments(figure, shape) : [],
  );
  const withoutShapes = removeObjects(figure, [...shapes, ...subsegments]);
  const remainingAngles = findSupportedAngles(withoutShapes);
  const lostAngles = findSupportedAngles(figure).filter(
    (angle) => !remainingAngles.includes(angle),
  );
  const withoutAngles = removeObjects(withoutShapes, lostAngles);
  return releaseConstraints(removeObjects(withoutAngles, findUnusedPoints(withoutAngles)), figure);
}
