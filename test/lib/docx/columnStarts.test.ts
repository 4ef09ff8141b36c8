import { findColumnStartIndexes, findColumnStartNodes } from '@/lib/docx/columnStarts';
import { layOutDocument } from '@/lib/pagination/layOutDocument';
import type { TopLevelNode } from '@/lib/richText/types';
import {
  characterMeasurer,
  createFloatedPicture,
  createLines,
  createPrintable,
  createSectionBreak,
} from '@/test/support/pagination';

const TEXT = createLines('ab');
const WRAPPED_TEXT = createFloatedPicture('cd', 2);

function findColumnStarts(content: TopLevelNode[]) {
  const printable = createPrintable([createLines('t'), createSectionBreak(2), ...content]);
  const indexes = findColumnStartIndexes(layOutDocument(printable, characterMeasurer));
  return [...findColumnStartNodes(printable, indexes)];
}

test('finds the start of a balanced column that holds a wrapped picture', () => {
  expect(findColumnStarts([TEXT, WRAPPED_TEXT, createSectionBreak(1)])).toEqual([WRAPPED_TEXT]);
});

test.each<[string, TopLevelNode[]]>([
  ['the picture is in the first column', [WRAPPED_TEXT, TEXT, createSectionBreak(1)]],
  [
    'a break starts the column',
    [TEXT, { type: 'columnBreak' }, WRAPPED_TEXT, createSectionBreak(1)],
  ],
  ['the columns are not balanced', [createLines('abcdefgh'), WRAPPED_TEXT]],
])('finds none when %s', (_, content) => {
  expect(findColumnStarts(content)).toEqual([]);
});
