/** A tick, a star or "(correct)" beside an option gives the answer. */
import { createText } from '@/lib/richText/builders';

import { parseItemLabel } from '../labels/itemLabel';
import { removeMatch, replaceNodes, sliceLine, type Line } from '../text/line';

const LEADING_TICK = /^[✓✔✅☑*]/;
const TICK =
  /(?:[✓✔✅☑] ?)?(?:[[(]|← ?)(?:correct(?: answer| option)?|right answer|answer|ans|सही उत्तर)[\])]?$|[✓✔✅☑]+(?: ?correct(?: answer)?$)?|(?<=^[^*]*[^*\s] ?)\*$/i;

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
  const rest = /[✓✔✅☑*←)\]]/.test(line.text) ? removeMatch(line, TICK) : line;
  return rest.text ? rest : line;
}
