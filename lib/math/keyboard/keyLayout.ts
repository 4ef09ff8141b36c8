import { i18n } from '@/lib/i18n';

import type { ExpressionCommand } from './editorState';
import { NAMED_KEYS, type NamedKey } from './namedKeys';
import type { MatrixEnvironment } from './templates';

export interface LetterModifiers {
  isCapital: boolean;
  isUpright: boolean;
}

export type KeyAction =
  | ExpressionCommand
  | { type: 'openMatrixPicker'; environment: MatrixEnvironment }
  | { type: 'openTextPrompt' }
  | { type: 'toggleModifier'; modifier: keyof LetterModifiers };

export type KeyFace =
  | { type: 'latex'; latex: string }
  | { type: 'text' | 'italicLetter' | 'uprightLetter'; text: string }
  | { type: 'shift' };

/** A LaTeX face as a single SVG path, so that showing a tab parses no XML. */
export interface KeyArtwork {
  viewBox: string;
  pathData: string;
  widthEm: number;
  heightEm: number;
}

export interface MathKey {
  label: string;
  face: KeyFace;
  action: KeyAction;
  isShaded?: boolean;
}

export const NO_MODIFIERS: LetterModifiers = { isCapital: false, isUpright: false };

const DIGIT_ROWS = ['1 2 3 4 5 plus minus', '6 7 8 9 0 point equals'];

/**
 * Six rows of seven keys per tab. An entry is the name of a key, a digit, a letter, a Greek
 * letter's command, a unit in quotes, or a chemical element in square brackets.
 */
const TAB_ROWS = {
  basic: [
    'fraction power subscript squareRoot nthRoot roundBrackets sin',
    'definiteIntegral sum matrix absoluteValue \\pi \\theta log',
    'a x 7 8 9 divide less',
    'b y 4 5 6 times greater',
    'c square 1 2 3 minus plusMinus',
    'n degree 0 point equals plus comma',
  ],
  letters: [
    'a b c d e f g',
    'h i j k l m n',
    'o p q r s t u',
    'shift v w x y z space',
    '1 2 3 4 5 subscript upright',
    '6 7 8 9 0 equals text',
  ],
  symbols: [
    'lessOrEqual greaterOrEqual notEqual approximately identical proportional minusPlus',
    'mixedNumber dot ratio slash percent rupee ellipsis',
    'squareBrackets curlyBrackets leftOpenInterval rightOpenInterval suchThat infinity emptySet',
    'elementOf notElementOf subset subsetOrEqual notSubset union intersection',
    'naturalNumbers integers rationalNumbers realNumbers complexNumbers prime bar',
    'therefore because implies ifAndOnlyIf arrow forAll exists',
  ],
  trigonometry: [
    'sin cos tan cosec sec cot \\theta',
    'inverseSin inverseCos inverseTan inverseCosec inverseSec inverseCot \\pi',
    'fraction square cube squareRoot roundBrackets degree times',
    'A B C x y \\alpha \\beta',
    ...DIGIT_ROWS,
  ],
  geometry: [
    'angle triangle degree congruent similar parallel perpendicular',
    'bar arc ray line fraction square "cm"',
    'A B C D E F O',
    'P Q R S T circle notParallel',
    ...DIGIT_ROWS,
  ],
  functions: [
    'log logBase naturalLog exponential function floor roundBrackets',
    'combinations permutations binomial factorial n r x',
    'matrix determinant transpose inverse A B I',
    'twoCases threeCases simultaneous fraction square cube power',
    ...DIGIT_ROWS,
  ],
  calculus: [
    'integral definiteIntegral evaluated differential plainSum product infinity',
    'limit derivative derivativeOf secondDerivative function prime doublePrime',
    'sin cos tan log exponential squareRoot \\pi',
    'x y t fraction square power roundBrackets',
    ...DIGIT_ROWS,
  ],
  vectors: [
    'vectorA vectorB vectorC vectorR vector hat ray',
    'unitVectorI unitVectorJ unitVectorK dot times absoluteValue roundBrackets',
    'x y z \\lambda \\mu \\theta comma',
    'fraction square squareRoot partial partialDerivative doubleIntegral contourIntegral',
    ...DIGIT_ROWS,
  ],
  greek: [
    '\\alpha \\beta \\gamma \\delta \\varepsilon \\zeta \\eta',
    '\\theta \\iota \\kappa \\lambda \\mu \\nu \\xi',
    '\\pi \\rho \\sigma \\tau \\upsilon \\phi \\chi',
    '\\psi \\omega \\Gamma \\Delta \\Theta \\Lambda \\Xi',
    '\\Pi \\Sigma \\Upsilon \\Phi \\Psi \\Omega comma',
    'fraction square subscript roundBrackets equals plus minus',
  ],
  science: [
    '"mm" "cm" "m" "km" "g" "kg" "L"',
    '"s" "h" "N" "J" "W" "V" "A"',
    'powerOfTen isotope times \\Delta \\Omega celsius text',
    'fraction square cube inverse power subscript slash',
    ...DIGIT_ROWS,
  ],
  chemistry: [
    'arrow labelledArrow doublyLabelledArrow equilibrium labelledEquilibrium gas precipitate',
    '[H] [C] [N] [O] [S] [Cl] [Na]',
    '[K] [Ca] [Mg] [Al] [Zn] [Fe] [Cu]',
    '[Pb] [Ag] \\Delta subscript power roundBrackets text',
    ...DIGIT_ROWS,
  ],
};

