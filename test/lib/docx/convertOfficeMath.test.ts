import { convertOfficeMath } from '@/lib/docx/equation/convertOfficeMath';
import { ACCENT_COMMANDS, SYMBOL_COMMANDS } from '@/lib/docx/equation/symbols';
import { parseLatex } from '@/lib/math/expression/parseLatex';
import { renderEquation } from '@/lib/math/renderEquation';
import { parseXml } from '@/lib/office/xml';

function writeMathRun(text: string, propertiesXml = '') {
  return `<m:r><m:rPr>${propertiesXml}</m:rPr><m:t>${text}</m:t></m:r>`;
}

/** A child that does not start with a tag is the text of a run. */
function write(name: string, ...children: string[]) {
  const content = children.map((child) => (child.startsWith('<') ? child : writeMathRun(child)));
  return `<m:${name}>${content.join('')}</m:${name}>`;
}

function writeProperties(name: string, values: Record<string, string>) {
  return write(
    `${name}Pr`,
    ...Object.entries(values).map(([key, value]) => `<m:${key} m:val="${value}"/>`),
  );
}

const HALF = write('f', write('num', '1'), write('den', '2'));

function writeMatrix(...rows: string[][]) {
  return write('m', ...rows.map((cells) => write('mr', ...cells.map((cell) => write('e', cell)))));
}

const CASES = [
  [
    'inner brackets',
    write('f', write('num', '1'), write('den', '2', write('d', write('e', 'n−k+1')))),
    '\\frac{1}{2(n-k+1)}',
  ],
  [
    'a linear fraction',
    write('f', writeProperties('f', { type: 'lin' }), write('num', 'a+b'), write('den', 'c')),
    '\\frac{a+b}{c}',
  ],
  [
    'both scripts',
    write('sSubSup', write('e', 'x'), write('sub', '1'), write('sup', '2')),
    'x_{1}^{2}',
  ],
  [
    'a power of a power',
    write('sSup', write('e', write('sSup', write('e', 'x'), write('sup', '2'))), write('sup', '3')),
    '{x^{2}}^{3}',
  ],
  [
    'scripts before a base',
    write('sPre', write('sub', '6'), write('sup', '14'), write('e', 'C')),
    '{}_{6}^{14}C',
  ],
  [
    'a bar saved as a limit',
    write('limUpp', write('e', 'AB'), write('lim', '¯')),
    '\\overline{AB}',
  ],
  ['a cube root', write('rad', write('deg', '3'), write('e', 'x')), '\\sqrt[3]{x}'],
  [
    'a square root',
    write('rad', writeProperties('rad', { degHide: '1' }), write('deg'), write('e', 'x')),
    '\\sqrt{x}',
  ],
  [
    'the default n-ary operator',
    write('nary', write('sub'), write('sup'), write('e', 'xdx')),
    '\\int xdx',
  ],
  [
    'a sum',
    write(
      'nary',
      writeProperties('nary', { chr: '∑' }),
      write('sub', 'i=1'),
      write('sup', 'n'),
      write('e', 'i'),
    ),
    '\\sum_{i=1}^{n}i',
  ],
  ['brackets around a fraction', write('d', write('e', HALF)), '\\left(\\frac{1}{2}\\right)'],
  [
    'a determinant that holds a fraction',
    write(
      'd',
      writeProperties('d', { begChr: '|', endChr: '|' }),
      write('e', writeMatrix([HALF, '2', '3'], ['4', '5', '6'], ['7', '8', '9'])),
    ),
    '\\begin{vmatrix}\\frac{1}{2} & 2 & 3 \\\\ 4 & 5 & 6 \\\\ 7 & 8 & 9\\end{vmatrix}',
  ],
  [
    'an equation array',
    write('eqArr', write('e', 'x&amp;=1'), write('e', 'y&amp;=2')),
    '\\begin{aligned}x&=1 \\\\ y&=2\\end{aligned}',
  ],
  [
    'cases',
    write(
      'd',
      writeProperties('d', { begChr: '{', endChr: '' }),
      write('e', write('eqArr', write('e', '1,&amp;x≥0'), write('e', '0,&amp;x&lt;0'))),
    ),
    '\\begin{cases}1,&x\\ge0 \\\\ 0,&x<0\\end{cases}',
  ],
  ['a function', write('func', write('fName', 'sin'), write('e', 'x')), '\\sin x'],
  [
    'a function that LaTeX lacks',
    write('func', write('fName', 'cosec'), write('e', 'θ')),
    '\\operatorname{cosec}\\theta',
  ],
  [
    'a limit',
    write(
      'func',
      write('fName', write('limLow', write('e', 'lim'), write('lim', 'x→0'))),
      write('e', 'x'),
    ),
    '\\lim_{x\\to0}x',
  ],
  [
    'a vector',
    write('acc', writeProperties('acc', { chr: '\u20D7' }), write('e', 'AB')),
    '\\overrightarrow{AB}',
  ],
  ['a bar', write('bar', writeProperties('bar', { pos: 'top' }), write('e', '3')), '\\overline{3}'],
  [
    'a labelled arrow',
    write('groupChr', writeProperties('groupChr', { chr: '→', vertJc: 'bot' }), write('e', '∆')),
    '\\xrightarrow{\\Delta}',
  ],
  ['a function name typed as ordinary letters', '2sinθ', '2\\sin\\theta'],
  ['degrees', '∠A = 30°', '\\angle A=30^{\\circ}'],
  ['leading zeros', '007', '007'],
  ['mathematical italic letters', '𝑥+𝜋', 'x+\\pi'],
  ['Hindi words', 'चाल=5', '\\text{चाल}=5'],
  ['reserved characters', '{5%}#$_', '\\{5\\%\\}\\#\\$\\_'],
  [
    'reserved characters in text',
    writeMathRun('50% {a_b} \\', '<m:nor/>'),
    '\\text{50\\% \\{a\\_b\\} $\\backslash$}',
  ],
];

test.each(CASES)('converts %s', (_, content, expected) => {
  expect(convertOfficeMath(parseXml(write('oMath', content)))).toBe(expected);
});

test.each(CASES)(
  'gives LaTeX that renders and opens in the maths keyboard for %s',
  (_name, _content, latex) => {
    expect(renderEquation(latex, false).status).toBe('rendered');
    expect(() => parseLatex(latex)).not.toThrow();
  },
);

test('uses only commands that render', () => {
  const commands = [...Object.values(SYMBOL_COMMANDS), ...Object.values(ACCENT_COMMANDS).flat()];

  expect(
    commands.filter((command) => renderEquation(`a${command}{b}`, false).status !== 'rendered'),
  ).toEqual([]);
});
