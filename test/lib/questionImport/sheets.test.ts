import { createWorkbook } from '@/dev/files/sampleOfficeFiles';
import { createMcqRows } from '@/dev/files/sampleQuestions';
import { MAX_QUESTION_COUNT } from '@/lib/questionImport/limits';
import { splitFile, splitTableByColumn } from '@/lib/questionImport/splitFile';
import { readCsv } from '@/lib/reader/readCsv';
import { readWorkbook } from '@/lib/reader/readWorkbook';
import { generateTestId } from '@/test/support/factories';
import { listStems, summarizeQuestions } from '@/test/support/questionImport';

function splitCsv(...lines: string[]) {
  return splitFile({ kind: 'sheet', sheets: [readCsv(lines.join('\n'))] }, generateTestId);
}

async function readCsvQuestions(...lines: string[]) {
  return summarizeQuestions((await splitCsv(...lines)).entries);
}

test.each([
  ['plain columns', ['Question,A,B,Answer,Marks', 'Which is red?,Sky,Mars,B,2']],
  [
    'a title and empty rows',
    [
      'Science quiz,,,,',
      ',,,,',
      'Question,A,B,Answer,Marks',
      ',,,,',
      'Which is red?,Sky,Mars,B,2',
      'Total,,,,2',
    ],
  ],
  [
    'any order and letter case',
    ['MARKS,option_b,Correct Answer,question text,OPTION A', '2,Mars,b,Which is red?,Sky'],
  ],
  [
    'a number column',
    ['Question,Question text,Option 1,Option 2,Ans,Marks', '1,Which is red?,Sky,Mars,2,2'],
  ],
  [
    'one column of options',
    ['Question,Options,Answer,Marks', '1. Which is red?,Sky | Mars,Mars,2'],
  ],
  ['Hindi titles', ['प्रश्न,विकल्प क,विकल्प ख,उत्तर,अंक', 'Which is red?,Sky,Mars,ख,२']],
])('reads a sheet with %s', async (_name, lines) => {
  expect(await readCsvQuestions(...lines)).toMatchObject([
    { stem: 'Which is red?', options: ['Sky', 'Mars'], answerIndex: 1, marks: 2, key: null },
  ]);
});

test('takes the text of an option cell literally', async () => {
  const [{ options }] = await readCsvQuestions(
    'Question,A,B',
    'Which?,A. P. J. Kalam,(i) x (ii) y [2]',
  );

  expect(options).toEqual(['A. P. J. Kalam', '(i) x (ii) y [2]']);
});

test('follows the answer past an empty option cell', async () => {
  expect(await readCsvQuestions('Question,A,B,C,Answer', 'Which?,x,,z,C')).toMatchObject([
    { options: ['x', 'z'], answerIndex: 1, warnings: ['missingOption'] },
  ]);
});

test.each([
  ['positions', ['2', '1'], [1, 0]],
  ['values', ['2', '8'], [0, 1]],
  ['positions that may count from 0', ['1', '0'], [null, null]],
])('reads an answer column of %s', async (_name, [first, second], answerIndexes) => {
  const questions = await readCsvQuestions(
    'Question,A,B,Answer',
    `One?,2,5,${first}`,
    `Two?,7,8,${second}`,
  );

  expect(questions.map(({ answerIndex }) => answerIndex)).toEqual(answerIndexes);
});

test('keeps an unknown column in the key, where it cannot give an answer away', async () => {
  expect(await readCsvQuestions('Question,Remark', 'Why?,Gravity')).toMatchObject([
    { stem: 'Why?', key: 'Remark: Gravity' },
  ]);
});

test('flags a marks cell that is not a number', async () => {
  expect(await readCsvQuestions('Question,Marks', 'Why?,n/a')).toMatchObject([
    { marks: null, warnings: ['unreadableMarks'] },
  ]);
});

test('makes no question of a row that has only a number or a note', async () => {
  const { entries } = await splitCsv('No.,Question', '1,Why?', '2,', 'Set by Mrs Rao,');

  expect(entries.map(({ kind }) => kind)).toEqual(['question', 'directions']);
});

test("gives each row the marks that its section's title states", async () => {
  expect(
    await readCsvQuestions('Question,Answer', 'Section A (2 marks each),', 'Why?,Heat'),
  ).toMatchObject([{ marks: 2 }]);
});

test('starts a section where the section column changes', async () => {
  const { entries } = await splitCsv('Section,Question', 'A,Why?', 'A,How?', 'B,When?');

  expect(entries.flatMap(({ fields }) => fields?.title ?? [])).toEqual(['Section A', 'Section B']);
});

test('reads chapter and difficulty as tags', async () => {
  const [{ source }] = await readCsvQuestions('Question,Chapter,Difficulty', 'Why?,Light,Easy');

  expect(source.labels.tags).toEqual(['Light', 'Easy']);
});

test('uses the column that the teacher picks when no header names one', async () => {
  const { table } = await splitCsv('Ask,Marks', 'Why?,2');

  expect(summarizeQuestions(splitTableByColumn(table, 0, generateTestId))).toMatchObject([
    { stem: 'Why?', marks: 2 },
  ]);
});

test('reads every sheet that has questions, and names the others', async () => {
  const bytes = createWorkbook({
    Notes: [['Read me']],
    Light: [['Question'], ['Why?']],
    Sound: [['Question'], ['How?']],
  });

  const { entries, skippedSheetNames } = await splitFile(
    { kind: 'sheet', sheets: await readWorkbook(bytes) },
    generateTestId,
  );

  expect([listStems(entries), skippedSheetNames]).toEqual([['Why?', 'How?'], ['Notes']]);
});

test('refuses more rows than the limit', async () => {
  await expect(
    splitCsv(...createMcqRows(MAX_QUESTION_COUNT + 1).map(String)),
  ).rejects.toMatchObject({ code: 'tooManyQuestions' });
});
