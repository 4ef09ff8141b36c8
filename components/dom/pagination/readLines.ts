import { readPieceRectangles, readTextRectangles, type InlinePiece } from './inlinePieces';

/** A line's first offset and its vertical extent, in viewport coordinates. */
export interface LineExtent {
  from: number;
  top: number;
  bottom: number;
}

interface LineContent extends LineExtent {
  /** The union of the line's atoms, which equals its line box. */
  atomTop: number;
  atomBottom: number;
}

/** The rectangles of adjacent lines may overlap by this share of the line height. */
const OVERLAP_SHARE = 0.3;

/** An estimate from a line's width is rarely wrong by more characters than this. */
const ESTIMATE_RADIUS = 12;

/** Yields the starts of the words around `index`, nearest first. */
function* findNearestWordStarts(text: string, index: number): Generator<number> {
  for (let distance = 0; distance <= ESTIMATE_RADIUS; distance++) {
    if (text[index - distance - 1] === ' ') yield index - distance;
    if (text[index + distance] === ' ') yield index + distance + 1;
  }
}

/**
 * Finds the first character of `node` below `boundary`. Reading rectangles dominates the cost of
 * pagination, so the words nearest to `estimatedIndex` are tried before a bisection.
 */
function findWrapIndex(
  node: Text,
  startIndex: number,
  estimatedIndex: number,
  boundary: number,
): number {
  for (const index of findNearestWordStarts(node.data, estimatedIndex)) {
    if (index <= startIndex || index >= node.length) continue;
    const rectangles = readTextRectangles(node, index - 1, index + 1);
    const first = rectangles[0];
    const last = rectangles[rectangles.length - 1];
    if (first && last && first.top < boundary && last.top >= boundary && last.width > 0)
      return index;
  }

  let lowerIndex = startIndex;
  let upperIndex = node.length - 1;
  while (lowerIndex < upperIndex) {
    const index = Math.floor((lowerIndex + upperIndex) / 2);
    const reachesNextLine = Array.from(readTextRectangles(node, startIndex, index + 1)).some(
      ({ top, width }) => top >= boundary && width > 0,
    );
    if (reachesNextLine) upperIndex = index;
    else lowerIndex = index + 1;
  }
  return lowerIndex;
}

function groupByLine(pieces: InlinePiece[], lineHeight: number): LineContent[] {
  const lines: LineContent[] = [];
  for (const piece of pieces) {
    const rectangles = readPieceRectangles(piece);
    let remainingWidth = rectangles.reduce((sum, { width }) => sum + width, 0);
    let widthOnLine = 0;
    let index = 0;

    rectangles.forEach(({ top, bottom, width }, rectangleIndex) => {
      let line = lines.at(-1);
      const boundary = line ? line.bottom - lineHeight * OVERLAP_SHARE : -Infinity;
      if (!line || top >= boundary) {
        if (piece.kind === 'text' && rectangleIndex > 0) {
          const characterCount = ((piece.node.length - index) * widthOnLine) / remainingWidth;
          index = findWrapIndex(piece.node, index, Math.round(index + characterCount), boundary);
          remainingWidth -= widthOnLine;
          widthOnLine = 0;
        }
        line = {
          from: piece.offset + index,
          top,
          bottom,
          atomTop: Infinity,
          atomBottom: -Infinity,
        };
        lines.push(line);
      }
      widthOnLine += width;
      line.bottom = Math.max(line.bottom, bottom);
      if (piece.kind === 'atom') {
        line.atomTop = Math.min(line.atomTop, top);
        line.atomBottom = Math.max(line.atomBottom, bottom);
      }
    });
  }
  return lines;
}

/** Reads the line boxes of a laid-out block whose top edge is at `blockTop`. */
export function readLines(
  pieces: InlinePiece[],
  blockTop: number,
  lineHeight: number,
  floatBottoms: number[],
): LineExtent[] {
  const flowPieces = pieces.filter(({ kind }) => kind !== 'float');
  let previousBottom = blockTop;

  return groupByLine(flowPieces, lineHeight).map((line, lineIndex) => {
    const hasAtom = line.atomTop < line.atomBottom;
    const measuredTop = hasAtom ? line.atomTop : (line.top + line.bottom - lineHeight) / 2;
    // Text rectangles are rounded, but a line starts exactly below the last line or a float.
    const top = floatBottoms.reduce(
      (nearest, bottom) =>
        bottom > previousBottom && Math.abs(bottom - measuredTop) < Math.abs(nearest - measuredTop)
          ? bottom
          : nearest,
      previousBottom,
    );
    previousBottom = top + (hasAtom ? line.atomBottom - line.atomTop : lineHeight);
    return { from: lineIndex === 0 ? 0 : line.from, top, bottom: previousBottom };
  });
}
