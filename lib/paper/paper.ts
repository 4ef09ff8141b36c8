import { z } from 'zod';

import type { GenerateId } from '@/lib/common/ids';
import { DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';
import { pageSetupSchema } from '@/lib/page/pageSetupSchema';
import { createRichText } from '@/lib/richText/builders';
import { richTextSchema } from '@/lib/richText/validation';

import { questionSchema, type Question } from './question';

export const EXAM_TYPES = ['classTest', 'worksheet', 'practicePaper', 'schoolExam'] as const;

export const MAX_DURATION_MIN = 1440;
export const MAX_TARGET_MARKS = 2000;
export const MAX_ATTEMPT_COUNT = 500;

export const OPTION_LABEL_STYLES = [
  'upperAlpha',
  'lowerAlpha',
  'decimal',
  'lowerRoman',
  'devanagariAlpha',
] as const;
export const LABEL_LANGUAGES = ['en', 'hi'] as const;
export type LabelLanguage = (typeof LABEL_LANGUAGES)[number];

const paperLayoutSchema = z.object({
  pageSetup: pageSetupSchema,
  columnCount: z.literal([1, 2]),
  optionLabelStyle: z.enum(OPTION_LABEL_STYLES),
  showsMarks: z.boolean(),
  showsNameLine: z.boolean(),
  labelLanguage: z.enum(LABEL_LANGUAGES),
});
export type PaperLayout = z.infer<typeof paperLayoutSchema>;

const paperLogoSchema = z.object({ filePath: z.string(), aspectRatio: z.number() });
export type PaperLogo = z.infer<typeof paperLogoSchema>;

/** An unnumbered passage or instruction for the questions that follow it. */
const directionsSchema = z.object({
  kind: z.literal('directions'),
  id: z.string(),
  content: richTextSchema,
});
export type Directions = z.infer<typeof directionsSchema>;
export type SectionItem = Question | Directions;

const sectionSchema = z.object({
  id: z.string(),
  title: z.string(),
  instructions: z.string(),
  /** "Attempt any N" of the section's questions; `null` for all. */
  attemptCount: z.number().nullable(),
  restartsNumbering: z.boolean(),
  /** From a template: the fields that the section's first question starts with. */
  questionDefaults: questionSchema.pick({ type: true, marks: true, answerSpace: true }).optional(),
  /** From a template: shown as a hint while the section is empty, and never printed. */
  suggestedQuestionCount: z.number().optional(),
  items: z.array(z.discriminatedUnion('kind', [questionSchema, directionsSchema])),
});
export type Section = z.infer<typeof sectionSchema>;

export const paperSchema = z.object({
  id: z.string(),
  /** Set by Rename. While `null`, the title follows `examTitle`. */
  customTitle: z.string().nullable(),
  examType: z.enum(EXAM_TYPES),
  schoolName: z.string(),
  logo: paperLogoSchema.nullable(),
  examTitle: z.string(),
  className: z.string(),
  subject: z.string(),
  durationMin: z.number().nullable(),
  /** A local calendar date, `YYYY-MM-DD`. */
  examDate: z.string().nullable(),
  instructions: richTextSchema,
  targetMarks: z.number().nullable(),
  layout: paperLayoutSchema,
  variantCount: z.number(),
  shuffleSeed: z.string(),
  sections: z.array(sectionSchema),
  /** Milliseconds since the Unix epoch. */
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Paper = z.infer<typeof paperSchema>;

export const DEFAULT_PAPER_LAYOUT: PaperLayout = {
  pageSetup: DEFAULT_PAGE_SETUP,
  columnCount: 1,
  optionLabelStyle: 'upperAlpha',
  showsMarks: true,
  showsNameLine: true,
  labelLanguage: 'en',
};

export function createEmptySection(generateId: GenerateId, fields: Partial<Section> = {}): Section {
  return {
    id: generateId(),
    title: '',
    instructions: '',
    attemptCount: null,
    restartsNumbering: false,
    items: [],
    ...fields,
  };
}

export function createEmptyDirections(generateId: GenerateId): Directions {
  return { kind: 'directions', id: generateId(), content: createRichText() };
}

export function createEmptyPaper(
  generateId: GenerateId,
  createdAt: number,
  fields: Partial<Paper> = {},
): Paper {
  return {
    id: generateId(),
    customTitle: null,
    examType: 'classTest',
    schoolName: '',
    logo: null,
    examTitle: '',
    className: '',
    subject: '',
    durationMin: null,
    examDate: null,
    instructions: createRichText(),
    targetMarks: null,
    layout: DEFAULT_PAPER_LAYOUT,
    variantCount: 1,
    shuffleSeed: generateId(),
    sections: [],
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** Empty for a paper that has neither been renamed nor given an exam title. */
export function getPaperTitle(paper: Paper): string {
  return (paper.customTitle ?? paper.examTitle).trim();
}

export function isPaperNew(paper: Paper): boolean {
  return getPaperTitle(paper) === '' && paper.sections.every(({ items }) => items.length === 0);
}

export function getSectionQuestions(section: Section): Question[] {
  return section.items.filter((item) => item.kind === 'question');
}

export function getPaperQuestions(paper: Paper): Question[] {
  return paper.sections.flatMap(getSectionQuestions);
}

/** Maps the id of each top-level question to its printed number. */
export function calculateQuestionNumbers(sections: Section[]): Map<string, number> {
  const numbersById = new Map<string, number>();
  let nextNumber = 1;
  for (const section of sections) {
    if (section.restartsNumbering) nextNumber = 1;
    for (const question of getSectionQuestions(section)) numbersById.set(question.id, nextNumber++);
  }
  return numbersById;
}
