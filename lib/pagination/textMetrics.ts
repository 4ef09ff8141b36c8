import type { PageSetup } from '@/lib/page/pageSetup';
import type { RichTextAssets } from '@/lib/richText/assets';

import type { TextBlock } from './blocks';
import type { Rectangle } from './pageGeometry';
import type { TextFormat } from './textFormat';

/** Everything besides the block itself that decides how it is drawn. */
export interface RenderContext {
  pageSetup: PageSetup;
  assets: RichTextAssets;
}

/** The area that a floated image takes from the text, its gap included. */
export interface FloatArea extends Rectangle {
  side: 'left' | 'right';
}

/**
 * `from` and `to` are offsets in the block as ProseMirror counts them: one per UTF-16 code unit
 * or atom. The rectangle is the space available to the line, not the extent of its text.
 */
export interface LineMetrics extends Rectangle {
  from: number;
  to: number;
}

/** The text after a final tab whose right stop is at or past the end of the line. */
export interface Gutter {
  tabOffset: number;
  /** The distance by which the stop lies past the end of the line. */
  overhang: number;
}

/** Positions are relative to the container's left edge and to the top of the block's text. */
export interface TextMetrics {
  format: TextFormat;
  lines: LineMetrics[];
  floats: (FloatArea & { offset: number })[];
  tabWidthsByOffset: Record<number, number>;
  gutter: Gutter | null;
  /** False beside a float, where a hanging list label would cover the image. */
  isLabelHanging: boolean;
}

export interface TextMeasurer {
  /** Measures the uncached `blocks` in one browser layout, as if no float reached them. */
  prepareBlocks(blocks: TextBlock[]): void;
  /** `floats` are those of earlier blocks that reach this one. */
  measureBlock(block: TextBlock, floats: FloatArea[]): TextMetrics;
}
