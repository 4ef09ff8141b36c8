import type { GenerateId } from '@/lib/common/ids';
import { convertDevanagariDigits } from '@/lib/common/numbers';
import { convertPlainText } from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import type { RichText } from '@/lib/richText/types';

import { buildDirectionsEntry, listQuestionEntries, type SplitEntry } from './entries/entry';
import { buildHeadingEntries } from './entries/headingEntry';
import { buildQuestionEntry, createQuestionSource } from './entries/questionEntry';
import { buildChoiceSection, buildSectionEntry, type SectionContext } from './entries/sectionEntry';
import { parseChoice, parseSectionChoice, type Choice } from './labels/choice';
import { parseSectionLabel } from './labels/sectionLabel';
import { assertTextSize } from './limits';
import { normalizeLines } from './normalize/normalizeLines';
import { readLines } from './read/readLines';
import type { Segment } from './segments/segment';
import { segmentLines } from './segments/segmentLines';
import { joinTexts, type Line } from './text/line';
import { writePlainText } from './text/writeLines';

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

/** The section's own heading takes priority over the paper's general `instructions`. */
function findChoice(
  { titleLines, segments }: SectionGroup,
  instructions: string,
  isOnlySection: boolean,
): Choice | null {
  const firstNumber = segments.find(({ kind }) => kind === 'question')?.number?.value ?? 1;
  const heading = joinTexts(titleLines);
  const ownChoice = parseChoice(heading, firstNumber);
  if (ownChoice) return ownChoice;
  if (isOnlySection) return parseChoice(`${instructions}\n${heading}`, firstNumber);
  const label = parseSectionLabel(titleLines[0]?.text ?? '');
  return label && parseSectionChoice(instructions, label.symbol);
}

function buildGroupEntries(
  { titleLines, segments }: SectionGroup,
  context: SectionContext,
  generateId: GenerateId,
): SplitEntry[] {
  const section = buildSectionEntry(titleLines, context, generateId);
  const entries = segments.map(({ kind, lines, ...fields }): SplitEntry =>
    kind === 'question'
      ? buildQuestionEntry(
          createQuestionSource(lines, { ...fields, defaults: section.defaults }),
          generateId,
        )
      : buildDirectionsEntry(lines, generateId),
  );
  const { compulsoryCount = 0, attemptCount = 0 } = context.choice ?? {};
  const lastCompulsory = listQuestionEntries(entries)[compulsoryCount - 1];
  if (lastCompulsory && compulsoryCount < context.questionCount) {
    const choiceSection = buildChoiceSection(section, attemptCount, generateId);
    entries.splice(entries.indexOf(lastCompulsory) + 1, 0, choiceSection);
  }
  return titleLines.length > 0 || section.fields.attemptCount ? [section, ...entries] : entries;
}

/**
 * Splits a paper into its heading, sections, directions and questions, in reading order. Only
 * labels are dropped, and no answer is guessed. Throws `QuestionImportError` past a limit.
 */
export function splitQuestions(richText: RichText, generateId: GenerateId): SplitEntry[] {
  assertTextSize(getPlainText(richText));
  const segments = segmentLines(normalizeLines(readLines(richText.content)));
  const headingLines = segments.find(({ kind }) => kind === 'heading')?.lines ?? [];
  const groups = groupBySection(segments);
  const instructions = convertDevanagariDigits(writePlainText(headingLines));

  const bodyEntries = groups.flatMap((group, index) => {
    const questions = group.segments.filter(({ kind }) => kind === 'question');
    const context = {
      questionCount: questions.length,
      restartsNumbering: index > 0 && questions[0]?.number?.value === 1,
      headingLines,
      choice: findChoice(group, instructions, groups.length === 1),
    };
    return buildGroupEntries(group, context, generateId);
  });
  return [...buildHeadingEntries(headingLines, generateId), ...bodyEntries];
}

/** Splits typed, pasted or scanned text. */
export function splitText(text: string, generateId: GenerateId): SplitEntry[] {
  assertTextSize(text);
  return splitQuestions(convertPlainText(text), generateId);
}
