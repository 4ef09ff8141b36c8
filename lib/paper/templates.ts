import type { GenerateId } from '@/lib/common/ids';
import { i18n } from '@/lib/i18n';
import paperStrings from '@/lib/i18n/en/papers.json';
import { createOrderedList, createParagraph, createRichText } from '@/lib/richText/builders';
import { formatListNumber } from '@/lib/richText/listLabels';
import { mapText } from '@/lib/richText/traversal';
import type { RichText } from '@/lib/richText/types';

import { sumMarks } from './marks';
import {
  createEmptyPaper,
  createEmptySection,
  DEFAULT_PAPER_LAYOUT,
  type LabelLanguage,
  type Paper,
  type PaperLayout,
  type Section,
} from './paper';
import { createEmptyQuestion, type QuestionType } from './question';

export const TEMPLATE_NAMES = [
  'blank',
  'classTest',
  'worksheet',
  'boardPattern',
  'mcqTest',
] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

const SECTION_LETTER_COUNT = 26;

type InstructionKey = Exclude<keyof typeof paperStrings.printed.en, 'sectionTitle'>;

interface SectionTemplate {
  instructionKey: InstructionKey;
  type: QuestionType;
  marks: number;
  questionCount?: number;
  hasAnswerLines?: boolean;
}

interface PaperTemplate {
  fields: Pick<Paper, 'examType' | 'durationMin'>;
  layout: Pick<PaperLayout, 'columnCount' | 'showsMarks'>;
  instructionKeys: InstructionKey[];
  sections: SectionTemplate[];
}

const TEMPLATES: Record<Exclude<TemplateName, 'blank'>, PaperTemplate> = {
  classTest: {
    fields: { examType: 'classTest', durationMin: 40 },
    layout: { columnCount: 1, showsMarks: true },
    instructionKeys: ['compulsory', 'marksShown'],
    sections: [
      { instructionKey: 'chooseOption', type: 'mcq', marks: 1, questionCount: 4 },
      { instructionKey: 'answerBriefly', type: 'short', marks: 2, questionCount: 3 },
      { instructionKey: 'answerInDetail', type: 'long', marks: 5, questionCount: 2 },
    ],
  },
  worksheet: {
    fields: { examType: 'worksheet', durationMin: null },
    layout: { columnCount: 1, showsMarks: false },
    instructionKeys: [],
    sections: [{ instructionKey: 'writeOnLines', type: 'short', marks: 1, hasAnswerLines: true }],
  },
  boardPattern: {
    fields: { examType: 'schoolExam', durationMin: 180 },
    layout: { columnCount: 1, showsMarks: true },
    instructionKeys: ['fiveSections', 'compulsory', 'internalChoice', 'neatFigures'],
    sections: [
      { instructionKey: 'chooseOption', type: 'mcq', marks: 1, questionCount: 20 },
      { instructionKey: 'answerVeryBriefly', type: 'short', marks: 2, questionCount: 5 },
      { instructionKey: 'answerBriefly', type: 'short', marks: 3, questionCount: 6 },
      { instructionKey: 'answerInDetail', type: 'long', marks: 5, questionCount: 4 },
      { instructionKey: 'readCases', type: 'long', marks: 4, questionCount: 3 },
    ],
  },
  mcqTest: {
    fields: { examType: 'practicePaper', durationMin: 45 },
    layout: { columnCount: 2, showsMarks: true },
    instructionKeys: ['compulsory', 'oneCorrectOption'],
    sections: [{ instructionKey: 'chooseOption', type: 'mcq', marks: 1, questionCount: 30 }],
  },
};

function formatSectionTitle(number: number, language: LabelLanguage): string {
  const letter = formatListNumber(number, language === 'hi' ? 'devanagariAlpha' : 'upperAlpha');
  return i18n.t(`papers:printed.${language}.sectionTitle`, { letter });
}

function getInstruction(key: InstructionKey, language: LabelLanguage): string {
  return i18n.t(`papers:printed.${language}.${key}`);
}

