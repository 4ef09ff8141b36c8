import type { EditorView } from 'prosemirror-view';

import type { FieldKind } from '@/lib/editor/bridge';
import { createEditorState } from '@/lib/editor/editorState';
import {
  createBulletList,
  createHeading,
  createOrderedList,
  createParagraph,
  createRichText,
} from '@/lib/richText/builders';
import type { TopLevelNode } from '@/lib/richText/types';

/** Offers the input rules a space at the end of `nodes`, and returns the resulting blocks. */
function typeSpace(nodes: TopLevelNode[], kind: FieldKind = 'document') {
  const view = {
    state: createEditorState({ kind, content: createRichText(nodes) }, () => undefined),
    dispatch: (transaction) => (view.state = view.state.apply(transaction)),
  } as EditorView;
  const plugin = view.state.plugins.find(({ spec }) => spec.isInputRules)!;
  const { from, to } = view.state.selection;
  plugin.props.handleTextInput!.call(plugin, view, from, to, ' ', () => view.state.tr);
  return view.state.doc.toJSON().content;
}

test.each([
  ['1.', {}],
  ['46)', { start: 46, labelPattern: '%)' }],
  ['(a)', { numberStyle: 'lowerAlpha', labelPattern: '(%)' }],
  ['i.', { numberStyle: 'lowerRoman' }],
  ['(क)', { numberStyle: 'devanagariAlpha', labelPattern: '(%)' }],
] as const)('"%s " starts a numbered list', (label, attrs) => {
  expect(typeSpace([createParagraph(label)])).toEqual([
    createOrderedList([[createParagraph()]], attrs),
  ]);
});

test('"- " starts a bulleted list', () => {
  expect(typeSpace([createParagraph('-')])).toEqual([createBulletList([[createParagraph()]])]);
});

test('the next number joins the list above', () => {
  const firstItem = [createParagraph('One')];

  expect(typeSpace([createOrderedList([firstItem]), createParagraph('2.')])).toEqual([
    createOrderedList([firstItem, [createParagraph()]]),
  ]);
});

test.each([
  ['an initial', createParagraph('A.'), 'document'],
  ['a year', createParagraph('1947.'), 'document'],
  ["a heading's number", createHeading(1, '1.'), 'document'],
  ['a number in a question', createParagraph('1.'), 'text'],
] as const)('%s stays text', (_, node, kind) => {
  expect(typeSpace([node], kind)).toEqual([node]);
});
