import { i18n } from '@/lib/i18n';

import { calculateQuestionMarks, formatMarks } from './marks';
import {
  calculateQuestionNumbers,
  getSectionQuestions,
  type LabelLanguage,
  type Paper,
  type Section,
} from './paper';
import { formatPartLabel } from './print/itemLabels';
import type { Question } from './question';
import { getSectionName } from './screenLabels';

/** Lists the distinct marks of `questions`, or returns `null` when they are all equal. */
function formatUnequalMarks(questions: Question[]): string | null {
  const distinctMarks = [...new Set(questions.map(calculateQuestionMarks))];
  return distinctMarks.length > 1 ? distinctMarks.map(formatMarks).join(', ') : null;
}

function describeAttemptWarnings(
  choices: Question[],
  attemptCount: number | null,
  choiceKind: 'questions' | 'parts',
): string[] {
  if (attemptCount === null || attemptCount === choices.length) return [];
  if (attemptCount > choices.length) {
    return [
      i18n.t(`papers:warnings.${choiceKind}.tooFew`, { attemptCount, count: choices.length }),
    ];
  }
  const marks = formatUnequalMarks(choices);
  return marks ? [i18n.t(`papers:warnings.${choiceKind}.unequal`, { marks })] : [];
}

export function describeSectionWarnings(section: Section): string[] {
  return describeAttemptWarnings(getSectionQuestions(section), section.attemptCount, 'questions');
}

/** The warnings of one group, without those of its parts and alternatives. */
export function describeOwnWarnings({ alternatives, parts, attemptCount }: Question): string[] {
  if (alternatives.length > 0) {
    const marks = formatUnequalMarks(alternatives);
    return marks ? [i18n.t('papers:warnings.unequalAlternatives', { marks })] : [];
  }
  return parts.length > 0 ? describeAttemptWarnings(parts, attemptCount, 'parts') : [];
}

/** Includes the warnings of nested parts, each prefixed with its label. */
export function describeQuestionWarnings(
  question: Question,
  language: LabelLanguage,
  partLabels: string[] = [],
): string[] {
  const label = partLabels.join('');
  return [
    ...describeOwnWarnings(question).map((warning) =>
      label ? i18n.t('papers:warnings.inPart', { label, warning }) : warning,
    ),
    ...question.alternatives.flatMap((choice) =>
      describeQuestionWarnings(choice, language, partLabels),
    ),
    ...question.parts.flatMap((part, index) =>
      describeQuestionWarnings(part, language, [
        ...partLabels,
        formatPartLabel(index, partLabels.length, language),
      ]),
    ),
  ];
}

/** Every warning of `paper` in printed order, each prefixed with its section or question. */
export function describeStructureWarnings(paper: Paper): string[] {
  const numbersById = calculateQuestionNumbers(paper.sections);
  return paper.sections.flatMap((section, sectionIndex) => {
    const name = getSectionName(section, sectionIndex);
    return [
      ...describeSectionWarnings(section).map((warning) =>
        i18n.t('papers:warnings.inSection', { name, warning }),
      ),
      ...getSectionQuestions(section).flatMap((question) =>
        describeQuestionWarnings(question, paper.layout.labelLanguage).map((warning) =>
          i18n.t('papers:warnings.inQuestion', {
            name,
            number: numbersById.get(question.id),
            warning,
          }),
        ),
      ),
    ];
  });
}
