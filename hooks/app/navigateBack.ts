import { router } from 'expo-router';

/** Leaves the current screen. One that a link opened directly returns to the Papers tab. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
