import {
  findAdjacentLocation,
  findItem,
  insertItems,
  moveItem,
  removeItem,
  upsertItem,
} from '@/lib/paper/paperEdits';
import { createTextQuestion, formatOutline, parseOutline } from '@/test/support/outline';

const paper = parseOutline('A: one two | B: three');

test('appends items when no index is given', () => {
  const edited = insertItems(paper, 'A', [createTextQuestion('new')]);

  expect(formatOutline(edited)).toBe('A: one two new | B: three');
});

test('upserts an existing item in its own section', () => {
  const edited = upsertItem(paper, 'B', createTextQuestion('edited', { id: 'one' }));

  expect(formatOutline(edited)).toBe('A: edited two | B: three');
});

test('keeps the identity of unchanged sections', () => {
  expect(removeItem(paper, 'one').sections[1]).toBe(paper.sections[1]);
});

test('keeps an item whose destination section is missing', () => {
  expect(moveItem(paper, 'one', { sectionId: 'missing', index: 0 })).toBe(paper);
});

test.each([
  ['one', 1, { sectionId: 'A', index: 1 }],
  ['two', 1, { sectionId: 'B', index: 0 }],
  ['three', -1, { sectionId: 'A', index: 2 }],
  ['one', -1, null],
  ['three', 1, null],
] as const)('finds the location next to "%s" at step %i', (itemId, step, expected) => {
  expect(findAdjacentLocation(paper, findItem(paper, itemId)!, step)).toEqual(expected);
});
