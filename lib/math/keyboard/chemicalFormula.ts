import {
  EMPTY_BASE,
  findBase,
  getAtomLatex,
  getSlots,
  isRoundBracket,
} from '@/lib/math/expression/nodes';
import type { MathNode, Row } from '@/lib/math/expression/types';

/** Lists the one-letter symbols, because any capital can be typed as an upright letter. */
const CHEMICAL_ELEMENT = /^\\mathrm\{([A-Z][a-z]|[BCFHIKNOPSUVWY])\}$/;

export function isElement(node: MathNode | undefined): boolean {
  return CHEMICAL_ELEMENT.test(getAtomLatex(node));
}

/** True for H and (OH), and false for the C of ⁿCᵣ. */
export function acceptsAtomCount(row: Row, index: number): boolean {
  const node = row[index];
  if (isRoundBracket(node)) return isElement(getSlots(node)[0]?.[0]);
  const hasPrescript = getAtomLatex(findBase(row, index)) === EMPTY_BASE;
  return isElement(node) && !(hasPrescript && /\{[CP]\}$/.test(getAtomLatex(node)));
}
