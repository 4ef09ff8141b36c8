import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createNodeStorage, describeNodeFile } from '@/dev/node/nodeStorage';
import { dumpWorkspace } from '@/dev/node/workspaceDump';
import { applySeed } from '@/dev/seeds';
import { deleteStaleFiles } from '@/lib/backup/cleanUpStorage';
import { createBackup } from '@/lib/backup/createBackup';
import { stageRestore } from '@/lib/backup/stageRestore';
import { LAST_BACKUP_TIME } from '@/lib/backup/workspaceContents';
import type { Paper } from '@/lib/paper/paper';
import type { StorageServices } from '@/lib/services';
import type { StoredFile } from '@/lib/services/fileStore';
import type { Transaction } from '@/lib/storage/database';
import { writePaper } from '@/lib/storage/paperRepository';
import { writeSetting } from '@/lib/storage/settingRepository';
import { activateSlot, readSlotState } from '@/lib/storage/slotState';
import { openWorkspace, type Workspace } from '@/lib/storage/workspace';

import { createPaper, generateTestId, TEST_TIME } from './factories';

const testDirectory = mkdtempSync(path.join(tmpdir(), 'chalkleaf-test-'));

afterAll(() => rmSync(testDirectory, { recursive: true, force: true }));

export function createTestDirectory() {
  return mkdtempSync(path.join(testDirectory, 'device-'));
}

/** One installation's storage on real files, without the screens. */
export class TestDevice {
  readonly storage: StorageServices;
  readonly onSaveError = jest.fn();
  workspace!: Workspace;

  constructor(readonly rootDirectory = createTestDirectory()) {
    this.storage = { ...createNodeStorage(rootDirectory), getCurrentTime: () => TEST_TIME };
  }

  async launch() {
    await deleteStaleFiles(this.storage);
    this.workspace = await openWorkspace(this.storage, this.onSaveError);
    return this;
  }

  close() {
    return this.workspace.database.close();
  }

  async relaunch() {
    await this.close();
    await this.launch();
  }

  runTransaction(task: (transaction: Transaction) => Promise<unknown>) {
    return this.workspace.database.runTransaction(task);
  }

  applySeed(seedName: string) {
    const { database, fileStore } = this.workspace;
    return applySeed(seedName, database, {
      fileStore,
      generateId: generateTestId,
      getCurrentTime: () => TEST_TIME,
    });
  }

  /** Stores a paper whose logo is the file `pictures/ID.png`. */
  async addPaperWithLogo(id: string, fields: Partial<Paper> = {}) {
    const logo = { filePath: `pictures/${id}.png`, aspectRatio: 1 };
    const paper = createPaper({ id, logo, ...fields });
    await this.workspace.fileStore.writeBytes(logo.filePath, Buffer.from(`logo of ${id}`));
    await this.runTransaction((transaction) => writePaper(transaction, paper));
    return paper;
  }

  dumpWorkspace() {
    return dumpWorkspace(this.workspace);
  }

  async saveBackup() {
    const { uri, createdAt } = await createBackup(this.storage, this.workspace);
    await this.runTransaction((transaction) =>
      writeSetting(transaction, LAST_BACKUP_TIME, createdAt),
    );
    return describeNodeFile(fileURLToPath(uri));
  }

  async restoreBackup(file: StoredFile) {
    const { slotIndex } = await stageRestore(this.storage, file);
    await activateSlot(this.storage, slotIndex, 'restore');
    await this.relaunch();
  }

  async switchToPreviousSlot(listIndex = 0) {
    const { previousSlots } = await readSlotState(this.storage.fileStore);
    await activateSlot(this.storage, previousSlots[listIndex]!.slotIndex, 'undo');
    await this.relaunch();
  }
}

export function launchDevice(rootDirectory?: string) {
  return new TestDevice(rootDirectory).launch();
}

export async function launchDeviceWithPaper(paperId: string, fields: Partial<Paper> = {}) {
  const device = await launchDevice();
  await device.addPaperWithLogo(paperId, fields);
  return device;
}
