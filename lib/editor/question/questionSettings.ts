import { joinDetails } from '@/lib/common/joinDetails';
import { isOptionOrderLocked } from '@/lib/paper/optionOrder';
import { isQuestionGroup, type Question } from '@/lib/paper/question';
import { ANSWER_LINE_HEIGHT_PT } from '@/lib/richText/attributes';

import { t } from './formText';

/** About two A4 pages. */
export const MAX_ANSWER_LINE_COUNT = 60;

export function countAnswerLines({ heightPt }: Question['answerSpace']): number {
  return Math.max(1, Math.round(heightPt / ANSWER_LINE_HEIGHT_PT));
}

function summarizeAnswerSpace({ answerSpace }: Question): string {
  if (answerSpace.style === 'none') return t('settings.answerSpaceSummary.none');
  return t(`settings.answerSpaceSummary.${answerSpace.style}`, {
    count: countAnswerLines(answerSpace),
  });
}

function summarizeAttemptCount({ attemptCount }: Question): string {
  return attemptCount === null
    ? t('settings.attemptAllSummary')
    : t('settings.attemptSummary', { count: attemptCount });
}

/** Summarises the settings sheet in one line: "3 answer lines · New page". */
export function summarizeSettings(question: Question, extraSummary: string): string {
  const isLeaf = !isQuestionGroup(question);
  return joinDetails([
    isLeaf && summarizeAnswerSpace(question),
    isLeaf && question.type === 'mcq' && isOptionOrderLocked(question) && t('settings.lockSummary'),
    question.parts.length > 0 && summarizeAttemptCount(question),
    question.hasPageBreakBefore && t('settings.pageBreakSummary'),
    extraSummary,
  ]);
}
