'use dom';

import { toBase64 } from '@exodus/bytes/base64.js';
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, type ReactNode, type Ref } from 'react';

import { useStableCallback } from '@/hooks/app/useStableCallback';
import type { PdfTextBridge, PdfTextHandle } from '@/lib/reader/pdfText';

import { createHighlightUpdate } from './createHighlightUpdate';
import { loadPdf, type LoadedPdf } from './loadPdf';

export interface PdfTextDomProps extends PdfTextBridge {
  ref: Ref<PdfTextHandle>;
  dom?: DOMProps;
}

/** Extracts and highlights a PDF's text with pdf.js, which needs a browser. It draws nothing. */
export default function PdfTextDom({ ref, ...bridge }: PdfTextDomProps): ReactNode {
  const loadedPdfRef = useRef<LoadedPdf>(null);

  const highlightMatches = useStableCallback((query: unknown) => {
    if (!loadedPdfRef.current) return;
    createHighlightUpdate(loadedPdfRef.current, String(query))
      .then((update) => bridge.reportHighlights(String(query), toBase64(update)))
      // The snippet still shows the match.
      .catch(() => undefined);
  });
  useDOMImperativeHandle(ref as Ref<DOMImperativeFactory>, () => ({ highlightMatches }), [
    highlightMatches,
  ]);

  const runExtraction = useEffectEvent(async () => {
    loadedPdfRef.current = await loadPdf(bridge).catch(() => null);
    await bridge.reportPageTexts(loadedPdfRef.current?.pages.map(({ text }) => text) ?? null);
  });
  useEffect(() => void runExtraction(), []);
  return null;
}
