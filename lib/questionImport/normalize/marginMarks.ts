import { parseAnswerLabel } from '@/lib/questionImport/labels/answerLabel';
import { parseQuestionNumber } from '@/lib/questionImport/labels/questionNumber';
import { replaceNodes, sliceNodes, type Line } from '@/lib/questionImport/text/line';
import { createText } from '@/lib/richText/builders';

const MIN_MARGIN_MARKS_COUNT = 3;
const DIGIT_AFTER_SENTENCE = /\S \S*(?<!\b(?:ans|rs|no|fig|q|[a-e]))[.?।] [1-9]$/i;
const ENDING_LENGTH = 30;

function endsWithMarginMarks({ text, role }: Line, previous: Line | undefined): boolean {
  if (role || !/[1-9]/.test(text.slice(-1))) return false;
  const sentence = text.length === 1 ? `${previous?.text} ${text}` : text;
  return (
    DIGIT_AFTER_SENTENCE.test(sentence.slice(-ENDING_LENGTH)) &&
    !/\d\. \d.* \d+\. \d$/.test(sentence.slice(-ENDING_LENGTH)) &&
    !parseAnswerLabel(sentence)
  );
}

/**
 * Marks that were printed in the margin come out of a scan or a PDF as a bare digit after the
 * question. They are put in brackets when at least half of the questions end so.
 */
export function bracketMarginMarks(lines: Line[]): Line[] {
  const markedLines = new Set(
    lines.filter((line, index) => endsWithMarginMarks(line, lines[index - 1])),
  );
  if (markedLines.size < MIN_MARGIN_MARKS_COUNT) return lines;
  if (markedLines.size * 2 < lines.filter(({ text }) => parseQuestionNumber(text)).length)
    return lines;
  return lines.map((line) =>
    markedLines.has(line)
      ? replaceNodes(line, [
          ...sliceNodes(line, 0, line.text.length - 1),
          createText(`[${line.text.slice(-1)}]`),
        ])
      : line,
  );
}
