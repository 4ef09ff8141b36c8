import { addAnswerLines, SamplePaperBuilder } from '@/dev/seeds/papers/samplePaperBuilder';
import {
  createUniformMargins,
  PAGE_DIMENSIONS,
  PRINT_FONTS,
  type PageSize,
} from '@/lib/page/pageSetup';
import { DEFAULT_PAPER_LAYOUT, type Paper, type PaperLayout } from '@/lib/paper/paper';
import type { Question } from '@/lib/paper/question';
import { createParagraph } from '@/lib/richText/builders';

import { RandomSource } from './randomSource';

export const RANDOM_PAPER_SEEDS = Array.from({ length: 20 }, (_, index) => index);
export const FULL_PAGE_LINE_COUNT = 44;
/** The height of a line of 12 pt text. */
const LINE_HEIGHT_PT = 15.75;

/** These papers end with a question whose lines exactly fill the last page. */
export function endsWithFullPage(seed: number): boolean {
  return seed % 5 === 0;
}

function createLayout(seed: number, random: RandomSource): PaperLayout {
  const pageSize: PageSize = seed % 2 === 0 ? 'A4' : 'Letter';
  const font = random.pickItem(PRINT_FONTS);
  if (endsWithFullPage(seed)) {
    const remainingHeightPt =
      PAGE_DIMENSIONS[pageSize].heightPt - FULL_PAGE_LINE_COUNT * LINE_HEIGHT_PT;
    const marginsPt = createUniformMargins(remainingHeightPt / 2);
    return { ...DEFAULT_PAPER_LAYOUT, pageSetup: { pageSize, font, fontSizePt: 12, marginsPt } };
  }
  const marginsPt = createUniformMargins(random.pickInteger(28, 72));
  return {
    ...DEFAULT_PAPER_LAYOUT,
    columnCount: random.pickItem([1, 1, 2] as const),
    pageSetup: { pageSize, font, fontSizePt: random.pickInteger(10, 14), marginsPt },
  };
}

function createRandomQuestion(builder: SamplePaperBuilder, random: RandomSource): Question {
  const equation = random.pickItem([' ', ' ', ' $\\frac{a}{b}$ ', ' $x^2+\\sqrt{y}$ ']);
  const stem = random.createWords(2, 25) + equation + random.createWords(1, 15);
  const createPart = (): Question => builder.createWritten(1.5, random.createWords(3, 30), '');
  const maxOptionLength = random.pickItem([1, 3, 12]);

  return random.pickItem<() => Question>([
    () =>
      builder.createMcq(
        stem,
        random.createList(4, 4, () => random.createWords(1, maxOptionLength)),
        0,
      ),
    () => addAnswerLines(random.pickInteger(1, 8), builder.createWritten(3, stem, '')),
    () => builder.createWritten(5, random.createWords(50, 600), ''),
    () => builder.createFillBlank(`${stem} ____`, ''),
    () => builder.createTrueFalse(stem, true),
    () =>
      builder.createMatch(
        4,
        stem,
        random.createList(3, 5, () => [random.createWords(1, 8), random.createWords(1, 8)]),
      ),
    () => builder.createParts(stem, random.createList(2, 4, createPart)),
    () => builder.createAlternatives(createPart(), createPart()),
  ])();
}

function createFullPageQuestion(builder: SamplePaperBuilder, random: RandomSource): Question {
  const lines = random.createList(FULL_PAGE_LINE_COUNT, FULL_PAGE_LINE_COUNT, () => [
    { type: 'hardBreak' } as const,
    random.createWords(1, 3),
  ]);
  return builder.createWritten(5, [createParagraph(lines.flat().slice(1))], '');
}

/** A paper with the id `random-SEED`, in which every word is unique. */
export function createRandomPaper(seed: number): Paper {
  const random = new RandomSource(seed);
  const builder = new SamplePaperBuilder(`random-${seed}`);
  const sections = random.createList(2, 3, () =>
    builder.createSection(
      random.createWords(1, 2),
      random.createWords(0, 12),
      random.createList(4, 9, () => createRandomQuestion(builder, random)),
    ),
  );
  if (endsWithFullPage(seed)) sections.at(-1)?.items.push(createFullPageQuestion(builder, random));
  return builder.createPaper({
    examTitle: `Random ${seed}`,
    layout: createLayout(seed, random),
    sections,
  });
}
