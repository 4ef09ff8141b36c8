import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { FieldButton } from '@/components/ui/FieldButton';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { palette } from '@/constants/tokens';
import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { readNodePath } from '@/lib/storage/syllabusRepository';
import { formatNodePath } from '@/lib/syllabus/syllabusTree';

import { TopicPicker } from './TopicPicker';

export interface TopicFieldProps {
  label: string;
  /** The id of a syllabus node. */
  value: string | null;
  onChange: (nodeId: string | null) => void;
}

/** A labelled field that shows a syllabus node and opens the topic picker. */
export function TopicField({ label, value, onChange }: TopicFieldProps): ReactNode {
  const { t } = useTranslation('syllabus');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pathQuery = useDatabaseQuery(useCallback((reader) => readNodePath(reader, value), [value]));
  const path = pathQuery.status === 'ready' ? pathQuery.value : [];
  const node = path.at(-1);
  const displayText = node?.name ?? t('picker.title');

  function selectNode(nodeId: string | null): void {
    setIsPickerOpen(false);
    onChange(nodeId);
  }

  return (
    <FieldFrame label={label}>
      <FieldButton
        accessibilityHint={label}
        icon="library-outline"
        onPress={() => setIsPickerOpen(true)}
      >
        <AppText size="large" color={node ? palette.text : palette.muted} numberOfLines={2}>
          {displayText}
        </AppText>
        {path.length > 1 && (
          <AppText size="caption" color={palette.muted} numberOfLines={1}>
            {formatNodePath(path.slice(0, -1))}
          </AppText>
        )}
      </FieldButton>
      {isPickerOpen && (
        <TopicPicker
          selectedNodeId={value}
          onSelect={selectNode}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
