import { useEffect, useMemo, useState } from 'react';

import {
  createPreviewLayout,
  type BuildDocument,
  type PreviewLayout,
  type PreviewLayoutOptions,
} from '@/lib/pagination/previewLayout';

import { usePreviewHost, type PreviewHost } from './usePreviewHost';

export type PreviewState =
  | { status: 'loading'; progress?: number }
  | { status: 'error' }
  | { status: 'ready'; layout: PreviewLayout };

export interface PreviewController extends Pick<
  PreviewHost,
  'bridge' | 'pageIndex' | 'webViewKey'
> {
  state: PreviewState;
  handleWebViewFailure: () => void;
  retry: () => void;
}

/** A WebView that fails this often without showing pages is not restarted again. */
const MAX_FAILURE_COUNT = 3;

/** Keeps the preview's pages in step with `buildDocument`. Both arguments must be memoised. */
export function usePagePreview(
  buildDocument: BuildDocument,
  loadAssets: PreviewLayoutOptions['loadAssets'],
): PreviewController {
  const { connection, restartWebView, ...host } = usePreviewHost();
  const request = useMemo(
    () => connection && { connection, buildDocument, loadAssets },
    [connection, buildDocument, loadAssets],
  );
  const [response, setResponse] = useState<{ request: typeof request; state: PreviewState }>();
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    const { signal } = controller;
    const setState = (state: PreviewState): void => {
      if (!signal.aborted) setResponse({ request, state });
    };
    const onProgress = (progress: number): void => setState({ status: 'loading', progress });

    createPreviewLayout(request.buildDocument, { ...request, onProgress, signal }).then(
      (layout) => {
        setFailureCount(0);
        setState({ status: 'ready', layout });
      },
      () => setState({ status: 'error' }),
    );
    return () => controller.abort();
  }, [request]);

  function getState(): PreviewState {
    if (failureCount >= MAX_FAILURE_COUNT) return { status: 'error' };
    // The layout of an earlier request is never returned, not even for one render.
    return response?.request === request ? response.state : { status: 'loading' };
  }

  function handleWebViewFailure(): void {
    setFailureCount(failureCount + 1);
    if (failureCount + 1 < MAX_FAILURE_COUNT) restartWebView();
  }

  function retry(): void {
    setFailureCount(0);
    restartWebView();
  }

  return { ...host, state: getState(), handleWebViewFailure, retry };
}
