/** Decides which choice each section has, and which sections share one. */
import { parseChoice, type Choice } from '@/lib/questionImport/instructions/questionChoice';
import { writeInstructionText } from '@/lib/questionImport/instructions/references';
import {
  listSectionChoices,
  type SectionChoice,
} from '@/lib/questionImport/instructions/sectionChoices';
import { parseSectionLabel } from '@/lib/questionImport/labels/sectionLabel';
import { isQuestionSegment, type SectionGroup } from '@/lib/questionImport/segments/segment';
import { joinTexts } from '@/lib/questionImport/text/line';

export interface ChoiceGroup extends SectionGroup {
  /** Among the section's own questions. */
  choice: Choice | null;
  /** The same object on each of the adjacent sections that it covers. */
  sharedChoice?: SectionChoice;
}

function getSymbol({ titleLines }: SectionGroup): string {
  return parseSectionLabel(titleLines[0]?.text ?? '')?.symbol ?? '';
}

function parseGroupChoice(
  { titleLines, segments }: SectionGroup,
  instructions = '',
): Choice | null {
  const firstNumber = segments.find(isQuestionSegment)?.number?.value ?? 1;
  return parseChoice(`${instructions}\n${joinTexts(titleLines)}`, firstNumber);
}

/** True when the sections of `choice` are several, adjacent, and have more questions than it takes. */
function canShareChoice({ symbols, attemptCount }: SectionChoice, groups: SectionGroup[]): boolean {
  const isCovered = (group: SectionGroup): boolean => symbols.includes(getSymbol(group));
  const span = groups.slice(groups.findIndex(isCovered), groups.findLastIndex(isCovered) + 1);
  const questionCount = span.flatMap(({ segments }) => segments.filter(isQuestionSegment)).length;
  return (
    symbols.length > 1 && span.length > 1 && span.every(isCovered) && questionCount > attemptCount
  );
}

/** A section's own heading takes priority over the paper's general `instructions`. */
export function assignChoices(groups: SectionGroup[], instructions: string): ChoiceGroup[] {
  const generalChoices = listSectionChoices(instructions, groups.map(getSymbol).filter(Boolean));
  const symbolsWithChoice = groups.filter((group) => parseGroupChoice(group)).map(getSymbol);
  const headingChoices = groups.flatMap(({ titleLines }) =>
    listSectionChoices(writeInstructionText(titleLines), []),
  );
  const singleChoices = [...headingChoices, ...generalChoices].filter(
    ({ symbols }) => symbols.length === 1,
  );
  const sharedChoices = [
    ...headingChoices,
    ...generalChoices.filter(
      ({ symbols }) => !symbols.some((symbol) => symbolsWithChoice.includes(symbol)),
    ),
  ].filter((choice) => canShareChoice(choice, groups));

  return groups.map((group) => {
    const symbol = getSymbol(group);
    const sharedChoice = sharedChoices.find(({ symbols }) => symbols.includes(symbol));
    if (sharedChoice) return { ...group, choice: null, sharedChoice };
    const named = singleChoices.find(({ symbols }) => symbols.includes(symbol));
    const choice =
      parseGroupChoice(group) ??
      (groups.length === 1 ? parseGroupChoice(group, instructions) : null) ??
      (named ? { compulsoryCount: 0, attemptCount: named.attemptCount } : null);
    return { ...group, choice };
  });
}
