import type { Node } from 'prosemirror-model';
import type { EditorState } from 'prosemirror-state';
import { Decoration } from 'prosemirror-view';

import { getFieldKind } from '@/lib/editor/fieldKind';
import { MAX_INLINE_IMAGE_HEIGHT_PT } from '@/lib/richText/attributes';

function isTallImage({ attrs }: Node): boolean {
  return attrs.heightPt > MAX_INLINE_IMAGE_HEIGHT_PT;
}

/** Marks a paragraph's one tall image where it prints centred under the text, on its own line. */
export function decorateOwnLineImages(state: EditorState): Decoration[] {
  if (getFieldKind(state) !== 'text') return [];
  const decorations: Decoration[] = [];
  state.doc.forEach((block, blockPosition) => {
    const { children } = block;
    if (block.textContent.trim() === '' || children.filter(isTallImage).length !== 1) return;
    const index = children.findIndex(isTallImage);
    if (children.slice(index).some(({ type }) => type.name === 'blank')) return;
    const position = state.doc.resolve(blockPosition + 1).posAtIndex(index);
    decorations.push(Decoration.node(position, position + 1, { 'data-own-line': '' }));
  });
  return decorations;
}
