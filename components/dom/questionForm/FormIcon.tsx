import type { ReactNode } from 'react';

const ICON_PATHS = {
  add: 'M12 5v14M5 12h14',
  alert: 'M12 3a9 9 0 1 0 .01 0M12 7.5v5.5M12 16.3v.2',
  bank: 'M3 10h18v10H3zM5.5 6.5h13M8 3h8',
  checkmark: 'M5 13l4.5 4.5L19 7',
  chevronDown: 'M7 10l5 5 5-5',
  chevronForward: 'M9 5l7 7-7 7',
  close: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  ellipsis: 'M5 11a1 1 0 1 0 .01 0M12 11a1 1 0 1 0 .01 0M19 11a1 1 0 1 0 .01 0',
  options: 'M3 7h11M18 7h3M16 5a2 2 0 1 0 .01 0M3 17h3M10 17h11M8 15a2 2 0 1 0 .01 0',
};

export interface FormIconProps {
  name: keyof typeof ICON_PATHS;
}

/** A decorative line icon. Drawing it here spares the WebView an icon font. */
export function FormIcon({ name }: FormIconProps): ReactNode {
  return (
    <svg className="form-icon" viewBox="0 0 24 24" aria-hidden>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
