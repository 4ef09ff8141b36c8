import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import {
  ALL_FILE_SUFFIXES,
  DATA_FILE_SUFFIXES,
  type DatabaseFiles,
} from '@/lib/services/databaseFiles';

import { describeFile } from './fileStore';

/** `defaultDatabaseDirectory` is a path, not a URI, on both platforms. */
function getFile(fileName: string): File {
  return new File(`file://${defaultDatabaseDirectory}`, fileName);
}

function findFiles(databaseName: string, suffixes: string[]): File[] {
  return suffixes.map((suffix) => getFile(databaseName + suffix)).filter((file) => file.exists);
}

export const deviceDatabaseFiles: DatabaseFiles = {
  getSqlitePath: (databaseName) => `${defaultDatabaseDirectory}/${databaseName}`,
  listDataFiles: async (databaseName) =>
    findFiles(databaseName, DATA_FILE_SUFFIXES).map(describeFile),
  importFile: async (sourceUri, fileName) =>
    new File(sourceUri).copy(getFile(fileName), { overwrite: true }),
  // expo-sqlite's `deleteDatabaseAsync` rejects for a missing database.
  deleteDatabase: async (databaseName) =>
    findFiles(databaseName, ALL_FILE_SUFFIXES).forEach((file) => file.delete()),
};
