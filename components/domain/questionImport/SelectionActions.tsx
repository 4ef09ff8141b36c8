import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconAction } from '@/components/ui/IconAction';
import { space, tones } from '@/constants/tokens';
import type { ImportDestination, Review } from '@/hooks/questionImport/useReview';
import { removeEntries } from '@/lib/questionImport/review/reviewEdits';

import { BulkSettingsSheet } from './BulkSettingsSheet';

export interface SelectionActionsProps {
  review: Review;
  selectedIds: ReadonlySet<string>;
  destination: ImportDestination;
}

/** The review's footer while questions are selected. */
export function SelectionActions({
  review,
  selectedIds,
  destination,
}: SelectionActionsProps): ReactNode {
  const { t } = useTranslation(['questionImport', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = selectedIds.size;

  function removeSelection(): void {
    review.setEntries(removeEntries(review.entries, selectedIds));
    review.setSelectedIds(null);
  }

  return (
    <View style={styles.actions}>
      <IconAction
        icon="trash-outline"
        color={tones.danger.accent}
        label={t('actions.remove')}
        isDisabled={count === 0}
        onPress={removeSelection}
      />
      <ActionButton
        label={t('actions.settings')}
        isDisabled={count === 0}
        onPress={() => setIsSheetOpen(true)}
        style={styles.mainAction}
      />
      {isSheetOpen && (
        <BulkSettingsSheet
          title={t('common:questionCount', { count })}
          review={review}
          entryIds={selectedIds}
          destination={destination}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mainAction: { flex: 1 },
});
