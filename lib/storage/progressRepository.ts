import { z } from 'zod';

import {
  calculateProgress,
  type ProgressSource,
  type SyllabusProgress,
  type TaughtCount,
} from '@/lib/syllabus/progress';
import type { SyllabusTree } from '@/lib/syllabus/syllabusTree';

import { cacheUntilCommit } from './cacheUntilCommit';
import type { DatabaseReader, Transaction } from './database';
import { listGroups } from './plannerSetupRepository';
import { readJsonRows } from './readJsonRows';
import { readSetting, writeSetting, type SettingDefinition } from './settingRepository';
import { countLinksByNode } from './syllabusLinkRepository';
import { readSyllabusTree } from './syllabusRepository';

/** The group whose progress each root shows, by root id. */
const PROGRESS_GROUPS: SettingDefinition<Record<string, string>> = {
  key: 'syllabus.progressGroups',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

export interface SyllabusOverview {
  tree: SyllabusTree;
  progress: SyllabusProgress;
  linkCountsByNodeId: ReadonlyMap<string, number>;
}

export async function readProgressSource(reader: DatabaseReader): Promise<ProgressSource> {
  return {
    tree: await readSyllabusTree(reader),
    groups: await listGroups(reader),
    taughtCounts: await readJsonRows<TaughtCount>(
      reader,
      // The groups follow the plan index. Without the unary plus, SQLite sorts every lesson anyway.
      `SELECT json_group_array(
         json_object('nodeId', node_id, 'groupId', group_id, 'lessonCount', lessonCount)) AS json
       FROM (SELECT plan_id, group_id, count(*) AS lessonCount FROM scheduled_lessons
             WHERE +status = 'taught' GROUP BY plan_id, status, group_id)
       JOIN lesson_plans ON id = plan_id WHERE node_id IS NOT NULL`,
    ),
  };
}

/** The tree and every node's screen share one result. */
export const readSyllabusOverview = cacheUntilCommit(async (reader): Promise<SyllabusOverview> => {
  const source = await readProgressSource(reader);
  return {
    tree: source.tree,
    progress: calculateProgress(source, await readSetting(reader, PROGRESS_GROUPS)),
    linkCountsByNodeId: await countLinksByNode(reader),
  };
});

export async function selectProgressGroup(
  transaction: Transaction,
  rootId: string,
  groupId: string,
): Promise<void> {
  const groupIdsByRootId = await readSetting(transaction, PROGRESS_GROUPS);
  await writeSetting(transaction, PROGRESS_GROUPS, { ...groupIdsByRootId, [rootId]: groupId });
}
