import type { EditorView } from 'prosemirror-view';

import { deleteBreakBackward } from '@/lib/document/editing/breakCommands';
import { isContinuationStart } from '@/lib/document/layout/continuationMarks';

import { moveCaretByLine, type ShownPages } from './caretGeometry';

/** Deletes the character before a caret at a continuation's start, where the browser would not. */
function deleteAtPartBoundary({ state, dispatch }: EditorView): boolean {
  const { empty, $head } = state.selection;
  if (!empty || !isContinuationStart($head)) return false;
  const size = Array.from($head.nodeBefore?.text ?? ' ').at(-1)?.length ?? 1;
  dispatch(state.tr.delete($head.pos - size, $head.pos));
  return true;
}

/** Handles the keys whose effect depends on the pages. It runs before the editor's keymap. */
export function handlePageKey(pages: ShownPages, event: KeyboardEvent): boolean {
  const { editorView } = pages;
  if (event.ctrlKey || event.metaKey || event.altKey) return false;
  if (event.key === 'Backspace')
    return (
      deleteBreakBackward(editorView.state, editorView.dispatch) || deleteAtPartBoundary(editorView)
    );
  if (event.key !== 'ArrowUp' && event.key !== 'ArrowDown') return false;
  moveCaretByLine(pages, event.key === 'ArrowUp' ? -1 : 1, event.shiftKey);
  return true;
}

/**
 * Android's keyboards send no usable key event for Backspace. Left to itself, Chromium would merge
 * moved blocks wrongly, and close the keyboard on deleting an uneditable element.
 */
export function handleBeforeInput(editorView: EditorView, event: InputEvent): boolean {
  if (event.inputType !== 'deleteContentBackward' || !event.cancelable) return false;
  const keyEvent = new KeyboardEvent('keydown', { key: 'Backspace' });
  const isHandled =
    editorView.someProp('handleKeyDown', (handleKey) => handleKey(editorView, keyEvent)) === true;
  if (isHandled) event.preventDefault();
  return isHandled;
}
