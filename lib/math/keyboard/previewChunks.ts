/** The preview is typeset in chunks, so that a key press typesets only the chunk that it changed. */
import { getCaretKey } from '@/lib/math/expression/caret';
import { STYLE_SWITCHES } from '@/lib/math/expression/commands';
import {
  createAtom,
  EMPTY_BASE,
  findBase,
  getAtomLatex,
  isFunctionName,
  isLimitOperator,
  isOperator,
  isRelation,
} from '@/lib/math/expression/nodes';
import type { Caret, Row } from '@/lib/math/expression/types';
import type { Bounds } from '@/lib/math/rendering/transform';
import type { RenderedEquation } from '@/lib/richText/assets';

import type { CaretBox, PreviewLayout } from './previewLayout';

export interface Chunk {
  /** After the first chunk, an empty base stands for the left operand and keeps its spacing. */
  row: Row;
  /** Converts an index in `row` to an index in the whole expression. */
  indexOffset: number;
}

/** In em, from the start of the chunk's baseline. */
export interface ChunkLayout {
  rendering: RenderedEquation;
  bounds: Bounds;
  caretBoxes: CaretBox[];
}

/** True at a plus, minus or relation that follows an operand. */
function isChunkStart(root: Row, index: number): boolean {
  if (!isRelation(root[index]) && !/^[-+]$/.test(getAtomLatex(root[index]))) return false;
  const operand = findBase(root, index);
  return !!operand && !isOperator(operand) && !isFunctionName(operand) && !isLimitOperator(operand);
}

export function splitIntoChunks(root: Row): Chunk[] {
  const hasStyleSwitch = root.some((node) => STYLE_SWITCHES.has(getAtomLatex(node)));
  const chunks: Chunk[] = [{ row: [], indexOffset: 0 }];
  root.forEach((node, index) => {
    if (!hasStyleSwitch && isChunkStart(root, index)) {
      chunks.push({ row: [createAtom(EMPTY_BASE)], indexOffset: index - 1 });
    }
    chunks.at(-1)?.row.push(node);
  });
  return chunks;
}

function offsetCaret({ path, index }: Caret, indexOffset: number): Caret {
  const [step, ...innerPath] = path;
  if (!step) return { path, index: index + indexOffset };
  return { path: [{ ...step, nodeIndex: step.nodeIndex + indexOffset }, ...innerPath], index };
}

/** Sets the chunks side by side on one baseline. */
export function joinChunks(chunks: (Chunk & ChunkLayout)[]): PreviewLayout {
  const baseline = Math.max(...chunks.map(({ bounds }) => -bounds.top));
  const heightEm = baseline + Math.max(...chunks.map(({ bounds }) => bounds.bottom));
  const layout: PreviewLayout = { widthEm: 0, heightEm, chunks: [], caretBoxes: [] };

  for (const [chunkIndex, { rendering, bounds, caretBoxes, indexOffset }] of chunks.entries()) {
    // The margins of adjacent chunks overlap.
    const leftEm = chunkIndex === 0 ? 0 : layout.widthEm + 2 * bounds.left;
    const originX = leftEm - bounds.left;
    layout.chunks.push({ rendering, leftEm, topEm: baseline + bounds.top });
    layout.widthEm = leftEm + rendering.widthEm;
    // The two positions beside an empty base are the end of the previous chunk.
    for (const box of caretBoxes.slice(chunkIndex === 0 ? 0 : 2)) {
      const caret = offsetCaret(box.caret, indexOffset);
      layout.caretBoxes.push({
        ...box,
        caret,
        caretKey: getCaretKey(caret),
        left: originX + box.left,
        right: originX + box.right,
        top: baseline + box.top,
        bottom: baseline + box.bottom,
      });
    }
  }
  return layout;
}
