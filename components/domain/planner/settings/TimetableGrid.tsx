import type { ReactNode } from 'react';

import { GridCell } from '@/components/domain/planner/GridCell';
import { PeriodGrid } from '@/components/domain/planner/PeriodGrid';
import { joinDetails } from '@/lib/common/joinDetails';
import { toggleItem } from '@/lib/common/toggleItem';
import { listWeekdays } from '@/lib/planner/calendar';
import { formatTimetableSlot, formatWeekday } from '@/lib/planner/labels';
import {
  findTimetableGroup,
  isSameTimetableSlot,
  type Period,
  type PlannerSetup,
  type TeachingGroup,
  type TimetableSlot,
} from '@/lib/planner/plannerSetup';

export interface TimetableGridProps {
  setup: PlannerSetup;
  group: TeachingGroup;
  onChange: (slots: TimetableSlot[]) => void;
}

/** Chooses the weekly slots of `group`, with those of the other groups shown. */
export function TimetableGrid({ setup, group, onChange }: TimetableGridProps): ReactNode {
  const weekdays = listWeekdays(setup.weekStart).filter((weekday) =>
    setup.workingDays.includes(weekday),
  );
  const otherGroups = setup.groups.filter(({ id }) => id !== group.id);

  function renderCell(weekday: number, period: Period): ReactNode {
    const slot = { weekday, periodId: period.id };
    const otherGroup = findTimetableGroup(otherGroups, slot);
    return (
      <GridCell
        label={joinDetails([formatTimetableSlot(setup.periods, slot), otherGroup?.name], ', ')}
        tone={otherGroup && 'neutral'}
        note={otherGroup?.name}
        isChecked={group.slots.some((groupSlot) => isSameTimetableSlot(groupSlot, slot))}
        onPress={() => onChange(toggleItem(group.slots, slot, isSameTimetableSlot))}
      />
    );
  }

  return (
    <PeriodGrid
      columns={weekdays.map((value) => ({ value, weekdayLabel: formatWeekday(value) }))}
      periods={setup.periods}
      renderCell={renderCell}
    />
  );
}
