import {
  AllSelection,
  NodeSelection,
  type Command,
  type EditorState,
  type Transaction,
} from 'prosemirror-state';
import type { EditorView } from 'prosemirror-view';

import type { FieldKind } from '@/lib/editor/bridge';
import {
  deleteAtomBackward,
  insertNode,
  insertText,
  resizeImage,
} from '@/lib/editor/commands/contentCommands';
import { EDITOR_ACTIONS, getToolbarState, type EditorAction } from '@/lib/editor/editorActions';
import { createEditorState } from '@/lib/editor/editorState';
import {
  createBlank,
  createBulletList,
  createEquation,
  createOrderedList,
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
  createText,
} from '@/lib/richText/builders';
import { findNodes } from '@/lib/richText/traversal';
import type { PictureNode, TopLevelNode } from '@/lib/richText/types';

const PICTURE: PictureNode = {
  type: 'picture',
  attrs: { filePath: 'pictures/a.png', widthPt: 200, heightPt: 100, wrap: 'inline' },
};
const SINGLE_CELL_TABLE = createTable([[createTableCell([createParagraph('x')])]]);

function createState(blocks: TopLevelNode[], kind: FieldKind = 'text') {
  return createEditorState({ kind, content: createRichText(blocks) }, () => undefined);
}

function selectFirstNode(state: EditorState) {
  return state.apply(state.tr.setSelection(NodeSelection.create(state.doc, 1)));
}

function runCommands(initialState: EditorState, ...commands: (EditorAction | Command)[]) {
  let state = initialState;
  for (const item of commands) {
    const command = typeof item === 'string' ? EDITOR_ACTIONS[item].command : item;
    command(state, (transaction) => (state = state.apply(transaction)));
  }
  return state;
}

function getBlocks(state: EditorState) {
  return state.doc.toJSON().content;
}

test('replaces subscript with superscript', () => {
  const state = createState([createParagraph([createText('2', 'subscript')])]);
  const selectedState = state.apply(state.tr.setSelection(new AllSelection(state.doc)));

  expect(getBlocks(runCommands(selectedState, 'superscript'))).toEqual([
    createParagraph([createText('2', 'superscript')]),
  ]);
});

test('reports a mark as active before any text has it', () => {
  expect(getToolbarState(runCommands(createState([]), 'bold')).activeActions).toContain('bold');
});

test('changes a bulleted list to a numbered one', () => {
  const items = [[createParagraph('a')], [createParagraph('b')]];

  expect(getBlocks(runCommands(createState([createBulletList(items)]), 'orderedList'))).toEqual([
    createOrderedList(items),
  ]);
});

test('lifts an item out when its list type is chosen again', () => {
  const state = createState([createBulletList([[createParagraph('a')]])]);

  expect(getBlocks(runCommands(state, 'bulletList'))).toEqual([createParagraph('a')]);
});

test.each([
  ['decimal', 'lowerAlpha'],
  ['lowerAlpha', 'lowerRoman'],
  ['devanagariDigit', 'devanagariAlpha'],
] as const)('numbers a new sublist of a %s list in %s', (numberStyle, expectedStyle) => {
  const list = createOrderedList([[createParagraph('a')], [createParagraph('b')]], { numberStyle });

  const state = runCommands(createState([list]), 'indent');

  expect(findNodes(state.doc.toJSON(), 'orderedList')[1].attrs.numberStyle).toBe(expectedStyle);
});

test('keeps the number style of a sublist that an indented item joins', () => {
  const sublist = createOrderedList([[createParagraph('b')]], { numberStyle: 'upperRoman' });
  const list = createOrderedList([[createParagraph('a'), sublist], [createParagraph('c')]]);

  const state = runCommands(createState([list]), 'indent');

  expect(findNodes(state.doc.toJSON(), 'orderedList')[1]).toEqual(
    createOrderedList([[createParagraph('b')], [createParagraph('c')]], sublist.attrs),
  );
});

