import type { Node } from 'prosemirror-model';
import { liftListItem, wrapInList } from 'prosemirror-schema-list';
import type { Command, EditorState } from 'prosemirror-state';

import { proseMirrorSchema } from '@/lib/richText/schema';
import type { ListNode } from '@/lib/richText/types';

const { nodes } = proseMirrorSchema;

/** Returns the innermost list that holds the whole selection. */
export function findSelectedList(state: EditorState): { node: Node; position: number } | null {
  const { $from, $to } = state.selection;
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
