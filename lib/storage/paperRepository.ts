import { calculatePaperMarks } from '@/lib/paper/marks';
import { getPaperQuestions, getPaperTitle, paperSchema, type Paper } from '@/lib/paper/paper';

import type { DatabaseReader, Transaction } from './database';
import { parseJsonColumn } from './jsonColumn';
import type { RecordKind } from './recordStore';
import { normalizeSearchText } from './textSearch';
import { upsertRow } from './upsertRow';

export async function readPaper(reader: DatabaseReader, paperId: string): Promise<Paper | null> {
  const row = await reader.getFirstAsync<{ content: string }>(
    'SELECT content FROM papers WHERE id = ? AND deleted_at IS NULL',
    [paperId],
  );
  return row && parseJsonColumn(paperSchema, row.content, `Paper ${paperId}`);
}

/** Stores `paper` as JSON, with the summary columns that the list reads. */
export async function writePaper(transaction: Transaction, paper: Paper): Promise<void> {
  const title = getPaperTitle(paper);
  await upsertRow(transaction, 'papers', {
    id: paper.id,
    title,
    exam_type: paper.examType,
    class_name: paper.className,
    subject: paper.subject,
    total_marks: calculatePaperMarks(paper),
    question_count: getPaperQuestions(paper).length,
    search_text: normalizeSearchText(
      [title, paper.examTitle, paper.className, paper.subject].join(' '),
    ),
    updated_at: paper.updatedAt,
    content: JSON.stringify(paper),
  });
}

export const PAPER_RECORD: RecordKind<Paper> = {
  name: 'paper',
  read: readPaper,
  write: writePaper,
};
