import { BYTES_PER_MB, MAX_FILE_SIZE_MB } from '@/lib/office/limits';
import type { PickedFile } from '@/lib/services/coreServices';

// JSON, because app.config.ts declares the same types in Android's intent filter.
import READABLE_MIME_TYPES from './mimeTypes.json';
import { ReaderError } from './readerError';

const LEGACY_MIME_TYPES = {
  doc: ['application/msword'],
  xls: ['application/vnd.ms-excel'],
  ppt: ['application/vnd.ms-powerpoint'],
};
const MIME_TYPES = { ...READABLE_MIME_TYPES, ...LEGACY_MIME_TYPES };

/** A format's name is its file extension. */
export type FileFormat = keyof typeof MIME_TYPES;
const FILE_FORMATS = Object.keys(MIME_TYPES) as FileFormat[];

const MAX_PDF_SIZE_MB = 100;
const MAX_TEXT_SIZE_MB = 5;

const SIZE_LIMITS_MB: Partial<Record<FileFormat, number>> = {
  pdf: MAX_PDF_SIZE_MB,
  docx: MAX_FILE_SIZE_MB,
  xlsx: MAX_FILE_SIZE_MB,
  pptx: MAX_FILE_SIZE_MB,
  csv: MAX_TEXT_SIZE_MB,
  tsv: MAX_TEXT_SIZE_MB,
  txt: MAX_TEXT_SIZE_MB,
};

export type FileDescription = Omit<PickedFile, 'uri'>;

export function findFormatByName(name: string): FileFormat | undefined {
  return FILE_FORMATS.find((format) => name.trim().toLowerCase().endsWith(`.${format}`));
}

/** The extension decides first: apps report a CSV file as Excel, or anything as octet-stream. */
export function findFileFormat({ name, mimeType }: FileDescription): FileFormat | undefined {
  const mediaType = mimeType.toLowerCase().replace(/\s*;.*/, '');
  return (
    findFormatByName(name) ?? FILE_FORMATS.find((format) => MIME_TYPES[format].includes(mediaType))
  );
}

/** Replaces a generic MIME type, for which Android would offer no suitable app. */
export function getSpecificMimeType(file: FileDescription): string {
  const format = findFileFormat(file);
  return (format && MIME_TYPES[format][0]) ?? file.mimeType;
}

export function assertReadableSize(format: FileFormat, sizeBytes: number): void {
  const limitMb = SIZE_LIMITS_MB[format];
  if (limitMb === undefined || sizeBytes <= limitMb * BYTES_PER_MB) return;
  throw new ReaderError('tooLarge', `sizeBytes ${sizeBytes} exceeds ${limitMb} MB`, {
    limitMb,
    format: format.toUpperCase(),
  });
}
