import { File, Paths } from 'expo-file-system';

import { readSlotState, writeSlotState, type SlotState } from '@/lib/storage/slotState';
import { deviceDatabaseFiles } from '@/services/databaseFiles';
import { deviceFileStore } from '@/services/fileStore';

jest.mock('expo-sqlite', () => ({
  get defaultDatabaseDirectory() {
    const { document } = jest.requireActual('expo-file-system').Paths;
    return `${document.uri.replace('file://', '')}SQLite`;
  },
}));

function createFile(...parts: ConstructorParameters<typeof File>) {
  const file = new File(...parts);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

async function* generateChunks(error?: Error) {
  yield Uint8Array.of(1, 2);
  if (error) throw error;
  yield Uint8Array.of(3);
}

test('replaces a longer file with the written chunks', async () => {
  await deviceFileStore.writeBytes('slot-1/pictures/a.png', new Uint8Array(10));

  const uri = await deviceFileStore.writeChunks('slot-1/pictures/a.png', generateChunks());

  expect([...(await deviceFileStore.readBytes(uri))]).toEqual([1, 2, 3]);
});

test('leaves no file after a failed chunked write', async () => {
  await expect(
    deviceFileStore.writeTemporaryChunks('backup.tar', generateChunks(new Error('ENOSPC'))),
  ).rejects.toThrow('ENOSPC');

  expect(new File(Paths.cache, 'exports/backup.tar').exists).toBe(false);
});

test('reads the stream of a source whose native copy comes out empty', async () => {
  const source = createFile(Paths.cache, 'pipe');
  source.write(Uint8Array.of(1, 2));
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (target) => target.create());

  await deviceFileStore.copyFile(source.uri, 'recent/a.pdf');

  expect([...(await new File(Paths.document, 'recent/a.pdf').bytes())]).toEqual([1, 2]);
});

test('stores the slot state', async () => {
  const state: SlotState = {
    activeSlotIndex: 1,
    previousSlots: [
      { slotIndex: 2, replacedBy: 'undo', replacedAt: 9 },
      { slotIndex: 0, replacedBy: 'restore', replacedAt: 5 },
    ],
  };

  await writeSlotState(deviceFileStore, state);

  expect(await readSlotState(deviceFileStore)).toEqual(state);
});

test.each([
  ['exports/Exam.pdf', false],
  ['DocumentPicker/a.docx', false],
  ['Camera/a.jpg', false],
  ['ExponentAsset-font.ttf', true],
])('after the clean-up, the existence of the cached %s is %s', async (path, exists) => {
  const file = createFile(Paths.cache, path);

  await deviceFileStore.deleteTemporaryFilesBefore(Infinity);

  expect(file.exists).toBe(exists);
});

test('keeps a temporary file that is not old enough', async () => {
  const file = createFile(Paths.cache, 'exports/Exam.pdf');

  await deviceFileStore.deleteTemporaryFilesBefore(file.lastModified);

  expect(file.exists).toBe(true);
});

test('never deletes a file outside the cache as a temporary file', async () => {
  const file = createFile(Paths.document, 'backup.tar');

  await deviceFileStore.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(true);
});

test('deletes a database with its write-ahead log, and no other database', async () => {
  for (const name of ['slot-1.db', 'slot-1.db-wal', 'slot-1.db-shm', 'chalkleaf.db']) {
    createFile(Paths.document, 'SQLite', name);
  }

  await deviceDatabaseFiles.deleteDatabase('slot-1.db');

  expect(await deviceFileStore.listFiles('SQLite')).toMatchObject([{ name: 'chalkleaf.db' }]);
});
