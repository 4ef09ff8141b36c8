export interface StoredFile {
  name: string;
  uri: string;
  sizeBytes: number;
}

/**
 * The app's private files. A `path` is relative to the document directory, which iOS moves on
 * update, so records store paths and never URIs. Writes create missing directories.
 */
export interface FileStore {
  /** Returns a URI for this run of the app, or `null` when the file is missing. */
  resolveUri(path: string): Promise<string | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** In lowercase hexadecimal. */
  calculateMd5(uri: string): Promise<string>;
  /** Omits subdirectories. Empty when the directory is missing. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Holds one chunk in memory at a time. Returns the file's URI. */
  writeChunks(path: string, chunks: AsyncIterable<Uint8Array>): Promise<string>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory is missing. */
  deleteDirectory(directoryPath: string): Promise<void>;
  /** Writes a file for export to the cache and returns its URI. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Like `writeChunks`, in the cache. A failed write leaves no file. */
  writeTemporaryChunks(fileName: string, chunks: AsyncIterable<Uint8Array>): Promise<string>;
  /** Does nothing unless `uri` is a file in the cache. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes the exports and the picker and camera copies last modified before `timestamp`. */
  deleteTemporaryFilesBefore(timestamp: number): Promise<void>;
}
