import { useCallback, useState } from 'react';

import type { AsyncValue } from '@/hooks/app/useAsyncValue';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import type { LocalDateTime } from '@/lib/planner/calendar';
import type { PlannerWeek } from '@/lib/planner/plannerWeek';
import { readPlannerWeek } from '@/lib/storage/lessonRepository';

import { useLocalDateTime } from './useLocalDateTime';

export interface DateSelection {
  now: LocalDateTime;
  date: string;
  /** `null` selects today, and follows it past midnight. */
  selectDate: (date: string | null) => void;
}

/** Holds a selected date and loads its week. */
export function usePlannerWeek(
  initialDate: string | null = null,
): [AsyncValue<PlannerWeek>, DateSelection] {
  const now = useLocalDateTime();
  const [selectedDate, selectDate] = useState(initialDate);
  const date = selectedDate ?? now.date;
  const weekQuery = useDatabaseQuery(
    useCallback((reader) => readPlannerWeek(reader, date), [date]),
  );
  return [weekQuery, { now, date, selectDate }];
}
