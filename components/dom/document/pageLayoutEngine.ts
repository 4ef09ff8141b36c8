import type { Node } from 'prosemirror-model';
import { Selection } from 'prosemirror-state';

import { registerPrintFonts } from '@/components/dom/fonts/printFonts';
import { createTextMeasurer } from '@/components/dom/pagination/textMeasurer';
import { PAGE_GAP } from '@/components/dom/preview/pageViewer';
import { createRange } from '@/lib/common/createRange';
import type { PageSettings } from '@/lib/document/editing/documentBridge';
import { createAtomRenderer, type RenderAtoms } from '@/lib/document/layout/atomRenderer';
import { createEditorLayout, type EditorLayout } from '@/lib/document/layout/editorLayout';
import { findPageIndex } from '@/lib/document/layout/lineNavigation';
import {
  locatePageBlocks,
  locateTexts,
  type LocatedBlock,
  type LocatedText,
} from '@/lib/document/layout/locatedBlocks';
import type { PageAssets } from '@/lib/document/layout/pageAssets';
import { PrintNodeConverter } from '@/lib/document/layout/printNodes';
import type { PrintFont } from '@/lib/page/pageSetup';
import { layOutDocument, type LayoutCache } from '@/lib/pagination/layOutDocument';
import type { TextMeasurer } from '@/lib/pagination/textMetrics';
import type { RichText } from '@/lib/richText/types';

/** The part of a layout that is drawn: the pages on screen and at the selection, and their neighbours. */
export interface PageScene {
  settings: PageSettings;
  layout: EditorLayout;
  pageIndexes: number[];
  blocks: LocatedBlock[];
  texts: LocatedText[];
  renderAtoms: RenderAtoms;
}

/** Loads every face of `font`, because the next keystroke may need any of them. */
export async function loadFontFaces(font: PrintFont): Promise<void> {
  const faces = registerPrintFonts().filter((face) => face.font === font);
  await Promise.all(faces.map(({ fontFace }) => fontFace.load()));
}

/**
 * Lays out the editor's document with the export's own measurer and paginator, so both break pages
 * alike. After an edit, only the changed blocks are measured again. The fonts must be loaded.
 */
export class PageLayoutEngine {
  private readonly converter: PrintNodeConverter;
  private readonly measurer: TextMeasurer;
  private readonly layoutCache: LayoutCache = { blocks: new WeakMap(), flows: new WeakMap() };
  private renderAtoms: RenderAtoms;
  private cachedLayout: { doc: Node; layout: EditorLayout } | null = null;

  constructor(
    private readonly settings: PageSettings,
    private readonly assets: PageAssets,
  ) {
    this.converter = new PrintNodeConverter(assets);
    this.measurer = createTextMeasurer({ pageSetup: settings.pageSetup, assets: assets.loaded });
    this.renderAtoms = createAtomRenderer(settings.pageSetup, assets);
  }

  /** Discards what was computed while equations or images were still loading. */
  refreshAssets(): void {
    this.converter.discardProvisionalNodes();
    this.renderAtoms = createAtomRenderer(this.settings.pageSetup, this.assets);
    this.cachedLayout = null;
  }

  createScene(doc: Node, selection: Selection, visiblePageIndexes: number[]): PageScene {
    const layout = this.getLayout(doc);
    const selectionPageIndexes = [...new Set([selection.$from, selection.$to])].map(($end) =>
      findPageIndex(layout, Selection.near($end).$from),
    );
    const requiredIndexes = [...visiblePageIndexes, ...selectionPageIndexes];
    const pageIndexes = createRange(layout.pages.length).filter((pageIndex) =>
      requiredIndexes.some((requiredIndex) => Math.abs(requiredIndex - pageIndex) <= 1),
    );
    const blocks = locatePageBlocks(layout, pageIndexes);
    const { settings, renderAtoms } = this;
    return { settings, layout, pageIndexes, blocks, texts: locateTexts(blocks), renderAtoms };
  }

  private getLayout(doc: Node): EditorLayout {
    if (this.cachedLayout?.doc !== doc) {
      const body = this.converter.convertNode(doc) as RichText;
      const layout = layOutDocument(
        { ...this.settings, title: '', body },
        this.measurer,
        this.layoutCache,
      );
      this.cachedLayout = { doc, layout: createEditorLayout(layout, doc, PAGE_GAP) };
    }
    return this.cachedLayout.layout;
  }
}
