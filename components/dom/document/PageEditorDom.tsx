'use dom';

import type { DOMProps } from 'expo/dom';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';

import { useCommandListener } from '@/components/dom/editor/useCommandListener';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import type { DocumentCommand, DocumentEvent } from '@/lib/document/editing/documentBridge';
import { DocumentHost } from '@/lib/document/editing/documentHost';
import type { EditorViewHandle } from '@/lib/editor/bridge';

import { PAGE_EDITOR_CSS } from './pageStyles';
import { PageView } from './pageView';

/** No prop may hold text: the WebView pastes the initial props, unescaped, into a script. */
export interface PageEditorDomProps {
  ref: Ref<EditorViewHandle>;
  onEvent: (event: DocumentEvent) => void;
  dom?: DOMProps;
}

/** The WebView of the page editor. Its document arrives through commands. */
export default function PageEditorDom({ ref, onEvent }: PageEditorDomProps): ReactNode {
  const viewportRef = useRef<HTMLDivElement>(null);
  const hostRef = useRef<DocumentHost<PageView>>(null);
  const emitEvent = useStableCallback(onEvent);

  useLayoutEffect(() => {
    const viewport = viewportRef.current;
    if (!viewport) return;
    const host = new DocumentHost(
      emitEvent,
      (options) => new PageView(viewport, options, emitEvent),
    );
    hostRef.current = host;
    return () => host.destroy();
  }, [emitEvent]);

  useCommandListener(
    ref,
    (command: DocumentCommand) => hostRef.current?.runCommand(command),
    () => emitEvent({ type: 'ready' }),
  );

  return (
    <>
      <style>{PAGE_EDITOR_CSS}</style>
      <div ref={viewportRef} className="page-viewport" />
    </>
  );
}
