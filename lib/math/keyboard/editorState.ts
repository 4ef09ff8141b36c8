import { findFirstEmptySlot, moveCaret, moveToNextSlot } from '@/lib/math/expression/caret';
import { deleteBackward, insertFraction, insertNodes } from '@/lib/math/expression/edits';
import { serializeLatex } from '@/lib/math/expression/serializeLatex';
import type { Caret, Expression, Row } from '@/lib/math/expression/types';
import { findExceededLimit } from '@/lib/math/latexLimits';

import { insertLatex, insertText } from './keyInsertion';

const MAX_UNDO_COUNT = 200;

export interface Draft {
  /** The opened or typed source, verbatim, until a key edits the expression. */
  latex: string;
  /** `null` for unsupported LaTeX. */
  expression: Expression | null;
  /** Consecutive changes in the LaTeX field are undone together. */
  isTyped?: boolean;
}

export interface EditorState {
  draft: Draft;
  undoStack: Draft[];
  redoStack: Draft[];
  /** Why the latest command was refused, or what it points to. */
  notice: 'emptySlot' | 'length' | 'depth' | null;
}

export type ExpressionCommand =
  | { type: 'insertLatex'; latex: string }
  | { type: 'insertText'; text: string }
  | { type: 'insertNodes'; nodes: Row }
  | { type: 'insertFraction' }
  | { type: 'deleteBackward' }
  | { type: 'moveCaret'; direction: 'left' | 'right' }
  | { type: 'moveToNextSlot' }
  | { type: 'setCaret'; caret: Caret };

export type EquationCommand =
  | ExpressionCommand
  | { type: 'setSource'; latex: string; root: Row | null }
  | { type: 'showEmptySlot' }
  | { type: 'undo' }
  | { type: 'redo' };

function createDraft(latex: string, root: Row | null): Draft {
  return { latex, expression: root && { root, caret: { path: [], index: root.length } } };
}

export function createEditorState(latex = '', root: Row | null = []): EditorState {
  return { draft: createDraft(latex, root), undoStack: [], redoStack: [], notice: null };
}

function editExpression(expression: Expression, command: ExpressionCommand): Expression {
  switch (command.type) {
    case 'insertLatex':
      return insertLatex(expression, command.latex);
    case 'insertText':
      return insertText(expression, command.text);
    case 'insertNodes':
      return insertNodes(expression, command.nodes);
    case 'insertFraction':
      return insertFraction(expression);
    case 'deleteBackward':
      return deleteBackward(expression);
    case 'moveCaret':
      return { ...moveCaret(expression, command.direction), isCaretManual: true };
    case 'moveToNextSlot':
      return moveToNextSlot(expression);
    case 'setCaret':
      return { ...expression, caret: command.caret, isCaretManual: true };
  }
}

function pushDraft(state: EditorState, draft: Draft): EditorState {
  const undoStack =
    state.draft.isTyped && draft.isTyped
      ? state.undoStack
      : [...state.undoStack, state.draft].slice(-MAX_UNDO_COUNT);
  return { draft, undoStack, redoStack: [], notice: null };
}

function applyExpressionCommand(state: EditorState, command: ExpressionCommand): EditorState {
  if (!state.draft.expression) return state;
  const expression = editExpression(state.draft.expression, command);
  if (expression.root === state.draft.expression.root) {
    return { ...state, draft: { ...state.draft, expression }, notice: null };
  }
  const latex = serializeLatex(expression.root);
  const exceededLimit = command.type === 'deleteBackward' ? null : findExceededLimit(latex);
  return exceededLimit
    ? { ...state, notice: exceededLimit }
    : pushDraft(state, { latex, expression });
}

function showEmptySlot(state: EditorState): EditorState {
  const caret = state.draft.expression && findFirstEmptySlot(state.draft.expression.root);
  if (!caret) return state;
  return { ...applyExpressionCommand(state, { type: 'setCaret', caret }), notice: 'emptySlot' };
}

function undoEdit(state: EditorState): EditorState {
  const draft = state.undoStack.at(-1);
  if (!draft) return state;
  const redoStack = [...state.redoStack, state.draft];
  return { draft, undoStack: state.undoStack.slice(0, -1), redoStack, notice: null };
}

function redoEdit(state: EditorState): EditorState {
  const draft = state.redoStack.at(-1);
  if (!draft) return state;
  const undoStack = [...state.undoStack, state.draft];
  return { draft, undoStack, redoStack: state.redoStack.slice(0, -1), notice: null };
}

export function applyCommand(state: EditorState, command: EquationCommand): EditorState {
  switch (command.type) {
    case 'setSource':
      return pushDraft(state, { ...createDraft(command.latex, command.root), isTyped: true });
    case 'showEmptySlot':
      return showEmptySlot(state);
    case 'undo':
      return undoEdit(state);
    case 'redo':
      return redoEdit(state);
    default:
      return applyExpressionCommand(state, command);
  }
}
