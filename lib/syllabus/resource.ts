import { i18n } from '@/lib/i18n';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A file that was copied into app storage. */
export interface Resource {
  id: string;
  name: string;
  /** A path in the file store. */
  filePath: string;
  mimeType: string;
  sizeBytes: number;
  addedAt: number;
}

/** Takes only the extension from `fileName`, which other apps need to recognise the file. */
export function buildResourcePath(resourceId: string, fileName: string): string {
  const extension = /\.[a-z0-9]{1,8}$/.exec(fileName.toLowerCase())?.[0] ?? '';
  return `resources/${resourceId}${extension}`;
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? i18n.t('syllabus:files.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
    : i18n.t('syllabus:files.megabytes', { size: (sizeBytes / BYTES_PER_MEGABYTE).toFixed(1) });
}
