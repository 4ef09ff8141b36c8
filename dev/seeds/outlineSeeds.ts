import type { Paper } from '@/lib/paper/paper';
import { writePaper } from '@/lib/storage/paperRepository';

import { SamplePaperBuilder } from './papers/samplePaperBuilder';
import type { SeedWriters } from './seed';

/** A paper with directions, parts, a choice, an incomplete question and both kinds of warning. */
function createDraftPaper(): Paper {
  const builder = new SamplePaperBuilder('draft');
  const choiceSection = builder.createSection('Section A', '', [
    builder.createMcq('The sum of the roots of $x^2-5x+6=0$ is', ['5'], 0),
    builder.createAlternatives(
      builder.createWritten(3, 'Prove that $\\sqrt{5}$ is irrational.', ''),
      builder.createWritten(2, 'Find the HCF of 96 and 404.', '4'),
    ),
  ]);
  const passageSection = builder.createSection('Section B', 'Answer in detail.', [
    builder.createDirections('A ball is thrown upwards. Its height is $20t-5t^2$ metres.'),
    builder.createParts('', [
      builder.createWritten(1, 'Find its height after one second.', '15 m'),
      builder.createWritten(1.5, 'When does it land?', 'After 4 s'),
    ]),
  ]);
  return builder.createPaper({
    examTitle: 'Second periodic assessment in mathematics for classes 10 A, 10 B and 10 C, 2027',
    targetMarks: 6,
    sections: [{ ...choiceSection, attemptCount: 5 }, passageSection],
  });
}

/** Sections A and B, whose stems are "Item 1" to "Item N". */
function createNumberedPaper(paperId: string, questionsPerSection: number): Paper {
  const builder = new SamplePaperBuilder(paperId);
  const questions = Array.from({ length: 2 * questionsPerSection }, (_, index) =>
    builder.createWritten(1, `Item ${index + 1}`, ''),
  );
  return builder.createPaper({
    examTitle: 'Numbered items',
    sections: [
      builder.createSection('Section A', '', questions.slice(0, questionsPerSection)),
      builder.createSection('Section B', '', questions.slice(questionsPerSection)),
    ],
  });
}

export const outlineSeeds: SeedWriters = {
  outline: async (transaction, { getCurrentTime }) => {
    const papers = [
      createDraftPaper(),
      createNumberedPaper('four-items', 2),
      createNumberedPaper('thirty-items', 15),
    ];
    for (const paper of papers)
      await writePaper(transaction, { ...paper, updatedAt: getCurrentTime() });
  },
  damaged: async (transaction, { getCurrentTime }) => {
    await writePaper(transaction, {
      ...createNumberedPaper('damaged', 2),
      updatedAt: getCurrentTime(),
    });
    await transaction.execAsync("UPDATE papers SET content = '{' WHERE id = 'damaged'");
  },
};
