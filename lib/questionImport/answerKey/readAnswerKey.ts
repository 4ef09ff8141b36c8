/** Reads a key that follows the questions, up to where questions resume. */
import { isTaskHeading, parseSectionLabel } from '@/lib/questionImport/labels/sectionLabel';
import { findNamedType, isClosingRemark } from '@/lib/questionImport/labels/wording';
import type { Cursor } from '@/lib/questionImport/segments/cursor';
import {
  getRowContent,
  hasPrompt,
  isFirstLetteredItem,
  type Row,
} from '@/lib/questionImport/segments/row';
import type { Segment } from '@/lib/questionImport/segments/segment';
import {
  hasText,
  joinTexts,
  OBJECT_CHARACTER,
  sliceLine,
  type Line,
} from '@/lib/questionImport/text/line';

import { countLetterEntries, splitKeyEntries, type KeyEntry } from './keyEntries';
import { measureKeyHeading } from './keyHeading';

export interface SectionKeyEntry extends KeyEntry {
  /** The section that a heading inside the key named. */
  section: Segment | undefined;
}

export interface AnswerKey {
  entries: SectionKeyEntry[];
  /** The index of the row after the key. */
  endIndex: number;
}

const ENTRY_START = /\d+ ?(?:\.(?!\d)|[)–-]) ?\S|$/;
const WORD = /[^\s:().,–—-]+/g;

function isHeading(row: Row): boolean {
  return row.section !== null || (!row.number && isTaskHeading(getRowContent(row).text));
}

/** Finds the earlier section that a heading inside the key repeats. */
function findRepeatedSection(row: Row, segments: Segment[]): Segment | undefined {
  const type = findNamedType(row.line.text);
  return segments.find(({ kind, lines: [title] }) => {
    if (kind !== 'section' || !title) return false;
    if (row.section) return parseSectionLabel(title.text)?.symbol === row.section.symbol;
    return (
      title.text.startsWith(row.line.text) || (type !== null && findNamedType(title.text) === type)
    );
  });
}

function resumesQuestions(row: Row, nextRow: Row | undefined, lastNumber: number): boolean {
  if (!row.number || countLetterEntries(row.line.text) > 0) return false;
  const hasOptions = isFirstLetteredItem(nextRow);
  if (row.number.value === lastNumber + 1) return hasOptions || hasPrompt(row);
  return hasOptions && row.line.text.endsWith('?');
}

/** True when a heading that the paper has not had yet opens more questions. */
function opensNewSection({ section, nextNumbered }: Row, segments: Segment[]): boolean {
  if (!nextNumbered || countLetterEntries(nextNumbered.line.text) > 0) return false;
  return (
    hasPrompt(nextNumbered) || (section !== null && segments.some(({ kind }) => kind === 'section'))
  );
}

/** Returns what a heading inside the key adds to the heading of `section`, such as entries. */
function removeRepeatedTitle(row: Row, section: Segment | undefined): Line {
  const knownText = `${joinTexts(section?.lines ?? [])} answers key`.toLowerCase();
  const rest = sliceLine(row.line, row.section?.end ?? row.item?.end ?? 0);
  const newWord = [...rest.text.matchAll(WORD)].find(
    ([word]) => word.includes(OBJECT_CHARACTER) || !knownText.includes(word.toLowerCase()),
  );
  return sliceLine(rest, Math.min(newWord?.index ?? Infinity, rest.text.search(ENTRY_START)));
}

/** Returns `null` unless a key starts at the cursor. `segments` are those above it. */
export function readAnswerKey(
  cursor: Cursor,
  segments: Segment[],
  questionCount: number,
): AnswerKey | null {
  const headingLength = measureKeyHeading(cursor, questionCount);
  if (headingLength === null) return null;
  const { rows } = cursor;
  const lastNumber = segments.findLast(({ number }) => number)?.number?.value ?? NaN;
  const entries: SectionKeyEntry[] = [];
  let section: Segment | undefined;
  let { index } = cursor;

  for (const row of rows.slice(cursor.index)) {
    const nextRow = rows[index + 1];
    let line = row === cursor.row ? sliceLine(row.line, headingLength) : row.line;
    if (isClosingRemark(line.text) || resumesQuestions(row, nextRow, lastNumber)) break;
    if (isHeading(row)) {
      section = findRepeatedSection(row, segments);
      if (!section && entries.length > 0 && opensNewSection(row, segments)) break;
      line = removeRepeatedTitle(row, section);
    }
    if (hasText(line))
      entries.push(...splitKeyEntries(line, nextRow?.line).map((entry) => ({ ...entry, section })));
    index++;
  }
  return index > cursor.index ? { entries, endIndex: index } : null;
}
