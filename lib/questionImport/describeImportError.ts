import { i18n } from '@/lib/i18n';
import { describeReaderError } from '@/lib/reader/readerError';
import { isStorageFullError } from '@/lib/storage/errors';

import { MAX_QUESTION_COUNT, QuestionImportError } from './limits';

/** Names the cause in a teacher's words. */
export function describeImportError(error: unknown): string {
  if (error instanceof QuestionImportError)
    return i18n.t(`questionImport:errors.${error.code}`, {
      limit: MAX_QUESTION_COUNT.toLocaleString(),
    });
  return isStorageFullError(error) ? i18n.t('errors.storageFull') : describeReaderError(error);
}
