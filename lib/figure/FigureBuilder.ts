import type { GraphSource } from './compileGraph';
import { solveConstraint } from './constraints';
import {
  createCoordsLookup,
  EMPTY_FIGURE,
  getCyclicPairs,
  getObjects,
  hasEndpoints,
  replaceObject,
  type Constraint,
  type Figure,
  type FigureObject,
  type ObjectKind,
  type ObjectOf,
  type PointObject,
} from './figure';
import { findUnusedLabel } from './labelText';
import { getDirection, getRotation, type Vector } from './vector';

const RIGHT_ANGLE_TOLERANCE = Math.PI / 360;

type NewObject = { [Kind in ObjectKind]: Omit<ObjectOf<Kind>, 'id'> }[ObjectKind];
type StyleOptions<Kind extends 'point' | 'line' | 'arc' | 'angle'> = Partial<
  ObjectOf<Kind>['style']
>;

type LineOptions = StyleOptions<'line'> & Partial<Pick<ObjectOf<'line'>, 'label' | 'labelOffset'>>;

export interface PointOptions extends StyleOptions<'point'> {
  /** Empty for no label. When omitted or already in use, the next free letter is taken. */
  label?: string;
  isStandalone?: boolean;
}

/** A point that shapes the figure and can be dragged, but does not print. */
export const HIDDEN_POINT: PointOptions = { label: '' };

export function isPointHidden({ label, style }: PointObject): boolean {
  return label === '' && style.marker === 'none';
}

/** Adds objects to a copy of a figure. Each `add` method returns the id of its object. */
export class FigureBuilder {
  constructor(public figure: Figure = EMPTY_FIGURE) {}

  /** A constraint must have a solution. */
  addPoint(location: Vector | Constraint, options: PointOptions = {}): number {
    const { label, isStandalone = false, ...style } = options;
    const constraint = 'type' in location ? location : null;
    const coords =
      'type' in location ? solveConstraint(location, createCoordsLookup(this.figure)) : location;
    if (!coords) throw new Error(`The ${constraint?.type} constraint has no solution`);
    return this.addObject({
      kind: 'point',
      coords,
      constraint,
      isStandalone,
      label: this.chooseLabel(label),
      labelOffset: null,
      style: { marker: 'none', showsCoordinates: false, ...style },
    });
  }

  /** If a line already joins the two points, applies the style to that line instead. */
  addLine(
    pointIds: [number, number],
    { label = '', labelOffset = null, ...style }: LineOptions = {},
  ): number {
    const lines = getObjects(this.figure, 'line');
    const existingLine = lines.find((line) => hasEndpoints(line, pointIds));
    const isDirected = style.extent === 'ray' || style.arrowheads === 'end';
    if (existingLine && (!isDirected || existingLine.pointIds[0] === pointIds[0])) {
      const mergedStyle = { ...existingLine.style, ...style };
      this.figure = replaceObject(this.figure, { ...existingLine, style: mergedStyle });
      return existingLine.id;
    }
    return this.addObject({
      kind: 'line',
      pointIds,
      label,
      labelOffset,
      style: {
        extent: 'segment',
        arrowheads: 'none',
        isDashed: false,
        isThick: false,
        tickCount: 0,
        parallelCount: 0,
        ...style,
      },
    });
  }

  /** Also adds the sides that do not exist yet. */
  addPolygon(pointIds: number[]): number {
    getCyclicPairs(pointIds).forEach((pair) => this.addLine(pair));
    return this.addObject({ kind: 'polygon', pointIds, style: { shading: 'none' } });
  }

  addCircle(pointIds: [centerId: number, rimId: number]): number {
    const style = { isDashed: false, shading: 'none' } as const;
    return this.addObject({ kind: 'circle', pointIds, style });
  }

  addEllipse(pointIds: [number, number], style = { isBackDashed: false }): number {
    return this.addObject({ kind: 'ellipse', pointIds, style });
  }

  /** Takes the shorter way from the start to the end. */
  addArc(
    pointIds: [centerId: number, startId: number, endId: number],
    style: StyleOptions<'arc'> = {},
  ): number {
    const isClockwise = this.measureRotation(pointIds) > 0;
    return this.addObject({
      kind: 'arc',
      pointIds,
      style: { closure: 'open', isClockwise, isDashed: false, shading: 'none', ...style },
    });
  }

  /** A right angle gets the square mark. */
  addAngle(
    pointIds: [vertexId: number, firstArmId: number, secondArmId: number],
    { label = '', ...style }: StyleOptions<'angle'> & { label?: string } = {},
  ): number {
    const deviation = Math.abs(Math.abs(this.measureRotation(pointIds)) - Math.PI / 2);
    const mark = deviation < RIGHT_ANGLE_TOLERANCE ? 'square' : 'arc';
    return this.addObject({
      kind: 'angle',
      pointIds,
      label,
      labelOffset: null,
      style: { mark, isReflex: false, ...style },
    });
  }

  addText(coords: Vector, label: string): number {
    return this.addObject({ kind: 'text', coords, label });
  }

  addGraph(source: GraphSource, label = ''): number {
    const style = { isDashed: false };
    return this.addObject({ kind: 'graph', ...source, label, labelOffset: null, style });
  }

  /** Returns `preferredLabel` if it is empty or unused, and otherwise the next free letter. */
  chooseLabel(preferredLabel?: string): string {
    if (preferredLabel === '') return '';
    const usedLabels = new Set(getObjects(this.figure, 'point').map((point) => point.label));
    return preferredLabel && !usedLabels.has(preferredLabel)
      ? preferredLabel
      : findUnusedLabel(usedLabels);
  }

  private measureRotation([vertexId, firstId, secondId]: [number, number, number]): number {
    const getCoords = createCoordsLookup(this.figure);
    const vertex = getCoords(vertexId);
    return getRotation(
      getDirection(vertex, getCoords(firstId)),
      getDirection(vertex, getCoords(secondId)),
    );
  }

  private addObject(fields: NewObject): number {
    const { objects } = this.figure;
    const object: FigureObject = { ...fields, id: (objects.at(-1)?.id ?? 0) + 1 };
    this.figure = { ...this.figure, objects: [...objects, object] };
    return object.id;
  }
}
