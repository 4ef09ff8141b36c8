/** Reads the entries of an answer key: "1. b", "2-c, 3-a", or a table of them. */
import { sliceLine, type Line } from '@/lib/questionImport/text/line';
import { compilePatterns, getFirstCapture, joinPatterns } from '@/lib/questionImport/text/patterns';

import { unfoldKeyTable } from './keyTable';

export interface KeyEntry {
  /** `null` for a line that carries on the entry above. */
  number: number | null;
  /** With the number. */
  source: Line;
  content: Line;
}

interface EntryLabel {
  number: number;
  start: number;
  end: number;
}

/** A key may skip the questions that have no short answer. */
const MAX_NUMBER_STEP = 5;
const LABEL_WORD = '(?:Q(?:uestion)?|A(?:ns(?:wer)?)?|Sol(?:ution)?|प्रश्न|उत्तर)';
const LETTER = String.raw`\(?[a-eकखगघअबसद]\)?(?![\w\u0900-\u097F])`;
const NUMBER_END = joinPatterns([
  / ?(?:\.(?!\d)|[):=→–—-])+/,
  `(?= ?${LETTER})`, // 1b
  /(?= \(\d\))/, // 1 (2)
]);
const NUMBER = String.raw`\(?(\d{1,4})${NUMBER_END}`;
const ENTRY_LABEL = compilePatterns(
  [
    String.raw`^(?:${LABEL_WORD}\.? ?)?${NUMBER}`,
    String.raw`(?<=[\s,;|])(?:Q\.? ?)?${NUMBER}`,
    /^Q\.? ?(\d+) /,
  ],
  'gi',
);
const LETTER_ENTRY = new RegExp(
  String.raw`(?:Q\.? ?)?\d{1,4}[\s.):=→–—-]{0,4}${LETTER}[\s,;.|]*`,
  'gi',
);

/** Counts the entries of a line that holds only numbers with option letters; otherwise 0. */
export function countLetterEntries(text: string): number {
  if (!/^[Q\d]/i.test(text) || text.replace(LETTER_ENTRY, '') !== '') return 0;
  return text.match(LETTER_ENTRY)?.length ?? 0;
}

/** Finds everything that has the form of an entry's label, in a line that starts with one. */
function findLabelCandidates(text: string): EntryLabel[] {
  const labels = [...text.matchAll(ENTRY_LABEL)].map((match) => ({
    number: Number(getFirstCapture(match)),
    start: match.index,
    end: match.index + match[0].length,
  }));
  return labels[0]?.start === 0 ? labels : [];
}

function isNextLabel(text: string, previous: EntryLabel, label: EntryLabel): boolean {
  const previousAnswer = text.slice(previous.end, label.start);
  if (previousAnswer.trim() === '' || label.end === text.length) return false;
  const maxStep = /[.,;] $/.test(previousAnswer) ? MAX_NUMBER_STEP : 1;
  return label.number > previous.number && label.number <= previous.number + maxStep;
}

/** Leaves out the numbers that are part of an answer, as they do not fit the sequence. */
function findEntryLabels(text: string, nextText: string): EntryLabel[] {
  const candidates = findLabelCandidates(text);
  const [first] = candidates;
  if (!first || countLetterEntries(text) > 0) return candidates;
  const nextLineNumber = findLabelCandidates(nextText)[0]?.number ?? 0;
  const numberLimit = nextLineNumber > first.number ? nextLineNumber : Infinity;
  const labels = [first];
  for (const label of candidates)
    if (label.number < numberLimit && isNextLabel(text, labels.at(-1) ?? first, label))
      labels.push(label);
  return labels;
}

export function splitKeyEntries(line: Line, nextLine?: Line): KeyEntry[] {
  if (line.block?.type === 'table') {
    const tableLines = unfoldKeyTable(line.block);
    const entries = tableLines.flatMap((row, index) => splitKeyEntries(row, tableLines[index + 1]));
    if (entries.some(({ number }) => number !== null)) return entries;
  }
  const labels = findEntryLabels(line.text, nextLine?.text ?? '');
  if (labels.length === 0) return [{ number: null, source: line, content: line }];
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
