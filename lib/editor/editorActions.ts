import { deleteSelection, toggleMark } from 'prosemirror-commands';
import { redo, undo } from 'prosemirror-history';
import { liftListItem } from 'prosemirror-schema-list';
import type { Command, EditorState } from 'prosemirror-state';
import { addColumnAfter, addRowAfter, deleteTable } from 'prosemirror-tables';

import { createBlank } from '@/lib/richText/builders';
import { proseMirrorSchema } from '@/lib/richText/schema';
import type { Alignment, ImageNode, ListNode, MarkType } from '@/lib/richText/types';

import {
  collapseSelection,
  getSelectedImage,
  insertNode,
  setAlignment,
} from './commands/contentCommands';
import { findSelectedList, indentListItem, toggleList } from './commands/listCommands';
import { deleteColumn, deleteRow, exitTable, insertTable } from './commands/tableCommands';
import { requireBlockField } from './fieldKind';

interface ActionDefinition {
  /** Called without `dispatch`, it answers whether it can run. */
  command: Command;
  /** For a toggle: whether it is on at the selection. */
  isActive?: (state: EditorState) => boolean;
}

function defineMarkAction(name: MarkType): ActionDefinition {
  const markType = proseMirrorSchema.marks[name];
  return {
    command: toggleMark(markType),
    isActive: ({ selection, storedMarks, doc }) =>
      selection.empty
        ? markType.isInSet(storedMarks ?? selection.$from.marks()) !== undefined
        : doc.rangeHasMark(selection.from, selection.to, markType),
  };
}

function defineListAction(listType: ListNode['type']): ActionDefinition {
  return {
    command: requireBlockField(toggleList(listType)),
    isActive: (state) => findSelectedList(state)?.node.type.name === listType,
  };
}

function defineAlignmentAction(align: Alignment): ActionDefinition {
  return {
    command: requireBlockField(setAlignment(align)),
    isActive: (state) => state.selection.$from.parent.attrs.align === align,
  };
}

/** Everything that a toolbar button can do to the text. */
export const EDITOR_ACTIONS = {
  undo: { command: undo },
  redo: { command: redo },
  bold: defineMarkAction('bold'),
  italic: defineMarkAction('italic'),
  underline: defineMarkAction('underline'),
  subscript: defineMarkAction('subscript'),
  superscript: defineMarkAction('superscript'),
  bulletList: defineListAction('bulletList'),
  orderedList: defineListAction('orderedList'),
  indent: { command: indentListItem },
  outdent: { command: liftListItem(proseMirrorSchema.nodes.listItem) },
  alignStart: defineAlignmentAction('start'),
  alignCenter: defineAlignmentAction('center'),
  alignEnd: defineAlignmentAction('end'),
  justify: defineAlignmentAction('justify'),
  insertBlank: { command: insertNode(createBlank()) },
  insertTable: { command: requireBlockField(insertTable) },
  addRow: { command: addRowAfter },
  addColumn: { command: addColumnAfter },
  deleteRow: { command: deleteRow },
  deleteColumn: { command: deleteColumn },
  deleteTable: { command: deleteTable },
  exitTable: { command: exitTable },
  deleteSelection: { command: deleteSelection },
  collapseSelection: { command: collapseSelection },
} satisfies Record<string, ActionDefinition>;

export type EditorAction = keyof typeof EDITOR_ACTIONS;

export interface ToolbarState {
  enabledActions: EditorAction[];
  activeActions: EditorAction[];
  selectedImage: ImageNode | null;
}

export function getToolbarState(state: EditorState): ToolbarState {
  const definitions: Record<EditorAction, ActionDefinition> = EDITOR_ACTIONS;
  const actions = Object.keys(definitions) as EditorAction[];
  return {
    enabledActions: actions.filter((action) => definitions[action].command(state)),
    activeActions: actions.filter((action) => definitions[action].isActive?.(state)),
    selectedImage: getSelectedImage(state),
  };
}
