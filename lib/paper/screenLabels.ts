import { joinDetails } from '@/lib/common/joinDetails';
import { i18n } from '@/lib/i18n';

import { calculateQuestionMarks, formatMarks } from './marks';
import { formatMarksLabel } from './marksLabel';
import { getPaperTitle, getSectionQuestions, type Paper, type Section } from './paper';
import type { Question } from './question';

export function getPaperName(paper: Paper): string {
  return getPaperTitle(paper) || i18n.t('untitledPaper');
}

/** The title of `section` for a screen or message; untitled sections are named by position. */
export function getSectionName(section: Section, sectionIndex: number): string {
  return section.title.trim() || i18n.t('papers:section.untitled', { number: sectionIndex + 1 });
}

/** What `section` still lacks, or `null` once it has content and any suggested questions. */
export function describeSectionProgress(section: Section): string | null {
  const { questionDefaults, suggestedQuestionCount: suggestedCount = 0 } = section;
  const count = getSectionQuestions(section).length;
  if (!questionDefaults || count >= suggestedCount)
    return section.items.length === 0 ? i18n.t('papers:section.empty') : null;
  if (count > 0) return i18n.t('papers:section.progress', { count, suggestedCount });
  return i18n.t('papers:section.suggestion', {
    questions: i18n.t('questionCount', { count: suggestedCount }),
    marks: formatMarksLabel(questionDefaults.marks),
  });
}

/** Names a question by its number, or a directions block when `questionNumber` is `null`. */
export function formatItemName(questionNumber: number | null): string {
  return questionNumber === null
    ? i18n.t('papers:directions.name')
    : i18n.t('papers:question.name', { number: questionNumber });
}

/** Formats a paper's total: "72 marks", or "72 of 80 marks" when it has a target. */
export function formatTotalLabel(totalMarks: number, targetMarks: number | null): string {
  if (targetMarks === null) return formatMarksLabel(totalMarks);
  return i18n.t('papers:total.ofTarget', {
    total: formatMarks(totalMarks),
    target: formatMarksLabel(targetMarks),
  });
}

function describeQuestionType({ type, parts, attemptCount, alternatives }: Question): string {
  if (alternatives[0]) return describeQuestionType(alternatives[0]);
  if (parts.length === 0) return i18n.t(`questionTypes.${type}`);
  return attemptCount === null
    ? i18n.t('papers:question.partCount', { count: parts.length })
    : i18n.t('papers:question.anyParts', { attemptCount, count: parts.length });
}

function hasAlternatives(question: Question): boolean {
  return question.alternatives.length > 0 || question.parts.some(hasAlternatives);
}

/** Summarises `question` for a list row: "Short · with OR · 3 marks". */
export function describeQuestion(question: Question): string {
  return joinDetails([
    describeQuestionType(question),
    hasAlternatives(question) && i18n.t('papers:question.withAlternatives'),
    formatMarksLabel(calculateQuestionMarks(question)),
  ]);
}
