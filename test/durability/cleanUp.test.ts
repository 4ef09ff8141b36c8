import { existsSync, utimesSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { cleanUpWorkspace } from '@/lib/backup/cleanUpStorage';
import { DAY_MS } from '@/lib/backup/retention';
import { createBankEntry } from '@/lib/bank/bankEntry';
import { createDocumentRecord } from '@/lib/document/document';
import { createInlineRichText } from '@/lib/richText/builders';
import { writeBankEntry } from '@/lib/storage/bankRepository';
import { setDocumentDeletedAt, writeDocument } from '@/lib/storage/documentRepository';
import { PAPER_RECORD, setPaperDeletedAt, writePaper } from '@/lib/storage/paperRepository';
import { insertLink } from '@/lib/storage/syllabusLinkRepository';
import { writeTopics } from '@/test/support/bank';
import { launchDevice, type TestDevice } from '@/test/support/device';
import {
  createPaper,
  createQuestion,
  createSection,
  generateTestId,
  TEST_TIME,
} from '@/test/support/factories';

const FIGURE_ID = 'figure-7';
const PICTURE_PATH = 'pictures/photo.jpeg';
const IMAGE_SIZE = { widthPt: 72, heightPt: 72, wrap: 'inline' } as const;
const BODY = createInlineRichText([
  { type: 'figure', attrs: { ...IMAGE_SIZE, figureId: FIGURE_ID } },
  { type: 'picture', attrs: { ...IMAGE_SIZE, filePath: PICTURE_PATH } },
]);
const QUESTION = createQuestion({ stem: BODY });
const PAPER = createPaper({ sections: [createSection({ items: [QUESTION] })] });
const DOCUMENT = createDocumentRecord(generateTestId, TEST_TIME, { body: BODY });

let device: TestDevice;

beforeEach(async () => {
  device = await launchDevice();
  await device.workspace.fileStore.writeBytes(PICTURE_PATH, Uint8Array.of(1));
  await runSql(`INSERT INTO figures (id, width_pt, content) VALUES ('${FIGURE_ID}', 72, '{}')`);
});

function runSql(sql: string) {
  return device.runTransaction((transaction) => transaction.execAsync(sql));
}

async function cleanUpOnDays(...dayOffsets: number[]) {
  for (const dayOffset of dayOffsets) {
    await cleanUpWorkspace(device.workspace, TEST_TIME + dayOffset * DAY_MS);
  }
}

async function listAssetKeys() {
  const { rowsByTable, md5ByPath } = await device.dumpWorkspace();
  return [...rowsByTable.figures.map((row) => row.id), ...Object.keys(md5ByPath)];
}

async function writeDeletedRecords(transaction) {
  await writeTopics(transaction);
  await writePaper(transaction, PAPER);
  await insertLink(transaction, 'algebra', { targetKind: 'paper', targetId: PAPER.id });
  await setPaperDeletedAt(transaction, PAPER.id, TEST_TIME);
  await writeDocument(transaction, DOCUMENT);
  await insertLink(transaction, 'algebra', { targetKind: 'document', targetId: DOCUMENT.id });
  await setDocumentDeletedAt(transaction, DOCUMENT.id, TEST_TIME);
}

test.each([
  [30, 1],
  [31, 0],
])('%d days after their deletion, %d paper and document remain', async (dayOffset, rowCount) => {
  await device.runTransaction(writeDeletedRecords);

  await cleanUpOnDays(dayOffset);

  const { papers, documents, syllabus_links } = (await device.dumpWorkspace()).rowsByTable;
  expect([papers.length, documents.length]).toEqual([rowCount, rowCount]);
  expect(syllabus_links).toHaveLength(2 * rowCount);
});

test('keeps a deleted lesson plan only while a lesson needs it', async () => {
  await device.applySeed('planning');
  await runSql(`
    UPDATE lesson_plans SET deleted_at = ${TEST_TIME};
    DELETE FROM scheduled_lessons WHERE status = 'planned' OR plan_id IS NULL`);
  const lessons = (await device.dumpWorkspace()).rowsByTable.scheduled_lessons;

  await cleanUpOnDays(31);

  const plans = (await device.dumpWorkspace()).rowsByTable.lesson_plans;
  expect(new Set(plans.map((row) => row.id))).toEqual(new Set(lessons.map((row) => row.plan_id)));
});

test('deletes the assets that stay unreferenced for a day', async () => {
  await cleanUpOnDays(0, 1);

  expect(await listAssetKeys()).toEqual([]);
});

test('keeps unreferenced assets on the first day, for undo and the clipboard', async () => {
  await cleanUpOnDays(0, 0.9);

  expect(await listAssetKeys()).toEqual([FIGURE_ID, PICTURE_PATH]);
});

test('deletes the assets of purged records', async () => {
  await device.runTransaction(writeDeletedRecords);
  await device.runTransaction((transaction) =>
    writeBankEntry(transaction, createBankEntry(QUESTION, 0)),
  );
  await runSql(`UPDATE bank_questions SET deleted_at = ${TEST_TIME}`);

  await cleanUpOnDays(31, 32);

  expect(await listAssetKeys()).toEqual([]);
});

test.each([
  ['a paper', (transaction) => writePaper(transaction, PAPER)],
  ['a document', (transaction) => writeDocument(transaction, DOCUMENT)],
  ['a bank question', (transaction) => writeBankEntry(transaction, createBankEntry(QUESTION, 0))],
  ['a recently deleted record', writeDeletedRecords],
  [
    'an unreadable paper',
    async (transaction) => {
      await writePaper(transaction, PAPER);
      await transaction.execAsync("UPDATE papers SET content = x'00ff' || content");
    },
  ],
  [
    'a setting',
    (transaction) =>
      transaction.runAsync("INSERT INTO settings VALUES ('header', ?)", [JSON.stringify(BODY)]),
  ],
  [
    'a table that a later version adds',
    async (transaction) => {
      await transaction.execAsync('CREATE TABLE flashcards (body TEXT)');
      await transaction.runAsync('INSERT INTO flashcards VALUES (?)', [JSON.stringify(BODY)]);
    },
  ],
])('keeps the assets that only %s refers to', async (_description, writeReference) => {
  await device.runTransaction(writeReference);

  await cleanUpOnDays(0, 1, 2);

  expect(await listAssetKeys()).toEqual([FIGURE_ID, PICTURE_PATH]);
});

test('keeps the assets that only an unsaved draft refers to', async () => {
  await cleanUpOnDays(0);
  jest.useFakeTimers();
  device.workspace.recordStore.putRecord(PAPER_RECORD, PAPER);
  jest.useRealTimers();

  await cleanUpOnDays(1);

  expect(await listAssetKeys()).toEqual([FIGURE_ID, PICTURE_PATH]);
});

test('keeps the assets of a paper that is saved after its table was searched', async () => {
  await cleanUpOnDays(0);
  const { database } = device.workspace;
  const { getAllAsync } = database;
  jest.spyOn(database, 'getAllAsync').mockImplementation(async (sql, parameters) => {
    if (sql.includes('"settings"')) {
      await device.runTransaction((transaction) => writePaper(transaction, PAPER));
    }
    return getAllAsync(sql, parameters);
  });

  await cleanUpOnDays(1);

  expect(await listAssetKeys()).toEqual([FIGURE_ID, PICTURE_PATH]);
});

test('keeps the logo of every paper across several batches', async () => {
  await device.workspace.fileStore.deleteFile(PICTURE_PATH);
  for (let index = 0; index < 21; index++) await device.addPaperWithLogo(`paper-${index}`);

  await cleanUpOnDays(0, 1);

  expect(await listAssetKeys()).toHaveLength(21);
});

test('keeps resources and recent files', async () => {
  await device.workspace.fileStore.deleteFile(PICTURE_PATH);
  await device.applySeed('planning');
  await device.workspace.fileStore.writeBytes('recent/notes.txt', Uint8Array.of(1));
  await runSql("INSERT INTO recent_files VALUES ('id', 'Notes', 'recent/notes.txt', '', 1, 0)");
  const { md5ByPath } = await device.dumpWorkspace();

  await cleanUpOnDays(0, 1);

  expect((await device.dumpWorkspace()).md5ByPath).toEqual(md5ByPath);
});

test.each([
  ['keeps', 0.5, true],
  ['deletes', 1.5, false],
])('a launch %s a temporary file that is %d days old', async (_verb, ageDays, isKept) => {
  const uri = await device.storage.fileStore.writeTemporaryFile('Exam.pdf', Uint8Array.of(1));
  const modifiedDate = new Date(TEST_TIME - ageDays * DAY_MS);
  utimesSync(fileURLToPath(uri), modifiedDate, modifiedDate);

  await device.relaunch();

  expect(existsSync(fileURLToPath(uri))).toBe(isKept);
});
