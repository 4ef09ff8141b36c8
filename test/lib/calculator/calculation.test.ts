import fc from 'fast-check';

import { evaluateExpression, formatResult } from '@/lib/calculator/calculation';
import { compileExpression, ExpressionSyntaxError } from '@/lib/calculator/compileExpression';
import type { AngleMode } from '@/lib/calculator/functions';

function getDisplayText(source: string, angleMode: AngleMode = 'deg') {
  return formatResult(evaluateExpression(source, { angleMode }));
}

const CASES_BY_TOPIC = {
  precedence: {
    '2+3*4': '14',
    '-2^2': '-4',
    '2^3^2': '512',
    '2^-1': '0.5',
    '2(3+4)': '14',
    '6/2(1+2)': '9',
    '√16+9': '13',
    '2*(3+(4': '14',
    '3²!': '362880',
  },
  'binary noise': {
    '0.1+0.2': '0.3',
    '0.3-0.1-0.2': '0',
    '50000.2-50000': '0.2',
    'sqrt(2)^2-2': '0',
    'log(1000)': '3',
    '1E15+1-1E15': '1',
    '(0.1*30)!': '6',
    'sin(360.001)': '0.0000174532925191',
    '31373.29*9886.05': '310157913.605',
  },
  trigonometry: {
    'sin(30)': '0.5',
    'cos(90)': '0',
    'sin(-540)': '0',
    'tan(45)': '1',
    'sin(30)-0.5': '0',
    'asin(0.5)': '30',
    'cos⁻¹(-1)': '180',
    'sinh(1)': '1.17520119364',
    'acosh(1)': '0',
  },
  roots: { '∛(-27)': '-3', '(-8)^(1/3)': '-2', '(-8)^(2/3)': '4', '4ˣ√(81)': '3' },
  logarithms: { 'log10(100)': '2', 'log2(8)': '3', log100: '2', log25: '1.39794000867' },
  counting: { '0!': '1', '52C5': '2598960', '5 nPr 2': '20', 'nCr(6,3)': '20' },
  percentages: {
    '50%': '0.5',
    '80×15%': '12',
    '200+10%': '220',
    '200−10%': '180',
    '10%+5%': '0.15',
  },
  display: {
    '2/3': '0.666666666667',
    '999999999999': '999999999999',
    '999999999999.9': '1E12',
    '6.022E23×2': '1.2044E24',
    '1/8E7': '1.25E-8',
    '-0': '0',
  },
  spelling: { 'SIN(30)': '0.5', '2π': '6.28318530718', 'ln e': '1', '१२÷४': '3', '|2-5|': '3' },
};

describe.each(Object.entries(CASES_BY_TOPIC))('%s', (_topic, cases) => {
  test.each(Object.entries(cases))('%s is %s', (source, expected) => {
    expect(getDisplayText(source)).toBe(expected);
  });
});

test.each(
  Object.entries({
    'sin(π)': '0',
    'cos(3π/2)': '0',
    'tan(π/2)': 'Error',
    'sin(π/6)': '0.5',
    'atan(1)': '0.785398163397',
  }),
)('%s is %s in radians', (source, expected) => {
  expect(getDisplayText(source, 'rad')).toBe(expected);
});

test.each([
  'tan(90)',
  'sqrt(-1)',
  '1/0',
  '0^0',
  'asin(2)',
  'log(0)',
  '171!',
  '10^400',
  '2.5!',
  '3C5',
  '(-4)^0.5',
  '1/(1/0)',
  'sqrt(-1)^0',
  '1/(0.3-0.1-0.2)',
  '1E300!',
  'sin(10^23)',
  '1E300C1E299',
])('%s is a domain error', (source) => {
  expect(getDisplayText(source)).toBe('Error');
});

test.each([
  '',
  '2+',
  '2)',
  '1.2.3',
  '2 3',
  '2E',
  'log3(9)',
  'x',
  'sin',
  '1,5',
  'constructor',
  '('.repeat(10_000),
])('rejects malformed expression %#', (source) => {
  expect(() => compileExpression(source, { angleMode: 'deg' })).toThrow(ExpressionSyntaxError);
});

test.each([
  ['2x^2-3x+1', 3],
  ['1/x', 0.5],
  ['sin 2x cos x', Math.sin(4) * Math.cos(2)],
  ['sin^2 x', Math.sin(2) ** 2],
  ['xe^-x', 2 * Math.exp(-2)],
  ['2|x-5|', 6],
])('evaluates %s at x = 2', (source, expected) => {
  const evaluateAt = compileExpression(source, { angleMode: 'rad', variableName: 'x' });

  expect(evaluateAt(2)).toBeCloseTo(expected, 12);
});

test('subtracts close decimals exactly', () => {
  const formatThousandths = (count: number) => (count / 1000).toFixed(3);

  fc.assert(
    fc.property(fc.nat({ max: 1e12 }), fc.nat({ max: 5000 }), (base, difference) => {
      const source = `${formatThousandths(base + difference)}-${formatThousandths(base)}`;
      expect(getDisplayText(source)).toBe(String(difference / 1000));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('gives zero for a column of decimals minus its total', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat({ max: 99_999 }), { minLength: 1, maxLength: 40, size: 'max' }),
      (hundredths) => {
        const total = hundredths.reduce((sum, count) => sum + count);
        expect(
          getDisplayText(`${hundredths.map((count) => count / 100).join('+')}-${total / 100}`),
        ).toBe('0');
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
