import { openMemoryDatabase } from '@/dev/node/nodeSqlite';
import { EMPTY_BANK_LABELS } from '@/lib/bank/bankEntry';
import { copyQuestion } from '@/lib/paper/copies';
import type { Question } from '@/lib/paper/question';
import {
  addMissingBankEntries,
  incrementUsedCounts,
  readBankEntry,
  setBankEntryDeletedAt,
} from '@/lib/storage/bankRepository';
import { EMPTY_BANK_FILTER, searchBank } from '@/lib/storage/bankSearch';
import type { Database } from '@/lib/storage/database';
import { deleteNode } from '@/lib/storage/syllabusRepository';
import { searchBankStems, writeBankQuestions, writeTopics } from '@/test/support/bank';
import { generateTestId, TEST_TIME } from '@/test/support/factories';
import { createTextQuestion } from '@/test/support/outline';

const question = createTextQuestion('Original');
let database: Database;

function saveQuestions(...questions: Question[]) {
  return database.runTransaction((transaction) =>
    addMissingBankEntries(transaction, questions, TEST_TIME, EMPTY_BANK_LABELS),
  );
}

beforeEach(async () => {
  database = await openMemoryDatabase();
  await database.runTransaction(async (transaction) => {
    await writeTopics(transaction);
    await writeBankQuestions(transaction, [question], { syllabusNodeId: 'quadratics' });
  });
});

test.each([
  ['the same question', question],
  ['an identical copy', copyQuestion(question, generateTestId)],
  ['the question after an edit', createTextQuestion('Edited', { id: question.id })],
  ['an edited copy from the bank', createTextQuestion('Edited', { bankQuestionId: question.id })],
])('saving %s leaves the one entry unchanged', async (_description, savedQuestion) => {
  await saveQuestions(savedQuestion);

  expect(await searchBankStems(database)).toEqual(['Original']);
});

test('lists questions that were saved together in their order', async () => {
  await saveQuestions(createTextQuestion('First'), createTextQuestion('Second'));

  expect(await searchBankStems(database)).toEqual(['First', 'Second', 'Original']);
});

test('saves a question again after its entry was deleted', async () => {
  await database.runTransaction((transaction) =>
    setBankEntryDeletedAt(transaction, question.id, TEST_TIME),
  );

  await saveQuestions(question);

  expect(await searchBankStems(database)).toEqual(['Original']);
});

test('never overwrites an unreadable entry', async () => {
  await database.runTransaction((transaction) =>
    transaction.execAsync("UPDATE bank_questions SET content = '{'"),
  );

  await saveQuestions(question);

  expect(await searchBank(database, EMPTY_BANK_FILTER, 2)).toMatchObject([
    { content: expect.stringContaining('Original') },
    { content: '{' },
  ]);
});

test('keeps the use count when an entry is rewritten', async () => {
  await database.runTransaction(async (transaction) => {
    await incrementUsedCounts(transaction, [question.id]);
    await writeBankQuestions(transaction, [question]);
  });

  expect(await searchBank(database, EMPTY_BANK_FILTER, 1)).toMatchObject([{ usedCount: 1 }]);
});

test('keeps an entry, unlinked, when its topic is deleted', async () => {
  await database.runTransaction((transaction) => deleteNode(transaction, 'algebra'));

  expect(await readBankEntry(database, question.id)).toMatchObject({ syllabusNodeId: null });
});

test('writes an entry whose topic no longer exists', async () => {
  await database.runTransaction((transaction) =>
    writeBankQuestions(transaction, [question], { syllabusNodeId: 'missing' }),
  );

  expect(await readBankEntry(database, question.id)).toMatchObject({ syllabusNodeId: null });
});
