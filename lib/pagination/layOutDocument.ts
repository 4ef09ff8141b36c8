import type { PrintableDocument } from '@/lib/page/printableDocument';

import { listTextBlocks, splitSections, type BlockSection } from './blocks';
import { buildFlow } from './buildFlow';
import { calculatePageGeometry, type PageGeometry } from './pageGeometry';
import { paginateSections, type Fragment } from './paginateSections';
import type { TextMeasurer } from './textMetrics';

export interface DocumentLayout {
  geometry: PageGeometry;
  sections: BlockSection[];
  /** The fragments of each page. An empty document has one page. */
  pages: Fragment[][];
}

export function layOutDocument(
  printable: PrintableDocument,
  measurer: TextMeasurer,
): DocumentLayout {
  const geometry = calculatePageGeometry(printable.pageSetup, printable.footer);
  const sections = splitSections(printable);
  measurer.prepareBlocks(sections.flatMap(({ blocks }) => listTextBlocks(blocks)));
  const flows = sections.map((section) => ({ ...section, ...buildFlow(section.blocks, measurer) }));

  const pages: Fragment[][] = [[]];
  for (const fragment of paginateSections(flows, geometry.content.height)) {
    (pages[fragment.pageIndex] ??= []).push(fragment);
  }
  return { geometry, sections, pages };
}
