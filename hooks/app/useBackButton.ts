import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { create } from 'zustand';

const useHandlerCount = create<number>(() => 0);

/** True while a `useBackButton` handler is enabled, which the iOS back swipe would bypass. */
export function useIsBackHandled(): boolean {
  return useHandlerCount((count) => count > 0);
}

/** Handles Android's Back while `isEnabled`. The handler that was enabled last takes priority. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    useHandlerCount.setState((count) => count + 1);
    return () => {
      subscription.remove();
      useHandlerCount.setState((count) => count - 1);
    };
  }, [isEnabled]);
}
