import { DEFAULT_AXES } from './axes';
import { constrainToSegment } from './constraints';
import {
  EMPTY_FIGURE,
  getCyclicPairs,
  GRID_SIZE,
  type Axes,
  type CurveReference,
  type Figure,
} from './figure';
import { FigureBuilder, HIDDEN_POINT, type PointOptions } from './FigureBuilder';
import { SOLID_TEMPLATES, type ShapeTemplate } from './solidTemplates';
import { ORIGIN, type Vector } from './vector';

const SHAPE_TEMPLATES = {
  rightTriangle(builder, addVertex) {
    const [apex, corner, baseEnd] = [addVertex(0, 0), addVertex(0, 9), addVertex(12, 9)];
    builder.addPolygon([apex, corner, baseEnd]);
    builder.addAngle([corner, apex, baseEnd]);
  },
  isoscelesTriangle(builder, addVertex) {
    const [apex, left, right] = [addVertex(4, 0), addVertex(0, 11), addVertex(8, 11)];
    builder.addLine([apex, left], { tickCount: 1 });
    builder.addLine([apex, right], { tickCount: 1 });
    builder.addPolygon([apex, left, right]);
  },
  equilateralTriangle(builder, addVertex) {
    const vertices = [addVertex(6, 11 - 6 * Math.sqrt(3)), addVertex(0, 11), addVertex(12, 11)];
    getCyclicPairs(vertices).forEach((pair) => builder.addLine(pair, { tickCount: 1 }));
    builder.addPolygon(vertices);
  },
  similarTriangles(builder, addVertex) {
    const [apex, left, right] = [addVertex(5, 0), addVertex(0, 10), addVertex(12, 10)];
    builder.addLine([left, right], { parallelCount: 1 });
    builder.addPolygon([apex, left, right]);
    const leftEnd = builder.addPoint(constrainToSegment(apex, left, 0.4));
    const rightEnd = builder.addPoint(constrainToSegment(right, apex, 0.6));
    builder.addLine([leftEnd, rightEnd], { parallelCount: 1 });
  },
  elevationAngles(builder, addVertex) {
    const top = addVertex(0, 7 - 4 * Math.sqrt(3));
    const [foot, farEnd] = [addVertex(0, 7), addVertex(12, 7)];
    builder.addPolygon([top, foot, farEnd]);
    const nearEnd = builder.addPoint(constrainToSegment(foot, farEnd, 1 / 3));
    builder.addLine([top, nearEnd]);
    builder.addAngle([foot, top, farEnd]);
    builder.addAngle([nearEnd, foot, top], { label: '60°' });
    builder.addAngle([farEnd, foot, top], { label: '30°' });
  },
  rectangle(builder, addVertex) {
    const [bottomLeft, bottomRight] = [addVertex(0, 8), addVertex(12, 8)];
    const [topRight, topLeft] = [addVertex(12, 0), addVertex(0, 0)];
    builder.addPolygon([bottomLeft, bottomRight, topRight, topLeft]);
    builder.addAngle([bottomLeft, bottomRight, topLeft]);
  },
  parallelogram(builder, addVertex) {
    const [bottomLeft, bottomRight] = [addVertex(0, 7), addVertex(10, 7)];
    const [topRight, topLeft] = [addVertex(13, 0), addVertex(3, 0)];
    builder.addLine([bottomLeft, bottomRight], { parallelCount: 1 });
    builder.addLine([topLeft, topRight], { parallelCount: 1 });
    builder.addLine([bottomLeft, topLeft], { parallelCount: 2 });
    builder.addLine([bottomRight, topRight], { parallelCount: 2 });
    builder.addPolygon([bottomLeft, bottomRight, topRight, topLeft]);
  },
  circleWithTangents(builder, addVertex) {
    const center = addVertex(4, 4, { label: 'O', marker: 'dot' });
    const rim = addVertex(0, 4, HIDDEN_POINT);
    const external = addVertex(14, 4, { label: 'P' });
    const curve: CurveReference = { type: 'circle', fromId: center, toId: rim };
    builder.addCircle([center, rim]);
    for (const branch of [0, 1]) {
      const contact = builder.addPoint({ type: 'tangency', curve, pointId: external, branch });
      builder.addLine([external, contact]);
      builder.addLine([center, contact], { isDashed: true });
      builder.addAngle([contact, center, external]);
    }
  },
  parallelLines(builder, addVertex) {
    const addFullLine = (fromId: number, toId: number, parallelCount: 0 | 1): CurveReference => {
      builder.addLine([fromId, toId], { extent: 'line', arrowheads: 'both', parallelCount });
      return { type: 'line', fromId, toId };
    };
    const dot: PointOptions = { marker: 'dot' };
    const upper = addFullLine(addVertex(2, 4, dot), addVertex(12, 4, dot), 1);
    const lower = addFullLine(addVertex(2, 9, dot), addVertex(12, 9, dot), 1);
    const curve = addFullLine(addVertex(10, 2, HIDDEN_POINT), addVertex(4, 11, HIDDEN_POINT), 0);
    for (const [label, otherCurve] of Object.entries({ P: upper, Q: lower })) {
      const options = { label, isStandalone: true };
      builder.addPoint({ type: 'intersection', curve, otherCurve, branch: 0 }, options);
    }
  },
  ...SOLID_TEMPLATES,
} satisfies Record<string, ShapeTemplate>;

export const AXES_TEMPLATES = {
  numberLine: { ...DEFAULT_AXES, isNumberLine: true },
  coordinatePlane: DEFAULT_AXES,
} satisfies Record<string, Axes>;

export type TemplateName = keyof typeof SHAPE_TEMPLATES | keyof typeof AXES_TEMPLATES;

export const TEMPLATE_NAMES = Object.keys({
  ...SHAPE_TEMPLATES,
  ...AXES_TEMPLATES,
}) as TemplateName[];

export function isAxesTemplate(name: TemplateName): name is keyof typeof AXES_TEMPLATES {
  return name in AXES_TEMPLATES;
}

/** Adds a template to `figure`. A shape's top left corner is at `origin`. */
export function addTemplate(
  name: TemplateName,
  figure: Figure = EMPTY_FIGURE,
  origin: Vector = ORIGIN,
): Figure {
  if (isAxesTemplate(name)) return { ...figure, axes: AXES_TEMPLATES[name] };
  const builder = new FigureBuilder(figure);
  SHAPE_TEMPLATES[name](builder, (column, row, options) =>
    builder.addPoint({ x: origin.x + column * GRID_SIZE, y: origin.y + row * GRID_SIZE }, options),
  );
  return builder.figure;
}
