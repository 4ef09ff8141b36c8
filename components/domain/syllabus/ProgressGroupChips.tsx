import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { listNamedChoices } from '@/components/domain/planner/namedChoices';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useTransactionAction } from '@/hooks/storage/useTransactionAction';
import { selectProgressGroup } from '@/lib/storage/progressRepository';
import type { RootProgress } from '@/lib/syllabus/progress';

export interface ProgressGroupChipsProps {
  rootProgress: RootProgress;
  style?: StyleProp<ViewStyle>;
}

/** Chooses whose progress a class shows. It renders nothing for fewer than two groups. */
export function ProgressGroupChips({
  rootProgress: { root, groups, selectedGroup },
  style,
}: ProgressGroupChipsProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const selectGroup = useTransactionAction((transaction, groupId: string) =>
    selectProgressGroup(transaction, root.id, groupId),
  );

  if (!selectedGroup || groups.length < 2) return null;
  return (
    <View style={style}>
      <ChipGroup
        layout="scroll"
        label={t('progress.group', { name: root.name })}
        choices={listNamedChoices(groups)}
        value={selectedGroup.id}
        onChange={selectGroup.run}
      />
    </View>
  );
}
