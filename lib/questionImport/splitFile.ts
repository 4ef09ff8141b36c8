import type { GenerateId } from '@/lib/common/ids';
import type { FileContent } from '@/lib/reader/readFileContent';
import { countColumns, type Sheet } from '@/lib/reader/sheet';

import { buildDirectionsEntry, listQuestionEntries, type SplitEntry } from './entries/entry';
import { assertQuestionCount, MAX_QUESTION_COUNT, QuestionImportError } from './limits';
import { findTableHeader, hasRole, setQuestionColumn, type TableHeader } from './sheet/columns';
import { splitRows } from './sheet/splitRows';
import { splitQuestions, splitText } from './splitQuestions';

export interface QuestionTable {
  rows: string[][];
  header: TableHeader;
}

export type FileSplit =
  | { kind: 'entries'; entries: SplitEntry[]; skippedSheetNames: string[] }
  | { kind: 'needsColumn'; table: QuestionTable; skippedSheetNames: string[] };

async function readTable(sheet: Sheet): Promise<QuestionTable & { name: string }> {
  let { rows, readMore } = await sheet.readFirstRows();
  // Reading stops well past the limit, which `splitRows` then reports.
  while (readMore && rows.filter((row) => row.some(Boolean)).length <= 2 * MAX_QUESTION_COUNT)
    ({ rows, readMore } = await readMore());
  const header = findTableHeader(rows);
  const isSingleColumn = countColumns(rows) === 1;
  return { name: sheet.name, rows, header: isSingleColumn ? setQuestionColumn(header, 0) : header };
}

/** Splits every sheet that has a question column. With none, the teacher picks one in the first. */
async function splitSheets(sheets: Sheet[], generateId: GenerateId): Promise<FileSplit> {
  const tables = (await Promise.all(sheets.map(readTable))).filter(({ rows }) =>
    rows.flat().some((cell) => cell.trim()),
  );
  const withColumn = tables.filter(({ header }) => hasRole(header.columns, 'question'));
  const withHeader = withColumn.filter(({ header }) => header.rowIndex >= 0);
  const questionTables = withHeader.length > 0 || tables.length > 1 ? withHeader : withColumn;
  const [firstTable, ...otherTables] = tables;
  if (firstTable && questionTables.length === 0)
    return {
      kind: 'needsColumn',
      table: firstTable,
      skippedSheetNames: otherTables.map(({ name }) => name),
    };

  const entries = questionTables
    .flatMap(({ rows, header }) => splitRows(rows, header, generateId))
    .map((entry, index) =>
      entry.kind === 'heading' && index > 0 ? buildDirectionsEntry(entry.lines, generateId) : entry,
    );
  assertQuestionCount(listQuestionEntries(entries).length);
  const skippedSheetNames = tables
    .filter((table) => !questionTables.includes(table))
    .map(({ name }) => name);
  return { kind: 'entries', entries, skippedSheetNames };
}

/** Splits `table` with the column that the teacher picked as its question column. */
export function splitTableByColumn(
  { rows, header }: QuestionTable,
  columnIndex: number,
  generateId: GenerateId,
): SplitEntry[] {
  return splitRows(rows, setQuestionColumn(header, columnIndex), generateId);
}

/** Splits what the reader got from a file. Throws `QuestionImportError` for other formats. */
export async function splitFile(content: FileContent, generateId: GenerateId): Promise<FileSplit> {
  switch (content.kind) {
    case 'text':
      return {
        kind: 'entries',
        entries: splitText(content.text, generateId),
        skippedSheetNames: [],
      };
    case 'docx':
      return {
        kind: 'entries',
        entries: splitQuestions(content.imported.content.body, generateId),
        skippedSheetNames: [],
      };
    case 'sheet':
      return splitSheets(content.sheets, generateId);
    default:
      throw new QuestionImportError(
        content.kind === 'slides' ? 'unsupported' : content.kind,
        `content of kind ${content.kind} cannot be split`,
      );
  }
}
