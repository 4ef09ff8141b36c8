import { DECORATION } from './wording';

export interface QuestionNumber {
  /** `null` for a bare "Q." */
  value: number | null;
  /** `Q` after any word for "question"; otherwise the label with `%` for its number. */
  pattern: string;
  /** The offset of the text after the label. */
  end: number;
}

export const WORD_PATTERN = 'Q';
/** A number with no full stop or bracket, as a scan often leaves it. */
export const UNPUNCTUATED_PATTERN = '%';

const QUESTION_WORD = '(?:Q(?:uestion|ues|ue|n|s)?|Problem|प्रश्न|प्र0?)';
const WORD_NUMBER = new RegExp(
  `^${DECORATION}${QUESTION_WORD}[ .:#–-]{0,3}(?:(?:No|Number|संख्या|सं|क्र)[ .:-]{0,3})?(?:\\((\\d{1,4})\\)|(\\d{1,4})(?!\\d))(?: ?[.):।]+-?| ?[–—-](?!\\d))?`,
  'i',
);
const WORD_ALONE = new RegExp(`^${QUESTION_WORD} ?(?:[.:)]-?|[–-] )(?! ?(?:nos?\\b|E\\.D))`, 'i');
/** What follows the number in "Q1 to Q5 carry…", "Q. 19-20" and "Q1 = 5". */
const REFERENCE_ENDING =
  /^(?:\s*(?:to|and|&|से|और|एवं|,)\s*(?:Q\.? ?)?\d|[–-]Q?\d+\b(?! ?[-+×x*/=का])|\s*=| (?:is|are|carries) )/;
const BARE_NUMBER =
  /^(?:\((\d{1,3})\)|(\d{1,4})(?: ?\.?\)| ?\.(?![\d.])-?|[।•\u20E3]| ?[:–-](?= +[^\d\s][^=]*$)))/;
const UNPUNCTUATED_NUMBER = /^(\d{1,3}),?(?=\s+(?:[A-Z][a-z]|A [a-z]|[\u0900-\u097F]))/;

/** Parses what may be a question's number at the start of `text`. */
export function parseQuestionNumber(text: string): QuestionNumber | null {
  const wordMatch = WORD_NUMBER.exec(text) ?? WORD_ALONE.exec(text);
  const match = wordMatch ?? BARE_NUMBER.exec(text) ?? UNPUNCTUATED_NUMBER.exec(text);
  if (!match) return null;
  const end = match[0].length;
  if (wordMatch && REFERENCE_ENDING.test(text.slice(end))) return null;
  const digits = match[1] ?? match[2];
  return {
    value: digits ? Number(digits) : null,
    pattern: wordMatch ? WORD_PATTERN : match[0].replace(/\d+/, '%').replace(/[ ,]/g, ''),
    end,
  };
}
