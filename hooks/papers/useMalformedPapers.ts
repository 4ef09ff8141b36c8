import { useCallback, useState } from 'react';

import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import type { PaperSummary } from '@/lib/paper/paperSummary';
import { listMalformedPaperIds } from '@/lib/storage/paperRepository';

interface Viewability {
  viewableItems: { index: number | null }[];
}

export interface MalformedPapers {
  malformedIds: string[];
  /** The list's `onViewableItemsChanged`. */
  setViewability: (viewability: Viewability) => void;
}

/** Checks the visible rows of a list of `summaries` in one query, since it reads each paper whole. */
export function useMalformedPapers(summaries: PaperSummary[]): MalformedPapers {
  const [{ viewableItems }, setViewability] = useState<Viewability>({ viewableItems: [] });
  const query = useDatabaseQuery(
    useCallback(
      (reader) => {
        // By index, because a filter can change the papers without changing the visible rows.
        const paperIds = viewableItems.flatMap(({ index }) => summaries[index ?? -1]?.id ?? []);
        return listMalformedPaperIds(reader, paperIds);
      },
      [summaries, viewableItems],
    ),
  );
  return { malformedIds: query.status === 'ready' ? query.value : [], setViewability };
}
