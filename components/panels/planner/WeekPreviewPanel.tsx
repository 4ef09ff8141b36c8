import { useCallback, type ReactNode } from 'react';

import { ExportPreview } from '@/components/domain/preview/ExportPreview';
import { useServices } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { getLocalDateTime, isLocalDate } from '@/lib/planner/calendar';
import { buildWeekDocument } from '@/lib/planner/weekDocument';
import { readPlannerWeek } from '@/lib/storage/lessonRepository';

export interface WeekPreviewPanelProps {
  /** A date in the week. Today is used when it is absent or malformed. */
  date?: string;
}

/** Previews and exports one week of the planner. */
export function WeekPreviewPanel({ date = '' }: WeekPreviewPanelProps): ReactNode {
  const { getCurrentTime } = useServices();
  const { database } = useWorkspace();
  const buildDocument = useCallback(async () => {
    const now = getLocalDateTime(getCurrentTime());
    return buildWeekDocument(
      await readPlannerWeek(database, isLocalDate(date) ? date : now.date),
      now,
    );
  }, [database, date, getCurrentTime]);

  return <ExportPreview tone="planner" buildDocument={buildDocument} />;
}
