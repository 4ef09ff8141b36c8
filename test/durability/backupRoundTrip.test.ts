import { Document, Packer, Paragraph } from 'docx';
import { unpackTar } from 'modern-tar';

import { createBackup } from '@/lib/backup/createBackup';
import { stageRestore } from '@/lib/backup/stageRestore';
import { SlotLimitError } from '@/lib/storage/errors';
import { PAPER_RECORD, readPaper } from '@/lib/storage/paperRepository';
import { discardPreviousSlot } from '@/lib/storage/slotState';
import { SLOT_INDEXES } from '@/lib/storage/workspaceSlot';
import { launchDevice, launchDeviceWithPaper, type TestDevice } from '@/test/support/device';
import { createPaper, TEST_TIME } from '@/test/support/factories';

import { calculateMd5, listDeviceFiles } from './support/files';

const MEGABYTE = 1024 * 1024;

async function restoreOnAnotherDevice(source: TestDevice) {
  const target = await launchDeviceWithPaper('replaced');
  await target.restoreBackup(await source.saveBackup());
  return target;
}

async function saveBackupOfPaper(paperId: string) {
  return (await launchDeviceWithPaper(paperId)).saveBackup();
}

async function launchDeviceWithResource(bytes: Uint8Array, filePath = 'resources/lesson.mp4') {
  const device = await launchDevice();
  await device.workspace.fileStore.writeBytes(filePath, bytes);
  return device;
}

test('restores the large workspace with identical records and files', async () => {
  const source = await launchDeviceWithPaper('with-logo');
  await source.applySeed('large');

  const target = await restoreOnAnotherDevice(source);

  expect(await target.dumpWorkspace()).toEqual(await source.dumpWorkspace());
});

test.each([
  [
    'a DOCX file',
    () => Packer.toBuffer(new Document({ sections: [{ children: [new Paragraph('Notes')] }] })),
  ],
  ['an empty file', async () => new Uint8Array()],
  ['a file of zeros, which resembles the end of a tar file', async () => new Uint8Array(4096)],
  ['a file of many chunks', async () => Buffer.alloc(12 * MEGABYTE + 1, 'lesson video ')],
])('restores a resource that is %s', async (_description, createBytes) => {
  const bytes = await createBytes();
  const source = await launchDeviceWithResource(bytes, 'resources/notes.docx');

  const { md5ByPath } = await (await restoreOnAnotherDevice(source)).dumpWorkspace();

  expect(md5ByPath).toEqual({ 'resources/notes.docx': calculateMd5(bytes) });
});

test('restores an unreadable record byte for byte', async () => {
  const contentHex = '7B00FFC328';
  const source = await launchDeviceWithPaper('damaged');
  await source.runTransaction((transaction) =>
    transaction.execAsync(`UPDATE papers SET content = CAST(x'${contentHex}' AS TEXT)`),
  );

  const { workspace } = await restoreOnAnotherDevice(source);

  expect(
    await workspace.database.getAllAsync('SELECT hex(content) AS contentHex FROM papers', []),
  ).toEqual([{ contentHex }]);
});

test('replaces the default periods', async () => {
  const source = await launchDevice();
  await source.runTransaction((transaction) =>
    transaction.execAsync("DELETE FROM periods WHERE id != 'period-2'"),
  );

  const { rowsByTable } = await (await restoreOnAnotherDevice(source)).dumpWorkspace();

  expect(rowsByTable.periods).toMatchObject([{ id: 'period-2' }]);
});

test('includes an edit that the autosave has not written yet', async () => {
  const source = await launchDevice();
  source.workspace.recordStore.putRecord(PAPER_RECORD, createPaper({ id: 'draft' }));

  const { workspace } = await restoreOnAnotherDevice(source);

  expect(await readPaper(workspace.database, 'draft')).not.toBeNull();
});

test.each([
  ['the equation cache', "INSERT INTO equation_renderings VALUES (1, 'x', 'omitted', 1, 1, 0)"],
  ['the recent files', "INSERT INTO recent_files VALUES ('id', 'omitted', '', '', 1, 0)"],
  ['a purged record', "UPDATE papers SET title = 'omitted'; DELETE FROM papers"],
])('holds no bytes of %s', async (_description, sql) => {
  const device = await launchDeviceWithPaper('paper');
  await device.runTransaction((transaction) => transaction.execAsync(sql));

  const bytes = await device.storage.fileStore.readBytes((await device.saveBackup()).uri);

  expect(Buffer.from(bytes).includes('omitted')).toBe(false);
});

