import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TopBar } from '@/components/ui/TopBar';
import type { ToneName } from '@/constants/tokens';
import {
  EXPORT_FORMATS,
  useLayoutExport,
  type ExportFormat,
} from '@/hooks/preview/useLayoutExport';
import { usePagePreview } from '@/hooks/preview/usePagePreview';
import { useAssetLoader } from '@/hooks/richText/useAssetLoader';
import { describeAssetWarnings } from '@/lib/export/assetWarnings';
import type { BuildDocument } from '@/lib/pagination/previewLayout';

import { ExportActions } from './ExportActions';
import { PreviewSurface } from './PreviewSurface';
import { ProgressCover } from './ProgressCover';

export interface ExportPreviewProps {
  tone: ToneName;
  /** Must be memoised: each new function lays the pages out again. */
  buildDocument: BuildDocument;
  topBarAction?: ReactNode;
  /** A row under the top bar. */
  controls?: ReactNode;
  /** Listed for confirmation before the first export goes on. */
  exportWarnings?: string[];
  onPageCountChange?: (pageCount: number) => void;
}

/** The whole preview screen: the pages, the choice of PDF or Word, and the export buttons. */
export function ExportPreview({
  tone,
  buildDocument,
  topBarAction,
  controls,
  exportWarnings = [],
  onPageCountChange,
}: ExportPreviewProps): ReactNode {
  const { t } = useTranslation('preview');
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [acceptedWarnings, setAcceptedWarnings] = useState<string[]>([]);
  const controller = usePagePreview(buildDocument, useAssetLoader());
  const layout = controller.state.status === 'ready' ? controller.state.layout : null;
  const { createFile, approximations, progress } = useLayoutExport(layout, format);
  const assetWarnings = useMemo(
    () => (layout ? describeAssetWarnings(layout.printable.body, layout.assets) : []),
    [layout],
  );
  const newWarnings = [...exportWarnings, ...assetWarnings].filter(
    (warning) => !acceptedWarnings.includes(warning),
  );

  useEffect(() => {
    if (layout) onPageCountChange?.(layout.pageCount);
  }, [layout, onPageCountChange]);

  // A blank subtitle keeps the title from moving when the pages arrive.
  const subtitle = layout
    ? t('subtitle', {
        pageSize: layout.printable.pageSetup.pageSize,
        pageNumber: controller.pageIndex + 1,
        pageCount: layout.pageCount,
      })
    : '\u00A0';

  const footer = (
    <>
      {approximations.length > 0 && <NoticeBanner message={approximations.join(' ')} />}
      <SegmentedControl
        label={t('format')}
        choices={EXPORT_FORMATS.map((value) => ({ value, label: t(`formats.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <ExportActions
        // A new key abandons an export of the previous document, such as an answer key.
        key={layout?.layoutId}
        createFile={createFile}
        canPrint={format === 'pdf'}
        isDisabled={!layout}
        warnings={newWarnings}
        onAcceptWarnings={() => setAcceptedWarnings([...acceptedWarnings, ...newWarnings])}
      />
    </>
  );

  return (
    <Screen tone={tone} footer={footer}>
      <TopBar title={t('title')} subtitle={subtitle}>
        {topBarAction}
      </TopBar>
      {controls}
      <PreviewSurface controller={controller}>
        {progress !== null && <ProgressCover message={t('preparingFile')} progress={progress} />}
      </PreviewSurface>
    </Screen>
  );
}
