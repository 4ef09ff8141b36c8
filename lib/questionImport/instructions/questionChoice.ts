/** Reads the choice within one section: "Question 1 is compulsory. Attempt any 4 of the rest". */
import { parseAttemptCount } from '@/lib/questionImport/labels/attemptCount';
import { COUNT, parseCount } from '@/lib/questionImport/labels/counts';
import { getFirstCapture, joinPatterns } from '@/lib/questionImport/text/patterns';

import { QUESTION_REFERENCE, splitSentences } from './references';

export interface Choice {
  /** The count of leading questions that the choice does not cover. */
  compulsoryCount: number;
  /** How many of the other questions are attempted. */
  attemptCount: number;
}

/** Captures the first number, and any word that joins it to a last number. */
const NAMED_QUESTIONS = joinPatterns([
  String.raw`${QUESTION_REFERENCE}(\d+)(?: ?(and|&|और|एवं|to|से|[–-]) ?(?:${QUESTION_REFERENCE})?(\d+))?`,
  /first question|(?:पहला|प्रथम) प्रश्न/,
]);
const COMPULSORY_QUESTIONS = new RegExp(
  String.raw`${NAMED_QUESTIONS},? (?:\(?(?:which )?(?:is |are )?(?:compulsory|अनिवार्य)|and any )`,
  'i',
);
const RANGE_WORD = /to|से|[–-]/i;
const QUESTION_COUNT = new RegExp(
  String.raw`(?:\b(?:any|attempt|answer|solve)|किन्हीं|किन्ही|कोई|कुल) (${COUNT})(?!\w)`,
  'i',
);
const EXCLUDES_COMPULSORY = /remaining|\brest\b|\bother|\bmore\b|(?:from|of) Q\S* ?\d|शेष|अन्य/i;
const INCLUDES_COMPULSORY = /in all|in total|including|कुल .* उत्तर|सहित/i;

function findQuestionCount(text: string, sentencePattern: RegExp): number | null {
  const sentences = splitSentences(text).filter((sentence) => sentencePattern.test(sentence));
  return parseCount(getFirstCapture(QUESTION_COUNT.exec(sentences.join('\n'))));
}

export function namesCompulsoryQuestions(text: string): boolean {
  return COMPULSORY_QUESTIONS.test(text);
}

/**
 * Reads the choice that `text` offers among questions numbered from `firstNumber`. Returns `null`
 * when the compulsory ones do not come first, or when the count may or may not include them.
 */
export function parseChoice(text: string, firstNumber = 1): Choice | null {
  const compulsory = COMPULSORY_QUESTIONS.exec(text);
  if (!compulsory) {
    const attemptCount = parseAttemptCount(text);
    return attemptCount ? { compulsoryCount: 0, attemptCount } : null;
  }
  const [, first = '1', connective = '', last = first] = compulsory;
  const compulsoryCount = Number(last) - Number(first) + 1;
  const isConsecutive =
    compulsoryCount > 0 && (compulsoryCount <= 2 || RANGE_WORD.test(connective));
  if (Number(first) !== firstNumber || !isConsecutive) return null;

  const totalCount = findQuestionCount(text, INCLUDES_COMPULSORY);
  const attemptCount = totalCount
    ? totalCount - compulsoryCount
    : (findQuestionCount(text, EXCLUDES_COMPULSORY) ?? 0);
  return attemptCount > 0 ? { compulsoryCount, attemptCount } : null;
}
