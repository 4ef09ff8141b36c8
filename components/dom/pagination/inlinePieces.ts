/** A text node, an atom or the list label, with its offset in the block. */
export type InlinePiece =
  | { kind: 'text'; node: Text; offset: number }
  | { kind: 'atom' | 'tab' | 'lineBreak' | 'float' | 'label'; node: HTMLElement; offset: number };

let sharedRange: Range | undefined;

/** Reuses one range, because every live range slows down each later change to the DOM. */
export function readTextRectangles(node: Text, from = 0, to = node.length): DOMRectList {
  sharedRange ??= document.createRange();
  sharedRange.setStart(node, from);
  sharedRange.setEnd(node, to);
  return sharedRange.getClientRects();
}

export function readPieceRectangles(piece: InlinePiece): DOMRect[] {
  if (piece.kind === 'text') return Array.from(readTextRectangles(piece.node));
  // A label's word joiner can wrap, which adds a rectangle on the next line.
  return [piece.node.getClientRects()[0] ?? piece.node.getBoundingClientRect()];
}

function getElementKind({
  tagName,
  classList,
  dataset,
}: HTMLElement): Exclude<InlinePiece['kind'], 'text'> | null {
  if (tagName === 'BR') return 'lineBreak';
  if (tagName !== 'SPAN' || classList.contains('print-joined')) return null;
  if ('label' in dataset) return 'label';
  if (classList.contains('print-float')) return 'float';
  return classList.contains('print-tab') ? 'tab' : 'atom';
}

/** Lists the pieces of an element that `buildTextBlockHtml` built, in document order. */
export function listInlinePieces(blockElement: HTMLElement): InlinePiece[] {
  const pieces: InlinePiece[] = [];
  let offset = 0;

  function visitChildren(parent: Node): void {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      if (node instanceof Text) {
        pieces.push({ kind: 'text', node, offset });
        offset += node.length;
      } else if (node instanceof HTMLElement) {
        const kind = getElementKind(node);
        if (kind) pieces.push({ kind, node, offset: kind === 'label' ? offset : offset++ });
        else visitChildren(node);
      }
    }
  }

  visitChildren(blockElement);
  return pieces;
}
