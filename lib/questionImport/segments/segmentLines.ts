/** Stage 3: groups lines into a heading, sections, directions and questions. */
import { assignKeyEntries } from '@/lib/questionImport/answerKey/assignKeyEntries';
import { readAnswerKey } from '@/lib/questionImport/answerKey/readAnswerKey';
import type { ItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { extractMarks, parseMarksEach } from '@/lib/questionImport/labels/statedMarks';
import { isInstruction, isPrompt } from '@/lib/questionImport/labels/wording';
import { assertQuestionCount } from '@/lib/questionImport/limits';
import { isPlainText, type Line } from '@/lib/questionImport/text/line';

import { createCursor, openQuestion, recordRow, type Cursor, type OpenQuestion } from './cursor';
import { startsDirections } from './directionsStart';
import { resolveEmptySections } from './emptySections';
import { joinMatchRows } from './matchSections';
import { startsNumberedQuestion } from './numbering';
import { findBodyStart } from './preamble';
import { createRows, type Row } from './row';
import { startsSection } from './sectionStart';
import { createSegment, isQuestionSegment, MAX_SECTION_LINE_COUNT, type Segment } from './segment';
import { startsUnnumberedQuestion } from './unnumbered';

/** Longer text under a section's title is a passage. */
const MAX_SECTION_NOTE_LENGTH = 200;

function isSectionNote({ line, item }: Row, section: Segment): boolean {
  return (
    (!item || isInstruction(line.text)) &&
    isPlainText(line) &&
    line.text.length <= MAX_SECTION_NOTE_LENGTH &&
    section.lines.length < MAX_SECTION_LINE_COUNT
  );
}

/** Returns the segment that starts at the cursor, or `null` when `current` carries on. */
function startSegment(cursor: Cursor, current: Segment | null): Segment | null {
  const { row, question } = cursor;
  const directions = current?.kind === 'directions' ? current : null;
  if (startsNumberedQuestion(cursor)) return createSegment('question', [], row.number);
  if (startsSection(cursor)) {
    const isSubtitle = current && !question && !row.section && !row.item;
    return isSubtitle ? null : createSegment('section');
  }
  const isNote = current?.kind === 'section' && isSectionNote(row, current);
  if (isNote && parseMarksEach(row.line.text) && !row.hasAnswer) return null;
  if (startsDirections(cursor)) return directions ? null : createSegment('directions');
  if (startsUnnumberedQuestion(cursor)) return createSegment('question');
  // Directions print in full, so text that turns out to have an answer is a question.
  if (row.hasAnswer && !question) return createSegment('question', directions?.lines.splice(0));
  const needsDirections = !current || (current.kind === 'section' && !isNote);
  return needsDirections ? createSegment('directions') : null;
}

function segmentBody(rows: Row[], startIndex: number): Segment[] {
  const segments: Segment[] = [];
  let current: Segment | null = null;
  let question: OpenQuestion | null = null;
  let sectionItem: ItemLabel | null = null;
  let questionCount = 0;
  let resumeIndex = startIndex;

  for (const [index, row] of rows.entries()) {
    if (index < resumeIndex) continue;
    const cursor = createCursor(rows, index, row, question);
    const key = readAnswerKey(cursor, segments, questionCount);
    if (key) {
      assignKeyEntries(key.entries, segments);
      resumeIndex = key.endIndex;
      current = question = null;
      continue;
    }
    const segment = startSegment(cursor, current);
    if (segment) {
      segments.push(segment);
      current = segment;
      if (segment.kind === 'section') sectionItem = row.item;
      question = isQuestionSegment(segment) ? openQuestion(segment, sectionItem) : null;
      if (question) assertQuestionCount(++questionCount);
    }
    if (question) recordRow(question, row);
    current?.lines.push(row.line);
  }
  return segments;
}

function flagNumbers(questions: Segment[]): void {
  const usesNumbers = questions.some(({ number }) => number);
  questions.forEach(({ number, lines, warnings }, index) => {
    const previousValue = questions[index - 1]?.number?.value;
    if (number?.value && previousValue && number.value !== 1 && number.value !== previousValue + 1)
      warnings.push('skippedNumber');
    if (number) return;
    const isEvident =
      lines.length > 1 || lines.some((line) => isPrompt(line) || extractMarks(line));
    if (usesNumbers || !isEvident) warnings.push('noNumber');
  });
}

export function segmentLines(lines: Line[]): Segment[] {
  const rows = createRows(lines);
  const bodyStart = findBodyStart(rows);
  const segments = [
    createSegment('heading', lines.slice(0, bodyStart)),
    ...segmentBody(rows, bodyStart),
  ].filter((segment) => segment.lines.length > 0);
  flagNumbers(segments.filter(isQuestionSegment));
  return resolveEmptySections(joinMatchRows(segments));
}
