import type { GenerateId } from '@/lib/common/ids';
import type { XmlElement } from '@/lib/office/xml';
import type { InlineNode, TableAttrs, TextBlockNode, TopLevelNode } from '@/lib/richText/types';

import type { FontUsage } from './fontUsage';
import type { ImportedPicture, ImportLoss, LossKind } from './importedDocx';
import type { ItemLabel, ListCounter } from './listCounter';
import type { StyleSheet } from './styleSheet';

export interface ListEntry {
  label: Exclude<ItemLabel, { kind: 'text' }>;
  level: number;
  isLabelBold: boolean;
  /** Where the item's text starts, from the edge of the column or cell. */
  textIndentPt: number;
  /** The distance from the label to the text. */
  hangingIndentPt: number;
}

/** A block as Word has it: outside any list, with indents measured from the column or cell. */
export interface FlatBlock<Node extends TopLevelNode = TopLevelNode> {
  node: Node;
  indentPt: number;
  /** Set on the first paragraph of a list item. */
  listEntry?: ListEntry;
  /** The number of lists around the block, when its style states it. */
  listDepth?: number;
  /** Set on the rest of a paragraph that the exporter split at a display equation. */
  isContinuation?: boolean;
}

/** What mammoth drops. `paragraph` and `table` markers describe the element that follows them. */
export type Marker =
  | { kind: 'inline'; node: InlineNode }
  | { kind: 'block'; block: FlatBlock }
  | { kind: 'paragraph'; block: FlatBlock<TextBlockNode> }
  | { kind: 'table'; attrs: TableAttrs; indentPt: number; hasFill: boolean };

export interface ImagePart {
  partPath: string;
  mimeType: string;
}

export interface NoteReference {
  kind: 'footnote' | 'endnote';
  id: string | undefined;
  label: string;
}

/** The state of one import. */
export interface ImportContext {
  generateId: GenerateId;
  styleSheet: StyleSheet;
  listCounter: ListCounter;
  fontUsage: FontUsage;
  losses: ImportLoss[];
  /** Keyed by part path and crop, so that a repeated picture is stored once. */
  pictures: Map<string, ImagePart & Omit<ImportedPicture, 'bytes'>>;
  noteReferences: NoteReference[];
  /** The `w:sectPr` elements, in document order. */
  sections: XmlElement[];
}

/** The state of reading one part: the body, a header, a footer or the notes. */
export interface PartContext extends ImportContext {
  partKind: 'body' | 'pageMargin' | 'notes';
  /** The part's images that a phone can decode, by relationship id. */
  imageParts: Map<string | undefined, ImagePart>;
  /** Whether a fill may lie behind the text being read, which makes white text visible. */
  hasBackground: boolean;
  markers: Marker[];
  /** The fields that have begun and not ended, outermost first. */
  openFields: { instruction: string; isInResult: boolean }[];
}

export function addLoss(context: ImportContext, kind: LossKind, count = 1): void {
  context.losses.push({ kind, count });
}

/** Returns a bookmark that carries `marker` through mammoth. No text can imitate a bookmark. */
export function writeMarker(context: PartContext, marker: Marker): string {
  return `<w:bookmarkStart w:name="${context.markers.push(marker) - 1}"/>`;
}
