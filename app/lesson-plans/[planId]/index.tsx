import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LessonPlanPanel } from '@/components/panels/planner/LessonPlanPanel';

export default function LessonPlanRoute(): ReactNode {
  const { planId, nodeId, date, periodId, groupId } = useLocalSearchParams<
    { planId: string } & Partial<Record<'nodeId' | 'date' | 'periodId' | 'groupId', string>>
  >();
  return (
    <LessonPlanPanel
      key={planId}
      planId={planId}
      nodeId={nodeId}
      lessonTarget={date && periodId ? { date, periodId, groupId: groupId ?? null } : undefined}
    />
  );
}
