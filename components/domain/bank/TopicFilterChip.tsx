import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TopicPicker } from '@/components/domain/syllabus/TopicPicker';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { readNodePath } from '@/lib/storage/syllabusRepository';

const CHIP_MAX_WIDTH = 220;

export interface TopicFilterChipProps {
  nodeId: string | null;
  onChange: (nodeId: string | null) => void;
}

/** Shows the syllabus node that the bank is filtered by, and opens the topic picker. */
export function TopicFilterChip({ nodeId, onChange }: TopicFilterChipProps): ReactNode {
  const { t } = useTranslation('bank');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const path = useDatabaseQuery(useCallback((reader) => readNodePath(reader, nodeId), [nodeId]));
  const name = path.status === 'ready' ? path.value.at(-1)?.name : undefined;

  function selectNode(selectedNodeId: string | null): void {
    setIsPickerOpen(false);
    onChange(selectedNodeId);
  }

  return (
    <View style={styles.chip}>
      <ChoiceChip
        label={name ?? t('topic')}
        accessibilityLabel={name ? t('topicFilterValue', { name }) : t('topicFilter')}
        trailingIcon="chevron-down"
        isSelected={nodeId !== null}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TopicPicker
          selectedNodeId={nodeId}
          onSelect={selectNode}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: CHIP_MAX_WIDTH },
});
