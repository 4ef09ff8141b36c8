/** The labels of questions: "1.", "2)", "Q3", "Question 4:", "प्रश्न 5". */
import { compilePatterns, getFirstCapture } from '@/lib/questionImport/text/patterns';

import { DECORATION } from './wording';

export interface QuestionNumber {
  /** `null` for a bare "Q." */
  value: number | null;
  /** `WORD_PATTERN`, or else the label with `%` for its number. */
  pattern: string;
  /** The offset of the text after the label. */
  end: number;
}

/** Stands for every label that has a word for "question". */
export const WORD_PATTERN = 'Q';
/** A number with no full stop or bracket, as a scan often leaves it. */
export const UNPUNCTUATED_PATTERN = '%';
/** More often an option's label than a question's. */
export const BRACKETED_PATTERN = '(%)';

const QUESTION_WORD = '(?:Q(?:uestion|ues|ue|n|s)?|Problem|प्रश्न|प्र0?)';
const NUMBER_WORD = '(?:No|Number|संख्या|सं|क्र)';
const DIGITS = String.raw`(?:\((\d{1,4})\)|(\d{1,4})(?!\d))`;
const PUNCTUATION = String.raw`(?: ?[.):।]+-?| ?[–—-](?!\d))`;
const WORD_LABEL = compilePatterns(
  [
    `^${DECORATION}${QUESTION_WORD}[ .,:#–-]{0,3}(?:${NUMBER_WORD}[ .:-]{0,3})?${DIGITS}${PUNCTUATION}?`,
    String.raw`^${QUESTION_WORD} ?(?:[.:)]-?|[–-] )(?! ?(?:nos?\b|E\.D))`, // "Q." but not "Q.E.D."
  ],
  'i',
);
/** What follows a word label that is part of a sentence. */
const REFERENCE_ENDING = compilePatterns([
  /^\s*(?:to|and|&|से|और|एवं|,)\s*(?:Q\.? ?)?\d/, // Q1 to Q5
  /^[–-]Q?\d+\b(?! ?[-+×x*/=का])/, // Q. 19-20
  /^\s*=/, // Q1 = 5 μC
  /^ (?:is|are|carries) /,
]);
const BARE_LABEL = compilePatterns([
  /^\((\d{1,3})\)/,
  /^(\d{1,4}) ?\.?\)/,
  /^(\d{1,4}) ?\.(?![\d.])-?/, // "2." but not "2.5 kg"
  /^(\d{1,4})[।•\u20E3]/, // U+20E3 makes a keycap emoji
  /^(\d{1,4}) ?[:–-](?= +[^\d\s][^=]*$)/, // "2 - Why?" but not "2 - x = 0"
  /^(\d{1,3}),?(?=\s+(?:[A-Z][a-z]|A [a-z]|[\u0900-\u097F]))/, // 2 Why?
]);

/** Parses what may be a question's number at the start of `text`. */
export function parseQuestionNumber(text: string): QuestionNumber | null {
  const wordMatch = WORD_LABEL.exec(text);
  const match = wordMatch ?? BARE_LABEL.exec(text);
  if (!match) return null;
  const [label] = match;
  if (wordMatch && REFERENCE_ENDING.test(text.slice(label.length))) return null;
  const digits = getFirstCapture(match);
  return {
    value: digits ? Number(digits) : null,
    pattern: wordMatch ? WORD_PATTERN : label.replace(digits, '%').replace(/[ ,]/g, ''),
    end: label.length,
  };
}

/** Ignores a number without punctuation, which may as well start a sentence. */
export function parsePunctuatedNumber(text: string): QuestionNumber | null {
  const number = parseQuestionNumber(text);
  return number?.pattern === UNPUNCTUATED_PATTERN ? null : number;
}
