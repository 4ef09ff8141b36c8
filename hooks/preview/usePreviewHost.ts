import { useMemo, useRef, useState } from 'react';

import type { PreviewBridge } from '@/lib/pagination/previewBridge';
import {
  createPreviewConnection,
  type PreviewConnection,
} from '@/lib/pagination/previewConnection';

export interface PreviewHost {
  bridge: PreviewBridge;
  /** `null` until the page has started. Each restart of the page makes a new one. */
  connection: PreviewConnection | null;
  pageIndex: number;
  /** The React key of the WebView. Android cannot reuse one whose process has ended. */
  webViewKey: number;
  restartWebView: () => void;
}

/** The native end of the preview's bridge. */
export function usePreviewHost(): PreviewHost {
  const [connection, setConnection] = useState<PreviewConnection | null>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [webViewKey, setWebViewKey] = useState(0);
  // The page asks for its first command before the state above is rendered.
  const connectionRef = useRef(createPreviewConnection());

  const bridge = useMemo(
    (): PreviewBridge => ({
      takeCommand: async () => connectionRef.current.takeCommand(),
      async onEvent(event) {
        switch (event.type) {
          case 'ready':
            connectionRef.current = createPreviewConnection();
            setConnection(connectionRef.current);
            return setPageIndex(0);
          case 'commandSucceeded':
            return connectionRef.current.resolveCommand(event.result);
          case 'commandFailed':
            return connectionRef.current.rejectCommand(new Error(event.message));
          case 'pageChanged':
            return setPageIndex(event.pageIndex);
        }
      },
    }),
    [],
  );

  function restartWebView(): void {
    setConnection(null);
    setWebViewKey((key) => key + 1);
  }

  return { bridge, connection, pageIndex, webViewKey, restartWebView };
}
