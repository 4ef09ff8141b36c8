import { setBlockType } from 'prosemirror-commands';
import type { Command, EditorState } from 'prosemirror-state';

import { getSelectedImage } from '@/lib/editor/commands/contentCommands';
import { proseMirrorSchema } from '@/lib/richText/schema';
import type { HeadingAttrs, ImageWrap } from '@/lib/richText/types';

const { heading, paragraph } = proseMirrorSchema.nodes;

/** An inline image wider than this share of the text would leave no space to wrap around it. */
const MAX_WRAPPED_WIDTH_SHARE = 0.6;

export function getHeadingLevel({ selection }: EditorState): HeadingAttrs['level'] | null {
  return selection.$from.parent.attrs.level ?? null;
}

/** False on the first line of a list item, which must stay a paragraph. */
export function canToggleHeading(state: EditorState): boolean {
  return getHeadingLevel(state) !== null || setBlockType(heading)(state);
}

/** Makes the selected blocks headings of `level`, or paragraphs when they already are. */
export function toggleHeading(level: HeadingAttrs['level']): Command {
  return (state, dispatch) => {
    const type = getHeadingLevel(state) === level ? paragraph : heading;
    const transaction = state.tr;
    for (const { $from, $to } of state.selection.ranges)
      transaction.setBlockType($from.pos, $to.pos, type, ({ attrs }) => ({ ...attrs, level }));
    if (transaction.docChanged) dispatch?.(transaction);
    return transaction.docChanged;
  };
}

/** Sets the wrap of the selected image, and narrows a wide one when text first wraps around it. */
export function setImageWrap(wrap: ImageWrap, textWidthPt: number): Command {
  return (state, dispatch) => {
    const attrs = getSelectedImage(state)?.attrs;
    if (!attrs || attrs.wrap === wrap) return false;
    const maxWidthPt = attrs.wrap === 'inline' ? textWidthPt * MAX_WRAPPED_WIDTH_SHARE : Infinity;
    const scale = Math.min(1, maxWidthPt / attrs.widthPt);
    const position = state.selection.from;
    dispatch?.(
      state.tr
        .setNodeAttribute(position, 'wrap', wrap)
        .setNodeAttribute(position, 'widthPt', attrs.widthPt * scale)
        .setNodeAttribute(position, 'heightPt', attrs.heightPt * scale),
    );
    return true;
  };
}
