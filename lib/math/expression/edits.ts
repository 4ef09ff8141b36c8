import { getRow, isEmptySlot, listCarets } from './caret';
import {
  createAtom,
  EMPTY_BASE,
  findBase,
  findFactorStart,
  findScriptsEnd,
  findScriptsStart,
  findTermStart,
  getAtomLatex,
  getSlots,
  isBaseMissing,
  isFunctionName,
  isOperator,
  isRoundBracket,
  isScript,
} from './nodes';
import type { Caret, Expression, MathNode, PathStep, Row, Structure } from './types';

function replaceRow(row: Row, [step, ...remainingPath]: PathStep[], replacement: Row): Row {
  if (!step) return replacement;
  return row.map((node, nodeIndex) => {
    if (nodeIndex !== step.nodeIndex || node.type === 'atom') return node;
    const slots = node.slots.map((slot, slotIndex) =>
      slotIndex === step.slotIndex ? replaceRow(slot, remainingPath, replacement) : slot,
    );
    return { ...node, slots };
  });
}

/** LaTeX allows a base one script of each type. A prime is a superscript unless "^" follows it. */
function isDoubleScript(precedingNodes: Row, node: MathNode): boolean {
  const scripts = precedingNodes.slice(findScriptsStart(precedingNodes, precedingNodes.length));
  const isPrime = (script: MathNode | undefined): boolean => getAtomLatex(script) === "'";
  if (node.type === 'subscript') return scripts.some((script) => script.type === 'subscript');
  const isRaised = node.type === 'superscript' || isPrime(node);
  return isRaised && !isPrime(scripts.at(-1)) && scripts.some(({ type }) => type !== 'subscript');
}

/**
 * Replaces the row at `path` and puts the caret between its two halves. Adds the empty bases that
 * the row needs to be valid LaTeX, and removes those that no longer carry a script.
 */
function writeRow(root: Row, path: PathStep[], beforeCaret: Row, afterCaret: Row): Expression {
  const nodes = [...beforeCaret, ...afterCaret];
  const row: Row = [];
  let caretIndex = 0;
  nodes.forEach((node, index) => {
    if (isDoubleScript(row, node)) row.push(createAtom(EMPTY_BASE));
    if (getAtomLatex(node) !== EMPTY_BASE || isScript(nodes[index + 1])) row.push(node);
    if (index < beforeCaret.length) caretIndex = row.length;
  });
  return { root: replaceRow(root, path, row), caret: { path, index: caretIndex } };
}

/** Replaces the nodes from `start` to the caret, and moves to the first empty slot of `nodes`. */
function replaceBeforeCaret(expression: Expression, start: number, nodes: Row): Expression {
  const { path, index } = expression.caret;
  const row = getRow(expression.root, path);
  const { root, caret } = writeRow(
    expression.root,
    path,
    [...row.slice(0, start), ...nodes],
    row.slice(index),
  );
  const emptySlot = listCarets(getRow(root, path), path).find((candidate) => {
    const nodeIndex = candidate.path[path.length]?.nodeIndex ?? candidate.index;
    return nodeIndex >= start && nodeIndex < caret.index && isEmptySlot(root, candidate);
  });
  return { root, caret: emptySlot ?? caret };
}

function getLastSlotEnd(path: PathStep[], nodeIndex: number, slots: Row[]): Caret {
  const step = { nodeIndex, slotIndex: slots.length - 1 };
  return { path: [...path, step], index: slots.at(-1)?.length ?? 0 };
}

/** An operator that would come between a base and its scripts goes after the scripts. */
export function insertNodes({ root, caret }: Expression, nodes: Row): Expression {
  const row = getRow(root, caret.path);
  const shouldSkipScripts = isOperator(nodes.at(-1)) && !isBaseMissing(row, caret.index);
  const index = shouldSkipScripts ? findScriptsEnd(row, caret.index) : caret.index;
  return replaceBeforeCaret({ root, caret: { ...caret, index } }, index, nodes);
}

