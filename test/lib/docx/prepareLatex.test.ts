import { prepareLatex } from '@/lib/docx/equation/prepareLatex';

test.each([
  ['a pair of bars', '|x|+|y|', '\\left|x\\right|+\\left|y\\right|'],
  ['nested bars', '|x-|y||', '\\left|x-\\left|y\\right|\\right|'],
  ['bars in separate brackets', 'P(A|B)P(B|A)', 'P(A\\mid B)P(B\\mid A)'],
  ['brackets with a power', '(x+1)^2', '\\left(x+1\\right)^2'],
  ['a half-open interval', '[a,b)', '\\left[a,b\\right)'],
  ['an unpaired bracket', 'a)', 'a\\text{)}'],
  ['degrees', '30^\\circ', '30°'],
  ['a prime', "f'(x)", 'f\\prime(x)'],
  ['a leading relation', '=5', '\u200B=5'],
  ['an ionic charge', 'Na^+', 'Na^{+\u200B}'],
  ['a school macro', '\\cosec x', '\\operatorname{cosec}x'],
  ['two numbers that would read as one', '(3,4)', '(3,\\,4)'],
])('rewrites %s', (_, latex, expected) => {
  expect(prepareLatex(latex)).toBe(expected);
});

test.each([
  '\\sqrt[3]{x}',
  '1,00,000+2,500',
  '\\frac{1}{2(n-k+1)}',
  '\\text{a | b (c}',
  '\\left(x\\middle|y\\right)',
])('leaves %s unchanged', (latex) => {
  expect(prepareLatex(latex)).toBe(latex);
});
