/** The third stage: groups lines into a heading, sections, directions and questions. */
import { extractMarks } from '../labels/statedMarks';
import { isInstruction, isPrompt } from '../labels/wording';
import { assertQuestionCount } from '../limits';
import { consumeAnswerKey } from './answerKey';
import { startsDirections, startsSection } from './boundaries';
import { readInnerNumber, startsNumberedQuestion } from './numbering';
import { findBodyStart } from './preamble';
import {
  createRows,
  createSegment,
  getRowContent,
  type Cursor,
  type OpenQuestion,
  type Row,
  type Segment,
} from './segment';
import { startsUnnumberedQuestion } from './unnumbered';
import { sliceLine, type Line } from '../text/line';

/** Longer text under a section's title is a passage. */
const MAX_SECTION_NOTE_LENGTH = 200;
const MAX_SECTION_LINE_COUNT = 4;

function isSectionNote({ line, item }: Row, section: Segment): boolean {
  return (
    (!item || isInstruction(line.text)) &&
    !line.block &&
    line.nodes.every(({ type }) => type === 'text') &&
    line.text.length <= MAX_SECTION_NOTE_LENGTH &&
    section.lines.length < MAX_SECTION_LINE_COUNT
  );
}

/** Returns the segment that starts at the cursor, or `null` when `current` carries on. */
function startSegment(cursor: Cursor, current: Segment | null): Segment | null {
  const { row } = cursor;
  if (startsNumberedQuestion(cursor)) return createSegment('question', [], row.number);
  const isUnderTitle = current !== null && current.kind !== 'question' && !row.section && !row.item;
  if (startsSection(cursor)) return isUnderTitle ? null : createSegment('section', []);
  if (startsDirections(cursor))
    return current?.kind === 'directions' ? null : createSegment('directions', []);
  if (startsUnnumberedQuestion(cursor)) return createSegment('question', []);
  // Directions print in full, so text that turns out to have an answer is a question.
  if (row.hasAnswer && !cursor.question)
    return createSegment('question', current?.kind === 'directions' ? current.lines.splice(0) : []);
  const needsDirections = !current || (current.kind === 'section' && !isSectionNote(row, current));
  return needsDirections ? createSegment('directions', []) : null;
}

function recordRow(question: OpenQuestion, row: Row): void {
  const isFirstRow = question.segment.lines.length === 0;
  const innerNumber = isFirstRow ? null : readInnerNumber(row);
  if (innerNumber) question.innerNumber = innerNumber;
  else if (question.innerNumber && (row.item || row.hasAnswer))
    question.innerNumber.isInterrupted = true;
  question.hasItems ||= row.hasInlineItems || (!isFirstRow && row.item !== null);
  question.hasAnswer ||= row.hasAnswer;
}

function flagNumbers(questions: Segment[]): void {
  const usesNumbers = questions.some(({ number }) => number);
  questions.forEach(({ number, lines, warnings }, index) => {
    const previous = questions[index - 1];
    const step = (number?.value ?? NaN) - (previous?.number?.value ?? NaN);
    if (!Number.isNaN(step) && step !== 1 && number?.value !== 1) warnings.push('skippedNumber');
    if (number) return;
    const isEvident =
      lines.length > 1 || lines.some((line) => isPrompt(line) || extractMarks(line));
    if (usesNumbers || !isEvident) warnings.push('noNumber');
  });
}

/**
 * A section with no question would not print. Its text is a question when it asks something, as
 * in "IV. Write an essay", and otherwise joins the section that follows.
 */
function resolveEmptySections(segments: Segment[]): Segment[] {
  const result: Segment[] = [];
  for (let index = 0, segment = segments[0]; segment; segment = segments[++index]) {
    const directions = segments[index + 1]?.kind === 'directions' ? segments[index + 1] : undefined;
    const next = segments[index + (directions ? 2 : 1)];
    if (segment.kind !== 'section' || next?.kind === 'question') {
      result.push(segment);
      continue;
    }
    if (directions) index++;
    const lines = [...segment.lines, ...(directions?.lines ?? [])];
    const [title] = createRows(lines.slice(0, 1));
    if (title?.item) {
      const label = sliceLine(title.line, 0, title.item.end);
      result.push(
        createSegment('section', [label]),
        createSegment('question', [getRowContent(title), ...lines.slice(1)]),
      );
    } else if (directions || lines.slice(1).some(isPrompt)) {
      result.push(
        createSegment('section', lines.slice(0, 1)),
        createSegment('question', lines.slice(1)),
      );
    } else if (next && lines.length <= MAX_SECTION_LINE_COUNT) {
      next.lines.unshift(...lines);
    } else {
      result.push(createSegment('directions', lines));
    }
  }
  return result;
}

export function segmentLines(lines: Line[]): Segment[] {
  const rows = createRows(lines);
  let index = findBodyStart(rows);
  const segments = index > 0 ? [createSegment('heading', lines.slice(0, index))] : [];
  const questions: Segment[] = [];
  let current: Segment | null = null;
  let question: OpenQuestion | null = null;

  for (let row = rows[index]; row; row = rows[index]) {
    const cursor: Cursor = { rows, index, row, question };
    const keyEndIndex = consumeAnswerKey(cursor, segments, questions.length);
    if (keyEndIndex > index) {
      index = keyEndIndex;
      current = question = null;
      continue;
    }
    const segment = startSegment(cursor, current);
    if (segment) {
      segments.push(segment);
      current = segment;
      question =
        segment.kind === 'question'
          ? { segment, hasItems: false, hasAnswer: false, innerNumber: null }
          : null;
      if (question) assertQuestionCount(questions.push(segment));
    }
    if (question) recordRow(question, row);
    current?.lines.push(row.line);
    index++;
  }
  flagNumbers(questions);
  return resolveEmptySections(segments.filter((segment) => segment.lines.length > 0));
}
