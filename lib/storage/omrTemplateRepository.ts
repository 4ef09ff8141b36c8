import { omrTemplateSchema, type OmrTemplate } from '@/lib/omr/omrTemplate';

import type { DatabaseReader, SqlValue, Transaction } from './database';
import { parseJsonColumn } from './jsonColumn';
import type { RecordKind } from './recordStore';
import { upsertRow } from './upsertRow';

export type OmrTemplateSummary = Pick<
  OmrTemplate,
  'id' | 'title' | 'questionCount' | 'optionCount' | 'updatedAt'
>;

type OmrTemplateRow = { id: string } & Record<string, SqlValue>;

export function listOmrTemplates(reader: DatabaseReader): Promise<OmrTemplateSummary[]> {
  return reader.getAllAsync<OmrTemplateSummary>(
    `SELECT id, title, question_count AS questionCount, option_count AS optionCount,
       updated_at AS updatedAt
     FROM omr_templates ORDER BY updated_at DESC`,
    [],
  );
}

export async function readOmrTemplate(
  reader: DatabaseReader,
  templateId: string,
): Promise<OmrTemplate | null> {
  const row = await reader.getFirstAsync<{ content: string }>(
    'SELECT content FROM omr_templates WHERE id = ?',
    [templateId],
  );
  return row && parseJsonColumn(omrTemplateSchema, row.content, `OMR template ${templateId}`);
}

export async function writeOmrTemplate(
  transaction: Transaction,
  template: OmrTemplate,
): Promise<void> {
  await upsertRow(transaction, 'omr_templates', {
    id: template.id,
    title: template.title,
    question_count: template.questionCount,
    option_count: template.optionCount,
    updated_at: template.updatedAt,
    content: JSON.stringify(template),
  });
}

/** Returns the write that undoes the deletion. It also restores a row that is unreadable. */
export async function deleteOmrTemplate(
  transaction: Transaction,
  templateId: string,
): Promise<(undoTransaction: Transaction) => Promise<void>> {
  const rows = await transaction.getAllAsync<OmrTemplateRow>(
    'DELETE FROM omr_templates WHERE id = ? RETURNING *',
    [templateId],
  );
  return async (undoTransaction) => {
    for (const row of rows) await upsertRow(undoTransaction, 'omr_templates', row);
  };
}

export const OMR_TEMPLATE_RECORD: RecordKind<OmrTemplate> = {
  name: 'omrTemplate',
  read: readOmrTemplate,
  write: writeOmrTemplate,
};
