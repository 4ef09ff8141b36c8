import type { GenerateId } from '@/lib/common/ids';
import { convertPlainText } from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import type { RichText } from '@/lib/richText/types';

import { buildDirectionsEntry, type SplitEntry } from './entry';
import { buildHeadingEntries } from './headingEntry';
import { assertTextSize } from './limits';
import { buildQuestionEntry, createQuestionSource } from './questionEntry';
import { buildSectionEntry } from './sectionEntry';
import type { Segment } from './segments/segment';
import { segmentLines } from './segments/segmentLines';
import type { Line } from './text/line';
import { readLines } from './text/readLines';
import { unfoldLayout } from './text/unfoldLayout';

interface SectionGroup {
  /** Empty for the questions before the first section heading. */
  titleLines: Line[];
  segments: Segment[];
}

function groupBySection(segments: Segment[]): SectionGroup[] {
  const groups: SectionGroup[] = [{ titleLines: [], segments: [] }];
  for (const segment of segments) {
    if (segment.kind === 'section') groups.push({ titleLines: segment.lines, segments: [] });
    else if (segment.kind !== 'heading') groups.at(-1)?.segments.push(segment);
  }
  return groups.filter((group) => group.titleLines.length + group.segments.length > 0);
}

/**
 * Splits a paper into its heading, sections, directions and questions, in reading order. Only
 * labels are dropped, and no answer is guessed. Throws `QuestionImportError` past a limit.
 */
export function splitQuestions(richText: RichText, generateId: GenerateId): SplitEntry[] {
  assertTextSize(getPlainText(richText));
  const segments = segmentLines(unfoldLayout(readLines(richText.content)));
  const headingLines = segments.find(({ kind }) => kind === 'heading')?.lines ?? [];
  const groups = groupBySection(segments);

  const bodyEntries = groups.flatMap((group, index): SplitEntry[] => {
    const questions = group.segments.filter(({ kind }) => kind === 'question');
    const context = {
      questionCount: questions.length,
      restartsNumbering: index > 0 && questions[0]?.number?.value === 1,
      headingLines,
      isOnlySection: groups.length === 1,
    };
    const section = buildSectionEntry(group.titleLines, context, generateId);
    const items = group.segments.map(({ kind, lines, ...fields }) =>
      kind === 'question'
        ? buildQuestionEntry(
            createQuestionSource(lines, { ...fields, defaults: section.defaults }),
            generateId,
          )
        : buildDirectionsEntry(lines, generateId),
    );
    return group.titleLines.length > 0 || section.fields.attemptCount ? [section, ...items] : items;
  });
  return [...buildHeadingEntries(headingLines, generateId), ...bodyEntries];
}

/** Splits typed, pasted or scanned text. */
export function splitText(text: string, generateId: GenerateId): SplitEntry[] {
  assertTextSize(text);
  return splitQuestions(convertPlainText(text), generateId);
}
