import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { PreviewSurface } from '@/components/domain/preview/PreviewSurface';
import { useServices } from '@/hooks/app/useServices';
import { usePagePreview } from '@/hooks/preview/usePagePreview';
import { useAssetLoader } from '@/hooks/richText/useAssetLoader';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { createDocumentRecord, pickStoredFields } from '@/lib/document/document';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { MeasureWidths } from '@/lib/pagination/measureWidths';
import type { Paper } from '@/lib/paper/paper';
import { buildPaperDocument } from '@/lib/paper/print/buildPaperDocument';
import { measureOptionWidths } from '@/lib/paper/print/optionBlocks';
import { DOCUMENT_RECORD } from '@/lib/storage/documentRepository';

export interface PaperConverterProps {
  paper: Paper;
  onConverted: (documentId: string) => void;
}

/** Stores the pupil's copy of `paper` as a document. A preview's WebView measures its options. */
export function PaperConverter({ paper, onConverted }: PaperConverterProps): ReactNode {
  const { generateId, getCurrentTime } = useServices();
  const { recordStore } = useWorkspace();
  const [documentId] = useState(generateId);
  const buildDocument = useCallback(
    async (measureWidths: MeasureWidths) =>
      buildPaperDocument(paper, {
        optionWidthsPt: await measureOptionWidths(paper, measureWidths),
      }),
    [paper],
  );
  const controller = usePagePreview(buildDocument, useAssetLoader());
  const printable = controller.state.status === 'ready' ? controller.state.layout.printable : null;

  const storeDocument = useEffectEvent((fields: PrintableDocument) => {
    recordStore.putRecord(
      DOCUMENT_RECORD,
      createDocumentRecord(() => documentId, getCurrentTime(), pickStoredFields(fields)),
    );
    onConverted(documentId);
  });
  useEffect(() => {
    if (printable) storeDocument(printable);
  }, [printable]);

  return <PreviewSurface controller={controller} />;
}
