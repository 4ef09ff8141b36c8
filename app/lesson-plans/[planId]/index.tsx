import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LessonPlanPanel } from '@/components/panels/planner/LessonPlanPanel';

export default function LessonPlanRoute(): ReactNode {
  const { planId, nodeId } = useLocalSearchParams<{ planId: string; nodeId?: string }>();
  return <LessonPlanPanel key={planId} planId={planId} nodeId={nodeId} />;
}
