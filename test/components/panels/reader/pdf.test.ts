import { screen } from '@testing-library/react-native';

import { encodeFakePdf, type FakePdf } from '@/test/fakes/pdf';
import { renderReader } from '@/test/support/reader';
import { enterText, pressControl } from '@/test/support/renderApp';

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

describe('closing the search', () => {
  async function highlightAndClose() {
    await searchPdf('mirror');
    await pressControl('Next match');
    await screen.findByText('Highlights: mirror');
    await pressControl('Close search');
  }

  test('removes the highlights', async () => {
    await renderPdf();

    await highlightAndClose();

    expect(screen.queryByText('Highlights: mirror')).toBeNull();
  });

  test('and the file leaves no highlighted copy', async () => {
    const { services } = await renderPdf();
    await highlightAndClose();

    await pressControl('Back');

    expect([...services.fileStore.filesByUri.keys()].join()).not.toContain('cache');
  });
});

test('keeps the pages when the highlighted copy does not open', async () => {
  const { services } = await renderPdf();
  jest
    .spyOn(services.fileStore, 'writeTemporaryChunks')
    .mockImplementation((name) => services.fileStore.writeTemporaryFile(name, new Uint8Array(1)));
  await searchPdf('mirror');

  await pressControl('Next match');

  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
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
