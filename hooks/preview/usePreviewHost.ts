import { useMemo, useRef, useState } from 'react';

import type { PreviewBridge } from '@/lib/pagination/previewBridge';
import {
  createPreviewConnection,
  type PreviewConnection,
} from '@/lib/pagination/previewConnection';

export interface PreviewHost {
  bridge: PreviewBridge;
  /**
   * Queues commands while the WebView starts, so that equations and images load meanwhile. Each
   * restart of the page makes a new one, and it is `null` until then.
   */
  connection: PreviewConnection | null;
  pageIndex: number;
  /** The React key of the WebView. Android cannot reuse one whose process has ended. */
  webViewKey: number;
  restartWebView: () => void;
}

/** The native end of the preview's bridge. */
export function usePreviewHost(): PreviewHost {
  const [firstConnection] = useState(createPreviewConnection);
  const [connection, setConnection] = useState<PreviewConnection | null>(firstConnection);
  const [pageIndex, setPageIndex] = useState(0);
  const [webViewKey, setWebViewKey] = useState(0);
  // A restarted page asks for its first command before the state above is rendered.
  const connectionRef = useRef(firstConnection);
  const isFirstStartRef = useRef(true);

  const bridge = useMemo(
    (): PreviewBridge => ({
      takeCommand: async () => connectionRef.current.takeCommand(),
      async onEvent(event) {
        switch (event.type) {
          case 'ready':
            if (!isFirstStartRef.current) connectionRef.current = createPreviewConnection();
            isFirstStartRef.current = false;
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