test('writes the documented entries in order', async () => {
  const device = await launchDeviceWithPaper('logo');
  await device.workspace.fileStore.writeBytes('recent/omitted.txt', Uint8Array.of(1));

  const { uri } = await device.saveBackup();

  const entries = await unpackTar(await device.storage.fileStore.readBytes(uri));
  expect(entries.map((entry) => entry.header.name)).toEqual([
    'chalkleaf-backup/manifest.json',
    'chalkleaf-backup/workspace.db',
    'chalkleaf-backup/pictures/logo.png',
    'chalkleaf-backup/checksums.md5',
  ]);
});

test('reads a large file at most 10 MB ahead of writing it', async () => {
  const { storage, workspace } = await launchDeviceWithResource(new Uint8Array(30 * MEGABYTE));
  const readFileRange = jest.spyOn(storage, 'readFileRange');
  const bufferedByteCounts: number[] = [];
  jest.spyOn(storage.fileStore, 'writeTemporaryChunks').mockImplementation(async (name, chunks) => {
    let writtenByteCount = 0;
    for await (const chunk of chunks) {
      await new Promise(setImmediate);
      writtenByteCount += chunk.length;
      const ranges = readFileRange.mock.calls;
      const readByteCount = ranges.reduce((sum, [, start, end]) => sum + end - start, 0);
      bufferedByteCounts.push(readByteCount - writtenByteCount);
    }
    return name;
  });

  await createBackup(storage, workspace);

  expect(bufferedByteCounts).not.toHaveLength(0);
  expect(Math.max(...bufferedByteCounts)).toBeLessThan(10 * MEGABYTE);
});

describe('a staged restore', () => {
  test('reports the time and the contents of the backup', async () => {
    const { storage } = await launchDevice();

    expect(await stageRestore(storage, await saveBackupOfPaper('restored'))).toMatchObject({
      createdAt: TEST_TIME,
      counts: { papers: 1, documents: 0 },
    });
  });

  test('is discarded at the next launch unless it was activated', async () => {
    const device = await launchDeviceWithPaper('original');
    const expectedPaths = listDeviceFiles(device);
    await stageRestore(device.storage, await saveBackupOfPaper('restored'));

    await device.relaunch();

    expect(listDeviceFiles(device)).toEqual(expectedPaths);
  });
});

describe('the previous workspace', () => {
  test('returns unchanged when the restore is undone', async () => {
    const device = await launchDeviceWithPaper('original');
    const expectedDump = await device.dumpWorkspace();
    await device.restoreBackup(await saveBackupOfPaper('restored'));

    await device.switchToPreviousSlot();

    expect(await device.dumpWorkspace()).toEqual(expectedDump);
  });

  test('keeps the work done between a restore and its undoing', async () => {
    const device = await restoreOnAnotherDevice(await launchDevice());
    await device.addPaperWithLogo('written-after-restore');
    const expectedDump = await device.dumpWorkspace();

    await device.switchToPreviousSlot();
    await device.switchToPreviousSlot();

    expect(await device.dumpWorkspace()).toEqual(expectedDump);
  });

  test('survives restoring the wrong backup and then the right one', async () => {
    const device = await launchDeviceWithPaper('original');
    const expectedDump = await device.dumpWorkspace();
    await device.restoreBackup(await saveBackupOfPaper('wrong'));
    await device.restoreBackup(await saveBackupOfPaper('right'));

    await device.switchToPreviousSlot(1);

    expect(await device.dumpWorkspace()).toEqual(expectedDump);
  });

  test('is not overwritten when every slot is used', async () => {
    const device = await launchDeviceWithPaper('original');
    const file = await saveBackupOfPaper('restored');
    for (let count = 1; count < SLOT_INDEXES.length; count++) await device.restoreBackup(file);
    const expectedPaths = listDeviceFiles(device);

    await expect(device.restoreBackup(file)).rejects.toThrow(SlotLimitError);

    expect(listDeviceFiles(device)).toEqual(expectedPaths);
  });

  test('leaves no file behind when it is discarded', async () => {
    const device = await restoreOnAnotherDevice(await launchDevice());

    await discardPreviousSlot(device.storage, 0);

    expect(listDeviceFiles(device).filter((path) => !path.includes('slot-1'))).toEqual([]);
  });
});

test('deletes no slot when the marker is lost', async () => {
  const device = await restoreOnAnotherDevice(await launchDeviceWithPaper('restored'));
  await device.storage.fileStore.deleteDirectory('slot-state');

  await device.relaunch();

  expect(await device.storage.fileStore.resolveUri('slot-1/pictures/restored.png')).not.toBeNull();
});
