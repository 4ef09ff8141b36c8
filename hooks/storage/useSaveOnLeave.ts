import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useWorkspace } from './useWorkspace';

/** Saves pending edits whenever the route changes or the app leaves the foreground. */
export function useSaveOnLeave(): void {
  const { autosave } = useWorkspace();
  const pathname = usePathname();

  useEffect(() => void autosave.flush(), [autosave, pathname]);

  useEffect(() => {
    // Returning to the foreground also retries: the teacher may have freed storage meanwhile.
    const subscription = AppState.addEventListener('change', () => void autosave.flush());
    return () => subscription.remove();
  }, [autosave]);
}
