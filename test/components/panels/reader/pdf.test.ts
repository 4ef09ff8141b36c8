import { act, screen, waitFor } from '@testing-library/react-native';

import PdfTextDom from '@/components/dom/reader/PdfTextDom';
import { encodeFakePdf, type FakePdf } from '@/test/fakes/pdf';
import { addExternalFile, renderReader } from '@/test/support/reader';
import { enterText, pressControl, renderApp } from '@/test/support/renderApp';

function renderPdf(fields: Partial<FakePdf> = {}) {
  const pageTexts = ['Light', 'A plane mirror', 'A convex mirror'];
  return renderReader('Notes.PDF', encodeFakePdf({ pageTexts, ...fields }));
}

async function searchPdf(query: string) {
  await screen.findByText(/^Page 1 of/);
  await pressControl('Search this PDF');
  await enterText('Search this PDF', query);
}

async function submitPassword(password: string) {
  await enterText('Password', password);
  await pressControl('Open');
}

test('goes to a typed page', async () => {
  await renderPdf();
  await pressControl('Page 1 of 3');

  await enterText('Page number', '3');
  await pressControl('Go');

  expect(screen.getByText('Page 3 of 3')).toBeOnTheScreen();
});

test('zooms with a button', async () => {
  const { services } = await renderPdf();

  await pressControl('Zoom in');

  expect(services.multiplyPdfScale).toHaveBeenCalledWith(1.5);
});

test('lists the matches with their count', async () => {
  await renderPdf();

  await searchPdf('MIRROR');

  expect(await screen.findByText('2 matches')).toBeOnTheScreen();
  expect(screen.getByText('A convex mirror')).toBeOnTheScreen();
});

test.each([
  [['Next match'], 2],
  [['Next match', 'Next match'], 3],
  [['Previous match'], 3],
  [['Previous match', 'Next match'], 2],
])('%j shows page %i', async (buttonNames, pageNumber) => {
  await renderPdf();
  await searchPdf('mirror');

  for (const name of buttonNames) await pressControl(name);

  expect(screen.getByText(`Page ${pageNumber} of 3`)).toBeOnTheScreen();
});

test('highlights the matches on the pages once one is selected', async () => {
  await renderPdf();
  await searchPdf('mirror');

  await pressControl('Next match');

  expect(await screen.findByText('Highlights: mirror')).toBeOnTheScreen();
});

describe('with highlighted matches', () => {
  async function renderHighlightedPdf() {
    const app = await renderPdf();
    await searchPdf('mirror');
    await pressControl('Next match');
    await screen.findByText('Highlights: mirror');
    return app;
  }

  function terminateWebView() {
    act(() => screen.UNSAFE_getByType(PdfTextDom).props.dom.onRenderProcessGone());
  }

  test('closing the search removes the highlights', async () => {
    await renderHighlightedPdf();

    await pressControl('Close search');

    expect(screen.queryByText('Highlights: mirror')).toBeNull();
  });

  test('closing the file leaves no highlighted copy', async () => {
    const { services } = await renderHighlightedPdf();
    await pressControl('Close search');

    await pressControl('Back');

    expect([...services.fileStore.filesByUri.keys()].join()).not.toContain('cache');
  });

  test('search still works, with no error, after the WebView has been terminated', async () => {
    await renderHighlightedPdf();
    terminateWebView();

    await enterText('Search this PDF', 'light');

    expect(await screen.findByText('1 match')).toBeOnTheScreen();
    expect(screen.queryByText("The text of this PDF couldn't be read.")).toBeNull();
  });

  test('a reopened search does not wait for the text again', async () => {
    const { services } = await renderHighlightedPdf();
    await pressControl('Close search');
    jest.spyOn(services.fileStore, 'readBytes').mockReturnValue(new Promise(() => undefined));

    await pressControl('Search this PDF');

    expect(screen.queryByText('Reading the text…')).toBeNull();
  });
});

test.each([
  ['does not open', (fileStore, name) => fileStore.writeTemporaryFile(name, new Uint8Array(1))],
  ['cannot be written', () => Promise.reject(new Error('ENOSPC'))],
])('steps through the matches when the highlighted copy %s', async (_description, writeCopy) => {
  const { fileStore } = (await renderPdf()).services;
  const writeTemporaryChunks = jest
    .spyOn(fileStore, 'writeTemporaryChunks')
    .mockImplementation((name) => writeCopy(fileStore, name));
  await searchPdf('mirror');
  await pressControl('Next match');
  await waitFor(() => expect(writeTemporaryChunks).toHaveBeenCalled());

  await pressControl('Next match');

  expect(screen.getByText('Page 3 of 3')).toBeOnTheScreen();
});

test('closes the WebView after reading a file that is too large to highlight', async () => {
  const { services } = await renderApp({ path: '/files' });
  const file = addExternalFile(services, 'Atlas.pdf', encodeFakePdf({ pageTexts: ['Light'] }));
  services.pickFile.mockResolvedValueOnce({ ...file, sizeBytes: 90_000_000 });
  await pressControl('Open a file');

  await searchPdf('light');
  await screen.findByText('1 match');

  expect(screen.UNSAFE_queryByType(PdfTextDom)).toBeNull();
});

test('says that a scan has no text to search', async () => {
  await renderPdf({ pageTexts: [''] });

  await searchPdf('mirror');

  expect(await screen.findByText(/has no text to search/)).toBeOnTheScreen();
});

test('asks for the password again after a typo', async () => {
  await renderPdf({ password: 'chalk' });

  await submitPassword('chakl');

  expect(await screen.findByText(/That password didn't work/)).toBeOnTheScreen();
});

test('uses one password for both the pages and the search', async () => {
  await renderPdf({ password: 'chalk' });

  await submitPassword('chalk');
  await searchPdf('light');

  expect(await screen.findByText('1 match')).toBeOnTheScreen();
});

test('forgets the password when the file is closed', async () => {
  await renderPdf({ password: 'chalk' });
  await submitPassword('chalk');

  await pressControl('Back');
  await pressControl(/^Notes/);

  expect(await screen.findByText('This PDF needs a password')).toBeOnTheScreen();
});

test('cannot open a corrupt PDF', async () => {
  await renderReader('Notes.pdf', 'not a PDF');

  expect(await screen.findByText("Can't open this file")).toBeOnTheScreen();
});
