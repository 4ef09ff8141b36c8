/** Rewrites LaTeX into forms whose Office math both Word and LibreOffice display. */
import { joinLatex } from '@/lib/math/latexReader';
import { expandSchoolMacros } from '@/lib/math/schoolMacros';

import { ZERO_WIDTH_SPACE } from '../conventions';

/** Text arguments, environment heads and sized delimiters are single tokens. */
const TOKEN_PATTERN =
  /\\(?:text[a-z]*|mbox|begin\{array\})\s*\{[^{}]*\}|\\(?:begin|end)\{[^{}]*\}|\\(?:left|right|middle|[bB]igg?[lrm]?)(?![a-zA-Z])\s*(?:\\[a-zA-Z]+|\\?.)|\\[a-zA-Z]+|\\?[^]/gu;
const GROUP_START_PATTERN = /^(?:\{|\\begin\{|\\left(?![a-zA-Z]))/;
const GROUP_END_PATTERN = /^(?:\}|\\end\{|\\right(?![a-zA-Z]))/;
const OPENING_BRACKETS = ['(', '[', '\\{'];
const CLOSING_BRACKETS = [')', ']', '\\}'];
const UNPAIRED_FORMS = new Map([
  ['|', '\\mid'],
  ...[...'()[]'].map((bracket): [string, string] => [bracket, `\\text{${bracket}}`]),
]);
const CELL_SEPARATOR_PATTERN = /^(?:&|\\\\)$/;
const BINARY_OPERATOR_PATTERN =
  /^(?:[=<>*/]|\\(?:times|div|cdot|ast|circ|[lg]eq?|neq?|approx|equiv|sim|propto|in|notin|cup|cap|su[bp]set(?:eq)?|perp|parallel|mid))$/;
/** What follows the first comma of 1,000 or 1,00,000. */
const THOUSANDS_PATTERN = /^(?:\d\d,)*\d{3}(?!\d)/;
const SIGN_PATTERN = /^(?:[+-]|\\pm|\\mp)$/;

function isOperator(token: string): boolean {
  return BINARY_OPERATOR_PATTERN.test(token) || SIGN_PATTERN.test(token);
}

/** A bar closes an open bar when it follows an operand, as the last two in `|x-|y||` do. */
function closesBar(tokens: string[], openIndex: number | undefined, index: number): boolean {
  if (openIndex === undefined || tokens[openIndex] !== '|') return false;
  return openIndex < index - 1 && !isOperator(tokens[index - 1] ?? '');
}

/**
 * Turns bare delimiters that LibreOffice cannot parse into `\left` and `\right`: bars, mixed pairs
 * such as `[0,1)`, and pairs that carry a script. An unpaired delimiter becomes a plain symbol.
 */
function pairDelimiters(tokens: string[]): string[] {
  const result = tokens.map((token) => UNPAIRED_FORMS.get(token) ?? token);
  const outerGroups: number[][] = [];
  let openIndexes: number[] = [];

  /** Pairs the delimiter at `openIndexes[stackIndex]` with the one at `closeIndex`. */
  function closePair(stackIndex: number, closeIndex: number): void {
    const [openIndex = 0] = openIndexes.splice(stackIndex);
    const [opening = '', closing = '', next = ''] = [openIndex, closeIndex, closeIndex + 1].map(
      (index) => tokens[index],
    );
    const isPlain =
      CLOSING_BRACKETS[OPENING_BRACKETS.indexOf(opening)] === closing && !/[_^]/.test(next);
    result[openIndex] = isPlain ? opening : `\\left${opening}`;
    result[closeIndex] = isPlain ? closing : `\\right${closing}`;
  }

  tokens.forEach((token, index) => {
    if (GROUP_START_PATTERN.test(token)) {
      outerGroups.push(openIndexes);
      openIndexes = [];
    } else if (GROUP_END_PATTERN.test(token)) {
      openIndexes = outerGroups.pop() ?? [];
    } else if (CELL_SEPARATOR_PATTERN.test(token)) {
      openIndexes = [];
    } else if (CLOSING_BRACKETS.includes(token)) {
      const stackIndex = openIndexes.findLastIndex((openIndex) => tokens[openIndex] !== '|');
      if (stackIndex >= 0) closePair(stackIndex, index);
    } else if (token === '|' && closesBar(tokens, openIndexes.at(-1), index)) {
      closePair(openIndexes.length - 1, index);
    } else if (token === '|' || OPENING_BRACKETS.includes(token)) {
      openIndexes.push(index);
    }
  });
  return result;
}

/** LibreOffice draws an error mark for a missing operand, as in `= 5` or `Na^{+}`. */
function addEmptyOperands(tokens: string[]): string[] {
  return tokens.map((token, index) => {
    if (!isOperator(token)) return token;
    const previous = tokens[index - 1] ?? '{';
    const next = tokens[index + 1] ?? '}';
    const isScript = previous === '^' || previous === '_';
    const isFirst =
      GROUP_START_PATTERN.test(previous) ||
      OPENING_BRACKETS.includes(previous) ||
      CELL_SEPARATOR_PATTERN.test(previous);
    const isLast =
      GROUP_END_PATTERN.test(next) ||
      CLOSING_BRACKETS.includes(next) ||
      CELL_SEPARATOR_PATTERN.test(next);
    const left = (isScript || isFirst) && !SIGN_PATTERN.test(token) ? ZERO_WIDTH_SPACE : '';
    const right = isScript || isLast ? ZERO_WIDTH_SPACE : '';
    return isScript ? `{${left}${token}${right}}` : left + token + right;
  });
}

/** Office math sets "3,4" as one number. Only a group of thousands may keep that look. */
function addSpaceAfterCommas(tokens: string[]): string[] {
  return tokens.map((token, index) => {
    if (token !== ',' || !/^\d$/.test(tokens[index - 1] ?? '')) return token;
    const nextText = tokens.slice(index + 1).join('');
    return /^\d/.test(nextText) && !THOUSANDS_PATTERN.test(nextText) ? ',\\,' : token;
  });
}

function replaceNotation(latex: string): string {
  return (
    latex
      .replace(/\^\s*(?:\\circ(?![a-zA-Z])|\{\s*\\circ\s*\})/g, '°')
      // LibreOffice draws the alignment points of an equation array as "∧".
      .replace(/\\begin\{(?:aligned|align\*?|split)\}/g, '\\begin{array}{rlrlrl}')
      .replace(/\\end\{(?:aligned|align\*?|split)\}/g, '\\end{array}')
  );
}

export function prepareLatex(latex: string): string {
  const source = replaceNotation(expandSchoolMacros(latex));
  const matches = [...source.matchAll(TOKEN_PATTERN)].filter(([token]) => token.trim() !== '');
  const spaces = matches.map((match) => (/\s/.test(source.charAt(match.index - 1)) ? ' ' : ''));
  // The prime character is already raised. In a superscript it would be too small to see.
  const tokens = matches.map(([token]) => (token === "'" ? '\\prime' : token));
  return joinLatex(
    addEmptyOperands(pairDelimiters(addSpaceAfterCommas(tokens))).map(
      (token, index) => spaces[index] + token,
    ),
  );
}
