import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { RichTextAssets } from '@/lib/richText/assets';
import type { InlineNode } from '@/lib/richText/types';

import type { RenderContext } from './textMetrics';

export type PreviewCommand =
  | { type: 'measureWidths'; lines: InlineNode[][]; context: RenderContext }
  | { type: 'showDocument'; layoutId: number; printable: PrintableDocument; assets: RichTextAssets }
  /** Fails unless the pages on screen are those of `layoutId`. */
  | { type: 'createPrintHtml'; layoutId: number };

export interface PreviewResults {
  measureWidths: number[];
  showDocument: { pageCount: number; columnStartIndexes: number[] };
  createPrintHtml: string;
}

export type PreviewResult = PreviewResults[PreviewCommand['type']];

export type PreviewEvent =
  /** The page has started or restarted, and holds no document. */
  | { type: 'ready' }
  | { type: 'commandSucceeded'; result: PreviewResult }
  | { type: 'commandFailed'; message: string }
  | { type: 'pageChanged'; pageIndex: number };

/** The function props of the preview's DOM component, which runs one command at a time. */
export interface PreviewBridge {
  /** Resolves when there is a command to run. */
  takeCommand: () => Promise<PreviewCommand>;
  onEvent: (event: PreviewEvent) => Promise<void>;
}
