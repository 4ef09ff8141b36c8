import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import FormView from '@/components/dom/questionForm/FormView';
import { MAX_FONT_SCALE } from '@/components/ui/AppText';
import { useTone } from '@/components/ui/theme';
import { useServices } from '@/hooks/app/useServices';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { useRestartableWebView } from '@/hooks/editor/useRestartableWebView';
import type { EditorViewHandle } from '@/lib/editor/bridge';
import type { EditorSession } from '@/lib/editor/editorSession';
import type { FormCommand, FormEvent, FormLayout } from '@/lib/editor/formLayout';

import { EDITOR_WEBVIEW_PROPS, EditorFrame } from './EditorFrame';
import { InsertToolOverlay } from './InsertToolOverlay';

// Expo sends every prop across the bridge each time that a DOM component renders.
const MemoizedFormView = memo(FormView);

export interface FormEditorProps<Action> {
  session: EditorSession;
  layout: FormLayout<Action>;
  maxImageWidthPt: number;
  onAction?: (action: Action) => void;
}

/** Shows `layout` with the fields of `session` in one WebView, and any insert tool over it. */
export function FormEditor<Action>({
  session,
  layout,
  maxImageWidthPt,
  onAction,
}: FormEditorProps<Action>): ReactNode {
  const { playHaptic } = useServices();
  const { accent, tint } = useTone();
  const { fontScale } = useWindowDimensions();
  const viewRef = useRef<EditorViewHandle>(null);
  const { webViewKey, webViewProps } = useRestartableWebView(EDITOR_WEBVIEW_PROPS);
  const loadCount = useStore(session.stateStore, (state) => state.loadCount);
  // Comparing by value keeps a keystroke from resending an equal layout.
  const layoutJson = JSON.stringify(layout);

  useLayoutEffect(() => {
    session.sendCommand<FormCommand>({ type: 'showLayout', layout: JSON.parse(layoutJson) });
  }, [session, layoutJson, loadCount]);

  const handleEvent = useStableCallback((event: FormEvent) => {
    if (event.type !== 'controlPressed') return session.handleEvent(event);
    playHaptic('tap');
    onAction?.(event.action as Action);
  });

  return (
    <EditorFrame session={session} viewRef={viewRef}>
      <MemoizedFormView
        key={webViewKey}
        ref={viewRef}
        accentColor={accent}
        tintColor={tint}
        fontScale={Math.min(fontScale, MAX_FONT_SCALE)}
        columnWidthPt={maxImageWidthPt}
        onEvent={handleEvent}
        dom={webViewProps}
      />
      <InsertToolOverlay session={session} maxImageWidthPt={maxImageWidthPt} />
    </EditorFrame>
  );
}
