import type { EditorState } from 'prosemirror-state';
import { DecorationSet, EditorView } from 'prosemirror-view';

import { CLIPBOARD_PROPS, waitForDomRead } from '@/components/dom/editor/domFieldView';
import { richTextParser } from '@/components/dom/editor/domParsing';
import { yieldToEventLoop } from '@/lib/common/scheduling';
import type {
  DocumentEvent,
  PageSettings,
  PageViewState,
} from '@/lib/document/editing/documentBridge';
import type { DocumentView } from '@/lib/document/editing/documentHost';
import { skipRepeats } from '@/lib/document/editing/skipRepeats';
import { applyContinuationMarks } from '@/lib/document/layout/continuationMarks';
import { PageAssets } from '@/lib/document/layout/pageAssets';
import { ProgressiveLayout } from '@/lib/document/layout/progressiveLayout';
import { getSelectedImage } from '@/lib/editor/commands/contentCommands';
import type { FieldViewOptions } from '@/lib/editor/editorHost';
import { i18n } from '@/lib/i18n';
import { getFontStack } from '@/lib/pagination/fonts';

import {
  moveCaretIntoContinuation,
  revealSelection,
  zoomToCaret,
  type ShownPages,
} from './caretGeometry';
import { decorateScene } from './pageDecorations';
import { handleBeforeInput, handlePageKey } from './pageKeys';
import { createLayer, listFloatItems, listSheetItems, type LayerItem } from './pageLayers';
import { loadFontFaces, PageLayoutEngine } from './pageLayoutEngine';
import { PAGE_MARK_VIEWS, PAGE_NODE_VIEWS } from './pageNodeViews';
import { attachPageTaps } from './pageTaps';
import { PageViewport } from './pageViewport';
import { readViewState } from './readViewState';

const SCROLL_END_DELAY_MS = 120;

async function waitForPaint(): Promise<void> {
  await new Promise(requestAnimationFrame);
  await yieldToEventLoop();
}

/** One ProseMirror view of the whole document, drawn as its printed pages. */
export class PageView implements DocumentView {
  readonly editorView: EditorView;
  private readonly lifetime = new AbortController();
  private readonly progressiveLayout = new ProgressiveLayout();
  private readonly viewport: PageViewport;
  private readonly assets: PageAssets;
  private readonly showSheets: (items: LayerItem[]) => void;
  private readonly showFloats: (items: LayerItem[]) => void;
  private settings: PageSettings | null = null;
  /** Both are `null` until the fonts have loaded. */
  private engine: PageLayoutEngine | null = null;
  private pages: ShownPages | null = null;
  private decorations = DecorationSet.empty;
  private visiblePageIndexes = [0];
  private scrollEndTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly emitViewState = skipRepeats((view: PageViewState) =>
    this.emitEvent({ type: 'viewChanged', view }),
  );

  constructor(
    viewportElement: HTMLElement,
    options: FieldViewOptions,
    private readonly emitEvent: (event: DocumentEvent) => void,
  ) {
    const { signal } = this.lifetime;
    this.viewport = new PageViewport(viewportElement, signal);
    this.assets = new PageAssets(options.assets, () => {
      this.engine?.refreshAssets();
      this.drawState(this.state);
    });
    this.assets.requestEquations(options.state.doc);
    const { canvas } = this.viewport;
    this.showSheets = createLayer(canvas, 'page-preview');
    this.editorView = this.createEditorView(options);
    this.showFloats = createLayer(canvas);

    attachPageTaps(canvas, {
      getPages: () => this.pages,
      onNodeTap: options.onNodeTap,
      onZoomEnd: () => this.revealSelection(),
      signal,
    });
    viewportElement.addEventListener('scroll', () => this.handleScroll(), {
      passive: true,
      signal,
    });
    document.addEventListener('selectionchange', () => moveCaretIntoContinuation(this.editorView), {
      signal,
    });
    const resizeObserver = new ResizeObserver(() => this.handleResize());
    resizeObserver.observe(viewportElement);
    signal.addEventListener('abort', () => resizeObserver.disconnect());
  }

  get state(): EditorState {
    return this.editorView.state;
  }

  setSettings(settings: PageSettings): void {
    this.settings = settings;
    this.layOutPages(settings).catch(() => this.emitEvent({ type: 'layoutFailed' }));
  }

  updateState(state: EditorState): void {
    const isEdit = state.doc !== this.state.doc;
    this.drawState(state);
    if (isEdit) this.revealSelection();
  }

