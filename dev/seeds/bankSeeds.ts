import { createBankEntry } from '@/lib/bank/bankEntry';
import { getPaperQuestions } from '@/lib/paper/paper';
import type { Question } from '@/lib/paper/question';
import { buildBankRow } from '@/lib/storage/bankRepository';
import type { Transaction } from '@/lib/storage/database';
import { insertRows } from '@/lib/storage/insertRows';

import { createGeneratedPaper } from './papers/generatedPapers';
import { centerFigure, SamplePaperBuilder } from './papers/samplePaperBuilder';
import { SAMPLE_FIGURES } from './sampleFigures';
import type { SeedWriters } from './seed';

export const LARGE_BANK_ENTRY_COUNT = 10_000;
const ROWS_PER_STATEMENT = 500;

type SeedEntry = [
  question: Question,
  syllabusNodeId: string | null,
  tags: string[],
  usedCount: number,
];

async function writeSeedEntries(transaction: Transaction, entries: SeedEntry[]): Promise<void> {
  const rows = entries.map(([question, syllabusNodeId, tags, usedCount], index) => ({
    ...buildBankRow(createBankEntry(question, entries.length - index, { syllabusNodeId, tags })),
    used_count: usedCount,
  }));
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await insertRows(transaction, 'bank_questions', rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}

function createSampleEntries(): SeedEntry[] {
  const builder = new SamplePaperBuilder('bank');
  const discriminant = builder.createMcq(
    'The discriminant of $2x^2-4x+3=0$ is',
    ['$-8$', '$8$', '$10$', '$40$'],
    0,
  );
  const tower = builder.createWritten(
    3,
    [
      'Find the height of the tower $AB$ in the figure.',
      centerFigure(SAMPLE_FIGURES.rightTriangle),
    ],
    '$4\\sqrt{3}$ m',
  );
  const roots = builder.createAlternatives(
    builder.createWritten(2, 'Solve $x^2-7x+12=0$ by factorising.', '3 and 4'),
    builder.createWritten(2, 'Find $k$ if $x^2+kx+9=0$ has equal roots.', '$\\pm 6$'),
  );
  const garden = builder.createParts('A garden is 3 m longer than it is wide. Its area is 70 m².', [
    builder.createWritten(1, 'Write an equation for its width $x$.', '$x(x+3)=70$'),
    builder.createWritten(3, 'Find its length and width.', '10 m and 7 m'),
  ]);
  const ratios = builder.createMatch(3, 'Match each ratio with its value.', [
    ['$\\sin 30^\\circ$', '$\\frac{1}{2}$'],
    ['$\\tan 45^\\circ$', '$1$'],
    ['$\\cos 90^\\circ$', '$0$'],
  ]);

  return [
    [discriminant, 'quadratic-equations', ['easy'], 3],
    [tower, 'trigonometry', ['heights', 'board'], 1],
    [roots, 'quadratic-equations', [], 2],
    [
      builder.createFillBlank('$\\sin^2\\theta+\\cos^2\\theta=$ ____', '1'),
      'trigonometry',
      ['easy'],
      0,
    ],
    [garden, 'algebra', ['word problem'], 0],
    [ratios, 'trigonometry', [], 1],
    [builder.createTrueFalse('Every quadratic equation has a real root.', false), 'algebra', [], 0],
    [
      builder.createWritten(2, '7 सेमी त्रिज्या वाले वृत्त का क्षेत्रफल ज्ञात कीजिए।', '154'),
      null,
      ['हिंदी'],
      0,
    ],
  ];
}

export function writeGeneratedBank(transaction: Transaction, entryCount: number): Promise<void> {
  const paper = createGeneratedPaper({
    questionCount: entryCount,
    seed: 'bank',
    hasEquations: true,
  });
  return writeSeedEntries(
    transaction,
    getPaperQuestions(paper).map((question, index) => [question, null, [`set ${index % 50}`], 0]),
  );
}

export const bankSeeds: SeedWriters = {
  sample: (transaction) => writeSeedEntries(transaction, createSampleEntries()),
  large: (transaction) => writeGeneratedBank(transaction, LARGE_BANK_ENTRY_COUNT),
  async damagedBank(transaction) {
    await writeGeneratedBank(transaction, 3);
    await transaction.execAsync("UPDATE bank_questions SET content = '{' WHERE created_at = 3");
  },
};
