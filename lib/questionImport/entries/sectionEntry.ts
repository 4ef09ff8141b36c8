/** Reads a section's title, instructions, "Attempt any N" and marks. */
import type { GenerateId } from '@/lib/common/ids';
import type { Section } from '@/lib/paper/paper';
import { areMarksValid } from '@/lib/paper/questionValidation';
import { findSectionMarks } from '@/lib/questionImport/instructions/marksRules';
import type { Choice } from '@/lib/questionImport/instructions/questionChoice';
import { removeAttemptSentence } from '@/lib/questionImport/labels/attemptCount';
import { parseItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { parseSectionLabel } from '@/lib/questionImport/labels/sectionLabel';
import {
  extractHeadingMarks,
  findMarksEach,
  parseMarksEach,
  type StatedMarks,
} from '@/lib/questionImport/labels/statedMarks';
import { findNamedType, isCommand, removeEmoji } from '@/lib/questionImport/labels/wording';
import { hasText, joinTexts, removeMatch, type Line } from '@/lib/questionImport/text/line';
import { writePlainText } from '@/lib/questionImport/text/writeLines';

import { NO_DEFAULTS, type SectionEntry } from './entry';

export interface SectionContext {
  questionCount: number;
  restartsNumbering: boolean;
  /** The paper's heading and general instructions. */
  instructions: string;
  choice: Choice | null;
}

const TRAILING_SEPARATOR = /[,|–—-]$/;

function deriveMarksEach(marks: StatedMarks | null, count: number): number | null {
  const share = (marks?.total ?? 0) / count;
  const marksEach =
    findMarksEach(marks, count) ?? marks?.factors?.[1] ?? (Number.isInteger(share) ? share : 0);
  return areMarksValid(marksEach) ? marksEach : null;
}

function isTitle({ text, isHeading }: Line): boolean {
  return (
    Boolean(isHeading || parseSectionLabel(text) || parseItemLabel(text)) ||
    !(isCommand(text) || /[.:।]$/.test(text))
  );
}

/** Leaves out the marks and the choice, which printing writes from the section's fields. */
function readTexts(lines: Line[], hasChoice: boolean): Pick<Section, 'title' | 'instructions'> {
  const textLines = lines
    .map((line) => removeEmoji(extractHeadingMarks(line)?.line ?? line))
    .map((line) => removeMatch(hasChoice ? removeAttemptSentence(line) : line, TRAILING_SEPARATOR))
    .filter(hasText);
  const titleLines = textLines.slice(0, 1).filter(isTitle);
  return {
    title: writePlainText(titleLines).replace(/ ?:$/, ''),
    instructions: writePlainText(textLines.slice(titleLines.length)),
  };
}

function findDefaultMarks(
  lines: Line[],
  allMarks: StatedMarks[],
  context: SectionContext,
): number | null {
  const { questionCount, choice, instructions } = context;
  const attemptedCount = Math.min(
    choice ? choice.compulsoryCount + choice.attemptCount : Infinity,
    questionCount,
  );
  const marks = allMarks.find(({ factors, each }) => factors ?? each) ?? allMarks[0] ?? null;
  return (
    parseMarksEach(joinTexts(lines)) ??
    deriveMarksEach(marks, attemptedCount) ??
    findSectionMarks(instructions, parseSectionLabel(lines[0]?.text ?? '')?.symbol)
  );
}

export function buildSectionEntry(
  lines: Line[],
  context: SectionContext,
  generateId: GenerateId,
): SectionEntry {
  const { restartsNumbering, choice } = context;
  const allMarks = lines.flatMap((line) => extractHeadingMarks(line)?.marks ?? []);
  // The choice and the stated total then reach into the section of the optional questions.
  const hasCompulsory = Boolean(choice?.compulsoryCount);
  const attemptCount = hasCompulsory ? null : (choice?.attemptCount ?? null);
  return {
    kind: 'section',
    id: generateId(),
    lines,
    fields: { ...readTexts(lines, attemptCount !== null), attemptCount, restartsNumbering },
    statedMarks: hasCompulsory ? null : (allMarks.find(({ total }) => total)?.total ?? null),
    defaults: {
      type: findNamedType(joinTexts(lines)),
      marks: findDefaultMarks(lines, allMarks, context),
    },
  };
}

/** An untitled section that exists only to hold a choice. */
export function buildChoiceSection(
  attemptCount: number,
  generateId: GenerateId,
  restartsNumbering = false,
): SectionEntry {
  return {
    kind: 'section',
    id: generateId(),
    lines: [],
    fields: { title: '', instructions: '', attemptCount, restartsNumbering },
    statedMarks: null,
    defaults: NO_DEFAULTS,
  };
}
