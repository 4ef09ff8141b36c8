import { z } from 'zod';

import type { Database } from '@/lib/storage/database';
import { readSetting, writeSetting, type SettingDefinition } from '@/lib/storage/settingRepository';

import { backupSeeds } from './backupSeeds';
import { bankSeeds } from './bankSeeds';
import { documentSeeds } from './documentSeeds';
import { editorSeeds } from './editorSeeds';
import { figureSeeds } from './figureSeeds';
import { mathSeeds } from './mathSeeds';
import { paginationSeeds } from './paginationSeeds';
import { paperSeeds } from './paperSeeds';
import { plannerSeeds } from './plannerSeeds';
import type { SeedServices } from './seed';
import { syllabusSeeds } from './syllabusSeeds';
import { toolSeeds } from './toolSeeds';

const FEATURE_SEEDS = [
  syllabusSeeds,
  paperSeeds,
  editorSeeds,
  paginationSeeds,
  bankSeeds,
  mathSeeds,
  figureSeeds,
  documentSeeds,
  plannerSeeds,
  toolSeeds,
  backupSeeds,
];

const APPLIED_SEEDS: SettingDefinition<string[]> = {
  key: 'dev.appliedSeeds',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** Writes every feature's records for `seedName`, unless this database already has them. */
export async function applySeed(
  seedName: string,
  database: Database,
  services: SeedServices,
): Promise<void> {
  const writers = FEATURE_SEEDS.flatMap((seeds) => seeds[seedName] ?? []);
  if (writers.length === 0) throw new Error(`Unknown seed "${seedName}"`);

  await database.runTransaction(async (transaction) => {
    const appliedSeedNames = await readSetting(transaction, APPLIED_SEEDS);
    if (appliedSeedNames.includes(seedName)) return;
    await transaction.execAsync('PRAGMA defer_foreign_keys = ON');
    for (const writeRecords of writers) await writeRecords(transaction, services);
    await writeSetting(transaction, APPLIED_SEEDS, [...appliedSeedNames, seedName]);
  });
}
