/** A group has no key of its own, so its answers go to its parts or alternatives. */
import type { Draft } from '@/lib/questionImport/draft/draft';
import type { Answer } from '@/lib/questionImport/labels/answerLabel';
import { findItemLabels } from '@/lib/questionImport/labels/itemLabel';
import { isSeparator } from '@/lib/questionImport/labels/wording';
import { hasText, sliceLine, type Line } from '@/lib/questionImport/text/line';

/** Splits "(a) 4 (b) 9" by the labels of `parts`. Returns `null` unless it starts with the first. */
function splitByPart({ lines }: Answer, parts: Draft[]): Line[][] | null {
  const groups: Line[][] = [];
  for (const line of lines.filter(hasText)) {
    let offset = 0;
    for (const { style, value, start, end } of findItemLabels(line.text)) {
      const expected = parts[groups.length]?.label;
      const isArgument = /\w/.test(line.text.charAt(start - 1));
      if (isArgument || style !== expected?.style || value !== expected.value) continue;
      if (groups.length === 0 && start > 0) return null;
      groups.at(-1)?.push(sliceLine(line, offset, start));
      groups.push([]);
      offset = end;
    }
    if (groups.length === 0) return null;
    groups.at(-1)?.push(sliceLine(line, offset));
  }
  return groups.length > 1 ? groups : null;
}

function splitByAlternative({ lines }: Answer, alternatives: Draft[]): Line[][] | null {
  const index = lines.findIndex(({ text }) => text !== 'or' && isSeparator(text));
  return index > 0 && alternatives.length === 2
    ? [lines.slice(0, index), lines.slice(index + 1)]
    : null;
}

/** Returns the children of `group` with its answers. One under the last may also cover them all. */
export function distributeAnswers(group: Draft): Draft[] {
  const children = [...group.parts, ...group.alternatives];
  const answers = children.map((child, index) =>
    index < children.length - 1 ? [...child.answers] : [],
  );
  function assignAnswer(answer: Answer, fallbackIndex: number): void {
    const groups = splitByPart(answer, children) ?? splitByAlternative(answer, group.alternatives);
    if (groups) groups.forEach((lines, index) => answers[index]?.push({ ...answer, lines }));
    else answers[fallbackIndex]?.push(answer);
  }
  children.at(-1)?.answers.forEach((answer) => assignAnswer(answer, children.length - 1));
  group.answers.forEach((answer) => assignAnswer(answer, 0));
  return children.map((child, index) => ({ ...child, answers: answers[index] ?? [] }));
}
