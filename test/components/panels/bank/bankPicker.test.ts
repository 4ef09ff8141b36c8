import { screen } from '@testing-library/react-native';

import { createPaperFromTemplate } from '@/lib/paper/templates';
import { writeBankQuestions } from '@/test/support/bank';
import { createOptions, generateTestId } from '@/test/support/factories';
import { createTextQuestion, formatOutline, parseOutline } from '@/test/support/outline';
import { chooseMenuItem, renderPaperEditor } from '@/test/support/paperScreens';
import { enterText, pressControl } from '@/test/support/renderApp';

const paper = parseOutline('A: one | B:', { targetMarks: 80 });
const bankQuestions = [
  createTextQuestion('roots', { marks: 2 }),
  createTextQuestion('angles', { marks: 3 }),
];

async function openPicker(questions = bankQuestions) {
  const app = await renderPaperEditor(paper, (transaction) =>
    writeBankQuestions(transaction, questions),
  );
  await pressControl('From bank to A');
  return app;
}

test('says how to fill an empty bank', async () => {
  await openPicker([]);

  expect(await screen.findByText(/Turn on “Save to bank”/)).toBeOnTheScreen();
});

test('shows the options of an MCQ', async () => {
  const options = createOptions('Iron', 'Neon', '');
  await openPicker([createTextQuestion('Which is a gas?', { type: 'mcq', options })]);

  expect(await screen.findByRole('checkbox', { name: 'Iron' })).toHaveTextContent(
    /\(A\)Iron\(B\)NeonMCQ/,
  );
});

test('labels the two columns of a match question separately', async () => {
  const columns = { matchLeftItems: createOptions('Cow'), matchRightItems: createOptions('calf') };
  await openPicker([createTextQuestion('Match', { type: 'match', ...columns })]);

  expect(await screen.findByRole('checkbox', { name: 'Cow' })).toHaveTextContent(
    /\(a\)Cow\(i\)calf/,
  );
});

test('sums the selection and shows the total that the paper would have', async () => {
  await openPicker();

  await pressControl('roots', 'checkbox');
  await pressControl('angles', 'checkbox');

  expect(screen.getByText('2 selected · 5 marks')).toBeOnTheScreen();
  expect(screen.getByText('6 of 80 marks')).toBeOnTheScreen();
});

test('inserts into the chosen section, in the order of selection', async () => {
  const { readSavedPaper } = await openPicker();
  await pressControl('angles', 'checkbox');
  await pressControl('roots', 'checkbox');

  await pressControl('Add to section, A');
  await pressControl('B', 'checkbox');
  await pressControl('Add to paper');

  expect(formatOutline(await readSavedPaper())).toBe('A: one | B: angles roots');
});

test("gives only written questions a worksheet's answer lines", async () => {
  const worksheet = createPaperFromTemplate('worksheet', null, generateTestId, 0);
  const questions = [createTextQuestion('why'), createTextQuestion('sky', { type: 'trueFalse' })];
  const { readSavedPaper } = await renderPaperEditor(
    { ...worksheet, examTitle: 'Revision' },
    (transaction) => writeBankQuestions(transaction, questions),
  );
  await pressControl('From bank to Section A');
  await pressControl('why', 'checkbox');
  await pressControl('sky', 'checkbox');

  await pressControl('Add to paper');

  expect((await readSavedPaper()).sections[0].items).toMatchObject([
    { answerSpace: { style: 'lines' } },
    { answerSpace: { style: 'none' } },
  ]);
});

test('keeps the selection across searches', async () => {
  await openPicker();
  await pressControl('roots', 'checkbox');

  await enterText('Search questions and tags', 'angles');

  expect(screen.getByText('1 selected · 2 marks')).toBeOnTheScreen();
});

test('marks only the questions that are already in the paper', async () => {
  await openPicker();
  await pressControl('roots', 'checkbox');
  await pressControl('Add to paper');

  await pressControl('From bank to B');

  expect(await screen.findByRole('checkbox', { name: 'In this paper' })).toHaveTextContent(/roots/);
});

test('deleting an entry keeps its copy', async () => {
  const { readSavedPaper } = await openPicker();
  await pressControl('roots', 'checkbox');
  await pressControl('Add to paper');
  await pressControl('Back');
  await pressControl('Question bank');

  await chooseMenuItem('roots', 'Delete');

  expect(formatOutline(await readSavedPaper())).toBe('A: one roots | B:');
});
