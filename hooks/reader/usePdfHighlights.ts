import { fromBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { readFileChunks } from '@/lib/common/readFileChunks';
import { BYTES_PER_MB, MAX_FILE_SIZE_MB } from '@/lib/office/limits';
import type { PdfTextBridge } from '@/lib/reader/pdfText';
import type { PickedFile } from '@/lib/services/coreServices';

import type { PdfSearch } from './usePdfSearch';

export interface PdfHighlights {
  /** False for a large file, because pdf.js holds it in memory twice to write annotations. */
  isSupported: boolean;
  /** The highlighted copy for the current query, or else the original. */
  uri: string;
  /** The query that `writeCopy` is waiting for. */
  pendingQuery: string | null;
  writeCopy: PdfTextBridge['reportHighlights'];
  /** Returns to the original, after the PDF view has failed to open the copy. */
  discardCopy: () => void;
}

/**
 * The native PDF view cannot mark text, but it draws annotations. So once a match is selected, it
 * is given a temporary copy of `file` with an annotation over each match.
 */
export function usePdfHighlights(file: PickedFile, { query, hitIndex }: PdfSearch): PdfHighlights {
  const services = useServices();
  const { fileStore, generateId } = services;
  const [copy, setCopy] = useState<{ query: string; uri?: string }>({ query: '' });
  const isCopyCurrent = copy.query === query;
  const isSupported = file.sizeBytes <= MAX_FILE_SIZE_MB * BYTES_PER_MB;

  useEffect(
    () => () => {
      if (copy.uri) void fileStore.deleteTemporaryFile(copy.uri);
    },
    [copy.uri, fileStore],
  );

  async function writeCopy(highlightedQuery: string, updateBase64: string): Promise<void> {
    async function* generateChunks(): AsyncGenerator<Uint8Array> {
      yield* readFileChunks(services, file);
      yield fromBase64(updateBase64);
    }
    const uri = await fileStore.writeTemporaryChunks(`${generateId()}.pdf`, generateChunks());
    setCopy({ query: highlightedQuery, uri });
  }

  return {
    isSupported,
    uri: (isCopyCurrent && copy.uri) || file.uri,
    pendingQuery: hitIndex !== null && isSupported && !isCopyCurrent ? query : null,
    writeCopy,
    discardCopy: () => setCopy({ query: copy.query }),
  };
}
