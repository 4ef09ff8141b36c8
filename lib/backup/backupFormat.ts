/** The layout of a backup. See docs/data-formats.md. */
import { z } from 'zod';

import { tryParseJsonColumn } from '@/lib/storage/jsonColumn';

import { BackupError } from './backupError';

export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/x-tar';

/** Prefixes each of the entry names below. */
export const ARCHIVE_DIRECTORY = 'chalkleaf-backup/';
export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const DATABASE_ENTRY_NAME = 'workspace.db';
export const CHECKSUMS_ENTRY_NAME = 'checksums.md5';

const versionSchema = z.object({ formatVersion: z.int().positive() });
const manifestSchema = versionSchema.extend({ createdAt: z.iso.datetime() });

export type Manifest = z.infer<typeof manifestSchema>;

/** Allows for the suffixes and underscores that other apps add to a name. */
export function isBackupFileName(name: string): boolean {
  return /^Chalkleaf.*\.tar$/i.test(name);
}

export function formatManifest(timestamp: number): string {
  const manifest: Manifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: new Date(timestamp).toISOString(),
  };
  return JSON.stringify(manifest);
}

export function parseManifest(json: string): Manifest {
  // A later format may change every other field.
  const formatVersion = tryParseJsonColumn(versionSchema, json)?.formatVersion ?? 0;
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError(
      'newerFormat',
      `formatVersion ${formatVersion} exceeds the supported version ${BACKUP_FORMAT_VERSION}`,
    );
  }
  const manifest = tryParseJsonColumn(manifestSchema, json);
  if (!manifest) throw new BackupError('altered', `${MANIFEST_ENTRY_NAME} is malformed`);
  return manifest;
}

/** One line of the checksum list, in the syntax of `md5sum`. */
export function formatChecksumLine(md5: string, entryName: string): string {
  return `${md5}  ${entryName}\n`;
}
