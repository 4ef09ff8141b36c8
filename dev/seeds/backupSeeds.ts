import dayjs from 'dayjs';

import { createDocumentRecord } from '@/lib/document/document';
import { setDocumentDeletedAt, writeDocument } from '@/lib/storage/documentRepository';
import { MIGRATIONS } from '@/lib/storage/migrations';
import { setPaperDeletedAt, writePaper } from '@/lib/storage/paperRepository';

import { createClassTest } from './papers/classTest';
import type { SeedWriters } from './seed';

const DELETED_PAPERS = [
  { id: 'deleted-quiz', customTitle: 'Fractions quiz', ageDays: 0 },
  {
    id: 'deleted-revision',
    customTitle: 'Second term revision worksheet on mensuration, statistics and probability, set 2',
    ageDays: 28,
  },
];

const writeDeletedRecords: SeedWriters[string] = async (transaction, services) => {
  const today = dayjs(services.getCurrentTime());
  for (const { ageDays, ...fields } of DELETED_PAPERS) {
    await writePaper(transaction, { ...createClassTest(), ...fields });
    await setPaperDeletedAt(transaction, fields.id, today.subtract(ageDays, 'day').valueOf());
  }
  const notice = createDocumentRecord(services.generateId, today.valueOf(), {
    id: 'deleted-notice',
    title: 'Sports day notice',
  });
  await writeDocument(transaction, notice);
  await setDocumentDeletedAt(transaction, notice.id, today.subtract(6, 'day').valueOf());
};

export const backupSeeds: SeedWriters = {
  'recently-deleted': writeDeletedRecords,
  'newer-database': (transaction) =>
    transaction.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`),
  /** The first migration runs again at start-up, and fails on the existing tables. */
  'unreadable-database': (transaction) => transaction.execAsync('PRAGMA user_version = 0'),
};
