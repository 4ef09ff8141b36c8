import { extractMarks, type StatedMarks } from '@/lib/questionImport/labels/statedMarks';
import { removeTick } from '@/lib/questionImport/labels/ticks';
import { isEmphasized, removeEmphasis } from '@/lib/questionImport/text/emphasis';
import { hasText, type Line } from '@/lib/questionImport/text/line';
import { continuesSentence, isDisplayed } from '@/lib/questionImport/text/sentences';
import { listTokenAnswers, listTokenLines } from '@/lib/questionImport/tokens/token';
import type { MarkType } from '@/lib/richText/types';

import {
  createDraft,
  separateMarks,
  type Draft,
  type DraftOption,
  type ParseContext,
} from './draft';
import type { ItemList, ListItem } from './itemList';

const ANSWER_EMPHASES: MarkType[] = ['bold', 'underline'];

function createOption({ label, tokens }: ListItem): DraftOption {
  const typedLines = listTokenLines(tokens).filter(hasText);
  const lines = typedLines.map(removeTick);
  return { label, lines, isTicked: lines.some((line, index) => line !== typedLines[index]) };
}

/** One option in bold would give the answer away, yet it is no proof of the answer. */
function removeLoneEmphasis(options: DraftOption[], { warnings }: ParseContext): void {
  for (const emphasis of ANSWER_EMPHASES) {
    const [option, ...others] = options.filter(({ lines }) =>
      lines.some((line) => isEmphasized(line, emphasis)),
    );
    if (!option || others.length > 0) continue;
    option.lines = option.lines.map((line) => removeEmphasis(line, emphasis));
    warnings.add('emphasizedOption');
  }
}

/** Removes and returns the lines under the last option that do not carry it on. */
function takeTrailingLines(options: DraftOption[]): Line[] {
  const lines = options.at(-1)?.lines ?? [];
  if (lines[0]?.role === 'option' || options.slice(0, -1).some((option) => option.lines.length > 1))
    return [];
  const index = lines.findIndex((line, lineIndex) => {
    const previous = lines[lineIndex - 1];
    return (
      previous && !line.isInline && (line.role === 'merged' || !continuesSentence(previous, line))
    );
  });
  return index < 0 ? [] : lines.splice(index);
}

/** Removes and returns the question's marks from the end of its last option, but never all of it. */
function takeClosingMarks(options: DraftOption[]): StatedMarks | null {
  const lines = options.at(-1)?.lines ?? [];
  const lastLine = lines.at(-1);
  const extraction = lastLine && extractMarks(lastLine);
  if (!extraction || (lines.length === 1 && !hasText(extraction.line))) return null;
  lines.splice(-1, 1, extraction.line);
  return extraction.marks;
}

export function parseOptions({ leadIn, items }: ItemList, context: ParseContext): Draft {
  const draft = createDraft(leadIn);
  const options = items.map(createOption);
  const trailing = separateMarks(takeTrailingLines(options));
  if (trailing.lines.some((line) => hasText(line) && !isDisplayed(line)))
    context.warnings.add('trailingText');
  const marks = draft.marks ?? takeClosingMarks(options) ?? trailing.marks;
  removeLoneEmphasis(options, context);
  options.sort((left, right) => left.label.value - right.label.value);
  if (options.some(({ label, lines }, index) => label.value !== index + 1 || lines.length === 0))
    context.warnings.add('missingOption');

  return {
    ...draft,
    stem: [...draft.stem, ...trailing.lines.map((line) => ({ ...line, followsGap: true }))],
    marks,
    answers: [...draft.answers, ...listTokenAnswers(items.flatMap(({ tokens }) => tokens))],
    options,
  };
}
