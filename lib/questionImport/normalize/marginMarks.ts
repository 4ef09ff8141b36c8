import { parseAnswerLabel } from '@/lib/questionImport/labels/answerLabel';
import { removeItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { parseQuestionNumber } from '@/lib/questionImport/labels/questionNumber';
import { parseSectionLabel } from '@/lib/questionImport/labels/sectionLabel';
import { opensDirections } from '@/lib/questionImport/labels/wording';
import { hasText, replaceRange, type Line } from '@/lib/questionImport/text/line';

const MIN_MARGIN_MARKS_COUNT = 3;
const ENDING_LENGTH = 30;
/** "2", "10" or "1+2". */
const CLOSING_MARKS = /(?:1\d|20|[1-9](?:\+[1-9]){0,4})$/;
const MARKS_AFTER_SENTENCE = new RegExp(
  String.raw`\S \S*(?<!\b(?:ans|rs|no|fig|q|[a-e]))[.?।] ${CLOSING_MARKS.source}`,
  'i',
);
/** "1. 3  2. 4" is a key. */
const NUMBERED_DIGITS = /\d\. \d.* \d+\. \d$/;
const LONE_NUMBER = /^\d+$/;

function endsSentenceWithMarks(text: string): boolean {
  const ending = text.slice(-ENDING_LENGTH);
  return (
    MARKS_AFTER_SENTENCE.test(ending) && !NUMBERED_DIGITS.test(ending) && !parseAnswerLabel(text)
  );
}

/** True for a digit on the last line of a question, unless it is an answer or part of a fraction. */
function closesQuestion(lines: Line[], index: number): boolean {
  const linesAbove = lines.slice(Math.max(0, index - 2), index);
  if (linesAbove.some(({ text }) => LONE_NUMBER.test(text) || parseAnswerLabel(text))) return false;
  if (!linesAbove.map(removeItemLabel).every(hasText)) return false;
  const text = lines[index + 1]?.text;
  return (
    !text || Boolean(parseQuestionNumber(text) ?? parseSectionLabel(text)) || opensDirections(text)
  );
}

function endsWithMarginMarks({ text, role }: Line, index: number, lines: Line[]): boolean {
  if (role || !/\d/.test(text.slice(-1)) || text === '0') return false;
  if (text.length > 1) return endsSentenceWithMarks(text);
  if (LONE_NUMBER.test(lines[index + 1]?.text ?? '')) return false;
  return endsSentenceWithMarks(`${lines[index - 1]?.text} ${text}`) || closesQuestion(lines, index);
}

/**
 * Marks that were printed in the margin come out of a scan or a PDF as a bare number after the
 * question. They are put in brackets when at least half of the questions end so.
 */
export function bracketMarginMarks(lines: Line[]): Line[] {
  const markedLines = new Set(lines.filter(endsWithMarginMarks));
  if (markedLines.size < MIN_MARGIN_MARKS_COUNT) return lines;
  if (markedLines.size * 2 < lines.filter(({ text }) => parseQuestionNumber(text)).length)
    return lines;
  return lines.map((line) => {
    const match = markedLines.has(line) && CLOSING_MARKS.exec(line.text);
    return match ? replaceRange(line, match.index, line.text.length, `[${match[0]}]`) : line;
  });
}
