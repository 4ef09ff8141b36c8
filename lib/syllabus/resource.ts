import { i18n } from '@/lib/i18n';
import { BYTES_PER_MB } from '@/lib/office/limits';

const BYTES_PER_KB = 1024;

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
  return sizeBytes < BYTES_PER_MB
    ? i18n.t('syllabus:files.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KB) })
    : i18n.t('syllabus:files.megabytes', { size: (sizeBytes / BYTES_PER_MB).toFixed(1) });
}
