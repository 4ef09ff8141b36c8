import { Directory, File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { addFontLoadScript } from '@/lib/export/fontLoadScript';
import { createUniformMargins, PAGE_DIMENSIONS } from '@/lib/page/pageSetup';
import type { LocalFile } from '@/lib/services/coreServices';
import {
  PDF_MIME_TYPE,
  PdfSizeLimitError,
  type ExportServices,
  type PdfRequest,
} from '@/lib/services/exportServices';

import { prepareTemporaryFile } from './fileStore';

/** Closing the directory picker (Android, iOS) or the print sheet (iOS) rejects with these. */
const CANCELLATION_CODES: unknown[] = [
  'ERR_PICKER_CANCELLED',
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PRINT_INCOMPLETE',
];

/** Android's WebView drops HTML whose base64 data URL exceeds 20 MiB, and prints a blank page. */
const MAX_ANDROID_HTML_BYTES = 15_000_000;

function ignoreCancellation(error: { code?: unknown }): null {
  if (CANCELLATION_CODES.includes(error.code)) return null;
  throw error;
}

async function createPdf({ html, pageSize, fileName }: PdfRequest): Promise<LocalFile> {
  if (Platform.OS === 'android' && new TextEncoder().encode(html).length > MAX_ANDROID_HTML_BYTES) {
    throw new PdfSizeLimitError(`html exceeds ${MAX_ANDROID_HTML_BYTES} bytes`);
  }
  const { widthPt, heightPt } = PAGE_DIMENSIONS[pageSize];
  const { uri } = await printToFileAsync({
    html: addFontLoadScript(html),
    width: widthPt,
    height: heightPt,
    margins: createUniformMargins(0),
    textZoom: 100,
  });
  const namedFile = prepareTemporaryFile(fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  return { uri: namedFile.uri, name: fileName, mimeType: PDF_MIME_TYPE };
}

function formatCopyName(fileName: string, copyNumber: number): string {
  return copyNumber === 1 ? fileName : fileName.replace(/(\.[^.]+)?$/, ` (${copyNumber})$1`);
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
  const usedNames = new Set(directory.list().map((entry) => entry.name.toLowerCase()));
  for (let copyNumber = 1; ; copyNumber++) {
    const fileName = formatCopyName(name, copyNumber);
    if (usedNames.has(fileName.toLowerCase())) continue;
    try {
      await copyIntoDirectory(new File(uri), directory, fileName);
      return 'saved';
    } catch (error) {
      // An entry's `name` comes from its URI, which some Android providers make from an id.
      if ((error as { code?: unknown }).code !== 'ERR_DESTINATION_ALREADY_EXISTS') throw error;
    }
  }
}

export function createDeviceExportServices(): ExportServices {
  return {
    createPdf,
    printPdf: async ({ uri }) => void (await printAsync({ uri }).catch(ignoreCancellation)),
    shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
    saveFile,
  };
}
