/** The part of the keyboard that needs MathJax. The app loads it with `import()`. */
import {
  getCaretKey,
  getRow,
  isCaretStop,
  isEmptySlot,
  listCarets,
} from '@/lib/math/expression/caret';
import { STYLE_SWITCHES } from '@/lib/math/expression/commands';
import { addEmptyBases } from '@/lib/math/expression/edits';
import { createAtom, findScriptsStart, getAtomLatex, isScript } from '@/lib/math/expression/nodes';
import { parseLatex } from '@/lib/math/expression/parseLatex';
import { fillStructure, serializeLatex } from '@/lib/math/expression/serializeLatex';
import type { Caret, MathNode, PathStep, Row } from '@/lib/math/expression/types';
import { joinLatex } from '@/lib/math/latexReader';
import { renderEquation } from '@/lib/math/renderEquation';
import type { Bounds } from '@/lib/math/rendering/transform';
import { createTypesetter, type MarkedBox } from '@/lib/math/rendering/typesetter';

import { joinChunks, splitIntoChunks, type ChunkLayout } from './previewChunks';
import type { PreviewLayout } from './previewLayout';

/** Reserves the space in which the preview draws an empty slot. */
const SLOT_PLACEHOLDER = '\\phantom{\\rule[-0.12em]{0.9em}{0.92em}}';
const SLOT_INSET_EM = 0.08;
const CARET_ASCENT_EM = 0.78;
const CARET_DESCENT_EM = 0.14;
/** The wider gap tells a caret after a root from one at the end of its slot. */
const CARET_GAPS_EM = { afterAtom: 0.04, afterStructure: 0.16 };

type MarkerKind = 'row' | 'node' | 'slot';

const typeset = createTypesetter(['html']);
/** The chunks of the latest expression, most of which the next one repeats. */
let previousLayoutsByLatex = new Map<string, ChunkLayout>();

function getMarkerName(kind: MarkerKind, path: PathStep[], index = 0): string {
  return `${kind}-${getCaretKey({ path, index })}`;
}

function markNode(root: Row, { path, index }: Caret, node: MathNode): string {
  const markSlot = (_slot: Row, slotIndex: number): string =>
    markRow(root, [...path, { nodeIndex: index, slotIndex }]);
  const latex = node.type === 'atom' ? node.latex : fillStructure(node, node.slots.map(markSlot));
  // Inside a marker, these would lose their effect on the neighbouring nodes.
  if (isScript(node) || STYLE_SWITCHES.has(getAtomLatex(node))) return latex;
  // Each marker costs a parser, and the row's own marker already locates the end of its last node.
  if (index === getRow(root, path).length - 1) return latex;
  return `\\class{${getMarkerName('node', path, index)}}{${latex}}`;
}

/** Serialises the row at `path` with a `\class` marker around each row, node and empty slot. */
function markRow(root: Row, path: PathStep[]): string {
  const markEmptySlot = (index: number): string =>
    isEmptySlot(root, { path, index })
      ? `\\class{${getMarkerName('slot', path, index)}}{${SLOT_PLACEHOLDER}}`
      : '';
  const fragments = getRow(root, path).flatMap((node, index) => [
    markNode(root, { path, index }, node),
    markEmptySlot(index + 1),
  ]);
  return `\\class{${getMarkerName('row', path)}}{${joinLatex([markEmptySlot(0), ...fragments])}}`;
}

/** Returns the right edge of the nodes before the caret. Stacked scripts end at the wider one. */
function measurePrecedingEdge(root: Row, caret: Caret, boxes: Map<string, MarkedBox>): number {
  const { path, index } = caret;
  const row = getRow(root, path);
  const gap = CARET_GAPS_EM[row[index - 1]?.type === 'atom' ? 'afterAtom' : 'afterStructure'];
  const baseIndex = findScriptsStart(row, index) - 1;
  const { left = 0, right = 0 } = boxes.get(getMarkerName('row', path)) ?? {};
  if (index === row.length) return right + gap;
  let edge = left;
  for (let nodeIndex = Math.max(baseIndex, 0); nodeIndex < index; nodeIndex++) {
    const box =
      boxes.get(getMarkerName('node', path, nodeIndex)) ??
      boxes.get(getMarkerName('row', [...path, { nodeIndex, slotIndex: 0 }]));
    if (box) edge = Math.max(edge, box.right + gap);
  }
  return edge;
}

function measureCaret(root: Row, caret: Caret, boxes: Map<string, MarkedBox>): Bounds {
  const rowName = getMarkerName('row', caret.path);
  const rowBox = boxes.get(rowName);
  if (!rowBox) throw new Error(`MathJax dropped the marker ${rowName}`);
  const { baseline, fontScale } = rowBox;
  const top = baseline - CARET_ASCENT_EM * fontScale;
  const bottom = baseline + CARET_DESCENT_EM * fontScale;

  const slotBox = boxes.get(getMarkerName('slot', caret.path, caret.index));
  if (slotBox) {
    const inset = SLOT_INSET_EM * fontScale;
    return { left: slotBox.left + inset, right: slotBox.right - inset, top, bottom };
  }
  const edge = measurePrecedingEdge(root, caret, boxes);
  return { left: edge, right: edge, top, bottom };
}

function layoutChunk(row: Row): ChunkLayout {
  const { rendering, bounds, markedBoxes } = typeset(markRow(row, []), true);
  const caretBoxes = listCarets(row).map((caret) => ({
    ...measureCaret(row, caret, markedBoxes),
    caret,
    caretKey: getCaretKey(caret),
    isEmptySlot: isEmptySlot(row, caret),
    isStop: isCaretStop(row, caret),
  }));
  return { rendering, bounds, caretBoxes };
}

/** Renders `root` with space for its empty slots, and locates every caret position in it. */
export function layoutExpression(root: Row): PreviewLayout {
  const layoutsByLatex = new Map<string, ChunkLayout>();
  const chunks = splitIntoChunks(root).map((chunk) => {
    const latex = serializeLatex(chunk.row);
    const layout =
      layoutsByLatex.get(latex) ?? previousLayoutsByLatex.get(latex) ?? layoutChunk(chunk.row);
    layoutsByLatex.set(latex, layout);
    return { ...chunk, ...layout };
  });
  previousLayoutsByLatex = layoutsByLatex;
  return joinChunks(chunks);
}

/** Returns `null` when MathJax rejects `root`, as it may after an edit beside typed LaTeX. */
export function tryLayoutExpression(root: Row): PreviewLayout | null {
  try {
    return layoutExpression(root);
  } catch {
    return null;
  }
}

function parseWithSameRendering(latex: string, expectedSvg: string): Row | null {
  try {
    const root = parseLatex(latex);
    const serializedLatex = serializeLatex(root);
    if (serializedLatex === latex) return root;
    const rendering = renderEquation(serializedLatex, true);
    return rendering.status === 'rendered' && rendering.svg === expectedSvg ? root : null;
  } catch {
    return null;
  }
}

/**
 * Returns the editable tree of `latex`, or `null` when it is unsupported. Valid LaTeX that the
 * parser would alter becomes a single atom.
 */
export function openLatex(latex: string): Row | null {
  const rendering = renderEquation(latex, true);
  if (rendering.status === 'unsupported') return null;
  const root = parseWithSameRendering(latex, rendering.svg);
  return root && tryLayoutExpression(root) ? addEmptyBases(root) : [createAtom(`{${latex}}`)];
}
