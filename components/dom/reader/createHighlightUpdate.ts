import { calculateHitQuads, type MeasureText, type Quad } from '@/lib/reader/pdfHighlights';
import { searchPages } from '@/lib/reader/pdfSearch';

import type { LoadedPdf } from './loadPdf';
import { AnnotationEditorType } from './pdfJs';

const MAX_HIGHLIGHT_COUNT = 5000;
const HIGHLIGHT_RGB = [255, 214, 51];
/**
 * `saveDocument` creates an annotation for each stored value whose key has this prefix. pdf.js
 * documents neither the prefix nor the value, so its version is pinned and
 * test/browser/reader.spec.ts checks the output.
 */
const EDITOR_KEY_PREFIX = 'pdfjs_internal_editor_';

function createTextMeasurer(): MeasureText {
  const context = document.createElement('canvas').getContext('2d');
  if (!context) throw new Error('A canvas has no 2d context');
  return (text, fontFamily) => {
    context.font = `16px ${fontFamily}`;
    return context.measureText(text).width;
  };
}

function buildAnnotation(pageIndex: number, quads: Quad[]): object {
  const corners = quads.flatMap((quad) => [
    quad.topLeft,
    quad.topRight,
    quad.bottomLeft,
    quad.bottomRight,
  ]);
  const xValues = corners.map(([x]) => x);
  const yValues = corners.map(([, y]) => y);
  return {
    annotationType: AnnotationEditorType.HIGHLIGHT,
    pageIndex,
    color: HIGHLIGHT_RGB,
    opacity: 1,
    rect: [Math.min(...xValues), Math.min(...yValues), Math.max(...xValues), Math.max(...yValues)],
    quadPoints: corners.flat(),
    outlines: quads.map((quad) =>
      [quad.topLeft, quad.topRight, quad.bottomRight, quad.bottomLeft].flat(),
    ),
  };
}

/** Returns the incremental update that adds a highlight annotation over the matches of `query`. */
export async function createHighlightUpdate(
  { pdf, pages, sizeBytes }: LoadedPdf,
  query: string,
): Promise<Uint8Array> {
  const measureText = createTextMeasurer();
  const pageTexts = pages.map(({ text }) => text);
  const hits = searchPages(pageTexts, query).slice(0, MAX_HIGHLIGHT_COUNT);
  for (const [pageIndex, { runs }] of pages.entries()) {
    const key = EDITOR_KEY_PREFIX + pageIndex;
    const quads = hits
      .filter((hit) => hit.pageNumber === pageIndex + 1)
      .flatMap((hit) => calculateHitQuads(hit, runs, measureText));
    pdf.annotationStorage.remove(key);
    if (quads.length > 0) pdf.annotationStorage.setValue(key, buildAnnotation(pageIndex, quads));
  }
  return (await pdf.saveDocument()).subarray(sizeBytes);
}
