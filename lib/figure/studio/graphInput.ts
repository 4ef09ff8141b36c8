import { ExpressionSyntaxError } from '@/lib/calculator/compileExpression';
import type { GraphSource } from '@/lib/figure/compileGraph';
import type { Axes } from '@/lib/figure/figure';
import { sampleGraph } from '@/lib/figure/graphSampling';

/** Axes that reach this far are numbered in degrees: in radians a sine would be a blur. */
const MIN_DEGREE_AXIS_LENGTH = 90;

/** Removes a typed `y =` or `f(x) =`, and accepts a capital X or Y. */
export function normalizeExpression(text: string): string {
  return text
    .replace(/^\s*(y|[a-z]\s*\(\s*x\s*\))\s*=/i, '')
    .replace(/[XY]/g, (letter) => letter.toLowerCase())
    .trim();
}

export function hasTrigonometry(expression: string): boolean {
  return /sin|cos|tan|sec|cot/i.test(expression);
}

export function getDefaultAngleMode({ xMin, xMax }: Axes): GraphSource['angleMode'] {
  return xMax - xMin >= MIN_DEGREE_AXIS_LENGTH ? 'deg' : 'rad';
}

export function validateGraph(source: GraphSource, axes: Axes): 'syntax' | 'notVisible' | null {
  try {
    return sampleGraph(source, axes).length === 0 ? 'notVisible' : null;
  } catch (error) {
    if (error instanceof ExpressionSyntaxError) return 'syntax';
    throw error;
  }
}
