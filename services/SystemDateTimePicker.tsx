import DateTimePicker from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useCallback, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@/lib/services/coreServices';

/** Android's date or time dialog, or the inline iOS calendar or wheel. */
export function SystemDateTimePicker({
  mode,
  value,
  accentColor,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  // Android resets the open dialog to `value` whenever a callback's identity changes.
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => onChange(date),
    [onChange],
  );
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';

  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      is24Hour={getCalendars()[0].uses24hourClock ?? undefined}
      accentColor={accentColor}
      themeVariant="light"
      onValueChange={handleValueChange}
      onDismiss={onDismiss}
    />
  );
}
