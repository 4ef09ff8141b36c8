import { TYPED_PAPER } from '@/dev/files/sampleQuestions';
import { assembleSections } from '@/lib/questionImport/entries/assembleSections';
import { getPaperDetails } from '@/lib/questionImport/entries/entry';
import { getPlainText } from '@/lib/richText/traversal';
import { listStems, splitLines } from '@/test/support/questionImport';

test('reads the details of a heading', () => {
  expect(getPaperDetails(splitLines(TYPED_PAPER))).toMatchObject({
    schoolName: 'Riverside Public School',
    examTitle: 'Unit Test 2',
    className: '10',
    subject: 'Mathematics',
    durationMin: 40,
    targetMarks: 14,
  });
});

test('reads an unlabelled subject and the academic year', () => {
  const entries = splitLines(
    'Sample Paper',
    'Session 2026-27',
    'Mathematics Standard (041)',
    '1. Why?',
  );

  expect(getPaperDetails(entries)).toEqual({
    examTitle: 'Sample Paper, Session 2026-27',
    subject: 'Mathematics Standard (041)',
  });
});

test('keeps a date that has two readings as text', () => {
  const { examDate, instructions } = getPaperDetails(
    splitLines('Weekly test', 'Date: 01/02/2027', '1. Why?'),
  );

  expect([examDate, getPlainText(instructions)]).toEqual([undefined, 'Date: 01/02/2027']);
});

test.each([
  'General Instructions:\n1. Use a blue pen.\n2. Show your working.',
  '1. All questions are compulsory.\n2. Show your working.',
  'सामान्य निर्देश\n1. साफ़ लिखिए।\n2. सभी प्रश्न अनिवार्य हैं।',
  'Instructions:\n(i) Use a blue pen.\n(ii) Show your working.',
  'Instructions: Use a blue pen.',
  'Instructions:\n(i) Write the code on the\nanswer-book at once.',
  'N.B.: (1) Use a blue pen.\n(2) Draw diagrams.',
])('finds no question in %j', (instructions) => {
  expect(listStems(splitLines(instructions, '1. Define mass.', '2. Define work.'))).toEqual([
    'Define mass.',
    'Define work.',
  ]);
});

test.each([
  ['SECTION A', 'SECTION B'],
  ['Part I', 'Part II'],
  ['खंड क', 'खंड ख'],
  ['I. Answer briefly', 'II. Answer in detail'],
  ['A. Write the plurals', 'B. Give the opposites'],
  ['Short answer questions', 'Long answer questions'],
])('starts sections at %s and %s, where numbers restart', (first, second) => {
  expect(
    assembleSections(splitLines(first, '1. Define mass.', second, '1. Define work.')),
  ).toMatchObject([
    { title: first, restartsNumbering: false, items: [{ kind: 'question' }] },
    { title: second, restartsNumbering: true, items: [{ kind: 'question' }] },
  ]);
});

test('restarts the numbers at an unnumbered task when other sections restart them', () => {
  const entries = splitLines(
    'I. Answer briefly\n1. Why?',
    'II. Answer in detail\n1. How?',
    'III. Write an essay.',
  );

  expect(assembleSections(entries)[2]).toMatchObject({
    restartsNumbering: true,
    items: [{ kind: 'question' }],
  });
});

test('keeps a passage between questions as directions', () => {
  const entries = splitLines(
    '1. Define a fable.',
    '',
    'Read the passage and answer the questions.',
    'A crow was thirsty.',
    '2. Who was thirsty?',
  );

  expect(entries).toMatchObject([
    { kind: 'question' },
    { kind: 'directions', isFlagged: false },
    { kind: 'question' },
  ]);
});

test("flags a chat assistant's opening and closing remarks", () => {
  const entries = splitLines(
    'Sure! Here is your question:',
    '1. Define mass.',
    'Ans: Matter.',
    '---',
    'Let me know if you need more!',
  );

  expect(entries).toMatchObject([{ isFlagged: true }, { kind: 'question' }, { isFlagged: true }]);
});
