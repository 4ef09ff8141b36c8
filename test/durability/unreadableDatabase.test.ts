import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { unpackTar } from 'modern-tar';

import { createRawCopy } from '@/lib/backup/createBackup';
import { stageRestore } from '@/lib/backup/stageRestore';
import { DEFAULT_DATABASE_NAME } from '@/lib/services/databaseFiles';
import { isCorruptDatabaseError } from '@/lib/storage/errors';
import { MIGRATIONS } from '@/lib/storage/migrations';
import { openDatabase } from '@/lib/storage/openDatabase';
import { activateSlot } from '@/lib/storage/slotState';
import { launchDeviceWithPaper } from '@/test/support/device';

import { calculateMd5 } from './support/files';

const PAGE_SIZE_BYTES = 4096;
const USER_VERSION_LOW_BYTE_OFFSET = 63;

/** `tableOffset` is the file offset of the root page of `papers`. */
type DamageFile = (filePath: string, tableOffset: number) => void;

function overwriteRange(filePath: string, startOffset: number, byteCount: number) {
  writeFileSync(filePath, readFileSync(filePath).fill(0x7f, startOffset, startOffset + byteCount));
}

async function createDamagedDevice(damageFile: DamageFile) {
  const device = await launchDeviceWithPaper('original', { schoolName: 'x'.repeat(50_000) });
  const { rootpage } = await device.workspace.database.getFirstAsync(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'papers'",
    [],
  );
  await device.close();
  const filePath = device.storage.databaseFiles.getSqlitePath(DEFAULT_DATABASE_NAME);
  damageFile(filePath, (rootpage - 1) * PAGE_SIZE_BYTES);
  const readDatabaseMd5 = () => calculateMd5(readFileSync(filePath));
  return { device, readDatabaseMd5, expectedMd5: readDatabaseMd5() };
}

describe.each<[string, RegExp, DamageFile]>([
  ['a corrupt header', /not a database/, (filePath) => overwriteRange(filePath, 0, 16)],
  ['a corrupt schema', /malformed/, (filePath) => overwriteRange(filePath, 100, 100)],
  ['a corrupt table', /malformed/, (filePath, offset) => overwriteRange(filePath, offset, 100)],
  ['a truncated file', /malformed/, (filePath) => truncateSync(filePath, 3 * PAGE_SIZE_BYTES)],
  ['an empty file', /database is empty/, (filePath) => truncateSync(filePath, 0)],
  [
    'a newer version',
    /exceeds the supported version/,
    (filePath) => overwriteRange(filePath, USER_VERSION_LOW_BYTE_OFFSET, 1),
  ],
])('a database with %s', (_description, expectedError, damageFile) => {
  test('is refused and left untouched', async () => {
    const { device, readDatabaseMd5, expectedMd5 } = await createDamagedDevice(damageFile);

    await expect(device.launch()).rejects.toThrow(expectedError);

    expect(readDatabaseMd5()).toBe(expectedMd5);
  });

  test('is copied byte for byte, with its pictures', async () => {
    const { device, expectedMd5 } = await createDamagedDevice(damageFile);

    const { uri } = await createRawCopy(device.storage);

    const entries = await unpackTar(await device.storage.fileStore.readBytes(uri), { strip: 1 });
    expect(
      Object.fromEntries(entries.map(({ header, data }) => [header.name, calculateMd5(data)])),
    ).toMatchObject({ 'workspace.db': expectedMd5, 'pictures/original.png': expect.any(String) });
  });

  test('is kept when a backup replaces it', async () => {
    const { device, readDatabaseMd5, expectedMd5 } = await createDamagedDevice(damageFile);
    const file = await (await launchDeviceWithPaper('restored')).saveBackup();

    const { slotIndex } = await stageRestore(device.storage, file);
    await activateSlot(device.storage, slotIndex, 'restore');
    await device.launch();

    expect(readDatabaseMd5()).toBe(expectedMd5);
  });
});

test('makes no backup of a database with a corrupt page inside a record', async () => {
  const { device } = await createDamagedDevice((filePath) =>
    overwriteRange(filePath, readFileSync(filePath).length - 3 * PAGE_SIZE_BYTES, 4),
  );
  await device.launch();

  expect(await device.saveBackup().catch(isCorruptDatabaseError)).toBe(true);
});

test('leaves the file unchanged when a migration fails midway', async () => {
  const { device, readDatabaseMd5, expectedMd5 } = await createDamagedDevice(() => undefined);
  const migrations = [...MIGRATIONS, 'DELETE FROM papers; DROP TABLE documents', 'INVALID SQL'];

  await expect(
    openDatabase(await device.storage.openSqliteConnection(), migrations),
  ).rejects.toThrow('syntax error');

  expect(readDatabaseMd5()).toBe(expectedMd5);
});
