import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentPreviewPanel } from '@/components/panels/documents/DocumentPreviewPanel';

export default function DocumentPreviewRoute(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return <DocumentPreviewPanel documentId={documentId} />;
}
