import { i18n } from '@/lib/i18n';

import {
  BYTES_PER_MB,
  MAX_FILE_SIZE_MB,
  MAX_UNPACKED_SIZE_MB,
  MAX_XML_PART_SIZE_MB,
} from './limits';

export type FileFormatErrorCode =
  | 'tooLarge'
  | 'unpackedTooLarge'
  | 'empty'
  | 'passwordProtected'
  | 'legacyFormat'
  | 'truncated'
  | 'corrupt'
  | 'wrongFormat';

/** A file cannot be read. `message` is technical; `describeFileFormatError` is for the screen. */
export class FileFormatError extends Error {
  override name = 'FileFormatError';

  constructor(
    readonly code: FileFormatErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Names the cause and the remedy in a teacher's words. */
export function describeFileFormatError({ code }: Pick<FileFormatError, 'code'>): string {
  return i18n.t(`fileErrors.${code}`, {
    ns: 'docx',
    fileLimit: MAX_FILE_SIZE_MB,
    unpackedLimit: MAX_UNPACKED_SIZE_MB,
    xmlLimit: MAX_XML_PART_SIZE_MB,
  });
}

/** Call it with the size that the picker reports, before reading the file. */
export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new FileFormatError('tooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_SIZE_MB} MB`);
  }
}
