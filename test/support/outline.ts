import type { Paper } from '@/lib/paper/paper';
import type { Question } from '@/lib/paper/question';
import { createInlineRichText } from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';

import { createPaper, createQuestion, createSection } from './factories';

export function createTextQuestion(stem: string, fields: Partial<Question> = {}) {
  return createQuestion({ stem: createInlineRichText(stem), ...fields });
}

/** Builds the paper `paper` from text such as `A: one two | B: three`. Each word is also an id. */
export function parseOutline(outline: string, fields: Partial<Paper> = {}) {
  const sections = outline.split(' | ').map((sectionText) => {
    const [title = '', ...stems] = sectionText.split(/:? |:$/).filter(Boolean);
    const items = stems.map((stem) => createTextQuestion(stem, { id: stem }));
    return createSection({ id: title, title, items });
  });
  return createPaper({ id: 'paper', sections, ...fields });
}

/** The inverse of `parseOutline`. */
export function formatOutline(paper: Paper) {
  return paper.sections
    .map(({ title, items }) => {
      const texts = items.map((item) => getPlainText('stem' in item ? item.stem : item.content));
      return [`${title}:`, ...texts].join(' ');
    })
    .join(' | ');
}
