import { i18n } from '@/lib/i18n';

export interface Period {
  id: string;
  /** Local `HH:mm` times. */
  startTime: string;
  endTime: string;
}

export interface Holiday {
  id: string;
  name: string;
  /** Local `YYYY-MM-DD` dates, both inclusive. */
  startDate: string;
  endDate: string;
}

export interface TimetableSlot {
  /** From 0 for Sunday to 6 for Saturday. */
  weekday: number;
  periodId: string;
}

export interface TeachingGroup {
  id: string;
  name: string;
  /** The syllabus class that the group follows. */
  rootNodeId: string | null;
  slots: TimetableSlot[];
}

export type GroupSummary = Omit<TeachingGroup, 'slots'>;

/** Everything that the planner's settings define. */
export interface PlannerSetup {
  /** In time order. A period's number is its index plus 1. */
  periods: Period[];
  workingDays: number[];
  weekStart: number;
  holidays: Holiday[];
  groups: TeachingGroup[];
}

export function getPeriodNumber(periods: Period[], periodId: string): number {
  return periods.findIndex((period) => period.id === periodId) + 1;
}

export function findHoliday(holidays: Holiday[], date: string): Holiday | undefined {
  return holidays.find((holiday) => holiday.startDate <= date && date <= holiday.endDate);
}

export function isSameTimetableSlot(left: TimetableSlot, right: TimetableSlot): boolean {
  return left.weekday === right.weekday && left.periodId === right.periodId;
}

export function findTimetableGroup(
  groups: TeachingGroup[],
  slot: TimetableSlot,
): TeachingGroup | undefined {
  return groups.find((group) => group.slots.some((other) => isSameTimetableSlot(other, slot)));
}

/** False only when `group` follows a class other than `rootNodeId`. */
export function canStudyClass(group: GroupSummary, rootNodeId: string | null): boolean {
  return group.rootNodeId === null || rootNodeId === null || group.rootNodeId === rootNodeId;
}

export function createGroup(id: string, rootNodeId: string | null): TeachingGroup {
  return { id, name: '', rootNodeId, slots: [] };
}

/** Returns a message when the name of `group` is blank or belongs to another of `groups`. */
export function validateGroupName(
  group: TeachingGroup,
  groups: TeachingGroup[],
): string | undefined {
  const name = group.name.trim().toLowerCase();
  if (name === '') return i18n.t('planner:groups.nameRequired');
  const isTaken = groups.some(
    (other) => other.id !== group.id && other.name.toLowerCase() === name,
  );
  return isTaken ? i18n.t('planner:groups.nameTaken') : undefined;
}
