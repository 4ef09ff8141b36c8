import type { PDFDocumentProxy } from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import { palette, space } from '@/constants/tokens';
import { clamp } from '@/lib/common/numbers';
import { MAX_PDF_SCALE, type PdfViewProps } from '@/lib/services/toolServices';

import { BrowserPdfPage } from './BrowserPdfPage';
import { browserFileStore } from './fileStore';

async function openPdf(uri: string, password?: string): Promise<PDFDocumentProxy> {
  const [{ getDocument }, data] = await Promise.all([
    import('@/components/dom/reader/pdfJs'),
    browserFileStore.readBytes(uri),
  ]);
  return getDocument({ data, password, isEvalSupported: false }).promise;
}

/** Stands in for the native PDF view with pdf.js. */
export function BrowserPdfView({
  ref,
  uri,
  password,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  const pagesRef = useRef<HTMLDivElement>(null);
  const requestedScrollTopRef = useRef<number>(undefined);
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const [scale, setScale] = useState(1);

  const handleLoad = useEffectEvent((openedPdf: PDFDocumentProxy) => {
    setPdf(openedPdf);
    onLoad(openedPdf.numPages);
  });
  const handleError = useEffectEvent(({ name }: Error) =>
    onError(name === 'PasswordException' ? 'password' : 'corrupt'),
  );
  useEffect(() => {
    openPdf(uri, password).then(
      (openedPdf) => handleLoad(openedPdf),
      (error: Error) => handleError(error),
    );
  }, [uri, password]);

  useImperativeHandle(ref, () => ({
    showPage(pageNumber) {
      const scroller = pagesRef.current?.parentElement;
      const page = pagesRef.current?.querySelectorAll('canvas')[pageNumber - 1];
      scroller?.scrollTo({ top: page?.offsetTop });
      requestedScrollTopRef.current = scroller?.scrollTop;
      onPageChange(pageNumber);
    },
    multiplyScale: (factor) => setScale(clamp(scale * factor, 1, MAX_PDF_SCALE)),
  }));

  function reportVisiblePage({ scrollTop, scrollHeight, clientHeight }: HTMLElement): void {
    if (!pdf || scrollTop === requestedScrollTopRef.current) return;
    const scrolledFraction = scrollTop / Math.max(scrollHeight - clientHeight, 1);
    onPageChange(Math.round(scrolledFraction * (pdf.numPages - 1)) + 1);
  }

  return (
    <div
      tabIndex={0}
      onScroll={(event) => reportVisiblePage(event.currentTarget)}
      style={{ position: 'absolute', inset: 0, overflow: 'auto', background: palette.insetStrong }}
    >
      <div ref={pagesRef} style={{ display: 'grid', gap: space.sm, width: `${scale * 100}%` }}>
        {pdf &&
          Array.from({ length: pdf.numPages }, (_, index) => (
            <BrowserPdfPage key={index} pdf={pdf} pageNumber={index + 1} />
          ))}
      </div>
    </div>
  );
}
