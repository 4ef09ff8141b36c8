/** The messages between the native side (`EditorSession`) and the WebView (`EditorHost`). */

import type { RichTextAssets } from '@/lib/richText/assets';
import type { EquationNode, ImageNode, RichText } from '@/lib/richText/types';

import type { EditorAction, ToolbarState } from './editorActions';

/** `line` holds one paragraph; `text` adds lists and tables; `document` adds headings and breaks. */
export type FieldKind = 'line' | 'text' | 'document';

export interface EditorField {
  id: string;
  kind: FieldKind;
  content: RichText;
}

export interface FieldSnapshot extends EditorField {
  /** Changes whenever the native side replaces the content. Steps apply to one revision only. */
  revision: number;
}

export interface FieldSelection {
  fieldId: string;
  /** The JSON form of a ProseMirror selection. */
  selection: unknown;
}

export interface FocusTarget {
  fieldId: string;
  caret: 'end' | 'firstParagraphEnd';
}

/** A node that the native side renders and edits. */
export type EmbeddedNode = EquationNode | ImageNode;

/** Commands without a `fieldId` apply at the selection of the field that last had focus. */
export type EditorCommand =
  | { type: 'setFields'; fieldIds: string[]; changedFields: FieldSnapshot[] }
  | { type: 'provideAssets'; assets: RichTextAssets }
  | ({ type: 'restoreSelection' } & FieldSelection)
  | ({ type: 'focusField' } & FocusTarget)
  | { type: 'blur' }
  | { type: 'runAction'; action: EditorAction; fieldId?: string }
  | { type: 'insertNode'; node: EmbeddedNode }
  | { type: 'insertText'; text: string }
  | { type: 'resizeImage'; widthPt: number }
  | { type: 'flush'; requestId: number };

export type EditorEvent =
  /** Sent each time the page loads, including after the system has killed the WebView. */
  | { type: 'ready' }
  | { type: 'edited'; fieldId: string; revision: number; steps: unknown[] }
  | ({ type: 'selectionChanged'; toolbar: ToolbarState } & FieldSelection)
  | { type: 'nodeTapped'; node: EmbeddedNode }
  | { type: 'assetsRequested'; nodes: EmbeddedNode[] }
  | { type: 'flushed'; requestId: number };

/** The imperative handle of an editor's DOM component. It has no methods until the page loads. */
export interface EditorViewHandle {
  /** Takes a JSON array of commands. */
  runCommands?: (commandsJson: string) => void;
  /** The WebView's own method, which Expo exposes on the same ref. */
  requestFocus?: () => void;
}
