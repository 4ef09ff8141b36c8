import { Directory, File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createUniformMargins, PAGE_DIMENSIONS } from '@/lib/page/pageSetup';
import type { LocalFile } from '@/lib/services/coreServices';
import { PDF_MIME_TYPE, type ExportServices, type PdfRequest } from '@/lib/services/exportServices';

import { prepareTemporaryFile } from './fileStore';

/** Closing the directory picker (Android, iOS) or the print sheet (iOS) rejects with these. */
const CANCELLATION_CODES: unknown[] = [
  'ERR_PICKER_CANCELLED',
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PRINT_INCOMPLETE',
];

function ignoreCancellation(error: { code?: unknown }): null {
  if (CANCELLATION_CODES.includes(error.code)) return null;
  throw error;
}

async function createPdf({ html, pageSize, fileName }: PdfRequest): Promise<LocalFile> {
  const { widthPt, heightPt } = PAGE_DIMENSIONS[pageSize];
  const { uri } = await printToFileAsync({
    html,
    width: widthPt,
    height: heightPt,
    margins: createUniformMargins(0),
    textZoom: 100,
  });
  const namedFile = prepareTemporaryFile(fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  return { uri: namedFile.uri, name: fileName, mimeType: PDF_MIME_TYPE };
}

function findUnusedFileName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name.toLowerCase()));
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.has(candidate.toLowerCase()); copyNumber++) {
    candidate = fileName.replace(/(\.[^.]+)?$/, ` (${copyNumber})$1`);
  }
  return candidate;
}

/**
 * Copies natively, so that no file is ever held in memory. Android cannot copy to a named file in
 * a picked directory, only into the directory, so a new name needs a temporary copy.
 */
async function copyIntoDirectory(
  source: File,
  directory: Directory,
  fileName: string,
): Promise<void> {
  if (source.name === fileName) return source.copy(directory);
  const renamedFile = prepareTemporaryFile(fileName);
  try {
    await source.copy(renamedFile, { overwrite: true });
    await renamedFile.copy(directory);
  } finally {
    if (renamedFile.exists) renamedFile.delete();
  }
}

async function saveFile({ uri, name }: LocalFile): Promise<'saved' | 'cancelled'> {
  const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
  if (!directory) return 'cancelled';
  await copyIntoDirectory(new File(uri), directory, findUnusedFileName(directory, name));
  return 'saved';
}

export function createDeviceExportServices(): ExportServices {
  return {
    createPdf,
    printPdf: async ({ uri }) => void (await printAsync({ uri }).catch(ignoreCancellation)),
    shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
    saveFile,
  };
}
