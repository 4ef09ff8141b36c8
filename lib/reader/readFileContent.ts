import type { ImportOptions } from '@/lib/docx/import/importDocx';
import type { ImportedDocx } from '@/lib/docx/import/importedDocx';
import { FileFormatError } from '@/lib/office/fileFormatError';

import { assertReadableSize, findFileFormat, type FileDescription } from './fileFormat';
import type { Sheet } from './sheet';
import type { Slide } from './slide';

export type FileContent =
  | { kind: 'pdf' | 'legacy' | 'unsupported' }
  | { kind: 'docx'; imported: ImportedDocx }
  | { kind: 'sheet'; sheets: Sheet[] }
  | { kind: 'slides'; slides: Slide[] }
  | { kind: 'text'; text: string };

async function readText(readBytes: () => Promise<Uint8Array>): Promise<string> {
  const { decodeText } = await import('./decodeText');
  return decodeText(await readBytes());
}

/** Reads a file with the parser for its format. A file past its size limit is never read. */
export async function readFileContent(
  file: FileDescription,
  readBytes: () => Promise<Uint8Array>,
  options: ImportOptions,
): Promise<FileContent> {
  const format = findFileFormat(file);
  if (!format) return { kind: 'unsupported' };
  if (file.sizeBytes === 0) throw new FileFormatError('empty', `${file.name} has 0 bytes`);
  assertReadableSize(format, file.sizeBytes);

  switch (format) {
    case 'pdf':
      return { kind: 'pdf' };
    case 'doc':
    case 'xls':
    case 'ppt':
      return { kind: 'legacy' };
    case 'docx': {
      const { importDocx } = await import('@/lib/docx/import/importDocx');
      return { kind: 'docx', imported: await importDocx(await readBytes(), options) };
    }
    case 'xlsx': {
      const { readWorkbook } = await import('./readWorkbook');
      return { kind: 'sheet', sheets: await readWorkbook(await readBytes()) };
    }
    case 'csv':
    case 'tsv': {
      const { readCsv } = await import('./readCsv');
      return { kind: 'sheet', sheets: [readCsv(await readText(readBytes))] };
    }
    case 'pptx': {
      const { readSlides } = await import('./readSlides');
      return { kind: 'slides', slides: await readSlides(await readBytes(), options.onProgress) };
    }
    case 'txt':
      return { kind: 'text', text: (await readText(readBytes)).replace(/\r\n?/g, '\n') };
  }
}
