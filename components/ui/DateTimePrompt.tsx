import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/app/useServices';
import { useStableCallback } from '@/hooks/app/useStableCallback';

import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { useTone } from './theme';

export interface DateTimePromptProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onClose: () => void;
}

/** The system's date or time picker, in a sheet where the system supplies no dialog. */
export function DateTimePrompt({
  title,
  mode,
  initialValue,
  onConfirm,
  onClose,
}: DateTimePromptProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTone();
  const { Picker, presentation } = useServices().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  const closePrompt = useStableCallback(onClose);
  const confirmValue = useStableCallback((chosenValue: Date) => {
    onClose();
    onConfirm(chosenValue);
  });
  const pickerProps = { mode, value, accentColor: accent, onDismiss: closePrompt };

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={confirmValue} />;
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<ActionButton label={t('done')} onPress={() => confirmValue(value)} />}
    >
      <View style={styles.picker}>
        <Picker {...pickerProps} onChange={setValue} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
