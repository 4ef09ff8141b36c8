import { screen } from '@testing-library/react-native';

import type { Question } from '@/lib/paper/question';
import { listOmrTemplates, writeOmrTemplate } from '@/lib/storage/omrTemplateRepository';
import { writePaper } from '@/lib/storage/paperRepository';
import {
  createOptions,
  createPaper,
  createQuestion,
  createSection,
} from '@/test/support/factories';
import { countBubbleGroups, createTemplate } from '@/test/support/omr';
import { advanceTime, enterText, pressControl, renderApp } from '@/test/support/renderApp';

function renderList() {
  const template = createTemplate({ title: 'Quiz', questionCount: 30 });
  return renderApp({
    path: '/omr',
    seed: (transaction) => writeOmrTemplate(transaction, template),
  });
}

function renderPaperSheet(items: Question[]) {
  const paper = createPaper({ variantCount: 3, sections: [createSection({ items })] });
  return renderApp({
    path: `/omr/new?paperId=${paper.id}`,
    seed: (transaction) => writePaper(transaction, paper),
  });
}

test('lists a new sheet once it has been edited', async () => {
  await renderApp({ path: '/omr' });
  await pressControl('New sheet');

  await enterText('Title', 'Mock test');
  await pressControl('Back');

  expect(
    await screen.findByRole('button', { name: 'More actions for Mock test' }),
  ).toBeOnTheScreen();
});

test('does not store a sheet that was only opened', async () => {
  const { database } = await renderApp({ path: '/omr/new' });

  await advanceTime(1000);

  expect(await listOmrTemplates(database)).toEqual([]);
});

test.each(['Save', 'Share'])('stores an untouched sheet on %s', async (label) => {
  const { database } = await renderApp({ path: '/omr/new' });

  await pressControl(label);
  await advanceTime(1000);

  expect(await listOmrTemplates(database)).toHaveLength(1);
});

test('reopens a saved template', async () => {
  await renderList();

  await pressControl(/30 questions/);

  expect(await screen.findByLabelText('Questions')).toHaveDisplayValue('30');
});

test('duplicates a template', async () => {
  await renderList();

  await pressControl('More actions for Quiz');
  await pressControl('Duplicate');

  expect(screen.getAllByText('Quiz')).toHaveLength(2);
});

test('undoes a deletion', async () => {
  await renderList();
  await pressControl('More actions for Quiz');
  await pressControl('Delete');
  await screen.findByText('No OMR sheets yet');

  await pressControl('Undo');

  expect(await screen.findByText('Quiz')).toBeOnTheScreen();
});

test('moves to a column count that fits as the questions increase', async () => {
  await renderApp({ path: '/omr/new' });

  await enterText('Questions', '200');

  expect(screen.queryByRole('radio', { name: '3' })).toBeNull();
  expect(screen.getByRole('radio', { name: '5' })).toBeChecked();
});

test('does not export while a count is out of range', async () => {
  await renderApp({ path: '/omr/new' });

  await enterText('Questions', '201');

  expect(screen.getByText('Enter a whole number from 1 to 200.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test("prints a paper's MCQ numbers and its sets", async () => {
  const mcq = createQuestion({ type: 'mcq', options: createOptions('Yes', 'No') });
  const { services } = await renderPaperSheet([createQuestion(), createQuestion({ parts: [mcq] })]);

  await pressControl('Share');

  const [{ html }] = services.createPdf.mock.calls[0];
  expect(html).toContain('>2(a)</text>');
  expect(countBubbleGroups(html, 'omr-variants')).toEqual({ groupCount: 1, bubblesPerGroup: 3 });
});

test('says that a paper has no MCQs', async () => {
  await renderPaperSheet([createQuestion()]);

  expect(await screen.findByText('This paper has no MCQs')).toBeOnTheScreen();
});
