/** Builds the review's entries from segments, with what the instructions say about each question. */
import type { GenerateId } from '@/lib/common/ids';
import {
  findRangeMarks,
  listRangeMarks,
  type RangeMarks,
} from '@/lib/questionImport/instructions/marksRules';
import type { Choice } from '@/lib/questionImport/instructions/questionChoice';
import { writeInstructionText } from '@/lib/questionImport/instructions/references';
import {
  groupBySection,
  isQuestionSegment,
  type SectionGroup,
  type Segment,
} from '@/lib/questionImport/segments/segment';

import { assignChoices, type ChoiceGroup } from './assignChoices';
import {
  buildDirectionsEntry,
  listQuestionEntries,
  type QuestionDefaults,
  type SectionEntry,
  type SplitEntry,
} from './entry';
import { buildHeadingEntries } from './headingEntry';
import { buildQuestionEntry, createQuestionSource } from './questionEntry';
import { buildChoiceSection, buildSectionEntry } from './sectionEntry';

function restartsNumbering({ segments }: SectionGroup, index: number): boolean {
  return index > 0 && segments.find(isQuestionSegment)?.number?.value === 1;
}

function listOwnRanges({ titleLines, segments }: SectionGroup): RangeMarks[] {
  const directionsLines = segments.flatMap(({ kind, lines }) =>
    kind === 'directions' ? lines : [],
  );
  return listRangeMarks(writeInstructionText([...titleLines, ...directionsLines]));
}

function buildItemEntries(
  segments: Segment[],
  { type, marks: sectionMarks }: QuestionDefaults,
  ranges: RangeMarks[],
  generateId: GenerateId,
): SplitEntry[] {
  return segments.map(({ kind, lines, ...fields }) => {
    if (kind !== 'question') return buildDirectionsEntry(lines, generateId);
    const marks = findRangeMarks(ranges, fields.number?.value ?? 0) ?? sectionMarks;
    return buildQuestionEntry(
      createQuestionSource(lines, { ...fields, defaults: { type, marks } }),
      generateId,
    );
  });
}

/** A section's choice covers all its questions, so those after compulsory ones get their own. */
function separateOptionalQuestions(
  entries: SplitEntry[],
  choice: Choice | null,
  generateId: GenerateId,
): SplitEntry[] {
  const questions = listQuestionEntries(entries);
  const lastCompulsory = choice && questions[choice.compulsoryCount - 1];
  if (!lastCompulsory || lastCompulsory === questions.at(-1)) return entries;
  const index = entries.indexOf(lastCompulsory) + 1;
  const section = buildChoiceSection(choice.attemptCount, generateId);
  return [...entries.slice(0, index), section, ...entries.slice(index)];
}

function buildBodyEntries(
  groups: ChoiceGroup[],
  instructions: string,
  generateId: GenerateId,
): SplitEntry[] {
  const hasRestarts = groups.some(restartsNumbering);
  // Where numbers restart, "Questions 1 to 5" could be those of any section.
  const generalRanges = hasRestarts ? [] : listRangeMarks(instructions);
  const entries: SplitEntry[] = [];
  let parent: SectionEntry | undefined;

  groups.forEach((group, index) => {
    const { titleLines, segments, choice, sharedChoice } = group;
    const hasNumbers = segments.some(({ number }) => number);
    const restarts = hasNumbers ? restartsNumbering(group, index) : hasRestarts && index > 0;
    if (sharedChoice !== groups[index - 1]?.sharedChoice) {
      parent = sharedChoice && buildChoiceSection(sharedChoice.attemptCount, generateId, restarts);
      if (parent) entries.push(parent);
    }
    const questionCount = segments.filter(isQuestionSegment).length;
    const context = { questionCount, restartsNumbering: restarts, instructions, choice };
    const section = buildSectionEntry(titleLines, context, generateId);
    if (titleLines.length > 0 || section.fields.attemptCount)
      entries.push({ ...section, parentId: parent?.id });
    const ranges = [...listOwnRanges(group), ...generalRanges];
    const items = buildItemEntries(segments, section.defaults, ranges, generateId);
    entries.push(...separateOptionalQuestions(items, choice, generateId));
  });
  return entries;
}

export function buildEntries(segments: Segment[], generateId: GenerateId): SplitEntry[] {
  const headingLines = segments.find(({ kind }) => kind === 'heading')?.lines ?? [];
  const instructions = writeInstructionText(headingLines);
  const groups = groupBySection(segments.filter(({ kind }) => kind !== 'heading'));
  return [
    ...buildHeadingEntries(headingLines, generateId),
    ...buildBodyEntries(assignChoices(groups, instructions), instructions, generateId),
  ];
}
