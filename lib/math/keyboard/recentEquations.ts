import { z } from 'zod';

import type { Transaction } from '@/lib/storage/database';
import { readSetting, writeSetting, type SettingDefinition } from '@/lib/storage/settingRepository';

const MAX_RECENT_COUNT = 8;

/** LaTeX, most recent first. */
export const RECENT_EQUATIONS: SettingDefinition<string[]> = {
  key: 'math.recentEquations',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** The LaTeX being edited. It outlives the editor only when the process is killed. */
export const EQUATION_DRAFT: SettingDefinition<string | null> = {
  key: 'math.draft',
  schema: z.string(),
  defaultValue: null,
};

export async function addRecentEquation(transaction: Transaction, latex: string): Promise<void> {
  const sources = new Set([latex, ...(await readSetting(transaction, RECENT_EQUATIONS))]);
  await writeSetting(transaction, RECENT_EQUATIONS, [...sources].slice(0, MAX_RECENT_COUNT));
}
