/** Repairs labels that text recognition misread, where the labels around them leave no doubt. */
import { parseQuestionNumber } from '@/lib/questionImport/labels/questionNumber';
import { replaceMatches, type Line } from '@/lib/questionImport/text/line';
import { getFirstCapture } from '@/lib/questionImport/text/patterns';
import { createText } from '@/lib/richText/builders';

import { applyReplacements, findLineMatches, type Replacement } from './lineMatches';

interface NumberReading {
  value: number;
  /** `null` for a number that was read correctly. */
  repair: Replacement | null;
}

const MISMATCHED_BRACKETS = /(?<=^|\s)(?:[{[]([a-e\d])\)|\(([a-e\d])[}\]])/gi;
const BRACKETED_CHARACTER = /(?<=^|\s)(?:\((\S)\)|(©))/g;
/** A misread letter with the labels before and after it, and the letter that was printed. */
const MISREAD_LETTERS: [RegExp, string][] = [
  [/^a[6Bh]c$/, 'b'],
  [/^b[Ceo0©]d$/, 'c'],
  [/^A[83]C$/, 'B'],
  [/^B[cGO0©]D$/, 'C'],
];
/** A number whose Q may be misread as O or 0, its 1 as l, I or a bar, its 0 as O and its 5 as S. */
const SCANNED_NUMBER = /^(?:([QO0])[.,] ?([\dlI|OS]{1,2})(?=[\s.)])|([\dlI|OS]{1,2})(?=[.,)]\s))/;

function repairBrackets(line: Line): Line {
  return replaceMatches(line, MISMATCHED_BRACKETS, (match) => [
    createText(`(${getFirstCapture(match)})`),
  ]);
}

function repairLetters(lines: Line[]): Line[] {
  const labels = findLineMatches(lines, BRACKETED_CHARACTER);
  const symbols = labels.map(({ captures }) => captures.find(Boolean)).join('');
  const repairs = labels.flatMap((label, index) => {
    const context = symbols.slice(index - 1, index + 2);
    const letter = MISREAD_LETTERS.find(([pattern]) => pattern.test(context))?.[1];
    return letter ? { ...label, text: `(${letter})` } : [];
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
