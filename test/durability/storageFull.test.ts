import fs from 'node:fs';

import { createBackup } from '@/lib/backup/createBackup';
import { isStorageFullError, UnsavedEditsError } from '@/lib/storage/errors';
import { launchDevice, launchDeviceWithPaper } from '@/test/support/device';
import { EDITABLE_KINDS } from '@/test/support/editableRecords';
import { fillStorage, freeStorage } from '@/test/support/storageFaults';

import { listDeviceFiles } from './support/files';

const LONG_TEXT = 'Draw and measure.'.repeat(3000);

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function editWithFullStorage({ kind, createRecord } = EDITABLE_KINDS.paper) {
  const device = await launchDevice();
  const { database, recordStore, autosave } = device.workspace;
  await device.runTransaction((transaction) => kind.write(transaction, createRecord('id', 'Old')));
  await fillStorage(database);
  jest.useFakeTimers();
  recordStore.putRecord(kind, createRecord('id', LONG_TEXT));
  await autosave.flush();
  return device;
}

/** Makes `functionName` fail for each path that contains `pathPart`. */
function failFileWrites(functionName: string, pathPart: string) {
  const callOriginal = fs[functionName];
  jest.spyOn(fs, functionName).mockImplementation((filePath, ...parameters) => {
    if (String(filePath).includes(pathPart)) throw new Error('ENOSPC: no space left on device');
    return callOriginal(filePath, ...parameters);
  });
}

describe.each(Object.entries(EDITABLE_KINDS))('an edited %s', (_name, editableKind) => {
  const { kind } = editableKind;

  test('is reported as unsaved for lack of space', async () => {
    const { onSaveError } = await editWithFullStorage(editableKind);

    expect(onSaveError.mock.calls.flat().map(isStorageFullError)).toEqual([true]);
  });

  test('stays in memory with no screen open', async () => {
    const { workspace } = await editWithFullStorage(editableKind);

    expect(JSON.stringify(await workspace.recordStore.loadRecord(kind, 'id'))).toContain(LONG_TEXT);
  });

  test('is saved once there is room', async () => {
    const { database } = (await editWithFullStorage(editableKind)).workspace;

    await freeStorage(database);
    await jest.runOnlyPendingTimersAsync();

    expect(JSON.stringify(await kind.read(database, 'id'))).toContain(LONG_TEXT);
  });
});

describe('a backup', () => {
  test('is refused while it would omit an unsaved edit', async () => {
    const { storage, workspace } = await editWithFullStorage();

    await expect(createBackup(storage, workspace)).rejects.toThrow(UnsavedEditsError);
  });

  test('leaves no partial archive or snapshot', async () => {
    const device = await launchDeviceWithPaper('paper');
    failFileWrites('appendFileSync', '.tar');

    await expect(device.saveBackup()).rejects.toThrow('ENOSPC');

    expect(listDeviceFiles(device).join()).not.toMatch(/\.tar|snapshot|scratch/);
  });
});

describe.each([
  ['unpacking the database', 'appendFileSync', 'workspace.db'],
  ['importing the database', 'copyFileSync', 'workspace.db'],
  ['unpacking a picture', 'appendFileSync', 'restored.png'],
  ['activating the slot', 'writeFileSync', '_restore_'],
])('a restore that fills storage while %s', (_description, functionName, pathPart) => {
  async function failRestore() {
    const source = await launchDeviceWithPaper('restored');
    const file = await source.saveBackup();
    const device = await launchDeviceWithPaper('original');
    const originalState = [listDeviceFiles(device), await device.dumpWorkspace()];
    failFileWrites(functionName, pathPart);
    await expect(device.restoreBackup(file)).rejects.toThrow(/^ENOSPC/);
    jest.restoreAllMocks();
    return { source, file, device, originalState };
  }

  test('changes nothing', async () => {
    const { device, originalState } = await failRestore();

    await device.relaunch();

    expect([listDeviceFiles(device), await device.dumpWorkspace()]).toEqual(originalState);
  });

  test('succeeds once there is room', async () => {
    const { source, file, device } = await failRestore();

    await device.restoreBackup(file);

    expect(await device.dumpWorkspace()).toEqual(await source.dumpWorkspace());
  });
});
