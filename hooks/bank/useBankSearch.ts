import { useCallback, useState } from 'react';

import type { AsyncValue } from '@/hooks/app/useAsyncValue';
import { useRecordListQuery } from '@/hooks/storage/useRecordListQuery';
import { BANK_RECORD } from '@/lib/storage/bankRepository';
import {
  EMPTY_BANK_FILTER,
  FIRST_PAGE_ROW_COUNT,
  hasBankEntries,
  searchBank,
  type BankFilter,
  type BankSearchRow,
} from '@/lib/storage/bankSearch';

export interface BankSearch {
  filter: BankFilter;
  setFilter: (filter: BankFilter) => void;
  rows: AsyncValue<BankSearchRow[]>;
  /** Whether the bank has any entry, whatever the filter. */
  hasEntries: AsyncValue<boolean>;
  loadMoreRows: () => void;
}

export function useBankSearch(): BankSearch {
  const [{ filter, limit }, setRequest] = useState({
    filter: EMPTY_BANK_FILTER,
    limit: FIRST_PAGE_ROW_COUNT,
  });
  const rows = useRecordListQuery(
    BANK_RECORD,
    useCallback(
      (reader, unsavedEntries) => searchBank(reader, filter, limit, unsavedEntries),
      [filter, limit],
    ),
  );
  const hasEntries = useRecordListQuery(BANK_RECORD, hasBankEntries);

  function loadMoreRows(): void {
    // Doubling keeps the total number of rows read linear in the distance scrolled.
    if (rows.status === 'ready' && rows.value.length >= limit)
      setRequest({ filter, limit: 2 * limit });
  }

  return {
    filter,
    setFilter: (nextFilter) => setRequest({ filter: nextFilter, limit: FIRST_PAGE_ROW_COUNT }),
    rows,
    hasEntries,
    loadMoreRows,
  };
}
