'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useRef, type ReactNode } from 'react';

import { useStableCallback } from '@/hooks/app/useStableCallback';
import { PAGE_CSS, TEXT_CSS } from '@/lib/pagination/html/css';
import type { PreviewBridge } from '@/lib/pagination/previewBridge';

import { VIEWER_CSS } from './pageViewer';
import { runPreview } from './runPreview';

/** Content never crosses as a prop: the WebView pastes initial props, unescaped, into a script. */
export interface PreviewDomProps extends PreviewBridge {
  dom?: DOMProps;
}

/** Lays out and shows the printed pages. On a phone it runs in a WebView. */
export default function PreviewDom(props: PreviewDomProps): ReactNode {
  const viewportRef = useRef<HTMLDivElement>(null);
  // In a WebView, function props get a new identity on every native render.
  const takeCommand = useStableCallback(props.takeCommand);
  const onEvent = useStableCallback(props.onEvent);

  useEffect(() => {
    if (!viewportRef.current) return;
    const controller = new AbortController();
    void runPreview(viewportRef.current, { takeCommand, onEvent }, controller.signal);
    return () => controller.abort();
  }, [takeCommand, onEvent]);

  return (
    <>
      <style>{TEXT_CSS + PAGE_CSS + VIEWER_CSS}</style>
      <div ref={viewportRef} className="page-viewport page-preview" role="document" tabIndex={0} />
    </>
  );
}
