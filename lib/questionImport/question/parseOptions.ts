import type { MarkType } from '@/lib/richText/types';

import {
  createDraft,
  separateMarks,
  type Draft,
  type DraftOption,
  type ParseContext,
} from './draft';
import type { ItemList, ListItem } from './itemList';
import { removeTick } from './ticks';
import { listTokenAnswers, listTokenLines } from './token';
import { extractMarks } from '../labels/statedMarks';
import { hasMarkThroughout, removeMark, type Line } from '../text/line';
import { continuesSentence } from '../text/writeLines';

const EMPHASIS_MARKS: MarkType[] = ['bold', 'underline'];

function createOption({ label, tokens }: ListItem): DraftOption {
  const typedLines = listTokenLines(tokens).filter(({ text }) => text !== '');
  const lines = typedLines.map(removeTick);
  return { label, lines, isTicked: lines.some((line, index) => line !== typedLines[index]) };
}

/** One option in bold would give the answer away, yet it is no proof of the answer. */
function removeLoneEmphasis(options: DraftOption[], { warnings }: ParseContext): void {
  for (const markType of EMPHASIS_MARKS) {
    const [option, ...others] = options.filter(({ lines }) =>
      lines.some((line) => hasMarkThroughout(line, markType)),
    );
    if (!option || others.length > 0) continue;
    option.lines = option.lines.map((line) => removeMark(line, markType));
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

export function parseOptions({ leadIn, items }: ItemList, context: ParseContext): Draft {
  const draft = createDraft(leadIn);
  const options = items.map(createOption);
  const trailing = separateMarks(takeTrailingLines(options));
  if (trailing.lines.some(({ text }) => text.length > 1)) context.warnings.add('trailingText');

  // The question's marks may follow its last option, but are never the whole of it.
  const lastLines = options.at(-1)?.lines ?? [];
  const lastLine = lastLines.at(-1);
  const extraction = lastLine && !draft.marks && extractMarks(lastLine);
  if (extraction && (extraction.line.text || lastLines.length > 1)) {
    lastLines.splice(-1, 1, extraction.line);
    draft.marks = extraction.marks;
  }
  removeLoneEmphasis(options, context);
  options.sort((left, right) => left.label.value - right.label.value);
  if (options.some(({ label, lines }, index) => label.value !== index + 1 || lines.length === 0))
    context.warnings.add('missingOption');

  return {
    ...draft,
    stem: [...draft.stem, ...trailing.lines.map((line) => ({ ...line, followsGap: true }))],
    marks: draft.marks ?? trailing.marks,
    answers: [...draft.answers, ...listTokenAnswers(items.flatMap(({ tokens }) => tokens))],
    options,
  };
}
