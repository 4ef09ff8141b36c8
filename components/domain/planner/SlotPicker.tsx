import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AsyncContent } from '@/components/ui/AsyncContent';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { usePlannerWeek } from '@/hooks/planner/usePlannerWeek';
import { toggleItem } from '@/lib/common/toggleItem';
import { formatSlot } from '@/lib/planner/labels';
import { isPlaced, listSlotLessons, type Lesson } from '@/lib/planner/lesson';
import type { PlannerWeek } from '@/lib/planner/plannerWeek';
import { isSameSlot, type Slot } from '@/lib/planner/slot';

import { DateNavigator } from './DateNavigator';
import { WeekGrid } from './WeekGrid';

export interface SlotPickerProps {
  subtitle: string;
  /** The lesson to move, for which exactly one slot is chosen. Omit it to choose several. */
  movedLesson?: Lesson;
  onSubmit: (slots: [Slot, ...Slot[]]) => void;
  onClose: () => void;
  /** Shown above the week. */
  children?: ReactNode;
}

/** Chooses slots in any week, with the taken ones shown. Open while mounted. */
export function SlotPicker({
  subtitle,
  movedLesson,
  onSubmit,
  onClose,
  children,
}: SlotPickerProps): ReactNode {
  const { t } = useTranslation('planner');
  const [weekQuery, selection] = usePlannerWeek(
    movedLesson && isPlaced(movedLesson) ? movedLesson.date : null,
  );
  const [slots, setSlots] = useState<(Slot & { isTaken: boolean })[]>([]);
  const [firstSlot, ...otherSlots] = slots;
  const takenSlot = slots.find((slot) => slot.isTaken);
  const title = t(movedLesson ? 'slotPicker.moveTitle' : 'slotPicker.scheduleTitle');

  function toggleSlot(week: PlannerWeek, slot: Slot): void {
    const isTaken = listSlotLessons(week.lessons, slot).some(
      (lesson) => lesson.status !== 'cancelled' && lesson.id !== movedLesson?.id,
    );
    const choice = { ...slot, isTaken };
    setSlots(movedLesson ? [choice] : toggleItem(slots, choice, isSameSlot));
  }

  const footer = (
    <>
      {takenSlot && weekQuery.status === 'ready' && (
        <NoticeBanner
          tone="danger"
          message={t('slotPicker.conflictNotice', {
            slot: formatSlot(weekQuery.value.setup.periods, takenSlot),
          })}
        />
      )}
      <ActionButton
        label={
          movedLesson ? t('slotPicker.moveHere') : t('slotPicker.schedule', { count: slots.length })
        }
        isDisabled={!firstSlot}
        onPress={() => firstSlot && onSubmit([firstSlot, ...otherSlots])}
      />
    </>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      <Screen footer={footer}>
        <TopBar title={title} subtitle={subtitle} leaveIcon="close" onLeave={onClose} />
        {children}
        <AsyncContent source={weekQuery}>
          {(week) => (
            <>
              <DateNavigator unit="week" week={week} selection={selection} />
              <WeekGrid
                week={week}
                now={selection.now}
                selectedSlots={slots}
                onPressSlot={(slot) => toggleSlot(week, slot)}
              />
            </>
          )}
        </AsyncContent>
      </Screen>
    </Overlay>
  );
}
