import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NodeDetailPanel } from '@/components/panels/syllabus/NodeDetailPanel';

export default function NodeDetailRoute(): ReactNode {
  const { nodeId } = useLocalSearchParams<{ nodeId: string }>();
  return <NodeDetailPanel nodeId={nodeId} />;
}
