import type toolStrings from '@/lib/i18n/en/tools.json';

export type KeyName = keyof (typeof toolStrings)['calculator']['keys'];
export type KeyCommand = 'secondary' | 'backspace' | 'clear' | 'equals';

export interface KeyFace {
  text: string;
  /** Raised, before `text`: the degree of a root. */
  prefix?: string;
  superscript?: string;
  isItalic?: boolean;
}

export type CalculatorKey = {
  /** Selects the spoken label. A digit has none. */
  name?: KeyName;
  face: KeyFace;
  isNumeric?: boolean;
} & ({ command: KeyCommand } | { command?: undefined; term: string });

export interface KeypadMode {
  isSecondary: boolean;
  isHyperbolic: boolean;
}

function defineKey(name: KeyName, face: string | KeyFace, term: string): CalculatorKey {
  return { name, face: typeof face === 'string' ? { text: face } : face, term };
}

function defineCommand(command: KeyCommand, text: string): CalculatorKey {
  return { name: command, face: { text }, command };
}

function defineDigits(digits: string): CalculatorKey[] {
  return [...digits].map((digit) => ({ face: { text: digit }, isNumeric: true, term: digit }));
}

function createItalicFace(text: string, superscript?: string): KeyFace {
  return { text, superscript, isItalic: true };
}

function defineTrigonometricKey(
  ratio: 'sin' | 'cos' | 'tan',
  { isSecondary, isHyperbolic }: KeypadMode,
): CalculatorKey {
  const name = isHyperbolic ? (`${ratio}h` as const) : ratio;
  return isSecondary
    ? defineKey(`a${name}`, { text: name, superscript: '−1' }, `${name}⁻¹(`)
    : defineKey(name, name, `${name}(`);
}

const PRIMARY_ROWS = [
  [
    defineKey('square', createItalicFace('x', '2'), '²'),
    defineKey('power', createItalicFace('x', 'y'), '^'),
    defineKey('sqrt', createItalicFace('√x'), '√('),
    defineKey('log', 'log', 'log('),
    defineKey('ln', 'ln', 'ln('),
  ],
  [
    defineKey('factorial', createItalicFace('n!'), '!'),
    defineKey('openBracket', '(', '('),
    defineKey('closeBracket', ')', ')'),
    defineKey('percent', '%', '%'),
    defineKey('e', createItalicFace('e'), 'e'),
  ],
];

const SECONDARY_ROWS = [
  [
    defineKey('cube', createItalicFace('x', '3'), '³'),
    defineKey('root', { text: '√y', prefix: 'x', isItalic: true }, 'ˣ√('),
    defineKey('cbrt', { text: '√x', prefix: '3', isItalic: true }, '∛('),
    defineKey('powerOfTen', { text: '10', superscript: 'x' }, '10^('),
    defineKey('powerOfE', createItalicFace('e', 'x'), 'e^('),
  ],
  [
    defineKey('reciprocal', createItalicFace('x', '−1'), '⁻¹'),
    defineKey('combinations', 'nCr', ' C '),
    defineKey('permutations', 'nPr', ' P '),
    defineKey('abs', createItalicFace('| x |'), 'abs('),
    defineKey('e', createItalicFace('e'), 'e'),
  ],
];

const NUMBER_ROWS = [
  [...defineDigits('789'), defineCommand('backspace', '⌫'), defineCommand('clear', 'AC')],
  [...defineDigits('456'), defineKey('multiply', '×', ' × '), defineKey('divide', '÷', ' ÷ ')],
  [...defineDigits('123'), defineKey('add', '+', ' + '), defineKey('subtract', '−', ' − ')],
  [
    ...defineDigits('0'),
    { ...defineKey('point', '.', '.'), isNumeric: true },
    { ...defineKey('exponent', 'EXP', 'E'), isNumeric: true },
    defineKey('answer', 'Ans', 'Ans'),
    defineCommand('equals', '='),
  ],
];

export function buildKeypadRows(mode: KeypadMode): CalculatorKey[][] {
  return [
    [
      defineCommand('secondary', '2nd'),
      ...(['sin', 'cos', 'tan'] as const).map((ratio) => defineTrigonometricKey(ratio, mode)),
      defineKey('pi', createItalicFace('π'), 'π'),
    ],
    ...(mode.isSecondary ? SECONDARY_ROWS : PRIMARY_ROWS),
    ...NUMBER_ROWS,
  ];
}
