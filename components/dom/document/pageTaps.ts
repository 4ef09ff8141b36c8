import { NodeSelection } from 'prosemirror-state';

import { moveCaretToPoint, zoomToCaret, type ShownPages } from './caretGeometry';

export interface PageTapOptions {
  getPages(): ShownPages | null;
  /** Opens the editor of the equation or figure at `position`. */
  onNodeTap(position: number): void;
  onZoomEnd(): void;
  signal: AbortSignal;
}

function findTappedNodeElement({ target }: MouseEvent): HTMLElement | null {
  return target instanceof Element ? target.closest('[role=button]') : null;
}

function isOnText(event: MouseEvent): boolean {
  const isInBlock =
    event.target instanceof Element && event.target.closest('.print-block') !== null;
  return isInBlock && !findTappedNodeElement(event);
}

/** Resolves taps on `canvas`. Double taps, drags and long presses on text stay the platform's. */
export function attachPageTaps(
  canvas: HTMLElement,
  { getPages, onNodeTap, onZoomEnd, signal }: PageTapOptions,
): void {
  let hasPinchedWhileTyping = false;
  let isPressOnText = false;

  /** An equation opens at once. A figure opens on its second tap, since the first shows handles. */
  function tapNode({ editorView }: ShownPages, element: HTMLElement): void {
    const { state } = editorView;
    const position = Number(element.dataset.position ?? editorView.posAtDOM(element, 0));
    const selection = NodeSelection.create(state.doc, position);
    const typeName = selection.node.type.name;
    if (typeName === 'equation' || (typeName === 'figure' && selection.eq(state.selection)))
      return onNodeTap(position);
    editorView.dom.blur();
    editorView.dispatch(
      editorView.state.tr.setSelection(NodeSelection.create(editorView.state.doc, position)),
    );
  }

  function startTypingAt(pages: ShownPages, event: MouseEvent): void {
    moveCaretToPoint(pages, event);
    pages.editorView.focus();
    if (!hasPinchedWhileTyping) zoomToCaret(pages, onZoomEnd);
  }

  function handleClick(event: MouseEvent): void {
    const pages = getPages();
    const nodeElement = findTappedNodeElement(event);
    const hasSelectedText = isPressOnText && getSelection()?.isCollapsed === false;
    if (!pages || hasSelectedText) return;
    if (nodeElement) tapNode(pages, nodeElement);
    else startTypingAt(pages, event);
  }

  function handleMouseDown(event: MouseEvent): void {
    isPressOnText = isOnText(event);
    // Elsewhere the browser would put the caret in the wrong block, or open the keyboard needlessly.
    if (!isPressOnText) event.preventDefault();
  }

  /** A long press on blank space opens the platform's Paste menu. */
  function handleContextMenu(event: MouseEvent): void {
    const pages = getPages();
    if (pages && !isOnText(event)) moveCaretToPoint(pages, event);
  }

  function handleTouchStart({ touches }: TouchEvent): void {
    if (touches.length > 1 && getPages()?.editorView.hasFocus()) hasPinchedWhileTyping = true;
  }

  canvas.addEventListener('mousedown', handleMouseDown, { capture: true, signal });
  canvas.addEventListener('click', handleClick, { signal });
  canvas.addEventListener('contextmenu', handleContextMenu, { signal });
  canvas.addEventListener('touchstart', handleTouchStart, { passive: true, signal });
  canvas.addEventListener('focusout', () => (hasPinchedWhileTyping = false), { signal });
}
