import { useRef, useState } from 'react';

import { showErrorToast } from './toastStore';

export interface AsyncAction<Parameters extends unknown[]> {
  run: (...parameters: Parameters) => Promise<void>;
  isRunning: boolean;
}

/** Wraps a tap's handler so that a second tap is ignored while it runs and a failure is shown. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
  onError: (error: unknown) => void = showErrorToast,
): AsyncAction<Parameters> {
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the state above is rendered.
  const isRunningRef = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
