import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createInlineRichText } from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import { writePaper } from '@/lib/storage/paperRepository';
import { createOptions, createPaper, createQuestion } from '@/test/support/factories';
import { isFormOpen, renderNewQuestion, renderQuestion } from '@/test/support/questionForm';
import { advanceTime, enterText, pressControl, renderApp } from '@/test/support/renderApp';
import { fillStorage } from '@/test/support/storageFaults';

test('leaves the paper unchanged when a question is opened and closed', async () => {
  const { paper, readSavedPaper } = await renderQuestion(
    createQuestion({ type: 'mcq', options: createOptions('2', '3', '') }),
  );

  await pressControl('Done');

  expect(await readSavedPaper()).toEqual(paper);
});

test('leaves nothing behind of a new question in which nothing was typed', async () => {
  const { paper, readSavedPaper } = await renderNewQuestion();
  await pressControl('MCQ', 'radio');

  await pressControl('Close');

  expect(await readSavedPaper()).toEqual(paper);
});

test('removes a new question whose text was deleted again', async () => {
  const { readSavedQuestions } = await renderNewQuestion();
  await enterText('Question', 'Wh');

  await enterText('Question', '');

  expect(await readSavedQuestions()).toEqual([]);
});

test('keeps an incomplete question on Close', async () => {
  const { readSavedQuestions } = await renderNewQuestion();
  await pressControl('MCQ', 'radio');
  await enterText('Option A', '17');

  await pressControl('Close');

  expect(isFormOpen()).toBe(false);
  expect(await readSavedQuestions()).toMatchObject([
    { options: [{ content: createInlineRichText('17') }] },
  ]);
});

test('validates a keystroke that is still crossing the bridge at Done', async () => {
  await renderNewQuestion();

  fireEvent.changeText(screen.getByLabelText('Question'), 'Why?');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await advanceTime(0);

  expect(isFormOpen()).toBe(false);
});

test("saves a keystroke that is still crossing the bridge at Android's Back", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { readSavedQuestions } = await renderNewQuestion();

  fireEvent.changeText(screen.getByLabelText('Question'), 'Why?');
  await act(async () => addBackListener.mock.lastCall![1]());

  expect(await readSavedQuestions()).toMatchObject([{ stem: createInlineRichText('Why?') }]);
  expect(isFormOpen()).toBe(false);
});

test('shows every error at Done and stays open', async () => {
  await renderNewQuestion();
  await pressControl('MCQ', 'radio');
  await enterText('Marks', '0');

  await pressControl('Done');

  expect(screen.getByText('Type the question.')).toBeOnTheScreen();
  expect(screen.getByText('Fill in at least two options.')).toBeOnTheScreen();
  expect(screen.getByText('Enter marks above 0, up to 100.')).toBeOnTheScreen();
});

test('clears an error as soon as it is corrected', async () => {
  await renderNewQuestion();
  await pressControl('Done');

  await enterText('Question', 'Why?');

  expect(screen.queryByText('Type the question.')).toBeNull();
});

test.each([
  ['1,5', 1.5],
  ['2½', 2.5],
  ['150', 0],
])('stores the marks typed as "%s" as %d', async (text, marks) => {
  const { readSavedQuestions } = await renderQuestion(createQuestion());

  await enterText('Marks', text);

  expect(await readSavedQuestions()).toMatchObject([{ marks }]);
});

test('steps down from 1 mark to a half', async () => {
  await renderQuestion(createQuestion({ marks: 1 }));

  await pressControl('Decrease Marks');

  expect(screen.getByLabelText('Marks')).toHaveDisplayValue('½');
});

test('adds the next question after the saved one, with its type and marks', async () => {
  const { readSavedQuestions } = await renderQuestion(
    createQuestion({ type: 'long', marks: 5 }),
    createQuestion(),
  );

  await pressControl('Save and add next');
  await enterText('Question', 'Next');

  const questions = await readSavedQuestions();
  expect(questions.map(({ type, marks, stem }) => [type, marks, getPlainText(stem)])).toEqual([
    ['long', 5, 'Define a prime number.'],
    ['long', 5, 'Next'],
    ['short', 1, 'Define a prime number.'],
  ]);
});

test('closes the empty form that follows "Save and add next" at Done', async () => {
  await renderQuestion(createQuestion());
  await pressControl('Save and add next');

  await pressControl('Done');

  expect(isFormOpen()).toBe(false);
});

test("starts a section's first question from the section's defaults", async () => {
  const questionDefaults = {
    type: 'long',
    marks: 5,
    answerSpace: { style: 'lines', heightPt: 48 },
  } as const;
  const { readSavedQuestions } = await renderNewQuestion({ questionDefaults });

  await enterText('Question', 'Why?');

  expect(await readSavedQuestions()).toMatchObject([questionDefaults]);
});

test("shows the paper's total with the question that is being typed", async () => {
  await renderNewQuestion({ items: [createQuestion({ marks: 2 })] });

  await enterText('Question', 'Why?');

  expect(screen.getByText('Section A · Total 4')).toBeOnTheScreen();
});

test('says that the question is not saved while storage is full', async () => {
  const { database, readSavedPaper } = await renderNewQuestion();
  await fillStorage(database);

  await enterText('Question', 'word '.repeat(5000));
  await readSavedPaper();

  expect(screen.getByText(/^Not saved yet · Section A/)).toBeOnTheScreen();
});

test('says so when the question no longer exists', async () => {
  const paper = createPaper();

  await renderApp({
    path: `/papers/${paper.id}/questions/deleted`,
    seed: (transaction) => writePaper(transaction, paper),
  });

  expect(await screen.findByText("This isn't here any more")).toBeOnTheScreen();
});
