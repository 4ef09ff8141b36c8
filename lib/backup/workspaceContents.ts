import { z } from 'zod';

import type { DatabaseReader } from '@/lib/storage/database';
import type { SettingDefinition } from '@/lib/storage/settingRepository';

/** The rows that a teacher would count as each kind of work. */
const SOURCE_SQL_BY_KIND = {
  papers: 'papers WHERE deleted_at IS NULL',
  documents: 'documents WHERE deleted_at IS NULL',
  bankQuestions: 'bank_questions WHERE deleted_at IS NULL',
  syllabusNodes: 'syllabus_nodes',
  lessonPlans: 'lesson_plans WHERE deleted_at IS NULL',
  lessons: 'scheduled_lessons',
  omrTemplates: 'omr_templates',
  resources: 'resources',
};

export type ContentKind = keyof typeof SOURCE_SQL_BY_KIND;
export type ContentCounts = Record<ContentKind, number>;

export const CONTENT_KINDS = Object.keys(SOURCE_SQL_BY_KIND) as ContentKind[];

export const LAST_BACKUP_TIME: SettingDefinition<number | null> = {
  key: 'backup.lastBackupTime',
  schema: z.number().nullable(),
  defaultValue: null,
};

export async function countContents(reader: DatabaseReader): Promise<ContentCounts> {
  const columns = CONTENT_KINDS.map(
    (kind) => `(SELECT count(*) FROM ${SOURCE_SQL_BY_KIND[kind]}) AS ${kind}`,
  );
  return (await reader.getFirstAsync(`SELECT ${columns.join(', ')}`, [])) as ContentCounts;
}

/** Counts the papers, documents and lesson plans edited after `timestamp`. */
export async function countRecordsEditedAfter(
  reader: DatabaseReader,
  timestamp: number,
): Promise<number> {
  const terms = (['papers', 'documents', 'lessonPlans'] as const).map(
    (kind) => `(SELECT count(*) FROM ${SOURCE_SQL_BY_KIND[kind]} AND updated_at > ?1)`,
  );
  const row = await reader.getFirstAsync<{ recordCount: number }>(
    `SELECT ${terms.join(' + ')} AS recordCount`,
    [timestamp],
  );
  return row?.recordCount ?? 0;
}
