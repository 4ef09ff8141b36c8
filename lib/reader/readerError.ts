import { i18n } from '@/lib/i18n';
import { describeFileFormatError, FileFormatError } from '@/lib/office/fileFormatError';

export type ReaderErrorCode =
  'missing' | 'tooLarge' | 'notUnicode' | 'unclosedQuote' | 'sheetTooLarge';

/** The reader's own causes, beside those of `FileFormatError`. `values` fill the screen's text. */
export class ReaderError extends Error {
  override name = 'ReaderError';

  constructor(
    readonly code: ReaderErrorCode,
    message: string,
    readonly values: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

/** Names the cause, where it is known, in a teacher's words. */
export function describeReaderError(error: unknown): string {
  if (error instanceof FileFormatError) return describeFileFormatError(error);
  if (error instanceof ReaderError) return i18n.t(`reader:errors.${error.code}`, error.values);
  return i18n.t('reader:errors.unknown');
}
