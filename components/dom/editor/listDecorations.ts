import type { EditorState } from 'prosemirror-state';
import { Decoration, DecorationSet } from 'prosemirror-view';

import { formatListLabel } from '@/lib/richText/listLabels';
import type { OrderedListAttrs } from '@/lib/richText/types';

/** Gives each numbered item its printed label, which the style sheet draws from `data-label`. */
export function decorateListLabels({ doc }: EditorState): DecorationSet {
  const decorations: Decoration[] = [];
  doc.descendants((node, position, parent, index) => {
    if (parent?.type.name === 'orderedList') {
      const label = formatListLabel(parent.attrs as OrderedListAttrs, index);
      decorations.push(
        Decoration.node(position, position + node.nodeSize, { 'data-label': label }),
      );
    }
    return !node.isTextblock;
  });
  return DecorationSet.create(doc, decorations);
}
