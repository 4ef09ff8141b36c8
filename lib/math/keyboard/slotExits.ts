/**
 * Decides when a key belongs after the slot that holds the caret, as "=" does in 2ˣ = 8.
 * A key that could continue the slot, as "−" does in e¹⁻ˣ, stays in it.
 */
import { getRow } from '@/lib/math/expression/caret';
import {
  findBase,
  findScriptsEnd,
  getAtomLatex,
  isFunctionName,
  isInteger,
  isLimitOperator,
  isMixedNumberFraction,
  isOperator,
  isRelation,
  isRoundBracket,
} from '@/lib/math/expression/nodes';
import type { Expression, MathNode, Row, Structure } from '@/lib/math/expression/types';

import { acceptsAtomCount, isElement } from './chemicalFormula';

/** An accent that names a vector, ray, line or arc. */
const NAMING_ACCENT = /^\\(vec|hat|over(paren|(left)?rightarrow))\{/;
const VALUE_TEMPLATE = /^\\(sqrt|overline|left\||left\\lfloor)/;
const VALUE_SUFFIX = /^\\(%|uparrow|downarrow)$/;
const SIGN = /^[-+]$/;
/** The space that starts "dx". */
const DIFFERENTIAL_SPACE = '\\,';

/** A structure whose last slot is filled and ends at the caret. */
interface Enclosure {
  structure: Structure;
  slot: Row;
  /** The row that holds the structure, and its index there. */
  row: Row;
  index: number;
  /** An integral sign precedes the structure or one of its ancestors. */
  isInIntegral: boolean;
}

function isText(node: MathNode): boolean {
  return getAtomLatex(node).startsWith('\\text{');
}

function isUprightSymbol(node: MathNode): boolean {
  return getAtomLatex(node).startsWith('\\mathrm{');
}

function isNamingAccent({ structure }: Enclosure): boolean {
  return NAMING_ACCENT.test(structure.delimiters[0] ?? '');
}

/** True for the subscripts of H₂ and (OH)₂. */
function isAtomCount({ structure, slot, row, index }: Enclosure): boolean {
  return structure.type === 'subscript' && isInteger(slot) && acceptsAtomCount(row, index - 1);
}

function isIonCharge({ structure, slot, row, index }: Enclosure): boolean {
  const endsWithSign = SIGN.test(getAtomLatex(slot.at(-1)));
  return structure.type === 'superscript' && endsWithSign && isElement(findBase(row, index));
}

/** True for a slot that holds one number or name, which no operator or unit can continue. */
function holdsSingleToken(enclosure: Enclosure): boolean {
  return (
    isAtomCount(enclosure) ||
    isIonCharge(enclosure) ||
    isNamingAccent(enclosure) ||
    isMixedNumberFraction(enclosure.row, enclosure.index)
  );
}

/** False for brackets, grids and the subscripts that hold a condition, as under ∑ or after "]". */
function holdsOnlyValues(enclosure: Enclosure): boolean {
  const { structure, row, index } = enclosure;
  if (holdsSingleToken(enclosure)) return true;
  if (structure.type === 'template') return VALUE_TEMPLATE.test(structure.delimiters[0] ?? '');
  if (structure.type !== 'subscript') return structure.type !== 'grid';
  const base = findBase(row, index);
  return base?.type === 'atom' && !isLimitOperator(base);
}

function endsAtNode(enclosure: Enclosure, node: MathNode, isCaretManual: boolean): boolean {
  const { structure, slot, row, index, isInIntegral } = enclosure;
  const latex = getAtomLatex(node);
  const isSubscript = structure.type === 'subscript';
  if (isRelation(node)) return holdsOnlyValues(enclosure);
  if (isElement(node))
    return isIonCharge(enclosure) || (isSubscript && !slot.some(isUprightSymbol));
  if (isCaretManual) return false;

  if (isOperator(node) || VALUE_SUFFIX.test(latex)) return holdsSingleToken(enclosure);
  if (isRoundBracket(node)) return isAtomCount(enclosure) || isIonCharge(enclosure);
  if (isText(node)) {
    return holdsSingleToken(enclosure) || (structure.type === 'superscript' && isInteger(slot));
  }
  if (latex === DIFFERENTIAL_SPACE) {
    return isInIntegral && !slot.some(isLimitOperator) && holdsOnlyValues(enclosure);
  }
  const isIndex =
    isSubscript && holdsOnlyValues(enclosure) && !isFunctionName(findBase(row, index));
  return node.type === 'superscript' && isIndex;
}

function findEnclosure({ root, caret: { path, index } }: Expression): Enclosure | null {
  const step = path.at(-1);
  if (!step) return null;
  const row = getRow(root, path.slice(0, -1));
  const structure = row[step.nodeIndex];
  if (!structure || structure.type === 'atom') return null;
  const slot = getRow(root, path);
  const isAtEnd = step.slotIndex === structure.slots.length - 1 && index === slot.length;
  if (!isAtEnd || slot.length === 0) return null;

  const isInIntegral = path.some(({ nodeIndex }, depth) =>
    getRow(root, path.slice(0, depth)).slice(0, nodeIndex).some(isLimitOperator),
  );
  return { structure, slot, row, index: step.nodeIndex, isInIntegral };
}

/** Moves the caret out of each structure that `node` ends rather than continues. */
export function exitEndedSlots(expression: Expression, node: MathNode): Expression {
  const { root, caret, isCaretManual = false } = expression;
  const enclosure = findEnclosure(expression);
  if (!enclosure || !endsAtNode(enclosure, node, isCaretManual)) return expression;
  const index = findScriptsEnd(enclosure.row, enclosure.index + 1);
  return exitEndedSlots({ root, caret: { path: caret.path.slice(0, -1), index } }, node);
}
