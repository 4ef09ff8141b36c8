/** A stored JSON column is malformed or does not match its schema. */
export class UnreadableRecordError extends Error {
  override name = 'UnreadableRecordError';
}

/** The database was written by a later release. */
export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** Edits exist only in memory, so a backup would omit them and a restore would discard them. */
export class UnsavedEditsError extends Error {
  override name = 'UnsavedEditsError';
}

/** Every slot holds a workspace, so another can be added only after one is deleted. */
export class SlotLimitError extends Error {
  override name = 'SlotLimitError';
}

/** Matches SQLite's SQLITE_FULL, Android's ENOSPC and iOS's NSFileWriteOutOfSpaceError. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}

/**
 * Matches SQLITE_IOERR and SQLITE_CANTOPEN. Opening a database on a full disk fails with these,
 * not with SQLITE_FULL, because its write-ahead log and index cannot be created.
 */
const DISK_IO_PATTERN = /disk I\/O error|unable to open database file/i;

export function isDiskIoError(error: unknown): boolean {
  return DISK_IO_PATTERN.test(String(error));
}

/** Matches SQLite's SQLITE_CORRUPT and SQLITE_NOTADB, and the error of `assertIntegrity`. */
const CORRUPT_DATABASE_PATTERN = /disk image is malformed|malformed database|not a database/i;

export function isCorruptDatabaseError(error: unknown): boolean {
  return CORRUPT_DATABASE_PATTERN.test(String(error));
}
