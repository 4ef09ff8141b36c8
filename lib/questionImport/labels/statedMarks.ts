/** Marks as people type them: [2], (2 marks), 2M, [1½], [2+3], 5 × 2 = 10, "2 marks each". */
import { parseDecimal } from '@/lib/common/numbers';
import { sumMarks } from '@/lib/paper/marks';
import { areMarksValid } from '@/lib/paper/questionValidation';

import { COUNT, parseCount } from './wording';
import { removeRange, type Line } from '../text/line';

export interface StatedMarks {
  total: number | null;
  each?: number;
  /** Of "5 × 2": either may be the question count. */
  factors?: [number, number];
  /** Of "2 + 3". */
  terms?: number[];
}

export interface MarksExtraction {
  marks: StatedMarks;
  /** The line without the marks. */
  line: Line;
}

const NUMBER = '(?:(?:\\d )?1/2|\\d{0,2} ?[½¼¾]|\\d{1,3}(?:\\.\\d{1,2}|,5(?= ?m))?)';
const SUM = `${NUMBER}(?: ?\\+ ?${NUMBER})*(?: ?= ?${NUMBER})?`;
const UNIT = '(?:[Mm]arks?|MARKS?|[Mm]ks?|[Pp]oints?|pts?|अंक)';
const TIMES = ' ?[×xX*] ?';
const PRODUCT = `${NUMBER}Q?${TIMES}${NUMBER} ?M? ?= ?${NUMBER}(?: ?(?:${UNIT}|M))?`;
const AFTER_SENTENCE = '(?<=^|[?!:।|_)]|\\D\\.|\\. |\\t| {2})';

const WORDED_MARKS = `[[({] ?(?:${SUM} ?${UNIT}(?: each)?|${UNIT} ?[:=-]? ?${NUMBER}) ?[\\])}]`;
const MARKS_ANYWHERE = new RegExp(
  `^${WORDED_MARKS} ?[:.–-]?| ?${WORDED_MARKS}(?:(?<=[.?] ?${WORDED_MARKS})\\.)?|^\\[${NUMBER}M?\\](?= [A-Z])|(?<=[.?।]) \\[${NUMBER}\\](?= )`,
);
const MARKS_AT_END = new RegExp(
  `(?:${[
    `(?<![\\w\\]=])\\[ ?(?:${SUM}(?: ?[Mm])?|${PRODUCT}|${NUMBER}${TIMES}${NUMBER}) ?\\]\\.?`,
    `\\( ?(?:${PRODUCT}|${NUMBER} ?M) ?\\)`,
    `(?<=^|[.?!।|_]) *\\( ?(?:${SUM}|${NUMBER} ?m|${NUMBER}${TIMES}${NUMBER}) ?\\)`,
    `(?<!(?:\\b(?:and|or|of|is|in|to|by|from|equation|figure)|और|तथा|[-+×÷=&,]))\\s\\(${NUMBER}\\)`,
    `(?:${AFTER_SENTENCE} *| [–—-]+ ?)(?:${NUMBER} ?(?:${UNIT}|M)|${UNIT} ?[:=-] ?${NUMBER})\\.?`,
    `(?<!(?:\\b(?:and|or|of|is|in|to|be|than|mass|with)|[-+×=,])) ${NUMBER}M`,
    `(?<=[a-z]{3}[.?]|।) ${NUMBER}m`,
    `(?<=[.?।|])(?: *\\t\\s*| {2,})${NUMBER}|(?<=[?।]) \\d`,
  ].join('|')})$`,
);
const MARKS_ENDING = /[\])\d½¼¾mMsSkKtक]\.?$/;
/** No marks label is longer, so `MARKS_AT_END` is tried on this many characters only. */
const MAX_LABEL_LENGTH = 48;
const SECTION_PRODUCT = new RegExp(`[[(]? ?${PRODUCT} ?[\\])]?`);
const AMOUNT = `(${NUMBER}|${COUNT})`;
const MARKS_EACH = new RegExp(
  `${AMOUNT}[ -]?marks? (?:each|questions|per question)|\\beach\\b[^.\\d]{0,40}? ${AMOUNT} ?marks?|प्रत्येक[^।\\d]{0,40}? ${AMOUNT} ?अंक`,
  'i',
);
const ANY_NUMBER = new RegExp(NUMBER, 'g');

function parseMarksNumber(text: string): number {
  return parseDecimal(text.replace('1/2', '½')) ?? parseCount(text) ?? 0;
}

function parseMarksLabel(label: string): StatedMarks {
  const [operands = [], [result] = []] = label
    .split('=')
    .map((side) => side.match(ANY_NUMBER)?.map(parseMarksNumber));
  const [first = 0, second = 0] = operands;
  if (/each/.test(label)) return { total: null, each: first };
  if (/[×xX*]/.test(label)) return { total: result ?? first * second, factors: [first, second] };
  return { total: result ?? sumMarks(operands), terms: operands };
}

function extractMatch(line: Line, match: RegExpExecArray, offset = 0): MarksExtraction {
  const start = offset + match.index;
  return {
    marks: parseMarksLabel(match[0]),
    line: removeRange(line, start, start + match[0].length),
  };
}

/** Takes a question's marks out of `line`. A number that cannot be marks, such as [2019], stays. */
export function extractMarks(line: Line): MarksExtraction | null {
  const { text } = line;
  if (line.role === 'option' || !/[\d½¼¾]/.test(text)) return null;
  const wordedMatch = /[[({]/.test(text) ? MARKS_ANYWHERE.exec(text) : null;
  const offset = wordedMatch ? 0 : Math.max(0, text.length - MAX_LABEL_LENGTH);
  const match =
    wordedMatch ??
    (MARKS_ENDING.test(text.slice(-2)) ? MARKS_AT_END.exec(text.slice(offset)) : null);
  const extraction = match && extractMatch(line, match, offset);
  return extraction && areMarksValid(extraction.marks.total ?? extraction.marks.each ?? 0)
    ? extraction
    : null;
}

/** In a heading, "5 × 2 = 10" needs no brackets. */
export function extractHeadingMarks(line: Line): MarksExtraction | null {
  const match = SECTION_PRODUCT.exec(line.text);
  return match ? extractMatch(line, match) : extractMarks(line);
}

/** Reads a sentence such as "Each question carries 2 marks". */
export function parseMarksEach(text: string): number | null {
  if (/wrong|incorrect|negative|deduct|गलत/i.test(text)) return null;
  const amount = MARKS_EACH.exec(text)?.slice(1).find(Boolean);
  const marks = amount ? parseMarksNumber(amount) : 0;
  return areMarksValid(marks) ? marks : null;
}

/** The marks of each of `count` questions or parts, where `marks` states them. */
export function findMarksEach(marks: StatedMarks | null, count: number): number | null {
  if (!marks?.factors) return marks?.each ?? null;
  const [first, second] = marks.factors;
  if (first === count) return second;
  return second === count ? first : null;
}
