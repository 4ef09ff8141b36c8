import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { summarizeImport } from '@/lib/docx/import/summarizeImport';
import { FileFormatError } from '@/lib/office/fileFormatError';
import { ReaderError } from '@/lib/reader/readerError';
import { readFileContent, type FileContent } from '@/lib/reader/readFileContent';
import { countColumns, type Sheet } from '@/lib/reader/sheet';
import type { SlideBlock } from '@/lib/reader/slide';

/** Reads to the end of `sheet`, and pads every row to the same length, as the grid shows it. */
export async function readAllRows(sheet: Sheet): Promise<string[][]> {
  let { rows, readMore } = await sheet.readFirstRows();
  while (readMore) ({ rows, readMore } = await readMore());
  const length = countColumns(rows);
  return rows.map((row) => Array.from({ length }, (_, index) => row[index] ?? ''));
}

function listBlockTexts(block: SlideBlock): string[] {
  if (block.kind === 'table') return block.rows.flat().flatMap(({ text }) => text || []);
  return 'text' in block ? [block.text] : [];
}

async function summarizeContent(content: FileContent): Promise<object> {
  switch (content.kind) {
    case 'docx':
      return summarizeImport(content.imported);
    case 'sheet': {
      const sheets = content.sheets.map(async (sheet) => ({
        name: sheet.name,
        rows: await readAllRows(sheet),
      }));
      return { kind: 'sheet', sheets: await Promise.all(sheets) };
    }
    case 'slides':
      return {
        kind: 'slides',
        slides: content.slides.map(({ blocks }) => ({ texts: blocks.flatMap(listBlockTexts) })),
      };
    default:
      return content;
  }
}

export async function readLocalFile(filePath: string): Promise<FileContent> {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new ReaderError('missing', `${filePath} is not a file`);
  const file = { name: filePath, mimeType: 'application/octet-stream', sizeBytes: stats.size };
  return readFileContent(file, async () => new Uint8Array(await readFile(filePath)), {
    generateId: randomUUID,
  });
}

/** Turns a refusal into an output line. Any other error is a defect, and is thrown again. */
export function describeRefusal(error: unknown): { kind: 'error'; code: string } {
  if (error instanceof FileFormatError || error instanceof ReaderError)
    return { kind: 'error', code: error.code };
  throw error;
}

/** What the reader gets from the file at `filePath`. */
export function describeFile(filePath: string): Promise<object> {
  return readLocalFile(filePath).then(summarizeContent).catch(describeRefusal);
}
