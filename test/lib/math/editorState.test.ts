import { findFirstEmptySlot } from '@/lib/math/expression/caret';
import { applyCommand, createEditorState } from '@/lib/math/keyboard/editorState';
import { openLatex } from '@/lib/math/keyboard/previewEngine';
import { LATEX_LIMITS } from '@/lib/math/latexLimits';
import { pressKeys } from '@/test/support/mathKeys';

function openState(latex: string) {
  return createEditorState(latex, openLatex(latex));
}

function expectLatex(_title: string, keys: string, expectedLatex: string) {
  expect(pressKeys(keys).draft.latex).toBe(expectedLatex);
}

describe('fraction', () => {
  test.each([
    ['takes a power as its numerator', 'x, Square, Fraction, 3', '\\frac{x^{2}}{3}'],
    ['takes only the last term', '1, Plus, 2, x, Fraction, 3', '1+\\frac{2x}{3}'],
    ['takes a function with its argument', 'Sine, x, Fraction, x', '\\frac{\\sin x}{x}'],
    ['starts in the numerator after an operator', 'Minus, Fraction, 1', '-\\frac{1}{}'],
    [
      'becomes the argument of a function',
      'Sine, Fraction, pi, Next box, 6',
      '\\sin\\frac{\\pi}{6}',
    ],
    [
      'becomes the argument of a function with a power',
      'Sine, Square, Fraction, x',
      '\\sin^{2}\\frac{x}{}',
    ],
    ['leaves a limit outside', 'Limit, 0, Next box, x, Fraction', '\\lim_{x\\to0}\\frac{x}{}'],
    [
      'drops brackets around its whole numerator',
      'Brackets, a, Plus, b, Next box, Fraction',
      '\\frac{a+b}{}',
    ],
    ['leaves a derivative sign outside', 'Derivative, x, Fraction', '\\frac{d}{dx}\\frac{x}{}'],
    ['leaves the whole part of a mixed number', '2, Mixed number, 1', '2\\frac{1}{}'],
  ])('%s', expectLatex);

  test('takes a whole pair of typed brackets', () => {
    expect(pressKeys('Fraction, 2', openState('1+(a+b)')).draft.latex).toBe('1+\\frac{(a+b)}{2}');
  });
});

describe('power', () => {
  test.each([
    ['brackets a power', '2, x, Square, Cube', '2\\left(x^{2}\\right)^{3}'],
    ['brackets a fraction', '1, Fraction, 2, Next box, Square', '\\left(\\frac{1}{2}\\right)^{2}'],
    [
      'brackets all of a mixed number',
      '2, Mixed number, 1, Next box, 2, Next box, Square',
      '\\left(2\\frac{1}{2}\\right)^{2}',
    ],
    [
      'adds no brackets for a degree sign',
      '7, Mixed number, 1, Next box, 2, Next box, Degree',
      '7\\frac{1}{2}^{\\circ}',
    ],
    ['asks for a missing base first', 'Power, 1, 0, Next box, 3', '10^{3}'],
    ['stays on its base when an operator follows', 'Square, x, Plus, 1', 'x^{2}+1'],
    ['shares a base with a subscript', 'x, Subscript, 1, Next box, Square', 'x_{1}^{2}'],
  ])('%s', expectLatex);
});

describe('caret', () => {
  test.each([
    ['moves left into a slot', 'x, Square, Move left, 5', 'x^{25}'],
    ['moves right out of a root', 'Square root, 3, Move right, x', '\\sqrt{3}x'],
    ['stops at the start', 'x, Move left, Move left, 2', '2x'],
    [
      'does not part an integral from its limits',
      'Definite integral, Move left, 2',
      '2\\int_{}^{}',
    ],
    ['visits both limits', 'Sum, 1, Next box, n, Next box, x', '\\sum_{1}^{n}x'],
    [
      'leaves a limit together with its fraction',
      'Definite integral, 0, Next box, pi, Fraction, 2, Next box, x',
      '\\int_{0}^{\\frac{\\pi}{2}}x',
    ],
    [
      'stays in a power after its fraction',
      'x, Power, n, Fraction, 2, Next box, Plus, 1',
      'x^{\\frac{n}{2}+1}',
    ],
    ['visits both slots of nCr', 'Combinations, 5, Next box, 2', '{}^{5}\\mathrm{C}_{2}'],
    ['re-enters an existing subscript', 'a, Subscript, 1, Next box, Subscript, 2', 'a_{12}'],
    ['returns to a skipped slot', 'Fraction, Next box, 2, Next box, Next box, 1', '\\frac{1}{2}'],
    [
      'visits matrix cells row by row',
      'Matrix, 1, Next box, 2, Next box, 3, Next box, 4',
      '\\begin{bmatrix}1&2\\\\ 3&4\\end{bmatrix}',
    ],
  ])('%s', expectLatex);
});

