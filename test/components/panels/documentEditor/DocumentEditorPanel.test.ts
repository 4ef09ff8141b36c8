import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { POINTS_PER_MM } from '@/lib/page/pageSetup';
import { createInlineRichText } from '@/lib/richText/builders';
import { findNodes, getPlainText } from '@/lib/richText/traversal';
import { openDocumentEditor, typeInDocument } from '@/test/support/documentEditor';
import { advanceTime, enterText, pressControl, renderApp } from '@/test/support/renderApp';

async function openPageSetup() {
  await pressControl('Layout');
  await pressControl(/^Page setup/);
}

async function selectPicture(widthPt = 200) {
  const attrs = {
    filePath: 'pictures/a.png',
    widthPt,
    heightPt: widthPt / 2,
    wrap: 'inline',
  } as const;
  const { readSavedRecord } = await openDocumentEditor({
    body: createInlineRichText([{ type: 'picture', attrs }]),
  });
  await pressControl('Edit picture');
  return async () => findNodes((await readSavedRecord()).body, 'picture')[0]?.attrs;
}

async function dragHandle(name: string, translationX: number, translationY: number) {
  fireGestureHandler(getByGestureTestId(name), [{ state: State.END, translationX, translationY }]);
  await advanceTime(0);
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

test('offers the table tools inside a table', async () => {
  const { readSavedRecord } = await openDocumentEditor();
  await pressControl('Insert');
  await pressControl('Table');

  await pressControl('Back to all tools');
  await pressControl('Table');
  await pressControl('Add row');

  expect(findNodes((await readSavedRecord()).body, 'tableRow')).toHaveLength(3);
});

test('sets the columns of the current section only', async () => {
  const { readSavedRecord } = await openDocumentEditor();
  await pressControl('Layout');
  await pressControl(/^Section break/);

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
  ['150', 'No room for text. Keep the two within 130 mm in all.'],
  ['-5', 'Enter a number from 0 to 200.'],
  ['', 'Enter a number from 0 to 200.'],
])('refuses a margin of "%s" on its field', async (text, message) => {
  await openDocumentEditor();
  await openPageSetup();

  await enterText('Right margin (mm)', text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('keeps the proportions of a picture that is resized by a handle', async () => {
  const readPicture = await selectPicture();

  await dragHandle('resize-topLeft', 100, 50);

  expect(await readPicture()).toMatchObject({ widthPt: 100, heightPt: 50 });
});

test('stops a handle at the width of the column', async () => {
  const readPicture = await selectPicture();

  await dragHandle('resize-bottomRight', 900, 0);

  expect((await readPicture())?.widthPt).toBe(495);
});

test('leaves room for text beside a full-width picture that is wrapped', async () => {
  const readPicture = await selectPicture(495);

  await pressControl('Wrap right', 'radio');

  expect(await readPicture()).toMatchObject({ wrap: 'right', widthPt: 297 });
});

test('says so when the document no longer exists', async () => {
  await renderApp({ path: '/documents/deleted' });

  expect(await screen.findByText("This isn't here any more")).toBeOnTheScreen();
});
