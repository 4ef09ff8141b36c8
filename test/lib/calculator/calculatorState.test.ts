import {
  commitCalculation,
  deleteTerm,
  formatCalculation,
  getResultText,
  groupTermIndexes,
  INITIAL_CALCULATOR_STATE,
  insertTerm,
  moveCursor,
} from '@/lib/calculator/calculatorState';
import { buildKeypadRows } from '@/lib/calculator/keypad';

function enterTerms(terms: string[], initialState = INITIAL_CALCULATOR_STATE) {
  return terms.reduce(
    (state, term) => (term === '=' ? commitCalculation(state, 'deg') : insertTerm(state, term)),
    initialState,
  );
}

function calculateResult(terms: string[]) {
  return getResultText(enterTerms(terms), 'deg');
}

test('continues from the unrounded answer after an operator', () => {
  expect(calculateResult(['1', ' ÷ ', '3', '=', ' × ', '3'])).toBe('1');
});

test('starts a new expression when a digit follows a result', () => {
  expect(enterTerms(['2', '=', '7']).terms).toEqual(['7']);
});

test('shows no result for an unfinished expression', () => {
  expect(calculateResult(['2', ' + '])).toBe('');
});

test('keeps the expression and the answer after an error', () => {
  expect(enterTerms(['5', '=', '1', ' ÷ ', '0', '='])).toMatchObject({
    terms: ['1', ' ÷ ', '0'],
    answer: 5,
    status: 'failed',
  });
});

test('reads the e key between digits as the constant', () => {
  expect(calculateResult(['2', 'e', '3'])).toBe('16.3096909708');
});

test('reads minus after EXP as the sign of the exponent', () => {
  expect(calculateResult(['E', ' − ', '3'])).toBe('0.001');
});

test('replaces an operator with the next one', () => {
  expect(enterTerms(['6', ' + ', ' × ']).terms).toEqual(['6', ' × ']);
});

test.each([
  [['1', ' ÷ ', '2', 'π'], '1 ÷ 2 × π'],
  [['6', ' ÷ ', '(', '1', ' + ', '2', ')', '√('], '6 ÷ (1 + 2) × √('],
  [['1', ' ÷ ', '(', '2', 'π'], '1 ÷ (2π'],
  [['1', ' ÷ ', '2', '5', ' + ', '2', 'π'], '1 ÷ 25 + 2π'],
])('shows a multiplication sign only where it ends a divisor: %j', (terms, expected) => {
  expect(enterTerms(terms).terms.join('')).toBe(expected);
});

test('ignores a second decimal point in a number', () => {
  expect(calculateResult(['1', '.', '.', '5', '.', ' + ', '.', '5'])).toBe('2');
});

test('inserts at the cursor', () => {
  const state = moveCursor(enterTerms(['1', ' + ', '2']), 1);

  expect(enterTerms(['0'], state).terms.join('')).toBe('10 + 2');
});

test('deletes a function name in one step', () => {
  expect(deleteTerm(enterTerms(['2', 'sin('])).terms).toEqual(['2']);
});

test('records a negative answer in brackets in the history', () => {
  const { history } = enterTerms([' − ', '3', '=', '²', '=']);

  expect(formatCalculation(history[0])).toBe('(−3)² = 9');
});

test('records a calculation once when equals is pressed twice', () => {
  expect(enterTerms(['2', '=', '=']).history).toHaveLength(1);
});

test('stops taking terms while the expression can still be evaluated', () => {
  expect(calculateResult(['.', ...Array(1000).fill('3')])).toBe('0.333333333333');
});

test('parses the term of every key', () => {
  const terms = [false, true]
    .flatMap((isSecondary) =>
      [false, true].flatMap((isHyperbolic) =>
        buildKeypadRows({ isSecondary, isHyperbolic }).flat(),
      ),
    )
    .flatMap((key) => (key.command ? [] : key.term));

  expect(terms.filter((term) => calculateResult(['(', '2', term, '1']) === '')).toEqual([]);
});

test('groups terms so that a line never breaks inside a number', () => {
  expect(groupTermIndexes(['1', '2', ' + ', 'log(', '6', '0'])).toEqual([
    [0, 1],
    [2, 3, 4, 5],
  ]);
});
