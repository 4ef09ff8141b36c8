import { createRange } from '@/lib/common/createRange';
import { clamp } from '@/lib/common/numbers';
import { convertToPosition, formatAxisValue } from '@/lib/figure/axes';
import { AXES_ID, GRID_SIZE, type Axes } from '@/lib/figure/figure';
import { EPSILON, offsetPosition, type Vector } from '@/lib/figure/vector';

import { avoidGraphs } from './avoidGraphs';
import { addLabel, offsetFromPoint } from './labelParts';
import { addArrowhead } from './lineParts';
import { LABEL_HEIGHT_EM, type SceneContext, type StrokeStyle } from './scene';

const OVERHANG_EM = 1.3;
const TICK_HALF_LENGTH_EM = 0.22;
const NUMBER_FONT_SCALE = 0.82;
const NUMBER_GAP_EM = 0.42;
const NUMBER_SPACING_EM = 0.2;
const NUMBER_INTERVALS = [1, 2, 5, 10, 20];

/** One axis. A tick index counts steps from zero. */
interface AxisLayout {
  name: string;
  minimum: number;
  maximum: number;
  step: number;
  direction: number;
  /** The side on which the numbers are set. */
  numberDirection: number;
  getPosition(value: number): Vector;
  getGridLine(value: number): Vector[];
  /** Returns the length that a number takes along the axis, in em. */
  measureNumber(text: string): number;
}

function listTickIndexes({ minimum, maximum, step }: AxisLayout): number[] {
  const firstIndex = Math.ceil(minimum / step - EPSILON);
  const tickCount = Math.floor(maximum / step + EPSILON) - firstIndex + 1;
  return createRange(tickCount, firstIndex);
}

function addNumber(context: SceneContext, label: string, tick: Vector, direction: number): void {
  const owner = { id: AXES_ID, label, fontScale: NUMBER_FONT_SCALE };
  addLabel(context, owner, tick, offsetFromPoint(direction, NUMBER_GAP_EM));
}

/** Numbers every tick, or every 2nd, 5th or 10th where the numbers would touch. */
function addNumbers(context: SceneContext, axis: AxisLayout, skipsZero: boolean): void {
  const ticks = listTickIndexes(axis).map((index) => ({
    index,
    text: formatAxisValue(index * axis.step, axis.step),
  }));
  const longestEm = Math.max(...ticks.map(({ text }) => axis.measureNumber(text)));
  const fontSize = NUMBER_FONT_SCALE * context.scene.em;
  const minimumInterval = ((longestEm + NUMBER_SPACING_EM) * fontSize) / GRID_SIZE;
  const interval = NUMBER_INTERVALS.find((candidate) => candidate >= minimumInterval);
  if (interval === undefined) return;
  for (const { index, text } of ticks) {
    if (index % interval !== 0 || (skipsZero && index === 0)) continue;
    addNumber(context, text, axis.getPosition(index * axis.step), axis.numberDirection);
  }
}

function addAxis(context: SceneContext, axes: Axes, axis: AxisLayout): void {
  const { scene } = context;
  const { direction, numberDirection } = axis;
  const addStroke = (style: StrokeStyle, path: Vector[]): void =>
    void scene.strokes.push({ objectId: AXES_ID, style, path });
  const overhang = OVERHANG_EM * scene.em;
  const start = axis.getPosition(axis.minimum);
  const endTip = offsetPosition(axis.getPosition(axis.maximum), direction, overhang);
  const hasStartArrow = axes.isNumberLine || axis.minimum < 0;

  addStroke('thin', [
    hasStartArrow
      ? addArrowhead(scene, offsetPosition(start, direction, -overhang), direction + Math.PI)
      : start,
    addArrowhead(scene, endTip, direction),
  ]);
  for (const index of listTickIndexes(axis)) {
    const position = axis.getPosition(index * axis.step);
    addStroke('thin', [
      offsetPosition(position, numberDirection, TICK_HALF_LENGTH_EM * scene.em),
      offsetPosition(position, numberDirection, -TICK_HALF_LENGTH_EM * scene.em),
    ]);
    if (axes.showsGrid && !axes.isNumberLine) {
      addStroke('grid', axis.getGridLine(index * axis.step));
    }
  }
  if (axes.isNumberLine) return;
  addLabel(context, { id: AXES_ID, label: axis.name }, endTip, offsetFromPoint(direction));
}

/** Must run before anything else adds a label to the scene. */
export function addAxesParts(context: SceneContext, axes: Axes): void {
  const { xMin, xMax, yMin, yMax, isNumberLine } = axes;
  const locate = (xValue: number, yValue: number): Vector =>
    convertToPosition(axes, xValue, yValue);
  // An axis lies along the nearest edge when zero is outside the other axis's range.
  const crossingX = clamp(0, xMin, xMax);
  const crossingY = isNumberLine ? 0 : clamp(0, yMin, yMax);
  const hasOrigin = !isNumberLine && crossingX === 0 && crossingY === 0;
  const xAxis: AxisLayout = {
    name: 'x',
    minimum: xMin,
    maximum: xMax,
    step: axes.step,
    direction: 0,
    numberDirection: Math.PI / 2,
    getPosition: (value) => locate(value, crossingY),
    getGridLine: (value) => [locate(value, yMin), locate(value, yMax)],
    measureNumber: context.measureLabel,
  };
  const yAxis: AxisLayout = {
    name: 'y',
    minimum: yMin,
    maximum: yMax,
    step: axes.yStep,
    direction: -Math.PI / 2,
    numberDirection: Math.PI,
    getPosition: (value) => locate(crossingX, value),
    getGridLine: (value) => [locate(xMin, value), locate(xMax, value)],
    measureNumber: () => LABEL_HEIGHT_EM,
  };

  for (const axis of isNumberLine ? [xAxis] : [xAxis, yAxis]) {
    addAxis(context, axes, axis);
    if (axes.showsNumbers) addNumbers(context, axis, hasOrigin);
  }
  if (hasOrigin) addNumber(context, 'O', locate(0, 0), (3 * Math.PI) / 4);
  context.scene.labels = avoidGraphs(context.figure, context.scene.labels);
}
