import type { ProgressListener } from '@/lib/common/scheduling';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { RichTextAssets } from '@/lib/richText/assets';
import { createParagraph } from '@/lib/richText/builders';
import type { RichTextNode } from '@/lib/richText/types';

import type { MeasureWidths } from './measureWidths';
import type { PreviewConnection } from './previewConnection';

export type BuildDocument = (measureWidths: MeasureWidths) => Promise<PrintableDocument>;

/** A document whose pages the preview has shown. */
export interface PreviewLayout {
  layoutId: number;
  printable: PrintableDocument;
  assets: RichTextAssets;
  pageCount: number;
  /** For the Word export: see `findColumnStartIndexes`. */
  columnStartIndexes: number[];
  /** Rejects once the preview shows another layout. */
  createPrintHtml(): Promise<string>;
}

export interface PreviewLayoutOptions {
  connection: PreviewConnection;
  loadAssets: (root: RichTextNode, onProgress?: ProgressListener) => Promise<RichTextAssets>;
  onProgress: ProgressListener;
  /** Keeps a document that is ready late from replacing the pages of its successor. */
  signal: AbortSignal;
}

/** The share of the progress bar for the equations of `measureWidths`, when there are any. */
const MEASURING_PROGRESS_SHARE = 0.5;
let lastLayoutId = 0;

/** Measuring needs only an equation's size, and its SVG is most of what would cross the bridge. */
function removeEquationSvgs({ equations, images }: RichTextAssets): RichTextAssets {
  const entries = Object.entries(equations).map(([key, rendering]) => [
    key,
    { ...rendering, svg: '' },
  ]);
  return { equations: Object.fromEntries(entries), images };
}

/** Builds a document, loads its equations and images, and has the preview show its pages. */
export async function createPreviewLayout(
  buildDocument: BuildDocument,
  { connection, loadAssets, onProgress, signal }: PreviewLayoutOptions,
): Promise<PreviewLayout> {
  // Cached assets report only their completion, which would cost a render and show nothing.
  const scaleProgress =
    (start: number, end: number): ProgressListener =>
    (fraction) => {
      if (fraction < 1) onProgress(start + fraction * (end - start));
    };

  let measuringShare = 0;
  const printable = await buildDocument(async (lines, pageSetup) => {
    if (lines.length === 0) return [];
    const equations = lines.flat().filter(({ type }) => type === 'equation');
    if (equations.length > 0) measuringShare = MEASURING_PROGRESS_SHARE;
    const assets = await loadAssets(createParagraph(equations), scaleProgress(0, measuringShare));
    const context = { pageSetup, assets: removeEquationSvgs(assets) };
    return connection.sendCommand({ type: 'measureWidths', lines, context });
  });
  const assets = await loadAssets(printable.body, scaleProgress(measuringShare, 1));
  if (signal.aborted) throw new Error('The layout was aborted');

  const layoutId = ++lastLayoutId;
  const { pageCount, columnStartIndexes } = await connection.sendCommand({
    type: 'showDocument',
    layoutId,
    printable,
    assets,
  });
  return {
    layoutId,
    printable,
    assets,
    pageCount,
    columnStartIndexes,
    createPrintHtml: () => connection.sendCommand({ type: 'createPrintHtml', layoutId }),
  };
}
