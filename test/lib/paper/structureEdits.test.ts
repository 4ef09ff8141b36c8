import * as fc from 'fast-check';

import { updateSection, upsertItem } from '@/lib/paper/paperEdits';
import {
  applyStructureEdit,
  invertStructureEdit,
  type UndoableEdit,
} from '@/lib/paper/structureEdits';
import { createTextQuestion, formatOutline, parseOutline } from '@/test/support/outline';

const paper = parseOutline('A: one two | B: three');

test('undoing a move keeps later typing in the moved question', () => {
  const edit: UndoableEdit = {
    kind: 'moveItem',
    itemId: 'one',
    location: { sectionId: 'B', index: 1 },
  };
  const inverse = invertStructureEdit(paper, edit)!;
  const typed = upsertItem(
    applyStructureEdit(paper, edit),
    'B',
    createTextQuestion('typed', { id: 'one' }),
  );

  expect(formatOutline(applyStructureEdit(typed, inverse))).toBe('A: typed two | B: three');
});

test('undoing a delete keeps later typing in its section', () => {
  const edit: UndoableEdit = { kind: 'deleteItem', itemId: 'one' };
  const inverse = invertStructureEdit(paper, edit)!;
  const typed = updateSection(applyStructureEdit(paper, edit), 'A', { title: 'Typed' });

  expect(formatOutline(applyStructureEdit(typed, inverse))).toBe('Typed: one two | B: three');
});

test('has no inverse for a move to the same location', () => {
  expect(invertStructureEdit(paper, { kind: 'moveSection', sectionId: 'B', index: 1 })).toBeNull();
});

test('undoing any sequence of edits restores the paper', () => {
  const itemId = fc.constantFrom('one', 'two', 'three');
  const sectionId = fc.constantFrom('A', 'B');
  const index = fc.nat(3);
  const anyEdit = fc.oneof(
    fc.record({ kind: fc.constant('moveItem'), itemId, location: fc.record({ sectionId, index }) }),
    fc.record({ kind: fc.constant('deleteItem'), itemId }),
    fc.record({ kind: fc.constant('moveSection'), sectionId, index }),
    fc.record({ kind: fc.constant('deleteSection'), sectionId }),
  );

  fc.assert(
    fc.property(fc.array(anyEdit), (edits) => {
      let edited = paper;
      const inverses = [];
      for (const edit of edits) {
        inverses.unshift(invertStructureEdit(edited, edit));
        edited = applyStructureEdit(edited, edit);
      }

      const restored = inverses
        .filter((inverse) => inverse !== null)
        .reduce(applyStructureEdit, edited);

      expect(restored).toEqual(paper);
    }),
    { seed: 1 },
  );
});
