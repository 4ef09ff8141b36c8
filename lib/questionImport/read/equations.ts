/** Finds typed LaTeX, and tells its dollar signs from money. */
import {
  OBJECT_CHARACTER,
  replaceMatches,
  replaceNodes,
  type Line,
} from '@/lib/questionImport/text/line';
import { compilePatterns, getFirstCapture } from '@/lib/questionImport/text/patterns';
import { createEquation, createText } from '@/lib/richText/builders';

const MAX_EQUATION_LINE_COUNT = 30;
const MAX_JOINED_LENGTH = 2000;
const EQUATION = compilePatterns(
  [
    /\$\$(.{1,4000}?)\$\$/,
    /\\\[(.{1,4000}?)\\\]/,
    /\\\((.{1,4000}?)\\\)/,
    // As in Pandoc, the signs touch their content and no digit follows, so "$5 and $8" is money.
    /(?<!\\)\$(?![\s,;?)])((?:\\.|[^$\\])+)(?<!\s)\$(?!\d)/,
    // Spaced signs hold one letter, or an operator and no word: "$ x $", "$ x^2 $".
    /(?<![\\\d])\$ ([a-zA-Z]|(?![^$]* [a-z]{3,} )[^$]{0,200}[\\^_=+][^$]{0,200}) \$(?! ?\d)/,
  ],
  'g',
);
const DISPLAY_DELIMITER = /^(?:\$\$|\\\[)/;
const NON_EQUATION = compilePatterns(
  [
    /^\$[\d.,]+ [^\\^=]*[a-z]{2} [^\\^=]*\$$/, // $5 and 8$
    /^\\\[[\d.½]+( marks?)?\\\]$/, // \[2 marks\], as Markdown escapes it
  ],
  'i',
);
const OPENING_DELIMITER = /\$\$|\\\[|\\\(|\$(?=[a-zA-Z\\]|\d\S*[a-z^])/;
const CLOSING_DOLLAR_SIGN = /^[^$]*[^\s$(]\$(?!\d)/;

export function parseEquations(line: Line): Line {
  return replaceMatches(line, EQUATION, (match) => {
    const latex = getFirstCapture(match).trim();
    if (!latex || latex.includes(OBJECT_CHARACTER) || NON_EQUATION.test(match[0])) return null;
    return [createEquation(latex, DISPLAY_DELIMITER.test(match[0]))];
  });
}

/** Returns how many of the lines from `nextIndex` on belong to an equation that `line` leaves open. */
function countEquationLines({ text }: Line, lines: Line[], nextIndex: number): number {
  if (text.length > MAX_JOINED_LENGTH || !/[$\\]/.test(text)) return 0;
  const opening = OPENING_DELIMITER.exec(text.replace(EQUATION, ''))?.[0];
  if (!opening) return 0;
  if (opening === '$') return CLOSING_DOLLAR_SIGN.test(lines[nextIndex]?.text ?? '') ? 1 : 0;
  const closing = opening.replace('[', ']').replace('(', ')');
  const nextLines = lines.slice(nextIndex, nextIndex + MAX_EQUATION_LINE_COUNT);
  const lastIndex = nextLines.findIndex((line) => line.block || line.text.includes(closing));
  return nextLines[lastIndex]?.block ? 0 : lastIndex + 1;
}

/** Puts each equation that is typed over several lines on one line. */
export function joinEquationLines(lines: Line[]): Line[] {
  const joinedLines: Line[] = [];
  let pendingCount = 0;
  lines.forEach((line, index) => {
    const openLine = pendingCount > 0 ? joinedLines.pop() : undefined;
    const joinedLine = openLine
      ? replaceNodes(openLine, [...openLine.nodes, createText(' '), ...line.nodes])
      : line;
    joinedLines.push(joinedLine);
    // Another equation may open on the line where one closes.
    pendingCount =
      pendingCount > 1 ? pendingCount - 1 : countEquationLines(joinedLine, lines, index + 1);
  });
  return joinedLines;
}
