import { i18n } from '@/lib/i18n';

import { calculatePaperMarks, formatMarks } from './marks';
import { formatMarksLabel } from './marksLabel';
import { calculateQuestionNumbers, getSectionQuestions, type Paper } from './paper';
import { listPaperTexts } from './paperTexts';
import { isQuestionComplete } from './questionValidation';
import { getSectionName } from './screenLabels';
import { describeStructureWarnings } from './structureWarnings';

const QUESTION_NUMBER_PATTERN =
  /(\b(questions?|ques|qs?)\.?\s*(nos?\.?|numbers?)?|प्रश्न\s*(संख्या|क्रमांक|सं\.)?)\s*[\d०-९]+/i;
const ADJACENT_QUESTION_PATTERN =
  /\b(previous|preceding|above|last|next) question\b|(पिछले|उपर्युक्त|उपरोक्त|अगले) प्रश्न/i;

function describeIncompleteQuestions({ sections }: Paper): string[] {
  const numbersById = calculateQuestionNumbers(sections);
  const hasRepeatedNumbers = new Set(numbersById.values()).size < numbersById.size;
  const labels = sections.flatMap((section, sectionIndex) =>
    getSectionQuestions(section)
      .filter((question) => !isQuestionComplete(question))
      .map(({ id }) => numbersById.get(id))
      .map((number) =>
        hasRepeatedNumbers
          ? i18n.t('paperPreview:warnings.numberInSection', {
              number,
              section: getSectionName(section, sectionIndex),
            })
          : number,
      ),
  );
  if (labels.length === 0) return [];
  return [
    i18n.t('paperPreview:warnings.incomplete', {
      count: labels.length,
      numbers: labels.join(', '),
    }),
  ];
}

function describeMissedTarget(paper: Paper): string[] {
  const totalMarks = calculatePaperMarks(paper);
  if (paper.targetMarks === null || paper.targetMarks === totalMarks) return [];
  return [
    i18n.t('papers:warnings.offTarget', {
      total: formatMarksLabel(totalMarks),
      target: formatMarks(paper.targetMarks),
    }),
  ];
}

function describeQuestionReferences(paper: Paper): string[] {
  if (paper.variantCount === 1) return [];
  const texts = listPaperTexts(paper);
  const references = new Set(
    [QUESTION_NUMBER_PATTERN, ADJACENT_QUESTION_PATTERN].flatMap((pattern) =>
      texts.flatMap((text) => pattern.exec(text)?.[0] ?? []),
    ),
  );
  return [...references].map((reference) =>
    i18n.t('paperPreview:warnings.numberReference', { reference }),
  );
}

/** What the teacher should confirm before any copy of `paper` is exported. */
export function describeExportWarnings(paper: Paper): string[] {
  return [
    ...describeIncompleteQuestions(paper),
    ...describeMissedTarget(paper),
    ...describeStructureWarnings(paper),
    ...describeQuestionReferences(paper),
  ];
}
