import {
  EMPTY_BASE,
  findBase,
  getAtomLatex,
  getSlots,
  isBaseMissing,
  isLimitOperator,
  isScript,
} from './nodes';
import type { Caret, Expression, PathStep, Row } from './types';

export function getRow(root: Row, path: PathStep[]): Row {
  return path.reduce((row, step) => getSlots(row[step.nodeIndex])[step.slotIndex] ?? [], root);
}

/** True when `path` leads to a limit of an integral, sum or product. */
function isLimitSlot(root: Row, path: PathStep[]): boolean {
  const step = path.at(-1);
  const row = getRow(root, path.slice(0, -1));
  return !!step && isScript(row[step.nodeIndex]) && isLimitOperator(findBase(row, step.nodeIndex));
}

/** Equal for equal carets. */
export function getCaretKey({ path, index }: Caret): string {
  return [...path.flatMap((step) => [step.nodeIndex, step.slotIndex]), index].join('-');
}

/** Lists every position in `row` and its descendants, in reading order. */
export function listCarets(row: Row, path: PathStep[] = []): Caret[] {
  const carets: Caret[] = [{ path, index: 0 }];
  row.forEach((node, nodeIndex) => {
    getSlots(node).forEach((slot, slotIndex) => {
      carets.push(...listCarets(slot, [...path, { nodeIndex, slotIndex }]));
    });
    carets.push({ path, index: nodeIndex + 1 });
  });
  return carets;
}

/** True in an empty slot, before a script without a base, and after the arrow of "x →". */
export function isEmptySlot(root: Row, { path, index }: Caret): boolean {
  const row = getRow(root, path);
  const isLimitValueMissing =
    path.length > 0 && index === row.length && getAtomLatex(row[index - 1]) === '\\to';
  return row.length === 0 || isBaseMissing(row, index) || isLimitValueMissing;
}

/** False where typing would separate scripts from each other, or limits from their operator. */
export function isCaretStop(root: Row, { path, index }: Caret): boolean {
  const row = getRow(root, path);
  const previousNode = row[index - 1];
  const isBoundToScript =
    isScript(previousNode) ||
    isLimitOperator(previousNode) ||
    getAtomLatex(previousNode) === EMPTY_BASE;
  return !(isBoundToScript && isScript(row[index]));
}

export function findFirstEmptySlot(root: Row): Caret | undefined {
  return listCarets(root).find((caret) => isEmptySlot(root, caret));
}

/** Lists the positions on one side of the caret, nearest first. */
function listCaretsBeside({ root, caret }: Expression, direction: 'left' | 'right'): Caret[] {
  const carets = listCarets(root);
  const currentIndex = carets.map(getCaretKey).indexOf(getCaretKey(caret));
  return direction === 'left'
    ? carets.slice(0, currentIndex).reverse()
    : carets.slice(currentIndex + 1);
}

export function moveCaret(expression: Expression, direction: 'left' | 'right'): Expression {
  const { root, caret } = expression;
  const stop = listCaretsBeside(expression, direction).find((next) => isCaretStop(root, next));
  return { root, caret: stop ?? caret };
}

/** Moves to the next empty slot. Without one, moves to the structure's next slot or out of it. */
export function moveToNextSlot(expression: Expression): Expression {
  const { root, caret } = expression;
  const emptySlot = listCaretsBeside(expression, 'right').find((next) => isEmptySlot(root, next));
  if (emptySlot) return { root, caret: emptySlot };

  const step = caret.path.at(-1);
  if (!step) return { root, caret: findFirstEmptySlot(root) ?? { path: [], index: root.length } };

  const parentPath = caret.path.slice(0, -1);
  const parentRow = getRow(root, parentPath);
  const structure = parentRow[step.nodeIndex];
  const nextSlot = getSlots(structure)[step.slotIndex + 1];
  if (nextSlot) {
    const path = [...parentPath, { ...step, slotIndex: step.slotIndex + 1 }];
    return { root, caret: { path, index: nextSlot.length } };
  }
  const afterStructure = { root, caret: { path: parentPath, index: step.nodeIndex + 1 } };
  // A fraction completes the limit that it ends, as π/2 does on an integral.
  const endsLimit = isLimitSlot(root, parentPath) && structure === parentRow.at(-1);
  if (structure?.type === 'fraction' && endsLimit) return moveToNextSlot(afterStructure);
  return isCaretStop(root, afterStructure.caret)
    ? afterStructure
    : moveCaret(afterStructure, 'right');
}
