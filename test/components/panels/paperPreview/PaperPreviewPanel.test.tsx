import { screen } from '@testing-library/react-native';

import { PaperPreviewPanel } from '@/components/panels/paperPreview/PaperPreviewPanel';
import { convertPlainText } from '@/lib/richText/builders';
import { AUTOSAVE_DELAY_MS } from '@/lib/storage/autosave';
import { readPaper, writePaper } from '@/lib/storage/paperRepository';
import { createPaper, createQuestion, createSection } from '@/test/support/factories';
import { advanceTime, pressControl, renderInApp } from '@/test/support/renderApp';

async function openPreview(fields = {}) {
  const question = createQuestion({ answerKey: convertPlainText('Exactly two factors') });
  const paper = createPaper({
    id: 'paper',
    shuffleSeed: 'first seed',
    sections: [createSection({ items: [question] })],
    ...fields,
  });
  const app = await renderInApp(<PaperPreviewPanel paperId="paper" />, {
    seed: (transaction) => writePaper(transaction, paper),
  });
  await screen.findByText(/Page 1 of 1/);
  return app;
}

async function sharePdf({ createPdf }) {
  await screen.findByText(/Page 1 of 1/);
  await pressControl('Share');
  return createPdf.mock.lastCall[0];
}

async function readSavedPaper(database) {
  await advanceTime(AUTOSAVE_DELAY_MS);
  return readPaper(database, 'paper');
}

test('shares the answer key as a file of its own', async () => {
  const { services } = await openPreview();

  await pressControl('Answer key', 'radio');

  expect(await sharePdf(services)).toMatchObject({
    fileName: 'Unit test - Answer key.pdf',
    html: expect.stringContaining('Exactly two factors'),
  });
});

test("shares no answer with the pupil's copy after the key was shared", async () => {
  const { services } = await openPreview();
  await pressControl('Answer key', 'radio');
  await sharePdf(services);

  await pressControl('Paper', 'radio');

  expect((await sharePdf(services)).html).not.toContain('Exactly two factors');
});

test('does not repeat an accepted warning for the answer key', async () => {
  const incompleteQuestion = createQuestion({ marks: 0 });
  const { services } = await openPreview({
    sections: [createSection({ items: [incompleteQuestion] })],
  });
  await pressControl('Share');
  await pressControl('Export anyway');

  await pressControl('Answer key', 'radio');

  expect((await sharePdf(services)).fileName).toBe('Unit test - Answer key.pdf');
});

test('shares the chosen set', async () => {
  const { services } = await openPreview();

  await pressControl('Sets');
  await pressControl('3', 'radio');
  await pressControl('Set C', 'radio');

  expect(await sharePdf(services)).toMatchObject({
    fileName: 'Unit test - Set C.pdf',
    html: expect.stringContaining('Set C'),
  });
});

test('shows the last set when the shown one is removed', async () => {
  await openPreview({ variantCount: 4 });
  await pressControl('Set A');
  await pressControl('Set D', 'radio');

  await pressControl('Set D');
  await pressControl('2', 'radio');

  expect(screen.getByRole('radio', { name: 'Set B' })).toBeChecked();
});

test('exports at the chosen page size', async () => {
  const { services } = await openPreview();

  await pressControl('Layout');
  await pressControl('Letter', 'radio');
  await pressControl('Close');

  expect(await sharePdf(services)).toMatchObject({ pageSize: 'Letter' });
});

test('the layout sheet shows the page count', async () => {
  await openPreview();

  await pressControl('Layout');

  expect(screen.getByRole('heading', { name: 'Layout · 1 page' })).toBeOnTheScreen();
});

test('saves layout changes with the paper', async () => {
  const { database } = await openPreview();

  await pressControl('Layout');
  await pressControl('Two', 'radio');
  await pressControl('Print marks', 'switch');

  expect((await readSavedPaper(database)).layout).toMatchObject({
    columnCount: 2,
    showsMarks: false,
  });
});

describe('after Shuffle again is confirmed', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await openPreview({ variantCount: 2 }));
    await pressControl('Set A');
    await pressControl('Shuffle again');
    await pressControl('Shuffle again');
  });

  test('the paper has a new seed', async () => {
    expect((await readSavedPaper(database)).shuffleSeed).not.toBe('first seed');
  });

  test('the preview shows a set that changed', () => {
    expect(screen.getByRole('button', { name: 'Set B' })).toBeOnTheScreen();
  });

  test('Undo restores the previous seed', async () => {
    await pressControl('Undo');

    expect((await readSavedPaper(database)).shuffleSeed).toBe('first seed');
  });
});
