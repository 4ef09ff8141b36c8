/** Reads a section's title, instructions, "Attempt any N" and marks. */
import type { GenerateId } from '@/lib/common/ids';
import { convertDevanagariDigits } from '@/lib/common/numbers';
import { areMarksValid } from '@/lib/paper/questionValidation';

import type { SectionEntry } from './entry';
import { parseItemLabel } from './labels/itemLabel';
import { parseSectionLabel } from './labels/sectionLabel';
import {
  extractHeadingMarks,
  findMarksEach,
  parseMarksEach,
  type StatedMarks,
} from './labels/statedMarks';
import { COUNT, findNamedType, isCommand, parseAttemptCount } from './labels/wording';
import { joinTexts, removeMatch, type Line } from './text/line';
import { writePlainText } from './text/writeLines';

export interface SectionContext {
  questionCount: number;
  restartsNumbering: boolean;
  /** The paper's heading and general instructions. */
  headingLines: Line[];
  isOnlySection: boolean;
}

/** Printing writes this sentence from `attemptCount`. */
const ATTEMPT_SENTENCE = new RegExp(
  `[[(]?(?:attempt|answer) any (?:${COUNT})(?: questions?)?(?: (?:out )?of(?: the following)?(?: (?:${COUNT}))?(?: questions)?)?(?:[.:]?[\\])]|[.:]|$)`,
  'i',
);
const TRAILING_SEPARATOR = /[,|–—-]$/;

/** Finds the marks that the general instructions give to each question of a section. */
function findGeneralMarks(headingLines: Line[], symbol: string | undefined): number | null {
  const sentences = writePlainText(headingLines).split(/\n|[.।] /);
  const marks = sentences.flatMap((sentence) => {
    const symbols = [
      ...sentence.matchAll(/(?:section|part|खंड|खण्ड)[ –-]+['"]?([^\s'",:]{1,3})(?![a-z])/gi),
    ].map((match) => match[1]?.toUpperCase());
    const namesQuestions = /\d ?(?:to|से|[–-]) ?Q?\.?\d/.test(sentence);
    const applies =
      symbols.length === 0 ? !namesQuestions : symbols.every((other) => other === symbol);
    return (applies && parseMarksEach(convertDevanagariDigits(sentence))) || [];
  });
  return new Set(marks).size === 1 ? (marks[0] ?? null) : null;
}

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

export function buildSectionEntry(
  lines: Line[],
  context: SectionContext,
  generateId: GenerateId,
): SectionEntry {
  const { questionCount, restartsNumbering, headingLines, isOnlySection } = context;
  const text = joinTexts(lines);
  const extractions = lines.map(extractHeadingMarks);
  const allMarks = extractions.flatMap((extraction) => extraction?.marks ?? []);
  const marks = allMarks.find(({ factors, each }) => factors ?? each) ?? allMarks[0] ?? null;
  const attemptCount =
    parseAttemptCount(text) ?? (isOnlySection ? parseAttemptCount(joinTexts(headingLines)) : null);
  const count = Math.min(attemptCount ?? questionCount, questionCount);

  const labelPatterns = attemptCount
    ? [ATTEMPT_SENTENCE, TRAILING_SEPARATOR]
    : [TRAILING_SEPARATOR];
  const textLines = lines
    .map((line, index) => labelPatterns.reduce(removeMatch, extractions[index]?.line ?? line))
    .filter((line) => line.text !== '');
  const titleLines = textLines.slice(0, 1).filter(isTitle);
  return {
    kind: 'section',
    id: generateId(),
    lines,
    fields: {
      title: writePlainText(titleLines).replace(/ ?:$/, ''),
      instructions: writePlainText(textLines.slice(titleLines.length)),
      attemptCount,
      restartsNumbering,
    },
    statedMarks: allMarks.find(({ total }) => total)?.total ?? null,
    defaults: {
      type: findNamedType(text),
      marks:
        parseMarksEach(text) ??
        deriveMarksEach(marks, count) ??
        findGeneralMarks(headingLines, parseSectionLabel(lines[0]?.text ?? '')?.symbol),
    },
  };
}
