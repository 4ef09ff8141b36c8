/** Repairs labels that text recognition misread, judging by the labels around them. */
import { parseQuestionNumber } from '@/lib/questionImport/labels/questionNumber';
import { replaceMatches, type Line } from '@/lib/questionImport/text/line';
import { getFirstCapture } from '@/lib/questionImport/text/patterns';
import { createText } from '@/lib/richText/builders';

import {
  applyReplacements,
  findLineMatches,
  type LineMatch,
  type Replacement,
} from './lineMatches';

interface NumberReading {
  value: number;
  /** `null` for a number that was read correctly. */
  repair: Replacement | null;
}

const MISMATCHED_BRACKETS = /(?<=^|\s)(?:[{[]([a-e\d])\)|\(([a-e\d])[}\]])/gi;
const BRACKETED_CHARACTER = /(?<=^|\s)(?:\((\S)\)|(©))/g;
/** The letters of four options, of which the second and third may be misread. */
const SCANNED_LETTERS = /a[b6Bh][cCeo0©]d|A[B83][CcGO0©]D/g;
/** A number whose Q may be misread as O or 0, its 1 as l, I or a bar, its 0 as O and its 5 as S. */
const SCANNED_NUMBER = /^(?:([QO0])[.,] ?([\dlI|OS]{1,2})(?=[\s.)])|([\dlI|OS]{1,2})(?=[.,)]\s))/;

function repairBrackets(line: Line): Line {
  return replaceMatches(line, MISMATCHED_BRACKETS, (match) => [
    createText(`(${getFirstCapture(match)})`),
  ]);
}

/** Options share one line or the third starts a line, unlike the symbols in "charge (e) at distance (d)". */
function hasOptionLayout([first, , third]: LineMatch[]): boolean {
  return third?.start === 0 || third?.lineIndex === first?.lineIndex;
}

function repairLetters(lines: Line[]): Line[] {
  const labels = findLineMatches(lines, BRACKETED_CHARACTER);
  const symbols = labels.map(({ captures }) => captures.find(Boolean)).join('');
  const repairs = [...symbols.matchAll(SCANNED_LETTERS)].flatMap(({ 0: scanned, index }) => {
    const options = labels.slice(index, index + scanned.length);
    if (!hasOptionLayout(options)) return [];
    const letters = scanned.startsWith('a') ? 'abcd' : 'ABCD';
    return options.flatMap((label, position) =>
      scanned[position] === letters[position]
        ? []
        : { ...label, text: `(${letters[position]})`, isDoubtful: scanned[position] !== '©' },
    );
  });
  return applyReplacements(lines, repairs);
}

function correctDigits(text: string): number {
  return Number(text.replace(/[lI|]/g, '1').replaceAll('O', '0').replaceAll('S', '5'));
}

function repairNumbers(lines: Line[]): Line[] {
  const numbers = lines.flatMap(({ text, role }, lineIndex): NumberReading | [] => {
    const typedValue = parseQuestionNumber(text)?.value;
    if (typedValue) return { value: typedValue, repair: null };
    const match = role ? null : SCANNED_NUMBER.exec(text);
    if (!match) return [];
    const [label, prefix, prefixedDigits, digits = prefixedDigits ?? ''] = match;
    const value = correctDigits(digits);
    const correctedLabel = prefix ? `Q${value}` : `${value}`;
    return { value, repair: { lineIndex, start: 0, end: label.length, text: correctedLabel } };
  });
  const repairs = numbers.flatMap(({ value, repair }, index) => {
    const fillsGap =
      (numbers[index - 1]?.value ?? 0) === value - 1 && numbers[index + 1]?.value === value + 1;
    return repair && fillsGap ? repair : [];
  });
  return applyReplacements(lines, repairs);
}

export function repairScannedLabels(lines: Line[]): Line[] {
  return repairNumbers(repairLetters(lines.map(repairBrackets)));
}
