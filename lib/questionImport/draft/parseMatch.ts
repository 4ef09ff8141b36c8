/** Reads "Match the following": two columns in a table, side by side, or one under the other. */
import { MIN_ITEM_COUNT } from '@/lib/paper/questionValidation';
import {
  findItemLabels,
  ITEM_SYMBOL,
  parseItemLabel,
  parseItemSymbol,
  removeItemLabel,
  type ItemNumber,
} from '@/lib/questionImport/labels/itemLabel';
import { findNamedType } from '@/lib/questionImport/labels/wording';
import { readTableCells } from '@/lib/questionImport/read/readLines';
import { joinTexts, removeMatch, sliceLine, type Line } from '@/lib/questionImport/text/line';
import { compilePatterns } from '@/lib/questionImport/text/patterns';
import type { Token } from '@/lib/questionImport/tokens/token';

import { createDraft, type Draft, type DraftMatch } from './draft';

type Columns = [Line[], Line[]];

const COLUMN_TITLES = compilePatterns(
  [
    /^(?:(?:column|list|group|स्तंभ|स्तम्भ|सूची)[ -]*['"(]?\S{1,2}?['")]?:?\s*){1,2}$/, // Column I  Column II
    /^(?:[AB]|A\s+B)$/,
  ],
  'i',
);
const COLUMN_GAP = /\s+[–—→-]+\s+|\t\s*| {2,}/;
const CLOSING_DASH = / [–—→-]+$/;
/** One pair of an answer: "a-ii", "(1) → (c)". */
const PAIR = new RegExp(
  String.raw`\(?(${ITEM_SYMBOL})\)? ?(?:->|[–—→=:-]) ?\(?(${ITEM_SYMBOL})\)?[\s,;.]*`,
  'g',
);

/** Splits a row at the right column's label, or else at the first gap. */
function splitRow(line: Line): Line[] {
  const label = parseItemLabel(line.text);
  const contentStart = line.text.length - removeItemLabel(line).text.length;
  const rightLabel = findItemLabels(line.text).find(
    ({ start, style }) =>
      start > contentStart && style !== label?.style && /\s/.test(line.text.charAt(start - 1)),
  );
  if (rightLabel && rightLabel.end < line.text.length)
    return [
      removeMatch(sliceLine(line, 0, rightLabel.start), CLOSING_DASH),
      sliceLine(line, rightLabel.start),
    ];
  const gap = COLUMN_GAP.exec(line.text.slice(contentStart));
  if (!gap) return [line];
  const gapStart = contentStart + gap.index;
  return [sliceLine(line, 0, gapStart), sliceLine(line, gapStart + gap[0].length)];
}

function isRow(line: Line): boolean {
  return Boolean(line.block ?? parseItemLabel(line.text)) || splitRow(line).length > 1;
}

/** Returns `null` unless every line belongs to one of two columns. */
function readColumns(lines: Line[]): Columns | null {
  const columns: Columns = [[], []];
  const leftStyle = parseItemLabel(lines[0]?.text ?? '')?.style;
  for (const line of lines) {
    if (line.block?.type === 'table') {
      const rows = readTableCells(line.block);
      if (rows.some((cells) => cells.length !== 2 || cells.some((cell) => cell.length > 1)))
        return null;
      rows.forEach((cells) => cells.forEach((cell, index) => columns[index]?.push(...cell)));
      continue;
    }
    if (!isRow(line)) return null;
    if (parseItemLabel(line.text)?.style === leftStyle)
      splitRow(line).forEach((cell, index) => columns[index]?.push(cell));
    else columns[1].push(line);
  }
  const [left = [], right = []] = columns.map((cells) =>
    cells.filter(({ text }) => !COLUMN_TITLES.test(text)),
  );
  return isOneList(left) && isOneList(right) ? [left, right] : null;
}

function isOneList(cells: Line[]): boolean {
  const labels = cells.map(({ text }) => parseItemLabel(text));
  const [first] = labels;
  const isConsistent = labels.every((label, index) =>
    first ? label?.value === first.value + index && label.style === first.style : !label,
  );
  return cells.length >= MIN_ITEM_COUNT && isConsistent;
}

function findCellIndex(cells: Line[], symbol: string): number {
  const numbers = [symbol.toLowerCase(), symbol.toUpperCase()].map(parseItemSymbol);
  const isSame = (label: ItemNumber | null): boolean =>
    numbers.some(
      (number) => label && number?.style === label.style && number.value === label.value,
    );
  return cells.findIndex(({ text }) => isSame(parseItemLabel(text)));
}

/** Returns `null` unless `text` is nothing but pairs such as "a-ii, b-i". */
function parsePairs(text: string, [left, right]: Columns): DraftMatch['pairs'] | null {
  const pairs = [...text.matchAll(PAIR)].map(
    ([, leftSymbol = '', rightSymbol = '']): [number, number] => [
      findCellIndex(left, leftSymbol),
      findCellIndex(right, rightSymbol),
    ],
  );
  return text.replace(PAIR, '') === '' && !pairs.flat().includes(-1) ? pairs : null;
}

export function isMatchQuestion([firstToken]: Token[]): boolean {
  return firstToken?.kind === 'text' && findNamedType(firstToken.line.text) === 'match';
}

/**
 * Printing shuffles and relabels the right column, which would falsify an answer that is kept as
 * text. So the result is `null` unless the columns and any answer are fully understood.
 */
export function parseMatch(tokens: Token[]): Draft | null {
  const draft = createDraft(tokens);
  const lines = draft.stem.filter(({ text }) => text && !COLUMN_TITLES.test(text));
  const firstRowIndex = lines.findIndex((line, index) => index > 0 && isRow(line));
  const columns = firstRowIndex > 0 ? readColumns(lines.slice(firstRowIndex)) : null;
  const pairs =
    columns && parsePairs(joinTexts(draft.answers.flatMap((answer) => answer.lines)), columns);
  if (!columns || !pairs) return null;
  const [left, right] = columns;
  return {
    ...draft,
    stem: lines.slice(0, firstRowIndex),
    answers: [],
    match: { leftItems: left.map(removeItemLabel), rightItems: right.map(removeItemLabel), pairs },
  };
}