function createGeneralInstructions(keys: InstructionKey[], language: LabelLanguage): RichText {
  const items = keys.map((key) => [createParagraph(getInstruction(key, language))]);
  return createRichText(items.length > 0 ? [createOrderedList(items)] : []);
}

function createSections(
  templates: SectionTemplate[],
  language: LabelLanguage,
  generateId: GenerateId,
): Section[] {
  const { heightPt } = createEmptyQuestion(generateId).answerSpace;
  return templates.map(({ instructionKey, type, marks, questionCount, hasAnswerLines }, index) =>
    createEmptySection(generateId, {
      title: formatSectionTitle(index + 1, language),
      instructions: getInstruction(instructionKey, language),
      questionDefaults: {
        type,
        marks,
        answerSpace: { style: hasAnswerLines ? 'lines' : 'none', heightPt },
      },
      suggestedQuestionCount: questionCount,
    }),
  );
}

/** Creates an empty section whose title has the next letter that `paper` does not use. */
export function createNextSection(paper: Paper, generateId: GenerateId): Section {
  const usedTitles = paper.sections.map((section) => section.title);
  const { labelLanguage } = paper.layout;
  let number = paper.sections.length + 1;
  while (usedTitles.includes(formatSectionTitle(number, labelLanguage))) number++;
  return createEmptySection(generateId, { title: formatSectionTitle(number, labelLanguage) });
}

/** True when `paper` has one section, and that still has the title that a template gave it. */
export function hasOnlyDefaultSection({ sections, layout }: Paper): boolean {
  return (
    sections.length === 1 && sections[0]?.title === formatSectionTitle(1, layout.labelLanguage)
  );
}

/** Creates a paper without questions, with the school name, logo and layout of `lastPaper`. */
export function createPaperFromTemplate(
  templateName: TemplateName,
  lastPaper: Paper | null,
  generateId: GenerateId,
  createdAt: number,
): Paper {
  const { schoolName = '', logo = null, layout = DEFAULT_PAPER_LAYOUT } = lastPaper ?? {};
  const paper = createEmptyPaper(generateId, createdAt, { schoolName, logo, layout });
  if (templateName === 'blank')
    return { ...paper, sections: [createNextSection(paper, generateId)] };

  const template = TEMPLATES[templateName];
  const sectionMarks = template.sections.map(
    ({ marks, questionCount = 0 }) => marks * questionCount,
  );
  return {
    ...paper,
    ...template.fields,
    layout: { ...layout, ...template.layout },
    targetMarks: sumMarks(sectionMarks) || null,
    instructions: createGeneralInstructions(template.instructionKeys, layout.labelLanguage),
    sections: createSections(template.sections, layout.labelLanguage, generateId),
  };
}

/** Maps each title and instruction that a template can write to its text in `language`. */
function buildTranslations(paper: Paper, language: LabelLanguage): Map<string, string> {
  const instructionKeys = Object.keys(paperStrings.printed.en).filter(
    (key): key is InstructionKey => key !== 'sectionTitle',
  );
  const listTexts = (textLanguage: LabelLanguage): string[] => [
    ...instructionKeys.map((key) => getInstruction(key, textLanguage)),
    ...Array.from({ length: SECTION_LETTER_COUNT }, (_, index) =>
      formatSectionTitle(index + 1, textLanguage),
    ),
  ];
  const translations = listTexts(language);
  return new Map(
    listTexts(paper.layout.labelLanguage).map((text, index) => [text, translations[index] ?? text]),
  );
}

/** Applies `changes`. Titles and instructions still as a template wrote them follow the language. */
export function changePaperLayout(paper: Paper, changes: Partial<PaperLayout>): Paper {
  const layout = { ...paper.layout, ...changes };
  if (layout.labelLanguage === paper.layout.labelLanguage) return { ...paper, layout };

  const translations = buildTranslations(paper, layout.labelLanguage);
  const translateText = (text: string): string => translations.get(text) ?? text;
  return {
    ...paper,
    layout,
    instructions: mapText(paper.instructions, translateText),
    sections: paper.sections.map((section) => ({
      ...section,
      title: translateText(section.title),
      instructions: translateText(section.instructions),
    })),
  };
}
