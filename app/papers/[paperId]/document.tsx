import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PaperConversionPanel } from '@/components/panels/documentEditor/PaperConversionPanel';

export default function PaperConversionRoute(): ReactNode {
  const { paperId } = useLocalSearchParams<{ paperId: string }>();
  return <PaperConversionPanel paperId={paperId} />;
}
