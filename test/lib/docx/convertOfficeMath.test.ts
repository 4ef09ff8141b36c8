import { convertOfficeMath } from '@/lib/docx/equation/convertOfficeMath';
import { ACCENT_COMMANDS, SYMBOL_COMMANDS } from '@/lib/docx/equation/symbols';
import { parseLatex } from '@/lib/math/expression/parseLatex';
import { renderEquation } from '@/lib/math/renderEquation';
import { parseXml } from '@/lib/office/xml';

function writeMathRun(text: string, propertiesXml = '') {
  return `<m:r><m:rPr>${propertiesXml}</m:rPr><m:t>${text}</m:t></m:r>`;
}

/** A child that does not start with a tag is the text of a run. */
function writeElement(name: string, ...children: string[]) {
  const content = children.map((child) => (child.startsWith('<') ? child : writeMathRun(child)));
  return `<m:${name}>${content.join('')}</m:${name}>`;
}

function writeProperties(name: string, values: Record<string, string>) {
  return writeElement(
    `${name}Pr`,
    ...Object.entries(values).map(([key, value]) => `<m:${key} m:val="${value}"/>`),
  );
}

const HALF = writeElement('f', writeElement('num', '1'), writeElement('den', '2'));

function writeMatrix(...rows: string[][]) {
  return writeElement(
    'm',
    ...rows.map((cells) => writeElement('mr', ...cells.map((cell) => writeElement('e', cell)))),
  );
}

const CASES = [
  [
    'inner brackets',
    writeElement(
      'f',
      writeElement('num', '1'),
      writeElement('den', '2', writeElement('d', writeElement('e', 'n−k+1'))),
    ),
    '\\frac{1}{2(n-k+1)}',
  ],
  [
    'a linear fraction',
    writeElement(
      'f',
      writeProperties('f', { type: 'lin' }),
      writeElement('num', 'a+b'),
      writeElement('den', 'c'),
    ),
    '\\frac{a+b}{c}',
  ],
  [
    'both scripts',
    writeElement(
      'sSubSup',
      writeElement('e', 'x'),
      writeElement('sub', '1'),
      writeElement('sup', '2'),
    ),
    'x_{1}^{2}',
  ],
  [
    'a power of a power',
    writeElement(
      'sSup',
      writeElement('e', writeElement('sSup', writeElement('e', 'x'), writeElement('sup', '2'))),
      writeElement('sup', '3'),
    ),
    '{x^{2}}^{3}',
  ],
  [
    'scripts before a base',
    writeElement(
      'sPre',
      writeElement('sub', '6'),
      writeElement('sup', '14'),
      writeElement('e', 'C'),
    ),
    '{}_{6}^{14}C',
  ],
  [
    'a bar saved as a limit',
    writeElement('limUpp', writeElement('e', 'AB'), writeElement('lim', '¯')),
    '\\overline{AB}',
  ],
  [
    'a cube root',
    writeElement('rad', writeElement('deg', '3'), writeElement('e', 'x')),
    '\\sqrt[3]{x}',
  ],
  [
    'a square root',
    writeElement(
      'rad',
      writeProperties('rad', { degHide: '1' }),
      writeElement('deg'),
      writeElement('e', 'x'),
    ),
    '\\sqrt{x}',
  ],
  [
    'the default n-ary operator',
    writeElement('nary', writeElement('sub'), writeElement('sup'), writeElement('e', 'xdx')),
    '\\int xdx',
  ],
  [
    'a sum',
    writeElement(
      'nary',
      writeProperties('nary', { chr: '∑' }),
      writeElement('sub', 'i=1'),
      writeElement('sup', 'n'),
      writeElement('e', 'i'),
    ),
    '\\sum_{i=1}^{n}i',
  ],
  [
    'brackets around a fraction',
    writeElement('d', writeElement('e', HALF)),
    '\\left(\\frac{1}{2}\\right)',
  ],
  [
    'a determinant that holds a fraction',
    writeElement(
      'd',
      writeProperties('d', { begChr: '|', endChr: '|' }),
      writeElement('e', writeMatrix([HALF, '2', '3'], ['4', '5', '6'], ['7', '8', '9'])),
    ),
    '\\begin{vmatrix}\\frac{1}{2} & 2 & 3 \\\\ 4 & 5 & 6 \\\\ 7 & 8 & 9\\end{vmatrix}',
  ],
  [
    'an equation array',
    writeElement('eqArr', writeElement('e', 'x&amp;=1'), writeElement('e', 'y&amp;=2')),
    '\\begin{aligned}x&=1 \\\\ y&=2\\end{aligned}',
  ],
  [
    'cases',
    writeElement(
      'd',
      writeProperties('d', { begChr: '{', endChr: '' }),
      writeElement(
        'e',
        writeElement('eqArr', writeElement('e', '1,&amp;x≥0'), writeElement('e', '0,&amp;x&lt;0')),
      ),
    ),
    '\\begin{cases}1,&x\\ge0 \\\\ 0,&x<0\\end{cases}',
  ],
  [
    'a function',
    writeElement('func', writeElement('fName', 'sin'), writeElement('e', 'x')),
    '\\sin x',
  ],
  [
    'a function that LaTeX lacks',
    writeElement('func', writeElement('fName', 'cosec'), writeElement('e', 'θ')),
    '\\operatorname{cosec}\\theta',
  ],
  [
    'a limit',
    writeElement(
      'func',
      writeElement(
        'fName',
        writeElement('limLow', writeElement('e', 'lim'), writeElement('lim', 'x→0')),
      ),
      writeElement('e', 'x'),
    ),
    '\\lim_{x\\to0}x',
  ],
  [
    'a vector',
    writeElement('acc', writeProperties('acc', { chr: '\u20D7' }), writeElement('e', 'AB')),
    '\\overrightarrow{AB}',
  ],
  [
    'a bar',
    writeElement('bar', writeProperties('bar', { pos: 'top' }), writeElement('e', '3')),
    '\\overline{3}',
  ],
  [
    'a labelled arrow',
    writeElement(
      'groupChr',
      writeProperties('groupChr', { chr: '→', vertJc: 'bot' }),
      writeElement('e', '∆'),
    ),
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
  expect(convertOfficeMath(parseXml(writeElement('oMath', content)))).toBe(expected);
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
