import type { EditorState } from 'prosemirror-state';

import type { DocumentEvent, PageSettings } from '@/lib/document/editing/documentBridge';
import type { DocumentView } from '@/lib/document/editing/documentHost';
import { getSelectedImage } from '@/lib/editor/commands/contentCommands';
import type { FieldViewOptions } from '@/lib/editor/editorHost';
import { calculateColumnWidthPt } from '@/lib/page/pageSetup';

import { FakeFieldView } from './fakeFieldView';

/** A page view without a DOM. It has one page, on which a point measures one pixel. */
export class FakePageView extends FakeFieldView implements DocumentView {
  private textWidthPt = 0;

  constructor(
    options: FieldViewOptions,
    private readonly emitEvent: (event: DocumentEvent) => void,
  ) {
    super(options);
  }

  setSettings({ pageSetup, columnCount }: PageSettings) {
    this.textWidthPt = calculateColumnWidthPt(pageSetup, columnCount);
    this.updateState(this.state);
  }

  stopTyping() {
    this.blur();
  }

  override updateState(state: EditorState) {
    super.updateState(state);
    const { textWidthPt, isFocused } = this;
    const attrs = getSelectedImage(state)?.attrs;
    const imageFrame = attrs
      ? { left: 0, top: 0, width: attrs.widthPt, height: attrs.heightPt, widthPt: attrs.widthPt }
      : null;
    this.emitEvent({
      type: 'viewChanged',
      view: { pageIndex: 0, pageCount: 1, isTyping: isFocused, textWidthPt, imageFrame },
    });
  }
}
