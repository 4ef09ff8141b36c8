import type { ReactNode } from 'react';

import { PlannerPanel } from '@/components/panels/planner/PlannerPanel';

export default function PlannerRoute(): ReactNode {
  return <PlannerPanel />;
}
