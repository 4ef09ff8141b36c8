import { createParagraph, createText } from '@/lib/richText/builders';
import type { TopLevelNode } from '@/lib/richText/types';

import { addLoss, type ImportContext, type NoteReference } from './importContext';
import { nestLists } from './nestLists';
import { createPartContext, findPartPath, readBlocks, type WordPackage } from './wordPackage';

function addNoteNumber(nodes: TopLevelNode[], label: string): TopLevelNode[] {
  const number = createText(label, 'superscript');
  const [first, ...others] = nodes;
  return first?.type === 'paragraph'
    ? [createParagraph([number, ...(first.content ?? [])], first.attrs), ...others]
    : [createParagraph([number]), ...nodes];
}

/** Reads the footnotes or endnotes that the body refers to, each led by its number. */
export async function readNotes(
  wordPackage: WordPackage,
  kind: NoteReference['kind'],
  context: ImportContext,
): Promise<TopLevelNode[]> {
  const references = context.noteReferences.filter((reference) => reference.kind === kind);
  const partPath = findPartPath(wordPackage, `${kind}s`);
  addLoss(context, 'note', references.length);
  if (!partPath || references.length === 0) return [];

  const { children } = await wordPackage.archive.readXml(partPath);
  const notesById = new Map(children.map((note) => [note.attributes['w:id'], note]));
  const partContext = await createPartContext(wordPackage, partPath, 'notes', context);
  const nodes: TopLevelNode[] = [];
  for (const { id, label } of references) {
    const note = notesById.get(id);
    if (note) nodes.push(...addNoteNumber(nestLists(await readBlocks(note, partContext)), label));
  }
  return nodes;
}
