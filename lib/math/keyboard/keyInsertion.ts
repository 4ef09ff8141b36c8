/** What a key adds to the expression, given what is before the caret. */
import { getRow, moveOutOfValue } from '@/lib/math/expression/caret';
import { insertNodes, insertScript } from '@/lib/math/expression/edits';
import {
  createAtom,
  getAtomLatex,
  isOperator,
  isRelation,
  isScript,
} from '@/lib/math/expression/nodes';
import { parseLatex } from '@/lib/math/expression/parseLatex';
import type { Expression, MathNode } from '@/lib/math/expression/types';

import { buildTextLatex } from './templates';

const SPACE = createAtom('\\;');
/** Text that ends in neither a space nor a sign that a number follows directly. */
const WORD_LATEX = /^\\text\{.*[^\s₹$(]\}$/;

function getPreviousNode({ root, caret }: Expression): MathNode | undefined {
  return getRow(root, caret.path)[caret.index - 1];
}

/** A script joins its base, a relation follows the whole value, and a value after a word is spaced. */
export function insertLatex(expression: Expression, latex: string): Expression {
  const nodes = parseLatex(latex);
  const [firstNode] = nodes;
  if (firstNode && firstNode.type !== 'atom' && isScript(firstNode) && nodes.length === 1) {
    return insertScript(expression, firstNode);
  }
  if (isRelation(firstNode)) return insertNodes(moveOutOfValue(expression), nodes);
  const needsSpace =
    WORD_LATEX.test(getAtomLatex(getPreviousNode(expression))) && !isOperator(firstNode);
  return insertNodes(expression, needsSpace ? [SPACE, ...nodes] : nodes);
}

/** Maths ignores spaces, so text that follows a value, as a unit does, brings its own. */
export function insertText(expression: Expression, text: string): Expression {
  const previousNode = getPreviousNode(expression);
  const needsSpace = previousNode && !isOperator(previousNode) && previousNode.type !== 'subscript';
  return insertNodes(expression, [createAtom(buildTextLatex(needsSpace ? ` ${text}` : text))]);
}

/** A chemical element ends the count of the one before it, so H, subscript, 2, O gives H₂O. */
export function insertElement(expression: Expression, symbol: string): Expression {
  const { root, caret } = expression;
  const step = caret.path.at(-1);
  const parentPath = caret.path.slice(0, -1);
  const isAfterCount =
    step && caret.index > 0 && getRow(root, parentPath)[step.nodeIndex]?.type === 'subscript';
  const nextCaret = isAfterCount ? { path: parentPath, index: step.nodeIndex + 1 } : caret;
  return insertNodes({ root, caret: nextCaret }, [createAtom(`\\mathrm{${symbol}}`)]);
}
