/** Finds the options or parts on one line, and tells them from references such as "(a) and (b)". */
import { findItemLabels, isNextItem, type ItemLabel } from '@/lib/questionImport/labels/itemLabel';

/** Bounds the search on a line that is full of labels. */
const MAX_SEQUENCE_COUNT = 8;
const CONNECTOR = /^(?:,|,? ?(?:and|or|nor|to|&|और|तथा|एवं|व|या))$/i;
/** What precedes a label, from the most certain to the least, with the labels that it then takes. */
const SPACINGS = [
  { pattern: /(?:\t| {2})$/, minimumCount: 2 },
  { pattern: /[\s,;?:]$/, minimumCount: 2 },
  { pattern: /[^(]$/, minimumCount: 4 },
];

/** What may precede the first label of a list that starts inside a line. */
const LIST_BOUNDARY = /[\s?:)\]]/;
const STEM_END = /[?:]\s*$/;
const COLUMN_GAP = /\s\s|\t/;
/** A quick test that spares most lines the search for labels. */
const LABEL_PUNCTUATION = /[)\]]|\.\s/;

/** Collects the labels that go up from `first` by `step`. */
function followLabels(first: ItemLabel, candidates: ItemLabel[], step: number): ItemLabel[] {
  const labels = [first];
  for (const label of candidates) {
    const previous = labels.at(-1) ?? first;
    const hasSameForm =
      label.style === first.style && label.pattern.endsWith('%.') === first.pattern.endsWith('%.');
    if (hasSameForm && label.start >= previous.end && label.value === previous.value + step)
      labels.push(label);
  }
  return labels;
}

function haveContent(text: string, labels: ItemLabel[]): boolean {
  const contents = labels.map(({ end }, index) => text.slice(end, labels[index + 1]?.start).trim());
  const innerContents = contents.slice(0, -1);
  // A wrapped line may end on a label, but "Both (b) and (c)" is a reference.
  const endsOnReference =
    /^[.,]?$/.test(contents.at(-1) ?? '') &&
    (labels.length < 3 || CONNECTOR.test(innerContents.at(-1) ?? ''));
  return (
    !endsOnReference &&
    !innerContents.includes('') &&
    !innerContents.every((content) => CONNECTOR.test(content))
  );
}

function findSequence(
  text: string,
  first: ItemLabel,
  candidates: ItemLabel[],
  step = 1,
): ItemLabel[] {
  let longest = [first];
  for (const { pattern, minimumCount } of SPACINGS) {
    const spacedLabels = candidates.filter(({ start }) =>
      pattern.test(text.slice(Math.max(0, start - 2), start)),
    );
    const labels = followLabels(first, spacedLabels, step);
    if (
      labels.length >= minimumCount &&
      labels.length > longest.length &&
      haveContent(text, labels)
    )
      longest = labels;
  }
  return longest;
}

/** Finds a list that starts after other text: "Which is prime? (a) 4 (b) 5". */
function findInnerSequence(
  text: string,
  candidates: ItemLabel[],
  nextLabel: ItemLabel | null,
): ItemLabel[] {
  const firstLabels = candidates.filter(
    ({ value, start }) => value === 1 && LIST_BOUNDARY.test(text.charAt(start - 1)),
  );
  let longest: ItemLabel[] = [];
  for (const first of firstLabels.slice(0, MAX_SEQUENCE_COUNT)) {
    const labels = findSequence(text, first, candidates);
    const count = labels.length + (isNextItem(labels.at(-1) ?? first, nextLabel) ? 1 : 0);
    // Sentences end in "A." and "B." too, so that form needs more evidence.
    const followsStem = STEM_END.test(text.slice(0, first.start));
    const minimumCount = first.pattern === '%.' && !followsStem ? 4 : 2;
    const replacesReference = labels.length === longest.length && first.style === longest[0]?.style;
    if (count >= minimumCount && (labels.length > longest.length || replacesReference))
      longest = labels;
  }
  return longest;
}

/** Options in two columns read (a) (c), then (b) (d). */
function findColumnSequence(
  text: string,
  first: ItemLabel,
  [second, ...others]: ItemLabel[],
  continuesBelow: boolean,
): ItemLabel[] {
  if (!second || others.length > 0 || first.value !== (continuesBelow ? 1 : 2)) return [];
  const isInitial =
    second.pattern === '%.' && !COLUMN_GAP.test(text.slice(second.start - 2, second.start));
  return isInitial ? [] : findSequence(text, first, [second], 2);
}

/**
 * Returns the labels that start items in `text`. `leadingLabel` is the one at its start, and
 * `nextLabel` starts the next labelled line.
 */
export function findLineItems(
  text: string,
  leadingLabel: ItemLabel | null,
  nextLabel: ItemLabel | null,
): ItemLabel[] {
  const contentStart = leadingLabel?.end ?? 0;
  const candidates = LABEL_PUNCTUATION.test(text.slice(contentStart))
    ? findItemLabels(text).filter(({ start }) => start >= contentStart)
    : [];
  if (!leadingLabel) return findInnerSequence(text, candidates, nextLabel);
  if (candidates.length === 0) return [leadingLabel];

  const continuesBelow = isNextItem(leadingLabel, nextLabel);
  const row = findSequence(text, leadingLabel, candidates);
  // When the next label is on the line below, a short row is a reference: "(a) Both (b) and (c)".
  if (row.length > (continuesBelow ? 3 : 1)) return row;
  const columns = findColumnSequence(text, leadingLabel, candidates, continuesBelow);
  if (columns.length > 1) return columns;
  const otherLabels = candidates.filter(({ style }) => style !== leadingLabel.style);
  return [leadingLabel, ...findInnerSequence(text, otherLabels, nextLabel)];
}
