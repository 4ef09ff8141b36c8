import { useMemo } from 'react';

import { useServices } from '@/hooks/app/useServices';
import type { ExportOptions } from '@/lib/docx/export/exportDocx';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { RichTextAssets } from '@/lib/richText/assets';

export interface DocxExporter {
  exportDocx(
    printable: PrintableDocument,
    assets: RichTextAssets,
    options: Omit<ExportOptions, 'rasterizeEquation'>,
  ): Promise<Uint8Array>;
  /** One full sentence for each kind of content that Word approximates. */
  describeApproximations(printable: PrintableDocument, assets: RichTextAssets): Promise<string[]>;
}

/** The DOCX writer, which loads on first use. */
export function useDocxExporter(): DocxExporter {
  const { loadGraphics } = useServices();

  return useMemo(
    () => ({
      async exportDocx(printable, assets, options) {
        const { exportDocx } = await import('@/lib/docx/export/exportDocx');
        const { rasterizeEquation } = await import('@/lib/docx/equation/rasterizeEquation');
        const { skia } = await loadGraphics();
        return exportDocx(printable, assets, {
          ...options,
          rasterizeEquation: (rendering) => rasterizeEquation(skia, rendering),
        });
      },
      async describeApproximations(printable, assets) {
        const { describeApproximations } = await import('@/lib/docx/export/approximations');
        return describeApproximations(printable, assets);
      },
    }),
    [loadGraphics],
  );
}
