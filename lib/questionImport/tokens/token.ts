import type { Answer } from '@/lib/questionImport/labels/answerLabel';
import { parseItemLabel, type ItemLabel } from '@/lib/questionImport/labels/itemLabel';
import type { Line } from '@/lib/questionImport/text/line';

/** `line` is the token as typed. */
export type Token =
  | { kind: 'text' | 'separator'; line: Line }
  | { kind: 'item'; line: Line; label: ItemLabel; content: Line }
  | { kind: 'answer'; answer: Answer };

export interface Tokenizer {
  lines: Line[];
  tokens: Token[];
  /** The latest label of each style, outside answers. */
  lastLabels: Map<string, ItemLabel>;
  /** The answer that takes the lines which follow. */
  openAnswer: Answer | null;
}

const LOOKAHEAD_LINE_COUNT = 12;

export function listFollowingLines({ lines }: Tokenizer, index: number): Line[] {
  return lines.slice(index + 1, index + 1 + LOOKAHEAD_LINE_COUNT);
}

export function findNextLabel(tokenizer: Tokenizer, index: number): ItemLabel | null {
  for (const { text } of listFollowingLines(tokenizer, index)) {
    const label = parseItemLabel(text);
    if (label) return label;
  }
  return null;
}

/** After (h), an (i) is a letter. */
export function parseLeadingLabel({ lastLabels }: Tokenizer, text: string): ItemLabel | null {
  const label = parseItemLabel(text);
  const isNinthLetter =
    label?.style === 'lowerRoman' && label.value === 1 && lastLabels.get('lowerAlpha')?.value === 8;
  return isNinthLetter ? { ...label, style: 'lowerAlpha', value: 9 } : label;
}

export function listTokenLines(tokens: Token[]): Line[] {
  return tokens.flatMap((token) => (token.kind === 'answer' ? [] : token.line));
}

export function listTokenAnswers(tokens: Token[]): Answer[] {
  return tokens.flatMap((token) => (token.kind === 'answer' ? token.answer : []));
}
