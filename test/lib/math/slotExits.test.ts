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
    ['follows an integer power', 'x, Power, 4, Plus, 1', 'x^{4}+1'],
    ['follows an integer subscript', 'x, Subscript, 2, Minus, 1', 'x_{2}-1'],
    ['follows a mixed number', '3, Mixed number, 1, Next box, 2, Plus', '3\\frac{1}{2}+'],
    ['follows a vector', 'Vector, a, Times', '\\vec{a}\\times'],
    ['stays in a power with a variable', '2, Power, n, Plus, 1', '2^{n+1}'],
    ['stays in a denominator', '1, Fraction, 1, Plus, x', '\\frac{1}{1+x}'],
    [
      'stays in a power that the caret was moved into',
      'e, Power, 1, Next box, Move left, Minus, x',
      'e^{1-x}',
    ],
  ])('%s', expectLatex);
});

describe('a comma', () => {
  test.each([
    ['follows a fraction', '1, Fraction, 2, Comma', '\\frac{1}{2},'],
    ['stays in brackets', 'Brackets, x, Subscript, 1, Comma', '\\left(x_{1},\\right)'],
  ])('%s', expectLatex);
});

describe('dx', () => {
  test.each([
    ['follows the integrand', '1, Fraction, Square root, x, dx', '\\frac{1}{\\sqrt{x}}\\,dx'],
    ['stays in a numerator', 'Fraction, x, dx', '\\frac{x\\,dx}{}'],
  ])('%s', expectLatex);
});

describe('a unit', () => {
  test.each([
    ['follows a root', 'Square root, 3, Unit cm', '\\sqrt{3}\\text{ cm}'],
    ['follows a power of ten', '3, Times a power of ten, 8, Unit m', '3\\times10^{8}\\text{ m}'],
    [
      'stays under a numerator that has a unit',
      '6, Unit km, Fraction, 2, Unit h',
      '\\frac{6\\text{ km}}{2\\text{ h}}',
    ],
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
