import type { DOMProps } from 'expo/dom';
import { useMemo, useReducer } from 'react';

export interface RestartableWebView {
  /** The `key` and `dom` props of the DOM component. */
  webViewKey: number;
  webViewProps: DOMProps;
  restartWebView: () => void;
}

/**
 * Replaces a WebView whose renderer process Android has ended. Expo would only reload it, but such
 * a WebView cannot be used again. `baseProps` must be a constant.
 */
export function useRestartableWebView(baseProps: DOMProps): RestartableWebView {
  const [webViewKey, restartWebView] = useReducer((key: number) => key + 1, 0);
  const webViewProps = useMemo(
    () => ({ ...baseProps, onRenderProcessGone: () => restartWebView() }),
    [baseProps],
  );
  return { webViewKey, webViewProps, restartWebView };
}
