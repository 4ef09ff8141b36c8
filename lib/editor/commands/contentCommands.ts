import { Slice } from 'prosemirror-model';
import { NodeSelection, Selection, type Command, type EditorState } from 'prosemirror-state';

import { getFieldKind } from '@/lib/editor/fieldKind';
import { sanitizeSlice } from '@/lib/editor/sanitizeSlice';
import { convertPlainText } from '@/lib/richText/builders';
import { proseMirrorSchema } from '@/lib/richText/schema';
import type { Alignment, ImageNode, InlineNode } from '@/lib/richText/types';

const { figure, picture } = proseMirrorSchema.nodes;

/** Four options of this width share a row on A4. */
const LINE_FIELD_PICTURE_WIDTH_PT = 72;

/** A new picture starts small in an option or a match item. */
function fitNodeToField(node: InlineNode, state: EditorState): InlineNode {
  if (node.type !== 'picture' || getFieldKind(state) !== 'line') return node;
  const { widthPt, heightPt } = node.attrs;
  const scale = Math.min(1, LINE_FIELD_PICTURE_WIDTH_PT / widthPt);
  return {
    ...node,
    attrs: { ...node.attrs, widthPt: widthPt * scale, heightPt: heightPt * scale },
  };
}

/**
 * Inserts `inlineNode` and leaves the caret after it. It replaces selected text, or a selected node
 * of its own type; it goes after a selected node of any other type.
 */
export function insertNode(inlineNode: InlineNode): Command {
  return (state, dispatch) => {
    if (!dispatch) return true;
    const { selection, tr: transaction } = state;
    const node = proseMirrorSchema.nodeFromJSON(fitNodeToField(inlineNode, state));
    if (selection instanceof NodeSelection) {
      const isUnchanged = selection.node.hasMarkup(node.type, node.attrs, selection.node.marks);
      if (isUnchanged) return collapseSelection(state, dispatch);
      if (selection.node.type !== node.type)
        transaction.setSelection(Selection.near(selection.$to));
    }
    dispatch(transaction.replaceSelectionWith(node, false).scrollIntoView());
    return true;
  };
}

/** Converts `text` to one paragraph per line; the first and last join the text around them. */
export function createTextSlice(text: string): Slice {
  return Slice.maxOpen(proseMirrorSchema.nodeFromJSON(convertPlainText(text)).content);
}

export function insertText(text: string): Command {
  return (state, dispatch) => {
    const slice = sanitizeSlice(createTextSlice(text), getFieldKind(state));
    dispatch?.(state.tr.replaceSelection(slice).scrollIntoView());
    return true;
  };
}

export function setAlignment(align: Alignment): Command {
  return (state, dispatch) => {
    if (!dispatch) return true;
    const transaction = state.tr;
    for (const { $from, $to } of state.selection.ranges) {
      state.doc.nodesBetween($from.pos, $to.pos, (node, position) => {
        if (node.isTextblock) transaction.setNodeAttribute(position, 'align', align);
      });
    }
    dispatch(transaction);
    return true;
  };
}

export function getSelectedImage({ selection }: EditorState): ImageNode | null {
  if (!(selection instanceof NodeSelection)) return null;
  return [figure, picture].includes(selection.node.type) ? selection.node.toJSON() : null;
}

/** Sets the width of the selected image and keeps its aspect ratio. */
export function resizeImage(widthPt: number): Command {
  return (state, dispatch) => {
    const image = getSelectedImage(state);
    if (!image) return false;
    const heightPt = (image.attrs.heightPt * widthPt) / image.attrs.widthPt;
    dispatch?.(
      state.tr
        .setNodeAttribute(state.selection.from, 'widthPt', widthPt)
        .setNodeAttribute(state.selection.from, 'heightPt', heightPt),
    );
    return true;
  };
}

/** Moves the caret to the end of the selection, so that typing replaces nothing. */
export const collapseSelection: Command = (state, dispatch) => {
  dispatch?.(state.tr.setSelection(Selection.near(state.selection.$to)));
  return true;
};

/** Deletes the equation, image or blank before the caret as one unit. */
export const deleteAtomBackward: Command = (state, dispatch) => {
  const { empty, $from } = state.selection;
  const node = $from.nodeBefore;
  if (!empty || !node?.isInline || !NodeSelection.isSelectable(node)) return false;
  dispatch?.(state.tr.delete($from.pos - node.nodeSize, $from.pos).scrollIntoView());
  return true;
};
