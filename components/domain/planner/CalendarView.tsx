import { useCallback, useState, type ReactNode } from 'react';

import { hideToast } from '@/hooks/app/toastStore';
import type { Slot } from '@/lib/planner/slot';

import { DateNavigator, type DateNavigatorProps } from './DateNavigator';
import { DayAgenda } from './DayAgenda';
import { SlotSheet } from './SlotSheet';
import { WeekGrid } from './WeekGrid';
import { WeekPrompt } from './WeekPrompt';

export type CalendarViewProps = DateNavigatorProps;

/** The Week or Day view. A tap on a slot opens its sheet. */
export function CalendarView({ unit, week, selection }: CalendarViewProps): ReactNode {
  const [openSlot, setOpenSlot] = useState<Slot | null>(null);
  const { now } = selection;

  const showSlot = useCallback((slot: Slot) => {
    // The Undo toast of the previous edit would cover the sheet's buttons.
    hideToast();
    setOpenSlot(slot);
  }, []);

  return (
    <>
      <DateNavigator unit={unit} week={week} selection={selection} />
      {unit === 'week' ? (
        <>
          <WeekGrid week={week} now={now} onPressSlot={showSlot} />
          <WeekPrompt week={week} now={now} onPressSlot={showSlot} />
        </>
      ) : (
        <DayAgenda week={week} now={now} onPressSlot={showSlot} />
      )}
      {openSlot && (
        <SlotSheet week={week} slot={openSlot} now={now} onClose={() => setOpenSlot(null)} />
      )}
    </>
  );
}
