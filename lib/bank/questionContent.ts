import { hashText } from '@/lib/common/hashText';
import { copyQuestion } from '@/lib/paper/copies';
import {
  getChildQuestions,
  getFilledOptions,
  isQuestionGroup,
  questionSchema,
  type Question,
  type QuestionOption,
} from '@/lib/paper/question';
import { getPlainText, isRichTextEmpty } from '@/lib/richText/traversal';
import type { RichText } from '@/lib/richText/types';

import { detachQuestion, type BankEntry } from './bankEntry';

/** The options, or the two match columns, that the type of a single question prints. */
export function listPrintedColumns(question: Question): QuestionOption[][] {
  if (isQuestionGroup(question)) return [];
  const columns = [
    ...(question.type === 'mcq' ? [question.options] : []),
    ...(question.type === 'match' ? [question.matchLeftItems, question.matchRightItems] : []),
  ];
  return columns.map(getFilledOptions);
}

/** The stems, options and match items that a pupil sees, including those of parts and choices. */
function listPrintedTexts(question: Question): RichText[] {
  return [
    question.stem,
    ...listPrintedColumns(question)
      .flat()
      .map(({ content }) => content),
    ...getChildQuestions(question).flatMap(listPrintedTexts),
  ];
}

export function getQuestionText(question: Question): string {
  return listPrintedTexts(question).map(getPlainText).join('\n');
}

export function hasPrintedContent(question: Question): boolean {
  return !listPrintedTexts(question).every(isRichTextEmpty);
}

/** Serialises `question` with sequential ids and the schema's key order, so copies are equal. */
function serializeContent(question: Question): string {
  let idCount = 0;
  const copy = copyQuestion(detachQuestion(question), () => String(idCount++));
  return JSON.stringify(questionSchema.parse(copy));
}

export function hasSameContent(left: Question, right: Question): boolean {
  // Comparing the stems first avoids serialising most unequal pairs.
  return (
    getPlainText(left.stem) === getPlainText(right.stem) &&
    serializeContent(left) === serializeContent(right)
  );
}

/** A 32-bit hash that is equal for questions with the same content. */
export function calculateContentHash(question: Question): number {
  return hashText(serializeContent(question));
}

/** True when `question` was saved as `entry`, was inserted from it, or has the same content. */
export function isEntryOfQuestion(entry: BankEntry, question: Question): boolean {
  return (
    entry.id === question.id ||
    entry.id === question.bankQuestionId ||
    hasSameContent(entry.question, question)
  );
}
