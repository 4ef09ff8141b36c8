import { isRichTextEmpty } from '@/lib/richText/traversal';

import { MAX_QUESTION_MARKS } from './marks';
import {
  getChildQuestions,
  getFilledOptions,
  type Question,
  type QuestionOption,
} from './question';

/** The least number of MCQ options, and of items in each match list. */
export const MIN_ITEM_COUNT = 2;

export type QuestionErrorCode =
  'emptyStem' | 'invalidMarks' | 'tooFewOptions' | 'unknownAnswer' | 'tooFewMatchItems';

export interface QuestionError {
  /** The question, part or alternative that has the error. */
  questionId: string;
  code: QuestionErrorCode;
}

export function areMarksValid(marks: number): boolean {
  return marks > 0 && marks <= MAX_QUESTION_MARKS;
}

function hasTooFewItems(items: QuestionOption[]): boolean {
  return getFilledOptions(items).length < MIN_ITEM_COUNT;
}

function hasUnknownAnswer({ options, correctOptionId }: Question): boolean {
  return (
    correctOptionId !== null && !getFilledOptions(options).some(({ id }) => id === correctOptionId)
  );
}

function findErrorCodes(question: Question): QuestionErrorCode[] {
  const { type, options, matchLeftItems, matchRightItems } = question;
  const codes: QuestionErrorCode[] = [];
  if (isRichTextEmpty(question.stem)) codes.push('emptyStem');
  if (!areMarksValid(question.marks)) codes.push('invalidMarks');
  if (type === 'mcq' && hasTooFewItems(options)) codes.push('tooFewOptions');
  if (type === 'mcq' && hasUnknownAnswer(question)) codes.push('unknownAnswer');
  if (type === 'match' && [matchLeftItems, matchRightItems].some(hasTooFewItems))
    codes.push('tooFewMatchItems');
  return codes;
}

/** Lists the errors of `question`, or of its parts and alternatives when it is a group. */
export function validateQuestion(question: Question): QuestionError[] {
  const children = getChildQuestions(question);
  if (children.length > 0) return children.flatMap(validateQuestion);
  return findErrorCodes(question).map((code) => ({ questionId: question.id, code }));
}

export function isQuestionComplete(question: Question): boolean {
  return validateQuestion(question).length === 0;
}
