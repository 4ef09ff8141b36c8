/** Tells the start of an answer key from the answer of a single question. */
import { removeItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { parseKeyHeading } from '@/lib/questionImport/labels/keyLabel';
import { isTaskHeading, parseSectionLabel } from '@/lib/questionImport/labels/sectionLabel';
import { findNamedType } from '@/lib/questionImport/labels/wording';
import type { Cursor } from '@/lib/questionImport/segments/cursor';
import { sliceLine, type Line } from '@/lib/questionImport/text/line';

import { countLetterEntries, splitKeyEntries } from './keyEntries';

/** These also label the answer of one question. */
const SINGULAR_HEADING = /^\W*(?:correct |model )?(?:answer|ans)\W*$|^उत्तर[\s:–-]*$/i;
const DEFINITE_HEADING = /answer ?key|scheme|माला|कुंजी/i;
const LOOKAHEAD_LINE_COUNT = 2;

function hasKeyEntries(line: Line): boolean {
  return (
    parseSectionLabel(line.text) !== null ||
    isTaskHeading(removeItemLabel(line).text) ||
    splitKeyEntries(line).some(({ number }) => number !== null)
  );
}

/** True for two or more numbers with option letters, unless they pair the items of a match. */
function isLetterKey({ question }: Cursor, lines: Line[]): boolean {
  const [firstCount = 0, secondCount = 0] = lines.map(({ text }) => countLetterEntries(text));
  const isMatch = findNamedType(question?.segment.lines[0]?.text ?? '') === 'match';
  return firstCount > 0 && firstCount + secondCount > 1 && !isMatch;
}

/** True when "Answers:" directly follows numbered parts, whose answers it then lists. */
function followsNumberedParts({ row, question }: Cursor, questionCount: number): boolean {
  const innerNumber = question?.innerNumber;
  if (!innerNumber || innerNumber.pattern === '(%)' || innerNumber.isInterrupted) return false;
  return questionCount === 1 || !row.line.followsGap;
}

function startsKey(cursor: Cursor, heading: string, questionCount: number): boolean {
  const { rows, index, row, question } = cursor;
  const rest = sliceLine(row.line, heading.length);
  const nextLines = rows.slice(index + 1, index + 1 + LOOKAHEAD_LINE_COUNT).map(({ line }) => line);

  if (!heading || SINGULAR_HEADING.test(heading)) {
    const couldBeOptions =
      !heading && !row.line.followsGap && (!question?.hasItems || question.innerNumber !== null);
    return (
      questionCount > 1 &&
      !couldBeOptions &&
      isLetterKey(cursor, rest.text ? [rest, ...nextLines] : nextLines)
    );
  }
  if (DEFINITE_HEADING.test(heading))
    return !rest.text || hasKeyEntries(rest) || row.nextNumbered?.number?.value === 1;
  return (
    !followsNumberedParts(cursor, questionCount) &&
    (rest.text ? [rest] : nextLines.slice(0, 1)).some(hasKeyEntries)
  );
}

/** Returns the length of the key's heading, 0 for a key without one, and `null` for no key. */
export function measureKeyHeading(cursor: Cursor, questionCount: number): number | null {
  const { text, role } = cursor.row.line;
  if (role || questionCount === 0) return null;
  const heading = parseKeyHeading(text);
  if (!heading && countLetterEntries(text) === 0) return null;
  return startsKey(cursor, heading, questionCount) ? heading.length : null;
}
