import { screen } from '@testing-library/react-native';

import { updateSection } from '@/lib/paper/paperEdits';
import type { Question } from '@/lib/paper/question';
import { createPaper, createSection } from '@/test/support/factories';
import { createTextQuestion, formatOutline, parseOutline } from '@/test/support/outline';
import { chooseMenuItem, renderPaperEditor } from '@/test/support/paperScreens';
import { enterText, pressControl } from '@/test/support/renderApp';

const OUTLINE = 'A: one two | B: three';
const paper = parseOutline(OUTLINE);

function renderQuestion(question: Question) {
  return renderPaperEditor(createPaper({ sections: [createSection({ items: [question] })] }));
}

test.each([
  ['Question 2', 'Move up', 'A: two one | B: three'],
  ['Question 2', 'Move down', 'A: one | B: two three'],
  ['Question 1', 'Duplicate', 'A: one one two | B: three'],
  ['Question 1', 'Delete', 'A: two | B: three'],
  ['B', 'Move up', 'B: three | A: one two'],
  ['A', 'Delete section', 'B: three'],
])('on %s, %s gives "%s"', async (rowName, itemName, expected) => {
  const { readSavedPaper } = await renderPaperEditor(paper);

  await chooseMenuItem(rowName, itemName);

  expect(formatOutline(await readSavedPaper())).toBe(expected);
});

test('moves a question to the end of a chosen section', async () => {
  const { readSavedPaper } = await renderPaperEditor(paper);

  await chooseMenuItem('Question 1', 'Move to section');
  await pressControl('B', 'checkbox');

  expect(formatOutline(await readSavedPaper())).toBe('A: two | B: three one');
});

test('names the section that a question has moved to', async () => {
  await renderPaperEditor(paper);

  await chooseMenuItem('Question 2', 'Move down');

  expect(screen.getByText('Moved to B')).toBeOnTheScreen();
});

test("counts a section's questions against its template's suggestion", async () => {
  const fields = { questionDefaults: createTextQuestion(''), suggestedQuestionCount: 20 };

  await renderPaperEditor(updateSection(paper, 'A', fields));

  expect(screen.getByText('2 of 20 suggested questions')).toBeOnTheScreen();
});

test("the toast's Undo restores a section after the editor has closed", async () => {
  const { readSavedPaper } = await renderPaperEditor(paper);
  await chooseMenuItem('A', 'Delete section');
  await pressControl('Back');

  await pressControl('Undo');

  expect(formatOutline(await readSavedPaper())).toBe(OUTLINE);
});

test('undoes several edits, the latest first', async () => {
  const { readSavedPaper } = await renderPaperEditor(paper);
  await chooseMenuItem('Question 1', 'Delete');
  await chooseMenuItem('A', 'Delete section');

  await pressControl('Undo last move or delete');
  await pressControl('Undo last move or delete');

  expect(formatOutline(await readSavedPaper())).toBe(OUTLINE);
});

test('undoing a move keeps what was typed after it', async () => {
  const { readSavedPaper } = await renderPaperEditor(paper);
  await chooseMenuItem('Question 1', 'Move down');
  await pressControl('one');
  await enterText('Question', 'typed');
  await pressControl('Done');

  await pressControl('Undo last move or delete');

  expect(formatOutline(await readSavedPaper())).toBe('A: typed two | B: three');
});

test("saves a section's title and instructions", async () => {
  const { readSavedPaper } = await renderPaperEditor(paper);

  await pressControl('A');
  await enterText('Section title', 'Algebra');
  await enterText('Instructions', 'Show your working.');

  expect((await readSavedPaper()).sections[0]).toMatchObject({
    title: 'Algebra',
    instructions: 'Show your working.',
  });
});

test('counts only the attempted questions of a section with a choice', async () => {
  await renderPaperEditor({ ...paper, targetMarks: 10 });

  await pressControl('A');
  await pressControl('Give a choice of questions', 'switch');

  expect(screen.getByText('2 of 10 marks')).toBeOnTheScreen();
});

test('flags "any 5" of 2 questions on the section', async () => {
  await renderPaperEditor(paper);
  await pressControl('A');
  await pressControl('Give a choice of questions', 'switch');

  await enterText('Attempt any', '5');
  await pressControl('Done');

  expect(screen.getByText('“Attempt any 5”, but there are only 2 questions.')).toBeOnTheScreen();
});

test('restarts the numbering in a section', async () => {
  await renderPaperEditor(paper);

  await pressControl('B');
  await pressControl('Restart numbering at 1', 'switch');
  await pressControl('Done');

  expect(screen.getAllByLabelText('More actions for Question 1')).toHaveLength(2);
});

test('adds directions above a question', async () => {
  const { readSavedPaper } = await renderPaperEditor(paper);

  await chooseMenuItem('Question 2', 'Add directions above');
  await enterText('Directions or passage', 'passage');
  await pressControl('Done');

  expect(formatOutline(await readSavedPaper())).toBe('A: one passage two | B: three');
});

test('adds nothing for directions that are left empty', async () => {
  const { readSavedPaper } = await renderPaperEditor(paper);

  await chooseMenuItem('B', 'Add directions or a passage');
  await pressControl('Done');

  expect((await readSavedPaper()).sections).toEqual(paper.sections);
});

test('tags an MCQ without options as incomplete', async () => {
  await renderQuestion(createTextQuestion('Which is prime?', { type: 'mcq' }));

  expect(screen.getByText('Incomplete')).toBeOnTheScreen();
});

test('shows the parts and alternatives of a question in its row', async () => {
  const choice = createTextQuestion('', {
    alternatives: [createTextQuestion('Why?'), createTextQuestion('How?')],
  });
  await renderQuestion(
    createTextQuestion('Case', { parts: [createTextQuestion('What?'), choice] }),
  );

  expect(screen.getByRole('button', { name: 'Case' })).toHaveTextContent(
    'Case(a)What?(b)Why?ORHow?2 parts · with OR · 2 marks',
  );
});

test('flags alternatives with unequal marks on their question', async () => {
  const alternatives = [
    createTextQuestion('Why?', { marks: 2 }),
    createTextQuestion('How?', { marks: 3 }),
  ];
  await renderQuestion(createTextQuestion('', { alternatives }));

  expect(screen.getByText(/OR choices have unequal marks \(2, 3\)/)).toBeOnTheScreen();
});
