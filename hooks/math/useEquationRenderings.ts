import { useEffect, useMemo, useState } from 'react';

import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { getEquationCache } from '@/lib/math/equationCache';
import { getEquationKey, type RichTextAssets } from '@/lib/richText/assets';
import type { EquationNode } from '@/lib/richText/types';

type Renderings = RichTextAssets['equations'];

/**
 * Returns the renderings of the memoised `equations` that are ready. Those in memory are there on
 * the first render, so a recycled list row does not change height.
 */
export function useEquationRenderings(equations: EquationNode['attrs'][]): Renderings {
  const cache = getEquationCache(useWorkspace().database);
  const cachedRenderings = useMemo(() => cache.getCachedRenderings(equations), [cache, equations]);
  const [loadedRenderings, setLoadedRenderings] = useState<Renderings>({});

  useEffect(() => {
    const keys = equations.map(getEquationKey);
    if (keys.every((key) => key in cachedRenderings)) return;
    let isCurrent = true;
    void cache
      .loadRenderings(equations)
      // After a failed read the caller shows the LaTeX source, as it does for unsupported input.
      .catch((): Renderings =>
        Object.fromEntries(keys.map((key) => [key, { status: 'unsupported' }])),
      )
      .then((renderings) => isCurrent && setLoadedRenderings(renderings));
    return () => {
      isCurrent = false;
    };
  }, [cache, equations, cachedRenderings]);

  return useMemo(
    () => ({ ...loadedRenderings, ...cachedRenderings }),
    [loadedRenderings, cachedRenderings],
  );
}
