import { isRichTextEmpty } from '@/lib/richText/traversal';

import { MAX_QUESTION_MARKS } from './marks';
import { getChildQuestions, type Question, type QuestionOption } from './question';

/** The least number of MCQ options, and of items in each match list. */
export const MIN_ITEM_COUNT = 2;

export type QuestionErrorCode =
  | 'emptyStem'
  | 'invalidMarks'
  | 'tooFewOptions'
  | 'tooFewMatchItems'
  | 'emptyItem'
  | 'unknownAnswer';

export interface QuestionError {
  /** The question, part or alternative that has the error. */
  questionId: string;
  code: QuestionErrorCode;
  /** The option or match item of an `emptyItem` error. */
  itemId?: string;
}

type FieldError = Omit<QuestionError, 'questionId'>;

export function areMarksValid(marks: number): boolean {
  return marks > 0 && marks <= MAX_QUESTION_MARKS;
}

function validateItemLists(lists: QuestionOption[][], tooFewCode: QuestionErrorCode): FieldError[] {
  const emptyItems = lists.flat().filter((item) => isRichTextEmpty(item.content));
  const hasTooFewItems = lists.some(
    (items) => items.filter((item) => !emptyItems.includes(item)).length < MIN_ITEM_COUNT,
  );
  return hasTooFewItems
    ? [{ code: tooFewCode }]
    : emptyItems.map((item) => ({ code: 'emptyItem', itemId: item.id }));
}

function validateFields(question: Question): FieldError[] {
  const { type, options, correctOptionId, matchLeftItems, matchRightItems } = question;
  const errors: FieldError[] = [];
  if (isRichTextEmpty(question.stem)) errors.push({ code: 'emptyStem' });
  if (!areMarksValid(question.marks)) errors.push({ code: 'invalidMarks' });
  if (type === 'mcq') {
    errors.push(...validateItemLists([options], 'tooFewOptions'));
    if (correctOptionId !== null && !options.some((option) => option.id === correctOptionId))
      errors.push({ code: 'unknownAnswer' });
  }
  if (type === 'match')
    errors.push(...validateItemLists([matchLeftItems, matchRightItems], 'tooFewMatchItems'));
  return errors;
}

/** Lists the errors of `question`, or of its parts and alternatives when it is a group. */
export function validateQuestion(question: Question): QuestionError[] {
  const children = getChildQuestions(question);
  if (children.length > 0) return children.flatMap(validateQuestion);
  return validateFields(question).map((error) => ({ ...error, questionId: question.id }));
}

export function isQuestionComplete(question: Question): boolean {
  return validateQuestion(question).length === 0;
}
