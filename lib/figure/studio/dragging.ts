import {
  findAncestorIds,
  findDescendantIds,
  getNormalDirection,
  solveFigure,
} from '@/lib/figure/constraints';
import { resolveCurve } from '@/lib/figure/curves';
import {
  createCoordsLookup,
  createPointLookup,
  findObject,
  getObjects,
  getParentIds,
  listAdjacentPointIds,
  replaceObject,
  type Figure,
  type FigureObject,
  type PointObject,
} from '@/lib/figure/figure';
import { isPointHidden } from '@/lib/figure/FigureBuilder';
import type { Scene } from '@/lib/figure/scene/scene';
import { addVectors, scaleVector, subtractVectors, type Vector } from '@/lib/figure/vector';

import { mergePoints } from './figureEdits';
import type { Hit } from './hitTesting';
import { hasZeroSizeShape } from './shapeSize';
import {
  collectSnapSources,
  findSnapTarget,
  snapToCurve,
  snapToGrid,
  type SnapOptions,
  type SnapTarget,
} from './snapping';

export interface DragResult {
  figure: Figure;
  snapTarget?: SnapTarget;
}

/** Takes the total offset of a drag. Returns `null` where the figure would not be valid. */
export type DragStep = (offset: Vector) => DragResult | null;

/** A drag step before the constraints are solved. */
type Move = (offset: Vector) => DragResult;

function translateObjects(figure: Figure, objectIds: Set<number>, offset: Vector): Figure {
  const objects = figure.objects.map((object) =>
    objectIds.has(object.id) && 'coords' in object
      ? { ...object, coords: addVectors(object.coords, offset) }
      : object,
  );
  return { ...figure, objects };
}

/** The hidden radius handles of the circles around `center`, which follow it. */
function findRadiusHandleIds(figure: Figure, center: PointObject): Set<number> {
  const getPoint = createPointLookup(figure);
  const handles = getObjects(figure, 'circle')
    .filter(({ pointIds }) => pointIds[0] === center.id)
    .map(({ pointIds }) => getPoint(pointIds[1]))
    .filter((handle) => isPointHidden(handle) && !handle.constraint);
  return new Set(handles.map(({ id }) => id));
}

/** A free point joins what it is dropped on; a point on a curve slides along that curve. */
function createPointMove(figure: Figure, point: PointObject, options: SnapOptions): Move {
  const handleIds = findRadiusHandleIds(figure, point);
  const getCoords = createCoordsLookup(figure);
  const movingIds = findDescendantIds(figure, [point.id, ...handleIds]);
  const anchors = listAdjacentPointIds(figure, point.id)
    .filter((pointId) => !movingIds.has(pointId))
    .map(getCoords);
  const sources = { ...collectSnapSources(figure, movingIds), anchors };
  const curve = point.constraint && resolveCurve(point.constraint.curve, getCoords);

  return (offset) => {
    const position = addVectors(point.coords, offset);
    const snapTarget = curve
      ? snapToCurve(curve, position, options, sources)
      : findSnapTarget(sources, position, options);
    const coords = snapTarget.position;
    const moved = translateObjects(figure, handleIds, subtractVectors(coords, point.coords));
    if (snapTarget.kind === 'point') {
      return { figure: mergePoints(moved, point, snapTarget.pointId), snapTarget };
    }
    const constraint = snapTarget.kind === 'free' ? null : snapTarget.constraint;
    return { figure: replaceObject(moved, { ...point, coords, constraint }), snapTarget };
  };
}

/** Moves every point that `object` is built from, which keeps its shape. */
function createTranslation(figure: Figure, object: FigureObject, options: SnapOptions): Move {
  const pointIds = findAncestorIds(figure, getParentIds(object));
  return (offset) => ({ figure: translateObjects(figure, pointIds, snapToGrid(offset, options)) });
}

function createObjectMove(figure: Figure, object: FigureObject, options: SnapOptions): Move {
  if (object.kind !== 'point') return createTranslation(figure, object, options);
  const { constraint } = object;
  if (!constraint || constraint.type === 'onCurve') return createPointMove(figure, object, options);
  if (constraint.type !== 'normal') return createTranslation(figure, object, options);

  const normal = getNormalDirection(resolveCurve(constraint.curve, createCoordsLookup(figure)));
  return (offset) => {
    const { x, y } = snapToGrid(offset, options);
    const distance = constraint.distance + x * Math.cos(normal) + y * Math.sin(normal);
    return {
      figure: replaceObject(figure, { ...object, constraint: { ...constraint, distance } }),
    };
  };
}

function createLabelMove(figure: Figure, scene: Scene, object: FigureObject): Move | null {
  if (object.kind === 'text') {
    return (offset) => ({ figure: translateObjects(figure, new Set([object.id]), offset) });
  }
  const label = scene.labels.find(({ objectId }) => objectId === object.id);
  if (!label || !('labelOffset' in object)) return null;
  const initialOffset = subtractVectors(label.center, label.anchor);
  return (offset) => {
    const labelOffset = scaleVector(addVectors(initialOffset, offset), 1 / label.fontSize);
    return { figure: replaceObject(figure, { ...object, labelOffset }) };
  };
}

/** False for the objects of which only a label can be moved. */
export function isShapeMovable({ kind }: FigureObject): boolean {
  return kind !== 'angle' && kind !== 'graph' && kind !== 'text';
}

/** Prepares a drag of `hit`. Returns `null` when it cannot be moved. */
export function createDragStep(
  figure: Figure,
  scene: Scene,
  hit: Hit,
  options: SnapOptions,
): DragStep | null {
  const object = findObject(figure, hit.objectId);
  if (!object) return null;
  const move =
    hit.part === 'object' && isShapeMovable(object)
      ? createObjectMove(figure, object, options)
      : createLabelMove(figure, scene, object);
  if (!move) return null;

  return (offset) => {
    const result = move(offset);
    const solvedFigure = solveFigure(result.figure);
    if (!solvedFigure || hasZeroSizeShape(solvedFigure)) return null;
    return { ...result, figure: solvedFigure };
  };
}
