import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { palette, radii, space, textSizes } from '@/constants/tokens';
import { formatLocalDate } from '@/lib/common/dates';
import type { DateTimePickerProps } from '@/lib/services/coreServices';

/** The browser's own date or time input. */
export function BrowserDateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactNode {
  function handleInput(text: string): void {
    const dateTime = dayjs(mode === 'date' ? text : `${formatLocalDate(value)}T${text}`);
    if (text !== '' && dateTime.isValid()) onChange(dateTime.toDate());
  }

  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={dayjs(value).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm')}
      onChange={(event) => handleInput(event.target.value)}
      style={{
        font: `${textSizes.title.fontSize}px Roboto, system-ui`,
        padding: space.md,
        border: `1px solid ${palette.insetStrong}`,
        borderRadius: radii.md,
      }}
    />
  );
}
