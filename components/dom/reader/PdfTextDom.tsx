'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import type { PdfTextBridge } from '@/lib/reader/pdfText';

import { extractPageTexts } from './extractPageTexts';

export interface PdfTextDomProps extends PdfTextBridge {
  dom?: DOMProps;
}

/** Extracts a PDF's text with pdf.js, which needs a browser. It draws nothing. */
export default function PdfTextDom(bridge: PdfTextDomProps): ReactNode {
  const runExtraction = useEffectEvent(async () =>
    bridge.reportPageTexts(await extractPageTexts(bridge).catch(() => null)),
  );
  useEffect(() => void runExtraction(), []);
  return null;
}
