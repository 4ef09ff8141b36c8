import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PaperEditorPanel } from '@/components/panels/papers/PaperEditorPanel';

export default function PaperEditorRoute(): ReactNode {
  const { paperId } = useLocalSearchParams<{ paperId: string }>();
  return <PaperEditorPanel key={paperId} paperId={paperId} />;
}
