import type { Atom, MathNode, Row, Structure } from './types';

/** Carries a script that has no visible base, as in ⁿCᵣ. */
export const EMPTY_BASE = '{}';

/** Symbols that separate the two sides of a statement. */
const RELATIONS = new Set(
  String.raw`= < > \le \leq \leqslant \ge \geq \geqslant \ne \neq \approx \equiv \propto \sim \cong
    \ncong \parallel \nparallel \perp \in \notin \subset \subseteq \nsubseteq \supset \to \rightarrow
    \Rightarrow \Leftrightarrow \implies \iff \rightleftharpoons`.split(/\s+/),
);
/** Symbols that end a term and cannot carry a power. */
const OPERATORS = new Set([
  ...RELATIONS,
  '\\ ',
  ...String.raw`+ - , ; : / ( [ \{ \pm \mp \times \div \cdot \mid \cup \cap \setminus \therefore
    \because \forall \exists \quad \qquad \; \displaystyle`.split(/\s+/),
]);
const FUNCTION_NAME =
  /^\\((arc)?(sin|cos|tan|cot|sec|csc|cosec)h?|log|ln|exp|operatorname)(?![a-zA-Z])/;
const LIMIT_OPERATOR = /^\\(i{1,3}nt|oint|sum|prod|lim|bigcup|bigcap)(?![a-zA-Z])/;

export function createAtom(latex: string): Atom {
  return { type: 'atom', latex };
}

/** Returns an empty string for a structure or a missing node. */
export function getAtomLatex(node: MathNode | undefined): string {
  return node?.type === 'atom' ? node.latex : '';
}

export function isScript(node: MathNode | undefined): boolean {
  return node?.type === 'superscript' || node?.type === 'subscript';
}

export function isOperator(node: MathNode | undefined): boolean {
  return OPERATORS.has(getAtomLatex(node));
}

export function isRelation(node: MathNode | undefined): boolean {
  return RELATIONS.has(getAtomLatex(node));
}

export function isFunctionName(node: MathNode | undefined): boolean {
  return FUNCTION_NAME.test(getAtomLatex(node));
}

export function isLimitOperator(node: MathNode | undefined): boolean {
  return LIMIT_OPERATOR.test(getAtomLatex(node));
}

export function isRoundBracket(node: MathNode | undefined): boolean {
  return node?.type === 'template' && node.delimiters.join('') === '\\left(\\right)';
}

export function isInteger(row: Row): boolean {
  return /^-?\d+$/.test(row.map((node) => getAtomLatex(node) || node.type).join(''));
}

/** True for the ½ of 2½. */
export function isMixedNumberFraction(row: Row, index: number): boolean {
  const node = row[index];
  const followsDigit = /^\d$/.test(getAtomLatex(row[index - 1]));
  return followsDigit && node?.type === 'fraction' && node.slots.every(isInteger);
}

export function getSlots(node: MathNode | undefined): Structure['slots'] {
  return node && node.type !== 'atom' ? node.slots : [];
}

export function isBaseMissing(row: Row, index: number): boolean {
  return isScript(row[index]) && (index === 0 || isOperator(row[index - 1]));
}

/** Returns the start of the run of scripts and primes that ends at `end`. */
export function findScriptsStart(row: Row, end: number): number {
  let start = end;
  while (isScript(row[start - 1]) || getAtomLatex(row[start - 1]) === "'") start--;
  return start;
}

/** Returns the end of the run of scripts that starts at `start`. */
export function findScriptsEnd(row: Row, start: number): number {
  let end = start;
  while (isScript(row[end])) end++;
  return end;
}

function findOpeningBracket(row: Row, closingIndex: number): number {
  let depth = 0;
  for (let index = closingIndex; index >= 0; index--) {
    const latex = getAtomLatex(row[index]);
    if (latex === ')' || latex === ']') depth++;
    if (latex === '(' || latex === '[') depth--;
    if (depth === 0) return index;
  }
  return closingIndex;
}

/** Returns the start of the number, symbol, bracket or structure, with its scripts, before `end`. */
export function findFactorStart(row: Row, end: number): number {
  const isNumeral = (index: number): boolean => /^[\d.]$/.test(getAtomLatex(row[index]));
  let start = findScriptsStart(row, end) - 1;
  if (start < 0 || isOperator(row[start]) || isLimitOperator(row[start])) return end;
  if (isMixedNumberFraction(row, start)) start--;
  while (isNumeral(start) && isNumeral(start - 1)) start--;
  return findOpeningBracket(row, start);
}

/** Returns the node that carries the scripts, if any, that end at `end`. */
export function findBase(row: Row, end: number): MathNode | undefined {
  return row[findScriptsStart(row, end) - 1];
}

/** Returns the start of the product of factors before `end`, without a leading ½ or d/dx. */
export function findTermStart(row: Row, end: number): number {
  let start = findFactorStart(row, end);
  while (findFactorStart(row, start) < start && row[start - 1]?.type !== 'fraction') {
    start = findFactorStart(row, start);
  }
  return start;
}
