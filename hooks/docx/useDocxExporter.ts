import { Skia } from '@shopify/react-native-skia';

import type { ProgressListener } from '@/lib/common/scheduling';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { RichTextAssets } from '@/lib/richText/assets';

export interface DocxExporter {
  exportDocx(
    printable: PrintableDocument,
    assets: RichTextAssets,
    onProgress?: ProgressListener,
  ): Promise<Uint8Array>;
  /** One full sentence for each kind of content that Word approximates. */
  describeApproximations(printable: PrintableDocument, assets: RichTextAssets): Promise<string[]>;
}

const docxExporter: DocxExporter = {
  async exportDocx(printable, assets, onProgress) {
    const { exportDocx } = await import('@/lib/docx/export/exportDocx');
    const { rasterizeEquation } = await import('@/lib/docx/equation/rasterizeEquation');
    return exportDocx(printable, assets, {
      rasterizeEquation: (rendering) => rasterizeEquation(Skia, rendering),
      onProgress,
    });
  },
  async describeApproximations(printable, assets) {
    const { describeApproximations } = await import('@/lib/docx/export/approximations');
    return describeApproximations(printable, assets);
  },
};

/** The DOCX writer, which loads on first use. */
export function useDocxExporter(): DocxExporter {
  return docxExporter;
}
