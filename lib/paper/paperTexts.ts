import { getPlainText } from '@/lib/richText/traversal';

import type { Paper, SectionItem } from './paper';
import { flattenQuestion } from './question';

function listItemTexts(item: SectionItem): string[] {
  return item.kind === 'directions'
    ? [getPlainText(item.content)]
    : flattenQuestion(item).map(({ stem }) => getPlainText(stem));
}

/** Lists the plain text of the instructions, directions and stems of `paper`. */
export function listPaperTexts(paper: Paper): string[] {
  return [
    getPlainText(paper.instructions),
    ...paper.sections.flatMap(({ instructions, items }) => [
      instructions,
      ...items.flatMap(listItemTexts),
    ]),
  ];
}
