import { screen } from '@testing-library/react-native';

import { insertItems } from '@/lib/paper/paperEdits';
import { createEmptyQuestion, type Question } from '@/lib/paper/question';
import { AUTOSAVE_DELAY_MS } from '@/lib/storage/autosave';
import { readBankEntry } from '@/lib/storage/bankRepository';
import type { Database } from '@/lib/storage/database';
import { searchBankStems, writeBankQuestions, writeTopics } from '@/test/support/bank';
import { generateTestId } from '@/test/support/factories';
import { createTextQuestion, parseOutline } from '@/test/support/outline';
import { renderPaperEditor } from '@/test/support/paperScreens';
import { advanceTime, enterText, pressControl } from '@/test/support/renderApp';

const paper = parseOutline('A: one two');
const earlierVersion = createTextQuestion('earlier', { id: 'one' });

async function openQuestionSettings(bankQuestions: Question[] = []) {
  const { database } = await renderPaperEditor(paper, async (transaction) => {
    await writeTopics(transaction);
    await writeBankQuestions(transaction, bankQuestions);
  });
  await pressControl('one');
  await pressControl('Question settings');
  return database;
}

async function readSavedStems(database: Database) {
  await advanceTime(AUTOSAVE_DELAY_MS);
  return (await searchBankStems(database)).sort();
}

test('saves a question with its topic and tags', async () => {
  const database = await openQuestionSettings();

  await pressControl('Save to bank', 'switch');
  await pressControl('Choose a topic');
  await pressControl('Geometry', 'radio');
  await enterText('Tags', 'easy');
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(await readBankEntry(database, 'one')).toMatchObject({
    syllabusNodeId: 'geometry',
    tags: ['easy'],
  });
});

test("saves a question with the form's own switch", async () => {
  const { database } = await renderPaperEditor(paper);
  await pressControl('one');

  await pressControl('Save to bank', 'switch');

  expect(await readSavedStems(database)).toEqual(['one']);
});

test('offers to save a new question although the bank has an emptied entry', async () => {
  await renderPaperEditor(paper, (transaction) =>
    writeBankQuestions(transaction, [createEmptyQuestion(generateTestId)]),
  );

  await pressControl('Add question to A');

  expect(await screen.findByRole('switch', { name: 'Save to bank' })).toBeOnTheScreen();
});

test('says on the form that the bank has another version', async () => {
  await openQuestionSettings([earlierVersion]);

  await pressControl('Done');

  expect(screen.getByText(/Differs from your bank$/)).toBeOnTheScreen();
});

test('the new entry includes what is typed after the toggle', async () => {
  const database = await openQuestionSettings();
  await pressControl('Save to bank', 'switch');
  await advanceTime(AUTOSAVE_DELAY_MS);
  await pressControl('Close');

  await enterText('Question', 'edited');

  expect(await readSavedStems(database)).toEqual(['edited']);
});

test('turning the toggle off again removes the new entry', async () => {
  const database = await openQuestionSettings();
  await pressControl('Save to bank', 'switch');
  await advanceTime(AUTOSAVE_DELAY_MS);

  await pressControl('Save to bank', 'switch');

  expect(await readSavedStems(database)).toEqual([]);
});

test('the toggle stays on after "Save and add next"', async () => {
  const database = await openQuestionSettings();
  await pressControl('Save to bank', 'switch');
  await pressControl('Close');

  await pressControl('Save and add next');
  await enterText('Question', 'next');

  expect(await readSavedStems(database)).toEqual(['next', 'one']);
});

test('editing a question that was saved earlier leaves its entry unchanged', async () => {
  const database = await openQuestionSettings([earlierVersion]);
  await pressControl('Close');

  await enterText('Question', 'edited');

  expect(await readSavedStems(database)).toEqual(['earlier']);
});

test.each([
  ['Update bank', ['one']],
  ['Save as new', ['earlier', 'one']],
])('%s on an edited question leaves the entries %j', async (buttonName, expected) => {
  const database = await openQuestionSettings([earlierVersion]);

  await pressControl(buttonName);

  expect(await readSavedStems(database)).toEqual(expected);
  expect(screen.getByText('This question is in your bank.')).toBeOnTheScreen();
});

test('"Save all to bank" skips and reports saved and incomplete questions', async () => {
  const { database } = await renderPaperEditor(
    insertItems(paper, 'A', [createTextQuestion('draft', { type: 'mcq' })]),
    (transaction) => writeBankQuestions(transaction, [earlierVersion]),
  );

  await pressControl('More actions');
  await pressControl('Save all to bank');
  await pressControl('Save to bank');

  expect(
    screen.getByText('1 question saved to the bank. 1 was already there. 1 is incomplete.'),
  ).toBeOnTheScreen();
  expect(await readSavedStems(database)).toEqual(['earlier', 'two']);
});
