import { z } from 'zod';

import type { GenerateId } from '@/lib/common/ids';
import { ANSWER_LINE_HEIGHT_PT } from '@/lib/richText/attributes';
import { createRichText } from '@/lib/richText/builders';
import { isRichTextEmpty } from '@/lib/richText/traversal';
import { ANSWER_SPACE_STYLES } from '@/lib/richText/types';
import { richTextSchema } from '@/lib/richText/validation';

export const QUESTION_TYPES = ['mcq', 'short', 'long', 'fillBlank', 'trueFalse', 'match'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

const DEFAULT_ANSWER_LINE_COUNT = 3;

/** An MCQ option or an item of a match list. */
const questionOptionSchema = z.object({ id: z.string(), content: richTextSchema });
export type QuestionOption = z.infer<typeof questionOptionSchema>;

/**
 * A question holds the fields of every type, so changing `type` discards nothing.
 *
 * With `parts` or `alternatives` (never both) it is a group: its stem is an optional lead-in, and
 * its own type, marks, options, key and answer space are not printed. `alternatives` lists every
 * choice, so "A OR B" has two.
 */
export const questionSchema = z.object({
  kind: z.literal('question'),
  id: z.string(),
  type: z.enum(QUESTION_TYPES),
  stem: richTextSchema,
  marks: z.number(),
  options: z.array(questionOptionSchema),
  correctOptionId: z.string().nullable(),
  /** Whether shuffled sets keep the option order; `null` decides from the options' text. */
  isOptionOrderLocked: z.boolean().nullable(),
  matchLeftItems: z.array(questionOptionSchema),
  matchRightItems: z.array(questionOptionSchema),
  /** Maps a left item's id to its right item's id. */
  matchKey: z.record(z.string(), z.string()),
  trueFalseKey: z.boolean().nullable(),
  /** The key of a short, long or fill-blank question; for other types, the worked solution. */
  answerKey: richTextSchema.nullable(),
  answerSpace: z.object({ style: z.enum(['none', ...ANSWER_SPACE_STYLES]), heightPt: z.number() }),
  get parts() {
    return z.array(questionSchema);
  },
  /** "Attempt any N" of `parts`; `null` for all. */
  attemptCount: z.number().nullable(),
  get alternatives() {
    return z.array(questionSchema);
  },
  hasPageBreakBefore: z.boolean(),
  bankQuestionId: z.string().nullable(),
});

export type Question = z.infer<typeof questionSchema>;

export function createEmptyQuestion(
  generateId: GenerateId,
  fields: Partial<Question> = {},
): Question {
  return {
    kind: 'question',
    id: generateId(),
    type: 'short',
    stem: createRichText(),
    marks: 1,
    options: [],
    correctOptionId: null,
    isOptionOrderLocked: null,
    matchLeftItems: [],
    matchRightItems: [],
    matchKey: {},
    trueFalseKey: null,
    answerKey: null,
    answerSpace: { style: 'none', heightPt: DEFAULT_ANSWER_LINE_COUNT * ANSWER_LINE_HEIGHT_PT },
    parts: [],
    attemptCount: null,
    alternatives: [],
    hasPageBreakBefore: false,
    bankQuestionId: null,
    ...fields,
  };
}

/** Returns the alternatives or parts of a group, and nothing for a single question. */
export function getChildQuestions(question: Question): Question[] {
  return question.alternatives.length > 0 ? question.alternatives : question.parts;
}

export function isQuestionGroup(question: Question): boolean {
  return getChildQuestions(question).length > 0;
}

/** Returns `question` followed by its parts and alternatives at every depth. */
export function flattenQuestion(question: Question): Question[] {
  return [question, ...getChildQuestions(question).flatMap(flattenQuestion)];
}

/** Omits the options or match items that were left empty, which are never printed. */
export function getFilledOptions(options: QuestionOption[]): QuestionOption[] {
  return options.filter(({ content }) => !isRichTextEmpty(content));
}
