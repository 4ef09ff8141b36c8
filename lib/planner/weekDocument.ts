import { joinDetails } from '@/lib/common/joinDetails';
import { i18n } from '@/lib/i18n';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { createReportDocument } from '@/lib/page/reportDocument';
import {
  createHeading,
  createParagraph,
  createTable,
  createTableCell,
  createText,
} from '@/lib/richText/builders';
import type { ParagraphNode, TableCellNode } from '@/lib/richText/types';

import type { LocalDateTime } from './calendar';
import { formatDateRange, formatPeriodTimes, formatShortDate } from './labels';
import {
  getDisplayStatus,
  listSlotLessons,
  type DisplayStatus,
  type LessonSummary,
} from './lesson';
import { findHoliday } from './plannerSetup';
import type { PlannerWeek } from './plannerWeek';

const FONT_SIZE_PT = 9;
/** With more columns, a word such as "Photosynthesis" fits only in the compact size. */
const MAX_FULL_SIZE_DAY_COUNT = 5;
const COMPACT_FONT_SIZE_PT = 8;

/** A bold line with a plain line for each of `details` under it. */
function buildEntry(title: string, details: (string | null | undefined)[]): ParagraphNode {
  return createParagraph([
    createText(title, 'bold'),
    ...details.flatMap((detail) => (detail ? [{ type: 'hardBreak' as const }, detail] : [])),
  ]);
}

function buildLessonEntry(lesson: LessonSummary, status: DisplayStatus): ParagraphNode {
  const statusLine = joinDetails(
    [
      status !== 'planned' && i18n.t(`planner:status.${status}`),
      lesson.hasConflict && i18n.t('planner:conflict'),
    ],
    ', ',
  );
  return buildEntry(lesson.title, [lesson.groupName, statusLine]);
}

function buildRows({ setup, dates, lessons }: PlannerWeek, now: LocalDateTime): TableCellNode[][] {
  const dateCells = dates.map((date) =>
    createTableCell([buildEntry(formatShortDate(date), [findHoliday(setup.holidays, date)?.name])]),
  );
  const periodRows = setup.periods.map((period, index) => [
    createTableCell([
      buildEntry(i18n.t('planner:period', { number: index + 1 }), [formatPeriodTimes(period)]),
    ]),
    ...dates.map((date) =>
      createTableCell(
        listSlotLessons(lessons, { date, periodId: period.id }).map((lesson) =>
          buildLessonEntry(lesson, getDisplayStatus(lesson, setup.periods, now)),
        ),
      ),
    ),
  ]);
  return [[createTableCell([]), ...dateCells], ...periodRows];
}

/** Builds the week as a table of days by periods. Statuses are words, so it photocopies. */
export function buildWeekDocument(week: PlannerWeek, now: LocalDateTime): PrintableDocument {
  const title = i18n.t('planner:export.weekTitle', { range: formatDateRange(week.dates) });
  return createReportDocument(
    title,
    [createHeading(1, title, { spaceAfterPt: FONT_SIZE_PT }), createTable(buildRows(week, now))],
    week.dates.length > MAX_FULL_SIZE_DAY_COUNT ? COMPACT_FONT_SIZE_PT : FONT_SIZE_PT,
  );
}
