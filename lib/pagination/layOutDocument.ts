import type { PrintableDocument } from '@/lib/page/printableDocument';

import { listTextBlocks, splitSections, type BlockCache, type BlockSection } from './blocks';
import { buildFlow, type FlowCache } from './buildFlow';
import { calculatePageGeometry, type PageGeometry } from './pageGeometry';
import { paginateSections, type Fragment } from './paginateSections';
import type { TextMeasurer } from './textMetrics';

export interface DocumentLayout {
  geometry: PageGeometry;
  sections: BlockSection[];
  /** The fragments of each page. An empty document has one page. */
  pages: Fragment[][];
}

/** Carries work over to the next layout with the same measurer. No node may occur twice in the body. */
export interface LayoutCache {
  blocks: BlockCache;
  flows: FlowCache;
}

export function layOutDocument(
  printable: PrintableDocument,
  measurer: TextMeasurer,
  cache?: LayoutCache,
): DocumentLayout {
  const geometry = calculatePageGeometry(printable.pageSetup, printable.footer);
  const sections = splitSections(printable, cache?.blocks);
  const newBlocks = sections.flatMap(({ blocks }) =>
    blocks.filter((block) => !cache?.flows.has(block)),
  );
  measurer.prepareBlocks(listTextBlocks(newBlocks));
  const flows = sections.map((section) => ({
    ...section,
    ...buildFlow(section.blocks, measurer, cache?.flows),
  }));

  const pages: Fragment[][] = [[]];
  for (const fragment of paginateSections(flows, geometry.content.height, printable)) {
    (pages[fragment.pageIndex] ??= []).push(fragment);
  }
  return { geometry, sections, pages };
}
