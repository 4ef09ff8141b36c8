import { TextSelection } from 'prosemirror-state';
import type { EditorView } from 'prosemirror-view';

import { PageView } from '@/components/dom/document/pageView';
import type { ScreenPoint } from '@/dev/browser/touchGestures';
import type { DocumentEvent } from '@/lib/document/editing/documentBridge';
import { DocumentHost } from '@/lib/document/editing/documentHost';
import type { DocumentSession } from '@/lib/document/editing/documentSession';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { RichTextAssets } from '@/lib/richText/assets';

import { createDocumentSession } from './createDocumentSession';
import { applyRandomEdits } from './randomEdits';
import { findMisplacedWords, findWordRange, waitForFrame } from './wordPositions';

const CARET_CONTEXT_LENGTH = 24;

function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

/** Both ends of the page editor in one page, with what tests need to drive and inspect it. */
export class PageEditorHarness {
  session!: DocumentSession;
  private host!: DocumentHost<PageView>;
  /** The native side's copy. */
  private printable!: PrintableDocument;
  private assets!: RichTextAssets;

  constructor(private readonly viewport: HTMLElement) {}

  get editorView(): EditorView {
    const view = this.host.getView();
    if (!view) throw new Error('No document is open');
    return view.editorView;
  }

  open(printable: PrintableDocument, assets: RichTextAssets): Promise<void> {
    this.printable = printable;
    this.assets = assets;
    this.session = createDocumentSession(printable, assets);
    this.session.editor.setConnection({
      runCommands: (commandsJson) =>
        JSON.parse(commandsJson).forEach(this.host.runCommand, this.host),
      showKeyboard: () => undefined,
    });
    const emitEvent = (event: DocumentEvent): void =>
      queueMicrotask(() => this.session.handleEvent(copyAsJson(event)));
    this.host?.destroy();
    this.host = new DocumentHost(
      emitEvent,
      (options) => new PageView(this.viewport, options, emitEvent),
    );
    this.session.handleEvent({ type: 'ready' });
    return this.waitUntilSettled();
  }

  /** Resolves when everything has loaded and the pages have stopped scrolling and zooming. */
  async waitUntilSettled(): Promise<void> {
    const readPosition = (): string =>
      JSON.stringify(
        this.viewport.querySelector('.page-text[aria-busy=false]')?.getBoundingClientRect(),
      );
    for (let isSettled = false; !isSettled;) {
      const position = readPosition();
      await waitForFrame();
      await waitForFrame();
      isSettled = position !== undefined && position === readPosition();
    }
  }

  async readSavedDocument(): Promise<PrintableDocument> {
    await this.session.editor.flushEdits();
    return copyAsJson(this.printable);
  }

  getPageCount(): number {
    return this.session.stateStore.getState().view.pageCount;
  }

  /** Returns the text around the selection, with `|` for a caret and `[...]` for a range. */
  describeSelection(): string {
    const { doc, selection } = this.editorView.state;
    const { from, to, empty } = selection;
    const readText = (start: number, end: number): string =>
      doc.textBetween(Math.max(0, start), Math.min(doc.content.size, end), '\n');
    return (
      readText(from - CARET_CONTEXT_LENGTH, from) +
      (empty ? '|' : `[${readText(from, to)}]`) +
      readText(to, to + CARET_CONTEXT_LENGTH)
    );
  }

  /** Lists the first word of each shown part of a paragraph that continues from another column. */
  listContinuationWords(): string[] {
    return Array.from(
      this.viewport.querySelectorAll('.page-continuation'),
      ({ textContent }) => /\w+/.exec(textContent)?.[0] ?? '',
    );
  }

  /** Scrolls `word` to the middle of the screen and returns its centre. Its page must be shown. */
  async revealWord(word: string): Promise<ScreenPoint> {
    const readCenter = (): ScreenPoint => {
      const { x, y, width, height } = findWordRange(
        this.editorView.dom,
        word,
      ).getBoundingClientRect();
      return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
    };
    await this.waitUntilSettled();
    const { x, y } = readCenter();
    this.viewport.scrollBy(x - this.viewport.clientWidth / 2, y - this.viewport.clientHeight / 2);
    await this.waitUntilSettled();
    return readCenter();
  }

  placeCaretBefore(word: string): Promise<void> {
    const { editorView } = this;
    const { startContainer, startOffset } = findWordRange(editorView.dom, word);
    const selection = TextSelection.create(
      editorView.state.doc,
      editorView.posAtDOM(startContainer, startOffset),
    );
    editorView.dispatch(editorView.state.tr.setSelection(selection));
    this.host.getView()?.focus();
    return this.waitUntilSettled();
  }

  /** Returns how far the browser's own caret is from the start of `word`, in screen pixels. */
  measureCaretDistance(word: string): number {
    const caret = getSelection()?.getRangeAt(0).getClientRects()[0];
    const { x, y } = findWordRange(this.editorView.dom, word).getBoundingClientRect();
    return caret ? Math.hypot(caret.x - x, caret.y - y) : Infinity;
  }

  applyRandomEdits(seed: number, editCount: number): Promise<void> {
    return applyRandomEdits(this.host, this.editorView, seed, editCount);
  }

  /** Compares the editor's pages with a fresh export of the saved document. */
  async findMisplacedWords(): Promise<string[]> {
    const printable = await this.readSavedDocument();
    await this.waitUntilSettled();
    return findMisplacedWords(this.viewport, this.editorView.dom, printable, this.assets);
  }
}
