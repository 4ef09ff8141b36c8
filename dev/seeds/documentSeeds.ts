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
import { writeDocument } from '@/lib/storage/documentRepository';

import type { SeedWriters } from './seed';

const LARGE_DOCUMENT_COUNT = 200;

const SAMPLE_DOCUMENTS: Partial<DocumentRecord>[] = [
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
    for (const [index, fields] of documents.entries()) {
      const updatedAt = dayjs(getCurrentTime()).subtract(index, 'day').valueOf();
      await writeDocument(transaction, createDocumentRecord(generateId, updatedAt, fields));
    }
  };
}

export const documentSeeds: SeedWriters = {
  sample: createDocumentWriter(SAMPLE_DOCUMENTS),
  large: createDocumentWriter(
    Array.from({ length: LARGE_DOCUMENT_COUNT }, (_, index) => ({
      id: `worksheet-${index + 1}`,
      title: `Worksheet ${index + 1}`,
      body: convertPlainText(`Practice for lesson ${index + 1}. Show all your working.`),
    })),
  ),
};
