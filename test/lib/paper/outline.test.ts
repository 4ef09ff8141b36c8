import { buildOutlineRows, resolveDrop } from '@/lib/paper/outline';
import { applyStructureEdit } from '@/lib/paper/structureEdits';
import { formatOutline, parseOutline } from '@/test/support/outline';

const paper = parseOutline('A: one two | B: three | C:');
const rows = buildOutlineRows(paper.sections);

test.each([
  ['item:one', 'item:two', 'A: two one | B: three | C:'],
  ['item:one', 'footer:A', 'A: two one | B: three | C:'],
  ['item:one', 'header:B', 'A: two | B: one three | C:'],
  ['item:one', 'item:three', 'A: two | B: three one | C:'],
  ['item:one', 'header:C', 'A: two | B: three | C: one'],
  ['item:one', 'footer:C', 'A: two | B: three | C: one'],
  ['item:three', 'header:B', 'A: one two | B: three | C:'],
  ['item:three', 'footer:A', 'A: one two three | B: | C:'],
  ['item:three', 'item:two', 'A: one three two | B: | C:'],
  ['item:three', 'header:A', 'A: three one two | B: | C:'],
  ['header:A', 'item:two', 'A: one two | B: three | C:'],
  ['header:A', 'header:B', 'B: three | A: one two | C:'],
  ['header:C', 'item:two', 'C: | A: one two | B: three'],
])('dragging %s past %s gives "%s"', (draggedId, passedId, expected) => {
  const rowIds = rows.map((row) => row.id);

  const edit = resolveDrop(rows, rowIds.indexOf(draggedId), rowIds.indexOf(passedId))!;

  expect(formatOutline(applyStructureEdit(paper, edit))).toBe(expected);
});
