import type { ParagraphChild } from 'docx';

import type { PageSetup } from '@/lib/page/pageSetup';
import type { RenderedEquation, RichTextAssets } from '@/lib/richText/assets';

import type { ListRegistry } from './listRegistry';

export interface ExportContext {
  pageSetup: PageSetup;
  assets: RichTextAssets;
  /** Returns a PNG file of an equation that Office math cannot express. */
  rasterizeEquation: (rendering: RenderedEquation) => Uint8Array;
  listRegistry: ListRegistry;
  /** An equation that recurs is converted once. */
  convertedEquations: Map<string, ParagraphChild>;
}

/** The column or table cell that holds a block, and the lists around the block. */
export interface BlockContainer {
  widthPt: number;
  listIndentPt: number;
  listDepth: number;
  /** Word keeps a table row with the next one through the row's paragraphs. */
  keepWithNext: boolean;
}

export function createContainer(widthPt: number, keepWithNext = false): BlockContainer {
  return { widthPt, listIndentPt: 0, listDepth: 0, keepWithNext };
}
