import { assembleSections } from '@/lib/questionImport/entries/assembleSections';
import { summarizeEntries } from '@/lib/questionImport/review/summarizeEntries';
import { getPlainText } from '@/lib/richText/traversal';
import { splitLines } from '@/test/support/questionImport';

const FIRST_QUESTION = '1. Define mass. [4]';
const OTHER_QUESTIONS = [2, 3, 4, 5].map((number) => `${number}. Explain it. [10]`).join('\n');

function splitSingleSection(instructions: string) {
  return splitLines(instructions, FIRST_QUESTION, OTHER_QUESTIONS);
}

function splitTwoSections(instructions: string) {
  return splitLines(instructions, 'Section A', FIRST_QUESTION, 'Section B', OTHER_QUESTIONS);
}

test.each([
  'Question 1 is compulsory, attempt any 2 of the rest.',
  'Answer Question 1 (compulsory) and any two other questions.',
  'Answer Question 1 and any two of the remaining questions.',
  'Question 1 is compulsory.\nAttempt any 2 questions from the\nremaining four questions.',
  'N.B.: (1) Q.1 is compulsory.\n(2) Attempt any two out of the remaining four questions.',
  'Note: Attempt three questions in all. Question No. 1 is compulsory.',
  'Note: Q. No. 1 is compulsory. Answer any two from Q. 2 to Q. 5.',
  'Note: Questions 1 and 2 are compulsory. Answer any one of the others.',
  'नोट: प्रश्न १ अनिवार्य है। शेष में से किन्हीं दो प्रश्नों के उत्तर दीजिए।',
])('counts the compulsory questions and the chosen ones under %j', (instructions) => {
  expect(summarizeEntries(splitSingleSection(instructions))).toMatchObject({
    questionCount: 5,
    totalMarks: 24,
    hasUnappliedChoice: false,
  });
});

test("gives the questions after a section's compulsory one a section of their own", () => {
  const entries = splitLines(
    'Section B',
    'Q.2 is compulsory. Answer any two from the remaining.',
    OTHER_QUESTIONS,
  );

  expect(assembleSections(entries)).toMatchObject([
    { title: 'Section B', attemptCount: null, items: [{}] },
    { title: '', attemptCount: 2, items: [{}, {}, {}] },
  ]);
});

test.each([
  'Attempt all questions from Section A and any two questions from Section B.',
  'Note: Answer all questions in Section A and any two in Section B.',
  'Note: Answer any two questions from each section.',
  'Instructions:\n1. Section B has 4 questions. Attempt any 2 questions.',
])('applies the general instruction %j to its section', (instructions) => {
  expect(summarizeEntries(splitTwoSections(instructions)).totalMarks).toBe(24);
});

test.each(['Attempt any two questions from this Section.', 'किन्हीं दो प्रश्नों के उत्तर दीजिए।'])(
  'leaves %j to be printed from the attempt count',
  (sentence) => {
    expect(assembleSections(splitLines('Section B', sentence, OTHER_QUESTIONS))).toMatchObject([
      { instructions: '', attemptCount: 2 },
    ]);
  },
);

test.each([
  ['Read the poem. Answer any one of the following:', 'Read the poem.'],
  ['Read the poem and answer any one:', 'Read the poem and answer any one:'],
])('keeps of the lead-in %j only what the attempt count does not print', (leadIn, expected) => {
  const [{ question }] = splitLines(`1. ${leadIn}`, '(a) Who sang?', '(b) Why?');

  expect([getPlainText(question.stem), question.attemptCount]).toEqual([expected, 1]);
});

test('does not apply a choice among sub-parts to the section', () => {
  const entries = splitTwoSections('Note: In Section B, attempt any 2 out of 3 sub-parts.');

  expect(summarizeEntries(entries).totalMarks).toBe(44);
});

