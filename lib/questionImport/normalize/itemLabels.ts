/** Rewrites as "(A)" the labels that show only by coming in sequence: "A/", "a.iron", "🅰". */
import { isNextItem, parseItemSymbol } from '@/lib/questionImport/labels/itemLabel';
import { replaceMatches, type Line } from '@/lib/questionImport/text/line';
import { createText } from '@/lib/richText/builders';

import { applyReplacements, findLineMatches, type LineMatch } from './lineMatches';

interface LabelForm {
  /** Global. It captures the letter. */
  pattern: RegExp;
  /** The shortest sequence that is not chance. */
  minimumCount: number;
}

/** An equals sign later in the line shows algebra: "a/sin A = b/sin B". */
const LABEL_FORMS: LabelForm[] = [
  { pattern: /(?<=^|\s)([a-e])\/(?= |[a-z]{3}[^=]{0,200}$)/gi, minimumCount: 2 }, // A/ iron
  { pattern: /(?<=^|\s)([a-e])[>\]}](?= |[a-z]{3})/gi, minimumCount: 3 }, // A> iron
  { pattern: /(?<=^|\s)([a-e])[:–-](?=(?: |[a-z]{3})[^=]{0,200}$)/gi, minimumCount: 3 }, // A-iron B-zinc
  { pattern: /(?<=^|\s)([a-e])\.(?=[a-z]{2}|\d)/gi, minimumCount: 3 }, // a.iron b.zinc
  { pattern: /^([A-E])(?=\s+(?!(?:is|has|can|and) )[^\s=:–-])/g, minimumCount: 4 }, // "A iron" but not "A is"
];
/** An option may be wrapped over this many lines. */
const MAX_OPTION_LINE_COUNT = 3;
const LIST_START = /(?:^|[?:_]\s+)$/;
/** The code points of 🅰, 🅐, Ⓐ and ⓐ. */
const ENCLOSED_A_CODES = [0x1f170, 0x1f150, 0x24b6, 0x24d0];
const LETTERS_BY_ENCLOSED = new Map(
  ENCLOSED_A_CODES.flatMap((code) =>
    [...'ABCDE'].map((letter, index) => [String.fromCodePoint(code + index), letter] as const),
  ),
);
const ENCLOSED_LETTER = /[Ⓐ-Ⓔⓐ-ⓔ]|\uD83C[\uDD70-\uDD74\uDD50-\uDD54]/g;

function continuesSequence(previous: LineMatch | undefined, match: LineMatch): boolean {
  const previousNumber = parseItemSymbol(previous?.captures[0] ?? '');
  if (!previous || !previousNumber || match.lineIndex - previous.lineIndex > MAX_OPTION_LINE_COUNT)
    return false;
  return isNextItem(previousNumber, parseItemSymbol(match.captures[0] ?? ''));
}

/** Groups the matches that run A, B, C… from the start of a line or the end of a stem. */
function findSequences(lines: Line[], pattern: RegExp): LineMatch[][] {
  const sequences: LineMatch[][] = [];
  for (const match of findLineMatches(lines, pattern)) {
    const { lineIndex, start, captures } = match;
    const sequence = sequences.at(-1);
    const isFirstLetter = captures[0]?.toUpperCase() === 'A';
    if (continuesSequence(sequence?.at(-1), match)) sequence?.push(match);
    else if (
      isFirstLetter &&
      LIST_START.test(lines[lineIndex]?.text.slice(Math.max(0, start - 4), start) ?? '')
    )
      sequences.push([match]);
  }
  return sequences;
}

function normalizeForm(lines: Line[], { pattern, minimumCount }: LabelForm): Line[] {
  const labels = findSequences(lines, pattern).filter(({ length }) => length >= minimumCount);
  return applyReplacements(
    lines,
    labels.flat().map((match) => ({ ...match, text: `(${match.captures[0]})` })),
  );
}

export function normalizeItemLabels(lines: Line[]): Line[] {
  const plainLines = lines.map((line) =>
    replaceMatches(line, ENCLOSED_LETTER, ([letter]) => [
      createText(`(${LETTERS_BY_ENCLOSED.get(letter)})`),
    ]),
  );
  return LABEL_FORMS.reduce(normalizeForm, plainLines);
}
