import fc from 'fast-check';
import { packTar, unpackTar } from 'modern-tar';

import { BackupError } from '@/lib/backup/backupError';
import { createRawCopy } from '@/lib/backup/createBackup';
import { stageRestore } from '@/lib/backup/stageRestore';
import { launchDevice, launchDeviceWithPaper, type TestDevice } from '@/test/support/device';

import { listDeviceFiles, writeExternalFile } from './support/files';

let source: TestDevice;
let backupBytes: Uint8Array;

beforeAll(async () => {
  source = await launchDeviceWithPaper('restored');
  backupBytes = await source.storage.fileStore.readBytes((await source.saveBackup()).uri);
});

function replaceText(text: string, replacement: string) {
  const bytes = Buffer.from(backupBytes);
  bytes.write(replacement, bytes.indexOf(text));
  return bytes;
}

async function removeEntry(name: string) {
  const entries = await unpackTar(backupBytes);
  return packTar(entries.filter((entry) => !entry.header.name.endsWith(name)));
}

async function insertEntry(name: string, header = {}) {
  const entries = await unpackTar(backupBytes);
  entries.splice(1, 0, { header: { name, size: 0, type: 'file', ...header } });
  return packTar(entries);
}

/** An archive with valid checksums, of a database that `sql` has changed. */
async function archiveDatabaseAfter(sql: string) {
  const device = await launchDevice();
  await device.runTransaction((transaction) => transaction.execAsync(sql));
  await device.close();
  return device.storage.fileStore.readBytes((await createRawCopy(device.storage)).uri);
}

test.each([
  ['an empty file', 'notBackup', () => new Uint8Array()],
  ['a PDF file', 'notBackup', () => Buffer.alloc(2000, '%PDF-1.7')],
  ['another tar file', 'notBackup', () => removeEntry('manifest.json')],
  ['half of a backup', 'truncated', () => backupBytes.subarray(0, backupBytes.length / 2)],
  ['a backup without its end blocks', 'truncated', () => backupBytes.subarray(0, -1024)],
  ['a changed record', 'altered', () => replaceText('Unit test', 'Unit best')],
  ['a changed picture', 'altered', () => replaceText('logo of', 'LOGO OF')],
  ['a changed date', 'altered', () => replaceText('"2027-', '"2026-')],
  ['a missing picture', 'altered', () => removeEntry('.png')],
  ['missing checksums', 'altered', () => removeEntry('checksums.md5')],
  ['an added picture', 'altered', () => insertEntry('chalkleaf-backup/pictures/added.png')],
  ['a newer format', 'newerFormat', () => replaceText('"formatVersion":1', '"formatVersion":9')],
  ['a newer database', 'newerFormat', () => archiveDatabaseAfter('PRAGMA user_version = 999')],
  ['a missing table', 'corruptDatabase', () => archiveDatabaseAfter('DROP TABLE holidays')],
  ['an entry beside its directory', 'unsafeEntry', () => insertEntry('pictures/original.png')],
  [
    'an entry in a parent directory',
    'unsafeEntry',
    () => insertEntry('chalkleaf-backup/pictures/../../pictures/original.png'),
  ],
  [
    'a percent-encoded parent directory',
    'unsafeEntry',
    () => insertEntry('chalkleaf-backup/pictures/%2e%2e%2foriginal.png'),
  ],
  [
    'a symbolic link',
    'unsafeEntry',
    () => insertEntry('chalkleaf-backup/pictures/link', { type: 'symlink', linkname: '..' }),
  ],
])('refuses %s as %s and changes nothing', async (_description, code, createBytes) => {
  const device = await launchDeviceWithPaper('original');
  const expectedState = [listDeviceFiles(device), await device.dumpWorkspace()];

  await expect(device.restoreBackup(writeExternalFile(await createBytes()))).rejects.toMatchObject({
    code,
  });

  expect([listDeviceFiles(device), await device.dumpWorkspace()]).toEqual(expectedState);
});

test('refuses a backup that is truncated at any offset', async () => {
  const { storage } = await launchDevice();

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 100, max: backupBytes.length - 1 }), async (length) => {
      const file = writeExternalFile(backupBytes.subarray(0, length));
      await expect(stageRestore(storage, file)).rejects.toMatchObject({ code: 'truncated' });
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('never restores different data after a change to any one byte', async () => {
  const device = await launchDevice();
  await device.restoreBackup(writeExternalFile(backupBytes));
  const expectedDump = await source.dumpWorkspace();

  await fc.assert(
    fc.asyncProperty(fc.nat(backupBytes.length - 1), async (offset) => {
      const bytes = backupBytes.slice();
      bytes[offset] ^= 1;
      // A change to the padding between entries is harmless, so that restore succeeds.
      await device
        .restoreBackup(writeExternalFile(bytes))
        .catch((error) => expect(error).toBeInstanceOf(BackupError));
      expect(await device.dumpWorkspace()).toEqual(expectedDump);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('does not report a read failure as damage', async () => {
  const { storage } = await launchDevice();
  const { readFileRange } = storage;
  jest
    .spyOn(storage, 'readFileRange')
    .mockImplementationOnce(readFileRange)
    .mockRejectedValue(new Error('EIO'));

  await expect(stageRestore(storage, writeExternalFile(backupBytes))).rejects.toMatchObject({
    code: 'unreadableFile',
  });
});

test('does not delete a file outside the workspace that a record names', async () => {
  const { workspace } = await launchDevice();

  await expect(workspace.fileStore.deleteFile('resources/../SQLite/chalkleaf.db')).rejects.toThrow(
    'outside the workspace',
  );
});
