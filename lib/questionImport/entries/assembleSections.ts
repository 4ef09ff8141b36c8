import { createEmptySection, type Section } from '@/lib/paper/paper';
import { buildSectionTitle } from '@/lib/paper/print/sectionBlocks';
import { createParagraph, createRichText, createText } from '@/lib/richText/builders';
import type { RichText } from '@/lib/richText/types';

import type { SectionEntry, SplitEntry } from './entry';

/** The id of the section that holds the entries before the first section heading. */
export const LEADING_SECTION_ID = 'leading';

/** A paper's sections do not nest, so an inner heading becomes directions that print like one. */
function writeSubheading({ id, fields }: SectionEntry): RichText {
  const notes = fields.instructions.split('\n').filter(Boolean);
  return createRichText([
    ...buildSectionTitle(createEmptySection(() => id, fields)),
    ...notes.map((note) => createParagraph([createText(note, 'italic')])),
  ]);
}

/** Arranges `entries` as a paper's sections, which take the ids of their entries. */
export function assembleSections(entries: SplitEntry[]): Section[] {
  let section = createEmptySection(() => LEADING_SECTION_ID);
  const sections = [section];
  for (const entry of entries) {
    const { kind, id } = entry;
    if (kind === 'question') section.items.push(entry.question);
    if (kind === 'directions') section.items.push({ kind, id, content: entry.content });
    if (kind !== 'section') continue;
    if (entry.parentId === section.id) {
      section.items.push({ kind: 'directions', id, content: writeSubheading(entry) });
    } else {
      section = createEmptySection(() => id, entry.fields);
      sections.push(section);
    }
  }
  return sections.filter(({ id, items }) => id !== LEADING_SECTION_ID || items.length > 0);
}
