/** Reads the entries of an answer key: "1. b", "2-c, 3-a", or a table of them. */
import { joinTexts, prependLabel, sliceLine, type Line } from '../text/line';
import { readTableCells } from '../text/unfoldLayout';

export interface KeyEntry {
  /** `null` for a line that carries on the entry above. */
  number: number | null;
  /** With the number. */
  source: Line;
  content: Line;
}

/** A key may skip the questions that have no short answer. */
const MAX_NUMBER_STEP = 5;
const NUMBER_WORD = '(?:(?:Q(?:uestion)?|A(?:ns(?:wer)?)?|Sol(?:ution)?|प्रश्न|उत्तर)\\.? ?)?';
const LETTER = '\\(?[a-eकखगघअबसद]\\)?(?![\\w\\u0900-\\u097F])';
const LABEL = `\\(?(\\d{1,4})(?: ?(?:\\.(?!\\d)|[):=→–—-])+|(?= ?${LETTER})|(?= \\(\\d\\)))`;
const ENTRY_LABEL = new RegExp(
  `^${NUMBER_WORD}${LABEL}|(?<=[\\s,;|])(?:Q\\.? ?)?${LABEL}|^Q\\.? ?(\\d+) `,
  'gi',
);
const LETTER_ENTRY = new RegExp(`(?:Q\\.? ?)?\\d{1,4}[\\s.):=→–—-]{0,4}${LETTER}[\\s,;.|]*`, 'gi');
const NUMBER_CELL = /^Q?\.? ?\d+\.?$/i;
const HEADER_CELL = /^(?:q|question|ans|answer|correct|option|no|प्रश्न|उत्तर|[\s.])*$/i;

/** Counts the entries of a line that holds only numbers with option letters; otherwise 0. */
export function countLetterEntries(text: string): number {
  if (!/^[Q\d]/i.test(text) || text.replace(LETTER_ENTRY, '') !== '') return 0;
  return text.match(LETTER_ENTRY)?.length ?? 0;
}

/** Writes a table as a line per entry. Answers may be beside their numbers or under them. */
function unfoldKeyTable(rows: Line[][][]): Line[] {
  const isNumberRow = (cells: Line[][] = []): boolean =>
    cells.length > 2 &&
    cells.slice(1).every((cell) => cell.length === 0 || NUMBER_CELL.test(joinTexts(cell)));
  const pairedRows = isNumberRow(rows[0])
    ? rows.flatMap((cells, index) =>
        index % 2 === 0 ? cells.map((cell, column) => [cell, rows[index + 1]?.[column] ?? []]) : [],
      )
    : rows;

  return pairedRows
    .filter((cells) => !cells.every((cell) => HEADER_CELL.test(joinTexts(cell))))
    .flatMap((cells) => {
      const lines: Line[] = [];
      for (let index = 0; index < cells.length; index++) {
        const cell = cells[index] ?? [];
        const text = joinTexts(cell);
        const answerCell = NUMBER_CELL.test(text) ? cells[++index] : undefined;
        lines.push(
          ...(answerCell ? prependLabel(`${text.replace(/\D/g, '')})`, answerCell) : cell),
        );
      }
      return lines;
    });
}

function findEntryLabels(text: string): { number: number; start: number; end: number }[] {
  return [...text.matchAll(ENTRY_LABEL)].map((match) => ({
    number: Number(match.slice(1).find(Boolean)),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function splitKeyEntries(line: Line, nextLine?: Line): KeyEntry[] {
  if (line.block?.type === 'table') {
    const entries = unfoldKeyTable(readTableCells(line.block)).flatMap((row, index, rows) =>
      splitKeyEntries(row, rows[index + 1]),
    );
    if (entries.some(({ number }) => number !== null)) return entries;
  }
  const [firstLabel, ...otherLabels] = findEntryLabels(line.text);
  if (firstLabel?.start !== 0) return [{ number: null, source: line, content: line }];

  const labels = [firstLabel];
  const hasOnlyLetters = countLetterEntries(line.text) > 0;
  const nextLineNumber = findEntryLabels(nextLine?.text ?? '').find(
    ({ start }) => start === 0,
  )?.number;
  for (const label of otherLabels) {
    const previous = labels.at(-1) ?? firstLabel;
    const maxStep = /[.,;] $/.test(line.text.slice(label.start - 2, label.start))
      ? MAX_NUMBER_STEP
      : 1;
    const step = label.number - previous.number;
    const isNext =
      step > 0 &&
      step <= maxStep &&
      label.number <
        (nextLineNumber && nextLineNumber > firstLabel.number ? nextLineNumber : Infinity);
    const hasAnswers =
      line.text.slice(previous.end, label.start).trim() !== '' && label.end < line.text.length;
    if (hasOnlyLetters || (isNext && hasAnswers)) labels.push(label);
  }
  return labels.map(({ number, start, end }, index) => {
    const text = line.text.slice(start, labels[index + 1]?.start).trimEnd();
    const entryEnd = start + text.replace(/[,;|]$/, '').length;
    return {
      number,
      source: sliceLine(line, start, entryEnd),
      content: sliceLine(line, end, entryEnd),
    };
  });
}
