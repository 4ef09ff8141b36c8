/** Cuts a question's lines at every label: items, OR, answers and solutions. */
import { endsAnswer, findAnswerLabels } from './answerBounds';
import { findLineItems } from './inlineItems';
import { moveLeadingTick } from './ticks';
import { findNextLabel, parseLeadingLabel, type Token, type Tokenizer } from './token';
import { parseAnswerLabel, type AnswerLabel } from '../labels/answerLabel';
import { parseQuestionNumber, UNPUNCTUATED_PATTERN } from '../labels/questionNumber';
import { extractMarks } from '../labels/statedMarks';
import { isSeparator } from '../labels/wording';
import { sliceLine, type Line } from '../text/line';

const INLINE_SEPARATOR = /(?<=[.?।\])] +)(?:OR|अथवा)(?= +[^\sa-z])/;
/** Bounds the nesting of alternatives. With more, every OR stays as text. */
const MAX_SEPARATOR_COUNT = 30;

function sliceInline(line: Line, start: number, end?: number): Line {
  const slice = sliceLine(line, start, end);
  return start > 0 ? { ...slice, isInline: true, followsGap: false } : slice;
}

function splitAtSeparator(line: Line): Line[] {
  const match =
    line.role !== 'option' && /OR|अथवा/.test(line.text) && INLINE_SEPARATOR.exec(line.text);
  if (
    !match ||
    parseAnswerLabel(line.text) ||
    /\(\w+\) +$/.test(line.text.slice(0, match.index).replace(/\(\d+\)/, ''))
  )
    return [line];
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

/** Marks after an answer, and text after a bracketed one, belong to the question. */
function addAnswer(tokenizer: Tokenizer, content: Line, label: AnswerLabel, index: number): void {
  const marksStart = content.text.search(/(?<=\S) +(?:\[[\d.½]+\]|[[(][\d.½]+ ?marks?[\])])$/i);
  const unbracketedEnd = marksStart < 0 || label.isSolution ? content.text.length : marksStart;
  const end = label.isBracketed ? findClosingBracket(content.text) : unbracketedEnd;
  const answer = { lines: [sliceLine(content, 0, end)], isSolution: label.isSolution };
  const rest = sliceInline(content, end + 1);
  const hasMarks = (): boolean =>
    tokenizer.tokens.slice(-1).some((token) => 'line' in token && extractMarks(token.line));
  if (rest.text && !label.isBracketed && hasMarks()) answer.lines = [content];
  else if (rest.text) addContent(tokenizer, rest, index);
  tokenizer.tokens.push({ kind: 'answer', answer });
  tokenizer.openAnswer = label.isBracketed && end < content.text.length ? null : answer;
}

/** An alternative may repeat the question's number, or have the next one. */
function removeAlternativeNumber({ tokens, lastLabels }: Tokenizer, line: Line): Line {
  const number =
    tokens.at(-1)?.kind === 'separator' &&
    !lastLabels.has('decimal') &&
    parseQuestionNumber(line.text);
  return number && number.pattern !== UNPUNCTUATED_PATTERN ? sliceLine(line, number.end) : line;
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
