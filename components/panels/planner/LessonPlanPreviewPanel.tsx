import { useCallback, type ReactNode } from 'react';

import { ExportPreview } from '@/components/domain/preview/ExportPreview';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { buildLessonPlanDocument } from '@/lib/planner/lessonPlanDocument';
import { LESSON_PLAN_RECORD, readLessonPlanContext } from '@/lib/storage/lessonPlanRepository';

export interface LessonPlanPreviewPanelProps {
  planId: string;
}

/** Previews and exports a lesson plan, including its unsaved edits. */
export function LessonPlanPreviewPanel({ planId }: LessonPlanPreviewPanelProps): ReactNode {
  const { database, recordStore } = useWorkspace();
  const buildDocument = useCallback(async () => {
    const plan = await recordStore.loadRecord(LESSON_PLAN_RECORD, planId);
    if (!plan) throw new Error(`Lesson plan ${planId} does not exist`);
    return buildLessonPlanDocument(
      plan,
      await readLessonPlanContext(database, planId, plan.nodeId),
    );
  }, [database, recordStore, planId]);

  return <ExportPreview tone="planner" buildDocument={buildDocument} />;
}
