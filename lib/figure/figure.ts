/** A figure as stored. Shapes refer to their points by id, so shapes that meet share a point. */
import { z } from 'zod';

import { EPSILON, getDistance, type Vector } from './vector';

/** The grid spacing in figure units, and the length of one step on the axes. */
export const GRID_SIZE = 20;
export const MAX_LABEL_LENGTH = 40;

/** `white` clears the shading of the shapes around it. */
export const SHADINGS = ['none', 'hatch', 'crossHatch', 'white'] as const;
export const POINT_MARKERS = ['none', 'dot', 'hollow'] as const;
export const LINE_EXTENTS = ['segment', 'ray', 'line'] as const;
export const ARROWHEADS = ['none', 'end', 'both'] as const;
export const ARC_CLOSURES = ['open', 'sector', 'chord'] as const;
export const ANGLE_MARKS = ['arc', 'doubleArc', 'tripleArc', 'square'] as const;
export const MARK_COUNTS = [0, 1, 2, 3] as const;

const id = z.number();
const vectorSchema = z.object({ x: z.number(), y: z.number() });
const shading = z.enum(SHADINGS);
const isDashed = z.boolean();

/** A circle is centred on `fromId` and passes through `toId`. */
const curve = z.object({ type: z.enum([...LINE_EXTENTS, 'circle']), fromId: id, toId: id });

/** `branch` selects one of two solutions. */
const constraintSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('onCurve'), curve, parameter: z.number() }),
  z.object({ type: z.literal('intersection'), curve, otherCurve: curve, branch: z.number() }),
  z.object({ type: z.literal('foot'), curve, pointId: id }),
  z.object({ type: z.literal('tangency'), curve, pointId: id, branch: z.number() }),
  z.object({ type: z.literal('normal'), curve, pointId: id, distance: z.number() }),
]);

/** `labelOffset` is in em from the label's anchor; `null` positions the label automatically. */
const labelFields = { label: z.string(), labelOffset: vectorSchema.nullable() };

const objectSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('point'),
    id,
    coords: vectorSchema,
    constraint: constraintSchema.nullable(),
    /** A standalone point outlives the shapes that use it. */
    isStandalone: z.boolean(),
    ...labelFields,
    style: z.object({ marker: z.enum(POINT_MARKERS), showsCoordinates: z.boolean() }),
  }),
  z.object({
    kind: z.literal('line'),
    id,
    pointIds: z.tuple([id, id]),
    ...labelFields,
    style: z.object({
      extent: z.enum(LINE_EXTENTS),
      arrowheads: z.enum(ARROWHEADS),
      isDashed,
      /** For an interval on a number line. */
      isThick: z.boolean(),
      tickCount: z.literal(MARK_COUNTS),
      parallelCount: z.literal(MARK_COUNTS),
    }),
  }),
  /** The interior only: each side is a `line` with its own marks and label. */
  z.object({
    kind: z.literal('polygon'),
    id,
    pointIds: z.array(id).min(3),
    style: z.object({ shading }),
  }),
  z.object({
    kind: z.literal('circle'),
    id,
    /** The centre and a point on the circumference. */
    pointIds: z.tuple([id, id]),
    style: z.object({ isDashed, shading }),
  }),
  /** A circle seen at a slant, as on a cylinder or a cone. */
  z.object({
    kind: z.literal('ellipse'),
    id,
    /** The ends of the major axis. */
    pointIds: z.tuple([id, id]),
    style: z.object({ isBackDashed: z.boolean() }),
  }),
  z.object({
    kind: z.literal('arc'),
    id,
    /** The centre, the start and the end. */
    pointIds: z.tuple([id, id, id]),
    style: z.object({ closure: z.enum(ARC_CLOSURES), isClockwise: z.boolean(), isDashed, shading }),
  }),
  z.object({
    kind: z.literal('angle'),
    id,
    /** The vertex, then a point on each arm. */
    pointIds: z.tuple([id, id, id]),
    ...labelFields,
    style: z.object({ mark: z.enum(ANGLE_MARKS), isReflex: z.boolean() }),
  }),
  z.object({ kind: z.literal('text'), id, coords: vectorSchema, label: z.string() }),
  z.object({
    kind: z.literal('graph'),
    id,
    expression: z.string(),
    angleMode: z.enum(['deg', 'rad']),
    ...labelFields,
    style: z.object({ isDashed }),
  }),
]);

