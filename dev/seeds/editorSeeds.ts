import type { GenerateId } from '@/lib/common/ids';
import { createEmptyPaper, createEmptySection } from '@/lib/paper/paper';
import { createEmptyQuestion, type Question, type QuestionOption } from '@/lib/paper/question';
import {
  createEquation,
  createInlineRichText,
  createParagraph,
  createRichText,
  type InlineInput,
} from '@/lib/richText/builders';
import { writePaper } from '@/lib/storage/paperRepository';

import type { SeedWriters } from './seed';

const LARGE_PART_COUNT = 20;

function createQuestions(generateId: GenerateId): Question[] {
  function createQuestion(stem: InlineInput, fields: Partial<Question> = {}): Question {
    return createEmptyQuestion(generateId, { stem: createInlineRichText(stem), ...fields });
  }

  function createMcq(id: string): Question {
    const options = ['{4}{5}', '{3}{4}', '{4}{3}', '{5}{3}'].map((terms): QuestionOption => ({
      id: generateId(),
      content: createInlineRichText([createEquation(`\\frac${terms}`)]),
    }));
    const stem = [
      'If ',
      createEquation('\\sin\\theta=\\frac{3}{5}'),
      ' and ',
      createEquation('\\theta'),
      ' is acute, then ',
      createEquation('\\tan\\theta'),
      ' equals',
    ];
    return createQuestion(stem, { id, type: 'mcq', options, correctOptionId: options[1]?.id });
  }

  const caseStudy = createQuestion('A ladder 10 m long leans on a wall, with its foot 6 m away.', {
    id: 'case-study',
    parts: [
      createQuestion('How high does the ladder reach?'),
      createQuestion('', {
        alternatives: [
          createQuestion('Find the sine of its angle with the ground.', { marks: 2 }),
          createQuestion('The foot slips 2 m. How far does the top fall?', { marks: 3 }),
        ],
      }),
    ],
  });
  const damagedStem = createRichText([
    createParagraph(['Simplify ', createEquation('\\unknown{x}'), ' for this circuit.']),
    createParagraph([
      {
        type: 'picture',
        attrs: { filePath: 'pictures/deleted.png', widthPt: 248, heightPt: 150, wrap: 'inline' },
      },
    ]),
  ]);
  const parts = Array.from({ length: LARGE_PART_COUNT }, () => createMcq(generateId()));

  return [
    createMcq('trigonometry'),
    caseStudy,
    createQuestion('', { id: 'damaged', stem: damagedStem }),
    createQuestion('Choose the correct answers.', { id: 'twenty-parts', parts }),
  ];
}

export const editorSeeds: SeedWriters = {
  /** One paper with a question for each state of the form, and an empty section. */
  async editor(transaction, { generateId, getCurrentTime }) {
    const sections = [
      createEmptySection(generateId, { id: 'empty', title: 'Section A' }),
      createEmptySection(generateId, { title: 'Section B', items: createQuestions(generateId) }),
    ];
    await writePaper(
      transaction,
      createEmptyPaper(generateId, getCurrentTime(), {
        id: 'editor',
        examTitle: 'Trigonometry test',
        sections,
      }),
    );
  },
};
