import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import PageEditorDom from '@/components/dom/document/PageEditorDom';
import { EDITOR_WEBVIEW_PROPS, EditorFrame } from '@/components/domain/editor/EditorFrame';
import { InsertToolOverlay } from '@/components/domain/editor/InsertToolOverlay';
import { ErrorView } from '@/components/ui/ErrorView';
import { LoadingView } from '@/components/ui/LoadingView';
import { palette } from '@/constants/tokens';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { useRestartableWebView } from '@/hooks/editor/useRestartableWebView';
import type { DocumentEvent } from '@/lib/document/editing/documentBridge';
import type { DocumentSession } from '@/lib/document/editing/documentSession';

import { ResizeHandles } from './ResizeHandles';

// Expo sends every prop across the bridge each time that a DOM component renders.
const MemoizedPageEditorDom = memo(PageEditorDom);
/** Android's default minimum would enlarge small scripts, and lines would break unlike the preview's. */
const WEBVIEW_PROPS = { ...EDITOR_WEBVIEW_PROPS, minimumFontSize: 1 };

export interface PageSurfaceProps {
  session: DocumentSession;
}

/** The editable pages, with the resize handles, the insert tools and the loading state over them. */
export const PageSurface = memo(function PageSurface({ session }: PageSurfaceProps): ReactNode {
  const { t } = useTranslation('documents');
  const viewRef = useRef(null);
  const { webViewKey, webViewProps, restartWebView } = useRestartableWebView(WEBVIEW_PROPS);
  const { status, view } = useStore(session.stateStore);
  const handleEvent = useStableCallback((event: DocumentEvent) => session.handleEvent(event));
  const resizeImage = useStableCallback((widthPt: number) =>
    session.editor.sendCommand({ type: 'resizeImage', widthPt }),
  );

  return (
    <EditorFrame session={session.editor} viewRef={viewRef}>
      <MemoizedPageEditorDom
        key={webViewKey}
        ref={viewRef}
        onEvent={handleEvent}
        dom={webViewProps}
      />
      {view.imageFrame && (
        <ResizeHandles
          frame={view.imageFrame}
          maxWidthPt={view.textWidthPt}
          onResize={resizeImage}
        />
      )}
      {status !== 'ready' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          {status === 'loading' ? (
            <LoadingView />
          ) : (
            <ErrorView
              title={t('openFailedTitle')}
              message={t('openFailedMessage')}
              onRetry={restartWebView}
            />
          )}
        </View>
      )}
      <InsertToolOverlay session={session.editor} maxImageWidthPt={view.textWidthPt} />
    </EditorFrame>
  );
});

const styles = StyleSheet.create({
  cover: { backgroundColor: palette.background },
});
