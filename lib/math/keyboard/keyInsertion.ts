/** What a key adds to the expression, given what is before the caret. */
import { getRow, moveCaret } from '@/lib/math/expression/caret';
import { insertNodes, insertScript } from '@/lib/math/expression/edits';
import {
  createAtom,
  getAtomLatex,
  isInteger,
  isOperator,
  isScript,
} from '@/lib/math/expression/nodes';
import { parseLatex } from '@/lib/math/expression/parseLatex';
import type { Expression, MathNode } from '@/lib/math/expression/types';

import { acceptsAtomCount } from './chemicalFormula';
import { exitEndedSlots } from './slotExits';
import { buildTextLatex } from './templates';

const SPACE = createAtom('\\;');
/** Text that ends in neither a space nor a sign that a number follows directly. */
const WORD_LATEX = /^\\text\{.*[^\s₹$(]\}$/;

function getPreviousNode({ root, caret }: Expression): MathNode | undefined {
  return getRow(root, caret.path)[caret.index - 1];
}

/** True after H or (OH) while it has no subscript. */
function expectsAtomCount({ root, caret }: Expression): boolean {
  const row = getRow(root, caret.path);
  return acceptsAtomCount(row, caret.index - 1) && row[caret.index]?.type !== 'subscript';
}

/** A script joins its base, a digit after an element counts it, and a value after a word is spaced. */
export function insertLatex(initialExpression: Expression, latex: string): Expression {
  const nodes = parseLatex(latex);
  const [firstNode] = nodes;
  if (!firstNode) return initialExpression;
  const expression = exitEndedSlots(initialExpression, firstNode);
  if (firstNode.type !== 'atom' && isScript(firstNode) && nodes.length === 1) {
    return insertScript(expression, firstNode);
  }
  if (isInteger(nodes) && expectsAtomCount(expression)) {
    return moveCaret(insertNodes(expression, parseLatex(`_{${latex}}`)), 'left');
  }
  const needsSpace =
    WORD_LATEX.test(getAtomLatex(getPreviousNode(expression))) && !isOperator(firstNode);
  return insertNodes(expression, needsSpace ? [SPACE, ...nodes] : nodes);
}

/** Maths ignores spaces, so text that follows a value, as a unit does, brings its own. */
export function insertText(initialExpression: Expression, text: string): Expression {
  const expression = exitEndedSlots(initialExpression, createAtom(buildTextLatex(text)));
  const previousNode = getPreviousNode(expression);
  const needsSpace = previousNode && !isOperator(previousNode) && previousNode.type !== 'subscript';
  return insertNodes(expression, [createAtom(buildTextLatex(needsSpace ? ` ${text}` : text))]);
}
