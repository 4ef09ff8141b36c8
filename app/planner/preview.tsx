import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WeekPreviewPanel } from '@/components/panels/planner/WeekPreviewPanel';

export default function WeekPreviewRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <WeekPreviewPanel date={date} />;
}