const axesSchema = z.object({
  xMin: z.number(),
  xMax: z.number(),
  yMin: z.number(),
  yMax: z.number(),
  step: z.number().positive(),
  yStep: z.number().positive(),
  /** A number line has no y axis and no grid. */
  isNumberLine: z.boolean(),
  showsGrid: z.boolean(),
  showsNumbers: z.boolean(),
});

export type FigureObject = z.infer<typeof objectSchema>;
export type ObjectKind = FigureObject['kind'];
export type ObjectOf<Kind extends ObjectKind> = Extract<FigureObject, { kind: Kind }>;
export type PointObject = ObjectOf<'point'>;
export type CurveReference = z.infer<typeof curve>;
export type Constraint = z.infer<typeof constraintSchema>;
export type Shading = z.infer<typeof shading>;
export type Axes = z.infer<typeof axesSchema>;

export interface Figure {
  objects: FigureObject[];
  axes: Axes | null;
}

/** Identifies the axes wherever an object id is expected. Object ids start at 1. */
export const AXES_ID = 0;
export const EMPTY_FIGURE: Figure = { objects: [], axes: null };

export const figureSchema: z.ZodType<Figure> = z
  .object({ objects: z.array(objectSchema), axes: axesSchema.nullable() })
  .refine((figure) => {
    const pointIds = new Set(getObjects(figure, 'point').map((point) => point.id));
    return figure.objects.flatMap(getParentIds).every((parentId) => pointIds.has(parentId));
  }, 'An object refers to a point that does not exist');

export function isFigureEmpty({ objects, axes }: Figure): boolean {
  return objects.length === 0 && axes === null;
}

export function getObjects<Kind extends ObjectKind>(figure: Figure, kind: Kind): ObjectOf<Kind>[] {
  return figure.objects.filter((object): object is ObjectOf<Kind> => object.kind === kind);
}

export function findObject(figure: Figure, objectId: number | null): FigureObject | undefined {
  return figure.objects.find((object) => object.id === objectId);
}

export function findPointAt(figure: Figure, position: Vector): PointObject | undefined {
  return getObjects(figure, 'point').find(({ coords }) => getDistance(coords, position) < EPSILON);
}

export function replaceObject(figure: Figure, replacement: FigureObject): Figure {
  return {
    ...figure,
    objects: figure.objects.map((object) => (object.id === replacement.id ? replacement : object)),
  };
}

export function getConstraintCurves(constraint: Constraint): CurveReference[] {
  return 'otherCurve' in constraint
    ? [constraint.curve, constraint.otherCurve]
    : [constraint.curve];
}

/** Returns the ids of the points that determine where `object` is. */
export function getParentIds(object: FigureObject): number[] {
  if ('pointIds' in object) return object.pointIds;
  if (object.kind !== 'point' || !object.constraint) return [];
  const { constraint } = object;
  const curveIds = getConstraintCurves(constraint).flatMap(({ fromId, toId }) => [fromId, toId]);
  return 'pointId' in constraint ? [...curveIds, constraint.pointId] : curveIds;
}

export type GetPoint = (pointId: number) => PointObject;
export type GetCoords = (pointId: number) => Vector;

export function createPointLookup(figure: Figure): GetPoint {
  const pointsById = new Map<number, PointObject>();
  for (const object of figure.objects) {
    if (object.kind === 'point') pointsById.set(object.id, object);
  }
  return (pointId) => {
    const point = pointsById.get(pointId);
    if (!point) throw new Error(`The figure has no point with id ${pointId}`);
    return point;
  };
}

export function createCoordsLookup(figure: Figure): GetCoords {
  const getPoint = createPointLookup(figure);
  return (pointId) => getPoint(pointId).coords;
}

/** Returns each pair of adjacent items, including the last with the first. */
export function getCyclicPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.map((item, index) => [item, items[(index + 1) % items.length] ?? item]);
}

export function hasEndpoints(line: ObjectOf<'line'>, pointIds: [number, number]): boolean {
  return pointIds.every((pointId) => line.pointIds.includes(pointId));
}

/** Returns the other end of each line that ends at the point `pointId`. */
export function listAdjacentPointIds(figure: Figure, pointId: number): number[] {
  return getObjects(figure, 'line')
    .filter(({ pointIds }) => pointIds.includes(pointId))
    .map(({ pointIds: [fromId, toId] }) => (fromId === pointId ? toId : fromId));
}

export function hasSide(polygon: ObjectOf<'polygon'>, line: ObjectOf<'line'>): boolean {
  return (
    polygon.pointIds.includes(line.pointIds[0]) &&
    getCyclicPairs(polygon.pointIds).some((pair) => hasEndpoints(line, pair))
  );
}
