import { calculateQuestionNumbers, getSectionQuestions, type Paper } from '@/lib/paper/paper';
import { listLabeledLeaves } from '@/lib/paper/print/itemLabels';
import { getFilledOptions } from '@/lib/paper/question';
import { formatListNumber } from '@/lib/richText/listLabels';

import { MAX_OMR_TITLE_LENGTH, OMR_RANGES, type OmrTemplate } from './omrTemplate';

export type PaperSheetProblem = 'noQuestions' | 'tooManyQuestions' | 'tooManyOptions';

interface LabeledMcq {
  label: string;
  optionCount: number;
}

/** Where sections restart their numbering, each number is led by its section's letter: B3. */
function listPaperMcqs(paper: Paper): LabeledMcq[] {
  const numbersById = calculateQuestionNumbers(paper.sections);
  const hasRepeatedNumbers = new Set(numbersById.values()).size < numbersById.size;
  return paper.sections.flatMap((section, sectionIndex) => {
    const prefix = hasRepeatedNumbers ? formatListNumber(sectionIndex + 1, 'upperAlpha') : '';
    return getSectionQuestions(section)
      .map((question) => ({ question, label: `${prefix}${numbersById.get(question.id)}` }))
      .flatMap((root) => listLabeledLeaves(root, paper.layout.labelLanguage))
      .filter(({ question }) => question.type === 'mcq')
      .map(({ label, question }) => ({
        label,
        optionCount: getFilledOptions(question.options).length,
      }));
  });
}

/** Gives the fields of a sheet for the MCQs of `paper`, or the reason why no sheet can hold them. */
export function describePaperSheet(paper: Paper): Partial<OmrTemplate> | PaperSheetProblem {
  const mcqs = listPaperMcqs(paper);
  // Alternatives share their number, and therefore one row.
  const questionLabels = [...new Set(mcqs.map((mcq) => mcq.label))];
  const optionCount = Math.max(
    OMR_RANGES.optionCount.minimum,
    ...mcqs.map((mcq) => mcq.optionCount),
  );
  if (questionLabels.length === 0) return 'noQuestions';
  if (questionLabels.length > OMR_RANGES.questionCount.maximum) return 'tooManyQuestions';
  if (optionCount > OMR_RANGES.optionCount.maximum) return 'tooManyOptions';

  const isNumberedFromOne = questionLabels.every((label, index) => label === String(index + 1));
  return {
    // The exam title is the one that pupils see; a custom title only names the paper in the list.
    title: paper.examTitle.trim().slice(0, MAX_OMR_TITLE_LENGTH),
    questionCount: questionLabels.length,
    questionLabels: isNumberedFromOne ? [] : questionLabels,
    optionCount,
    optionLabelStyle: paper.layout.optionLabelStyle,
    variantCount: paper.variantCount,
    pageSize: paper.layout.pageSetup.pageSize,
  };
}
