import type { ReactNode } from 'react';

import { ResourceListPanel } from '@/components/panels/syllabus/ResourceListPanel';

export default function ResourceListRoute(): ReactNode {
  return <ResourceListPanel />;
}
