import { Document, Packer, Paragraph } from 'docx';
import { screen } from 'expo-router/testing-library';

import {
  createFilteredWorkbook,
  createPresentation,
  createWorkbook,
  LESSON_SLIDES,
} from '@/dev/files/sampleOfficeFiles';
import { readDocument } from '@/lib/storage/documentRepository';
import { renderReader } from '@/test/support/reader';
import { pressControl } from '@/test/support/renderApp';

const workbook = createWorkbook({ '10 A': [['Diya']], '10 B': [['Rohan']] });
let presentation: Uint8Array;
let wordFile: Uint8Array;

beforeAll(async () => {
  presentation = await createPresentation(LESSON_SLIDES, Uint8Array.of(1));
  wordFile = await Packer.toBuffer(
    new Document({ sections: [{ children: [new Paragraph('Solve for x.')] }] }),
  );
});

test('shows CSV cells as typed', async () => {
  await renderReader('marks.csv', '007,3/4,10-1,सुविधा');

  for (const label of ['A1: 007', 'B1: 3/4', 'C1: 10-1', 'D1: सुविधा']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

test('mounts only the cells near the viewport', async () => {
  await renderReader('marks.csv', `${'1,'.repeat(99)}1\n`.repeat(300));

  expect((await screen.findAllByLabelText(/^[A-Z]+\d+: 1$/)).length).toBeLessThan(500);
});

test('switches between sheets', async () => {
  await renderReader('Marks.XLSX', workbook);

  await pressControl('10 B', 'radio');

  expect(await screen.findByLabelText('A1: Rohan')).toBeOnTheScreen();
});

describe('a sheet that hides row 2 and column B', () => {
  const rows = ['Diya', 'Rohan', 'Meera'].map((name) => [name, 'Fees due']);
  const renderSheet = () =>
    renderReader(
      'Marks.xlsx',
      createFilteredWorkbook(rows, (index) => index === 1, 1),
    );

  test('shows the other cells at their own addresses', async () => {
    await renderSheet();

    const cells = await screen.findAllByLabelText(/^[A-Z]\d: ./);

    expect(cells.map((cell) => cell.props['aria-label'])).toEqual(['A1: Diya', 'A3: Meera']);
  });

  test('shows them on request', async () => {
    await renderSheet();

    await pressControl('Show');

    expect(await screen.findByLabelText('B2: Fees due')).toBeOnTheScreen();
  });
});

test('leads from a backup file to the Backup screen', async () => {
  await renderReader('Chalkleaf backup 2027-01-13 (2).tar', 'tar');

  await pressControl('Go to Backup');

  expect(screen).toHavePathname('/backup');
});

test('shows the titles, tables and pictures of slides', async () => {
  await renderReader('Plants.pptx', presentation);

  expect(await screen.findByRole('heading', { name: 'The starch test' })).toBeOnTheScreen();
  expect(screen.getByText('Blue-black')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Picture')).toBeOnTheScreen();
});

test('shows selectable text', async () => {
  await renderReader('notes.txt', 'Bring graph paper.');

  expect(await screen.findByText('Bring graph paper.')).toHaveProp('selectable', true);
});

test('shows a Word file without adding a document', async () => {
  const { database } = await renderReader('Worksheet.docx', wordFile);

  expect(await screen.findByText('Solve for x.')).toBeOnTheScreen();
  expect(await database.getAllAsync('SELECT id FROM documents', [])).toEqual([]);
});

test('opens a copy of a Word file as a document', async () => {
  const { database } = await renderReader('Worksheet.docx', wordFile);

  await pressControl('Edit a copy');

  const record = await readDocument(database, screen.getPathname().replace('/documents/', ''));
  expect(record).toMatchObject({ title: 'Worksheet', importedFrom: 'Worksheet.docx' });
});

test.each([
  ['marks.xlsx', /incomplete/, workbook.subarray(0, 500)],
  ['marks.csv', /Unicode/, Buffer.from('café', 'latin1')],
  ['notes.txt', /empty/, ''],
])('names the cause when %s cannot be opened', async (name, cause, content) => {
  await renderReader(name, content);

  expect(await screen.findByText("Can't open this file")).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
});

test('says so when no other app takes a legacy file', async () => {
  const { services } = await renderReader('Marks.XLS', 'binary');
  services.openInExternalApp.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await pressControl('Open in another app');

  expect(await screen.findByText('No app on this phone can open this file.')).toBeOnTheScreen();
});
