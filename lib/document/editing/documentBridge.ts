/** The messages that the page editor adds to those of `lib/editor/bridge.ts`. */

import type { EditorCommand, EditorEvent } from '@/lib/editor/bridge';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { Rectangle } from '@/lib/pagination/pageGeometry';
import type {
  ColumnCount,
  ForcedBreakNode,
  HeadingAttrs,
  ImageWrap,
  SectionBreakNode,
} from '@/lib/richText/types';

export const BODY_FIELD_ID = 'body';

/** Everything besides the body that decides a document's layout. */
export type PageSettings = Pick<PrintableDocument, 'pageSetup' | 'columnCount' | 'footer'>;

export type BreakNode = ForcedBreakNode | SectionBreakNode;

/** `center` is an inline image alone in a centred paragraph. */
export type ImagePlacement = ImageWrap | 'center';

/** An edit at the selection. Each is one undo step, and leaves the keyboard as it is. */
export type DocumentEdit =
  | { name: 'undo' | 'redo' | 'deleteSelection' | 'addLineBesideBlock' | 'removeSectionBreak' }
  | { name: 'toggleHeading'; level: HeadingAttrs['level'] }
  | { name: 'insertBreak'; node: BreakNode }
  | { name: 'setColumnCount'; columnCount: ColumnCount }
  | { name: 'setImagePlacement'; placement: ImagePlacement; textWidthPt: number }
  | { name: 'changeSettings'; changes: Partial<PageSettings> };

export type DocumentCommand =
  | EditorCommand
  | { type: 'loadSettings'; settings: PageSettings }
  | { type: 'editDocument'; edit: DocumentEdit }
  | { type: 'startTyping' | 'stopTyping' };

/** What the toolbar shows about the selection, besides its `ToolbarState`. */
export interface SelectionContext {
  headingLevel: HeadingAttrs['level'] | null;
  allowsHeading: boolean;
  columnCount: ColumnCount;
  isFirstSection: boolean;
  imagePlacement: ImagePlacement | null;
  selectedBlockType: BreakNode['type'] | 'answerSpace' | null;
}

/** The selected image in the WebView's viewport, with its printed width. */
export interface ImageFrame extends Rectangle {
  widthPt: number;
}

export interface PageViewState {
  pageIndex: number;
  pageCount: number;
  isTyping: boolean;
  /** The width of the text at the selection, which limits an image there. */
  textWidthPt: number;
  /** `null` while the pages scroll, because native handles would lag behind them. */
  imageFrame: ImageFrame | null;
}

export type DocumentEvent =
  | EditorEvent
  | { type: 'settingsChanged'; settings: PageSettings }
  | { type: 'contextChanged'; context: SelectionContext }
  | { type: 'viewChanged'; view: PageViewState }
  | { type: 'layoutFailed' };
