import type { Block } from './blocks';
import { KEEP_STRENGTH } from './flow';

/** This many keep-with-next blocks after a heading, such as its instructions, count as part of it. */
const HEADING_LEAD_BLOCK_COUNT = 2;

/** True for the first paragraph of an outer list item, and for a centred line such as "OR". */
function introducesNextBlock(block: Block): boolean {
  if (block.kind !== 'text') return false;
  return (block.label !== null && block.listDepth === 1) || block.node.attrs.align === 'center';
}

/** True for a table, an answer space, or text that is indented under a part. */
function continuesPreviousBlock(block: Block | undefined): boolean {
  if (block?.kind !== 'text') return true;
  const { indentPt, firstLineIndentPt } = block.node.attrs;
  const outerListDepth = block.label ? block.listDepth - 1 : block.listDepth;
  return outerListDepth > 1 || indentPt + firstLineIndentPt > 0;
}

/** Returns the `KEEP_STRENGTH` that joins `block` to `nextBlock`. */
export function getEndKeepStrength(
  block: Block,
  nextBlock: Block | undefined,
  distanceFromHeading: number,
): number {
  if (block.node.type === 'heading') return KEEP_STRENGTH.line;
  if (block.kind === 'break' || !block.node.attrs.keepWithNext) return KEEP_STRENGTH.none;
  if (distanceFromHeading <= HEADING_LEAD_BLOCK_COUNT) return KEEP_STRENGTH.line;
  const isGrouped = introducesNextBlock(block) || continuesPreviousBlock(nextBlock);
  return isGrouped ? KEEP_STRENGTH.group : KEEP_STRENGTH.chain;
}
