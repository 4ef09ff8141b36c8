import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/app/useAsyncAction';

import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { TextField } from './TextField';

export interface TextPromptProps {
  title: string;
  label: string;
  initialValue?: string;
  confirmLabel?: string;
  /** Receives trimmed, non-empty text. If it rejects, the prompt stays open with the text. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

/** Asks for one line of text, open while mounted. */
export function TextPrompt({
  title,
  label,
  initialValue = '',
  confirmLabel,
  onSubmit,
  onClose,
}: TextPromptProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const isEmpty = text.trim() === '';
  const submitAction = useAsyncAction(async () => {
    if (isEmpty) return;
    await onSubmit(text.trim());
    onClose();
  });

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <ActionButton
          label={confirmLabel ?? t('save')}
          isDisabled={isEmpty}
          isBusy={submitAction.isRunning}
          onPress={submitAction.run}
        />
      }
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitAction.run}
      />
    </BottomSheet>
  );
}
