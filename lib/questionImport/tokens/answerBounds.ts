/** Finds where an answer starts and ends among a question's lines. */
import {
  findInlineAnswerLabels,
  parseAnswerLabel,
  type AnswerLabel,
} from '@/lib/questionImport/labels/answerLabel';
import {
  isNextItem,
  isOptionLetter,
  parseItemLabel,
  removeItemLabel,
} from '@/lib/questionImport/labels/itemLabel';
import { isOnlyMarks } from '@/lib/questionImport/labels/statedMarks';
import { isPrompt, isSeparator } from '@/lib/questionImport/labels/wording';
import { hasText, sliceLine, type Line } from '@/lib/questionImport/text/line';

import {
  findNextLabel,
  listFollowingLines,
  listTokenLines,
  parseLeadingLabel,
  type Tokenizer,
} from './token';

const MAX_OPTION_COUNT = 6;
/** "A:" or "A1.", but not the initial of "A. P. J. Kalam". */
const SHORT_ANSWER_LABEL = /^A(?:\d+ ?[.:)]|[:.)](?= (?![A-Z]\.)))/;
/** After an A, these show that it labels an option or an assertion. */
const SIBLING_LABEL = /(?:^|[\s(*])[BbCR][.:)]/;
/** Without the word, "[2]" under an answer may be part of it. */
const WORDED_MARKS = /^\W?(?:marks|\S+ marks?\W?$)/i;

function createLabel(length: number): AnswerLabel {
  return { start: 0, end: length, isSolution: false, isBracketed: false };
}

/** The A of "Q: … A: …". */
function parseShortAnswerLabel(
  tokenizer: Tokenizer,
  line: Line,
  index: number,
): AnswerLabel | null {
  const label = index > 0 && SHORT_ANSWER_LABEL.exec(line.text)?.[0];
  if (!label) return null;
  const lines = [line, ...listFollowingLines(tokenizer, index)];
  return lines.some(({ text }) => SIBLING_LABEL.test(text)) ? null : createLabel(label.length);
}

/** Some keys give the answer by repeating its option under the list, with no label. */
function parseRepeatedOption(tokenizer: Tokenizer, line: Line, index: number): AnswerLabel | null {
  const label = line.role || tokenizer.openAnswer ? null : parseItemLabel(line.text);
  if (!label) return null;
  const tokens = tokenizer.tokens.slice(-MAX_OPTION_COUNT);
  const listStart =
    tokens.findLastIndex((token) => token.kind !== 'item' || token.label.style !== label.style) + 1;
  const isRepeat = listTokenLines(tokens.slice(listStart)).some(({ text }) => text === line.text);
  return isRepeat && !isNextItem(label, findNextLabel(tokenizer, index)) ? createLabel(0) : null;
}

/** True when the OR at `index` is followed by another question, and not by another solution. */
function precedesAlternative(tokenizer: Tokenizer, index: number): boolean {
  const nextLines = listFollowingLines(tokenizer, index);
  const hasOwnAnswer = nextLines.some(
    ({ text }) => parseAnswerLabel(text)?.isSolution === tokenizer.openAnswer?.isSolution,
  );
  return hasOwnAnswer || nextLines.slice(0, 1).map(removeItemLabel).some(isPrompt);
}

/** An answer runs on until the next part or alternative. Its own lists and "or" stay in it. */
export function endsAnswer(tokenizer: Tokenizer, line: Line, index: number): boolean {
  const { lastLabels, openAnswer } = tokenizer;
  if (line.role) return line.role !== 'answer';
  if (WORDED_MARKS.test(line.text) && isOnlyMarks(line)) return true;
  if (isSeparator(line.text)) return line.text !== 'or' && precedesAlternative(tokenizer, index);
  const label = parseLeadingLabel(tokenizer, line.text);
  if (!label) return false;
  const lastLabel = lastLabels.get(label.style);
  if (lastLabel) return isNextItem(lastLabel, label);
  // The answer's letter may come before the options.
  const startsOptions = lastLabels.size === 0 && label.value === 1;
  return startsOptions && isOptionLetter(openAnswer?.lines.at(-1)?.text ?? '');
}

export function findAnswerLabels(tokenizer: Tokenizer, line: Line, index: number): AnswerLabel[] {
  if (line.role === 'option' || line.role === 'answer') return [];
  const inlineLabels = findInlineAnswerLabels(line.text);
  const leadingLabel =
    parseAnswerLabel(line.text, tokenizer.lines[index - 1]?.text) ??
    parseShortAnswerLabel(tokenizer, line, index) ??
    parseRepeatedOption(tokenizer, line, index);
  if (leadingLabel)
    return [leadingLabel, ...inlineLabels.filter(({ start }) => start >= leadingLabel.end)];
  // The first word of an item is its text: "(a) Solution: a uniform mixture".
  return inlineLabels.filter(({ start }) => hasText(removeItemLabel(sliceLine(line, 0, start))));
}
