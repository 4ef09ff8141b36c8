import { loadPrintFonts } from '@/components/dom/fonts/printFonts';
import { PIXELS_PER_POINT } from '@/lib/page/pageSetup';
import { buildInlineHtml } from '@/lib/pagination/html/inlineHtml';
import { sliceInlineContent } from '@/lib/pagination/inlineContent';
import { calculateColumnWidth, convertToPixels } from '@/lib/pagination/pageGeometry';
import type { RenderContext } from '@/lib/pagination/textMetrics';
import { createParagraph } from '@/lib/richText/builders';
import type { InlineNode } from '@/lib/richText/types';

import { readMountedHtml } from './mountedBlock';

/** Resolves to the unwrapped width of each of `lines`, in points. */
export async function measureLineWidthsPt(
  lines: InlineNode[][],
  context: RenderContext,
): Promise<number[]> {
  const { pageSetup } = context;
  await loadPrintFonts(pageSetup.font, createParagraph(lines.flat()));
  const fontSize = convertToPixels(pageSetup.fontSizePt);
  const format = { fontSize, width: calculateColumnWidth(pageSetup, 1), firstLineIndent: 0 };
  const inlineContext = { ...context, format, drawsArtwork: false };
  const style = `position:absolute;width:max-content;white-space:pre;font-size:${fontSize}px`;
  const html = lines
    .map(
      (line) =>
        `<div style="${style}">${buildInlineHtml(sliceInlineContent(line), inlineContext)}</div>`,
    )
    .join('');

  return readMountedHtml(html, pageSetup.font, (root) =>
    Array.from(root.children, (line) => line.getBoundingClientRect().width / PIXELS_PER_POINT),
  );
}
