import { z } from 'zod';

import type { GenerateId } from '@/lib/common/ids';
import { DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';
import { pageSetupSchema } from '@/lib/page/pageSetupSchema';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { createRichText } from '@/lib/richText/builders';
import { isRichTextEmpty } from '@/lib/richText/traversal';
import { columnCountSchema, richTextSchema } from '@/lib/richText/validation';

export const documentRecordSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: richTextSchema,
  pageSetup: pageSetupSchema,
  columnCount: columnCountSchema,
  footer: z.object({ text: z.string(), pageNumberPattern: z.string() }),
  /** The name of the DOCX file that the document came from. */
  importedFrom: z.string().nullable(),
  updatedAt: z.number(),
});

/** A stored `PrintableDocument`. */
export type DocumentRecord = z.infer<typeof documentRecordSchema>;

export function createDocumentRecord(
  generateId: GenerateId,
  createdAt: number,
  fields: Partial<DocumentRecord> = {},
): DocumentRecord {
  return {
    id: generateId(),
    title: '',
    body: createRichText(),
    pageSetup: DEFAULT_PAGE_SETUP,
    columnCount: 1,
    footer: { text: '', pageNumberPattern: '' },
    importedFrom: null,
    updatedAt: createdAt,
    ...fields,
  };
}

/** Drops a paper's pagination options, which a document neither stores nor shows in its editor. */
export function pickStoredFields({
  title,
  body,
  pageSetup,
  columnCount,
  footer,
}: PrintableDocument): PrintableDocument {
  return { title, body, pageSetup, columnCount, footer };
}

/** True while a document has no title, no footer and only an empty line. */
export function isBlankDocument({ title, footer, body: { content } }: DocumentRecord): boolean {
  const isEmptyLine =
    content.length === 1 && content[0]?.type === 'paragraph' && isRichTextEmpty(content[0]);
  return isEmptyLine && !title && !footer.text;
}
