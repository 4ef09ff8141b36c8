import { useCallback, type ReactNode } from 'react';

import { usePagePreview } from '@/hooks/preview/usePagePreview';
import { useAssetLoader } from '@/hooks/richText/useAssetLoader';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { RichTextAssets } from '@/lib/richText/assets';

import { PreviewSurface } from './PreviewSurface';

export interface PagePreviewProps {
  /** Must be memoised, like `images`. */
  document: PrintableDocument;
  /** Images that are not in the file store, keyed by `getImageKey`. */
  images?: RichTextAssets['images'];
}

/** The zoomable, read-only pages of a document. */
export function PagePreview({ document: printable, images }: PagePreviewProps): ReactNode {
  const loadStoredAssets = useAssetLoader();
  const buildDocument = useCallback(async () => printable, [printable]);
  const loadAssets = useCallback<typeof loadStoredAssets>(
    async (root, onProgress) => {
      const assets = await loadStoredAssets(root, onProgress);
      return { ...assets, images: { ...assets.images, ...images } };
    },
    [loadStoredAssets, images],
  );
  const controller = usePagePreview(buildDocument, loadAssets);

  return <PreviewSurface controller={controller} />;
}
