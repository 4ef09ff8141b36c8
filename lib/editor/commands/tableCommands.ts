import { Selection, type Command, type Transaction } from 'prosemirror-state';
import {
  deleteColumn as deleteSelectedColumns,
  deleteRow as deleteSelectedRows,
  findTable,
  isInTable,
  selectedRect,
} from 'prosemirror-tables';

import { createTable, createTableCell } from '@/lib/richText/builders';
import { proseMirrorSchema } from '@/lib/richText/schema';

const NEW_TABLE_ROW_COUNT = 2;
const NEW_TABLE_COLUMN_COUNT = 3;

const { paragraph } = proseMirrorSchema.nodes;

function ensureParagraphAt(transaction: Transaction, position: number): Transaction {
  if (transaction.doc.nodeAt(position)?.isTextblock) return transaction;
  return transaction.insert(position, paragraph.create());
}

/** Inserts a table after the current top-level block and moves the caret to its first cell. */
export const insertTable: Command = (state, dispatch) => {
  if (isInTable(state)) return false;
  if (!dispatch) return true;

  const rows = Array.from({ length: NEW_TABLE_ROW_COUNT }, () =>
    Array.from({ length: NEW_TABLE_COLUMN_COUNT }, () => createTableCell([])),
  );
  const { $to } = state.selection;
  // An empty line moves below the table, unless that would leave no line to type on above it.
  const isOnEmptyLine = $to.depth === 1 && $to.parent.childCount === 0 && $to.index(0) > 0;
  const position = isOnEmptyLine ? $to.before(1) : $to.after(1);
  const transaction = ensureParagraphAt(state.tr, position);
  transaction.insert(position, proseMirrorSchema.nodeFromJSON(createTable(rows)));
  transaction.setSelection(Selection.near(transaction.doc.resolve(position)));
  dispatch(transaction.scrollIntoView());
  return true;
};

/** Moves the caret to the paragraph after the table, adding one when there is none. */
export const exitTable: Command = (state, dispatch) => {
  const table = findTable(state.selection.$from);
  if (!table) return false;
  if (!dispatch) return true;

  const position = table.pos + table.node.nodeSize;
  const transaction = ensureParagraphAt(state.tr, position);
  transaction.setSelection(Selection.near(transaction.doc.resolve(position)));
  dispatch(transaction.scrollIntoView());
  return true;
};

// Without `dispatch`, the library's commands claim that they can delete the last row or column.

export const deleteRow: Command = (state, dispatch) => {
  if (!isInTable(state)) return false;
  const { top, bottom, map } = selectedRect(state);
  return bottom - top < map.height && deleteSelectedRows(state, dispatch);
};

export const deleteColumn: Command = (state, dispatch) => {
  if (!isInTable(state)) return false;
  const { left, right, map } = selectedRect(state);
  return right - left < map.width && deleteSelectedColumns(state, dispatch);
};
