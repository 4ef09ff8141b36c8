import { compileExpression, ExpressionSyntaxError } from '@/lib/calculator/compileExpression';

import type { ObjectOf } from './figure';

export type GraphSource = Pick<ObjectOf<'graph'>, 'expression' | 'angleMode'>;

export type CompiledGraph =
  { type: 'function'; evaluate: (x: number) => number } | { type: 'verticalLine'; xValue: number };

/** Of both signs and irregular, so that a curve does not pass for a straight line. */
const PROBE_VALUES = [-7.3, 0.37, 2.9];
const RELATIVE_TOLERANCE = 1e-9;

/** Returns the zero of a linear function, or `NaN` for any other. */
function solveLinear(evaluate: (value: number) => number): number {
  const intercept = evaluate(0);
  const slope = evaluate(1) - intercept;
  const tolerance = RELATIVE_TOLERANCE * (Math.abs(intercept) + Math.abs(slope));
  const isLinear = PROBE_VALUES.every(
    (value) => Math.abs(evaluate(value) - intercept - slope * value) <= tolerance,
  );
  return isLinear ? -intercept / slope : NaN;
}

/**
 * Compiles f(x), or an equation that is linear in y, such as `2x + 3y = 6` or `x = 2`.
 * Throws `ExpressionSyntaxError` for anything else.
 */
export function compileGraph({ expression, angleMode }: GraphSource): CompiledGraph {
  const options = { angleMode, variableName: 'x' };
  const [left = '', ...otherSides] = expression.split('=');
  if (otherSides.length === 0)
    return { type: 'function', evaluate: compileExpression(left, options) };

  // The evaluator has one variable, so each value of y that the solver tries is compiled in.
  const residualsByY = new Map(
    [0, 1, ...PROBE_VALUES].map((y) => {
      const compileSide = (side: string): ((x: number) => number) =>
        compileExpression(side.replaceAll('y', `(${y})`), options);
      const [evaluateLeft, evaluateRight] = [compileSide(left), compileSide(otherSides.join('='))];
      return [y, (x: number) => evaluateLeft(x) - evaluateRight(x)];
    }),
  );
  const getResidual = (x: number, y: number): number => residualsByY.get(y)?.(x) ?? NaN;
  const evaluate = (x: number): number => solveLinear((y) => getResidual(x, y));
  if (PROBE_VALUES.map(evaluate).some(Number.isFinite)) return { type: 'function', evaluate };

  const xValue = expression.includes('y') ? NaN : solveLinear((x) => getResidual(x, 0));
  if (Number.isFinite(xValue)) return { type: 'verticalLine', xValue };
  throw new ExpressionSyntaxError(`"${expression}" is not linear in y`);
}
