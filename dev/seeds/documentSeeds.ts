import dayjs from 'dayjs';

import { createDocumentRecord, type DocumentRecord } from '@/lib/document/document';
import {
  convertPlainText,
  createEquation,
  createHeading,
  createOrderedList,
  createParagraph,
  createRichText,
} from '@/lib/richText/builders';
import { buildDocumentRow } from '@/lib/storage/documentRepository';
import { insertRows } from '@/lib/storage/insertRows';

import { createLongDocument } from './documents/generatedDocuments';
import { drawHandoutPicture, HANDOUT, HANDOUT_PICTURE } from './documents/handout';
import type { SeedWriters } from './seed';

export const LARGE_DOCUMENT_COUNT = 500;
export const LONG_DOCUMENT_PAGE_COUNTS = [2, 20, 200];

const SAMPLE_DOCUMENTS: Partial<DocumentRecord>[] = [
  HANDOUT,
  {
    id: 'formula-sheet',
    title: 'Quadratic equations: formula sheet',
    body: createRichText([
      createHeading(1, 'Learn these before Friday'),
      createOrderedList([
        [createParagraph(['The standard form is ', createEquation('ax^{2}+bx+c=0'), '.'])],
        [
          createParagraph([
            'The roots are',
            createEquation('x=\\frac{-b\\pm\\sqrt{b^{2}-4ac}}{2a}', true),
          ]),
        ],
      ]),
    ]),
  },
  {
    id: 'parents-letter',
    title: 'Letter to parents about the pre-board examination timetable and revision classes',
    importedFrom: 'Letter to parents.docx',
    body: convertPlainText('Dear parents,\nThe pre-board examinations begin on Monday 1 February.'),
  },
  {
    id: 'columns',
    title: 'Two columns',
    columnCount: 2,
    body: createRichText([
      createParagraph('Alpha'),
      { type: 'columnBreak' },
      createParagraph('Bravo'),
    ]),
  },
];

/** Dates each document one day before the previous one, starting today. */
function createDocumentWriter(documents: Partial<DocumentRecord>[]): SeedWriters[string] {
  return async (transaction, { generateId, getCurrentTime }) => {
    const rows = documents.map((fields, index) => {
      const updatedAt = dayjs(getCurrentTime()).subtract(index, 'day').valueOf();
      return buildDocumentRow(createDocumentRecord(generateId, updatedAt, fields));
    });
    await insertRows(transaction, 'documents', rows);
  };
}

export const documentSeeds: SeedWriters = {
  async sample(transaction, services) {
    await services.fileStore.copyFile(drawHandoutPicture(), HANDOUT_PICTURE.attrs.filePath);
    await createDocumentWriter(SAMPLE_DOCUMENTS)(transaction, services);
  },
  large: createDocumentWriter(
    Array.from({ length: LARGE_DOCUMENT_COUNT }, (_, index) => ({
      id: `worksheet-${index + 1}`,
      title: `Worksheet ${index + 1}`,
      body: convertPlainText(`Practice for lesson ${index + 1}. Show all your working.`),
    })),
  ),
  longDocuments(transaction, services) {
    const documents = LONG_DOCUMENT_PAGE_COUNTS.map((pageCount) => ({
      id: `notes-${pageCount}`,
      title: `Notes of ${pageCount} pages`,
      body: createLongDocument(pageCount).body,
    }));
    return createDocumentWriter(documents)(transaction, services);
  },
};
