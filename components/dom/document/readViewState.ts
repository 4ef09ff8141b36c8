import type { ImageFrame, PageViewState } from '@/lib/document/editing/documentBridge';
import { findLineAt } from '@/lib/document/layout/lineNavigation';
import { listLines } from '@/lib/document/layout/locatedBlocks';
import { getSelectedImage } from '@/lib/editor/commands/contentCommands';
import { PIXELS_PER_POINT } from '@/lib/page/pageSetup';

import { findSelectedElement, type ShownPages } from './caretGeometry';

function readImageFrame(pages: ShownPages): ImageFrame | null {
  const element = getSelectedImage(pages.editorView.state) && findSelectedElement(pages);
  if (!element) return null;
  const { left, top, width, height } = element.getBoundingClientRect();
  const origin = pages.viewport.element.getBoundingClientRect();
  const widthPt = width / pages.viewport.getScale() / PIXELS_PER_POINT;
  return { left: left - origin.left, top: top - origin.top, width, height, widthPt };
}

/** Reads what the native bars and resize handles need to know about the pages. */
export function readViewState(pages: ShownPages, isScrolling: boolean): PageViewState {
  const { editorView, viewport, scene } = pages;
  const { head } = editorView.state.selection;
  const isTyping = editorView.hasFocus();
  const text = scene.texts.findLast(({ position }) => position < head);
  const { width, firstLineIndent } = text?.metrics.format ?? {
    ...scene.layout.geometry.content,
    firstLineIndent: 0,
  };
  const caretPageIndex =
    isTyping && text ? findLineAt(listLines([text]), head)?.fragment.pageIndex : undefined;

  return {
    pageIndex:
      viewport.listVisiblePageIndexes().find((index) => index === caretPageIndex) ??
      viewport.getCurrentPageIndex(),
    pageCount: scene.layout.pages.length,
    isTyping,
    textWidthPt: Math.floor((width - Math.max(0, firstLineIndent)) / PIXELS_PER_POINT),
    imageFrame: isScrolling ? null : readImageFrame(pages),
  };
}
