/** Cuts a question's lines at every label: items, OR, answers and solutions. */
import { findLineItems } from './inlineItems';
import { moveLeadingTick } from './ticks';
import {
  findInlineAnswerLabels,
  parseAnswerLabel,
  type Answer,
  type AnswerLabel,
} from '../labels/answerLabel';
import { isNextItem, parseItemLabel, type ItemLabel } from '../labels/itemLabel';
import { parseQuestionNumber, UNPUNCTUATED_PATTERN } from '../labels/questionNumber';
import { extractMarks } from '../labels/statedMarks';
import { isPrompt, isSeparator } from '../labels/wording';
import { sliceLine, type Line } from '../text/line';

/** `line` is the token as typed. */
export type Token =
  | { kind: 'text' | 'separator'; line: Line }
  | { kind: 'item'; line: Line; label: ItemLabel; content: Line }
  | { kind: 'answer'; answer: Answer };

interface Tokenizer {
  lines: Line[];
  tokens: Token[];
  /** The latest label of each style, outside answers. */
  lastLabels: Map<string, ItemLabel>;
  /** The answer that takes the lines which follow. */
  openAnswer: Answer | null;
}

const INLINE_SEPARATOR = /(?<=[.?।\])] +)(?:OR|अथवा)(?= +[^\sa-z])/;
const MAX_OPTION_COUNT = 6;
const LOOKAHEAD_LINE_COUNT = 12;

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

function listFollowingLines({ lines }: Tokenizer, index: number): Line[] {
  return lines.slice(index + 1, index + 1 + LOOKAHEAD_LINE_COUNT);
}

function findNextLabel(tokenizer: Tokenizer, index: number): ItemLabel | null {
  for (const { text } of listFollowingLines(tokenizer, index)) {
    const label = parseItemLabel(text);
    if (label) return label;
  }
  return null;
}

/** After (h), an (i) is a letter. */
function parseLeadingLabel({ lastLabels }: Tokenizer, text: string): ItemLabel | null {
  const label = parseItemLabel(text);
  const isNinthLetter =
    label?.style === 'lowerRoman' && label.value === 1 && lastLabels.get('lowerAlpha')?.value === 8;
  return isNinthLetter ? { ...label, style: 'lowerAlpha', value: 9 } : label;
}

/** In "Q: … A: …", the A is an answer, because neither an option B nor a reason R follows. */
function parseShortAnswerLabel(
  tokenizer: Tokenizer,
  { text }: Line,
  index: number,
): AnswerLabel | null {
  const label = index > 0 && /^A(?:\d+ ?[.:)]|[:.)](?= (?![A-Z]\.)))/.exec(text)?.[0];
  if (!label) return null;
  const texts = [text, ...listFollowingLines(tokenizer, index).map((line) => line.text)];
  const hasSibling = texts.some((other) => /(?:^|[\s(*])[BbCR][.:)]/.test(other));
  return hasSibling ? null : { start: 0, end: label.length, isSolution: false, isBracketed: false };
}

/** Some keys give the answer by repeating its option under the list, with no label. */
function parseRepeatedOption(
  tokenizer: Tokenizer,
  { text, role }: Line,
  index: number,
): AnswerLabel | null {
  const label = role || tokenizer.openAnswer ? null : parseItemLabel(text);
  if (!label) return null;
  const recentTokens = tokenizer.tokens.slice(-MAX_OPTION_COUNT);
  const options = recentTokens.slice(
    recentTokens.findLastIndex(
      (token) => token.kind !== 'item' || token.label.style !== label.style,
    ) + 1,
  );
  const isRepeat =
    listTokenLines(options).some((line) => line.text === text) &&
    !isNextItem(label, findNextLabel(tokenizer, index));
  return isRepeat ? { start: 0, end: 0, isSolution: false, isBracketed: false } : null;
}

/** An answer runs on until the next part or alternative. Its own lists and "or" stay in it. */
function endsAnswer(tokenizer: Tokenizer, line: Line, index: number): boolean {
  if (line.role) return line.role !== 'answer';
  if (/^\W?(?:marks|\S+ marks?\W?$)/i.test(line.text) && extractMarks(line)?.line.text === '')
    return true;
  if (isSeparator(line.text)) {
    const nextLines = listFollowingLines(tokenizer, index);
    const hasOwnAnswer = nextLines.some(
      ({ text }) => parseAnswerLabel(text)?.isSolution === tokenizer.openAnswer?.isSolution,
    );
    return (
      line.text !== 'or' &&
      (hasOwnAnswer ||
        nextLines
          .slice(0, 1)
          .some((next) => isPrompt(sliceLine(next, parseItemLabel(next.text)?.end ?? 0))))
    );
  }
  const label = parseLeadingLabel(tokenizer, line.text);
  if (!label) return false;
  const lastLabel = tokenizer.lastLabels.get(label.style);
  if (lastLabel) return isNextItem(lastLabel, label);
  const precedesOptions = tokenizer.lastLabels.size === 0 && label.value === 1;
  return precedesOptions && /^\(?[a-e]\)?$/i.test(tokenizer.openAnswer?.lines.at(-1)?.text ?? '');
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

function findAnswerLabels(tokenizer: Tokenizer, line: Line, index: number): AnswerLabel[] {
  if (line.role === 'option' || line.role === 'answer') return [];
  const previousText = tokenizer.lines[index - 1]?.text;
  const leadingLabel =
    index === 0
      ? null
      : (parseAnswerLabel(line.text, previousText) ??
        parseShortAnswerLabel(tokenizer, line, index) ??
        parseRepeatedOption(tokenizer, line, index));
  const contentStart = leadingLabel?.end ?? (parseItemLabel(line.text)?.end ?? -2) + 2;
  const inlineLabels = findInlineAnswerLabels(line.text).filter(
    ({ start }) => start >= contentStart,
  );
  return leadingLabel ? [leadingLabel, ...inlineLabels] : inlineLabels;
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
  return tokenizer.tokens;
}

export function listTokenLines(tokens: Token[]): Line[] {
  return tokens.flatMap((token) => (token.kind === 'answer' ? [] : token.line));
}

export function listTokenAnswers(tokens: Token[]): Answer[] {
  return tokens.flatMap((token) => (token.kind === 'answer' ? token.answer : []));
}
