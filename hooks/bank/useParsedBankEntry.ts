import { useMemo } from 'react';

import { bankEntrySchema, type BankEntry } from '@/lib/bank/bankEntry';
import type { BankSearchRow } from '@/lib/storage/bankSearch';
import { tryParseJsonColumn } from '@/lib/storage/jsonColumn';

/** Parses the entry of a visible row. Returns `null` when it is unreadable. */
export function useParsedBankEntry({ content }: BankSearchRow): BankEntry | null {
  return useMemo(() => tryParseJsonColumn(bankEntrySchema, content), [content]);
}
