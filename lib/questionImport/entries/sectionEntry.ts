/** Reads a section's title, instructions, "Attempt any N" and marks. */
import type { GenerateId } from '@/lib/common/ids';
import { convertDevanagariDigits } from '@/lib/common/numbers';
import { areMarksValid } from '@/lib/paper/questionValidation';
import { listSectionSymbols, type Choice } from '@/lib/questionImport/labels/choice';
import { COUNT } from '@/lib/questionImport/labels/counts';
import { parseItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { parseSectionLabel } from '@/lib/questionImport/labels/sectionLabel';
import {
  extractHeadingMarks,
  findMarksEach,
  parseMarksEach,
  type StatedMarks,
} from '@/lib/questionImport/labels/statedMarks';
import { findNamedType, isCommand } from '@/lib/questionImport/labels/wording';
import { joinTexts, removeMatch, type Line } from '@/lib/questionImport/text/line';
import { writePlainText } from '@/lib/questionImport/text/writeLines';

import type { SectionEntry } from './entry';

export interface SectionContext {
  questionCount: number;
  restartsNumbering: boolean;
  /** The paper's heading and general instructions. */
  headingLines: Line[];
  choice: Choice | null;
}

/** Printing writes this sentence from `attemptCount`. */
const ATTEMPT_SENTENCE = new RegExp(
  `[[(]?(?:attempt|answer) any (?:${COUNT})(?: questions?)?(?: (?:out )?of(?: the following)?(?: (?:${COUNT}))?(?: questions)?| from this section)?(?:[.:]?[\\])]|[.:]|$)|^किन्हीं (?:${COUNT}) प्रश्नों के उत्तर (?:दीजिए|दें)।?$`,
  'i',
);
const TRAILING_SEPARATOR = /[,|–—-]$/;

/** Finds the marks that the general instructions give to each question of a section. */
function findGeneralMarks(headingLines: Line[], symbol: string | undefined): number | null {
  const sentences = writePlainText(headingLines).split(/\n|[.।] /);
  const marks = sentences.flatMap((sentence) => {
    const symbols = listSectionSymbols(sentence);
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
  const { questionCount, restartsNumbering, headingLines, choice } = context;
  const text = joinTexts(lines);
  const extractions = lines.map(extractHeadingMarks);
  const allMarks = extractions.flatMap((extraction) => extraction?.marks ?? []);
  const marks = allMarks.find(({ factors, each }) => factors ?? each) ?? allMarks[0] ?? null;
  const { compulsoryCount = 0, attemptCount: chosenCount = null } = choice ?? {};
  const count = Math.min(compulsoryCount + (chosenCount ?? questionCount), questionCount);
  // With compulsory questions, the choice and the stated total reach beyond this section.
  const attemptCount = compulsoryCount === 0 ? chosenCount : null;
  const statedMarks = compulsoryCount === 0 ? allMarks.find(({ total }) => total)?.total : null;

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
    statedMarks: statedMarks ?? null,
    defaults: {
      type: findNamedType(text),
      marks:
        parseMarksEach(text) ??
        deriveMarksEach(marks, count) ??
        findGeneralMarks(headingLines, parseSectionLabel(lines[0]?.text ?? '')?.symbol),
    },
  };
}

/** A section's choice covers all its questions, so those after compulsory ones get their own. */
export function buildChoiceSection(
  { defaults }: SectionEntry,
  attemptCount: number,
  generateId: GenerateId,
): SectionEntry {
  return {
    kind: 'section',
    id: generateId(),
    lines: [],
    fields: { title: '', instructions: '', attemptCount, restartsNumbering: false },
    statedMarks: null,
    defaults,
  };
}
