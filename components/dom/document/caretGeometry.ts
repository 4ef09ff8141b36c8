/** Caret positions from the layout model. The browser's own hit testing ignores moved blocks. */

import { NodeSelection, Selection, TextSelection } from 'prosemirror-state';
import type { EditorView } from 'prosemirror-view';

import type { ViewportPoint } from '@/components/dom/preview/zoomView';
import { isContinuationStart } from '@/lib/document/layout/continuationMarks';
import {
  findAdjacentLine,
  findLineAt,
  findNearestLine,
} from '@/lib/document/layout/lineNavigation';
import { listLines, type LocatedLine } from '@/lib/document/layout/locatedBlocks';
import { convertToPixels } from '@/lib/pagination/pageGeometry';

import type { PageScene } from './pageLayoutEngine';
import type { PageViewport } from './pageViewport';

/** The editor with the pages that it currently shows. */
export interface ShownPages {
  editorView: EditorView;
  viewport: PageViewport;
  scene: PageScene;
}

const OBJECT_REPLACEMENT_CHARACTER = '\ufffc';
const graphemeSegmenter = new Intl.Segmenter();

function readCaretArea(
  editorView: EditorView,
  position: number,
): ReturnType<EditorView['coordsAtPos']> {
  const isAtBlockEnd = !editorView.state.doc.resolve(position).nodeAfter;
  return editorView.coordsAtPos(position, isAtBlockEnd ? -1 : 1);
}

function findPositionOnLine(
  editorView: EditorView,
  { from, to, isLastLine }: LocatedLine,
  clientX: number,
): number {
  const text = editorView.state.doc.textBetween(from, to, '', OBJECT_REPLACEMENT_CHARACTER);
  const positions = Array.from(graphemeSegmenter.segment(text), ({ index }) => from + index);
  if (isLastLine) positions.push(to);
  const distances = positions.map((position) =>
    Math.abs(readCaretArea(editorView, position).left - clientX),
  );
  return positions[distances.lastIndexOf(Math.min(...distances))] ?? from;
}

export function moveCaretToPoint(
  { editorView, viewport, scene }: ShownPages,
  point: ViewportPoint,
): void {
  const line = findNearestLine(
    listLines(scene.texts),
    viewport.convertToCanvas(point),
    scene.layout,
  );
  if (!line) return;
  const { state } = editorView;
  const selection = TextSelection.create(
    state.doc,
    findPositionOnLine(editorView, line, point.clientX),
  );
  if (!selection.eq(state.selection)) editorView.dispatch(state.tr.setSelection(selection));
}

/** Moves the selection's head one line up (-1) or down (1), across columns and pages. */
export function moveCaretByLine(
  { editorView, viewport, scene }: ShownPages,
  direction: -1 | 1,
  extendsSelection: boolean,
): void {
  const { doc, selection, tr: transaction } = editorView.state;
  const { head } = Selection.findFrom(selection.$head, direction, true) ?? selection;
  const lines = listLines(scene.texts);
  const line = findLineAt(lines, head);
  if (!line) return;

  const { x } = viewport.convertToCanvas({
    clientX: readCaretArea(editorView, head).left,
    clientY: 0,
  });
  const target = head === selection.head ? findAdjacentLine(lines, line, x, direction) : null;
  const position = target
    ? findPositionOnLine(editorView, target.line, viewport.convertToClientX(target.x))
    : head;
  const $anchor = extendsSelection ? selection.$anchor : doc.resolve(position);
  editorView.dispatch(
    transaction.setSelection(TextSelection.between($anchor, doc.resolve(position))),
  );
}

/** At a continuation's start, ProseMirror leaves the browser's caret in the previous column. */
export function moveCaretIntoContinuation(editorView: EditorView): void {
  const { empty, $head } = editorView.state.selection;
  const domSelection = getSelection();
  if (!empty || !isContinuationStart($head) || !editorView.hasFocus() || editorView.composing)
    return;
  const previousEnd = editorView.domAtPos($head.pos, -1);
  if (
    domSelection?.focusNode !== previousEnd.node ||
    domSelection.focusOffset !== previousEnd.offset
  )
    return;
  const { node, offset } = editorView.domAtPos($head.pos, 1);
  if (domSelection.isCollapsed) domSelection.collapse(node, offset);
}

/** Returns the element that draws the selected image, equation, break or answer space. */
export function findSelectedElement({ editorView, viewport }: ShownPages): Element | null {
  const { selection } = editorView.state;
  if (!(selection instanceof NodeSelection)) return null;
  const element =
    viewport.canvas.querySelector('.page-selected-float') ?? editorView.nodeDOM(selection.from);
  return element instanceof Element ? (element.querySelector('.print-box') ?? element) : null;
}

export function revealSelection(pages: ShownPages): void {
  const { editorView, viewport, scene } = pages;
  const selectedElement = findSelectedElement(pages);
  if (selectedElement) return viewport.revealArea(selectedElement.getBoundingClientRect());

  const { head } = editorView.state.selection;
  const fragment = findLineAt(listLines(scene.texts), head)?.fragment;
  if (!fragment) return;
  const column = {
    left: scene.layout.geometry.content.left + fragment.left,
    width: fragment.width,
  };
  viewport.revealArea(readCaretArea(editorView, head), column);
}

/** Zooms in on the caret when its text is too small to read, and calls `onEnd` after the zoom. */
export function zoomToCaret({ editorView, viewport, scene }: ShownPages, onEnd: () => void): void {
  const { head } = editorView.state.selection;
  const line = findLineAt(listLines(scene.texts), head);
  if (!line) return;
  const { left: clientX, top: clientY } = readCaretArea(editorView, head);
  const fontSize = convertToPixels(scene.settings.pageSetup.fontSizePt);
  viewport.zoomToReadableSize(fontSize, line.fragment.width, { clientX, clientY }, onEnd);
}
