import type { PlacedLesson } from './lesson';
import type { PlannerSetup } from './plannerSetup';

export interface PlannerWeek {
  setup: PlannerSetup;
  /** The working day that the Day view shows. It is one of `dates`. */
  focusDate: string;
  /** The working dates, in order. */
  dates: string[];
  /** In time order. Within a slot, cancelled lessons come last. */
  lessons: PlacedLesson[];
}
