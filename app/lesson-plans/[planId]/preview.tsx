import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LessonPlanPreviewPanel } from '@/components/panels/planner/LessonPlanPreviewPanel';

export default function LessonPlanPreviewRoute(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return <LessonPlanPreviewPanel planId={planId} />;
}
