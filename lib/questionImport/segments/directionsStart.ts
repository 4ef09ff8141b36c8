/** Finds where a passage, shared instructions or a closing remark starts. */
import { extractMarks } from '@/lib/questionImport/labels/statedMarks';
import {
  isClosingRemark,
  isInstruction,
  opensDirections,
  opensPassage,
} from '@/lib/questionImport/labels/wording';
import { hasWord } from '@/lib/questionImport/text/sentences';

import { expectsStem, followsCompleteRow, type Cursor, type OpenQuestion } from './cursor';
import { couldBeNextQuestion } from './numbering';
import { isUnlabeled, listUnlabeledRows } from './row';

const MAX_PASSAGE_ROW_COUNT = 80;
const MENTIONS_QUESTIONS = /questions|प्रश्नों/;

/** Text under a question leaves it only when a question or the end of the section comes next. */
function endsQuestion({ rows, index, row: { line } }: Cursor, question: OpenQuestion): boolean {
  const isRemark = isClosingRemark(line.text);
  const followsOptions =
    question.hasItems && !question.hasAnswer && line.followsGap && hasWord(line);
  // Among unnumbered questions, text after the options is the next stem.
  const isCandidate =
    isRemark || opensPassage(line.text) || (followsOptions && question.segment.number);
  if (!isCandidate || extractMarks(line)) return false;

  const labeledRow = rows[index + listUnlabeledRows(rows, index, MAX_PASSAGE_ROW_COUNT).length];
  if (!labeledRow || labeledRow.section) return isRemark || followsOptions;
  const isSetApart = line.followsGap || question.hasItems || MENTIONS_QUESTIONS.test(line.text);
  return isSetApart && couldBeNextQuestion(labeledRow, question);
}

export function startsDirections(cursor: Cursor): boolean {
  const { row, question } = cursor;
  const { text, role } = row.line;
  if (role || !isUnlabeled(row) || expectsStem(cursor)) return false;
  if (!question) return opensDirections(text) || (opensPassage(text) && !isInstruction(text));
  return followsCompleteRow(cursor) && (opensDirections(text) || endsQuestion(cursor, question));
}
