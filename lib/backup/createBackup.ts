import { utf8fromString } from '@exodus/bytes/utf8.js';

import { formatLocalDate } from '@/lib/common/dates';
import { readFileChunks } from '@/lib/common/readFileChunks';
import { i18n } from '@/lib/i18n';
import type { StorageServices } from '@/lib/services';
import type { LocalFile } from '@/lib/services/coreServices';
import type { StoredFile } from '@/lib/services/fileStore';
import type { Database } from '@/lib/storage/database';
import { assertIntegrity } from '@/lib/storage/schemaInspection';
import { readSlotState } from '@/lib/storage/slotState';
import { flushWorkspace, type Workspace } from '@/lib/storage/workspace';
import {
  createSlotFileStore,
  getSlotDatabaseName,
  listWorkspaceFiles,
} from '@/lib/storage/workspaceSlot';

import {
  ARCHIVE_DIRECTORY,
  BACKUP_MIME_TYPE,
  CHECKSUMS_ENTRY_NAME,
  DATABASE_ENTRY_NAME,
  formatChecksumLine,
  formatManifest,
  MANIFEST_ENTRY_NAME,
} from './backupFormat';
import { OMITTED_PATH_PREFIX, OMITTED_TABLE_NAMES } from './omittedData';
import {
  deleteScratchDatabases,
  runWithDatabase,
  SCRATCH_DATABASE_NAME,
  SNAPSHOT_DATABASE_NAME,
} from './scratchDatabases';
import { encodeTar, type TarEntry } from './tarStream';
import { trackProgress, type TransferOptions } from './transferProgress';

export interface BackupFile extends LocalFile {
  createdAt: number;
}

/** Lists the files of `databaseName` and of the active slot, each named as its entry. */
async function listSourceFiles(
  { databaseFiles, fileStore }: StorageServices,
  databaseName: string,
): Promise<StoredFile[]> {
  const { activeSlotIndex } = await readSlotState(fileStore);
  const dataFiles = await databaseFiles.listDataFiles(databaseName);
  if (dataFiles.length === 0) throw new Error(`Database ${databaseName} has no files`);
  const workspaceFiles = await listWorkspaceFiles(createSlotFileStore(fileStore, activeSlotIndex));
  return [
    ...dataFiles.map((file) => ({
      ...file,
      name: file.name.replace(databaseName, DATABASE_ENTRY_NAME),
    })),
    ...workspaceFiles
      .filter((file) => !file.path.startsWith(OMITTED_PATH_PREFIX))
      .map((file) => ({ ...file, name: file.path })),
  ];
}

async function* generateEntries(
  storage: StorageServices,
  sourceFiles: StoredFile[],
  createdAt: number,
): AsyncGenerator<TarEntry> {
  async function writeTextFile(name: string, text: string): Promise<StoredFile> {
    const bytes = utf8fromString(text);
    const uri = await storage.fileStore.writeTemporaryFile(name, bytes);
    return { name, uri, sizeBytes: bytes.length };
  }

  function createEntry(file: StoredFile): TarEntry {
    const name = ARCHIVE_DIRECTORY + file.name;
    return {
      header: { name, size: file.sizeBytes, type: 'file', mtime: new Date(createdAt) },
      chunks: readFileChunks(storage, file),
    };
  }

  const manifestFile = await writeTextFile(MANIFEST_ENTRY_NAME, formatManifest(createdAt));
  const checksumLines: string[] = [];
  for (const file of [manifestFile, ...sourceFiles]) {
    const md5 = await storage.fileStore.calculateMd5(file.uri);
    checksumLines.push(formatChecksumLine(md5, file.name));
    yield createEntry(file);
  }
  yield createEntry(await writeTextFile(CHECKSUMS_ENTRY_NAME, checksumLines.join('')));
}

async function writeArchive(
  storage: StorageServices,
  kind: 'backup' | 'rawCopy',
  databaseName: string,
  options: TransferOptions,
): Promise<BackupFile> {
  const createdAt = storage.getCurrentTime();
  const name = `${i18n.t(`backup:fileNames.${kind}`)} ${formatLocalDate(createdAt)}.tar`;
  const sourceFiles = await listSourceFiles(storage, databaseName);
  const totalByteCount = sourceFiles.reduce((sum, file) => sum + file.sizeBytes, 0);
  const chunks = encodeTar(generateEntries(storage, sourceFiles, createdAt));
  const uri = await storage.fileStore.writeTemporaryChunks(
    name,
    trackProgress(chunks, totalByteCount, options),
  );
  return { uri, name, mimeType: BACKUP_MIME_TYPE, createdAt };
}

async function writeBackupSnapshot(storage: StorageServices, database: Database): Promise<void> {
  const { getSqlitePath } = storage.databaseFiles;
  await database.writeSnapshot(getSqlitePath(SCRATCH_DATABASE_NAME));
  await runWithDatabase(storage, SCRATCH_DATABASE_NAME, async (copy) => {
    // A restore makes the same check, so a backup that fails it would be useless.
    await assertIntegrity(copy);
    await copy.runTransaction(async (transaction) => {
      for (const name of OMITTED_TABLE_NAMES) await transaction.execAsync(`DELETE FROM ${name}`);
    });
    // The second copy drops the pages of the deleted rows.
    await copy.writeSnapshot(getSqlitePath(SNAPSHOT_DATABASE_NAME));
  });
}

/** Writes every record and file of `workspace` to one temporary file. */
export async function createBackup(
  storage: StorageServices,
  workspace: Workspace,
  options: TransferOptions = {},
): Promise<BackupFile> {
  await flushWorkspace(workspace);
  await deleteScratchDatabases(storage);
  try {
    await writeBackupSnapshot(storage, workspace.database);
    return await writeArchive(storage, 'backup', SNAPSHOT_DATABASE_NAME, options);
  } finally {
    await deleteScratchDatabases(storage);
  }
}

/** Archives the active slot byte for byte, for a database that this release cannot read. */
export async function createRawCopy(
  storage: StorageServices,
  options: TransferOptions = {},
): Promise<BackupFile> {
  const { activeSlotIndex } = await readSlotState(storage.fileStore);
  return writeArchive(storage, 'rawCopy', getSlotDatabaseName(activeSlotIndex), options);
}
