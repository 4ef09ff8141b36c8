/** Stage 4: cuts a question's lines at every label: items, OR, answers and solutions. */
import { parseAnswerLabel, type AnswerLabel } from '@/lib/questionImport/labels/answerLabel';
import { parsePunctuatedNumber } from '@/lib/questionImport/labels/questionNumber';
import { extractMarks } from '@/lib/questionImport/labels/statedMarks';
import { moveLeadingTick } from '@/lib/questionImport/labels/ticks';
import { isSeparator } from '@/lib/questionImport/labels/wording';
import { hasText, sliceLine, type Line } from '@/lib/questionImport/text/line';

import { endsAnswer, findAnswerLabels } from './answerBounds';
import { findLineItems } from './inlineItems';
import {
  findNextLabel,
  listTokenLines,
  parseLeadingLabel,
  type Token,
  type Tokenizer,
} from './token';

/** An OR between two sentences of one line. */
const INLINE_SEPARATOR = /(?:OR|अथवा)(?<=[.?।\])] +(?:OR|अथवा))(?= +[^\sa-z])/;
/** Before an OR, this makes it an option's text: "(b) OR (c) NOT". */
const CLOSING_ITEM_LABEL = /\([a-z]+\) +$/i;
/** Only these forms are marks after an answer, where "(2)" may be the answer itself. */
const MARKS_AFTER_ANSWER = /(?<=\S) +(?:\[[\d.½]+\]|[[(][\d.½]+ ?marks?[\])])$/i;
/** Bounds the nesting of alternatives. With more, every OR stays as text. */
const MAX_SEPARATOR_COUNT = 30;

function sliceInline(line: Line, start: number, end?: number): Line {
  const slice = sliceLine(line, start, end);
  return start > 0 ? { ...slice, isInline: true, followsGap: false } : slice;
}

function splitAtSeparator(line: Line): Line[] {
  const match = line.role !== 'option' && INLINE_SEPARATOR.exec(line.text);
  if (!match || parseAnswerLabel(line.text)) return [line];
  if (CLOSING_ITEM_LABEL.test(line.text.slice(0, match.index))) return [line];
  const end = match.index + match[0].length;
  return [sliceLine(line, 0, match.index), sliceLine(line, match.index, end), sliceLine(line, end)];
}

function addContent(tokenizer: Tokenizer, line: Line, index: number): void {
  const { tokens, lastLabels } = tokenizer;
  const leadingLabel = parseLeadingLabel(tokenizer, line.text);
  const labels =
    line.role === 'option' && leadingLabel
      ? [leadingLabel]
      : findLineItems(line.text, leadingLabel, findNextLabel(tokenizer, index));
  const leadIn = sliceLine(line, 0, labels[0]?.start);
  if (leadIn.text) tokens.push({ kind: 'text', line: leadIn });
  labels.forEach((label, labelIndex) => {
    const end = labels[labelIndex + 1]?.start;
    tokens.push({
      kind: 'item',
      label,
      line: sliceInline(line, label.start, end),
      content: sliceLine(line, label.end, end),
    });
    lastLabels.set(label.style, label);
  });
}

function findClosingBracket(text: string): number {
  let depth = 0;
  for (const { 0: bracket, index } of text.matchAll(/[[\]()]/g)) {
    depth += '[('.includes(bracket) ? 1 : -1;
    if (depth < 0) return index;
  }
  return text.length;
}

/** Text after a bracketed answer belongs to the question, and so do marks that it still lacks. */
function findAnswerEnd({ tokens }: Tokenizer, { text }: Line, label: AnswerLabel): number {
  if (label.isBracketed) return findClosingBracket(text);
  const marksStart = label.isSolution ? -1 : text.search(MARKS_AFTER_ANSWER);
  if (marksStart < 0) return text.length;
  return listTokenLines(tokens.slice(-1)).some(extractMarks) ? text.length : marksStart;
}

function addAnswer(tokenizer: Tokenizer, content: Line, label: AnswerLabel, index: number): void {
  const end = findAnswerEnd(tokenizer, content, label);
  const answer = { lines: [sliceLine(content, 0, end)], isSolution: label.isSolution };
  const rest = sliceInline(content, end + 1);
  if (hasText(rest)) addContent(tokenizer, rest, index);
  tokenizer.tokens.push({ kind: 'answer', answer });
  const isClosed = label.isBracketed && end < content.text.length;
  tokenizer.openAnswer = isClosed ? null : answer;
}

/** An alternative may repeat the question's number, or have the next one. */
function removeAlternativeNumber({ tokens, lastLabels }: Tokenizer, line: Line): Line {
  if (tokens.at(-1)?.kind !== 'separator' || lastLabels.has('decimal')) return line;
  return sliceLine(line, parsePunctuatedNumber(line.text)?.end ?? 0);
}

function addLine(tokenizer: Tokenizer, line: Line, index: number): void {
  if (tokenizer.openAnswer && endsAnswer(tokenizer, line, index)) tokenizer.openAnswer = null;
  const labels = findAnswerLabels(tokenizer, line, index);
  const content = sliceLine(line, 0, labels[0]?.start);

  if (content.text) {
    if (tokenizer.openAnswer) tokenizer.openAnswer.lines.push(content);
    else if (line.role === 'stem') tokenizer.tokens.push({ kind: 'text', line: content });
    else if (isSeparator(content.text)) tokenizer.tokens.push({ kind: 'separator', line: content });
    else addContent(tokenizer, removeAlternativeNumber(tokenizer, content), index);
  }
  labels.forEach((label, labelIndex) =>
    addAnswer(tokenizer, sliceLine(line, label.end, labels[labelIndex + 1]?.start), label, index),
  );
}

/** `sourceLines` are without the question's number. */
export function tokenizeQuestion(sourceLines: Line[]): Token[] {
  const lines = sourceLines.flatMap(splitAtSeparator).map(moveLeadingTick);
  const tokenizer: Tokenizer = { lines, tokens: [], lastLabels: new Map(), openAnswer: null };
  lines.forEach((line, index) => addLine(tokenizer, line, index));
  const { tokens } = tokenizer;
  if (tokens.filter(({ kind }) => kind === 'separator').length <= MAX_SEPARATOR_COUNT)
    return tokens;
  return tokens.map((token) => (token.kind === 'separator' ? { ...token, kind: 'text' } : token));
}
