import { openNodeSqliteConnection } from '@/dev/node/nodeSqlite';
import { isStorageFullError, NewerDatabaseError } from '@/lib/storage/errors';
import { openDatabase } from '@/lib/storage/openDatabase';
import { fillStorage } from '@/test/support/storageFaults';

const CREATE_NOTES = 'CREATE TABLE notes (body TEXT)';

function openReusableConnection() {
  return { ...openNodeSqliteConnection(), closeAsync: async () => undefined };
}

function openNotesDatabase(connection = openReusableConnection()) {
  return openDatabase(connection, [CREATE_NOTES]);
}

function insertNote(transaction, body = 'note') {
  return transaction.runAsync('INSERT INTO notes (body) VALUES (?)', [body]);
}

function readNotes(reader) {
  return reader.getAllAsync('SELECT * FROM notes', []);
}

async function insertNoteAndFail(transaction) {
  await insertNote(transaction);
  throw new Error('Task failed');
}

test('rolls back a transaction whose task fails', async () => {
  const database = await openNotesDatabase();

  await expect(database.runTransaction(insertNoteAndFail)).rejects.toThrow('Task failed');

  expect(await readNotes(database)).toEqual([]);
});

test('isolates concurrent transactions', async () => {
  const database = await openNotesDatabase();

  await Promise.allSettled([
    database.runTransaction(insertNoteAndFail),
    database.runTransaction((transaction) => insertNote(transaction, 'kept')),
  ]);

  expect(await readNotes(database)).toEqual([{ body: 'kept' }]);
});

test('reports a full disk rather than the failed rollback', async () => {
  const database = await openNotesDatabase();
  await fillStorage(database);

  const error = await database
    .runTransaction((transaction) => insertNote(transaction, 'x'.repeat(50_000)))
    .catch((reason) => reason);

  expect(isStorageFullError(error)).toBe(true);
});

test.each([
  [false, 1],
  [true, 0],
])('with isSilent %s, calls the commit listener %d times', async (isSilent, expectedCount) => {
  const database = await openNotesDatabase();
  const listener = jest.fn();
  database.addCommitListener(listener);

  await database.runTransaction(insertNote, { isSilent });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('applies only the pending migrations', async () => {
  const connection = openReusableConnection();
  await (await openNotesDatabase(connection)).runTransaction(insertNote);

  const database = await openDatabase(connection, [
    CREATE_NOTES,
    'ALTER TABLE notes ADD title TEXT',
  ]);

  expect(await readNotes(database)).toEqual([{ body: 'note', title: null }]);
});

test('rolls back every pending migration when one fails', async () => {
  const connection = openReusableConnection();
  await (await openNotesDatabase(connection)).runTransaction(insertNote);

  await expect(
    openDatabase(connection, [CREATE_NOTES, 'DELETE FROM notes', 'INVALID SQL']),
  ).rejects.toThrow('syntax error');

  expect(await readNotes(await openNotesDatabase(connection))).toEqual([{ body: 'note' }]);
});

test('refuses a database from a later release', async () => {
  const connection = openReusableConnection();
  await connection.execAsync('PRAGMA user_version = 2');

  await expect(openNotesDatabase(connection)).rejects.toThrow(NewerDatabaseError);
});
