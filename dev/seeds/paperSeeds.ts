import dayjs from 'dayjs';

import { EXAM_TYPES, type Paper } from '@/lib/paper/paper';
import type { Transaction } from '@/lib/storage/database';
import { insertRows } from '@/lib/storage/insertRows';
import { buildPaperRow } from '@/lib/storage/paperRepository';

import { outlineSeeds } from './outlineSeeds';
import { createBoardExam } from './papers/boardExam';
import { createClassTest } from './papers/classTest';
import { createCoachingTest, createGeneratedPaper } from './papers/generatedPapers';
import { createHindiPaper } from './papers/hindiPaper';
import { createLongQuestionPaper } from './papers/longQuestion';
import type { SeedServices, SeedWriters } from './seed';

const LARGE_PAPER_COUNT = 500;

/** Dates each paper one day before the previous one, starting today. */
async function writeDatedPapers(
  transaction: Transaction,
  services: SeedServices,
  papers: Paper[],
): Promise<void> {
  const rows = papers.map((paper, index) => {
    const updatedAt = dayjs(services.getCurrentTime()).subtract(index, 'day').valueOf();
    return buildPaperRow({ ...paper, createdAt: updatedAt, updatedAt });
  });
  await insertRows(transaction, 'papers', rows);
}

/** The first, `generated-1`, has 200 questions; the others have 20. */
function createLargeWorkspacePapers(): Paper[] {
  return Array.from({ length: LARGE_PAPER_COUNT }, (_, index) => ({
    ...createGeneratedPaper({ questionCount: index === 0 ? 200 : 20, seed: index + 1 }),
    examType: EXAM_TYPES[index % EXAM_TYPES.length] ?? 'classTest',
  }));
}

export const paperSeeds: SeedWriters = {
  sample: (transaction, services) =>
    writeDatedPapers(transaction, services, [
      createClassTest(),
      createBoardExam(),
      createHindiPaper(),
      createCoachingTest(),
      createLongQuestionPaper(),
    ]),
  large: (transaction, services) =>
    writeDatedPapers(transaction, services, createLargeWorkspacePapers()),
  ...outlineSeeds,
};
