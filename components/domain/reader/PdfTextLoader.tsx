import { toBase64 } from '@exodus/bytes/base64.js';
import { lazy, Suspense, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { palette, space } from '@/constants/tokens';
import { useServices } from '@/hooks/app/useServices';
import type { PdfHighlights } from '@/hooks/reader/usePdfHighlights';
import { BASE_WEBVIEW_PROPS } from '@/lib/common/webViewProps';
import type { PdfTextHandle } from '@/lib/reader/pdfText';
import type { PickedFile } from '@/lib/services/coreServices';

const PdfTextDom = lazy(() => import('@/components/dom/reader/PdfTextDom'));

export interface PdfTextLoaderProps {
  file: PickedFile;
  password?: string;
  /** Once true, search works without the WebView, so its progress or failure is not shown. */
  hasPageTexts: boolean;
  highlights: PdfHighlights;
  onLoad: (pageTexts: string[]) => void;
}

/** Hosts the invisible WebView that extracts and highlights a PDF's text, and shows its progress. */
export function PdfTextLoader({
  file,
  password,
  hasPageTexts,
  highlights: { pendingQuery, writeCopy },
  onLoad,
}: PdfTextLoaderProps): ReactNode {
  const { t } = useTranslation(['reader', 'common']);
  const { readFileRange } = useServices();
  const domRef = useRef<PdfTextHandle>(null);
  const [progress, setProgress] = useState<number | 'done' | 'failed'>(0);
  const reportFailure = (): void => setProgress('failed');

  useEffect(() => {
    if (progress === 'done' && pendingQuery) domRef.current?.highlightMatches(pendingQuery);
  }, [progress, pendingQuery]);

  async function finishExtraction(pageTexts: string[] | null): Promise<void> {
    setProgress(pageTexts ? 'done' : 'failed');
    if (pageTexts) onLoad(pageTexts);
  }

  if (progress === 'failed') {
    if (hasPageTexts) return null;
    return (
      <NoticeBanner
        message={t('pdf.searchFailed')}
        action={{ label: t('common:tryAgain'), onPress: () => setProgress(0) }}
      />
    );
  }
  return (
    <>
      {progress !== 'done' && !hasPageTexts && (
        <View style={styles.row}>
          <AppText size="caption" color={palette.muted}>
            {t('pdf.extracting')}
          </AppText>
          <ProgressMeter label={t('pdf.extracting')} fraction={progress} style={styles.meter} />
        </View>
      )}
      <View aria-hidden style={styles.webView}>
        <Suspense>
          <PdfTextDom
            ref={domRef}
            readSource={async () => ({ sizeBytes: file.sizeBytes, password })}
            readRange={async (startOffset, endOffset) =>
              toBase64(await readFileRange(file.uri, startOffset, endOffset))
            }
            reportProgress={async (fraction) => setProgress(fraction)}
            reportPageTexts={finishExtraction}
            reportHighlights={writeCopy}
            dom={{
              ...BASE_WEBVIEW_PROPS,
              onContentProcessDidTerminate: reportFailure,
              onRenderProcessGone: reportFailure,
              onError: reportFailure,
            }}
          />
        </Suspense>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  meter: { flex: 1 },
  webView: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
