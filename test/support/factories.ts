import { createEmptyPaper, createEmptySection, type Paper, type Section } from '@/lib/paper/paper';
import { createEmptyQuestion, type Question } from '@/lib/paper/question';
import { createInlineRichText, type InlineInput } from '@/lib/richText/builders';

/** Wednesday 13 January 2027, 10:00 local time. */
export const TEST_TIME = new Date(2027, 0, 13, 10).getTime();

let idCount = 0;

export function generateTestId() {
  return `id-${++idCount}`;
}

export function createOptions(...contents: InlineInput[]) {
  return contents.map((content) => ({
    id: generateTestId(),
    content: createInlineRichText(content),
  }));
}

export function createQuestion(fields: Partial<Question> = {}) {
  return createEmptyQuestion(generateTestId, {
    stem: createInlineRichText('Define a prime number.'),
    ...fields,
  });
}

export function createSection(fields: Partial<Section> = {}) {
  return createEmptySection(generateTestId, { title: 'Section A', ...fields });
}

export function createPaper(fields: Partial<Paper> = {}) {
  return createEmptyPaper(generateTestId, TEST_TIME, { examTitle: 'Unit test', ...fields });
}
