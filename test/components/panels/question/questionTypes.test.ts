import { screen } from '@testing-library/react-native';

import { ANSWER_LINE_HEIGHT_PT } from '@/lib/richText/attributes';
import { createBlank, createInlineRichText } from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import { createOptions, createQuestion } from '@/test/support/factories';
import { pressToastUndo, renderNewQuestion, renderQuestion } from '@/test/support/questionForm';
import { enterText, pressControl } from '@/test/support/renderApp';

function createMcq() {
  return createQuestion({ type: 'mcq', options: createOptions('4', '5', '6') });
}

test('stores the filled options of an MCQ and the marked answer', async () => {
  const { readSavedQuestions } = await renderQuestion(createQuestion());
  await pressControl('MCQ', 'radio');
  await enterText('Option A', '4');
  await enterText('Option C', '5');

  await pressControl('C is the answer', 'radio');

  const [{ options, correctOptionId }] = await readSavedQuestions();
  expect(options.map(({ id, content }) => [getPlainText(content), id === correctOptionId])).toEqual(
    [
      ['4', false],
      ['5', true],
    ],
  );
});

test('keeps the options through a change of type and back', async () => {
  await renderQuestion(createMcq());

  await pressControl('Long', 'radio');
  await pressControl('MCQ', 'radio');

  expect(screen.getByLabelText('Option B')).toHaveDisplayValue('5');
});

test('restores a removed option with Undo', async () => {
  await renderQuestion(createMcq());
  await pressControl('Remove Option B');

  await pressToastUndo();

  expect(screen.getByLabelText('Option B')).toHaveDisplayValue('5');
});

test('withdraws the Undo of a removal at the next edit', async () => {
  await renderQuestion(createMcq());
  await pressControl('Remove Option B');

  await enterText('Option A', '40');

  expect(screen.queryByText('Undo')).toBeNull();
});

test('stores the key of a true/false question', async () => {
  const { readSavedQuestions } = await renderQuestion(createQuestion({ type: 'trueFalse' }));

  await pressControl('False', 'radio');

  expect(await readSavedQuestions()).toMatchObject([{ trueFalseKey: false }]);
});

test('inserts a blank in the stem while the answer has the caret', async () => {
  const { readSavedQuestions } = await renderQuestion(
    createQuestion({ type: 'fillBlank', stem: createInlineRichText('2 + 2 = ') }),
  );
  await enterText('Answer', '4');

  await pressControl('Insert blank');

  expect(await readSavedQuestions()).toMatchObject([
    {
      stem: createInlineRichText(['2 + 2 = ', createBlank()]),
      answerKey: createInlineRichText('4'),
    },
  ]);
});

test('matches the items of each row until another match is picked', async () => {
  const { readSavedQuestions } = await renderQuestion(createQuestion({ type: 'match' }));
  await enterText('Item (a)', 'Force');
  await enterText('Item (b)', 'Work');
  await enterText('Match (i)', 'newton');
  await enterText('Match (ii)', 'watt');
  await enterText('Match (iii)', 'joule');

  await pressControl('Match for item (b): (ii)');
  await pressControl(/joule/, 'radio');

  const [{ matchLeftItems, matchRightItems, matchKey }] = await readSavedQuestions();
  expect(matchKey).toEqual({
    [matchLeftItems[0].id]: matchRightItems[0].id,
    [matchLeftItems[1].id]: matchRightItems[2].id,
  });
});

test('turns the stem into an assertion with four locked options', async () => {
  const { readSavedQuestions } = await renderQuestion(
    createQuestion({ type: 'mcq', stem: createInlineRichText('2 is prime.') }),
  );

  await pressControl('Assertion–reason');

  const [question] = await readSavedQuestions();
  expect(getPlainText(question.stem)).toBe('Assertion (A): 2 is prime.\nReason (R): ');
  expect([question.options.length, question.isOptionOrderLocked]).toEqual([4, true]);
});

test('stores the choices of the settings sheet', async () => {
  const { readSavedQuestions } = await renderQuestion(createMcq());
  await pressControl('Question settings');

  await pressControl('Grid', 'radio');
  await enterText('Height in lines', '8');
  await pressControl('Lock option order', 'switch');
  await pressControl('Page break before', 'switch');

  expect(await readSavedQuestions()).toMatchObject([
    {
      answerSpace: { style: 'grid', heightPt: 8 * ANSWER_LINE_HEIGHT_PT },
      isOptionOrderLocked: true,
      hasPageBreakBefore: true,
    },
  ]);
});

describe('in a section with answer lines', () => {
  beforeEach(async () => {
    const answerSpace = { style: 'lines', heightPt: 3 * ANSWER_LINE_HEIGHT_PT } as const;
    await renderNewQuestion({ questionDefaults: { type: 'short', marks: 1, answerSpace } });
    await pressControl('Match', 'radio');
  });

  test('a match question has none', () => {
    expect(screen.getByText(/^No answer space/)).toBeOnTheScreen();
  });

  test('a short question has them again', async () => {
    await pressControl('Short', 'radio');

    expect(screen.getByText(/^3 answer lines/)).toBeOnTheScreen();
  });
});

test("tags a part's typed answer, which has no caption", async () => {
  await renderQuestion(createQuestion({ parts: [createQuestion()] }));

  await enterText('Part (a), Answer', '5 cm');

  expect(screen.getByText('Answer')).toBeOnTheScreen();
});
