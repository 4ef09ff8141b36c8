import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryList } from '@/components/domain/questionImport/EntryList';
import { ReviewSheetHost } from '@/components/domain/questionImport/ReviewSheetHost';
import { ReviewSummary } from '@/components/domain/questionImport/ReviewSummary';
import { ReviewTopBar } from '@/components/domain/questionImport/ReviewTopBar';
import { SelectionActions } from '@/components/domain/questionImport/SelectionActions';
import { ActionButton } from '@/components/ui/ActionButton';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { Screen } from '@/components/ui/Screen';
import { useAsyncAction } from '@/hooks/app/useAsyncAction';
import { useBackButton } from '@/hooks/app/useBackButton';
import type { SourceFile } from '@/hooks/questionImport/useImportSource';
import { useReview, type ImportDestination } from '@/hooks/questionImport/useReview';
import type { SplitEntry } from '@/lib/questionImport/entries/entry';

export interface ReviewScreenProps {
  initialEntries: SplitEntry[];
  destination: ImportDestination;
  file?: SourceFile;
  /** If it rejects, the review stays open. */
  onSubmit: (entries: SplitEntry[]) => Promise<void>;
  onBack: () => void;
}

/** Shows what was found, for the teacher to correct before anything is saved. */
export function ReviewScreen({
  initialEntries,
  destination,
  file,
  onSubmit,
  onBack,
}: ReviewScreenProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const review = useReview(initialEntries, destination);
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const submitAction = useAsyncAction(() => onSubmit(review.entries));
  const { selectedIds } = review;
  const count = review.summary.questionCount;

  function requestBack(): void {
    if (submitAction.isRunning) return;
    if (selectedIds) review.setSelectedIds(null);
    else if (review.canUndo) setIsConfirmingBack(true);
    else onBack();
  }
  useBackButton(requestBack);

  const footer = selectedIds ? (
    <SelectionActions review={review} selectedIds={selectedIds} />
  ) : (
    <ActionButton
      label={t('review.submit', { count })}
      isDisabled={count === 0}
      isBusy={submitAction.isRunning}
      onPress={submitAction.run}
    />
  );

  return (
    <Screen footer={footer}>
      <ReviewTopBar review={review} fileName={file?.name} onLeave={requestBack} />
      <ReviewSummary review={review} />
      <EntryList review={review} file={file} />
      <ReviewSheetHost review={review} />
      {isConfirmingBack && (
        <DiscardPrompt
          title={t('review.discardTitle')}
          message={t('review.discardMessage')}
          onConfirm={onBack}
          onClose={() => setIsConfirmingBack(false)}
        />
      )}
    </Screen>
  );
}
