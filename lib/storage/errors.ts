/** A stored JSON column is malformed or does not match its schema. */
export class UnreadableRecordError extends Error {
  override name = 'UnreadableRecordError';
}

/** The database was written by a later release. */
export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** Matches SQLite's SQLITE_FULL, Android's ENOSPC and iOS's NSFileWriteOutOfSpaceError. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}
