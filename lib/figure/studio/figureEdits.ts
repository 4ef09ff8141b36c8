import { convertToAxisValues, convertToPosition } from '@/lib/figure/axes';
import { solveFigure } from '@/lib/figure/constraints';
import {
  GRID_SIZE,
  type Axes,
  type Constraint,
  type CurveReference,
  type Figure,
  type FigureObject,
  type PointObject,
} from '@/lib/figure/figure';
import { getSceneBounds, type Scene } from '@/lib/figure/scene/scene';
import {
  addTemplate,
  AXES_TEMPLATES,
  isAxesTemplate,
  type TemplateName,
} from '@/lib/figure/templates';

import { roundToGrid } from './viewport';

function mapConstraintIds(constraint: Constraint, mapId: (id: number) => number): Constraint {
  const mapCurve = ({ type, fromId, toId }: CurveReference): CurveReference => ({
    type,
    fromId: mapId(fromId),
    toId: mapId(toId),
  });
  const result = { ...constraint, curve: mapCurve(constraint.curve) };
  if ('otherCurve' in result) result.otherCurve = mapCurve(result.otherCurve);
  if ('pointId' in result) result.pointId = mapId(result.pointId);
  return result;
}

/** Replaces `source` with the point `targetId`, which must not depend on `source`. */
export function mergePoints(figure: Figure, source: PointObject, targetId: number): Figure {
  const mapId = (pointId: number): number => (pointId === source.id ? targetId : pointId);

  function redirectObject(object: FigureObject): FigureObject {
    if ('pointIds' in object) {
      return { ...object, pointIds: object.pointIds.map(mapId) } as typeof object;
    }
    if (object.kind !== 'point') return object;
    if (object.id === targetId) return { ...object, label: object.label || source.label };
    if (!object.constraint) return object;
    return { ...object, constraint: mapConstraintIds(object.constraint, mapId) };
  }

  const objects = figure.objects.filter(({ id }) => id !== source.id).map(redirectObject);
  return { ...figure, objects };
}

/** Sets the axes. Points and text keep their coordinates when the steps change. */
export function setAxes(figure: Figure, axes: Axes): Figure {
  const previousAxes = figure.axes ?? axes;
  const objects = figure.objects.map((object) => {
    if (!('coords' in object)) return object;
    const { xValue, yValue } = convertToAxisValues(previousAxes, object.coords);
    return { ...object, coords: convertToPosition(axes, xValue, yValue) };
  });
  // Stretching one axis can leave a construction on a circle without a solution.
  const releasedObjects = objects.map((object) =>
    object.kind === 'point' ? { ...object, constraint: null } : object,
  );
  return solveFigure({ objects, axes }) ?? { objects: releasedObjects, axes };
}

/** Adds a template to the right of the shapes that `scene` already shows. */
export function insertTemplate(figure: Figure, scene: Scene, name: TemplateName): Figure {
  if (isAxesTemplate(name)) return setAxes(figure, AXES_TEMPLATES[name]);
  const { x, y, width } = getSceneBounds(scene);
  return addTemplate(name, figure, roundToGrid({ x: x + width + 3 * GRID_SIZE, y }, GRID_SIZE));
}
