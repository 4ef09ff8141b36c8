import { isFunctionName, type FunctionName } from './functions';
import { ExpressionSyntaxError, VARIABLE_TOKEN, type Token } from './tokenizeExpression';

export type BinaryOperator = '+' | '-' | '*' | '/' | '^' | 'root' | 'ncr' | 'npr';

export type Expression =
  | { kind: 'number'; value: number }
  | { kind: 'variable' | 'answer' }
  | { kind: 'negation' | 'percent' | 'factorial'; operand: Expression }
  | { kind: 'call'; name: FunctionName; operand: Expression }
  | { kind: 'binary'; operator: BinaryOperator; left: Expression; right: Expression };

const NAMED_VALUES: Partial<Record<Token, Expression>> = {
  pi: createNumber(Math.PI),
  e: createNumber(Math.E),
  ans: { kind: 'answer' },
  [VARIABLE_TOKEN]: { kind: 'variable' },
};
const POSTFIX_EXPONENTS = { square: 2, cube: 3, reciprocal: -1 };
const END_TOKEN = 'end';

function createNumber(value: number): Expression {
  return { kind: 'number', value };
}

function createBinary(operator: BinaryOperator, left: Expression, right: Expression): Expression {
  return { kind: 'binary', operator, left, right };
}

/** A recursive-descent parser. Its methods run from the lowest precedence to the highest. */
class ExpressionParser {
  private index = 0;
  private isInsideBars = false;

  constructor(private readonly tokens: Token[]) {}

  parseAll(): Expression {
    const expression = this.parseSum();
    if (this.peekToken() !== END_TOKEN) throw this.createError();
    return expression;
  }

  private peekToken(): Token {
    return this.tokens[this.index] ?? END_TOKEN;
  }

  private acceptToken<Candidate extends string>(...candidates: Candidate[]): Candidate | undefined {
    const token = candidates.find((candidate) => candidate === this.peekToken());
    if (token) this.index++;
    return token;
  }

  /** The end of the input closes every open bracket. */
  private expectClosingToken(token: string): void {
    if (!this.acceptToken(token) && this.peekToken() !== END_TOKEN) throw this.createError();
  }

  private createError(): ExpressionSyntaxError {
    return new ExpressionSyntaxError(`Unexpected "${this.peekToken()}" at token ${this.index}`);
  }

  private isFunctionNext(): boolean {
    return isFunctionName(String(this.peekToken()));
  }

  /** Whether the next token starts a factor that multiplies without a sign, as in 2(3+4). */
  private isImplicitFactorNext(): boolean {
    const token = this.peekToken();
    if (typeof token === 'number') return typeof this.tokens[this.index - 1] !== 'number';
    if (token === '|') return !this.isInsideBars;
    return token === '(' || token in NAMED_VALUES || this.isFunctionNext();
  }

  private parseSum(): Expression {
    let left = this.parseProduct();
    for (;;) {
      const operator = this.acceptToken('+', '-');
      if (!operator) return left;
      const right = this.parseProduct();
      // 200 + 10% adds ten per cent of 200.
      left =
        right.kind === 'percent' && !isPercentage(left)
          ? createBinary('*', left, createBinary(operator, createNumber(1), right))
          : createBinary(operator, left, right);
    }
  }

  private parseProduct(): Expression {
    let left = this.parseSelection();
    for (;;) {
      const operator = this.acceptToken('*', '/');
      if (!operator && !this.isImplicitFactorNext()) return left;
      left = createBinary(operator ?? '*', left, this.parseSelection());
    }
  }

  private parseSelection(): Expression {
    const left = this.parseSigned();
    const operator = this.acceptToken('ncr', 'npr');
    return operator ? createBinary(operator, left, this.parseSigned()) : left;
  }

  private parseSigned(): Expression {
    const sign = this.acceptToken('+', '-');
    if (!sign) return this.parsePower();
    const operand = this.parseSigned();
    return sign === '-' ? { kind: 'negation', operand } : operand;
  }

  private parsePower(): Expression {
    const left = this.parsePostfix();
    const operator = this.acceptToken('^', 'root');
    return operator ? createBinary(operator, left, this.parseSigned()) : left;
  }

  private parsePostfix(): Expression {
    let operand = this.parsePrimary();
    for (;;) {
      const operator = this.acceptToken('!', '%', 'square', 'cube', 'reciprocal');
      if (!operator) return operand;
      if (operator === '!') operand = { kind: 'factorial', operand };
      else if (operator === '%') operand = { kind: 'percent', operand };
      else operand = createBinary('^', operand, createNumber(POSTFIX_EXPONENTS[operator]));
    }
  }

  private parsePrimary(): Expression {
    if (this.acceptToken('(')) return this.parseEnclosed(')');
    if (this.acceptToken('|'))
      return { kind: 'call', name: 'abs', operand: this.parseEnclosed('|') };
    const selection = this.acceptToken('ncr', 'npr');
    if (selection) {
      if (!this.acceptToken('(')) throw this.createError();
      return createBinary(selection, this.parseEnclosed(','), this.parseEnclosed(')'));
    }
    const token = this.peekToken();
    if (typeof token === 'string' && isFunctionName(token)) return this.parseCall(token);
    const value = typeof token === 'number' ? createNumber(token) : NAMED_VALUES[token];
    if (!value) throw this.createError();
    this.index++;
    return value;
  }

  private parseEnclosed(closingToken: string): Expression {
    const wasInsideBars = this.isInsideBars;
    this.isInsideBars = closingToken === '|';
    const expression = this.parseSum();
    this.isInsideBars = wasInsideBars;
    this.expectClosingToken(closingToken);
    return expression;
  }

  /** Reads sin(x), sin 2x and sin²x. */
  private parseCall(name: FunctionName): Expression {
    this.index++;
    const exponent = this.parseFunctionExponent();
    const operand = this.acceptToken('(') ? this.parseEnclosed(')') : this.parseBareArgument(name);
    const call: Expression = { kind: 'call', name, operand };
    return exponent ? createBinary('^', call, exponent) : call;
  }

  private parseFunctionExponent(): Expression | null {
    const operator = this.acceptToken('^', 'square', 'cube');
    if (!operator) return null;
    if (operator !== '^') return createNumber(POSTFIX_EXPONENTS[operator]);
    if (typeof this.peekToken() !== 'number') throw this.createError();
    return this.parsePrimary();
  }

  /** As in print: sin 2x cos x is sin(2x)·cos(x), and √3x is √(3)·x. */
  private parseBareArgument(name: FunctionName): Expression {
    let argument = this.parseSigned();
    if (name === 'sqrt' || name === 'cbrt') return argument;
    while (this.isImplicitFactorNext() && !this.isFunctionNext()) {
      argument = createBinary('*', argument, this.parsePower());
    }
    return argument;
  }
}

/** Whether `expression` is a percentage or a sum of percentages, as in 10% + 5%. */
function isPercentage(expression: Expression): boolean {
  if (expression.kind !== 'binary') return expression.kind === 'percent';
  const isSum = expression.operator === '+' || expression.operator === '-';
  return isSum && isPercentage(expression.left) && isPercentage(expression.right);
}

export function parseExpression(tokens: Token[]): Expression {
  return new ExpressionParser(tokens).parseAll();
}
