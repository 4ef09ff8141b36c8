import type { Node } from 'prosemirror-model';
import { liftListItem, sinkListItem, wrapInList } from 'prosemirror-schema-list';
import type { Command, EditorState, Transaction } from 'prosemirror-state';

import { proseMirrorSchema } from '@/lib/richText/schema';
import type { ListNode, NumberStyle } from '@/lib/richText/types';

const { nodes } = proseMirrorSchema;

/** The number style of a sublist, by that of the list around it. */
const SUBLIST_NUMBER_STYLES: Record<NumberStyle, NumberStyle> = {
  upperRoman: 'upperAlpha',
  upperAlpha: 'decimal',
  decimal: 'lowerAlpha',
  lowerAlpha: 'lowerRoman',
  lowerRoman: 'decimal',
  devanagariDigit: 'devanagariAlpha',
  devanagariAlpha: 'lowerRoman',
};

/** Returns the innermost list that holds the whole selection. */
export function findSelectedList({
  selection,
}: Pick<EditorState, 'selection'>): { node: Node; position: number } | null {
  const { $from, $to } = selection;
  const itemRange = $from.blockRange($to, (node) => node.firstChild?.type === nodes.listItem);
  return itemRange && { node: itemRange.parent, position: $from.before(itemRange.depth) };
}

/** Wraps the selection in a list, changes the type of its list, or lifts it out of that list. */
export function toggleList(listType: ListNode['type']): Command {
  return (state, dispatch) => {
    const list = findSelectedList(state);
    if (!list) return wrapInList(nodes[listType])(state, dispatch);
    if (list.node.type === nodes[listType]) return liftListItem(nodes.listItem)(state, dispatch);
    dispatch?.(state.tr.setNodeMarkup(list.position, nodes[listType]));
    return true;
  };
}

/** Does nothing when the selected item has joined an existing sublist, which keeps its style. */
function setSublistNumberStyle(transaction: Transaction, outerList: Node): Transaction {
  const sublist = findSelectedList(transaction);
  if (sublist?.node.type !== nodes.orderedList) return transaction;
  const firstItemEnd = sublist.position + 1 + sublist.node.child(0).nodeSize;
  if (transaction.selection.from >= firstItemEnd) return transaction;
  return transaction.setNodeMarkup(sublist.position, null, {
    numberStyle: SUBLIST_NUMBER_STYLES[outerList.attrs.numberStyle as NumberStyle],
    labelPattern: outerList.attrs.labelPattern,
  });
}

/** Nests the selected items under the item before them. Numbered levels go 1, a, i. */
export const indentListItem: Command = (state, dispatch) => {
  const outerList = findSelectedList(state)?.node;
  if (!outerList) return false;
  return sinkListItem(nodes.listItem)(
    state,
    dispatch && ((transaction) => dispatch(setSublistNumberStyle(transaction, outerList))),
  );
};