/** Makes the term before the caret the numerator. After a function's name, it is the argument. */
export function insertFraction({ root, caret }: Expression): Expression {
  const row = getRow(root, caret.path);
  const end = isBaseMissing(row, caret.index) ? caret.index : findScriptsEnd(row, caret.index);
  const start = isFunctionName(findBase(row, end)) ? end : findTermStart(row, end);
  const term = row.slice(start, end);
  // The bar groups the numerator, so brackets around all of it are redundant.
  const numerator = term.length === 1 && isRoundBracket(term[0]) ? getSlots(term[0]).flat() : term;
  return replaceBeforeCaret({ root, caret: { ...caret, index: end } }, start, [
    { type: 'fraction', delimiters: ['\\frac{', '}{', '}'], slots: [numerator, []] },
  ]);
}

/** Attaches `script` to the factor before the caret. A power brackets a fraction or a power. */
export function insertScript(expression: Expression, script: Structure): Expression {
  const { root, caret } = expression;
  const row = getRow(root, caret.path);
  const start = findFactorStart(row, caret.index);
  const factor = row.slice(start, caret.index);
  const types = factor.map((node) => node.type);

  if (script.type === 'subscript' && types.includes('subscript')) {
    const nodeIndex = start + types.lastIndexOf('subscript');
    if (nodeIndex >= findScriptsStart(row, caret.index)) {
      return { root, caret: getLastSlotEnd(caret.path, nodeIndex, getSlots(row[nodeIndex])) };
    }
  }
  const isDegreeSign = getAtomLatex(script.slots[0]?.[0]) === '\\circ';
  const raisesFraction = findBase(row, caret.index)?.type === 'fraction' && !isDegreeSign;
  const needsBrackets = raisesFraction || isDoubleScript(factor, script);
  if (script.type === 'superscript' && needsBrackets) {
    return replaceBeforeCaret(expression, start, [
      { type: 'template', delimiters: ['\\left(', '\\right)'], slots: [factor] },
      script,
    ]);
  }
  return insertNodes(expression, [script]);
}

function isEmptyStructure(node: MathNode | undefined): boolean {
  return node?.type !== 'atom' && getSlots(node).every((slot) => slot.length === 0);
}

/** Replaces a structure with the contents of its slots. The caret goes before slot `slotIndex`. */
function unwrapStructure(root: Row, path: PathStep[], step: PathStep): Expression {
  const { nodeIndex, slotIndex } = step;
  const row = getRow(root, path);
  const slots = getSlots(row[nodeIndex]);
  const isEmptyScriptPair = [row[nodeIndex], row[nodeIndex + 1]].every(
    (node) => isScript(node) && isEmptyStructure(node),
  );
  return writeRow(
    root,
    path,
    [...row.slice(0, nodeIndex), ...slots.slice(0, slotIndex).flat()],
    [...slots.slice(slotIndex).flat(), ...row.slice(nodeIndex + (isEmptyScriptPair ? 2 : 1))],
  );
}

function deleteAtSlotStart({ root, caret }: Expression): Expression {
  const step = caret.path.at(-1);
  if (!step) return { root, caret };
  const parentPath = caret.path.slice(0, -1);
  const structure = getRow(root, parentPath)[step.nodeIndex];
  if (structure?.type === 'grid' && step.slotIndex > 0 && !isEmptyStructure(structure)) {
    const precedingCells = structure.slots.slice(0, step.slotIndex);
    return { root, caret: getLastSlotEnd(parentPath, step.nodeIndex, precedingCells) };
  }
  return unwrapStructure(root, parentPath, step);
}

/**
 * Deletes the symbol before the caret, or steps into the structure there. At the start of a slot
 * it removes the structure and keeps its contents; in a grid it first returns to the first cell.
 */
export function deleteBackward({ root, caret }: Expression): Expression {
  const { path, index } = caret;
  const row = getRow(root, path);
  const previousNode = row[index - 1];
  if (!previousNode) return deleteAtSlotStart({ root, caret });
  if (previousNode.type === 'atom' || isEmptyStructure(previousNode)) {
    return writeRow(root, path, row.slice(0, index - 1), row.slice(index));
  }
  return { root, caret: getLastSlotEnd(path, index - 1, previousNode.slots) };
}

/** In typed LaTeX a script without a base, as in `^{14}C`, is complete. This marks it so. */
export function addEmptyBases(row: Row): Row {
  return row.flatMap((node, index): Row => {
    if (node.type === 'atom') return [node];
    const structure = { ...node, slots: node.slots.map(addEmptyBases) };
    return isBaseMissing(row, index) ? [createAtom(EMPTY_BASE), structure] : [structure];
  });
}
