import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useRef, type ReactNode } from 'react';

import { palette } from '@/constants/tokens';
import { PAGE_DIMENSIONS } from '@/lib/page/pageSetup';

const RENDER_SCALE = 2;

export interface BrowserPdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
}

async function drawPage(
  { pdf, pageNumber }: BrowserPdfPageProps,
  canvas: HTMLCanvasElement,
): Promise<void> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  canvas.ariaBusy = 'false';
}

/** One page, drawn when it first scrolls into view. */
export function BrowserPdfPage({ pdf, pageNumber }: BrowserPdfPageProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      void drawPage({ pdf, pageNumber }, canvas);
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [pdf, pageNumber]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`PDF page ${pageNumber}`}
      aria-busy
      width={PAGE_DIMENSIONS.A4.widthPt}
      height={PAGE_DIMENSIONS.A4.heightPt}
      style={{ width: '100%', background: palette.surface }}
    />
  );
}
