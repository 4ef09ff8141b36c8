import type { Command, EditorState, Transaction } from 'prosemirror-state';

import { getSelectedImage } from '@/lib/editor/commands/contentCommands';
import type { ImageAttrs, ImageWrap } from '@/lib/richText/types';

import type { ImagePlacement } from './documentBridge';

/** An image wider than this share of the text would leave no space to wrap around it. */
const MAX_WRAPPED_WIDTH_SHARE = 0.5;

export function getImagePlacement(state: EditorState): ImagePlacement | null {
  const wrap = getSelectedImage(state)?.attrs.wrap ?? null;
  const { attrs, childCount } = state.selection.$from.parent;
  return wrap === 'inline' && childCount === 1 && attrs.align === 'center' ? 'center' : wrap;
}

/** Narrows a wide image when text first wraps around it. */
function setWrap(
  transaction: Transaction,
  attrs: ImageAttrs,
  wrap: ImageWrap,
  textWidthPt: number,
): void {
  const maxWidthPt = attrs.wrap === 'inline' ? textWidthPt * MAX_WRAPPED_WIDTH_SHARE : Infinity;
  const scale = Math.min(1, maxWidthPt / attrs.widthPt);
  const position = transaction.selection.from;
  transaction
    .setNodeAttribute(position, 'wrap', wrap)
    .setNodeAttribute(position, 'widthPt', attrs.widthPt * scale)
    .setNodeAttribute(position, 'heightPt', attrs.heightPt * scale);
}

function moveToOwnParagraph(transaction: Transaction): void {
  const { $from, $to } = transaction.selection;
  if ($to.nodeAfter) transaction.split($to.pos);
  if ($from.nodeBefore) transaction.split($from.pos);
}

export function setImagePlacement(placement: ImagePlacement, textWidthPt: number): Command {
  return (state, dispatch) => {
    const attrs = getSelectedImage(state)?.attrs;
    const previousPlacement = getImagePlacement(state);
    if (!attrs || placement === previousPlacement) return false;

    const transaction = state.tr;
    const isCentered = placement === 'center';
    const wrap = isCentered ? 'inline' : placement;
    if (wrap !== attrs.wrap) setWrap(transaction, attrs, wrap, textWidthPt);
    if (isCentered) moveToOwnParagraph(transaction);
    if (isCentered || previousPlacement === 'center') {
      const paragraphPosition = transaction.selection.$from.before();
      transaction.setNodeAttribute(paragraphPosition, 'align', isCentered ? 'center' : 'start');
    }
    dispatch?.(transaction);
    return true;
  };
}
