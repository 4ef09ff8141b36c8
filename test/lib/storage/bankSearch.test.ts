import { openMemoryDatabase } from '@/dev/node/nodeSqlite';
import type { BankLabels } from '@/lib/bank/bankEntry';
import type { Question } from '@/lib/paper/question';
import { searchBankStems, writeBankQuestions, writeTopics } from '@/test/support/bank';
import { createOptions } from '@/test/support/factories';
import { createTextQuestion } from '@/test/support/outline';

async function openBank(questions: Question[], labels: Partial<BankLabels> = {}) {
  const database = await openMemoryDatabase();
  await database.runTransaction(async (transaction) => {
    await writeTopics(transaction);
    await writeBankQuestions(transaction, [createTextQuestion('Unrelated')]);
    await writeBankQuestions(transaction, questions, labels);
  });
  return database;
}

test.each([
  ['%', 'Find 5% of 80.'],
  ["'", "State Ohm's law."],
  ["ohm's", 'State Ohm’s law.'],
  ['ohm’s', "State Ohm's law."],
  ['_', 'Rename total_marks.'],
  ['क्षेत्रफल', 'वृत्त का क्षेत्रफल ज्ञात कीजिए।'],
  ['ПЛОЩАДЬ', 'Найдите площадь круга.'],
  ['circle AREA', 'Find the area of a circle.'],
])('a search for %s finds "%s"', async (query, stem) => {
  const database = await openBank([createTextQuestion(stem)]);

  expect(await searchBankStems(database, { query })).toEqual([stem]);
});

test('searches the options of a part', async () => {
  const part = createTextQuestion('Which gas?', { type: 'mcq', options: createOptions('Argon') });
  const database = await openBank([createTextQuestion('Air', { parts: [part] })]);

  expect(await searchBankStems(database, { query: 'argon' })).toEqual(['Air']);
});

test('searches tags', async () => {
  const database = await openBank([createTextQuestion('Tagged')], { tags: ['Board 2026'] });

  expect(await searchBankStems(database, { query: 'board' })).toEqual(['Tagged']);
});

test('the type filter matches the type of any part', async () => {
  const parts = [createTextQuestion('Why?'), createTextQuestion('Is it?', { type: 'trueFalse' })];
  const database = await openBank([createTextQuestion('Case', { parts })]);

  expect(await searchBankStems(database, { type: 'trueFalse' })).toEqual(['Case']);
});

test.each([
  ['quadratics', ['Roots']],
  ['algebra', ['Roots']],
  ['geometry', []],
])('the topic filter %s covers only its subtree', async (syllabusNodeId, expected) => {
  const database = await openBank([createTextQuestion('Roots')], { syllabusNodeId: 'quadratics' });

  expect(await searchBankStems(database, { syllabusNodeId })).toEqual(expected);
});

test('returns the newest matches up to the limit', async () => {
  const database = await openBank(
    ['Sum 1', 'Sum 2', 'Sum 3'].map((stem) => createTextQuestion(stem)),
  );

  expect(await searchBankStems(database, { query: 'sum' }, 2)).toEqual(['Sum 1', 'Sum 2']);
});
