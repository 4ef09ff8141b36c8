import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconAction } from '@/components/ui/IconAction';
import { space, tones } from '@/constants/tokens';
import type { Review } from '@/hooks/questionImport/useReview';
import { removeEntries } from '@/lib/questionImport/review/reviewEdits';

export interface SelectionActionsProps {
  review: Review;
  selectedIds: ReadonlySet<string>;
}

/** The review's footer while questions are selected. */
export function SelectionActions({ review, selectedIds }: SelectionActionsProps): ReactNode {
  const { t } = useTranslation('questionImport');
  const isDisabled = selectedIds.size === 0;

  return (
    <View style={styles.actions}>
      <IconAction
        icon="trash-outline"
        color={tones.danger.accent}
        label={t('actions.remove')}
        isDisabled={isDisabled}
        onPress={() => review.applyEdit(removeEntries(review.entries, selectedIds))}
      />
      <ActionButton
        label={t('actions.settings')}
        isDisabled={isDisabled}
        onPress={() => review.actions.openSheet({ name: 'settings', entryIds: selectedIds })}
        style={styles.mainAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mainAction: { flex: 1 },
});
