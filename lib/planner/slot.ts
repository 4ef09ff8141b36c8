import { getWeekday, type LocalDateTime } from './calendar';
import {
  findTimetableGroup,
  getPeriodNumber,
  type Period,
  type TeachingGroup,
} from './plannerSetup';

/** One period on one date. */
export interface Slot {
  date: string;
  periodId: string;
}

export function getSlotKey({ date, periodId }: Slot): string {
  return `${date}/${periodId}`;
}

export function isSameSlot(left: Slot, right: Slot): boolean {
  return left.date === right.date && left.periodId === right.periodId;
}

export function compareSlots(periods: Period[], left: Slot, right: Slot): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  return getPeriodNumber(periods, left.periodId) - getPeriodNumber(periods, right.periodId);
}

/** A slot is past once its period has ended. */
export function isSlotPast(periods: Period[], slot: Slot, now: LocalDateTime): boolean {
  if (slot.date !== now.date) return slot.date < now.date;
  return periods.some((period) => period.id === slot.periodId && period.endTime <= now.time);
}

/** Returns the group that the timetable gives `slot` to. */
export function findSlotGroup(groups: TeachingGroup[], slot: Slot): TeachingGroup | undefined {
  return findTimetableGroup(groups, { weekday: getWeekday(slot.date), periodId: slot.periodId });
}
