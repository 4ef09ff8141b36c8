/** Rewrites LaTeX into forms whose Office math both Word and LibreOffice display. */
import { joinLatex } from '@/lib/math/latexReader';
import { expandSchoolMacros } from '@/lib/math/schoolMacros';

import { ZERO_WIDTH_SPACE } from '../conventions';

/** Text arguments, environment heads and sized delimiters are single tokens. */
const TOKEN_PATTERN =
  /\\(?:text[a-z]*|mbox|begin\{array\})\s*\{[^{}]*\}|\\(?:begin|end)\{[^{}]*\}|\\(?:left|right|middle|[bB]igg?[lrm]?)(?![a-zA-Z])\s*(?:\\[a-zA-Z]+|\\?.)|\\[a-zA-Z]+|\\?[^]/gu;
const SCOPE_START_PATTERN = /^(?:[{(]|\\\{|\\begin\{|\\left(?![a-zA-Z]))/;
const SCOPE_END_PATTERN = /^(?:[})]|\\\}|\\end\{|\\right(?![a-zA-Z]))/;
const CELL_SEPARATOR_PATTERN = /^(?:&|\\\\)$/;
const BINARY_OPERATOR_PATTERN =
  /^(?:[=<>*/]|\\(?:times|div|cdot|ast|circ|[lg]eq?|neq?|approx|equiv|sim|propto|in|notin|cup|cap|su[bp]set(?:eq)?|perp|parallel|mid|to|rightarrow))$/;
const SIGN_PATTERN = /^(?:[+-]|\\pm|\\mp)$/;

function isOperator(token: string): boolean {
  return BINARY_OPERATOR_PATTERN.test(token) || SIGN_PATTERN.test(token);
}

/** LibreOffice reads a bare bar as "or". A pair becomes delimiters, and a single bar `\mid`. */
function pairBars(tokens: string[]): string[] {
  const result = [...tokens];
  const outerScopes: number[][] = [];
  let openIndexes: number[] = [];
  tokens.forEach((token, index) => {
    if (SCOPE_START_PATTERN.test(token)) {
      outerScopes.push(openIndexes);
      openIndexes = [];
    } else if (SCOPE_END_PATTERN.test(token)) {
      openIndexes = outerScopes.pop() ?? [];
    } else if (CELL_SEPARATOR_PATTERN.test(token)) {
      openIndexes = [];
    } else if (token === '|') {
      const followsOperand =
        openIndexes.at(-1) !== index - 1 && !isOperator(tokens[index - 1] ?? '');
      const openIndex = followsOperand ? openIndexes.pop() : undefined;
      if (openIndex === undefined) openIndexes.push(index);
      else result[openIndex] = '\\left|';
      result[index] = openIndex === undefined ? '\\mid' : '\\right|';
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
    const isFirst = SCOPE_START_PATTERN.test(previous) || CELL_SEPARATOR_PATTERN.test(previous);
    const isLast = SCOPE_END_PATTERN.test(next) || CELL_SEPARATOR_PATTERN.test(next);
    const left = (isScript || isFirst) && !SIGN_PATTERN.test(token) ? ZERO_WIDTH_SPACE : '';
    const right = isScript || isLast ? ZERO_WIDTH_SPACE : '';
    return isScript ? `{${left}${token}${right}}` : left + token + right;
  });
}

export function prepareLatex(latex: string): string {
  const source = expandSchoolMacros(latex).replace(
    /\^\s*(?:\\circ(?![a-zA-Z])|\{\s*\\circ\s*\})/g,
    '°',
  );
  const matches = [...source.matchAll(TOKEN_PATTERN)].filter(([token]) => token.trim() !== '');
  const spaces = matches.map((match) => (/\s/.test(source.charAt(match.index - 1)) ? ' ' : ''));
  const tokens = addEmptyOperands(pairBars(matches.map(([token]) => token)));
  return joinLatex(tokens.map((token, index) => spaces[index] + token));
}
