import { EDITABLE_KINDS } from '@/test/support/editableRecords';

const KINDS = Object.values(EDITABLE_KINDS);

/** Consecutive revisions cycle through this many records. */
export const RECORD_COUNT = 2 * KINDS.length;

/** The record that save number `revision` writes. Its size varies from one page to several. */
export function createRevision(revision: number) {
  const { kind, createRecord } = KINDS[revision % KINDS.length];
  const text = `Revision ${revision}.`.repeat(1 + ((revision * 137) % 1000));
  return { kind, text, record: createRecord(`record-${revision % RECORD_COUNT}`, text) };
}
