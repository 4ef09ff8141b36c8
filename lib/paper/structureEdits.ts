import type { Paper, Section, SectionItem } from './paper';
import {
  findItem,
  findSection,
  insertSection,
  moveItem,
  moveSection,
  removeItem,
  removeSection,
  upsertItem,
  type ItemLocation,
} from './paperEdits';

/** The edits that the paper editor can undo, and their inverses. */
export type StructureEdit =
  | { kind: 'moveItem'; itemId: string; location: ItemLocation }
  | { kind: 'deleteItem'; itemId: string }
  | { kind: 'insertItem'; item: SectionItem; location: ItemLocation }
  | { kind: 'moveSection'; sectionId: string; index: number }
  | { kind: 'deleteSection'; sectionId: string }
  | { kind: 'insertSection'; section: Section; index: number };

export type UndoableEdit = Exclude<StructureEdit, { kind: 'insertItem' | 'insertSection' }>;

export function applyStructureEdit(paper: Paper, edit: StructureEdit): Paper {
  switch (edit.kind) {
    case 'moveItem':
      return moveItem(paper, edit.itemId, edit.location);
    case 'deleteItem':
      return removeItem(paper, edit.itemId);
    case 'insertItem':
      return upsertItem(paper, edit.location.sectionId, edit.item, edit.location.index);
    case 'moveSection':
      return moveSection(paper, edit.sectionId, edit.index);
    case 'deleteSection':
      return removeSection(paper, edit.sectionId);
    case 'insertSection':
      return insertSection(paper, edit.section, edit.index);
  }
}

/**
 * Returns the edit that reverses `edit` on `paper`, or `null` when `edit` changes nothing. Unlike
 * a snapshot, the inverse keeps whatever is typed after `edit`.
 */
export function invertStructureEdit(paper: Paper, edit: UndoableEdit): StructureEdit | null {
  if (applyStructureEdit(paper, edit) === paper) return null;
  if ('itemId' in edit) {
    const found = findItem(paper, edit.itemId);
    if (!found) return null;
    const location = { sectionId: found.sectionId, index: found.index };
    return edit.kind === 'moveItem'
      ? { ...edit, location }
      : { kind: 'insertItem', item: found.item, location };
  }
  const section = findSection(paper, edit.sectionId);
  if (!section) return null;
  const index = paper.sections.indexOf(section);
  return edit.kind === 'moveSection'
    ? { ...edit, index }
    : { kind: 'insertSection', section, index };
}
