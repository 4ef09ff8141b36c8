import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OmrSheetPanel } from '@/components/panels/omr/OmrSheetPanel';
import type { OmrSource } from '@/hooks/omr/useInitialOmrTemplate';

export default function OmrSheetRoute(): ReactNode {
  const { templateId, paperId } = useLocalSearchParams<OmrSource>();
  return <OmrSheetPanel templateId={templateId} paperId={paperId} />;
}
