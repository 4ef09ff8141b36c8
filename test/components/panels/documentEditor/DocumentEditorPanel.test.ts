import { fireEvent, screen } from '@testing-library/react-native';

import { POINTS_PER_MM } from '@/lib/page/pageSetup';
import { findNodes, getPlainText } from '@/lib/richText/traversal';
import { openDocumentEditor, typeInDocument } from '@/test/support/documentEditor';
import { enterText, pressControl, renderApp } from '@/test/support/renderApp';

async function openPageSetup() {
  await pressControl('Layout');
  await pressControl(/^Page setup/);
}

async function addSection(columns: string) {
  await pressControl('Layout');
  await pressControl(/^Section break/);
  await pressControl(columns, 'radio');
}

test('saves typed text without being asked', async () => {
  const { readSavedRecord } = await openDocumentEditor();

  await typeInDocument('Light');

  expect(getPlainText((await readSavedRecord()).body)).toBe('Light');
  expect(screen.getByText('Saved · Page 1 of 1')).toBeOnTheScreen();
});

test('shows the typed text in a new WebView after its renderer process ends', async () => {
  await openDocumentEditor();
  await typeInDocument('Light');
  const webView = screen.getByTestId('page-editor');

  fireEvent(webView, 'renderProcessGone');

  expect(await screen.findByDisplayValue('Light')).toBeOnTheScreen();
  expect(webView).not.toBeOnTheScreen();
});

test('names an untitled document after its first line', async () => {
  await openDocumentEditor({ title: '' });

  await typeInDocument('Light');

  expect(screen.getByRole('heading', { name: 'Light' })).toBeOnTheScreen();
});

test('leaves no document behind when a new one is left blank', async () => {
  await renderApp({ path: '/documents' });
  await pressControl('New document');

  await pressControl('Back');

  expect(await screen.findByText('Notes, handouts and worksheets')).toBeOnTheScreen();
});

test('keeps a new document that is left straight after typing', async () => {
  await renderApp({ path: '/documents' });
  await pressControl('New document');
  await typeInDocument('Light');

  await pressControl('Back');

  expect(await screen.findByLabelText('More actions for Light')).toBeOnTheScreen();
});

test('renames the document from its title', async () => {
  const { readSavedRecord } = await openDocumentEditor();

  await pressControl('Rename Notes');
  await enterText('Title', 'Optics');
  await pressControl('Save');

  expect((await readSavedRecord()).title).toBe('Optics');
});

test('shows the heading level at the caret', async () => {
  await openDocumentEditor();
  await pressControl('Format');

  await pressControl('Heading 2', 'switch');

  expect(screen.getByRole('switch', { name: 'Heading 2' })).toBeChecked();
});

test('shows the table tools as soon as a table is inserted', async () => {
  await openDocumentEditor();
  await pressControl('Insert');

  await pressControl('Table');

  expect(screen.getByRole('button', { name: 'Add row' })).toBeOnTheScreen();
});

test('returns to all the tools after an insert tool', async () => {
  await openDocumentEditor();
  await pressControl('Insert');

  await pressControl('Picture');
  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Layout' })).toBeOnTheScreen();
});

test('offers the table tools inside a table', async () => {
  const { readSavedRecord } = await openDocumentEditor();
  await pressControl('Insert');
  await pressControl('Table');

  await pressControl('Back to all tools');
  await pressControl('Table');
  await pressControl('Add row');

  expect(findNodes((await readSavedRecord()).body, 'tableRow')).toHaveLength(3);
});

test('starts a section with the columns chosen for it', async () => {
  const { readSavedRecord } = await openDocumentEditor();

  await addSection('Two');

  expect(findNodes((await readSavedRecord()).body, 'sectionBreak')).toMatchObject([
    { attrs: { columns: 2 } },
  ]);
});

test('sets the columns of the current section only', async () => {
  const { readSavedRecord } = await openDocumentEditor();
  await addSection('Two');

  await pressControl('Layout');
  await pressControl('Three', 'radio');

  const { columnCount, body } = await readSavedRecord();
  expect([columnCount, findNodes(body, 'sectionBreak')[0]?.attrs.columns]).toEqual([1, 3]);
});

test('undoes a change of columns', async () => {
  const { readSavedRecord } = await openDocumentEditor();
  await pressControl('Layout');
  await pressControl('Two', 'radio');
  await pressControl('Close');
  expect((await readSavedRecord()).columnCount).toBe(2);

  await pressControl('Undo');

  expect((await readSavedRecord()).columnCount).toBe(1);
});

test('has nothing to undo after an unchanged page setup is applied', async () => {
  await openDocumentEditor();
  await openPageSetup();

  await pressControl('Apply');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('asks before discarding a changed page setup', async () => {
  await openDocumentEditor();
  await openPageSetup();
  await enterText('Footer', 'Class 10');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Footer')).toHaveDisplayValue('Class 10');
});

test('saves the page size and margins', async () => {
  const { readSavedRecord } = await openDocumentEditor();
  await openPageSetup();

  await pressControl('Letter', 'radio');
  await enterText('Left margin (mm)', '25,5');
  await pressControl('Apply');

  expect((await readSavedRecord()).pageSetup).toMatchObject({
    pageSize: 'Letter',
    marginsPt: { left: 25.5 * POINTS_PER_MM, right: 50 },
  });
});

test.each([
  ['150', 'No room for text. Opposite margins can total 130 mm.'],
  ['-5', 'Enter a number from 0 to 200.'],
  ['', 'Enter a number from 0 to 200.'],
])('refuses a margin of "%s" on its field', async (text, message) => {
  await openDocumentEditor();
  await openPageSetup();

  await enterText('Right margin (mm)', text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('says so when the document no longer exists', async () => {
  await renderApp({ path: '/documents/deleted' });

  expect(await screen.findByText("This isn't here any more")).toBeOnTheScreen();
});
