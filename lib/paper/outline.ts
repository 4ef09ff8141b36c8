/** A paper as the flat list of rows that the editor shows and drags. */
import { calculateQuestionNumbers, type Section, type SectionItem } from './paper';
import type { UndoableEdit } from './structureEdits';

export type OutlineRow = { id: string; section: Section; sectionIndex: number } & (
  | { kind: 'sectionHeader' | 'sectionFooter' }
  | { kind: 'item'; item: SectionItem; questionNumber: number | null }
);

export function buildOutlineRows(sections: Section[]): OutlineRow[] {
  const numbersById = calculateQuestionNumbers(sections);
  return sections.flatMap((section, sectionIndex): OutlineRow[] => [
    { kind: 'sectionHeader', id: `header:${section.id}`, section, sectionIndex },
    ...section.items.map((item): OutlineRow => {
      const questionNumber = numbersById.get(item.id) ?? null;
      return { kind: 'item', id: `item:${item.id}`, section, sectionIndex, item, questionNumber };
    }),
    { kind: 'sectionFooter', id: `footer:${section.id}`, section, sectionIndex },
  ]);
}

/**
 * Interprets a drag of the row at `fromIndex` to `toIndex`. The last row that the drag passed
 * names the target section: an item joins it, and a section header takes its position.
 */
export function resolveDrop(
  rows: OutlineRow[],
  fromIndex: number,
  toIndex: number,
): UndoableEdit | null {
  const draggedRow = rows[fromIndex];
  const passedRow = rows[toIndex];
  if (!draggedRow || !passedRow) return null;
  if (draggedRow.kind !== 'item') {
    return { kind: 'moveSection', sectionId: draggedRow.section.id, index: passedRow.sectionIndex };
  }
  const precedingItemRows = rows
    .filter((row) => row !== draggedRow)
    .slice(0, toIndex)
    .filter((row) => row.kind === 'item' && row.section === passedRow.section);
  const location = { sectionId: passedRow.section.id, index: precedingItemRows.length };
  return { kind: 'moveItem', itemId: draggedRow.item.id, location };
}
