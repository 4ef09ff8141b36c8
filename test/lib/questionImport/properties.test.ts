import * as fc from 'fast-check';

import { paperSchema } from '@/lib/paper/paper';
import { createPaperFromEntries } from '@/lib/questionImport/destinations/addToPaper';
import { proseMirrorSchema } from '@/lib/richText/schema';
import { generateTestId, TEST_TIME } from '@/test/support/factories';
import { listPrintedTexts, readQuestions, splitLines } from '@/test/support/questionImport';

const OPTIONS = { seed: 10, numRuns: 1000 };
const STARTS = [
  '',
  '',
  '',
  '1. ',
  '2. ',
  '3) ',
  'Q1 ',
  'Q.2 ',
  'प्रश्न ३ ',
  '(a) ',
  '(b) ',
  '(c) ',
  'A. ',
  'B. ',
  '(i) ',
  '(ii) ',
  '(1) ',
  '(2) ',
  'Ans: ',
  'Ans: b ',
  'Solution: ',
  'Section A ',
  'Section B: ',
  'II. Fill in the blanks ',
  'Match the ',
  'Directions: ',
  'Subject: ',
  'Answer key: ',
  'Attempt any two ',
  '- ',
  '## ',
  '2.5 ',
  '2.6 ',
  '1 ',
  '2 ',
  '3 ',
  'A/ ',
  'B/ ',
  'l. ',
  'C. Match the following ',
  'Note: Answer any two from Sections A and B. ',
];
const MIDDLES = [
  '@',
  '@ @',
  '@ (a) @ (b) @',
  '@ (i) @',
  '**@** @',
  '$@$',
  '@ ____',
  '@\t@',
  '@. OR @',
  '@ Ans: @',
  '@ [Ans: @] @',
  '| @ | @ |',
];
const ENDS = ['', '', '.', '?', ':', ' [2]', ' (3 marks)', ' 5 × 2 = 10', ' (True/False)'];
const WHOLE_LINES = [
  '',
  'OR',
  'Answer key',
  'Answers',
  'General instructions:',
  'Section A',
  '1-a, 2-b',
  '|---|---|',
  '$$',
];

const anyLine = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .tuple(...[STARTS, MIDDLES, ENDS].map((pieces) => fc.constantFrom(...pieces)))
      .map((pieces) => pieces.join('')),
  },
  { weight: 1, arbitrary: fc.constantFrom(...WHOLE_LINES) },
);
/** Labelled lines in any order. Each @ becomes a word that occurs once. */
const anyText = fc
  .array(anyLine, { maxLength: 16, size: 'max' })
  .map((lines) => lines.join('\n').replace(/@/g, (_, offset) => `Word${offset}x`));

function createPaperFromText(text: string) {
  return createPaperFromEntries(splitLines(text), null, generateTestId, TEST_TIME);
}

test('keeps every input word apart from labels', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const output = JSON.stringify(createPaperFromText(text));

      expect(text.match(/Word\d+x/g)?.filter((word) => !output.includes(word)) ?? []).toEqual([]);
    }),
    OPTIONS,
  );
});

test('gives a paper that can be stored and edited, whatever the text', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const richTexts = readQuestions(text).flatMap(({ question }) => listPrintedTexts(question));

      expect(paperSchema.safeParse(createPaperFromText(text)).error).toBeUndefined();
      for (const richText of richTexts) proseMirrorSchema.nodeFromJSON(richText).check();
    }),
    { ...OPTIONS, numRuns: 300 },
  );
});

test('never prints the text of an answer', () => {
  const anyAnswer = fc.constantFrom(
    'Ans: SECRET',
    'ANSWER: SECRET',
    'Solution: SECRET',
    'Explanation: SECRET',
    'उत्तर: SECRET',
  );
  fc.assert(
    fc.property(anyText, anyAnswer, anyText, (before, answer, after) => {
      // Between two $$ lines, the answer would be part of an equation.
      const paper = createPaperFromText([before.replaceAll('$$', ''), answer, after].join('\n'));

      expect(
        JSON.stringify(paper, (name, value) => (name === 'answerKey' ? null : value)),
      ).not.toContain('SECRET');
    }),
    OPTIONS,
  );
});
