import { setBlockType } from 'prosemirror-commands';
import type { Command, EditorState } from 'prosemirror-state';

import { proseMirrorSchema } from '@/lib/richText/schema';
import type { HeadingAttrs } from '@/lib/richText/types';

const { heading, paragraph } = proseMirrorSchema.nodes;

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