  focus(): void {
    const wasTyping = this.editorView.hasFocus();
    this.editorView.focus();
    this.revealSelection();
    if (this.pages && !wasTyping) zoomToCaret(this.pages, () => this.revealSelection());
  }

  stopTyping(): void {
    this.blur();
    this.viewport.zoomToPageWidth();
  }

  blur(): void {
    this.editorView.dom.blur();
  }

  flushInput(): Promise<void> {
    return waitForDomRead();
  }

  destroy(): void {
    this.settings = this.engine = this.pages = null;
    this.lifetime.abort();
    this.editorView.destroy();
  }

  private createEditorView({ state, dispatch, onFocus }: FieldViewOptions): EditorView {
    const editorView = new EditorView(this.viewport.canvas, {
      ...CLIPBOARD_PROPS,
      state,
      dispatchTransaction: dispatch,
      domParser: richTextParser,
      nodeViews: PAGE_NODE_VIEWS,
      markViews: PAGE_MARK_VIEWS,
      decorations: () => this.decorations,
      attributes: () => ({
        class: 'page-text',
        role: 'textbox',
        tabindex: '0',
        'aria-label': i18n.t('documents:bodyLabel'),
        'aria-multiline': 'true',
        'aria-busy': String(!this.progressiveLayout.isComplete || this.assets.isLoading),
      }),
      handleScrollToSelection: () => true,
      handleKeyDown: (_view, event) => {
        const isHandled = this.pages !== null && handlePageKey(this.pages, event);
        if (isHandled) this.revealSelection();
        return isHandled;
      },
      handleDOMEvents: {
        beforeinput: handleBeforeInput,
        compositionend: () => void this.flushInput().then(() => this.drawState(this.state)),
        blur: () => this.reportViewState(),
        focus: () => {
          onFocus();
          this.reportViewState();
        },
      },
    });
    // Also turns off ProseMirror's own scroll anchoring, which would follow a block to another column.
    editorView.dom.style.overflowAnchor = 'none';
    return editorView;
  }

  private async layOutPages(settings: PageSettings): Promise<void> {
    await loadFontFaces(settings.pageSetup.font);
    if (this.settings !== settings) return;
    this.viewport.canvas.style.fontFamily = getFontStack(settings.pageSetup.font);
    this.engine = new PageLayoutEngine(settings, this.assets);
    this.drawState(this.state);
    this.revealSelection();
    while (!this.progressiveLayout.isComplete && this.settings === settings) {
      await waitForPaint();
      this.progressiveLayout.extendPart();
      this.drawState(this.state);
    }
  }

  private drawState(state: EditorState): void {
    const { editorView, viewport, engine } = this;
    if (editorView.isDestroyed) return;
    if (!engine) return editorView.updateState(state);

    const scene = engine.createScene(
      this.progressiveLayout.getLeadingPart(state),
      state.selection,
      this.visiblePageIndexes,
    );
    const previousSelection = state.doc === this.state.doc ? null : this.state.selection;
    const markedState = applyContinuationMarks(
      state,
      scene.texts,
      editorView.composing ? { previousSelection } : null,
    );
    this.pages = { editorView, viewport, scene };
    this.decorations = decorateScene(scene, markedState.doc);
    viewport.fitLayout(scene.layout);
    this.showSheets(listSheetItems(scene));
    this.showFloats(listFloatItems(scene, getSelectedImage(state) && state.selection.from));
    editorView.updateState(markedState);
    this.reportViewState();
  }

  private revealSelection(): void {
    if (this.pages) revealSelection(this.pages);
  }

  private reportViewState(): void {
    if (this.pages)
      this.emitViewState(readViewState(this.pages, this.scrollEndTimer !== undefined));
  }

  private drawVisiblePages(): void {
    const pageIndexes = this.viewport.listVisiblePageIndexes();
    if (pageIndexes.join() === this.visiblePageIndexes.join()) return this.reportViewState();
    this.visiblePageIndexes = pageIndexes;
    this.drawState(this.state);
  }

  private handleScroll(): void {
    clearTimeout(this.scrollEndTimer);
    this.scrollEndTimer = setTimeout(() => {
      this.scrollEndTimer = undefined;
      this.reportViewState();
    }, SCROLL_END_DELAY_MS);
    this.drawVisiblePages();
  }

  /** The keyboard shrinks the WebView when it opens. */
  private handleResize(): void {
    if (this.editorView.hasFocus()) this.revealSelection();
    this.drawVisiblePages();
  }
}
