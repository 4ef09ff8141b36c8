import { joinDetails } from '@/lib/common/joinDetails';
import { i18n } from '@/lib/i18n';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { createReportCell, createReportDocument } from '@/lib/page/reportDocument';
import {
  convertPlainText,
  createHeading,
  createParagraph,
  createTable,
} from '@/lib/richText/builders';
import type { TopLevelNode } from '@/lib/richText/types';
import type { SyllabusNode } from '@/lib/syllabus/syllabusNode';
import { formatNodePath } from '@/lib/syllabus/syllabusTree';

import { formatSlot } from './labels';
import { isPlaced, type LessonSummary } from './lesson';
import { getPlanTitle, PLAN_SECTIONS, type LessonPlan } from './lessonPlan';
import type { Period } from './plannerSetup';

const FONT_SIZE_PT = 11;
const SCHEDULE_COLUMN_WEIGHTS = [3, 1];

/** What a lesson plan refers to: its topic's path and its scheduled lessons. */
export interface LessonPlanContext {
  topicPath: SyllabusNode[];
  lessons: LessonSummary[];
  periods: Period[];
}

function buildSchedule({ lessons, periods }: LessonPlanContext): TopLevelNode[] {
  const rows = lessons
    .filter(isPlaced)
    .map((lesson) => [
      createReportCell(joinDetails([formatSlot(periods, lesson), lesson.groupName]), false),
      createReportCell(i18n.t(`planner:status.${lesson.status}`), false),
    ]);
  if (rows.length === 0) return [];
  return [
    createHeading(2, i18n.t('planner:form.lessons')),
    createTable(rows, { columnWeights: SCHEDULE_COLUMN_WEIGHTS }),
  ];
}

/** Builds a lesson plan for printing. Empty sections are left out. */
export function buildLessonPlanDocument(
  plan: LessonPlan,
  context: LessonPlanContext,
): PrintableDocument {
  const title = getPlanTitle(plan.title, context.topicPath.at(-1)?.name ?? null);
  const summary = joinDetails([
    i18n.t('planner:form.heading'),
    plan.plannedPeriods > 0 && i18n.t('planner:periodCount', { count: plan.plannedPeriods }),
    formatNodePath(context.topicPath),
  ]);
  const sections = PLAN_SECTIONS.filter((section) => plan[section].trim() !== '').flatMap(
    (section) => [
      createHeading(2, i18n.t(`planner:form.${section}`)),
      ...convertPlainText(plan[section].trim()).content,
    ],
  );
  return createReportDocument(
    title,
    [
      createHeading(1, title),
      createParagraph(summary, { hasBottomBorder: true }),
      ...sections,
      ...buildSchedule(context),
    ],
    FONT_SIZE_PT,
  );
}
