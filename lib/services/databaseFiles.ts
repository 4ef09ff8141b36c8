import type { StoredFile } from './fileStore';

/** The database of a new installation. */
export const DEFAULT_DATABASE_NAME = 'chalkleaf.db';

/** Appended to a database's name, these give the files that hold its committed data. */
export const DATA_FILE_SUFFIXES = ['', '-wal'];

/** Appended to a database's name, these give every file that SQLite may create for it. */
export const ALL_FILE_SUFFIXES = [...DATA_FILE_SUFFIXES, '-shm', '-journal'];

/** The directory that holds the SQLite databases. */
export interface DatabaseFiles {
  /** The path that SQLite itself uses, as in `VACUUM INTO`. */
  getSqlitePath(databaseName: string): string;
  /** The database file, then its write-ahead log if it has one. */
  listDataFiles(databaseName: string): Promise<StoredFile[]>;
  importFile(sourceUri: string, fileName: string): Promise<void>;
  /** The database must be closed. Does nothing when it is missing. */
  deleteDatabase(databaseName: string): Promise<void>;
}
