import { useCallback } from 'react';

import { useWorkspace } from '@/hooks/storage/useWorkspace';
import type { ProgressListener } from '@/lib/common/scheduling';
import { getEquationCache } from '@/lib/math/equationCache';
import type { RichTextAssets } from '@/lib/richText/assets';
import type { EquationNode } from '@/lib/richText/types';

export type EquationRenderer = (
  equations: EquationNode['attrs'][],
  onProgress?: ProgressListener,
) => Promise<RichTextAssets['equations']>;

/** Returns a stable function that renders equations through the cache. */
export function useEquationRenderer(): EquationRenderer {
  const { database } = useWorkspace();
  return useCallback(
    (equations, onProgress) => getEquationCache(database).loadRenderings(equations, onProgress),
    [database],
  );
}
