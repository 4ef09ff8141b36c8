import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QuestionPanel } from '@/components/panels/question/QuestionPanel';

export default function QuestionRoute(): ReactNode {
  const { paperId, questionId, sectionId } = useLocalSearchParams<{
    paperId: string;
    questionId: string;
    sectionId?: string;
  }>();

  return <QuestionPanel paperId={paperId} questionId={questionId} sectionId={sectionId} />;
}
