import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PaperPreviewPanel } from '@/components/panels/paperPreview/PaperPreviewPanel';

export default function PaperPreviewRoute(): ReactNode {
  const { paperId } = useLocalSearchParams<{ paperId: string }>();
  return <PaperPreviewPanel paperId={paperId} />;
}
