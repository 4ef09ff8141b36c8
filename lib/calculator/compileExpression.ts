import { addDecimals, calculatePower, countCombinations, countPermutations } from './arithmetic';
import { FUNCTIONS, type AngleMode } from './functions';
import { parseExpression, type BinaryOperator, type Expression } from './parseExpression';
import { tokenizeExpression } from './tokenizeExpression';

export { ExpressionSyntaxError } from './tokenizeExpression';

export interface ExpressionOptions {
  angleMode: AngleMode;
  variableName?: string;
  /** The value of Ans. */
  answer?: number;
}

interface Scope {
  angleMode: AngleMode;
  answer: number;
  variable: number;
}

const BINARY_OPERATIONS: Record<BinaryOperator, (left: number, right: number) => number> = {
  '+': addDecimals,
  '-': (left, right) => addDecimals(left, -right),
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '^': calculatePower,
  root: (degree, radicand) => (degree === 0 ? NaN : calculatePower(radicand, 1 / degree)),
  ncr: countCombinations,
  npr: countPermutations,
};

function applyOperation(expression: Expression, scope: Scope): number {
  switch (expression.kind) {
    case 'number':
      return expression.value;
    case 'variable':
    case 'answer':
      return scope[expression.kind];
    case 'negation':
      return -evaluateNode(expression.operand, scope);
    case 'percent':
      return evaluateNode(expression.operand, scope) / 100;
    case 'factorial': {
      const operand = evaluateNode(expression.operand, scope);
      return countPermutations(operand, operand);
    }
    case 'call':
      return FUNCTIONS[expression.name](evaluateNode(expression.operand, scope), scope.angleMode);
    case 'binary':
      return BINARY_OPERATIONS[expression.operator](
        evaluateNode(expression.left, scope),
        evaluateNode(expression.right, scope),
      );
  }
}

/** An infinite step becomes NaN at once, so that 1/(1/0) is not 0. Adding 0 turns -0 into 0. */
function evaluateNode(expression: Expression, scope: Scope): number {
  const value = applyOperation(expression, scope);
  return Number.isFinite(value) ? value + 0 : NaN;
}

/**
 * Parses `source` once and returns its evaluator, which gives NaN outside the domain and on
 * overflow. Throws `ExpressionSyntaxError`.
 */
export function compileExpression(
  source: string,
  { angleMode, variableName, answer = 0 }: ExpressionOptions,
): (variableValue?: number) => number {
  const expression = parseExpression(tokenizeExpression(source, variableName));
  return (variable = NaN) => evaluateNode(expression, { angleMode, answer, variable });
}
