import { i18n } from '@/lib/i18n';

/** At four UTF-8 bytes each, this leaves space for a suffix within the 255-byte name limit. */
const MAX_CODE_POINT_COUNT = 60;
/** Characters that file systems reserve or that change the meaning of a file URI. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]^`{}\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

function trimName(name: string): string {
  return name.replace(/^[ .]+|[ .]+$/g, '');
}

/** Makes a file name that Android, iOS and Windows accept. `extension` has no leading dot. */
export function buildFileName(title: string, extension: string): string {
  const safeTitle = trimName(title.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' '));
  const baseName = trimName([...safeTitle].slice(0, MAX_CODE_POINT_COUNT).join(''));
  return `${baseName || i18n.t('untitledFile', { ns: 'preview' })}.${extension}`;
}
