import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { readFileChunks } from '@/lib/common/readFileChunks';
import type { StorageServices } from '@/lib/services';
import { DATA_FILE_SUFFIXES } from '@/lib/services/databaseFiles';
import type { FileStore, StoredFile } from '@/lib/services/fileStore';
import {
  createSlotFileStore,
  getSlotDatabaseName,
  isWorkspaceFilePath,
} from '@/lib/storage/workspaceSlot';

import { BackupError } from './backupError';
import {
  ARCHIVE_DIRECTORY,
  CHECKSUMS_ENTRY_NAME,
  DATABASE_ENTRY_NAME,
  formatChecksumLine,
  MANIFEST_ENTRY_NAME,
  parseManifest,
  type Manifest,
} from './backupFormat';
import { decodeTar, type TarEntry } from './tarStream';
import { trackProgress, type TransferOptions } from './transferProgress';

/** A tar file starts with the name of its first entry. */
const SIGNATURE = `${ARCHIVE_DIRECTORY}${MANIFEST_ENTRY_NAME}\0`;
const MAX_TEXT_ENTRY_BYTES = 32 * 1024 * 1024;
const DATABASE_ENTRY_NAMES = DATA_FILE_SUFFIXES.map((suffix) => DATABASE_ENTRY_NAME + suffix);

async function assertSignature(storage: StorageServices, { uri }: StoredFile): Promise<void> {
  const bytes = await storage.readFileRange(uri, 0, SIGNATURE.length).catch((error: unknown) => {
    throw new BackupError('unreadableFile', String(error));
  });
  if (utf8toStringLoose(bytes) !== SIGNATURE) {
    throw new BackupError('notBackup', `The first entry is not ${MANIFEST_ENTRY_NAME}`);
  }
}

/** Returns the entry's name relative to `ARCHIVE_DIRECTORY`. */
function getEntryName({ header }: TarEntry): string {
  if (header.type !== 'file' || !header.name.startsWith(ARCHIVE_DIRECTORY)) {
    throw new BackupError('unsafeEntry', `"${header.name}" is not a file in ${ARCHIVE_DIRECTORY}`);
  }
  return header.name.slice(ARCHIVE_DIRECTORY.length);
}

/** Holds the entry in a temporary file for the duration of `task`. Returns the entry's MD5. */
async function runWithEntryFile(
  fileStore: FileStore,
  entry: TarEntry,
  task: (uri: string) => Promise<void>,
): Promise<string> {
  const uri = await fileStore.writeTemporaryChunks(getEntryName(entry), entry.chunks);
  try {
    await task(uri);
    return await fileStore.calculateMd5(uri);
  } finally {
    await fileStore.deleteTemporaryFile(uri);
  }
}

async function readTextEntry(
  fileStore: FileStore,
  entry: TarEntry,
): Promise<{ text: string; md5: string }> {
  if (entry.header.size > MAX_TEXT_ENTRY_BYTES) {
    throw new BackupError('altered', `${entry.header.name} has ${entry.header.size} bytes`);
  }
  let text = '';
  const md5 = await runWithEntryFile(fileStore, entry, async (uri) => {
    text = utf8toStringLoose(await fileStore.readBytes(uri));
  });
  return { text, md5 };
}

/** Writes the database or a stored file to the slot. Returns the entry's MD5. */
async function extractContentEntry(
  { databaseFiles, fileStore }: StorageServices,
  slotIndex: number,
  entry: TarEntry,
): Promise<string> {
  const name = getEntryName(entry);
  if (DATABASE_ENTRY_NAMES.includes(name)) {
    const fileName = name.replace(DATABASE_ENTRY_NAME, getSlotDatabaseName(slotIndex));
    return runWithEntryFile(fileStore, entry, (uri) => databaseFiles.importFile(uri, fileName));
  }
  if (!isWorkspaceFilePath(name)) {
    throw new BackupError('unsafeEntry', `"${name}" is not a workspace file path`);
  }
  const uri = await createSlotFileStore(fileStore, slotIndex).writeChunks(name, entry.chunks);
  return fileStore.calculateMd5(uri);
}

/** Unpacks `file` into the empty slot `slotIndex`, and verifies each file as it was written. */
export async function extractBackup(
  storage: StorageServices,
  file: StoredFile,
  slotIndex: number,
  options: TransferOptions,
): Promise<Manifest> {
  await assertSignature(storage, file);
  const chunks = trackProgress(readFileChunks(storage, file), file.sizeBytes, options);
  const checksumLines: string[] = [];
  let manifest: Manifest | undefined;
  let expectedChecksums: string | undefined;

  for await (const entry of decodeTar(chunks)) {
    const name = getEntryName(entry);
    if (name === CHECKSUMS_ENTRY_NAME) {
      expectedChecksums = (await readTextEntry(storage.fileStore, entry)).text;
    } else if (name === MANIFEST_ENTRY_NAME) {
      const { text, md5 } = await readTextEntry(storage.fileStore, entry);
      manifest = parseManifest(text);
      checksumLines.push(formatChecksumLine(md5, name));
    } else {
      const md5 = await extractContentEntry(storage, slotIndex, entry);
      checksumLines.push(formatChecksumLine(md5, name));
    }
  }

  if (!manifest || checksumLines.join('') !== expectedChecksums) {
    throw new BackupError('altered', `The entries do not match ${CHECKSUMS_ENTRY_NAME}`);
  }
  return manifest;
}
