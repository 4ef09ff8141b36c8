import { evaluateCurve, includesCurve, projectOntoCurve, resolveCurve, type Curve } from './curves';
import {
  createPointLookup,
  getConstraintCurves,
  getObjects,
  getParentIds,
  type Constraint,
  type CurveReference,
  type Figure,
  type GetCoords,
} from './figure';
import { findTangencyPoints, intersectCurves } from './intersections';
import { getDirection, offsetPosition, type Vector } from './vector';

export function getNormalDirection({ from, to }: Curve): number {
  return getDirection(from, to) + Math.PI / 2;
}

/** `parameter` is 0 at the point `fromId` and 1 at `toId`. */
export function constrainToSegment(fromId: number, toId: number, parameter: number): Constraint {
  return { type: 'onCurve', curve: { type: 'segment', fromId, toId }, parameter };
}

export function isConstrainedTo(constraint: Constraint, curve: CurveReference): boolean {
  return includesCurve(getConstraintCurves(constraint), curve);
}

/** Returns the position that `constraint` gives a point, if it has a solution. */
export function solveConstraint(constraint: Constraint, getCoords: GetCoords): Vector | undefined {
  const curve = resolveCurve(constraint.curve, getCoords);
  switch (constraint.type) {
    case 'onCurve':
      return evaluateCurve(curve, constraint.parameter);
    case 'intersection': {
      const otherCurve = resolveCurve(constraint.otherCurve, getCoords);
      return intersectCurves(curve, otherCurve)[constraint.branch];
    }
    case 'foot':
      return evaluateCurve(curve, projectOntoCurve(curve, getCoords(constraint.pointId)));
    case 'tangency':
      return findTangencyPoints(curve, getCoords(constraint.pointId))[constraint.branch];
    case 'normal': {
      const origin = getCoords(constraint.pointId);
      return offsetPosition(origin, getNormalDirection(curve), constraint.distance);
    }
  }
}

/** Moves each constrained point to its solution. Returns `null` when one has none. */
export function solveFigure(figure: Figure): Figure | null {
  const getPoint = createPointLookup(figure);
  const solutionsById = new Map<number, Vector | undefined>();

  function getCoords(pointId: number): Vector {
    const { constraint, coords } = getPoint(pointId);
    if (constraint && !solutionsById.has(pointId)) {
      solutionsById.set(pointId, solveConstraint(constraint, getCoords));
    }
    return solutionsById.get(pointId) ?? coords;
  }

  const objects = figure.objects.map((object) =>
    object.kind === 'point' && object.constraint
      ? { ...object, coords: getCoords(object.id) }
      : object,
  );
  return [...solutionsById.values()].includes(undefined) ? null : { ...figure, objects };
}

/** Returns `pointIds` and every point that they depend on. */
export function findAncestorIds(figure: Figure, pointIds: number[]): Set<number> {
  const getPoint = createPointLookup(figure);
  const ancestorIds = new Set(pointIds);
  // A set's iterator also visits the items that are added during the loop.
  for (const pointId of ancestorIds) {
    getParentIds(getPoint(pointId)).forEach((parentId) => ancestorIds.add(parentId));
  }
  return ancestorIds;
}

/** Returns `pointIds` and every point that depends on them. */
export function findDescendantIds(figure: Figure, pointIds: number[]): Set<number> {
  const dependents = getObjects(figure, 'point')
    .filter((point) => point.constraint)
    .map((point) => ({ id: point.id, parentIds: getParentIds(point) }));
  const descendantIds = new Set(pointIds);
  for (const pointId of descendantIds) {
    for (const { id, parentIds } of dependents) {
      if (parentIds.includes(pointId)) descendantIds.add(id);
    }
  }
  return descendantIds;
}
