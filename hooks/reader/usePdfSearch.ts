import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { searchPages, type SearchHit } from '@/lib/reader/pdfSearch';

export interface PdfSearch {
  query: string;
  /** `null` until there is both a query and text to search. */
  hits: SearchHit[] | null;
  /** `null` while no hit is selected. */
  hitIndex: number | null;
  changeQuery: (query: string) => void;
  selectHit: (hitIndex: number | null) => void;
}

export function usePdfSearch(
  pageTexts: string[] | null,
  showPage: (pageNumber: number) => void,
): PdfSearch {
  const [query, setQuery] = useState('');
  const [hitIndex, setHitIndex] = useState<number | null>(null);
  const searchedQuery = useDeferredValue(query.trim());
  const hits = useMemo(
    () =>
      searchedQuery && pageTexts?.some(Boolean) ? searchPages(pageTexts, searchedQuery) : null,
    [pageTexts, searchedQuery],
  );

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setHitIndex(null);
  }

  function selectHit(index: number | null): void {
    const hit = index === null ? undefined : hits?.[index];
    Keyboard.dismiss();
    setHitIndex(index);
    if (hit) showPage(hit.pageNumber);
  }

  return { query, hits, hitIndex, changeQuery, selectHit };
}
