import type { PageSetup } from '@/lib/page/pageSetup';
import type { InlineNode } from '@/lib/richText/types';

/** Resolves to the printed width of each of `lines`, unwrapped, in points. */
export type MeasureWidths = (lines: InlineNode[][], pageSetup: PageSetup) => Promise<number[]>;
