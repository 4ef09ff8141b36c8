import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space, tones } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';

import { AppText } from './AppText';
import { DateTimePrompt } from './DateTimePrompt';
import { fieldBoxStyle, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconAction } from './IconAction';
import { Touchable } from './Touchable';

const MODES = {
  date: {
    parsePrefix: '',
    storedFormat: 'YYYY-MM-DD',
    displayFormat: 'D MMM YYYY',
    icon: 'calendar-outline',
    placeholderKey: 'fields.chooseDate',
  },
  // Times are parsed on a date without a daylight-saving change.
  time: {
    parsePrefix: '2001-01-10T',
    storedFormat: 'HH:mm',
    displayFormat: 'H:mm',
    icon: 'time-outline',
    placeholderKey: 'fields.chooseTime',
  },
} as const;

export interface DateTimeFieldProps extends Pick<FieldFrameProps, 'error' | 'style'> {
  label: string;
  mode: keyof typeof MODES;
  /** A local `YYYY-MM-DD` date or `HH:mm` time. */
  value: string | null;
  onChange: (value: string) => void;
  /** Makes the field optional. */
  onClear?: () => void;
}

/** A labelled field that opens the system's date or time picker. */
export function DateTimeField({
  label,
  mode,
  value,
  onChange,
  onClear,
  error,
  style,
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { parsePrefix, storedFormat, displayFormat, icon, placeholderKey } = MODES[mode];
  const dateTime = value === null ? null : dayjs(parsePrefix + value);
  const displayText = dateTime?.format(displayFormat) ?? t(placeholderKey);

  return (
    <FieldFrame label={label} error={error} style={style}>
      <View style={[styles.box, !!error && styles.invalid]}>
        <Touchable
          aria-label={`${label}, ${displayText}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}
        >
          <Icon name={icon} color={palette.muted} />
          <AppText size="large" color={dateTime ? palette.text : palette.muted} style={styles.text}>
            {displayText}
          </AppText>
        </Touchable>
        {onClear && dateTime && (
          <IconAction
            icon="close-circle"
            size="md"
            color={palette.muted}
            label={t('fields.clear', { label })}
            onPress={onClear}
          />
        )}
      </View>
      {isPickerOpen && (
        <DateTimePrompt
          title={label}
          mode={mode}
          initialValue={(dateTime ?? dayjs(getCurrentTime())).toDate()}
          onConfirm={(date) => onChange(dayjs(date).format(storedFormat))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { ...fieldBoxStyle, flexDirection: 'row', alignItems: 'center' },
  invalid: { borderColor: tones.danger.accent },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  text: { flexShrink: 1 },
});
