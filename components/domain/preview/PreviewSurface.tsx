import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PreviewDom from '@/components/dom/preview/PreviewDom';
import { ErrorView } from '@/components/ui/ErrorView';
import { palette } from '@/constants/tokens';
import type { PreviewController } from '@/hooks/preview/usePagePreview';
import { BASE_WEBVIEW_PROPS } from '@/lib/common/webViewProps';

import { ProgressCover } from './ProgressCover';

export interface PreviewSurfaceProps {
  controller: PreviewController;
  /** Drawn over the pages. */
  children?: ReactNode;
}

/** The preview's WebView, under its loading and error states. */
export function PreviewSurface({ controller, children }: PreviewSurfaceProps): ReactNode {
  const { t } = useTranslation('preview');
  const { state, bridge, webViewKey, handleWebViewFailure, retry } = controller;

  return (
    <View style={styles.surface}>
      <PreviewDom
        key={webViewKey}
        {...bridge}
        dom={{
          ...BASE_WEBVIEW_PROPS,
          minimumFontSize: 1,
          bounces: false,
          overScrollMode: 'never',
          contentInsetAdjustmentBehavior: 'never',
          dataDetectorTypes: ['none'],
          onContentProcessDidTerminate: handleWebViewFailure,
          onRenderProcessGone: handleWebViewFailure,
          onError: handleWebViewFailure,
          style: styles.surface,
        }}
      />
      {state.status === 'loading' && (
        <ProgressCover message={t('preparingPages')} progress={state.progress} />
      )}
      {state.status === 'error' && (
        <View style={[StyleSheet.absoluteFill, styles.surface]}>
          <ErrorView
            title={t('layoutFailedTitle')}
            message={t('layoutFailedMessage')}
            onRetry={retry}
          />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: palette.background },
});
