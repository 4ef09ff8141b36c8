/** A paper prints one style of option labels, so "Both (1) and (2)" must follow it. */
import type { QuestionEntry, SplitEntry } from '@/lib/questionImport/entries/entry';
import { findItemLabels, ITEM_SYMBOL, parseItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { formatListNumber } from '@/lib/richText/listLabels';
import { getPlainText, mapText } from '@/lib/richText/traversal';
import type { NumberStyle, RichText } from '@/lib/richText/types';

const BRACKETED_LABEL = new RegExp(String.raw`(?<!\w)\((${ITEM_SYMBOL})\)`, 'g');

/** True when `content` names two or more options, all of which come before `position`. */
function refersToOptions(content: RichText, style: NumberStyle, position: number): boolean {
  const labels = getPlainText(content).match(BRACKETED_LABEL)?.map(parseItemLabel) ?? [];
  return (
    labels.length > 1 && labels.every((label) => label?.style === style && label.value < position)
  );
}

function relabelText(text: string, style: NumberStyle): string {
  return text.replace(
    BRACKETED_LABEL,
    (label) => `(${formatListNumber(parseItemLabel(label)?.value ?? 1, style)})`,
  );
}

function relabelEntry(entry: QuestionEntry, style: NumberStyle): QuestionEntry {
  const { question, optionStyle } = entry;
  const references = question.options.filter(
    ({ content }, index) =>
      optionStyle && index > 1 && refersToOptions(content, optionStyle, index + 1),
  );
  if (references.length === 0) return entry;
  // The labels may then be those of statements.
  if (findItemLabels(getPlainText(question.stem)).some((label) => label.style === optionStyle))
    return entry;
  const options = question.options.map((option) =>
    references.includes(option)
      ? { ...option, content: mapText(option.content, (text) => relabelText(text, style)) }
      : option,
  );
  return { ...entry, question: { ...question, options } };
}

export function relabelReferences(entries: SplitEntry[], style: NumberStyle): SplitEntry[] {
  return entries.map((entry) => (entry.kind === 'question' ? relabelEntry(entry, style) : entry));
}
