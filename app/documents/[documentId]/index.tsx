import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentEditorPanel } from '@/components/panels/documentEditor/DocumentEditorPanel';

export default function DocumentEditorRoute(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return <DocumentEditorPanel documentId={documentId} />;
}
