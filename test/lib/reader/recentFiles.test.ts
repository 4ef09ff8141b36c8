import { openNodeSqliteConnection } from '@/dev/node/nodeSqlite';
import { createRange } from '@/lib/common/createRange';
import { addRecentFile, MAX_RECENT_FILE_COUNT } from '@/lib/reader/recentFiles';
import { openDatabase } from '@/lib/storage/openDatabase';
import { listRecentFiles } from '@/lib/storage/recentFileRepository';
import { createFakeFileStore } from '@/test/fakes/fileStore';
import { generateTestId, TEST_TIME } from '@/test/support/factories';

async function addFiles(names: string[]) {
  const database = await openDatabase(openNodeSqliteConnection());
  const fileStore = createFakeFileStore();
  const services = { fileStore, generateId: generateTestId, getCurrentTime: () => TEST_TIME };
  const uri = await fileStore.writeTemporaryFile('picked', Uint8Array.of(1));
  for (const name of names) {
    await addRecentFile({ uri, name, mimeType: 'text/plain', sizeBytes: 1 }, database, services);
  }
  return {
    listedNames: (await listRecentFiles(database)).map((file) => file.name),
    copyUris: [...fileStore.filesByUri.keys()].filter((storedUri) => storedUri !== uri),
  };
}

test('moves a file that is opened again to the top', async () => {
  const { listedNames } = await addFiles(['a.txt', 'b.txt', 'a.txt']);

  expect(listedNames).toEqual(['a.txt', 'b.txt']);
});

test('drops the oldest file and its copy when the list is full', async () => {
  const { listedNames, copyUris } = await addFiles(
    createRange(MAX_RECENT_FILE_COUNT + 1).map((index) => `${index}.txt`),
  );

  expect(listedNames.at(-1)).toBe('1.txt');
  expect(copyUris).toHaveLength(MAX_RECENT_FILE_COUNT);
});

test("keeps a file's name out of its path", async () => {
  const { copyUris } = await addFiles(['../notes.txt']);

  expect(copyUris).toEqual([expect.stringMatching(/\/recent\/id-\d+\.txt$/)]);
});
