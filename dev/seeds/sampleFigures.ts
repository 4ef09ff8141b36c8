import { convertToPosition, DEFAULT_AXES } from '@/lib/figure/axes';
import { getObjects, type Figure } from '@/lib/figure/figure';
import { FigureBuilder, HIDDEN_POINT, type PointOptions } from '@/lib/figure/FigureBuilder';
import { addTemplate, AXES_TEMPLATES } from '@/lib/figure/templates';
import type { FigureNode } from '@/lib/richText/types';
import type { Transaction } from '@/lib/storage/database';
import { writeFigure } from '@/lib/storage/figureRepository';

const PLOTTED_POINT: PointOptions = { marker: 'dot', isStandalone: true };

function createNode(figureId: string, widthPt: number, heightPt: number): FigureNode {
  return { type: 'figure', attrs: { figureId, widthPt, heightPt, wrap: 'inline' } };
}

/** The nodes of the figures that `writeSampleFigures` stores. */
export const SAMPLE_FIGURES = {
  /** Tower AB, with the right angle at B, 30° at C and BC = 12 m. */
  rightTriangle: createNode('right-triangle', 170, 118),
  /** AB = 13 cm and AC = 15 cm, with the altitude AD. */
  triangleWithAltitude: createNode('triangle-with-altitude', 150, 140),
  /** Tangents PA and PB to a circle with centre O, and angle APB = 50°. */
  tangents: createNode('tangents', 190, 124),
  /** Sector AOB of 60° in a circle of radius 21 cm. */
  shadedSector: createNode('shaded-sector', 150, 144),
  /** AB ∥ CD, cut at P and Q, with angle APQ = 55° and angle PQD = x. */
  parallelLines: createNode('parallel-lines', 170, 151),
  /** y = p(x) = x² − 2x − 3, with its zeroes at A and B. */
  parabola: createNode('parabola', 200, 244),
  /** From −5 to 5, with P at −3 and Q at 2.5. */
  numberLine: createNode('number-line', 260, 38),
  /** With its radius r, height h and slant height l. */
  cone: createNode('cone', 110, 137),
};

/** Marks the angle named by three point labels, such as `APB`. */
function markAngle(builder: FigureBuilder, angleName: string, label: string): void {
  const findPointId = (index: number): number => {
    const point = getObjects(builder.figure, 'point').find(
      (candidate) => candidate.label === angleName[index],
    );
    if (!point) throw new Error(`The figure has no point "${angleName[index]}"`);
    return point.id;
  };
  builder.addAngle([findPointId(1), findPointId(0), findPointId(2)], { label });
}

const FIGURE_FACTORIES: Record<keyof typeof SAMPLE_FIGURES, () => Figure> = {
  rightTriangle() {
    const builder = new FigureBuilder();
    const top = builder.addPoint({ x: 0, y: 0 });
    const foot = builder.addPoint({ x: 0, y: 140 });
    const observer = builder.addPoint({ x: 240, y: 140 });
    builder.addLine([foot, observer], { label: '12 m' });
    builder.addPolygon([top, foot, observer]);
    markAngle(builder, 'ABC', '');
    markAngle(builder, 'ACB', '30°');
    return builder.figure;
  },
  triangleWithAltitude() {
    const builder = new FigureBuilder();
    const apex = builder.addPoint({ x: 100, y: 0 });
    const left = builder.addPoint({ x: 0, y: 240 });
    const right = builder.addPoint({ x: 280, y: 240 });
    builder.addLine([apex, left], { label: '13 cm' });
    builder.addLine([right, apex], { label: '15 cm' });
    builder.addPolygon([apex, left, right]);
    const curve = { type: 'segment', fromId: left, toId: right } as const;
    const foot = builder.addPoint({ type: 'foot', curve, pointId: apex });
    builder.addLine([apex, foot], { isDashed: true });
    markAngle(builder, 'ADC', '');
    return builder.figure;
  },
  tangents() {
    const builder = new FigureBuilder(addTemplate('circleWithTangents'));
    markAngle(builder, 'APB', '50°');
    return builder.figure;
  },
  shadedSector() {
    const builder = new FigureBuilder();
    const center = builder.addPoint({ x: 120, y: 120 }, { label: 'O', marker: 'dot' });
    const rim = builder.addPoint({ x: 0, y: 120 }, HIDDEN_POINT);
    const curve = { type: 'circle', fromId: center, toId: rim } as const;
    builder.addCircle([center, rim]);
    const start = builder.addPoint({ type: 'onCurve', curve, parameter: 0 });
    const end = builder.addPoint({ type: 'onCurve', curve, parameter: -Math.PI / 3 });
    builder.addArc([center, start, end], { closure: 'sector', shading: 'hatch' });
    markAngle(builder, 'AOB', '60°');
    builder.addText({ x: 180, y: 138 }, '21 cm');
    return builder.figure;
  },
  parallelLines() {
    const builder = new FigureBuilder(addTemplate('parallelLines'));
    markAngle(builder, 'APQ', '55°');
    markAngle(builder, 'PQD', 'x');
    return builder.figure;
  },
  parabola() {
    const axes = { ...DEFAULT_AXES, xMin: -3 };
    const builder = new FigureBuilder({ objects: [], axes });
    builder.addGraph({ expression: 'x^2-2x-3', angleMode: 'rad' }, 'y = p(x)');
    builder.addPoint(convertToPosition(axes, -1, 0), PLOTTED_POINT);
    builder.addPoint(convertToPosition(axes, 3, 0), PLOTTED_POINT);
    return builder.figure;
  },
  numberLine() {
    const axes = AXES_TEMPLATES.numberLine;
    const builder = new FigureBuilder({ objects: [], axes });
    builder.addPoint(convertToPosition(axes, -3, 0), { ...PLOTTED_POINT, label: 'P' });
    builder.addPoint(convertToPosition(axes, 2.5, 0), { ...PLOTTED_POINT, label: 'Q' });
    return builder.figure;
  },
  cone: () => addTemplate('cone'),
};

export type SampleFigureName = keyof typeof SAMPLE_FIGURES;

export function createSampleFigure(name: SampleFigureName): Figure {
  return FIGURE_FACTORIES[name]();
}

export async function writeSampleFigures(transaction: Transaction): Promise<void> {
  for (const name of Object.keys(SAMPLE_FIGURES) as SampleFigureName[]) {
    const { figureId, widthPt } = SAMPLE_FIGURES[name].attrs;
    await writeFigure(transaction, { ...createSampleFigure(name), id: figureId, widthPt });
  }
}
