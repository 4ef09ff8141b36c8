export const MAX_QUESTION_COUNT = 2000;
export const MAX_TEXT_LENGTH = 1_000_000;
const MAX_LINE_COUNT = 40_000;
const MAX_LINE_LENGTH = 50_000;

export type QuestionImportErrorCode =
  'tooManyQuestions' | 'textTooLong' | 'noText' | 'pdf' | 'legacy' | 'unsupported';

export class QuestionImportError extends Error {
  override name = 'QuestionImportError';

  constructor(
    readonly code: QuestionImportErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function assertQuestionCount(questionCount: number): void {
  if (questionCount <= MAX_QUESTION_COUNT) return;
  throw new QuestionImportError(
    'tooManyQuestions',
    `questionCount ${questionCount} exceeds ${MAX_QUESTION_COUNT}`,
  );
}

export function assertTextSize(text: string): void {
  const lines = text.slice(0, MAX_TEXT_LENGTH).split(/[\r\n]+/);
  const isWithinLimits =
    text.length <= MAX_TEXT_LENGTH &&
    lines.length <= MAX_LINE_COUNT &&
    lines.every((line) => line.length <= MAX_LINE_LENGTH);
  if (isWithinLimits) return;
  throw new QuestionImportError(
    'textTooLong',
    `text of ${text.length} characters exceeds a length or line limit`,
  );
}
