import type { ReactNode } from 'react';

import { SyllabusPanel } from '@/components/panels/syllabus/SyllabusPanel';

export default function SyllabusRoute(): ReactNode {
  return <SyllabusPanel />;
}
