import { TextSelection, type Command } from 'prosemirror-state';

import {
  deleteBreakBackward,
  insertBreak,
  removeSectionBreak,
} from '@/lib/document/editing/breakCommands';
import { createEditorState } from '@/lib/editor/editorState';
import {
  createOrderedList,
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
} from '@/lib/richText/builders';
import type { TopLevelNode } from '@/lib/richText/types';

const PAGE_BREAK = { type: 'pageBreak' } as const;
const insertPageBreak = insertBreak(PAGE_BREAK);

/** `|` in the text marks the caret, before and after the command. */
function runCommand(command: Command, content: TopLevelNode[]) {
  let state = createEditorState(
    { kind: 'document', content: createRichText(content) },
    () => undefined,
  );
  state.doc.descendants(({ text }, position) => {
    if (!text?.includes('|')) return;
    const caret = position + text.indexOf('|');
    const transaction = state.tr.delete(caret, caret + 1);
    state = state.apply(transaction.setSelection(TextSelection.create(transaction.doc, caret)));
  });
  command(state, (transaction) => (state = state.apply(transaction)));
  return state.tr.insertText('|').doc.toJSON().content;
}

test.each([
  ['splits a paragraph', 'ab|cd', 'ab', '|cd'],
  ['adds a line to type on after the last paragraph', 'ab|', 'ab', '|'],
  ['leaves a line on both sides in an empty document', '|', '', '|'],
])('a break %s', (_name, text, textBefore, textAfter) => {
  expect(runCommand(insertPageBreak, [createParagraph(text)])).toEqual([
    createParagraph(textBefore),
    PAGE_BREAK,
    createParagraph(textAfter),
  ]);
});

test('a break at the start of a paragraph adds no empty line', () => {
  const [first, second] = [createParagraph('ab'), createParagraph('|cd')];

  expect(runCommand(insertPageBreak, [first, second])).toEqual([first, PAGE_BREAK, second]);
});

test('a numbered list keeps counting after a break', () => {
  const items = ['a', 'b', '|c'].map((text) => [createParagraph(text)]);

  expect(runCommand(insertPageBreak, [createOrderedList(items)])).toEqual([
    createOrderedList(items.slice(0, 2)),
    PAGE_BREAK,
    createOrderedList(items.slice(2), { start: 3 }),
  ]);
});

test('a break inside a list item goes after that item, so that no number changes', () => {
  const createItem = (text: string) => [
    createParagraph('Question'),
    createOrderedList([[createParagraph(text)]]),
  ];
  const list = createOrderedList([createItem('pa|rt'), [createParagraph('Next')]]);

  expect(runCommand(insertPageBreak, [list])).toEqual([
    createOrderedList([createItem('part')]),
    PAGE_BREAK,
    createOrderedList([[createParagraph('|Next')]], { start: 2 }),
  ]);
});

test('a break in a table goes after the table', () => {
  const createOneCellTable = (text: string) =>
    createTable([[createTableCell([createParagraph(text)])]]);

  expect(runCommand(insertPageBreak, [createOneCellTable('a|b')])).toEqual([
    createOneCellTable('ab'),
    PAGE_BREAK,
    createParagraph('|'),
  ]);
});

test('Backspace on an empty line deletes the break before it', () => {
  const [first, second] = [createParagraph('ab'), createParagraph('|')];

  expect(runCommand(deleteBreakBackward, [first, PAGE_BREAK, second])).toEqual([first, second]);
});

test("joining sections removes only the break of the caret's section", () => {
  const createBreak = (columns: 2 | 3) => ({ type: 'sectionBreak', attrs: { columns } }) as const;
  const [first, second] = [createParagraph('ab'), createParagraph('c|d')];

  expect(runCommand(removeSectionBreak, [createBreak(2), first, createBreak(3), second])).toEqual([
    createBreak(2),
    first,
    second,
  ]);
});
