/** A tick, a star or "(correct)" beside an option gives the answer. */
import { removeMatch, replaceNodes, sliceLine, type Line } from '@/lib/questionImport/text/line';
import { compilePatterns } from '@/lib/questionImport/text/patterns';
import { createText } from '@/lib/richText/builders';

import { parseItemLabel } from './itemLabel';

const LEADING_TICK = /^[✓✔✅☑*]/;
const TICK = compilePatterns(
  [
    /(?:[✓✔✅☑] ?)?(?:[[(]|← ?)(?:correct(?: answer| option)?|right answer|answer|ans|सही उत्तर)[\])]?$/,
    /[✓✔✅☑]+(?: ?correct(?: answer)?$)?/,
    /(?<=^[^*]*[^*\s] ?)\*$/, // The only star of the line, at its end
  ],
  'i',
);
/** A quick test that spares most lines the search for `TICK`. */
const TICK_CHARACTER = /[✓✔✅☑*←)\]]/;

/** Moves a tick from before an option's label to the end of its line. */
export function moveLeadingTick(line: Line): Line {
  if (!LEADING_TICK.test(line.text)) return line;
  const option = sliceLine(line, 1);
  return parseItemLabel(option.text)
    ? replaceNodes(option, [...option.nodes, createText(' ✓')])
    : line;
}

/** Returns `line` itself when it has no tick, or nothing else. */
export function removeTick(line: Line): Line {
  const rest = TICK_CHARACTER.test(line.text) ? removeMatch(line, TICK) : line;
  return rest.text ? rest : line;
}