describe('backspace', () => {
  test.each([
    ['keeps both parts of a fraction', 'a, Fraction, b, Move left, Backspace, Plus', 'a+b'],
    ['keeps the contents of a root', 'Square root, x, Move left, Backspace', 'x'],
    ['steps into a filled structure', 'x, Square, Backspace, Backspace, 3', 'x^{3}'],
    ['removes an empty matrix', 'Matrix, Next box, Backspace', ''],
    ['removes both empty limits', 'Definite integral, Backspace', '\\int'],
    ['removes an empty base with its scripts', 'Mass and atomic numbers, Backspace', ''],
    [
      'steps back through a filled matrix',
      'Matrix, 1, Next box, Backspace, 2',
      '\\begin{bmatrix}12&\\\\ &{}\\end{bmatrix}',
    ],
  ])('%s', expectLatex);
});

describe('history', () => {
  test.each([
    ['undo restores the caret', 'a, c, Move left, Fraction, Undo, b', 'abc'],
    ['undo skips caret movement', 'a, b, Move left, Undo', 'a'],
    ['redo repeats an undone edit', 'a, b, Undo, Redo', 'ab'],
    ['an edit clears the redo stack', 'a, b, Undo, c, Redo', 'ac'],
  ])('%s', expectLatex);

  test('undo restores the opened source verbatim', () => {
    expect(pressKeys('x, Undo', openState('\\frac12 + y^2')).draft.latex).toBe('\\frac12 + y^2');
  });
});

describe('typed LaTeX', () => {
  test('a command without a key is deleted as one unit', () => {
    expect(pressKeys('Backspace', openState('2\\ce{H2O}')).draft.latex).toBe('2');
  });

  test('an infix command does not swallow later input', () => {
    expect(pressKeys('Plus, 1', openState('n\\choose r')).draft.latex).toBe('{n\\choose r}+1');
  });

  test.each(['^{14}C', '\\begin{pmatrix}1\\\\2\\\\\\end{pmatrix}'])(
    '%s has no empty slot',
    (latex) => {
      expect(findFirstEmptySlot(openLatex(latex)!)).toBeUndefined();
    },
  );
});

describe('limits', () => {
  test('refuses a key past the nesting limit', () => {
    const state = pressKeys(Array(LATEX_LIMITS.maxDepth).fill('Square root').join(', '));

    expect(pressKeys('Square root', state)).toEqual({ ...state, notice: 'depth' });
  });

  test('refuses a key past the length limit', () => {
    const state = openState(`\\text{${'a'.repeat(LATEX_LIMITS.maxLength - 7)}}`);

    expect(pressKeys('1', state)).toEqual({ ...state, notice: 'length' });
  });
});

test('a unit is spaced from its value but not within itself', () => {
  expect(pressKeys('5, Unit m, Slash, Unit s').draft.latex).toBe('5\\text{ m}/\\text{s}');
});

test('a value is spaced from the word before it', () => {
  const state = applyCommand(pressKeys('2'), { type: 'insertText', text: 'or' });

  expect(pressKeys('x', state).draft.latex).toBe('2\\text{ or}\\;x');
});

test('a fraction leaves out the word before its numerator', () => {
  expect(pressKeys('1, Fraction, 2', openState('\\text{or}')).draft.latex).toBe(
    '\\text{or}\\;\\frac{1}{2}',
  );
});

test('an amount follows the rupee sign directly', () => {
  expect(pressKeys('Rupee, 5').draft.latex).toBe('\\text{₹}5');
});
