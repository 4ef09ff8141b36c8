import { useCallback, useState, type ReactNode } from 'react';

import type { PlacedLesson } from '@/lib/planner/lesson';
import type { Slot } from '@/lib/planner/slot';

import { DateNavigator, type DateNavigatorProps } from './DateNavigator';
import { DayAgenda } from './DayAgenda';
import { SlotSheet, type SlotSheetProps } from './SlotSheet';
import { WeekGrid } from './WeekGrid';
import { WeekPrompt } from './WeekPrompt';

export type CalendarViewProps = DateNavigatorProps;

/** The Week or Day view. A tap on a slot opens its sheet. */
export function CalendarView({ unit, week, selection }: CalendarViewProps): ReactNode {
  const [sheet, setSheet] = useState<Pick<SlotSheetProps, 'slot' | 'rescheduledLesson'> | null>(
    null,
  );
  const { now } = selection;

  const showSlot = useCallback((slot: Slot) => setSheet({ slot }), []);

  function rescheduleLesson(lesson: PlacedLesson): void {
    setSheet({ slot: { date: lesson.date, periodId: lesson.periodId }, rescheduledLesson: lesson });
  }

  return (
    <>
      <DateNavigator unit={unit} week={week} selection={selection} />
      {unit === 'week' ? (
        <>
          <WeekGrid week={week} now={now} onPressSlot={showSlot} />
          <WeekPrompt week={week} now={now} onReschedule={rescheduleLesson} />
        </>
      ) : (
        <DayAgenda week={week} now={now} onPressSlot={showSlot} />
      )}
      {sheet && <SlotSheet {...sheet} week={week} now={now} onClose={() => setSheet(null)} />}
    </>
  );
}
