import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TopicField } from '@/components/domain/syllabus/TopicField';
import { TextField } from '@/components/ui/TextField';
import { parseTags, type BankLabels } from '@/lib/bank/bankEntry';

const MAX_TAGS_TEXT_LENGTH = 300;

export interface BankLabelFieldsProps {
  labels: BankLabels;
  onChange: (labels: BankLabels) => void;
}

/** The topic and tags under which a question is kept in the bank. */
export function BankLabelFields({ labels, onChange }: BankLabelFieldsProps): ReactNode {
  const { t } = useTranslation('bank');
  const { syllabusNodeId, tags } = labels;
  const [tagsText, setTagsText] = useState(tags.join(', '));

  function changeTagsText(text: string): void {
    setTagsText(text);
    onChange({ syllabusNodeId, tags: parseTags(text) });
  }

  return (
    <>
      <TopicField
        label={t('topic')}
        value={syllabusNodeId}
        onChange={(nodeId) => onChange({ syllabusNodeId: nodeId, tags })}
      />
      <TextField
        label={t('tags')}
        placeholder={t('tagsExample')}
        hint={t('tagsHint')}
        value={tagsText}
        onChangeText={changeTagsText}
        autoCapitalize="none"
        maxLength={MAX_TAGS_TEXT_LENGTH}
        returnKeyType="done"
      />
    </>
  );
}
