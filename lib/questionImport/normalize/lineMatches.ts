/** Finds a pattern across lines, so that each match can be judged by its neighbours. */
import { addDoubtfulLabel, replaceRange, type Line } from '@/lib/questionImport/text/line';

export interface LineMatch {
  lineIndex: number;
  start: number;
  end: number;
  captures: string[];
}

export interface Replacement extends Omit<LineMatch, 'captures'> {
  text: string;
  /** True when the replaced text may be content, so that the review must name it. */
  isDoubtful?: boolean;
}

/** Lists the matches of the global `pattern` in reading order. Cells with a known role are skipped. */
export function findLineMatches(lines: Line[], pattern: RegExp): LineMatch[] {
  return lines.flatMap(({ text, role }, lineIndex) => {
    if (role || text.search(pattern) < 0) return [];
    return [...text.matchAll(pattern)].map((match) => ({
      lineIndex,
      start: match.index,
      end: match.index + match[0].length,
      captures: match.slice(1),
    }));
  });
}

/** `replacements` are in reading order. */
export function applyReplacements(lines: Line[], replacements: Replacement[]): Line[] {
  const result = [...lines];
  for (const { lineIndex, start, end, text, isDoubtful } of [...replacements].reverse()) {
    const line = result[lineIndex];
    if (!line) continue;
    const editedLine = replaceRange(line, start, end, text);
    result[lineIndex] = isDoubtful
      ? addDoubtfulLabel(editedLine, line.text.slice(start, end))
      : editedLine;
  }
  return result;
}
