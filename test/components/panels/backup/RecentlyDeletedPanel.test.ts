import { screen } from '@testing-library/react-native';

import { CLEANUP_DELAY_MS } from '@/hooks/backup/useWorkspaceCleanup';
import { DAY_MS } from '@/lib/backup/retention';
import { createDocumentRecord } from '@/lib/document/document';
import {
  readDocument,
  setDocumentDeletedAt,
  writeDocument,
} from '@/lib/storage/documentRepository';
import { readPaper, setPaperDeletedAt, writePaper } from '@/lib/storage/paperRepository';
import { createPaper, generateTestId, TEST_TIME } from '@/test/support/factories';
import { chooseMenuItem, getRowNames } from '@/test/support/paperScreens';
import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';

const PAPER = createPaper({ examTitle: 'Quiz' });
const DOCUMENT = createDocumentRecord(generateTestId, TEST_TIME, { title: 'Notice' });

function renderDeletedRecords(paperAgeDays = 29) {
  return renderApp({
    path: '/recently-deleted',
    async seed(transaction) {
      await writePaper(transaction, PAPER);
      await setPaperDeletedAt(transaction, PAPER.id, TEST_TIME - paperAgeDays * DAY_MS);
      await writeDocument(transaction, DOCUMENT);
      await setDocumentDeletedAt(transaction, DOCUMENT.id, TEST_TIME);
    },
  });
}

test('shows how long each record stays', async () => {
  await renderDeletedRecords();

  expect(await screen.findByText('Document · 30 days left')).toBeOnTheScreen();
  expect(screen.getByText('Paper · 1 day left')).toBeOnTheScreen();
});

test.each([
  ['Quiz', readPaper, PAPER],
  ['Notice', readDocument, DOCUMENT],
])('restores %s unchanged', async (title, readRecord, record) => {
  const { database } = await renderDeletedRecords();

  await chooseMenuItem(title, 'Restore');

  expect(await readRecord(database, record.id)).toEqual(record);
});

test('purges one record after a confirmation', async () => {
  await renderDeletedRecords();
  await chooseMenuItem('Quiz', 'Delete for good');

  await pressControl('Delete');

  expect(getRowNames()).toEqual(['Notice']);
});

test('purges every record after a confirmation', async () => {
  await renderDeletedRecords();
  await pressControl('Delete all');

  await pressControl('Delete');

  expect(screen.getByText('Nothing deleted lately')).toBeOnTheScreen();
});

test('purges an expired record soon after launch', async () => {
  await renderDeletedRecords(31);

  await advanceTime(CLEANUP_DELAY_MS);

  expect(getRowNames()).toEqual(['Notice']);
});
