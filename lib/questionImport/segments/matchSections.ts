/** Under a heading "Match the following", the numbered lines are the rows of one question. */
import type { Answer } from '@/lib/questionImport/labels/answerLabel';
import { removeItemLabel } from '@/lib/questionImport/labels/itemLabel';
import { parseSectionLabel } from '@/lib/questionImport/labels/sectionLabel';
import { findNamedType, isPrompt } from '@/lib/questionImport/labels/wording';
import { prependLabel } from '@/lib/questionImport/text/line';

import { splitOffLetter } from './emptySections';
import {
  createSegment,
  groupBySection,
  isQuestionSegment,
  type SectionGroup,
  type Segment,
} from './segment';

function holdsMatchRows({ titleLines: [title], segments }: SectionGroup): boolean {
  if (!title || parseSectionLabel(title.text)) return false;
  if (findNamedType(removeItemLabel(title).text) !== 'match') return false;
  const rows = segments.filter(isQuestionSegment);
  // The last row also holds what follows it: the right column, or the answer.
  return (
    rows.length > 1 &&
    rows.slice(0, -1).every(({ lines }) => lines.length === 1 && !lines.some(isPrompt))
  );
}

/** Writes the key's "c" for row 1 as the pair "1 - c". */
function listPairAnswers({ number, keyAnswers }: Segment): Answer[] {
  return keyAnswers.map((answer) =>
    number?.value ? { ...answer, lines: prependLabel(`${number.value} -`, answer.lines) } : answer,
  );
}

function joinRows({ titleLines, segments }: SectionGroup): Segment[] {
  const lines = [...titleLines, ...segments.flatMap((segment) => segment.lines)];
  const [section, question] = splitOffLetter(lines);
  return [section, { ...question, keyAnswers: segments.flatMap(listPairAnswers) }];
}

export function joinMatchRows(segments: Segment[]): Segment[] {
  return groupBySection(segments).flatMap((group) => {
    if (holdsMatchRows(group)) return joinRows(group);
    const { titleLines } = group;
    return titleLines.length > 0
      ? [createSegment('section', titleLines), ...group.segments]
      : group.segments;
  });
}
