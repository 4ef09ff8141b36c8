/** Immutable edits of a paper. Each returns its argument when the given id is absent. */
import type { Paper, Section, SectionItem } from './paper';

export interface ItemLocation {
  sectionId: string;
  index: number;
}

export interface FoundItem extends ItemLocation {
  item: SectionItem;
  section: Section;
}

function insertAt<Element>(array: Element[], index: number, elements: Element[]): Element[] {
  return [...array.slice(0, index), ...elements, ...array.slice(index)];
}

export function findSection(paper: Paper, sectionId: string): Section | null {
  return paper.sections.find((section) => section.id === sectionId) ?? null;
}

/** Finds a top-level question or a directions block. */
export function findItem(paper: Paper, itemId: string): FoundItem | null {
  for (const section of paper.sections) {
    const index = section.items.findIndex((item) => item.id === itemId);
    const item = section.items[index];
    if (item) return { item, section, sectionId: section.id, index };
  }
  return null;
}

export function updateSection(paper: Paper, sectionId: string, fields: Partial<Section>): Paper {
  if (!findSection(paper, sectionId)) return paper;
  const sections = paper.sections.map((section) =>
    section.id === sectionId ? { ...section, ...fields } : section,
  );
  return { ...paper, sections };
}

export function insertSection(paper: Paper, section: Section, index = Infinity): Paper {
  return { ...paper, sections: insertAt(paper.sections, index, [section]) };
}

export function removeSection(paper: Paper, sectionId: string): Paper {
  if (!findSection(paper, sectionId)) return paper;
  return { ...paper, sections: paper.sections.filter((section) => section.id !== sectionId) };
}

/** `index` is the section's index after the move. */
export function moveSection(paper: Paper, sectionId: string, index: number): Paper {
  const section = findSection(paper, sectionId);
  if (!section || paper.sections[index] === section) return paper;
  return insertSection(removeSection(paper, sectionId), section, index);
}

/** Inserts `items` at `index`, or at the end of the section when it is omitted. */
export function insertItems(
  paper: Paper,
  sectionId: string,
  items: SectionItem[],
  index = Infinity,
): Paper {
  const section = findSection(paper, sectionId);
  if (!section) return paper;
  return updateSection(paper, sectionId, { items: insertAt(section.items, index, items) });
}

function replaceItem(paper: Paper, item: SectionItem): Paper {
  const found = findItem(paper, item.id);
  if (!found || found.item === item) return paper;
  const items = found.section.items.map((other) => (other === found.item ? item : other));
  return updateSection(paper, found.sectionId, { items });
}

/** Replaces the item that has the id of `item`, or inserts it when the paper has none. */
export function upsertItem(
  paper: Paper,
  sectionId: string,
  item: SectionItem,
  index = Infinity,
): Paper {
  return findItem(paper, item.id)
    ? replaceItem(paper, item)
    : insertItems(paper, sectionId, [item], index);
}

export function removeItem(paper: Paper, itemId: string): Paper {
  const found = findItem(paper, itemId);
  if (!found) return paper;
  const items = found.section.items.filter((item) => item !== found.item);
  return updateSection(paper, found.sectionId, { items });
}

/** `destination` is the item's location after the move. */
export function moveItem(paper: Paper, itemId: string, destination: ItemLocation): Paper {
  const found = findItem(paper, itemId);
  const section = findSection(paper, destination.sectionId);
  if (!found || !section || section.items[destination.index] === found.item) return paper;
  return insertItems(removeItem(paper, itemId), section.id, [found.item], destination.index);
}

/** The location one step up (-1) or down (1), across sections; `null` at the paper's ends. */
export function findAdjacentLocation(
  paper: Paper,
  { section, index }: FoundItem,
  step: -1 | 1,
): ItemLocation | null {
  if (section.items[index + step]) return { sectionId: section.id, index: index + step };
  const adjacentSection = paper.sections[paper.sections.indexOf(section) + step];
  if (!adjacentSection) return null;
  return { sectionId: adjacentSection.id, index: step === 1 ? 0 : adjacentSection.items.length };
}
