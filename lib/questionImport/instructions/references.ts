/** Finds the sections and questions that a sentence of the instructions is about. */
import { convertDevanagariDigits } from '@/lib/common/numbers';
import type { Line } from '@/lib/questionImport/text/line';
import { compilePatterns, getFirstCapture } from '@/lib/questionImport/text/patterns';
import { writePlainText } from '@/lib/questionImport/text/writeLines';

const SYMBOL_END = String.raw`['"’]?(?![\w\u0900-\u097F])`;
const SYMBOL = String.raw`['"‘]?(?:[A-H]|[IVX]{1,4}|\d|[कखगघङअबसद])${SYMBOL_END}`;
/** A digit before a space starts a new statement: "Section A and 2 questions of…". */
const CONJUNCTION = String.raw`(?:, ?| ?& ?|,? (?:and|AND|और|एवं|तथा|व) )(?!\d )`;
/** "Section A", "Sections B, C and D" or "खंड ख और ग". */
export const SECTION_REFERENCE = compilePatterns(
  [
    `(?:[Ss]ections?|SECTIONS?|[Pp]arts?|PARTS?|खंड|खण्ड|भाग)[ –-]+(${SYMBOL}(?:${CONJUNCTION}${SYMBOL})*)`,
    `[Ss]ections?[ –-]+([a-h]${SYMBOL_END}(?:${CONJUNCTION}[b-h]${SYMBOL_END})*)`,
  ],
  'g',
);
const ANY_SYMBOL = new RegExp(String.raw`(?<![\w\u0900-\u097F])${SYMBOL}`, 'gi');
export const QUESTION_REFERENCE = String.raw`(?:\bQ(?:uestions?)?|प्रश्न)[ .]*(?:(?:nos?|numbers?|संख्या|सं)[ .]*)?`;
/** The parts of a question, unlike "Parts A and B" of a paper. */
export const PART_REFERENCE = /\b[Ss]ub-? ?(?:part|question)|\bparts?\b(?! [A-Z\d])|alternatives/;
const SENTENCE_BREAK = /(?<!\b(?:Q|nos?))[.।;] |\n/i;

/** Lists the symbols of the sections that `text` names. */
export function listSectionSymbols(text: string): string[] {
  return [...text.matchAll(SECTION_REFERENCE)]
    .flatMap((match) => getFirstCapture(match).match(ANY_SYMBOL) ?? [])
    .map((symbol) => symbol.replace(/['"‘’]/g, '').toUpperCase());
}

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BREAK);
}

/** Returns each match of the global `pattern` with the text from it up to the next one. */
export function listClauses(
  text: string,
  pattern: RegExp,
): { match: RegExpExecArray; clause: string }[] {
  return [...text.matchAll(pattern)].map((match, index, matches) => ({
    match,
    clause: text.slice(match.index, matches[index + 1]?.index),
  }));
}

/** A paragraph per line, with ASCII digits. */
export function writeInstructionText(lines: Line[]): string {
  return convertDevanagariDigits(writePlainText(lines));
}
