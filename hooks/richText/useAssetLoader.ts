import { useCallback } from 'react';

import { useEquationRenderer } from '@/hooks/math/useEquationRenderer';
import { useImageLoader } from '@/hooks/picture/useImageLoader';
import type { ProgressListener } from '@/lib/common/scheduling';
import type { RichTextAssets } from '@/lib/richText/assets';
import { findNodes } from '@/lib/richText/traversal';
import type { RichTextNode } from '@/lib/richText/types';

export type AssetLoader = (
  root: RichTextNode,
  onProgress?: ProgressListener,
) => Promise<RichTextAssets>;

/** Returns a stable function that prepares every equation and image under `root`. */
export function useAssetLoader(): AssetLoader {
  const renderEquations = useEquationRenderer();
  const loadImages = useImageLoader();

  return useCallback(
    async (root, onProgress) => {
      const equationAttrs = findNodes(root, 'equation').map((node) => node.attrs);
      const imageNodes = [...findNodes(root, 'figure'), ...findNodes(root, 'picture')];
      const equationShare = equationAttrs.length / (equationAttrs.length + imageNodes.length || 1);

      const equations = await renderEquations(equationAttrs, (fraction) =>
        onProgress?.(fraction * equationShare),
      );
      const images = await loadImages(imageNodes, (fraction) =>
        onProgress?.(equationShare + fraction * (1 - equationShare)),
      );
      return { equations, images };
    },
    [renderEquations, loadImages],
  );
}
