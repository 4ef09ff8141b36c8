import { isOnCircle, type Curve } from '@/lib/figure/curves';
import type { Figure, ObjectOf } from '@/lib/figure/figure';
import { FigureBuilder, HIDDEN_POINT, type PointOptions } from '@/lib/figure/FigureBuilder';

import {
  addCornerMark,
  addPerpendicular,
  addTangents,
  ensurePoint,
  type ToolError,
  type ToolInput,
} from './constructions';
import { hasZeroSizeShape } from './shapeSize';
import { snapToCurve, type SnapTarget } from './snapping';

const DOT: PointOptions = { marker: 'dot' };
const CENTER: PointOptions = { marker: 'dot', label: 'O' };

export const STANDALONE_POINT: PointOptions = { marker: 'dot', isStandalone: true };

interface ToolDefinition {
  /** A polygon takes inputs until it is closed. */
  inputCount: number;
  /** The last input names an existing curve, so it may coincide with the first. */
  picksCurve?: boolean;
  /** Straight lines join the inputs, so an input can snap to make its line parallel to another. */
  joinsInputs?: boolean;
  /** Returns the id of the object to select. */
  build(builder: FigureBuilder, ...inputs: ToolInput[]): number | ToolError;
}

function defineLineTool(
  style: Partial<ObjectOf<'line'>['style']>,
  pointOptions: PointOptions = {},
): ToolDefinition {
  return {
    inputCount: 2,
    joinsInputs: true,
    build(builder, from, to) {
      const fromId = ensurePoint(builder, from.target, pointOptions);
      return builder.addLine([fromId, ensurePoint(builder, to.target, pointOptions)], style);
    },
  };
}

function definePolygonTool(inputCount: number): ToolDefinition {
  return {
    inputCount,
    joinsInputs: true,
    build: (builder, ...inputs) =>
      builder.addPolygon(inputs.map(({ target }) => ensurePoint(builder, target))),
  };
}

/** An input that snapped to something off the circle gives the direction of the end. */
function findArcEnd(circle: Curve, input: ToolInput): SnapTarget {
  const { target, touchPosition, zoom } = input;
  if (target.kind === 'free') return snapToCurve(circle, touchPosition, input);
  return isOnCircle(circle, target.position)
    ? target
    : snapToCurve(circle, target.position, { zoom, isSnapEnabled: false });
}

function defineArcTool(closure: 'open' | 'sector'): ToolDefinition {
  return {
    inputCount: 3,
    build(builder, { target: center }, { target: start }, end) {
      const fromId = ensurePoint(builder, center, CENTER);
      const toId = ensurePoint(builder, start);
      const reference = { type: 'circle', fromId, toId } as const;
      const circle = { reference, from: center.position, to: start.position };
      const endTarget = findArcEnd(circle, end);
      return builder.addArc([fromId, toId, ensurePoint(builder, endTarget)], { closure });
    },
  };
}

const DEFINITIONS = {
  point: {
    inputCount: 1,
    build: (builder, { target }) => ensurePoint(builder, target, STANDALONE_POINT),
  },
  segment: defineLineTool({}),
  line: defineLineTool({ extent: 'line', arrowheads: 'both' }, DOT),
  ray: defineLineTool({ extent: 'ray', arrowheads: 'end' }, DOT),
  arrow: defineLineTool({ arrowheads: 'end' }, HIDDEN_POINT),
  circle: {
    inputCount: 2,
    build(builder, center, rim) {
      const centerId = ensurePoint(builder, center.target, CENTER);
      return builder.addCircle([centerId, ensurePoint(builder, rim.target, HIDDEN_POINT)]);
    },
  },
  ellipse: {
    inputCount: 2,
    build(builder, from, to) {
      const fromId = ensurePoint(builder, from.target, HIDDEN_POINT);
      return builder.addEllipse([fromId, ensurePoint(builder, to.target, HIDDEN_POINT)]);
    },
  },
  triangle: definePolygonTool(3),
  polygon: definePolygonTool(Infinity),
  arc: defineArcTool('open'),
  sector: defineArcTool('sector'),
  angle: { inputCount: 1, build: addCornerMark },
  perpendicular: { inputCount: 2, picksCurve: true, build: addPerpendicular },
  tangent: { inputCount: 2, picksCurve: true, build: addTangents },
} satisfies Record<string, ToolDefinition>;

export type DrawingTool = keyof typeof DEFINITIONS;
export type Tool = DrawingTool | 'select' | 'label';

export const DRAWING_TOOLS: Record<DrawingTool, ToolDefinition> = DEFINITIONS;

export function isDrawingTool(tool: Tool): tool is DrawingTool {
  return tool in DRAWING_TOOLS;
}

/** Draws with `tool`, given all of its inputs. */
export function applyTool(
  figure: Figure,
  tool: DrawingTool,
  inputs: ToolInput[],
): { figure: Figure; objectId: number } | { error: ToolError } {
  const builder = new FigureBuilder(figure);
  const result = DRAWING_TOOLS[tool].build(builder, ...inputs);
  if (typeof result === 'string') return { error: result };
  if (hasZeroSizeShape(builder.figure)) return { error: 'zeroSize' };
  return { figure: builder.figure, objectId: result };
}
