/** A paper prints one style of option labels, so "Both (1) and (2)" must follow it. */
import type { Question } from '@/lib/paper/question';
import type { QuestionEntry, SplitEntry } from '@/lib/questionImport/entries/entry';
import { findItemLabels, ITEM_SYMBOL, parseItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { formatListNumber } from '@/lib/richText/listLabels';
import { getPlainText, mapText } from '@/lib/richText/traversal';
import type { NumberStyle } from '@/lib/richText/types';

const BRACKETED_LABEL = new RegExp(String.raw`(?<![\w)])\((${ITEM_SYMBOL})\)`, 'g');
const OPTIONALLY_BRACKETED_LABEL = String.raw`\(?(${ITEM_SYMBOL})\)?`;
/** "Both 1 and 2" or "Only (1)", in which a symbol may be a label or a value. */
const LOOSE_REFERENCE = new RegExp(
  `^(?:[Bb]oth|[Oo]nly|[Ee]ither|[Nn]either) ${OPTIONALLY_BRACKETED_LABEL}(?: (?:and|&|n?or) ${OPTIONALLY_BRACKETED_LABEL})?[.]?$`,
);
const NAMED_STATEMENT = /(?:[Ss]tatement|कथन)[ -]?[1IA]\b/;

/** True when `text` names two or more options, all of which come before `position`. */
function refersToOptions(text: string, style: NumberStyle, position: number): boolean {
  const labels = text.match(BRACKETED_LABEL)?.map(parseItemLabel) ?? [];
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

/** True when the labels may be those of statements, or of a figure that the first options name too. */
function hasOtherLabels({ stem, options }: Question, style: NumberStyle): boolean {
  const texts = [stem, ...options.slice(0, 2).map(({ content }) => content)].map(getPlainText);
  return (
    texts.some((text) => findItemLabels(text).some((label) => label.style === style)) ||
    NAMED_STATEMENT.test(getPlainText(stem))
  );
}

function relabelEntry(entry: QuestionEntry, style: NumberStyle): QuestionEntry {
  const { question, optionStyle } = entry;
  if (!optionStyle) return entry;
  const references = question.options.filter(({ content }, index) => {
    const text = getPlainText(content);
    return refersToOptions(text, optionStyle, index + 1) && relabelText(text, style) !== text;
  });
  if (references.length === 0 || hasOtherLabels(question, optionStyle)) return entry;
  const options = question.options.map((option) =>
    references.includes(option)
      ? { ...option, content: mapText(option.content, (text) => relabelText(text, style)) }
      : option,
  );
  return {
    ...entry,
    question: { ...question, options },
    warnings: [...entry.warnings, 'relabeledReference'],
  };
}

/** Flags an option that may name other options by labels that the paper does not print. */
function flagLooseReferences(entry: QuestionEntry, style: NumberStyle): QuestionEntry {
  const { question, optionStyle, warnings } = entry;
  if (!optionStyle || optionStyle === style) return entry;
  const hasLooseReference = question.options.some(({ content }) => {
    const symbol = LOOSE_REFERENCE.exec(getPlainText(content))?.[1];
    return symbol !== undefined && parseItemLabel(`(${symbol})`)?.style === optionStyle;
  });
  return hasLooseReference && !hasOtherLabels(question, optionStyle)
    ? { ...entry, warnings: [...warnings, 'possibleReference'] }
    : entry;
}

export function relabelReferences(entries: SplitEntry[], style: NumberStyle): SplitEntry[] {
  return entries.map((entry) =>
    entry.kind === 'question' ? flagLooseReferences(relabelEntry(entry, style), style) : entry,
  );
}
