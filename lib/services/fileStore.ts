/**
 * The app's private files. A `path` is relative to the document directory, which iOS moves on
 * update, so records store paths and never URIs. Writes create missing directories.
 */
export interface FileStore {
  /** Returns a URI for this run of the app, or `null` when the file is missing. */
  resolveUri(path: string): Promise<string | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Writes a file for export to the cache and returns its URI. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
}
