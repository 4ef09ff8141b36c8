/** A section with no question would not print, so its text must become something else. */
import { isPrompt } from '@/lib/questionImport/labels/wording';
import { sliceLine, type Line } from '@/lib/questionImport/text/line';

import { createRow } from './row';
import { createSegment, MAX_SECTION_LINE_COUNT, type Segment } from './segment';

/** Returns `null` unless the section's own text asks something, as in "IV. Write an essay". */
function splitOffQuestion(
  [title, ...otherLines]: Line[],
  hasDirections: boolean,
): Segment[] | null {
  if (!title) return null;
  const { item } = createRow(title);
  if (item)
    return [
      createSegment('section', [sliceLine(title, 0, item.end)]),
      createSegment('question', [sliceLine(title, item.end), ...otherLines]),
    ];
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
