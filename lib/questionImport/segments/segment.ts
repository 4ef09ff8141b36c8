import type { Answer } from '@/lib/questionImport/labels/answerLabel';
import type { QuestionNumber } from '@/lib/questionImport/labels/questionNumber';
import type { Line } from '@/lib/questionImport/text/line';
import type { EntryWarning } from '@/lib/questionImport/warnings';

/** A section's title and notes. Further lines are directions. */
export const MAX_SECTION_LINE_COUNT = 4;

/** The run of lines that makes one entry of the review. */
export interface Segment {
  kind: 'heading' | 'section' | 'directions' | 'question';
  lines: Line[];
  number: QuestionNumber | null;
  /** From a key that follows the questions. */
  keyAnswers: Answer[];
  warnings: EntryWarning[];
}

/** A section's heading with the segments under it. */
export interface SectionGroup {
  /** Empty for what comes before the first section. */
  titleLines: Line[];
  segments: Segment[];
}

export function groupBySection(segments: Segment[]): SectionGroup[] {
  const groups: SectionGroup[] = [{ titleLines: [], segments: [] }];
  for (const segment of segments) {
    if (segment.kind === 'section') groups.push({ titleLines: segment.lines, segments: [] });
    else groups.at(-1)?.segments.push(segment);
  }
  return groups.filter((group) => group.titleLines.length + group.segments.length > 0);
}

export function createSegment(
  kind: Segment['kind'],
  lines: Line[] = [],
  number: QuestionNumber | null = null,
): Segment {
  return { kind, lines, number, keyAnswers: [], warnings: [] };
}

export function isQuestionSegment({ kind }: Segment): boolean {
  return kind === 'question';
}
