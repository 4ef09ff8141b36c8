import { screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS, AUTOSAVE_RETRY_DELAY_MS } from '@/lib/storage/autosave';
import type { Transaction } from '@/lib/storage/database';
import { listPaperSummaries, writePaper } from '@/lib/storage/paperRepository';
import { insertLink, listLinkedItems } from '@/lib/storage/syllabusLinkRepository';
import { writeTopics } from '@/test/support/bank';
import { createPaper, TEST_TIME } from '@/test/support/factories';
import { parseOutline } from '@/test/support/outline';
import {
  addQuestion,
  chooseMenuItem,
  createFirstPaper,
  getRowNames,
} from '@/test/support/paperScreens';
import { advanceTime, enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { fillStorage, freeStorage } from '@/test/support/storageFaults';

/** Needs new database pages, which `fillStorage` refuses. */
const LONG_TEXT = 'word '.repeat(4000);

async function seedPapers(transaction: Transaction) {
  await writePaper(
    transaction,
    parseOutline('A: one two', {
      examTitle: 'Algebra',
      schoolName: 'Hill School',
      className: '10',
    }),
  );
  await writePaper(
    transaction,
    createPaper({
      examTitle: 'Light',
      subject: 'Physics',
      examType: 'worksheet',
      updatedAt: TEST_TIME - 1,
    }),
  );
}

test('shows the total, class, question count, exam type and date of a paper', async () => {
  await renderApp({ seed: seedPapers });

  expect(await screen.findByRole('button', { name: 'Algebra' })).toHaveTextContent(
    /2.*marks.*Algebra.*Class 10 · 2 questions.*Class test.*Today/,
  );
});

test('shows the subject beside the class', async () => {
  const paper = createPaper({ className: '10', subject: 'Science' });

  await renderApp({ seed: (transaction) => writePaper(transaction, paper) });

  expect(await screen.findByText('Class 10 · Science')).toBeOnTheScreen();
});

test('finds a paper by its subject', async () => {
  await renderApp({ seed: seedPapers });

  await enterText('Search papers', 'PHYS');

  expect(getRowNames()).toEqual(['Light']);
});

test('filters by exam type', async () => {
  await renderApp({ seed: seedPapers });

  await pressControl('Worksheets', 'radio');

  expect(getRowNames()).toEqual(['Light']);
});

test('clears a filter that matches nothing', async () => {
  await renderApp({ seed: seedPapers });
  await pressControl('Exams', 'radio');

  await pressControl('Clear search');

  expect(getRowNames()).toEqual(['Algebra', 'Light']);
});

test('keeps the floating button off the no-results state', async () => {
  await renderApp({ seed: seedPapers });

  await pressControl('Exams', 'radio');

  expect(screen.queryByRole('button', { name: 'New paper' })).toBeNull();
});

test('starts a class test in Hindi from its details', async () => {
  await renderApp();
  await pressControl('Create');
  await pressControl('Class test');

  await pressControl('हिन्दी', 'radio');
  await pressControl('Done');

  expect(getRowNames()).toEqual(['खंड क', 'खंड ख', 'खंड ग']);
});

test('renames a paper', async () => {
  await renderApp({ seed: seedPapers });

  await chooseMenuItem('Algebra', 'Rename');
  await enterText('Name in your list', 'Retest');
  await pressControl('Save');

  expect(getRowNames()).toEqual(['Retest', 'Light']);
});

test('duplicates a paper with its questions', async () => {
  await renderApp({ seed: seedPapers });

  await chooseMenuItem('Algebra', 'Duplicate');

  expect(await screen.findByRole('button', { name: 'Algebra (copy)' })).toHaveTextContent(
    /2 questions/,
  );
});

test('a duplicate keeps the syllabus links', async () => {
  const { database } = await renderApp({
    async seed(transaction) {
      await seedPapers(transaction);
      await writeTopics(transaction);
      await insertLink(transaction, 'algebra', { targetKind: 'paper', targetId: 'paper' });
    },
  });

  await chooseMenuItem('Algebra', 'Duplicate');

  expect(await listLinkedItems(database, 'algebra')).toHaveLength(2);
});

test('Undo restores a deleted paper', async () => {
  await renderApp({ seed: seedPapers });
  await chooseMenuItem('Light', 'Delete');
  expect(getRowNames()).toEqual(['Algebra']);

  await pressControl('Undo');

  expect(getRowNames()).toEqual(['Algebra', 'Light']);
});

test('a new paper starts with the last school name', async () => {
  await renderApp({ seed: seedPapers });

  await pressControl('New paper');
  await pressControl('Blank paper');

  expect(await screen.findByLabelText('School name')).toHaveDisplayValue('Hill School');
});

test('a section of the board pattern starts its first question with its marks', async () => {
  await renderApp();
  await pressControl('Create');
  await pressControl('Board pattern');
  await pressControl('Done');

  await pressControl('Add question to Section C');

  expect(await screen.findByLabelText('Marks')).toHaveDisplayValue('3');
});

describe('after going back from a new paper', () => {
  async function openNewPaper() {
    const app = await renderApp();
    await pressControl('Create');
    await pressControl('Class test');
    return app;
  }

  async function returnToList() {
    await pressControl('Done');
    await pressControl('Back');
    await advanceTime(AUTOSAVE_DELAY_MS);
  }

  test('an unedited one is not stored', async () => {
    const { database } = await openNewPaper();

    await returnToList();

    expect(await database.getAllAsync('SELECT id FROM papers', [])).toEqual([]);
  });

  test('one with only a class is listed', async () => {
    await openNewPaper();
    await enterText('Class', '7');

    await returnToList();

    expect(getRowNames()).toEqual(['Untitled paper']);
  });
});

describe('with an unreadable paper', () => {
  beforeEach(() =>
    renderApp({
      async seed(transaction) {
        await seedPapers(transaction);
        await transaction.execAsync("UPDATE papers SET content = '{' WHERE id = 'paper'");
      },
    }),
  );

  test('marks only that paper as damaged', async () => {
    expect(await screen.findAllByText('Damaged')).toHaveLength(1);
    expect(getRowNames()).toEqual(['Algebra', 'Light']);
  });

  test('explains why it does not open', async () => {
    await pressControl('Algebra');

    expect(await screen.findByText(/damaged and can't be opened/)).toBeOnTheScreen();
  });

  test('still creates a new paper', async () => {
    await pressControl('New paper');
    await pressControl('Blank paper');

    expect(await screen.findByLabelText('Exam title')).toBeOnTheScreen();
  });
});

describe('with full storage', () => {
  async function createUnsavedPaper() {
    const { database } = await renderApp();
    await fillStorage(database);
    await createFirstPaper('Weekly test');
    await addQuestion('Section A', LONG_TEXT, '4');
    await pressControl('Back');
    await advanceTime(AUTOSAVE_DELAY_MS);
    return database;
  }

  test('shows the toast', async () => {
    await createUnsavedPaper();

    expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
  });

  test('reopens the unsaved edits from the list', async () => {
    await createUnsavedPaper();

    await pressControl('Not saved yet');

    expect(await screen.findByText('Short · 4 marks')).toBeOnTheScreen();
  });

  test('saves the edits once there is space', async () => {
    const database = await createUnsavedPaper();

    await freeStorage(database);
    await advanceTime(AUTOSAVE_RETRY_DELAY_MS);

    expect(await listPaperSummaries(database)).toMatchObject([{ totalMarks: 4 }]);
  });

  test('lists a new paper that was never stored', async () => {
    const { database } = await renderApp({
      seed: (transaction) => writePaper(transaction, createPaper({ schoolName: LONG_TEXT })),
    });
    await fillStorage(database);

    await pressControl('New paper');
    await pressControl('Blank paper');
    await pressControl('Done');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Untitled paper' })).toHaveTextContent(
      /Not saved yet/,
    );
  });
});
