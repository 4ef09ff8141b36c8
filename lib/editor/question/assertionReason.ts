import type { GenerateId } from '@/lib/common/ids';
import type { LabelLanguage } from '@/lib/paper/paper';
import type { Question } from '@/lib/paper/question';
import {
  createInlineRichText,
  createParagraph,
  createRichText,
  createText,
} from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import type { InlineNode, ParagraphNode } from '@/lib/richText/types';

/** Printed text, which follows the paper's label language and not the app's. */
const PRESETS: Record<LabelLanguage, { assertion: string; reason: string; options: string[] }> = {
  en: {
    assertion: 'Assertion (A):',
    reason: 'Reason (R):',
    options: [
      'Both A and R are true, and R explains A.',
      'Both A and R are true, but R does not explain A.',
      'A is true, but R is false.',
      'A is false, but R is true.',
    ],
  },
  hi: {
    assertion: 'अभिकथन (A):',
    reason: 'कारण (R):',
    options: [
      'A और R दोनों सही हैं, और R, A की सही व्याख्या करता है।',
      'A और R दोनों सही हैं, परंतु R, A की सही व्याख्या नहीं करता।',
      'A सही है, परंतु R गलत है।',
      'A गलत है, परंतु R सही है।',
    ],
  },
};

export function isAssertionReason({ stem }: Question): boolean {
  const text = getPlainText(stem);
  return Object.values(PRESETS).some(({ assertion }) => text.includes(assertion));
}

function createLabelledParagraph(label: string, content: InlineNode[] = []): ParagraphNode {
  return createParagraph([createText(label, 'bold'), ' ', ...content]);
}

/** Makes the typed stem the assertion, adds a line for the reason and sets the four options. */
export function applyAssertionReason(
  question: Question,
  language: LabelLanguage,
  generateId: GenerateId,
): Question {
  const { assertion, reason, options } = PRESETS[language];
  const [firstBlock, ...laterBlocks] = question.stem.content;
  const assertionBlocks =
    firstBlock?.type === 'paragraph'
      ? [createLabelledParagraph(assertion, firstBlock.content), ...laterBlocks]
      : [createLabelledParagraph(assertion), ...question.stem.content];
  return {
    ...question,
    type: 'mcq',
    stem: createRichText([...assertionBlocks, createLabelledParagraph(reason)]),
    options: options.map((text) => ({ id: generateId(), content: createInlineRichText(text) })),
    correctOptionId: null,
    isOptionOrderLocked: true,
  };
}
