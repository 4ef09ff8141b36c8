import type { EditorState } from 'prosemirror-state';
import { EditorView, type EditorProps } from 'prosemirror-view';

import { createTextSlice, deleteAtomBackward } from '@/lib/editor/commands/contentCommands';
import { isOnEmptyLastLine } from '@/lib/editor/commands/enterCommands';
import type { FieldView, FieldViewOptions } from '@/lib/editor/editorHost';
import { getFieldKind } from '@/lib/editor/fieldKind';
import { sanitizeSlice } from '@/lib/editor/sanitizeSlice';
import { getPlainText } from '@/lib/richText/traversal';

import { richTextParser } from './domParsing';
import { MARK_VIEWS, richTextSerializer, STATIC_NODE_VIEWS } from './domRendering';
import { createEmbeddedNodeViews } from './embeddedNodeViews';
import { decorateOwnLineImages } from './imageDecorations';
import { decorateListLabels } from './listDecorations';

/** ProseMirror defers reading some DOM changes by 20 ms, such as those that end a composition. */
const DOM_READ_DELAY_MS = 30;
/** The space kept around the caret when it is scrolled into view. */
const CARET_MARGIN_PX = 32;

export interface FieldDescription {
  label: string;
  placeholder: string;
  lastLineHint?: string;
  isInvalid: boolean;
}

/** Resolves when ProseMirror has dispatched every DOM change that it has seen. */
export function waitForDomRead(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DOM_READ_DELAY_MS));
}

export const CLIPBOARD_PROPS: EditorProps = {
  clipboardSerializer: richTextSerializer,
  clipboardTextSerializer: ({ content }) =>
    content.content.map((node) => getPlainText(node.toJSON())).join('\n'),
  clipboardTextParser: createTextSlice,
  transformPasted: (slice, view) => sanitizeSlice(slice, getFieldKind(view.state)),
};

/**
 * Android's keyboards send no usable key event for Backspace, and Chromium closes the keyboard when
 * it deletes an uneditable element itself.
 */
function handleBeforeInput(view: EditorView, event: InputEvent): boolean {
  const isHandled =
    event.inputType === 'deleteContentBackward' &&
    event.cancelable &&
    deleteAtomBackward(view.state, view.dispatch);
  if (isHandled) event.preventDefault();
  return isHandled;
}

function getAttributes(
  state: EditorState,
  { label, placeholder, lastLineHint, isInvalid }: FieldDescription,
): Record<string, string> {
  const isLine = getFieldKind(state) === 'line';
  const isEmpty = state.doc.childCount === 1 && state.doc.child(0).childCount === 0;
  return {
    class: 'rich-text',
    role: 'textbox',
    'aria-label': label,
    'aria-placeholder': placeholder,
    'aria-multiline': String(!isLine),
    'aria-invalid': String(isInvalid),
    'data-empty': String(isEmpty),
    ...(isLine && { enterkeyhint: 'next' }),
    ...(lastLineHint && !isEmpty && isOnEmptyLastLine(state) && { 'data-hint': lastLineHint }),
  };
}

/** A field's ProseMirror view. It outlives its container, so moving a field keeps its history. */
export class DomFieldView implements FieldView {
  readonly editorView: EditorView;
  private isFocusPending = false;

  constructor(options: FieldViewOptions) {
    this.editorView = new EditorView(null, {
      ...CLIPBOARD_PROPS,
      state: options.state,
      dispatchTransaction: options.dispatch,
      domParser: richTextParser,
      nodeViews: { ...STATIC_NODE_VIEWS, ...createEmbeddedNodeViews(options) },
      markViews: MARK_VIEWS,
      decorations: (state) =>
        decorateListLabels(state).add(state.doc, decorateOwnLineImages(state)),
      scrollMargin: CARET_MARGIN_PX,
      scrollThreshold: CARET_MARGIN_PX,
      handleDOMEvents: { focus: () => options.onFocus(), beforeinput: handleBeforeInput },
    });
  }

  get state(): EditorState {
    return this.editorView.state;
  }

  attach(container: HTMLElement, description: FieldDescription): void {
    this.editorView.setProps({ attributes: (state) => getAttributes(state, description) });
    if (this.editorView.dom.parentElement !== container)
      container.replaceChildren(this.editorView.dom);
    if (this.isFocusPending) this.focus();
  }

  updateState(state: EditorState): void {
    this.editorView.updateState(state);
  }

  focus(): void {
    this.isFocusPending = !this.editorView.dom.isConnected;
    if (this.isFocusPending) return;
    this.editorView.focus();
    this.revealSelection();
  }

  revealSelection(): void {
    this.editorView.dispatch(this.state.tr.scrollIntoView());
  }

  blur(): void {
    this.isFocusPending = false;
    this.editorView.dom.blur();
  }

  flushInput(): Promise<void> {
    return waitForDomRead();
  }

  destroy(): void {
    this.editorView.destroy();
  }
}
