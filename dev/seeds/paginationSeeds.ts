import { createDocumentRecord } from '@/lib/document/document';
import type { Paper } from '@/lib/paper/paper';
import type { Question } from '@/lib/paper/question';
import { writeDocument } from '@/lib/storage/documentRepository';
import { writePaper } from '@/lib/storage/paperRepository';

import { createPrimaryWorksheet } from './pagination/primaryWorksheet';
import { createRandomPaper, RANDOM_PAPER_SEEDS } from './pagination/randomPapers';
import { createSchemaTour } from './pagination/schemaTour';
import {
  createWorksheetPicture,
  drawWorksheetPicture,
  WORKSHEET_PICTURE_NAMES,
} from './pagination/worksheetPictures';
import { createGeneratedPaper } from './papers/generatedPapers';
import { SamplePaperBuilder } from './papers/samplePaperBuilder';
import type { SeedWriters } from './seed';

function createBadInputPaper(): Paper {
  const builder = new SamplePaperBuilder('bad-input');
  return builder.createPaper({
    examTitle: `Unit 3/4 📐 </title> ${'long '.repeat(40)}`,
    sections: [
      builder.createSection('<b>Section</b>', '', [
        builder.createWritten(1, '<script>alert(1)</script> a < b & c', ''),
        builder.createWritten(1, 'W'.repeat(300), ''),
      ]),
    ],
  });
}

/** Forty questions with three distinct equations each. */
function createEquationPaper(): Paper {
  const builder = new SamplePaperBuilder('120-equations');
  const createQuestion = (value: number): Question =>
    builder.createWritten(
      2,
      `If $x^2-${value}x+1=0$ and $y=\\frac{x+${value}}{x-1}$, find $\\sqrt{y^2+${value}}$.`,
      '',
    );
  const questions = Array.from({ length: 40 }, (_, index) => createQuestion(index + 2));
  return builder.createPaper({ sections: [builder.createSection('Section A', '', questions)] });
}

/** Its second question fits a page, but not together with its section's heading. */
function createFullPagePaper(): Paper {
  const builder = new SamplePaperBuilder('full-page');
  const lines = Array.from({ length: 37 }, (_, index) => `Line ${index + 1}`);
  return builder.createPaper({
    sections: [
      builder.createSection('Section A', '', [builder.createWritten(1, lines.slice(0, 9), '')]),
      builder.createSection('Section B', 'Read the poem.', [builder.createWritten(5, lines, '')]),
    ],
  });
}

function createPaperWriter(createPapers: () => Paper[]): SeedWriters[string] {
  return async (transaction) => {
    for (const paper of createPapers()) await writePaper(transaction, paper);
  };
}

export const paginationSeeds: SeedWriters = {
  async 'primary-worksheet'(transaction, { fileStore }) {
    for (const name of WORKSHEET_PICTURE_NAMES) {
      const { filePath } = createWorksheetPicture(name).attrs;
      await fileStore.copyFile(drawWorksheetPicture(name), filePath);
    }
    await writePaper(transaction, createPrimaryWorksheet());
  },
  'random-papers': createPaperWriter(() => RANDOM_PAPER_SEEDS.map(createRandomPaper)),
  'full-page': createPaperWriter(() => [createFullPagePaper()]),
  'export-bad-input': createPaperWriter(() => [
    createBadInputPaper(),
    new SamplePaperBuilder('empty-paper').createPaper({
      schoolName: '',
      className: '',
      subject: '',
    }),
  ]),
  'preview-bench': createPaperWriter(() => [
    {
      ...createGeneratedPaper({ questionCount: 40, seed: 1 }),
      id: '40-questions',
      variantCount: 2,
    },
    {
      ...createGeneratedPaper({ questionCount: 400, seed: 2 }),
      id: '400-questions',
      variantCount: 2,
    },
    createEquationPaper(),
  ]),
  'schema-tour': (transaction, { generateId, getCurrentTime }) =>
    writeDocument(
      transaction,
      createDocumentRecord(generateId, getCurrentTime(), {
        ...createSchemaTour(),
        id: 'schema-tour',
      }),
    ),
};
