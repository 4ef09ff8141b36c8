/** Turns typed markup into nodes: LaTeX, Markdown and WhatsApp emphasis, and blanks. */
import { addEmphasis } from '@/lib/questionImport/text/emphasis';
import { replaceMatches, sliceNodes, type Line } from '@/lib/questionImport/text/line';
import { compilePatterns } from '@/lib/questionImport/text/patterns';
import { createBlank, createText } from '@/lib/richText/builders';
import type { MarkType } from '@/lib/richText/types';

import { parseEquations } from './equations';

const MARKUP_CHARACTER = /[$\\*_…<]|\.{5}|-{4}/;
const BLANK = compilePatterns(
  [
    /(?:\\?_){3,}/,
    /(?<![\w\\])__(?!\w)/,
    /(?<![|:-] ?)-{4,}(?![|:-])/, // Dashes, except those of a Markdown table
    /(?<![,+.…] ?)(?:\.{5,}|…{2,}\.*)/, // Dots, except those of a series: "1, 2, ....."
  ],
  'g',
);
/** "----- OR -----" and "2x = 4 ----- (1)" have no blank. */
const DASHED_RULE = /^-{4}.*-{4}$|-{4} ?[[(]\w{1,3}[\])]$/;
const ESCAPED_CHARACTER = /\\([$*_.#[\]])/g;
/** Each pattern captures its delimiter. */
const EMPHASIS_PATTERNS: [RegExp, MarkType][] = [
  [/(\*{3})[^*]+\1/g, 'bold'], // ***text***
  [/(?<![\d*])(\*\*)(?=\S).{1,2000}?\*?\*\*/g, 'bold'], // **text**
  [/(?<![^\s(])(\*)[^\s*](?:[^*]*[^\s*])?\*(?![^\s.,:;?!)।])/g, 'bold'], // *text*
  [/(?<![^\s(])(__?)[^\s_](?:[^_]*[^\s_\\])?\1(?![^\s.,:;?!)।])/g, 'italic'], // _text_
];
const HTML_EMPHASIS = /<(sub|sup|u|b|i)>([^<]+)<\/\1>/g;
const EMPHASES_BY_TAG: Record<string, MarkType> = {
  sub: 'subscript',
  sup: 'superscript',
  u: 'underline',
  b: 'bold',
  i: 'italic',
};
/** `x**2 + y**2` is a pair of powers. */
const POWER_OPERATORS = /[\w)]\*\*\d.*[\w)]\*\*\d/;

function parseEmphasis(line: Line, [pattern, emphasis]: [RegExp, MarkType]): Line {
  return replaceMatches(line, pattern, ({ 0: source, 1: delimiter = '', index }) =>
    addEmphasis(
      sliceNodes(line, index + delimiter.length, index + source.length - delimiter.length),
      emphasis,
    ),
  );
}

/** Chat assistants and quiz sites write some emphasis as HTML: `H<sub>2</sub>O`. */
function parseHtmlEmphasis(line: Line): Line {
  return replaceMatches(line, HTML_EMPHASIS, ({ 1: tag = '', 2: content = '', index }) => {
    const start = index + `<${tag}>`.length;
    const emphasis = EMPHASES_BY_TAG[tag];
    return emphasis ? addEmphasis(sliceNodes(line, start, start + content.length), emphasis) : null;
  });
}

export function parseInlineMarkup(source: Line): Line {
  if (!MARKUP_CHARACTER.test(source.text)) return source;
  let line = parseEquations(source);
  if (!MARKUP_CHARACTER.test(line.text)) return line;
  if (!POWER_OPERATORS.test(line.text)) line = EMPHASIS_PATTERNS.reduce(parseEmphasis, line);
  line = parseHtmlEmphasis(line);
  if (!DASHED_RULE.test(line.text)) line = replaceMatches(line, BLANK, () => [createBlank()]);
  return replaceMatches(line, ESCAPED_CHARACTER, ([, character = '']) => [createText(character)]);
}
