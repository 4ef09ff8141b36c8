/** Turns typed markup into nodes: LaTeX, Markdown and WhatsApp emphasis, and blanks. */
import { createBlank, createEquation, createText } from '@/lib/richText/builders';
import type { InlineNode, MarkType } from '@/lib/richText/types';

import {
  addMark,
  OBJECT_CHARACTER,
  replaceMatches,
  replaceNodes,
  sliceNodes,
  type Line,
} from './line';

const MAX_EQUATION_LINE_COUNT = 30;
const MAX_JOINED_LENGTH = 2000;
const MARKUP_CHARACTER = /[$\\*_…]|\.{5}/;
const EQUATION = new RegExp(
  [
    /\$\$(.{1,4000}?)\$\$/,
    /\\\[(.{1,4000}?)\\\]/,
    /\\\((.{1,4000}?)\\\)/,
    // As in Pandoc, the signs touch their content and no digit follows, so "$5 and $8" is money.
    /(?<!\\)\$(?![\s,;?)])((?:\\.|[^$\\])+)(?<!\s)\$(?!\d)/,
    /(?<![\\\d])\$ ([a-zA-Z]|(?![^$]* [a-z]{3,} )[^$]{0,200}[\\^_=+][^$]{0,200}) \$(?! ?\d)/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);
const PRICE_IN_SENTENCE = /^\$[\d.,]+ [^\\^=]*[a-z]{2} [^\\^=]*\$$/i;
const ESCAPED_MARKS = /^\\\[[\d.½]+( marks?)?\\\]$/i;
const BLANK = /(?:\\?_){3,}|(?<![\w\\])__(?!\w)|(?<![,+.…] ?)(?:\.{5,}|…{2,}\.*)/g;
const ESCAPED_CHARACTER = /\\([$*_.#[\]])/g;
const EMPHASES: [RegExp, MarkType][] = [
  [/(\*{3})[^*]+\1/g, 'bold'],
  [/(?<![\d*])(\*\*)(?=\S)(.{1,2000}?\*?)\*\*/g, 'bold'],
  [/(?<![^\s(])(\*)([^\s*](?:[^*]*[^\s*])?)\*(?![^\s.,:;?!)।])/g, 'bold'],
  [/(?<![^\s(])(__?)([^\s_](?:[^_]*[^\s_\\])?)\1(?![^\s.,:;?!)।])/g, 'italic'],
];
/** `x**2 + y**2` is a pair of powers. */
const POWER_OPERATORS = /[\w)]\*\*\d.*[\w)]\*\*\d/;

function convertEquation(match: RegExpExecArray): InlineNode[] | null {
  const [source, dollarDisplay, bracketDisplay] = match;
  const latex = match.slice(1).find(Boolean)?.trim();
  if (!latex || latex.includes(OBJECT_CHARACTER)) return null;
  if (PRICE_IN_SENTENCE.test(source) || ESCAPED_MARKS.test(source)) return null;
  return [createEquation(latex, Boolean(dollarDisplay ?? bracketDisplay))];
}

function applyEmphasis(line: Line, [pattern, markType]: [RegExp, MarkType]): Line {
  return replaceMatches(line, pattern, ({ 0: source, 1: delimiter = '', index }) =>
    addMark(
      sliceNodes(line, index + delimiter.length, index + source.length - delimiter.length),
      markType,
    ),
  );
}

export function parseInlineMarkup(source: Line): Line {
  if (!MARKUP_CHARACTER.test(source.text)) return source;
  let line = replaceMatches(source, EQUATION, convertEquation);
  if (!MARKUP_CHARACTER.test(line.text)) return line;
  if (!POWER_OPERATORS.test(line.text)) line = EMPHASES.reduce(applyEmphasis, line);
  line = replaceMatches(line, BLANK, () => [createBlank()]);
  return replaceMatches(line, ESCAPED_CHARACTER, ([, character = '']) => [createText(character)]);
}

/** Returns how many of the lines after `index` belong to an equation that opens on that line. */
function countEquationLines(lines: Line[], index: number): number {
  const text = lines[index]?.text ?? '';
  if (text.length > MAX_JOINED_LENGTH || !/[$\\]/.test(text)) return 0;
  const opener = /\$\$|\\\[|\\\(|\$(?=[a-zA-Z\\]|\d\S*[a-z^])/.exec(
    text.replace(EQUATION, ''),
  )?.[0];
  if (!opener) return 0;
  if (opener === '$') return /^[^$]*[^\s$(]\$(?!\d)/.test(lines[index + 1]?.text ?? '') ? 1 : 0;
  const closer = opener.replace('[', ']').replace('(', ')');
  const followingLines = lines.slice(index + 1, index + MAX_EQUATION_LINE_COUNT);
  const lastIndex = followingLines.findIndex((line) => line.block || line.text.includes(closer));
  return followingLines[lastIndex]?.block ? 0 : lastIndex + 1;
}

/** Puts each equation that is typed over several lines on one line. */
export function joinEquationLines(lines: Line[]): Line[] {
  const joinedLines = [...lines];
  const result: Line[] = [];
  for (let index = 0; index < joinedLines.length;) {
    const lineCount = countEquationLines(joinedLines, index);
    const [line, ...otherLines] = joinedLines.slice(index, index + lineCount + 1);
    if (!line) break;
    if (lineCount === 0) {
      result.push(line);
      index++;
    } else {
      // The joined line is examined again, because another equation may open at its end.
      index += lineCount;
      const otherNodes = otherLines.flatMap(({ nodes }) => [createText(' '), ...nodes]);
      joinedLines[index] = replaceNodes(line, [...line.nodes, ...otherNodes]);
    }
  }
  return result;
}
