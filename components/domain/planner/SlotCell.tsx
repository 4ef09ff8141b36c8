import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { tones } from '@/constants/tokens';
import type { LocalDateTime } from '@/lib/planner/calendar';
import { describeLesson, formatSlot, joinDetails } from '@/lib/planner/labels';
import { getDisplayStatus, listSlotLessons, type PlacedLesson } from '@/lib/planner/lesson';
import { findHoliday } from '@/lib/planner/plannerSetup';
import type { PlannerWeek } from '@/lib/planner/plannerWeek';
import { findSlotGroup, type Slot } from '@/lib/planner/slot';
import { wrapWords } from '@/lib/planner/wrapWords';

import { GridCell, type GridCellProps } from './GridCell';
import { GridLine } from './GridLine';
import { GridText } from './GridText';
import { STATUS_STYLES } from './statusStyles';

const ICON_WIDTH_IN_CHARACTERS = 2;

export interface SlotCellProps extends Pick<GridCellProps, 'isChecked' | 'onPress'> {
  week: PlannerWeek;
  slot: Slot;
  now: LocalDateTime;
  /** The number of characters that fit on a line. */
  lineLength: number;
}

/** A slot of the week: its lesson, its conflicting lessons, its holiday or its timetable group. */
export function SlotCell({ week, slot, now, lineLength, ...cellProps }: SlotCellProps): ReactNode {
  const { t } = useTranslation('planner');
  const { periods, holidays, groups } = week.setup;
  const slotLabel = formatSlot(periods, slot);
  const lessons = listSlotLessons(week.lessons, slot);
  const [firstLesson] = lessons;

  if (!firstLesson) {
    const holiday = findHoliday(holidays, slot.date);
    const note = holiday?.name ?? findSlotGroup(groups, slot)?.name;
    return (
      <GridCell
        {...cellProps}
        label={joinDetails([slotLabel, t('free'), note], ', ')}
        tone={holiday && 'neutral'}
      >
        {!!note && <GridText text={note} lineLength={lineLength} />}
      </GridCell>
    );
  }

  const { hasConflict } = firstLesson;
  const { tone, icon } =
    STATUS_STYLES[hasConflict ? 'conflict' : getDisplayStatus(firstLesson, periods, now)];
  const descriptions = lessons.map((lesson) =>
    describeLesson(lesson, getDisplayStatus(lesson, periods, now)),
  );

  function renderLesson({ id, title, groupName }: PlacedLesson): ReactNode {
    const color = tones[tone].accent;
    const [groupLabel = ''] = wrapWords(groupName ?? '', lineLength - ICON_WIDTH_IN_CHARACTERS, 2);
    return (
      <Fragment key={id}>
        <GridLine text={groupLabel} weight="medium" color={color} icon={icon} />
        <GridText
          text={title}
          color={color}
          lineLength={lineLength}
          maxLineCount={hasConflict ? 1 : undefined}
        />
      </Fragment>
    );
  }

  return (
    <GridCell {...cellProps} label={`${slotLabel}, ${descriptions.join('; ')}`} tone={tone}>
      {lessons.filter((lesson) => lesson === firstLesson || lesson.hasConflict).map(renderLesson)}
    </GridCell>
  );
}
