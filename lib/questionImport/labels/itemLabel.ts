/** The labels of options and parts: (a), b), C., (iv), (2), (ख). */
import { createRange } from '@/lib/common/createRange';
import { sliceLine, type Line } from '@/lib/questionImport/text/line';
import { getFirstCapture, joinPatterns } from '@/lib/questionImport/text/patterns';
import { formatListNumber } from '@/lib/richText/listLabels';
import type { NumberStyle } from '@/lib/richText/types';

export interface ItemNumber {
  style: NumberStyle;
  /** One-based. */
  value: number;
}

export interface ItemLabel extends ItemNumber {
  /** The label with `%` for its number. */
  pattern: string;
  /** Offsets in the line's text. */
  start: number;
  end: number;
}

export const ITEM_SYMBOL = '[ivx]{2,5}|[IVX]{2,5}|[a-zA-Z]|\\d{1,2}|[कखगघङचछजअबसद]';
/** Each pattern captures its symbol. */
const LABEL = joinPatterns([
  String.raw`\( ?(${ITEM_SYMBOL}) ?\)(?:\.(?!\d))?`, // (a)
  String.raw`\[([a-eA-E])\](?:\.(?!\d))?`, // [A]
  String.raw`(${ITEM_SYMBOL})\.?\)`, // a)
  String.raw`(${ITEM_SYMBOL})(?:(?<!\d)\.(?![a-zA-Z]\.)|\.(?![\w.]))`, // "a." but not "a.m." or "2.5"
]);
/** These forms are labels only at the start of a line. */
const LEADING_ONLY_LABEL = joinPatterns([
  /([a-eA-Eकखगघ])(?::| ?[-–])(?= [^=]*$)/, // "a - iron" but not "a - b = 2"
  /(\d{1,2})\.(?=[a-zA-Z])/, // 1.Iron
]);
const LEADING_LABEL = new RegExp(`^(?:[Oo]ption )?(?:${LABEL}|${LEADING_ONLY_LABEL})`);
const ANY_LABEL = new RegExp(LABEL, 'g');
const OPTION_LETTER = /^\(?[a-eकखगघ]\)?\.?$/i;
const OPEN_BRACKET = /\([^()\]]*$/;
const MAX_BRACKET_LENGTH = 40;
const MAX_LIST_LENGTH = 20;

function listSymbols(style: NumberStyle): [string, ItemNumber][] {
  return createRange(MAX_LIST_LENGTH).map((index) => [
    formatListNumber(index + 1, style),
    { style, value: index + 1 },
  ]);
}

/** Roman numerals come later, so that "i" is 1 rather than the ninth letter. */
const NUMBERS_BY_SYMBOL = new Map<string, ItemNumber>([
  ...(
    ['decimal', 'lowerAlpha', 'upperAlpha', 'devanagariAlpha', 'lowerRoman', 'upperRoman'] as const
  ).flatMap(listSymbols),
  ...[...'अबसद'].map((symbol, index): [string, ItemNumber] => [
    symbol,
    { style: 'devanagariAlpha', value: index + 1 },
  ]),
]);

export function parseItemSymbol(symbol: string): ItemNumber | null {
  return NUMBERS_BY_SYMBOL.get(symbol) ?? null;
}

function convertMatch(match: RegExpExecArray): ItemLabel | null {
  const symbol = getFirstCapture(match);
  const number = parseItemSymbol(symbol);
  if (!number) return null;
  const pattern = match[0].replace(/option| /gi, '').replace(symbol, '%');
  return {
    style: number.style,
    value: number.value,
    pattern,
    start: match.index,
    end: match.index + match[0].length,
  };
}

/** Parses the label at the start of `text`. */
export function parseItemLabel(text: string): ItemLabel | null {
  const match = LEADING_LABEL.exec(text);
  return match && convertMatch(match);
}

/** True for the "1)" of "(5, 1)". */
function closesBracket(text: string, { pattern, start }: ItemLabel): boolean {
  return (
    pattern === '%)' &&
    OPEN_BRACKET.test(text.slice(Math.max(0, start - MAX_BRACKET_LENGTH), start))
  );
}

/** Finds everything in `text` that has the form of a label. */
export function findItemLabels(text: string): ItemLabel[] {
  return [...text.matchAll(ANY_LABEL)]
    .flatMap((match) => convertMatch(match) ?? [])
    .filter((label) => !closesBracket(text, label));
}

/** True for "b", "(B)" or "ख" and nothing else. */
export function isOptionLetter(text: string): boolean {
  return OPTION_LETTER.test(text.trim());
}

export function removeItemLabel(line: Line): Line {
  return sliceLine(line, parseItemLabel(line.text)?.end ?? 0);
}

export function isNextItem(previous: ItemNumber, item: ItemNumber | null): boolean {
  return item?.style === previous.style && item.value === previous.value + 1;
}
