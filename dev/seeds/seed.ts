import type { CoreServices } from '@/lib/services/coreServices';
import type { Transaction } from '@/lib/storage/database';

export type SeedServices = Pick<CoreServices, 'fileStore' | 'generateId' | 'getCurrentTime'>;

/** One feature's records for each seed name. */
export type SeedWriters = Record<
  string,
  (transaction: Transaction, services: SeedServices) => Promise<void>
>;
