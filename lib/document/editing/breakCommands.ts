import type { Node, ResolvedPos } from 'prosemirror-model';
import { Selection, type Command, type EditorState, type Transaction } from 'prosemirror-state';

import { proseMirrorSchema } from '@/lib/richText/schema';
import type { ColumnCount } from '@/lib/richText/types';

import type { BreakNode } from './documentBridge';

const { nodes } = proseMirrorSchema;

/** Returns the break that starts the section of the selection, or `null` in the first section. */
export function findSectionBreak({
  doc,
  selection,
}: EditorState): { node: Node; position: number } | null {
  const { $from } = selection;
  for (let index = Math.min($from.index(0), doc.childCount - 1); index >= 0; index--) {
    const node = doc.child(index);
    if (node.type === nodes.sectionBreak) return { node, position: $from.posAtIndex(index, 0) };
  }
  return null;
}

/** Returns where a break for the selection goes. It never divides a table or a list item. */
function findBreakPoint({ doc, selection: { $to } }: EditorState): ResolvedPos {
  const previousBlock = doc.maybeChild($to.index(0) - 1);
  // An empty line stays before the break when it is the only line to type on there.
  const isOnlyLine = $to.parent.childCount === 0 && (!previousBlock || previousBlock.isAtom);
  const isDivisible = ({ depth, parent, nodeAfter }: ResolvedPos): boolean =>
    depth === 0 || (depth === 1 && parent.type !== nodes.table && nodeAfter !== null);

  let $point = $to;
  while (!isOnlyLine && $point.depth > 0 && !$point.nodeBefore)
    $point = doc.resolve($point.before());
  while (!isDivisible($point)) $point = doc.resolve($point.after());
  return $point;
}

/** Splits the paragraph or list at `$point`, if any, and returns the position between the halves. */
function splitBlock(transaction: Transaction, $point: ResolvedPos): number {
  if ($point.depth === 0) return $point.pos;
  const position = $point.pos + 1;
  const { type, attrs } = $point.parent;
  transaction.split($point.pos);
  if (type === nodes.orderedList)
    transaction.setNodeAttribute(position, 'start', attrs.start + $point.index());
  return position;
}

/** Inserts a break and moves the caret after it. */
export function insertBreak(node: BreakNode): Command {
  return (state, dispatch) => {
    const transaction = state.tr;
    const position = splitBlock(transaction, findBreakPoint(state));
    const nextBlock = transaction.doc.nodeAt(position);
    if (!nextBlock || nextBlock.isAtom) transaction.insert(position, nodes.paragraph.create());
    const breakNode = proseMirrorSchema.nodeFromJSON(node);
    transaction.insert(position, breakNode);
    transaction.setSelection(
      Selection.near(transaction.doc.resolve(position + breakNode.nodeSize)),
    );
    dispatch?.(transaction);
    return true;
  };
}

/** Fails in the first section, whose column count is a page setting. */
export function setSectionColumnCount(columnCount: ColumnCount): Command {
  return (state, dispatch) => {
    const sectionBreak = findSectionBreak(state);
    if (!sectionBreak) return false;
    dispatch?.(state.tr.setNodeAttribute(sectionBreak.position, 'columns', columnCount));
    return true;
  };
}

export const removeSectionBreak: Command = (state, dispatch) => {
  const sectionBreak = findSectionBreak(state);
  if (!sectionBreak) return false;
  const { position, node } = sectionBreak;
  dispatch?.(state.tr.delete(position, position + node.nodeSize));
  return true;
};

/** Deletes the break before the caret's paragraph, also when that paragraph is empty. */
export const deleteBreakBackward: Command = (state, dispatch) => {
  const { empty, $from } = state.selection;
  if (!empty || $from.depth !== 1 || $from.parentOffset > 0) return false;
  const previousBlock = state.doc.maybeChild($from.index(0) - 1);
  if (!previousBlock?.type.isInGroup('break')) return false;
  dispatch?.(state.tr.delete($from.before() - previousBlock.nodeSize, $from.before()));
  return true;
};
