import { openNodeSqliteConnection } from '@/dev/node/nodeSqlite';
import {
  AUTOSAVE_DELAY_MS,
  AUTOSAVE_MAX_DELAY_MS,
  AUTOSAVE_RETRY_DELAY_MS,
} from '@/lib/storage/autosave';
import { UnreadableRecordError } from '@/lib/storage/errors';
import { PAPER_RECORD, readPaper, writePaper } from '@/lib/storage/paperRepository';
import { getRecordKey } from '@/lib/storage/recordStore';
import { openWorkspace } from '@/lib/storage/workspace';
import { createFakeFileStore } from '@/test/fakes/fileStore';
import { createPaper, TEST_TIME } from '@/test/support/factories';
import { fillStorage, freeStorage } from '@/test/support/storageFaults';

const PAPER_ID = 'paper';
const RECORD_KEY = getRecordKey(PAPER_RECORD, PAPER_ID);
const EDIT_TIME = TEST_TIME + 60_000;
const LONG_SCHOOL_NAME = 'x'.repeat(50_000);
const onSaveError = jest.fn();
let workspace;
let releaseRecord;

function setSchoolName(schoolName) {
  return workspace.recordStore.updateRecord(PAPER_RECORD, PAPER_ID, (paper) => ({
    ...paper,
    schoolName,
  }));
}

function readStoredPaper() {
  return readPaper(workspace.database, PAPER_ID);
}

beforeEach(async () => {
  jest.useFakeTimers();
  onSaveError.mockClear();
  workspace = await openWorkspace(
    {
      openSqliteConnection: async () => openNodeSqliteConnection(),
      fileStore: createFakeFileStore(),
      getCurrentTime: () => EDIT_TIME,
    },
    onSaveError,
  );
  await workspace.database.runTransaction((transaction) =>
    writePaper(transaction, createPaper({ id: PAPER_ID, schoolName: 'Original' })),
  );
  releaseRecord = workspace.recordStore.retainRecord(RECORD_KEY);
  await workspace.recordStore.loadRecord(PAPER_RECORD, PAPER_ID);
});

afterEach(() => jest.clearAllTimers());

test.each([
  [AUTOSAVE_DELAY_MS - 1, 'Original'],
  [AUTOSAVE_DELAY_MS, 'Edited'],
])('%d ms after an edit, the stored value is %s', async (elapsedMs, schoolName) => {
  await setSchoolName('Edited');

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(await readStoredPaper()).toMatchObject({ schoolName });
});

test('saves during continuous typing', async () => {
  for (let editNumber = 1; editNumber <= 10; editNumber++) {
    await setSchoolName(`Edit ${editNumber}`);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_MAX_DELAY_MS / 10);
  }

  expect(await readStoredPaper()).toMatchObject({ schoolName: 'Edit 10' });
});

test('saves at once when the record is released', async () => {
  await setSchoolName('Edited');

  releaseRecord();
  await jest.advanceTimersByTimeAsync(0);

  expect(await readStoredPaper()).toMatchObject({ schoolName: 'Edited', updatedAt: EDIT_TIME });
});

test('saves an edit that arrives during a write', async () => {
  await setSchoolName('First');
  const removeListener = workspace.database.addCommitListener(() => {
    removeListener();
    void setSchoolName('Second');
  });

  await jest.advanceTimersByTimeAsync(2 * AUTOSAVE_DELAY_MS);

  expect(await readStoredPaper()).toMatchObject({ schoolName: 'Second' });
});

test('keeps updatedAt when an update changes nothing', async () => {
  await workspace.recordStore.updateRecord(PAPER_RECORD, PAPER_ID, (paper) => paper);

  await workspace.autosave.flush();

  expect(await readStoredPaper()).toMatchObject({ updatedAt: TEST_TIME });
});

test('reads a released record from the database again', async () => {
  releaseRecord();

  await workspace.database.runTransaction((transaction) =>
    writePaper(transaction, createPaper({ id: PAPER_ID, schoolName: 'Replaced' })),
  );

  expect(await workspace.recordStore.loadRecord(PAPER_RECORD, PAPER_ID)).toMatchObject({
    schoolName: 'Replaced',
  });
});

test('never overwrites an unreadable record', async () => {
  releaseRecord();
  await workspace.database.runTransaction((transaction) =>
    transaction.execAsync("UPDATE papers SET content = '{broken'"),
  );

  await expect(setSchoolName('Edited')).rejects.toThrow(UnreadableRecordError);
  await workspace.autosave.flush();

  expect(await workspace.database.getAllAsync('SELECT content FROM papers', [])).toEqual([
    { content: '{broken' },
  ]);
});

describe('with full storage', () => {
  beforeEach(async () => {
    await fillStorage(workspace.database);
    await setSchoolName(LONG_SCHOOL_NAME);
    releaseRecord();
    await jest.advanceTimersByTimeAsync(3 * AUTOSAVE_RETRY_DELAY_MS);
  });

  test('reports the failure once across retries', () => {
    expect(onSaveError).toHaveBeenCalledTimes(1);
  });

  test('keeps the edit in memory after its screen closes', async () => {
    expect(await workspace.recordStore.loadRecord(PAPER_RECORD, PAPER_ID)).toMatchObject({
      schoolName: LONG_SCHOOL_NAME,
    });
  });

  test('saves the edit once there is room', async () => {
    await freeStorage(workspace.database);

    await jest.advanceTimersByTimeAsync(AUTOSAVE_RETRY_DELAY_MS);

    expect(await readStoredPaper()).toMatchObject({ schoolName: LONG_SCHOOL_NAME });
  });
});
