import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { StorageServices } from '@/lib/services';
import {
  ALL_FILE_SUFFIXES,
  DATA_FILE_SUFFIXES,
  DEFAULT_DATABASE_NAME,
  type DatabaseFiles,
} from '@/lib/services/databaseFiles';
import type { FileStore, StoredFile } from '@/lib/services/fileStore';
import type { SqliteConnection } from '@/lib/storage/database';

import { openNodeSqliteConnection } from './nodeSqlite';

export function describeNodeFile(filePath: string): StoredFile {
  return {
    name: path.basename(filePath),
    uri: pathToFileURL(filePath).href,
    sizeBytes: fs.statSync(filePath).size,
  };
}

function preparePath(directory: string, relativePath: string): string {
  const filePath = path.join(directory, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

function listFilePaths(directory: string): string[] {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(directory, entry.name));
}

function deletePath(targetPath: string): void {
  fs.rmSync(targetPath, { recursive: true, force: true });
}

async function writeChunks(filePath: string, chunks: AsyncIterable<Uint8Array>): Promise<string> {
  fs.writeFileSync(filePath, '');
  try {
    for await (const chunk of chunks) fs.appendFileSync(filePath, chunk);
    return pathToFileURL(filePath).href;
  } catch (error) {
    deletePath(filePath);
    throw error;
  }
}

async function readFileRange(
  uri: string,
  startOffset: number,
  endOffset: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(endOffset - startOffset);
  const descriptor = fs.openSync(fileURLToPath(uri), 'r');
  try {
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, bytes.length, startOffset));
  } finally {
    fs.closeSync(descriptor);
  }
}

async function calculateMd5(uri: string): Promise<string> {
  const hash = createHash('md5');
  const buffer = new Uint8Array(65_536);
  const descriptor = fs.openSync(fileURLToPath(uri), 'r');
  let byteCount: number;
  while ((byteCount = fs.readSync(descriptor, buffer)) > 0) {
    hash.update(buffer.subarray(0, byteCount));
  }
  fs.closeSync(descriptor);
  return hash.digest('hex');
}

function createFileStore(documentDirectory: string, cacheDirectory: string): FileStore {
  return {
    async resolveUri(relativePath) {
      const filePath = path.join(documentDirectory, relativePath);
      return fs.existsSync(filePath) ? pathToFileURL(filePath).href : null;
    },
    readBytes: async (uri) => new Uint8Array(fs.readFileSync(fileURLToPath(uri))),
    calculateMd5,
    listFiles: async (relativePath) =>
      listFilePaths(path.join(documentDirectory, relativePath)).map(describeNodeFile),
    writeBytes: async (relativePath, bytes) =>
      fs.writeFileSync(preparePath(documentDirectory, relativePath), bytes),
    writeChunks: (relativePath, chunks) =>
      writeChunks(preparePath(documentDirectory, relativePath), chunks),
    copyFile: async (sourceUri, relativePath) =>
      fs.copyFileSync(fileURLToPath(sourceUri), preparePath(documentDirectory, relativePath)),
    deleteFile: async (relativePath) => deletePath(path.join(documentDirectory, relativePath)),
    deleteDirectory: async (relativePath) => deletePath(path.join(documentDirectory, relativePath)),
    async writeTemporaryFile(fileName, bytes) {
      const filePath = preparePath(cacheDirectory, fileName);
      fs.writeFileSync(filePath, bytes);
      return pathToFileURL(filePath).href;
    },
    writeTemporaryChunks: (fileName, chunks) =>
      writeChunks(preparePath(cacheDirectory, fileName), chunks),
    async deleteTemporaryFile(uri) {
      if (path.dirname(fileURLToPath(uri)) === cacheDirectory) deletePath(fileURLToPath(uri));
    },
    deleteTemporaryFilesBefore: async (timestamp) =>
      listFilePaths(cacheDirectory)
        .filter((filePath) => fs.statSync(filePath).mtimeMs < timestamp)
        .forEach(deletePath),
  };
}

function createDatabaseFiles(directory: string): DatabaseFiles {
  return {
    getSqlitePath: (databaseName) => preparePath(directory, databaseName),
    listDataFiles: async (databaseName) =>
      DATA_FILE_SUFFIXES.map((suffix) => path.join(directory, databaseName + suffix))
        .filter((filePath) => fs.existsSync(filePath))
        .map(describeNodeFile),
    importFile: async (sourceUri, fileName) =>
      fs.copyFileSync(fileURLToPath(sourceUri), preparePath(directory, fileName)),
    deleteDatabase: async (databaseName) =>
      ALL_FILE_SUFFIXES.forEach((suffix) =>
        deletePath(path.join(directory, databaseName + suffix)),
      ),
  };
}

async function openFileConnection(sqlitePath: string): Promise<SqliteConnection> {
  // node-sqlite3-wasm locks with a directory, which a killed process leaves behind.
  deletePath(`${sqlitePath}.lock`);
  const connection = openNodeSqliteConnection(sqlitePath);
  // It has no shared memory, so it supports the write-ahead log only in this mode.
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return connection;
}

/** The app's storage on real files under `rootDirectory`, laid out as on a phone. */
export function createNodeStorage(rootDirectory: string): StorageServices {
  const documentDirectory = path.join(rootDirectory, 'documents');
  const databaseFiles = createDatabaseFiles(path.join(documentDirectory, 'SQLite'));
  return {
    openSqliteConnection: (databaseName = DEFAULT_DATABASE_NAME) =>
      openFileConnection(databaseFiles.getSqlitePath(databaseName)),
    databaseFiles,
    fileStore: createFileStore(documentDirectory, path.join(rootDirectory, 'cache')),
    readFileRange,
    getCurrentTime: Date.now,
  };
}
