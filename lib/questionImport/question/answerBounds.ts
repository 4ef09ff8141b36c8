/** Finds where an answer starts and ends among a question's lines. */
import {
  findNextLabel,
  listFollowingLines,
  listTokenLines,
  parseLeadingLabel,
  type Tokenizer,
} from './token';
import { findInlineAnswerLabels, parseAnswerLabel, type AnswerLabel } from '../labels/answerLabel';
import { isNextItem, parseItemLabel } from '../labels/itemLabel';
import { extractMarks } from '../labels/statedMarks';
import { isPrompt, isSeparator } from '../labels/wording';
import { sliceLine, type Line } from '../text/line';

const MAX_OPTION_COUNT = 6;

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
export function endsAnswer(tokenizer: Tokenizer, line: Line, index: number): boolean {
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

export function findAnswerLabels(tokenizer: Tokenizer, line: Line, index: number): AnswerLabel[] {
  if (line.role === 'option' || line.role === 'answer') return [];
  const previousText = tokenizer.lines[index - 1]?.text;
  const leadingLabel =
    parseAnswerLabel(line.text, previousText) ??
    parseShortAnswerLabel(tokenizer, line, index) ??
    parseRepeatedOption(tokenizer, line, index);
  const contentStart = leadingLabel?.end ?? (parseItemLabel(line.text)?.end ?? -2) + 2;
  const inlineLabels = findInlineAnswerLabels(line.text).filter(
    ({ start }) => start >= contentStart,
  );
  return leadingLabel ? [leadingLabel, ...inlineLabels] : inlineLabels;
}
