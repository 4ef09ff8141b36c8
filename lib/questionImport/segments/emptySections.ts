/** A section with no question would not print, so its text must become something else. */
import { parseItemLabel, removeItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { isPrompt } from '@/lib/questionImport/labels/wording';
import { sliceLine, type Line } from '@/lib/questionImport/text/line';

import { createSegment, MAX_SECTION_LINE_COUNT, type Segment } from './segment';

/** Makes "IV. Write an essay" a section "IV." that holds the question "Write an essay". */
export function splitOffLetter(lines: Line[]): [Segment, Segment] {
  const titleLines = lines.slice(0, 1);
  const letterLines = titleLines.map((title) =>
    sliceLine(title, 0, parseItemLabel(title.text)?.end ?? 0),
  );
  return [
    createSegment('section', letterLines),
    createSegment('question', [...titleLines.map(removeItemLabel), ...lines.slice(1)]),
  ];
}

/** Returns `null` unless the section's own text asks something. */
function splitOffQuestion(lines: Line[], hasDirections: boolean): Segment[] | null {
  const [title, ...otherLines] = lines;
  if (!title) return null;
  if (parseItemLabel(title.text)) return splitOffLetter(lines);
  if (!hasDirections && !otherLines.some(isPrompt)) return null;
  return [createSegment('section', [title]), createSegment('question', otherLines)];
}

/** The text becomes a question, joins the section that follows, or else stays as directions. */
export function resolveEmptySections(segments: Segment[]): Segment[] {
  const pending = [...segments];
  const resolved: Segment[] = [];
  for (let segment = pending.shift(); segment; segment = pending.shift()) {
    const directionsCount = pending[0]?.kind === 'directions' ? 1 : 0;
    const next = pending[directionsCount];
    if (segment.kind !== 'section' || next?.kind === 'question') {
      resolved.push(segment);
      continue;
    }
    const lines = [segment, ...pending.splice(0, directionsCount)].flatMap((part) => part.lines);
    const replacements = splitOffQuestion(lines, directionsCount > 0);
    if (replacements) resolved.push(...replacements);
    else if (next && lines.length <= MAX_SECTION_LINE_COUNT) next.lines.unshift(...lines);
    else resolved.push(createSegment('directions', lines));
  }
  return resolved;
}
