/** The labels of answers and worked solutions: "Ans:", "Correct option -", "उत्तर:", "Solution:". */
import { ITEM_SYMBOL } from './itemLabel';
import { DECORATION } from './wording';
import type { Line } from '../text/line';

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
const ANSWER_WORD =
  '(?:(?:correct|right|final|model|sample|expected|suggested) )?ans(?:wers?)?(?: key)?|(?:correct|right) (?:option|choice)|(?:सही )?उत्तर|सही विकल्प';
const WORD = `(?:${ANSWER_WORD}|${SOLUTION_WORD})`;
const LONE_ITEM = `(?= ?\\((?:${ITEM_SYMBOL})\\)(?! (?:and|or) )| (?:[a-eA-E]|[कखगघ])\\.?$)`;
const PUNCTUATION =
  '(?:\\.? ?(?:[:：]-(?!\\d)|=>|->|[:：=→–—])(?: [-–] )?|\\.? ?-(?!पूर्व|पश्चिम|दक्षिण|gel))';

const ANSWER_HINT =
  /ans|sol|exp|correct|right|rationale|key|उत्तर|उ[0.]|हल|व्याख्या|स्पष्टी|समाधान|सही/i;
const LEADING_LABEL = new RegExp(
  `^${DECORATION}[[(]?(?:${[
    '(?:(?:so|hence|thus|therefore),? )?(?:the )?(?:correct |right )?(?:answer|option) is:?(?<!^option is)',
    '(?:view|show) answer$',
    `${WORD}(?:\\.(?=\\d)| )?\\d{1,3} ?(?:[.)](?= \\S)|:(?!\\d))`,
    `${WORD}(?:${PUNCTUATION}|[.)]|$|${LONE_ITEM})`,
    '(?:key|correct) ?:',
    'ans(?= )',
    'उ[0.]',
  ].join('|')})`,
  'i',
);
/** "Answer - …" and "Sol. …" are labels only after a complete sentence. */
const LABEL_AFTER_SENTENCE = `(?<=(?:[?।]|(?:[a-z]{3}|_)\\.)\\s{1,9})(?:${WORD} ?[–—→-](?= )|(?:answer|soln?)\\.(?= [^[(\\d]))`;
const INLINE_LABEL = new RegExp(
  `(?<=[\\s?.।])(?:[–—-] )?${DECORATION}[[(]?(?:${WORD}\\.? ?(?::-(?!\\d)|[:：])|ans(?:${PUNCTUATION}|\\.|${LONE_ITEM})|${LABEL_AFTER_SENTENCE}|(?:answer|उत्तर) ?[–=-](?= ?\\(?(?:${ITEM_SYMBOL})\\)?$))`,
  'gi',
);
/** Before a label, these make it part of a sentence: "Choose the correct answer: …". */
const DETERMINER =
  /(?:\b(?:the|your|its|their|this|each|one|best|suitable|appropriate|following|short|long|with|and)|का|के|में)\s*$/i;
const SENTENCE_BREAK = /(?:[.?!।)\]_\d\uFFFC]\s*|\t| {2})$/;
const LONE_LETTER = /^ ?\(?[a-eकखगघ]\)?\.?$/i;
const SOLUTION_LABEL = new RegExp(SOLUTION_WORD, 'i');

function convertMatch({ 0: label, index }: RegExpExecArray): AnswerLabel {
  return {
    start: index,
    end: index + label.length,
    isSolution: SOLUTION_LABEL.test(label),
    isBracketed: /[[(]/.test(label),
  };
}

/** `previousText` is the line above, whose sentence a wrapped "answer." may finish. */
export function parseAnswerLabel(text: string, previousText = ''): AnswerLabel | null {
  const match = LEADING_LABEL.exec(text);
  if (!match) return null;
  const isPlainWord =
    /^(?:answer|solution|explanation|correct|the)/.test(text) &&
    !LONE_LETTER.test(text.slice(match[0].length));
  const unfinishedSentence = /[a-z]\.?$/.test(match[0])
    ? /[a-z]{3} \w+$/
    : /[a-z]{3} (?:the|your|correct)$/;
  return isPlainWord && unfinishedSentence.test(previousText) ? null : convertMatch(match);
}

function isInlineLabel({ 0: label, index, input }: RegExpExecArray): boolean {
  const precedingText = input.slice(Math.max(0, index - 16), index);
  if (/[[(]|\bans\b/i.test(label) || SENTENCE_BREAK.test(precedingText)) return true;
  if (LONE_LETTER.test(input.slice(index + label.length))) return true;
  return !DETERMINER.test(precedingText) && !/^(?:[a-z]|हल)/.test(label);
}

/** Finds the labels that follow other text on a line. */
export function findInlineAnswerLabels(text: string): AnswerLabel[] {
  if (!ANSWER_HINT.test(text)) return [];
  return [...text.matchAll(INLINE_LABEL)].filter(isInlineLabel).map(convertMatch);
}
