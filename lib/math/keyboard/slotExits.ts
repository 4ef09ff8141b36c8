/** Decides when a key belongs after the slot that holds the caret, as "+" does in x⁴ + 1. */
import { getRow } from '@/lib/math/expression/caret';
import {
  findBase,
  findScriptsEnd,
  getAtomLatex,
  isElement,
  isFunctionName,
  isInteger,
  isLimitOperator,
  isMixedNumberFraction,
  isOperator,
  isRelation,
  isRoundBracket,
  isScript,
} from '@/lib/math/expression/nodes';
import type { Expression, MathNode, Row, Structure } from '@/lib/math/expression/types';

/** An accent that names a vector, ray, line or arc. */
const NAMING_ACCENT = /^\\(vec|hat|over(paren|(left)?rightarrow))\{/;
const VALUE_TEMPLATE = /^\\(sqrt|overline|left\||left\\lfloor)/;
const BINARY_OPERATOR = /^([-+:]|\\(times|div|pm|mp|cdot|cup|cap))$/;
/** `\,` is the space that starts "dx". */
const VALUE_SUFFIX = /^\\(,|%|uparrow|downarrow)$/;
const SIGN = /^[-+]$/;

/** A structure whose last slot is filled and ends at the caret. */
interface Enclosure {
  structure: Structure;
  slot: Row;
  /** The node that the structure is attached to, if it is a script. */
  base: MathNode | undefined;
  isMixedNumber: boolean;
}

function isText(node: MathNode): boolean {
  return getAtomLatex(node).startsWith('\\text{');
}

function isNamingAccent({ structure }: Enclosure): boolean {
  return NAMING_ACCENT.test(structure.delimiters[0] ?? '');
}

/** False for brackets, grids and the subscripts that hold a condition, as under ∑ or after "]". */
function holdsOnlyValues(enclosure: Enclosure): boolean {
  const { structure, base } = enclosure;
  if (structure.type === 'subscript') return base?.type === 'atom' && !isLimitOperator(base);
  if (structure.type !== 'template') return structure.type !== 'grid';
  return isNamingAccent(enclosure) || VALUE_TEMPLATE.test(structure.delimiters[0] ?? '');
}

/** True for the subscripts of x₁, H₂ and (OH)₂. */
function isIntegerSubscript({ structure, slot, base }: Enclosure): boolean {
  return structure.type === 'subscript' && isInteger(slot) && !isLimitOperator(base);
}

function isIonCharge({ structure, base }: Enclosure): boolean {
  return structure.type === 'superscript' && isElement(base);
}

function endsAtBinaryOperator(enclosure: Enclosure, operator: string): boolean {
  const { structure, slot, isMixedNumber } = enclosure;
  if (isIonCharge(enclosure) && SIGN.test(operator)) return SIGN.test(getAtomLatex(slot.at(-1)));
  return isScript(structure) ? isInteger(slot) : isMixedNumber || isNamingAccent(enclosure);
}

/** A unit follows the whole value, unless the numerator has its own, as in 60 km over 2 h. */
function endsAtText(enclosure: Enclosure): boolean {
  const { structure, slot } = enclosure;
  const hasText = structure.slots.flat().some(isText);
  return holdsOnlyValues(enclosure) && !hasText && !isOperator(slot.at(-1));
}

function endsAtNode(enclosure: Enclosure, node: MathNode, isCaretManual: boolean): boolean {
  const latex = getAtomLatex(node);
  if (BINARY_OPERATOR.test(latex)) return !isCaretManual && endsAtBinaryOperator(enclosure, latex);
  if (latex === ',') return !isCaretManual && holdsOnlyValues(enclosure);
  if (isRelation(node) || VALUE_SUFFIX.test(latex)) {
    return isIntegerSubscript(enclosure) || holdsOnlyValues(enclosure);
  }
  if (isText(node)) return isIntegerSubscript(enclosure) || endsAtText(enclosure);
  if (isRoundBracket(node)) return isIntegerSubscript(enclosure) || isIonCharge(enclosure);

  const isSubscript = enclosure.structure.type === 'subscript';
  if (node.type === 'superscript') {
    return isSubscript && holdsOnlyValues(enclosure) && !isFunctionName(enclosure.base);
  }
  const isAtomCount = isSubscript && !enclosure.slot.some(isElement);
  return isElement(node) && (isAtomCount || isIonCharge(enclosure));
}

/** Moves the caret out of each structure that `node` ends rather than continues. */
export function exitEndedSlots(expression: Expression, node: MathNode): Expression {
  const { root, caret, isCaretManual = false } = expression;
  const step = caret.path.at(-1);
  if (!step) return expression;
  const path = caret.path.slice(0, -1);
  const row = getRow(root, path);
  const structure = row[step.nodeIndex];
  if (!structure || structure.type === 'atom') return expression;

  const slot = getRow(root, caret.path);
  const isAtEnd = step.slotIndex === structure.slots.length - 1 && caret.index === slot.length;
  const enclosure: Enclosure = {
    structure,
    slot,
    base: findBase(row, step.nodeIndex),
    isMixedNumber: isMixedNumberFraction(row, step.nodeIndex),
  };
  if (!isAtEnd || slot.length === 0 || !endsAtNode(enclosure, node, isCaretManual)) {
    return expression;
  }
  const index = findScriptsEnd(row, step.nodeIndex + 1);
  return exitEndedSlots({ root, caret: { path, index } }, node);
}