test.each([
  'Note: Question 1 is compulsory. Attempt any three questions.',
  'Note: Question 3 is compulsory. Attempt any two of the rest.',
])('reports the choice %j as not applied', (instructions) => {
  expect(summarizeEntries(splitSingleSection(instructions))).toMatchObject({
    totalMarks: 44,
    hasUnappliedChoice: true,
  });
});

describe('a choice that spans sections', () => {
  const SECTION_A = `Section A\n${FIRST_QUESTION}`;
  const SECTION_B = 'Section B\n2. Why? [10]\n3. How? [10]';
  const SECTION_C = 'Section C\nDraw diagrams.\n4. When? [10]\n5. Where? [10]';

  test.each([
    'Section A is compulsory. Attempt any three questions from Sections B and C.',
    'Attempt all questions from Section A and any three from Section B and Section C.',
    'attempt any three from sections b & c',
    'Section A is compulsory. Answer any three questions from the remaining sections.',
    'Section A is compulsory. Attempt three questions more, with at least one from each section.',
    'Attempt any two questions from Section B and one from Section C.',
  ])('counts three of the optional questions under %j', (instructions) => {
    const entries = splitLines(`Note: ${instructions}`, SECTION_A, SECTION_B, SECTION_C);

    expect(summarizeEntries(entries)).toMatchObject({ totalMarks: 34, hasUnappliedChoice: false });
  });

  test('is read from the heading of its first section', () => {
    const sectionB = SECTION_B.replace(
      '\n',
      '\nAnswer any three questions from Sections B and C.\n',
    );

    expect(summarizeEntries(splitLines(SECTION_A, sectionB, SECTION_C)).totalMarks).toBe(34);
  });

  test('is read in Hindi', () => {
    const entries = splitLines(
      'निर्देश: खंड क और ख में से किन्हीं दो प्रश्नों के उत्तर दीजिए।',
      'खंड क\n1. क्यों? [5]\n2. कब? [5]\nखंड ख\n3. कैसे? [5]',
    );

    expect(summarizeEntries(entries).totalMarks).toBe(10);
  });

  test('makes one section that keeps each heading as directions', () => {
    const [{ attemptCount, items }] = assembleSections(
      splitLines('Note: Attempt any three questions.', SECTION_B, SECTION_C),
    );

    expect(attemptCount).toBe(3);
    expect(items.map(({ content, stem }) => getPlainText(content ?? stem))).toEqual([
      'SECTION B',
      'Why?',
      'How?',
      'SECTION C\nDraw diagrams.',
      'When?',
      'Where?',
    ]);
  });

  test('gives the sections back when the teacher leaves the choice out', () => {
    const entries = splitLines('Note: Attempt any three questions.', SECTION_B, SECTION_C);

    const sections = assembleSections(entries.filter(({ fields }) => !fields?.attemptCount));

    expect(sections.map(({ title }) => title)).toEqual(['Section B', 'Section C']);
  });

  test.each([
    'Draw diagrams for any two questions.',
    'Internal choice is given in any two questions of Sections B and C.',
    'किन्हीं दो प्रश्नों में आंतरिक विकल्प है।',
  ])('is not read from %j', (note) => {
    const entries = splitLines(`Note: ${note}`, SECTION_B, SECTION_C);

    expect(summarizeEntries(entries).totalMarks).toBe(40);
  });

  test('is reported when it cannot be counted, although another choice is', () => {
    const entries = splitLines(
      'Note: Attempt any one question from Section B. Attempt any two from Sections A and C.',
      'Section A',
      FIRST_QUESTION,
      SECTION_B,
      SECTION_C,
    );

    expect(summarizeEntries(entries).hasUnappliedChoice).toBe(true);
  });

  test('is not read from a choice within one question', () => {
    const entries = splitLines(
      'Note: In question 3, attempt any two of the topics.',
      SECTION_B,
      SECTION_C,
    );

    expect(summarizeEntries(entries).totalMarks).toBe(40);
  });
});
