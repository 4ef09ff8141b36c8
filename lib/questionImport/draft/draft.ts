import { sumMarks } from '@/lib/paper/marks';
import type { QuestionType } from '@/lib/paper/question';
import type { Answer } from '@/lib/questionImport/labels/answerLabel';
import type { ItemNumber } from '@/lib/questionImport/labels/itemLabel';
import { extractMarks, type StatedMarks } from '@/lib/questionImport/labels/statedMarks';
import type { Line } from '@/lib/questionImport/text/line';
import { continuesSentence, startsInLowerCase } from '@/lib/questionImport/text/sentences';
import { listTokenAnswers, listTokenLines, type Token } from '@/lib/questionImport/tokens/token';
import type { EntryWarning } from '@/lib/questionImport/warnings';

export type ListKind = 'options' | 'parts';

export interface DraftOption {
  label: ItemNumber;
  lines: Line[];
  isTicked?: boolean;
}

export interface DraftMatch {
  leftItems: Line[];
  rightItems: Line[];
  /** Indexes of a left item and its right item. */
  pairs: [number, number][];
}

/** A question's structure, before its marks and answers are resolved. */
export interface Draft {
  /** Set on a part. */
  label?: ItemNumber;
  stem: Line[];
  marks: StatedMarks | null;
  answers: Answer[];
  options: DraftOption[];
  match?: DraftMatch;
  parts: Draft[];
  attemptCount: number | null;
  alternatives: Draft[];
}

export interface ParseContext {
  /** The number of part levels around the draft. */
  depth: number;
  /** The teacher's choice for the outermost list. */
  listKind?: ListKind;
  /** The type that the section's heading or the lead-in names. */
  namedType: QuestionType | null;
  /** The type that the teacher chose. */
  chosenType?: QuestionType;
  warnings: Set<EntryWarning>;
}

/** Forms that are marks even where the sentence goes on. */
const CERTAIN_MARKS = /\]$|marks?\)/i;

/** Takes the marks out of `sourceLines`. Marks on several lines add up. */
export function separateMarks(
  sourceLines: Line[],
  extract = extractMarks,
): { lines: Line[]; marks: StatedMarks | null } {
  const found: StatedMarks[] = [];
  const lines = sourceLines.map((line, index) => {
    const nextLine = sourceLines[index + 1];
    const isMidSentence =
      nextLine &&
      startsInLowerCase(nextLine) &&
      !CERTAIN_MARKS.test(line.text) &&
      continuesSentence(line, nextLine);
    const extraction = isMidSentence ? null : extract(line);
    if (extraction) found.push(extraction.marks);
    return extraction?.line ?? line;
  });
  const marks =
    found.length > 1 ? { total: sumMarks(found.map(({ total }) => total ?? 0)) || null } : found[0];
  return { lines, marks: marks ?? null };
}

export function hasStatedMarks({ marks, parts, alternatives }: Draft): boolean {
  return marks !== null || [...parts, ...alternatives].some(hasStatedMarks);
}

/** Creates a draft whose stem is all of `tokens`, apart from marks and answers. */
export function createDraft(tokens: Token[], extract = extractMarks): Draft {
  const { lines: stem, marks } = separateMarks(listTokenLines(tokens), extract);
  return {
    stem,
    marks,
    answers: listTokenAnswers(tokens),
    options: [],
    parts: [],
    attemptCount: null,
    alternatives: [],
  };
}
