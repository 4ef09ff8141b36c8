import { convertDevanagariDigits } from '@/lib/common/numbers';

import { FUNCTIONS } from './functions';

export const MAX_EXPRESSION_LENGTH = 500;

export class ExpressionSyntaxError extends Error {
  override name = 'ExpressionSyntaxError';
}

/** A number, or the canonical spelling of an operator, function or constant. */
export type Token = number | string;

export const VARIABLE_TOKEN = 'variable';

const NUMBER_PATTERN = /^(\d+\.?\d*|\.\d+)(e[+-]?\d+)?/i;
const TRIGONOMETRIC_NAMES = ['sin', 'cos', 'tan', 'sinh', 'cosh', 'tanh'];
const CANONICAL_TOKENS = [...Object.keys(FUNCTIONS), ...'+-*/^!%(),|e', 'pi', 'ans', 'ncr', 'npr'];

const TOKENS_BY_SPELLING: Record<string, string> = {
  ...Object.fromEntries(CANONICAL_TOKENS.map((token) => [token, token])),
  ...Object.fromEntries(
    TRIGONOMETRIC_NAMES.flatMap((name) =>
      [`arc${name}`, `${name}⁻¹`, `${name}^-1`].map((spelling) => [spelling, `a${name}`]),
    ),
  ),
  '×': '*',
  '·': '*',
  '÷': '/',
  '**': '^',
  '[': '(',
  ']': ')',
  '²': 'square',
  '³': 'cube',
  '⁻¹': 'reciprocal',
  '√': 'sqrt',
  '∛': 'cbrt',
  'ˣ√': 'root',
  π: 'pi',
  cosec: 'csc',
  c: 'ncr',
  p: 'npr',
};

function normalizeSource(source: string): string {
  const text = convertDevanagariDigits(source).replace(/[−–]/g, '-').trim();
  if (/log(?!2\(|10\()\d+\(/i.test(text)) {
    throw new ExpressionSyntaxError(`A logarithm's base is not 2 or 10 in "${source}"`);
  }
  // Digits are a base only directly before a bracket: log2(8) is 3, but log25 is log(25).
  return text.replace(/log10\(/gi, 'log(').replace(/log2(?!\()/gi, 'log 2');
}

/** Splits `source` into tokens. Names ignore case, and the longest spelling wins. */
export function tokenizeExpression(source: string, variableName?: string): Token[] {
  if (source.length > MAX_EXPRESSION_LENGTH) {
    throw new ExpressionSyntaxError(
      `source has ${source.length} characters; the limit is ${MAX_EXPRESSION_LENGTH}`,
    );
  }
  const spellings = Object.entries({
    ...TOKENS_BY_SPELLING,
    ...(variableName && { [variableName.toLowerCase()]: VARIABLE_TOKEN }),
  }).sort(([left], [right]) => right.length - left.length);

  const tokens: Token[] = [];
  let remainder = normalizeSource(source);
  while (remainder !== '') {
    const numberText = NUMBER_PATTERN.exec(remainder)?.[0];
    const lowerCaseRemainder = remainder.toLowerCase();
    const match = numberText
      ? ([numberText, Number(numberText)] as const)
      : spellings.find(([spelling]) => lowerCaseRemainder.startsWith(spelling));
    // A capital E is the exponent mark of an unfinished number, never Euler's number.
    if (!match || (match[0] === 'e' && remainder.startsWith('E'))) {
      throw new ExpressionSyntaxError(`Unexpected character "${remainder[0]}" in "${source}"`);
    }
    tokens.push(match[1]);
    remainder = remainder.slice(match[0].length).trimStart();
  }
  return tokens;
}
