import dayjs from 'dayjs';
import { memo, type ReactNode } from 'react';

import type { LocalDateTime } from '@/lib/planner/calendar';
import { findHoliday } from '@/lib/planner/plannerSetup';
import type { PlannerWeek } from '@/lib/planner/plannerWeek';
import { isSameSlot, type Slot } from '@/lib/planner/slot';

import { PeriodGrid } from './PeriodGrid';
import { SlotCell } from './SlotCell';

export interface WeekGridProps {
  week: PlannerWeek;
  now: LocalDateTime;
  /** When set, every slot is a checkbox. */
  selectedSlots?: Slot[];
  onPressSlot: (slot: Slot) => void;
}

/** One week's lessons, by day and period. */
export const WeekGrid = memo(function WeekGrid({
  week,
  now,
  selectedSlots,
  onPressSlot,
}: WeekGridProps): ReactNode {
  const columns = week.dates.map((date) => ({
    value: date,
    weekdayLabel: dayjs(date).format('ddd'),
    dayLabel: dayjs(date).format('D'),
    isHighlighted: date === now.date,
    isHoliday: findHoliday(week.setup.holidays, date) !== undefined,
  }));

  return (
    <PeriodGrid
      columns={columns}
      periods={week.setup.periods}
      renderCell={(date, period) => {
        const slot = { date, periodId: period.id };
        return (
          <SlotCell
            week={week}
            slot={slot}
            now={now}
            isChecked={selectedSlots?.some((selectedSlot) => isSameSlot(selectedSlot, slot))}
            onPress={() => onPressSlot(slot)}
          />
        );
      }}
    />
  );
});