export type KeyTab = keyof typeof TAB_ROWS;
export const KEY_TABS = Object.keys(TAB_ROWS) as KeyTab[];

const SHADED_KEYS = ['plus', 'minus', 'times', 'divide', 'space'];

const t = i18n.getFixedT(null, 'math');

/** Keys that do more than insert fixed LaTeX. */
const ACTION_KEYS: Record<string, MathKey> = {
  fraction: {
    label: t('keys.fraction'),
    face: { type: 'latex', latex: '\\frac\\square\\square' },
    action: { type: 'insertFraction' },
  },
  matrix: createMatrixKey(t('keys.matrix'), 'bmatrix', '[]'),
  determinant: createMatrixKey(t('keys.determinant'), 'vmatrix', '||'),
  text: {
    label: t('keys.text'),
    face: { type: 'text', text: t('faces.text') },
    action: { type: 'openTextPrompt' },
    isShaded: true,
  },
  shift: {
    label: t('keys.shift'),
    face: { type: 'shift' },
    action: { type: 'toggleModifier', modifier: 'isCapital' },
    isShaded: true,
  },
  upright: {
    label: t('keys.upright'),
    face: { type: 'text', text: t('faces.upright') },
    action: { type: 'toggleModifier', modifier: 'isUpright' },
    isShaded: true,
  },
};

function createMatrixKey(label: string, environment: MatrixEnvironment, brackets: string): MathKey {
  const cells = '\\substack{\\square\\,\\square\\\\\\square\\,\\square}';
  return {
    label,
    face: { type: 'latex', latex: `\\left${brackets[0]}${cells}\\right${brackets[1]}` },
    action: { type: 'openMatrixPicker', environment },
  };
}

function createInsertKey(label: string, latex: string, face?: KeyFace): MathKey {
  return { label, face: face ?? { type: 'latex', latex }, action: { type: 'insertLatex', latex } };
}

function createNamedKey(name: keyof typeof NAMED_KEYS): MathKey {
  const { latex, faceText, faceLatex = latex }: NamedKey = NAMED_KEYS[name];
  const face: KeyFace = faceText
    ? { type: 'text', text: faceText }
    : { type: 'latex', latex: faceLatex };
  return {
    ...createInsertKey(t(`keys.${name}`), latex, face),
    isShaded: SHADED_KEYS.includes(name),
  };
}

function describeLetter(letter: string): string {
  return /^[A-Z]/.test(letter) ? t('capitalLetter', { letter }) : letter;
}

function createLetterKey(entry: string, { isCapital, isUpright }: LetterModifiers): MathKey {
  const text = isCapital ? entry.toUpperCase() : entry;
  const label = describeLetter(text);
  if (!isUpright) return createInsertKey(label, text, { type: 'italicLetter', text });
  const face: KeyFace = { type: 'uprightLetter', text };
  return createInsertKey(t('uprightLetter', { letter: label }), `\\mathrm{${text}}`, face);
}

function createUnitKey(text: string): MathKey {
  return {
    label: t('unit', { symbol: text }),
    face: { type: 'uprightLetter', text },
    action: { type: 'insertText', text },
  };
}

function createElementKey(symbol: string): MathKey {
  return createInsertKey(symbol, `\\mathrm{${symbol}}`, { type: 'uprightLetter', text: symbol });
}

function createKey(entry: string, modifiers: LetterModifiers): MathKey {
  const actionKey = ACTION_KEYS[entry];
  if (actionKey) return actionKey;
  if (entry in NAMED_KEYS) return createNamedKey(entry as keyof typeof NAMED_KEYS);
  if (entry.startsWith('"')) return createUnitKey(entry.slice(1, -1));
  if (entry.startsWith('[')) return createElementKey(entry.slice(1, -1));
  if (entry.startsWith('\\')) {
    return createInsertKey(describeLetter(entry.replace(/^\\(var)?/, '')), entry);
  }
  if (/^\d$/.test(entry)) return createInsertKey(entry, entry, { type: 'text', text: entry });
  if (/^[a-z]$/i.test(entry)) return createLetterKey(entry, modifiers);
  throw new Error(`Unknown key "${entry}" in TAB_ROWS`);
}

/** `modifiers` apply to the letters tab only. */
export function getKeyRows(tab: KeyTab, modifiers: LetterModifiers = NO_MODIFIERS): MathKey[][] {
  const activeModifiers = tab === 'letters' ? modifiers : NO_MODIFIERS;
  return TAB_ROWS[tab].map((row) =>
    row.split(' ').map((entry) => createKey(entry, activeModifiers)),
  );
}
