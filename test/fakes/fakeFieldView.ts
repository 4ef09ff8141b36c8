import { Selection, TextSelection, type EditorState } from 'prosemirror-state';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { insertText } from '@/lib/editor/commands/contentCommands';
import type { FieldView, FieldViewOptions } from '@/lib/editor/editorHost';

/** A field view without a DOM. Typing in it dispatches real transactions. */
export class FakeFieldView implements FieldView {
  readonly store: StoreApi<{ state: EditorState }>;
  isFocused = false;

  constructor(readonly options: FieldViewOptions) {
    this.store = createStore(() => ({ state: options.state }));
  }

  get state() {
    return this.store.getState().state;
  }

  /** Types at the selection. */
  typeText(text: string) {
    this.focus();
    insertText(text)(this.state, this.options.dispatch);
  }

  /** Selects everything and types over it. */
  replaceText(text: string) {
    const { doc, tr } = this.state;
    const selection = TextSelection.between(Selection.atStart(doc).$from, Selection.atEnd(doc).$to);
    this.options.dispatch(tr.setSelection(selection));
    this.typeText(text);
  }

  updateState(state: EditorState) {
    this.store.setState({ state });
  }

  focus() {
    this.isFocused = true;
    this.options.onFocus();
  }

  blur() {
    this.isFocused = false;
  }

  async flushInput() {}

  destroy() {}
}
