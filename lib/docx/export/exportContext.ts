import type { PageSetup } from '@/lib/page/pageSetup';
import type { RenderedEquation, RichTextAssets } from '@/lib/richText/assets';
import type { RichTextNode } from '@/lib/richText/types';

import type { ComponentCache } from './componentCache';
import type { ListRegistry } from './listRegistry';

export interface ExportContext {
  pageSetup: PageSetup;
  /** The height between the page's margins. */
  textHeightPt: number;
  assets: RichTextAssets;
  /** Returns a PNG file of an equation that Office math cannot express. */
  rasterizeEquation: (rendering: RenderedEquation) => Uint8Array;
  listRegistry: ListRegistry;
  componentCache: ComponentCache;
  /** See `findColumnStartIndexes`. */
  columnStartNodes: Set<RichTextNode>;
}

/** The column or table cell that holds a block, and the lists around the block. */
export interface BlockContainer {
  widthPt: number;
  listIndentPt: number;
  listDepth: number;
  /** Word keeps a table row with the next one through the row's paragraphs. */
  keepWithNext: boolean;
  /** In a list item taller than a page, keep-with-next would only leave part of a page empty. */
  exceedsPage: boolean;
}

export function createContainer(widthPt: number, keepWithNext = false): BlockContainer {
  return { widthPt, listIndentPt: 0, listDepth: 0, keepWithNext, exceedsPage: false };
}
