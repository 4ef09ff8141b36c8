import { pressKeys } from '@/test/support/mathKeys';

function expectLatex(_title: string, keys: string, expectedLatex: string) {
  expect(pressKeys(keys).draft.latex).toBe(expectedLatex);
}

describe('a relation', () => {
  test.each([
    ['follows a fraction', '1, Fraction, 2, Equals, x', '\\frac{1}{2}=x'],
    [
      'follows a root in a denominator',
      '1, Fraction, Square root, 3, Equals',
      '\\frac{1}{\\sqrt{3}}=',
    ],
    ['follows a power', '2, Power, x, Equals, 8', '2^{x}=8'],
    ['follows a subscript', 'a, Subscript, n, Equals', 'a_{n}='],
    ['follows an absolute value', 'Absolute value, x, Less than', '\\left|x\\right|<'],
    ['stays in the lower limit of a sum', 'Sum, n, Equals, 1', '\\sum_{n=1}^{}'],
    ['stays in brackets', 'Curly brackets, x, Equals', '\\left\\{x=\\right\\}'],
  ])('%s', expectLatex);
});

describe('an operator', () => {
  test.each([
    ['follows a mixed number', '3, Mixed number, 1, Next box, 2, Plus', '3\\frac{1}{2}+'],
    ['follows a vector', 'Vector, a, Times', '\\vec{a}\\times'],
    ['starts a power', 'e, Power, Minus, x', 'e^{-x}'],
    ['starts a power of ten', '1, 0, Power, Minus, 3', '10^{-3}'],
    ['stays in a power after a variable', 'x, Power, n, Plus, 1', 'x^{n+1}'],
    ['stays in a power after an integer', 'e, Power, 1, Minus, x', 'e^{1-x}'],
    ['stays in a subscript after a variable', 'a, Subscript, n, Minus, 1', 'a_{n-1}'],
    ['stays in the order of a matrix', 'Capital A, Subscript, 2, Times, 3', 'A_{2\\times3}'],
    ['stays in nCr', 'Combinations, 9, Next box, 9, Minus, r', '{}^{9}\\mathrm{C}_{9-r}'],
    ['stays in a denominator', '1, Fraction, 1, Plus, x', '\\frac{1}{1+x}'],
    ['stays in a root', 'Square root, b, Square, Minus, 4, a, c', '\\sqrt{b^{2}-4ac}'],
    [
      'stays in the limits of a sum',
      'Sum, k, Equals, 1, Next box, 1, Plus, n',
      '\\sum_{k=1}^{1+n}',
    ],
    ['stays in the lower limit of an integral', 'Definite integral, 1, Minus, a', '\\int_{1-a}^{}'],
    [
      'stays in a vector that the caret was moved into',
      'Vector, a, Next box, Move left, Plus, b',
      '\\vec{a+b}',
    ],
  ])('%s', expectLatex);
});

describe('a comma', () => {
  test.each([
    ['follows a vector', 'Vector, a, Comma', '\\vec{a},'],
    ['stays in a denominator', '7, Fraction, 1, Comma, 0, 0, 0', '\\frac{7}{1,000}'],
    ['stays in a subscript', 'a, Subscript, i, Comma, j', 'a_{i,j}'],
  ])('%s', expectLatex);
});

describe('a per cent sign', () => {
  test.each([
    ['follows a mixed number', '8, Mixed number, 1, Next box, 3, Per cent', '8\\frac{1}{3}\\%'],
    ['stays in a denominator', '5, Per cent, Fraction, 8, Per cent', '\\frac{5\\%}{8\\%}'],
  ])('%s', expectLatex);
});

describe('dx', () => {
  test.each([
    [
      'follows the integrand',
      'Integral, 1, Fraction, Square root, x, dx',
      '\\int\\frac{1}{\\sqrt{x}}\\,dx',
    ],
    ['stays in a numerator', 'Integral, Fraction, x, dx', '\\int\\frac{x\\,dx}{}'],
    ['stays in a power with its integral', 'e, Power, Integral, x, dx', 'e^{\\int x\\,dx}'],
    ['stays in the denominator of a derivative', 'd, y, Fraction, x, dx', '\\frac{dy}{x\\,dx}'],
  ])('%s', expectLatex);
});

describe('a unit', () => {
  test.each([
    ['follows a power of ten', '3, Times a power of ten, 8, Unit m', '3\\times10^{8}\\text{ m}'],
    [
      'follows a mixed number',
      '2, Mixed number, 1, Next box, 2, Unit kg',
      '2\\frac{1}{2}\\text{ kg}',
    ],
    ['stays in a denominator', '1, Fraction, 2, 0, Unit cm', '\\frac{1}{20\\text{ cm}}'],
    ['stays in a root', 'Square root, 9, Unit cm, Square', '\\sqrt{9\\text{ cm}^{2}}'],
  ])('%s', expectLatex);
});

describe('a power', () => {
  test.each([
    ['follows a subscript', 'x, Subscript, 1, Square', 'x_{1}^{2}'],
    ['stays in the base of a logarithm', 'Log with a base, a, Square', '\\log_{a^{2}}'],
  ])('%s', expectLatex);
});

describe('in a chemical formula', () => {
  test.each([
    ['an element follows a subscript', 'H, Subscript, 2, O', '\\mathrm{H}_{2}\\mathrm{O}'],
    ['digits after an element are its subscript', '2, C, 1, 2, H', '2\\mathrm{C}_{12}\\mathrm{H}'],
    [
      'a digit after a group is its subscript',
      'Brackets, O, H, Next box, 2, Arrow',
      '\\left(\\mathrm{O}\\mathrm{H}\\right)_{2}\\rightarrow',
    ],
    ['a group follows a subscript', 'Al, 2, Brackets', '\\mathrm{Al}_{2}\\left(\\right)'],
    ['a charge takes one sign', 'Fe, Power, 3, Plus, Plus', '\\mathrm{Fe}^{3+}+'],
    ['the gas arrow follows a subscript', 'H, 2, Gas given off', '\\mathrm{H}_{2}\\uparrow'],
  ])('%s', expectLatex);
});

describe('a digit', () => {
  test.each([
    ['stays in a power', '2, Power, 1, 0', '2^{10}'],
    ['is no subscript of a letter that is not an element', 'Upright Capital Q, 1', '\\mathrm{Q}1'],
  ])('%s', expectLatex);
});
