/** Tells an OR between whole questions from one that offers a choice within a part. */
import type { ItemLabel } from '@/lib/questionImport/labels/itemLabel';
import type { Token } from '@/lib/questionImport/tokens/token';

import { classifyList } from './classifyList';
import { createDraft, type ParseContext } from './draft';
import { findItemList, hasOwnMarks, type ItemList } from './itemList';

/** A case study has this many parts or more, and offers its choice in the last one. */
const MIN_CASE_STUDY_PART_COUNT = 3;

function listLabels(tokens: Token[]): ItemLabel[] {
  return tokens.flatMap((token) => (token.kind === 'item' ? token.label : []));
}

/** `after` stands for the whole of `list`, unless it fits the last part better. */
function replacesAllParts({ leadIn, items }: ItemList, after: Token[]): boolean {
  if (!items.slice(0, -1).some(hasOwnMarks))
    return leadIn.length === 0 || items.length < MIN_CASE_STUDY_PART_COUNT;
  const marks = createDraft(after).marks?.total;
  const lastPartMarks = createDraft(items.at(-1)?.tokens ?? []).marks?.total;
  return Boolean(marks && lastPartMarks && marks !== lastPartMarks);
}

function separatesWholeQuestions(before: Token[], after: Token[], context: ParseContext): boolean {
  if (before.length === 0 || after.length === 0) return false;
  const [labelBefore] = listLabels(before);
  if (!labelBefore) return true;
  const labelsAfter = listLabels(after);
  const [labelAfter] = labelsAfter;
  // In "(a) … OR (b) …", the list goes on.
  if (labelAfter && labelAfter.value > 1) return false;
  const list = findItemList(before);
  if (!list) return labelsAfter.every(({ value }) => value === 1);
  const restartsList = labelAfter?.style === labelBefore.style;
  return (
    restartsList || classifyList(list, context).kind === 'options' || replacesAllParts(list, after)
  );
}

/** Returns the tokens of each alternative, or a single group when there is no choice. */
export function splitAlternatives(tokens: Token[], context: ParseContext): Token[][] {
  const separatorIndexes = tokens.flatMap(({ kind }, index) => (kind === 'separator' ? index : []));
  const alternatives: Token[][] = [];
  let start = 0;
  separatorIndexes.forEach((index, position) => {
    const before = tokens.slice(start, index);
    const after = tokens.slice(index + 1, separatorIndexes[position + 1]);
    if (!separatesWholeQuestions(before, after, context)) return;
    alternatives.push(before);
    start = index + 1;
  });
  return [...alternatives, tokens.slice(start)];
}
