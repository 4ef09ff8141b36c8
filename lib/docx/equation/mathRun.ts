import { joinLatex } from '@/lib/math/latexReader';
import { findChild, findDescendants, type XmlElement } from '@/lib/office/xml';

import { FUNCTION_NAMES, SYMBOL_COMMANDS } from './symbols';

const SCRIPT_COMMANDS: Record<string, string | undefined> = {
  'double-struck': '\\mathbb',
  script: '\\mathcal',
  fraktur: '\\mathfrak',
  'sans-serif': '\\mathsf',
  monospace: '\\mathtt',
};
const STYLE_COMMANDS: Record<string, string | undefined> = {
  p: '\\mathrm',
  b: '\\mathbf',
  bi: '\\boldsymbol',
};
const TEXT_ESCAPES: Record<string, string | undefined> = {
  '\\': '$\\backslash$',
  '^': '$\\hat{}$',
  '~': '$\\sim$',
};

/** Zero-width spaces, invisible operators and Word's invisible grouping brackets. */
const INVISIBLE_CHARACTERS = /[\u200B\u2060-\u2064〖〗]/g;
/** LaTeX adds its own space around these. */
const SPACED_OPERATOR = / ?([=+<>−×÷≤≥≠-]) ?|(,)\u2009/g;
/** Latin words, words in scripts that the maths fonts lack, and single characters. */
const TOKEN_PATTERN =
  /([A-Za-z]+)|([\u0400-\u1FFF\u3040-\u9FFF][\u0400-\u1FFF\u3040-\u9FFF ]*)|[^]/gu;

/** LibreOffice saves function names as ordinary letters. These are unlikely to be products. */
const UNSTYLED_FUNCTION_PATTERN = /^(?:sin|cos|tan|cot|sec|csc|cosec|log|ln|lim)$/;
const DEGREE_SIGN = '^{\\circ}';

/** Joins `parts`, with an empty group between two superscripts, which LaTeX would reject. */
export function joinParts(parts: string[]): string {
  const fragments = parts.filter(Boolean);
  return joinLatex(
    fragments.map((fragment, index) => {
      const followsScript = /\^.*\}$/.test(fragments[index - 1] ?? '');
      return /^['^]/.test(fragment) && followsScript ? `{}${fragment}` : fragment;
    }),
  );
}

/** Reads `m:name` from the properties of `element`. A property without a value is `on`. */
export function readMathProperty(element: XmlElement, name: string): string | undefined {
  const property = findChild(element, `${element.name}Pr`, `m:${name}`);
  return property && (property.attributes['m:val'] ?? 'on');
}

export function hasMathFlag(element: XmlElement, name: string): boolean {
  return ['on', '1', 'true'].includes(readMathProperty(element, name) ?? '');
}

function readRunText(run: XmlElement): string {
  return [...findDescendants(run, 'm:t'), ...findDescendants(run, 'w:t')]
    .map(({ text }) => text)
    .join('')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u{1D400}-\u{1D7FF}ℎ]/gu, (letter) => letter.normalize('NFKC'));
}

export function convertFunctionName(name: string): string {
  return FUNCTION_NAMES.has(name) ? `\\${name}` : `\\operatorname{${name}}`;
}

function convertText(text: string): string {
  const escapedText = text.replace(/[\\^~{}%#$_&]/g, (sign) => TEXT_ESCAPES[sign] ?? `\\${sign}`);
  return text && `\\text{${escapedText}}`;
}

/** Converts an `m:r`. With `allowsAlignment`, `&` aligns rows and `#` precedes a row's number. */
export function convertMathRun(run: XmlElement, allowsAlignment: boolean): string {
  const text = readRunText(run);
  if (run.name === 'w:r' || hasMathFlag(run, 'nor')) return convertText(text);
  const style = readMathProperty(run, 'sty') ?? 'i';
  const fontCommand = SCRIPT_COMMANDS[readMathProperty(run, 'scr') ?? ''] ?? STYLE_COMMANDS[style];

  const tokens = [...text.replace(SPACED_OPERATOR, '$1$2').matchAll(TOKEN_PATTERN)];
  const parts = tokens.map(([token, latinWord, otherWord]) => {
    if (otherWord) return convertText(otherWord);
    const isFunction =
      UNSTYLED_FUNCTION_PATTERN.test(token) || (style === 'p' && FUNCTION_NAMES.has(token));
    if (isFunction) return convertFunctionName(token);
    if (latinWord) return fontCommand ? `${fontCommand}{${latinWord}}` : latinWord;
    if (token === '&' && allowsAlignment) return token;
    if (token === '#' && allowsAlignment) return '\\qquad';
    return token === '°' ? DEGREE_SIGN : (SYMBOL_COMMANDS[token] ?? token);
  });
  return joinParts([allowsAlignment && hasMathFlag(run, 'aln') ? '&' : '', ...parts]);
}
