/** What Enter does in a form's field in place of starting a paragraph. */

import type { Node } from 'prosemirror-model';
import { TextSelection, type Command, type EditorState } from 'prosemirror-state';

import { proseMirrorSchema } from '@/lib/richText/schema';

export function isOnEmptyLastLine({ doc, selection: { empty, $from } }: EditorState): boolean {
  return (
    empty &&
    $from.depth === 1 &&
    $from.parent.childCount === 0 &&
    $from.after() === doc.content.size
  );
}

/** On an empty last line, deletes it unless it is the only one, and calls `onExit`. */
export function exitOnEmptyLastLine(onExit: () => void): Command {
  return (state, dispatch) => {
    if (!isOnEmptyLastLine(state)) return false;
    const { $from } = state.selection;
    if (state.doc.childCount > 1) dispatch?.(state.tr.delete($from.before(), $from.after()));
    onExit();
    return true;
  };
}

function isUnfilledLabel({ firstChild, textContent }: Node): boolean {
  const isBold = proseMirrorSchema.marks.bold.isInSet(firstChild?.marks ?? []) !== undefined;
  return isBold && textContent.endsWith(': ') && textContent === `${firstChild?.text} `;
}

/** From the end of a line, moves to a next line that holds only a label such as "Reason (R): ". */
export const moveToUnfilledLabel: Command = (state, dispatch) => {
  const { empty, $from } = state.selection;
  if (!empty || $from.depth === 0 || $from.pos < $from.end()) return false;
  const nextLine = state.doc.nodeAt($from.after());
  if (!nextLine?.lastChild?.isText || !isUnfilledLabel(nextLine)) return false;
  const nextLineEnd = $from.after() + nextLine.nodeSize - 1;
  dispatch?.(state.tr.setSelection(TextSelection.create(state.doc, nextLineEnd)).scrollIntoView());
  return true;
};
