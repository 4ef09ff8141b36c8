/**
 * A paragraph stays one node when it crosses a column's end. Each later part gets a `continuation`
 * mark, whose element is moved to that part's column. The marks never leave the WebView.
 */

import type { Mark, Node, ResolvedPos } from 'prosemirror-model';
import type { EditorState, Selection, Transaction } from 'prosemirror-state';

import { proseMirrorSchema } from '@/lib/richText/schema';

import type { LocatedText } from './locatedBlocks';

const { continuation } = proseMirrorSchema.marks;

export function getContinuationMark(node: Node | null): Mark | undefined {
  return node ? continuation.isInSet(node.marks) : undefined;
}

export function isContinuationStart({ nodeBefore, nodeAfter }: ResolvedPos): boolean {
  const mark = getContinuationMark(nodeAfter);
  return mark !== undefined && nodeBefore !== null && !mark.isInSet(nodeBefore.marks);
}

function markParts(transaction: Transaction, { parts }: LocatedText): void {
  parts.forEach(({ from, to }, partIndex) => {
    if (partIndex === 0) transaction.removeMark(from, to, continuation);
    else transaction.addMark(from, to, continuation.create({ partIndex }));
  });
}

/** Text typed at a continuation's start takes the marks before it, but is composed inside it. */
function markComposedText(transaction: Transaction, { $head }: Selection): void {
  const mark = getContinuationMark($head.nodeAfter);
  const { head } = transaction.selection;
  if (mark && head > $head.pos) transaction.addMark($head.pos, head, mark);
}

/** Keeps the formatting chosen for the next character, in the part that now holds the caret. */
function restoreStoredMarks(transaction: Transaction, storedMarks: readonly Mark[]): void {
  const contentMarks = continuation.removeFromSet(storedMarks);
  const partMark = continuation.isInSet(transaction.selection.$head.marks());
  transaction.ensureMarks(partMark?.addToSet(contentMarks) ?? contentMarks);
}

export interface Composition {
  /** The selection before the composition's latest edit, if this update is such an edit. */
  previousSelection: Selection | null;
}

/**
 * Gives `texts` the marks that their parts need, outside the undo history. The paragraph of an
 * active `composition` keeps its parts, because redrawing it would break the keyboard's input.
 */
export function applyContinuationMarks(
  state: EditorState,
  texts: LocatedText[],
  composition: Composition | null,
): EditorState {
  const transaction = state.tr;
  const composedTextStart = composition && state.selection.$head.start();
  for (const text of texts) {
    if (text.position + 1 === composedTextStart) continue;
    const isMarked = state.doc.nodeAt(text.position)?.children.some(getContinuationMark);
    if (isMarked || text.parts.length > 1) markParts(transaction, text);
  }
  if (composition?.previousSelection) markComposedText(transaction, composition.previousSelection);
  if (!transaction.docChanged) return state;
  if (state.storedMarks) restoreStoredMarks(transaction, state.storedMarks);
  return state.apply(transaction.setMeta('addToHistory', false));
}

/** Removes every trace of continuation marks from steps in their JSON form. */
export function stripContinuationMarks(steps: unknown[]): unknown[] {
  const isContentMark = (mark?: { type: string }): boolean => mark?.type !== continuation.name;
  const contentSteps = (steps as { mark?: { type: string } }[]).filter(({ mark }) =>
    isContentMark(mark),
  );
  return JSON.parse(
    JSON.stringify(contentSteps, (key, value) =>
      key === 'marks' ? value.filter(isContentMark) : value,
    ),
  );
}
