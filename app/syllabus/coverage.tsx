import type { ReactNode } from 'react';

import { CoveragePreviewPanel } from '@/components/panels/syllabus/CoveragePreviewPanel';

export default function CoveragePreviewRoute(): ReactNode {
  return <CoveragePreviewPanel />;
}
