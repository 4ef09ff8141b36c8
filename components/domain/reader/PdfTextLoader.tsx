import { toBase64 } from '@exodus/bytes/base64.js';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { palette, space } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';
import { BASE_WEBVIEW_PROPS } from '@/lib/common/webViewProps';
import type { PickedFile } from '@/lib/services/coreServices';

const PdfTextDom = lazy(() => import('@/components/dom/reader/PdfTextDom'));

export interface PdfTextLoaderProps {
  file: PickedFile;
  password?: string;
  onLoad: (pageTexts: string[]) => void;
}

/** Shows progress while an invisible WebView extracts the text of a PDF. */
export function PdfTextLoader({ file, password, onLoad }: PdfTextLoaderProps): ReactNode {
  const { t } = useTranslation(['reader', 'common']);
  const { readFileRange } = useServices();
  const [progress, setProgress] = useState<number | 'failed'>(0);
  const reportFailure = (): void => setProgress('failed');

  if (progress === 'failed') {
    return (
      <NoticeBanner
        message={t('pdf.searchFailed')}
        action={{ label: t('common:tryAgain'), onPress: () => setProgress(0) }}
      />
    );
  }
  return (
    <View style={styles.row}>
      <AppText size="caption" color={palette.muted}>
        {t('pdf.extracting')}
      </AppText>
      <ProgressMeter label={t('pdf.extracting')} fraction={progress} style={styles.meter} />
      <View aria-hidden style={styles.webView}>
        <Suspense>
          <PdfTextDom
            readSource={async () => ({ sizeBytes: file.sizeBytes, password })}
            readRange={async (startOffset, endOffset) =>
              toBase64(await readFileRange(file.uri, startOffset, endOffset))
            }
            reportProgress={async (fraction) => setProgress(fraction)}
            reportPageTexts={async (pageTexts) => (pageTexts ? onLoad(pageTexts) : reportFailure())}
            dom={{
              ...BASE_WEBVIEW_PROPS,
              onContentProcessDidTerminate: reportFailure,
              onRenderProcessGone: reportFailure,
              onError: reportFailure,
            }}
          />
        </Suspense>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  meter: { flex: 1 },
  webView: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
