import type { ReactNode } from 'react';

import { PlannerSettingsPanel } from '@/components/panels/planner/PlannerSettingsPanel';

export default function PlannerSettingsRoute(): ReactNode {
  return <PlannerSettingsPanel />;
}
