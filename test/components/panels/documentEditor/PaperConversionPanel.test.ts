import { screen } from '@testing-library/react-native';

import { SamplePaperBuilder } from '@/dev/seeds/papers/samplePaperBuilder';
import { listDocumentSummaries } from '@/lib/storage/documentRepository';
import { readPaper, writePaper } from '@/lib/storage/paperRepository';
import { typeInDocument } from '@/test/support/documentEditor';
import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';

const builder = new SamplePaperBuilder('quiz');
const PAPER = builder.createPaper({
  sections: [
    builder.createSection('Section A', '', [
      builder.createMcq('Which is prime?', ['4', '5', '6', '8'], 1),
      builder.createWritten(2, 'Define a prime.', 'Exactly two factors'),
    ]),
  ],
});

async function openPaperAsDocument() {
  const { database } = await renderApp({
    path: '/papers/quiz',
    seed: (transaction) => writePaper(transaction, PAPER),
  });
  await pressControl('More actions');
  await pressControl(/^Open as document/);
  const text: string = (await screen.findByLabelText('Document text')).props.value;
  return { database, text };
}

test('keeps four short options on one row', async () => {
  const { text } = await openPaperAsDocument();

  expect(text).toMatch(/4\t.*5\t.*6\t.*8/);
});

test('leaves the answer key out of the document', async () => {
  const { text } = await openPaperAsDocument();

  expect(text).toContain('Define a prime.');
  expect(text).not.toContain('Exactly two factors');
});

test('stores one copy, whose edits leave the paper alone', async () => {
  const { database } = await openPaperAsDocument();

  await typeInDocument('Extra');
  await advanceTime(1000);

  expect(await listDocumentSummaries(database)).toHaveLength(1);
  expect(await readPaper(database, PAPER.id)).toEqual(PAPER);
});
