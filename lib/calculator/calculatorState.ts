import { clamp } from '@/lib/common/numbers';

import { evaluateExpression, formatResult } from './calculation';
import type { AngleMode } from './functions';
import { MAX_EXPRESSION_LENGTH } from './tokenizeExpression';

const MAX_HISTORY_LENGTH = 100;
const ANSWER_TERM = 'Ans';
const SUBTRACTION_TERM = ' − ';
const MULTIPLICATION_TERM = ' × ';
const DIVISION_TERM = ' ÷ ';
const NEGATION_TERM = '−';

const DIGIT_PATTERN = /^[\d.]$/;
const NUMBER_PART_PATTERN = /^[\d.E−]$/;
const INFIX_PATTERN = /^( . |\^)$/;
const POSTFIX_PATTERN = /^([²³!%]|⁻¹|ˣ√\()$/;
const OPERAND_START_PATTERN = /^(π|e|Ans|(?!ˣ).*\()$/;
const OPERAND_END_PATTERN = /^([\d.)πe²³!%]|⁻¹|Ans)$/;
const FRACTION_OR_EXPONENT_END_PATTERN = /(\.|E−?)\d*$/;

export interface Calculation {
  terms: string[];
  result: number;
  angleMode: AngleMode;
}

export interface CalculatorState {
  /** The expression, as the text of each key press. Backspace removes one term. */
  terms: string[];
  cursorIndex: number;
  /** `evaluated` and `failed` last from the equals key until the next edit. */
  status: 'editing' | 'evaluated' | 'failed';
  answer: number;
  /** Newest first. */
  history: Calculation[];
}

export const INITIAL_CALCULATOR_STATE: CalculatorState = {
  terms: [],
  cursorIndex: 0,
  status: 'editing',
  answer: 0,
  history: [],
};

/** Spaces keep the terms 2, e, 3 from reading as the number 2e3. */
function buildSource(terms: string[]): string {
  return terms.map((term) => (NUMBER_PART_PATTERN.test(term) ? term : ` ${term.trim()} `)).join('');
}

export function replaceTerms(
  state: CalculatorState,
  terms: string[],
  cursorIndex = terms.length,
): CalculatorState {
  return { ...state, terms, cursorIndex, status: 'editing' };
}

export function moveCursor(state: CalculatorState, cursorIndex: number): CalculatorState {
  return replaceTerms(state, state.terms, clamp(cursorIndex, 0, state.terms.length));
}

function spliceAtCursor(
  state: CalculatorState,
  deleteCount: number,
  ...insertedTerms: string[]
): CalculatorState {
  const { terms, cursorIndex } = state;
  const head = [...terms.slice(0, Math.max(0, cursorIndex - deleteCount)), ...insertedTerms];
  return replaceTerms(state, [...head, ...terms.slice(cursorIndex)], head.length);
}

export function deleteTerm(state: CalculatorState): CalculatorState {
  return spliceAtCursor(state, 1);
}

/** Whether the last operator in the innermost open bracket of `terms` is a division. */
function endsInDivisor(terms: string[]): boolean {
  const lastOperatorByDepth = [''];
  for (const term of terms) {
    if (term.endsWith('(')) lastOperatorByDepth.push('');
    else if (term === ')') lastOperatorByDepth.pop();
    else if (term.startsWith(' ')) lastOperatorByDepth.splice(-1, 1, term);
  }
  return lastOperatorByDepth.at(-1) === DIVISION_TERM;
}

/** Without the sign, 2 10^(3) reads as 210^(3), and 1 ÷ 2π as the 1 ÷ (2π) that a Casio takes it for. */
function needsMultiplicationSign(precedingTerms: string[], term: string): boolean {
  const previousTerm = precedingTerms.at(-1) ?? '';
  const followsDigit = DIGIT_PATTERN.test(previousTerm);
  if (term === '10^(' && followsDigit) return true;
  const startsOperand = DIGIT_PATTERN.test(term) ? !followsDigit : OPERAND_START_PATTERN.test(term);
  return startsOperand && OPERAND_END_PATTERN.test(previousTerm) && endsInDivisor(precedingTerms);
}

/** After a result, an operator continues from Ans and any other term starts afresh. */
export function insertTerm(state: CalculatorState, term: string): CalculatorState {
  const takesLeftOperand = INFIX_PATTERN.test(term) || POSTFIX_PATTERN.test(term);
  if (state.status === 'evaluated') {
    return insertTerm(replaceTerms(state, takesLeftOperand ? [ANSWER_TERM] : []), term);
  }

  if (buildSource([...state.terms, term]).length >= MAX_EXPRESSION_LENGTH) return state;

  const precedingTerms = state.terms.slice(0, state.cursorIndex);
  if (term === '.' && FRACTION_OR_EXPONENT_END_PATTERN.test(precedingTerms.join(''))) return state;

  const previousTerm = precedingTerms.at(-1) ?? '(';
  const followsInfix = INFIX_PATTERN.test(previousTerm);
  if (term === SUBTRACTION_TERM && (followsInfix || /[(E−]$/.test(previousTerm))) {
    return spliceAtCursor(state, 0, NEGATION_TERM);
  }
  if (takesLeftOperand && state.terms.length === 0)
    return spliceAtCursor(state, 0, ANSWER_TERM, term);
  if (needsMultiplicationSign(precedingTerms, term))
    return spliceAtCursor(state, 0, MULTIPLICATION_TERM, term);
  if (term === 'E' && !DIGIT_PATTERN.test(previousTerm)) return spliceAtCursor(state, 0, '1', term);
  return spliceAtCursor(state, followsInfix && INFIX_PATTERN.test(term) ? 1 : 0, term);
}

function evaluateTerms({ terms, answer }: CalculatorState, angleMode: AngleMode): number | null {
  return evaluateExpression(buildSource(terms), { angleMode, answer });
}

/** The history shows the number that Ans stood for, since Ans changes with every result. */
function substituteAnswer({ terms, answer }: CalculatorState): string[] {
  const digits = [...formatResult(answer).replaceAll('-', NEGATION_TERM)];
  return terms.flatMap((term, index) => {
    if (term !== ANSWER_TERM) return term;
    const touchesNumber = [terms[index - 1], terms[index + 1]].some(
      (neighbor = '') => neighbor === ANSWER_TERM || DIGIT_PATTERN.test(neighbor),
    );
    return answer < 0 || touchesNumber ? ['(', ...digits, ')'] : digits;
  });
}

function closeBrackets(terms: string[]): string[] {
  const openCount = terms.filter((term) => term.endsWith('(')).length;
  const closeCount = terms.filter((term) => term === ')').length;
  return [...terms, ...')'.repeat(openCount - closeCount)];
}

export function commitCalculation(state: CalculatorState, angleMode: AngleMode): CalculatorState {
  if (state.status === 'evaluated' || state.terms.length === 0) return state;
  const result = evaluateTerms(state, angleMode);
  if (result === null || Number.isNaN(result)) return { ...state, status: 'failed' };
  const terms = closeBrackets(substituteAnswer(state));
  return {
    terms,
    cursorIndex: terms.length,
    status: 'evaluated',
    answer: result,
    history: [{ terms, result, angleMode }, ...state.history].slice(0, MAX_HISTORY_LENGTH),
  };
}

/** The result line. It is empty while the expression is unfinished. */
export function getResultText(state: CalculatorState, angleMode: AngleMode): string {
  if (state.status === 'evaluated') return formatResult(state.answer);
  if (state.terms.length === 0) return formatResult(0);
  const result = evaluateTerms(state, angleMode);
  return result === null && state.status === 'editing' ? '' : formatResult(result);
}

export function formatCalculation({ terms, result }: Calculation): string {
  return `${terms.join('')} = ${formatResult(result)}`;
}

/** Splits the indexes of `terms` before each spaced operator. */
export function groupTermIndexes(terms: string[]): number[][] {
  const groups: number[][] = [];
  terms.forEach((term, index) => {
    if (index === 0 || term.startsWith(' ')) groups.push([]);
    groups.at(-1)?.push(index);
  });
  return groups;
}
