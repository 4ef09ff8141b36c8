/** Marks as people type them: [2], (2 marks), 2M, [1½], [2+3], 5 × 2 = 10, "2 marks each". */
import { parseDecimal } from '@/lib/common/numbers';
import { sumMarks } from '@/lib/paper/marks';
import { areMarksValid } from '@/lib/paper/questionValidation';
import { removeRange, type Line } from '@/lib/questionImport/text/line';
import { compilePatterns, getFirstCapture, joinPatterns } from '@/lib/questionImport/text/patterns';

import { COUNT, parseCount } from './counts';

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

const NUMBER = joinPatterns([/(?:\d )?1\/2/, /\d{0,2} ?[½¼¾]/, /\d{1,3}(?:\.\d{1,2}|,5(?= ?m))?/]);
const UNIT = '(?:[Mm]arks?|MARKS?|[Mm]ks?|[Pp]oints?|pts?|अंक)';
/** "2", "2 + 3" or "2 + 3 = 5". */
const SUM = String.raw`${NUMBER}(?: ?\+ ?${NUMBER})*(?: ?= ?${NUMBER})?`;
const TIMES = ' ?[×xX*] ?';
const FACTORS = `${NUMBER}${TIMES}${NUMBER}`;
/** "5 × 2 = 10" or "5Q × 2M = 10 marks". */
const PRODUCT = `${NUMBER}Q?${TIMES}${NUMBER} ?M? ?= ?${NUMBER}(?: ?(?:${UNIT}|M))?`;
/** "(2 marks)", "[1 mark each]" or "{Marks: 2}". */
const WORDED_MARKS = String.raw`[[({] ?(?:${SUM} ?${UNIT}(?: each)?|${UNIT} ?[:=-]? ?${NUMBER}) ?[\])}]`;
const AFTER_SENTENCE = String.raw`(?<=^|[?!:।|_)]|\D\.|\. |\t| {2})`;
/** After these words and signs, a number belongs to the sentence: "from equation (2)". */
const NOT_REFERENCE = String.raw`(?<!\b(?:and|n?or|[Oo]nly|of|is|in|to|by|from|equation|figure)|और|तथा|केवल|[-+×÷=&,])`;
/** After these, "2M" is a quantity: "a body of mass 2M". */
const NOT_QUANTITY = String.raw`(?<!\b(?:and|or|of|is|in|to|be|than|mass|with)|[-+×=,])`;

const MARKS_ANYWHERE = compilePatterns([
  `^${WORDED_MARKS} ?[:.–-]?`, // (2 marks): Why?
  String.raw` ?${WORDED_MARKS}(?:(?<=[.?] ?${WORDED_MARKS})\.)?`, // Why? (2 marks).
  String.raw`^\[${NUMBER}M?\](?= [A-Z])`, // [2] Why?
  String.raw`(?<=[.?।]) \[${NUMBER}\](?= )`, // Why? [2] Explain.
]);
const MARKS_AT_END = new RegExp(
  `${joinPatterns([
    String.raw`(?<![\w\]=])\[ ?(?:${SUM}(?: ?[Mm])?|${PRODUCT}|${FACTORS}) ?\]\.?`, // "[2]" but not "a[2]"
    String.raw`\( ?(?:${PRODUCT}|${NUMBER} ?M) ?\)`, // (2M)
    String.raw`(?<=^|[.?!।|_]) *\( ?(?:${SUM}|${NUMBER} ?m|${FACTORS}) ?\)`, // Why? (1+2)
    String.raw`${NOT_REFERENCE}\s\(${NUMBER}m?\)`, // Define mass (2)
    String.raw`(?<=(?:[a-z]{2}|[\u0900-\u097F]) ?:?[–—-]) ?\(${NUMBER}\)`, // Define mass - (2)
    String.raw`(?:${AFTER_SENTENCE} *| [–—-]+ ?)(?:${NUMBER} ?(?:${UNIT}|M)|${UNIT} ?[:=-] ?${NUMBER})\.?`, // Why? 2 marks
    `${NOT_QUANTITY} ${NUMBER}M`, // Define work 2M
    ` ${NUMBER}marks?`, // Define mass 2marks
    `(?<=[a-z]{3}[.?]|।) ${NUMBER}m`, // Define mass. 2m
    String.raw`(?<=[.?।|])(?: *\t\s*| {2,})${NUMBER}`, // Why?⇥2
    String.raw`(?<=[?।]) \d`, // Why? 2
  ])}$`,
);
/** A quick test that spares most lines the search for `MARKS_AT_END`. */
const LAST_LABEL_CHARACTER = /[\])\d½¼¾mMsSkKtक]\.?$/;
/** No marks label is longer, so `MARKS_AT_END` is tried on this many characters only. */
const MAX_LABEL_LENGTH = 48;
const SECTION_PRODUCT = new RegExp(String.raw`[[(]? ?${PRODUCT} ?[\])]?`);
const AMOUNT = `(${NUMBER}|${COUNT})`;
const MARKS_EACH = compilePatterns(
  [
    `${AMOUNT}[ -]?marks? (?:each|questions|per question)`,
    `${AMOUNT}-(?:${NUMBER}|${COUNT}) अंक`, // 2-2 अंक
    String.raw`\beach\b[^.\d]{0,40}? ${AMOUNT} ?marks?`, // Each question carries 2 marks
    String.raw`प्रत्येक[^।\d]{0,40}? ${AMOUNT} ?अंक`,
  ],
  'i',
);
const NEGATIVE_MARKING = /wrong|incorrect|negative|deduct|गलत/i;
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

function findMarks(line: Line): MarksExtraction | null {
  const { text } = line;
  const innerMatch = /[[({]/.test(text) && MARKS_ANYWHERE.exec(text);
  if (innerMatch) return extractMatch(line, innerMatch);
  if (!LAST_LABEL_CHARACTER.test(text.slice(-2))) return null;
  const offset = Math.max(0, text.length - MAX_LABEL_LENGTH);
  const endMatch = MARKS_AT_END.exec(text.slice(offset));
  return endMatch && extractMatch(line, endMatch, offset);
}

/** Takes a question's marks out of `line`. A number that cannot be marks, such as [2019], stays. */
export function extractMarks(line: Line): MarksExtraction | null {
  if (line.role === 'option' || !/[\d½¼¾]/.test(line.text)) return null;
  const extraction = findMarks(line);
  return areMarksValid(extraction?.marks.total ?? extraction?.marks.each ?? 0) ? extraction : null;
}

export function removeMarks(line: Line): Line {
  return extractMarks(line)?.line ?? line;
}

export function isOnlyMarks(line: Line): boolean {
  return extractMarks(line)?.line.text === '';
}

/** In a heading, "5 × 2 = 10" needs no brackets. */
export function extractHeadingMarks(line: Line): MarksExtraction | null {
  const match = SECTION_PRODUCT.exec(line.text);
  return match ? extractMatch(line, match) : extractMarks(line);
}

/** Reads a sentence such as "Each question carries 2 marks". */
export function parseMarksEach(text: string): number | null {
  if (NEGATIVE_MARKING.test(text)) return null;
  const marks = parseMarksNumber(getFirstCapture(MARKS_EACH.exec(text)));
  return areMarksValid(marks) ? marks : null;
}

/** The marks of each of `count` questions or parts, where `marks` states them. */
export function findMarksEach(marks: StatedMarks | null, count: number): number | null {
  if (!marks?.factors) return marks?.each ?? null;
  const [first, second] = marks.factors;
  if (first === count) return second;
  return second === count ? first : null;
}
