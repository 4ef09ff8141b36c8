import type { PdfTextBridge } from '@/lib/reader/pdfText';

/** Reads and highlights a file from `encodeFakePdf` over the text extractor's bridge. */
jest.mock('@/components/dom/reader/PdfTextDom', () => {
  const { useEffect, useImperativeHandle, useState } = jest.requireActual('react');
  const { decodeFakePdf, encodeFakeHighlights } = jest.requireActual('@/test/fakes/pdf');

  async function runExtraction({ readSource, readRange, reportPageTexts }: PdfTextBridge) {
    const { sizeBytes, password } = await readSource();
    const pdf = decodeFakePdf(Buffer.from(await readRange(0, sizeBytes), 'base64'));
    await reportPageTexts(pdf.password === password ? pdf.pageTexts : null);
  }

  function PdfTextDom({ ref, ...props }) {
    const [bridge] = useState(props);
    useEffect(() => void runExtraction(bridge).catch(() => bridge.reportPageTexts(null)), [bridge]);
    useImperativeHandle(ref, () => ({
      highlightMatches: (query: string) =>
        void props.reportHighlights(query, encodeFakeHighlights(query)).catch(() => undefined),
    }));
    return null;
  }

  return { __esModule: true, default: PdfTextDom };
});
