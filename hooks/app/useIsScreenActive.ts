import { createContext, use } from 'react';

export const ScreenActiveContext = createContext(true);

/** False in a screen that another route or tab hides. Unlike `useIsFocused`, works in overlays. */
export function useIsScreenActive(): boolean {
  return use(ScreenActiveContext);
}
