import * as fc from 'fast-check';

import { shuffleWithSeed } from '@/lib/common/seededShuffle';
import { calculatePaperMarks } from '@/lib/paper/marks';
import { getPaperQuestions } from '@/lib/paper/paper';
import { buildAnswerKeyDocument } from '@/lib/paper/print/buildAnswerKeyDocument';
import { buildPaperDocument } from '@/lib/paper/print/buildPaperDocument';
import { buildPaperVariant } from '@/lib/paper/variants';
import { createInlineRichText } from '@/lib/richText/builders';
import { findNodes, getPlainText } from '@/lib/richText/traversal';
import {
  createOptions,
  createPaper,
  createQuestion,
  createSection,
  generateTestId,
} from '@/test/support/factories';

function createMcq(fields = {}, answerIndex = 0) {
  const options = createOptions(
    ...[0, 1, 2, 3].map((index) => (index === answerIndex ? 'correct' : `wrong ${index}`)),
  );
  return createQuestion({
    type: 'mcq',
    options,
    correctOptionId: options[answerIndex].id,
    ...fields,
  });
}

function createPaperWithSets(items) {
  return createPaper({ variantCount: 4, sections: [createSection({ items })] });
}

const marksArbitrary = fc.constantFrom(1, 2.5);
const itemArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc
      .tuple(marksArbitrary, fc.nat(3))
      .map(([marks, answerIndex]) => createMcq({ marks }, answerIndex)),
  },
  { weight: 2, arbitrary: marksArbitrary.map((marks) => createQuestion({ marks })) },
  marksArbitrary.map((marks) =>
    createQuestion({ type: 'long', parts: [createQuestion({ marks }), createQuestion()] }),
  ),
  fc.nat().map(() => ({
    kind: 'directions',
    id: generateTestId(),
    content: createInlineRichText('Read the passage.'),
  })),
);
const sectionArbitrary = fc
  .record({
    items: fc.array(itemArbitrary, { maxLength: 14, size: 'max' }),
    attemptCount: fc.constantFrom(null, 2),
  })
  .map(createSection);
const paperArbitrary = fc
  .record({
    sections: fc.array(sectionArbitrary, { minLength: 1, maxLength: 3 }),
    shuffleSeed: fc.uuid(),
    variantCount: fc.constant(4),
  })
  .map(createPaper);

function checkEverySet(predicate) {
  fc.assert(fc.property(paperArbitrary, fc.integer({ min: 1, max: 3 }), predicate), {
    seed: 5,
    numRuns: 60,
  });
}

function getIds(items) {
  return items.map(({ id }) => id);
}

test('every set has the same questions', () => {
  checkEverySet((paper, variantIndex) => {
    expect(getIds(getPaperQuestions(buildPaperVariant(paper, variantIndex))).sort()).toEqual(
      getIds(getPaperQuestions(paper)).sort(),
    );
  });
});

test('every set has the same total', () => {
  checkEverySet((paper, variantIndex) => {
    expect(calculatePaperMarks(buildPaperVariant(paper, variantIndex))).toBe(
      calculatePaperMarks(paper),
    );
  });
});

test('each question number has the same type and marks in every set', () => {
  const describePositions = (paper) =>
    getPaperQuestions(paper).map(({ type, marks, parts }) => [
      type,
      marks,
      parts.map((part) => part.marks),
    ]);

  checkEverySet((paper, variantIndex) => {
    expect(describePositions(buildPaperVariant(paper, variantIndex))).toEqual(
      describePositions(paper),
    );
  });
});

test('questions stay under their directions', () => {
  const mapQuestionsToDirections = (paper) =>
    new Map(
      paper.sections.flatMap(({ items }) =>
        items.map(({ id }, index) => [
          id,
          items.slice(0, index).findLast(({ kind }) => kind === 'directions')?.id,
        ]),
      ),
    );

  checkEverySet((paper, variantIndex) => {
    expect(mapQuestionsToDirections(buildPaperVariant(paper, variantIndex))).toEqual(
      mapQuestionsToDirections(paper),
    );
  });
});

test("each set's printed key names the printed label of the correct option", () => {
  checkEverySet((paper, variantIndex) => {
    const paperText = getPlainText(buildPaperDocument(paper, { variantIndex }).body);
    const keyTableText = findNodes(buildAnswerKeyDocument(paper, variantIndex).body, 'table')
      .map(getPlainText)
      .join();

    expect(keyTableText.match(/\([A-D]\)/g)).toEqual(paperText.match(/\([A-D]\)(?=\tcorrect)/g));
  });
});

test('a reprint from the stored paper is identical', () => {
  checkEverySet((paper, variantIndex) => {
    expect(buildPaperVariant(JSON.parse(JSON.stringify(paper)), variantIndex)).toEqual(
      buildPaperVariant(paper, variantIndex),
    );
  });
});

test('a stored seed gives the same order in every release', () => {
  expect(shuffleWithSeed([...'abcdefgh'], 'seed').join('')).toBe('gedbfach');
});

test("set A is the teacher's order", () => {
  const paper = createPaperWithSets([createMcq(), createMcq(), createMcq()]);

  expect(buildPaperVariant(paper, 0)).toEqual(paper);
});

test('three questions are in a different order in each of four sets', () => {
  const paper = createPaperWithSets([createMcq(), createMcq(), createMcq()]);

  const orders = [0, 1, 2, 3].map((variantIndex) =>
    getIds(getPaperQuestions(buildPaperVariant(paper, variantIndex))).join(),
  );

  expect(new Set(orders).size).toBe(4);
});

test('keeps locked options in order', () => {
  const question = createMcq({ isOptionOrderLocked: true });

  const [shuffledQuestion] = getPaperQuestions(
    buildPaperVariant(createPaperWithSets([question]), 1),
  );

  expect(shuffledQuestion.options).toEqual(question.options);
});

test('shuffles the options of a part', () => {
  const part = createMcq();

  const [question] = getPaperQuestions(
    buildPaperVariant(createPaperWithSets([createQuestion({ parts: [part] })]), 1),
  );

  expect(getIds(question.parts[0].options)).not.toEqual(getIds(part.options));
});

test('a page break stays at its position', () => {
  const paper = createPaperWithSets([createMcq(), createMcq({ hasPageBreakBefore: true })]);

  expect(
    getPaperQuestions(buildPaperVariant(paper, 1)).map(
      ({ hasPageBreakBefore }) => hasPageBreakBefore,
    ),
  ).toEqual([false, true]);
});

test("a set's solution names the label that the set prints", () => {
  const question = createMcq({ answerKey: createInlineRichText('So option (A).') });
  const paper = createPaperWithSets([question]);

  for (const variantIndex of [1, 2, 3]) {
    const [label] = getPlainText(buildPaperDocument(paper, { variantIndex }).body).match(
      /\([A-D]\)(?=\tcorrect)/,
    );
    expect(getPlainText(buildAnswerKeyDocument(paper, variantIndex).body)).toContain(
      `So option ${label}.`,
    );
  }
});