test('centres the paragraph at the caret', () => {
  expect(getBlocks(runCommands(createState([createParagraph('a')]), 'alignCenter'))).toEqual([
    createParagraph('a', { align: 'center' }),
  ]);
});

test.each(['bulletList', 'orderedList', 'insertTable', 'alignCenter'])(
  'disables %s in a line field',
  (action) => {
    expect(getToolbarState(createState([], 'line')).enabledActions).not.toContain(action);
  },
);

test('moves the caret to the first cell of a new table', () => {
  const state = runCommands(
    createState([createParagraph('Data:')]),
    'insertTable',
    insertText('x'),
  );

  expect(findNodes(state.doc.toJSON(), 'tableCell')[0].content).toEqual([createParagraph('x')]);
});

test.each(['insertTable', 'deleteRow', 'deleteColumn'])(
  'disables %s in a table of one cell',
  (action) => {
    expect(getToolbarState(createState([SINGLE_CELL_TABLE])).enabledActions).not.toContain(action);
  },
);

test('adds a paragraph to type in after a final table', () => {
  const state = runCommands(createState([SINGLE_CELL_TABLE]), 'exitTable', insertText('Find x.'));

  expect(getBlocks(state)).toEqual([SINGLE_CELL_TABLE, createParagraph('Find x.')]);
});

test('continues typing after an equation that replaces the selected one', () => {
  const state = selectFirstNode(createState([createParagraph([createEquation('x'), '.'])]));

  const editedState = runCommands(state, insertNode(createEquation('y')), insertText(' cm'));

  expect(getBlocks(editedState)).toEqual([createParagraph([createEquation('y'), ' cm.'])]);
});

test('makes no edit when an equation is replaced by an equal one', () => {
  const state = selectFirstNode(createState([createParagraph([createEquation('x')])]));

  expect(runCommands(state, insertNode(createEquation('x'))).doc).toBe(state.doc);
});

test('inserts a blank after a selected picture', () => {
  const state = selectFirstNode(createState([createParagraph([PICTURE])]));

  expect(getBlocks(runCommands(state, 'insertBlank'))).toEqual([
    createParagraph([PICTURE, createBlank()]),
  ]);
});

test('keeps the aspect ratio and the selection of a resized picture', () => {
  const state = runCommands(
    selectFirstNode(createState([createParagraph([PICTURE])])),
    resizeImage(100),
  );

  expect(getToolbarState(state).selectedImage?.attrs).toMatchObject({ widthPt: 100, heightPt: 50 });
});

test('leaves Backspace after text to the platform', () => {
  expect(deleteAtomBackward(createState([createParagraph('क्षे')]))).toBe(false);
});

test('joins the lines of text that is inserted in a line field', () => {
  expect(getBlocks(runCommands(createState([], 'line'), insertText('one\n\ntwo')))).toEqual([
    createParagraph('one two'),
  ]);
});

test.each([
  ['text', { widthPt: 200, heightPt: 100 }],
  ['line', { widthPt: 72, heightPt: 36 }],
] as const)('a 200 pt picture enters a %s field at %j', (kind, expectedSize) => {
  const state = runCommands(createState([createParagraph()], kind), insertNode(PICTURE));

  expect(findNodes(state.doc.toJSON(), 'picture')).toMatchObject([{ attrs: expectedSize }]);
});

test('a long run of typed underscores becomes one blank', () => {
  const view = {
    state: createState([createParagraph()]),
    dispatch: (transaction: Transaction) => void (view.state = view.state.apply(transaction)),
  } as EditorView;
  const plugin = view.state.plugins.find(({ spec }) => spec.isInputRules)!;

  for (const character of '_______.') {
    const { from, to } = view.state.selection;
    const insertCharacter = () => view.state.tr.insertText(character);
    if (!plugin.props.handleTextInput!.call(plugin, view, from, to, character, insertCharacter))
      view.dispatch(insertCharacter());
  }

  expect(getBlocks(view.state)).toEqual([createParagraph([createBlank(), '.'])]);
});
