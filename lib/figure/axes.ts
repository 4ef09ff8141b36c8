import { clamp } from '@/lib/common/numbers';

import { GRID_SIZE, type Axes } from './figure';
import { EPSILON, type Vector } from './vector';

export const MAX_AXIS_STEP_COUNT = 40;
export const MAX_AXIS_VALUE = 1_000_000;

/** Skia's 32-bit coordinates lose precision farther from the origin than this many steps. */
const MAX_ORIGIN_STEP_COUNT = 10_000;

export const DEFAULT_AXES: Axes = {
  xMin: -5,
  xMax: 5,
  yMin: -5,
  yMax: 5,
  step: 1,
  yStep: 1,
  isNumberLine: false,
  showsGrid: true,
  showsNumbers: true,
};

/** The minimum, maximum and step field of each axis. */
export const AXIS_FIELDS = {
  x: ['xMin', 'xMax', 'step'],
  y: ['yMin', 'yMax', 'yStep'],
} as const;

export type AxisName = keyof typeof AXIS_FIELDS;
export type AxisField = (typeof AXIS_FIELDS)[AxisName][number];

export interface AxisError {
  field: AxisField;
  code: 'emptyRange' | 'stepNotPositive' | 'tooManySteps' | 'stepTooLarge';
}

/** A pair of coordinates as the axes number them, with y pointing up. */
export interface AxisValues {
  xValue: number;
  yValue: number;
}

export function getAxisNames({ isNumberLine }: Pick<Axes, 'isNumberLine'>): AxisName[] {
  return isNumberLine ? ['x'] : ['x', 'y'];
}

/** Returns the first error of one axis. */
export function validateAxis(axes: Axes, axisName: AxisName): AxisError | null {
  const [minField, maxField, stepField] = AXIS_FIELDS[axisName];
  const [minimum, maximum, step] = [axes[minField], axes[maxField], axes[stepField]];
  if (minimum >= maximum) return { field: maxField, code: 'emptyRange' };
  if (step <= 0) return { field: stepField, code: 'stepNotPositive' };
  const stepCount = (maximum - minimum) / step;
  if (
    stepCount > MAX_AXIS_STEP_COUNT + EPSILON ||
    Math.abs(minimum) / step > MAX_ORIGIN_STEP_COUNT
  ) {
    return { field: stepField, code: 'tooManySteps' };
  }
  return stepCount < 1 - EPSILON ? { field: stepField, code: 'stepTooLarge' } : null;
}

export function convertToPosition(axes: Axes, xValue: number, yValue: number): Vector {
  return { x: (xValue / axes.step) * GRID_SIZE, y: 0 - (yValue / axes.yStep) * GRID_SIZE };
}

export function convertToAxisValues(axes: Axes, { x, y }: Vector): AxisValues {
  return { xValue: (x / GRID_SIZE) * axes.step, yValue: 0 - (y / GRID_SIZE) * axes.yStep };
}

/** Formats `value` to a thousandth of `step`, with a true minus sign. */
export function formatAxisValue(value: number, step: number): string {
  const decimalCount = clamp(3 - Math.floor(Math.log10(step)), 2, 20);
  return String(Number(value.toFixed(decimalCount))).replace('-', '−');
}

export function formatCoordinates(axes: Axes, position: Vector): string {
  const { xValue, yValue } = convertToAxisValues(axes, position);
  const xText = formatAxisValue(xValue, axes.step);
  return axes.isNumberLine ? `(${xText})` : `(${xText}, ${formatAxisValue(yValue, axes.yStep)})`;
}
