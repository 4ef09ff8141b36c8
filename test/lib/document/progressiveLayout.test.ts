import { EditorState, Selection } from 'prosemirror-state';

import { createLongDocument } from '@/dev/seeds/documents/generatedDocuments';
import { ProgressiveLayout } from '@/lib/document/layout/progressiveLayout';
import { proseMirrorSchema } from '@/lib/richText/schema';

const doc = proseMirrorSchema.nodeFromJSON(createLongDocument(10).body);

test('starts with whole leading blocks of a long document', () => {
  const part = new ProgressiveLayout().getLeadingPart(EditorState.create({ doc }));

  expect(part.childCount).toBeLessThan(doc.childCount);
  expect(part.lastChild).toBe(doc.child(part.childCount - 1));
});

test('reaches the whole document when extended', () => {
  const layout = new ProgressiveLayout();

  layout.extendPart();

  expect(layout.getLeadingPart(EditorState.create({ doc }))).toBe(doc);
  expect(layout.isComplete).toBe(true);
});

test('includes a restored selection at the end', () => {
  const state = EditorState.create({ doc, selection: Selection.atEnd(doc) });

  expect(new ProgressiveLayout().getLeadingPart(state)).toBe(doc);
});
