import type { DatabaseReader, Transaction } from './database';
import { upsertRow } from './upsertRow';

/** The reader's own copy of a file, since another app's URI is readable only for a while. */
export interface RecentFile {
  id: string;
  name: string;
  /** A path in the file store. */
  filePath: string;
  mimeType: string;
  sizeBytes: number;
  openedAt: number;
}

/** Newest first. */
export function listRecentFiles(reader: DatabaseReader): Promise<RecentFile[]> {
  return reader.getAllAsync<RecentFile>(
    `SELECT id, name, file_path AS filePath, mime_type AS mimeType, size_bytes AS sizeBytes,
       opened_at AS openedAt
     FROM recent_files ORDER BY opened_at DESC, rowid DESC`,
    [],
  );
}

export async function writeRecentFile(transaction: Transaction, file: RecentFile): Promise<void> {
  await upsertRow(transaction, 'recent_files', {
    id: file.id,
    name: file.name,
    file_path: file.filePath,
    mime_type: file.mimeType,
    size_bytes: file.sizeBytes,
    opened_at: file.openedAt,
  });
}

export async function deleteRecentFile(transaction: Transaction, fileId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM recent_files WHERE id = ?', [fileId]);
}

export async function markRecentFileOpened(
  transaction: Transaction,
  fileId: string,
  openedAt: number,
): Promise<void> {
  await transaction.runAsync('UPDATE recent_files SET opened_at = ? WHERE id = ?', [
    openedAt,
    fileId,
  ]);
}
