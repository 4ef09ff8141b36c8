/** Solids in the oblique view of a textbook: hidden edges are dashed, and corners have no letters. */
import { constrainToSegment } from './constraints';
import { getCyclicPairs, GRID_SIZE } from './figure';
import { HIDDEN_POINT, type FigureBuilder, type PointOptions } from './FigureBuilder';

/** Adds a free point at a column and row of the grid. */
type AddVertex = (column: number, row: number, options?: PointOptions) => number;
export type ShapeTemplate = (builder: FigureBuilder, addVertex: AddVertex) => void;

/** The point ids at the ends of an edge that runs into the page. */
interface DepthEdge {
  front: number;
  back: number;
  isDashed: boolean;
}

const DIAMETER_COLUMN_COUNT = 10;
/** Above the radius, where a long label covers only the dashed back of the face. */
const RADIUS_LABEL_OFFSET_EM = { x: -0.15, y: -0.62 };

/** Returns the left and right ends of a circular face. */
function addDiameter(addVertex: AddVertex, row: number): [number, number] {
  return [addVertex(0, row, HIDDEN_POINT), addVertex(DIAMETER_COLUMN_COUNT, row, HIDDEN_POINT)];
}

/** Returns the centre. */
function addRadius(builder: FigureBuilder, [fromId, toId]: [number, number]): number {
  const center = builder.addPoint(constrainToSegment(fromId, toId, 0.5), {
    label: '',
    marker: 'dot',
  });
  builder.addLine([center, toId], {
    isDashed: true,
    label: 'r',
    labelOffset: RADIUS_LABEL_OFFSET_EM,
  });
  return center;
}

export const SOLID_TEMPLATES = {
  cuboid(builder, addVertex) {
    const addDepthEdge = (column: number, row: number, label = '', isDashed = false): DepthEdge => {
      const front = addVertex(column, row, HIDDEN_POINT);
      const back = addVertex(column + 3, row - 3, HIDDEN_POINT);
      builder.addLine([front, back], { label, isDashed });
      return { front, back, isDashed };
    };
    const [topLeft, topRight] = [addDepthEdge(0, 3), addDepthEdge(10, 3)];
    const [bottomRight, bottomLeft] = [addDepthEdge(10, 9, 'b'), addDepthEdge(0, 9, '', true)];
    builder.addLine([bottomLeft.front, bottomRight.front], { label: 'l' });
    builder.addLine([topRight.back, bottomRight.back], { label: 'h' });
    for (const [from, to] of getCyclicPairs([topLeft, topRight, bottomRight, bottomLeft])) {
      builder.addLine([from.front, to.front]);
      builder.addLine([from.back, to.back], { isDashed: from.isDashed || to.isDashed });
    }
  },
  cylinder(builder, addVertex) {
    const [top, base] = [addDiameter(addVertex, 2), addDiameter(addVertex, 12)];
    builder.addEllipse(top);
    builder.addEllipse(base, { isBackDashed: true });
    builder.addLine([top[0], base[0]]);
    builder.addLine([top[1], base[1]], { label: 'h' });
    addRadius(builder, base);
  },
  cone(builder, addVertex) {
    const [left, right] = addDiameter(addVertex, 11);
    builder.addEllipse([left, right], { isBackDashed: true });
    const pointId = addRadius(builder, [left, right]);
    const curve = { type: 'segment', fromId: right, toId: left } as const;
    const distance = 11 * GRID_SIZE;
    const apex = builder.addPoint({ type: 'normal', curve, pointId, distance }, HIDDEN_POINT);
    builder.addLine([apex, left]);
    builder.addLine([apex, right], { label: 'l' });
    builder.addLine([apex, pointId], { isDashed: true, label: 'h' });
  },
  hemisphere(builder, addVertex) {
    const [left, right] = addDiameter(addVertex, 2);
    builder.addEllipse([left, right]);
    builder.addArc([addRadius(builder, [left, right]), right, left], { isClockwise: true });
  },
} satisfies Record<string, ShapeTemplate>;
