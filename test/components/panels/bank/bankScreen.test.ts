import { screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS } from '@/lib/storage/autosave';
import { readBankEntry } from '@/lib/storage/bankRepository';
import type { Transaction } from '@/lib/storage/database';
import { searchBankStems, writeBankQuestions, writeTopics } from '@/test/support/bank';
import { createTextQuestion } from '@/test/support/outline';
import { chooseMenuItem, getRowNames } from '@/test/support/paperScreens';
import { advanceTime, enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { fillStorage } from '@/test/support/storageFaults';

async function seedBank(transaction: Transaction) {
  await writeTopics(transaction);
  await writeBankQuestions(transaction, [createTextQuestion('Q roots', { id: 'roots' })], {
    syllabusNodeId: 'quadratics',
  });
  await writeBankQuestions(transaction, [
    createTextQuestion('Q 5%', { id: 'percent', type: 'long' }),
  ]);
}

test('a search for % finds that character', async () => {
  await renderApp({ path: '/bank', seed: seedBank });

  await enterText('Search questions and tags', '%');

  expect(getRowNames()).toEqual(['Q 5%']);
});

test('filters by type', async () => {
  await renderApp({ path: '/bank', seed: seedBank });

  await pressControl('Long', 'radio');

  expect(getRowNames()).toEqual(['Q 5%']);
});

test("filters by a topic's ancestor", async () => {
  await renderApp({ path: '/bank', seed: seedBank });

  await pressControl('Filter by topic');
  await pressControl('Algebra', 'radio');

  expect(getRowNames()).toEqual(['Q roots']);
});

test('autosaves an edited entry', async () => {
  const { database } = await renderApp({ path: '/bank', seed: seedBank });
  await pressControl('Q roots');

  await enterText('Question', 'Q zeroes');
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(await searchBankStems(database)).toEqual(['Q zeroes', 'Q 5%']);
});

test("edits an entry's tags", async () => {
  const { database } = await renderApp({ path: '/bank/roots', seed: seedBank });

  await pressControl('Question settings');
  await enterText('Tags', 'easy, board');
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(await readBankEntry(database, 'roots')).toMatchObject({ tags: ['easy', 'board'] });
});

test('"Save and add next" stores each question, and no empty one', async () => {
  await renderApp({ path: '/bank' });
  await pressControl('Add question');

  await enterText('Question', 'First');
  await pressControl('Save and add next');
  await enterText('Question', 'Second');
  await pressControl('Save and add next');
  await pressControl('Done');

  expect(getRowNames().sort()).toEqual(['First', 'Second']);
});

test('Undo restores a deleted entry', async () => {
  await renderApp({ path: '/bank', seed: seedBank });
  await chooseMenuItem('Q 5%', 'Delete');
  expect(getRowNames()).toEqual(['Q roots']);

  await pressControl('Undo');

  expect(getRowNames()).toEqual(['Q roots', 'Q 5%']);
});

test('lists an unreadable entry beside the others', async () => {
  await renderApp({
    path: '/bank',
    async seed(transaction) {
      await seedBank(transaction);
      await transaction.execAsync("UPDATE bank_questions SET content = '{}' WHERE id = 'roots'");
    },
  });

  expect(await screen.findByText(/question is damaged/)).toBeOnTheScreen();
  expect(screen.getByText('Q 5%')).toBeOnTheScreen();
});

test('lists a new entry that full storage could not save', async () => {
  const { database } = await renderApp({ path: '/bank' });
  await fillStorage(database);

  await pressControl('Add question');
  await enterText('Question', 'unsaved '.repeat(2000));
  await pressControl('Done');

  expect(await searchBankStems(database)).toEqual([]);
  expect(getRowNames()).toEqual([expect.stringContaining('unsaved')]);
});
