/** The labels of answers and worked solutions: "Ans:", "Correct option -", "उत्तर:", "Solution:". */
import type { Line } from '@/lib/questionImport/text/line';
import { joinPatterns } from '@/lib/questionImport/text/patterns';

import { isOptionLetter, ITEM_SYMBOL } from './itemLabel';
import { DECORATION } from './wording';

export interface Answer {
  /** Without the label. */
  lines: Line[];
  /** True for a worked solution or an explanation. */
  isSolution: boolean;
}

export interface AnswerLabel {
  start: number;
  end: number;
  isSolution: boolean;
  /** True when a bracket opens before the label, as in "[Ans: b]". */
  isBracketed: boolean;
}

const SOLUTION_WORD = 'solution|soln?|explanation|expl?|rationale|हल|व्याख्या|स्पष्टीकरण|समाधान';
const LABEL_WORD = joinPatterns([
  /(?:(?:correct|right|final|model|sample|expected|suggested) )?ans(?:wers?)?(?: key)?/,
  /(?:correct|right) (?:option|choice)/,
  /(?:सही )?उत्तर|सही विकल्प/,
  SOLUTION_WORD,
]);
/** A single option's label needs no punctuation before it: "Answer (b)", "Ans B". */
const BEFORE_OPTION = String.raw`(?= ?\((?:${ITEM_SYMBOL})\)(?! (?:and|or) )| [a-eकखगघ]\.?$)`;
const PUNCTUATION = joinPatterns([
  /\.? ?(?:[:：]-(?!\d)|=>|->|👉|[:：=→⇒➡➤–—])(?: [-–] )?/, // The minus sign of "Ans:-9" is not taken
  /\.? ?-(?!पूर्व|पश्चिम|दक्षिण|पुस्तिका|book|sheet|script|gel)/, // Not the hyphen of "answer-book"
]);

const LEADING_FORMS = joinPatterns([
  /(?:(?:so|hence|thus|therefore),? )?(?:the )?(?:correct |right )?(?:answer|option) is:?(?<!^option is)/,
  /(?:view|show) answer$/,
  String.raw`${LABEL_WORD}(?:\.(?=\d)| )?\d{1,3} ?(?:[.)](?= \S)|:(?!\d))`, // Ans 4:
  `${LABEL_WORD}(?:${PUNCTUATION}|[.)]|$|${BEFORE_OPTION})`,
  /(?:key|correct) ?:/,
  /ans(?= )/,
  /उ[0.]/,
]);
const LEADING_LABEL = new RegExp(`^${DECORATION}[[(]?${LEADING_FORMS}`, 'i');

const AFTER_SENTENCE = String.raw`(?<=(?:[?।]|(?:[a-z]{3}|_)\.)\s{1,9})`;
const INLINE_FORMS = joinPatterns([
  String.raw`${LABEL_WORD}\.? ?(?::-(?!\d)|[:：])`,
  String.raw`ans(?:${PUNCTUATION}|\.|${BEFORE_OPTION})`,
  `${AFTER_SENTENCE}${LABEL_WORD} ?[–—→-](?= )`, // Why? Answer - Heat
  String.raw`${AFTER_SENTENCE}(?:answer|soln?)\.(?= [^[(\d])`, // Why? Sol. Heat
  String.raw`(?:answer|उत्तर) ?[–=-](?= ?\(?(?:${ITEM_SYMBOL})\)?$)`, // (d) Mars Answer = b
]);
const INLINE_LABEL = new RegExp(
  String.raw`(?<=[\s?.।])(?:[–—-] )?${DECORATION}[[(]?${INLINE_FORMS}`,
  'gi',
);
/** A quick test that spares most lines the search for `INLINE_LABEL`. */
const LABEL_FRAGMENT = /ans|sol|exp|correct|right|rationale|उत्तर|हल|व्याख्या|स्पष्टी|समाधान|सही/i;

/** How much of the text before an inline label is examined. */
const CONTEXT_LENGTH = 16;
/** Before a label, these make it part of a sentence: "Choose the correct answer: …". */
const DETERMINER =
  /(?:\b(?:the|your|its|their|this|each|one|best|suitable|appropriate|following|short|long|with|and)|का|के|में)\s*$/i;
const SENTENCE_BREAK = /(?:[.?!।)\]_\d\uFFFC]\s*|\t| {2})$/;
/** A bracket or the abbreviation, which no sentence has. */
const UNAMBIGUOUS_LABEL = /[[(]|\bans\b/i;
/** Lower case, or हल, which also means "solve". */
const ORDINARY_WORD = /^(?:[a-z]|हल)/;
const SOLUTION_LABEL = new RegExp(SOLUTION_WORD, 'i');

function convertMatch({ 0: label, index }: RegExpExecArray): AnswerLabel {
  return {
    start: index,
    end: index + label.length,
    isSolution: SOLUTION_LABEL.test(label),
    isBracketed: /[[(]/.test(label),
  };
}

/** True for the second line of "Justify your⏎answer." and "Choose the⏎correct answer:". */
function finishesSentence({ 0: label, input }: RegExpExecArray, previousText: string): boolean {
  const isLowerCaseWord = /^(?:answer|solution|explanation|correct|the)/.test(label);
  if (!isLowerCaseWord || isOptionLetter(input.slice(label.length))) return false;
  const endsLikeSentence = /[a-z]\.?$/.test(label);
  const lastWord = /[a-z]{3} (\w+)$/.exec(previousText)?.[1] ?? '';
  return endsLikeSentence ? lastWord !== '' : ['the', 'your', 'correct'].includes(lastWord);
}

/** Parses the label at the start of `text`. `previousText` is the line above. */
export function parseAnswerLabel(text: string, previousText = ''): AnswerLabel | null {
  const match = LEADING_LABEL.exec(text);
  return match && !finishesSentence(match, previousText) ? convertMatch(match) : null;
}

function isInlineLabel({ 0: label, index, input }: RegExpExecArray): boolean {
  const precedingText = input.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  if (UNAMBIGUOUS_LABEL.test(label) || SENTENCE_BREAK.test(precedingText)) return true;
  if (isOptionLetter(input.slice(index + label.length))) return true;
  return !DETERMINER.test(precedingText) && !ORDINARY_WORD.test(label);
}

/** Finds the labels that follow other text on a line. */
export function findInlineAnswerLabels(text: string): AnswerLabel[] {
  if (!LABEL_FRAGMENT.test(text)) return [];
  return [...text.matchAll(INLINE_LABEL)].filter(isInlineLabel).map(convertMatch);
}
