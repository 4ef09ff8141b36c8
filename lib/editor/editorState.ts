import { baseKeymap, chainCommands } from 'prosemirror-commands';
import { history, redo, undo } from 'prosemirror-history';
import { InputRule, inputRules, undoInputRule } from 'prosemirror-inputrules';
import { keymap } from 'prosemirror-keymap';
import { splitListItem } from 'prosemirror-schema-list';
import { EditorState, Selection, type Command } from 'prosemirror-state';
import { goToNextCell, tableEditing } from 'prosemirror-tables';

import { proseMirrorSchema } from '@/lib/richText/schema';

import type { EditorField, FieldKind } from './bridge';
import { deleteAtomBackward, insertNode } from './commands/contentCommands';
import { exitOnEmptyLastLine, moveToUnfilledLabel } from './commands/enterCommands';
import { EDITOR_ACTIONS } from './editorActions';
import { createFieldKindPlugin } from './fieldKind';
import { LIST_INPUT_RULES } from './listInputRules';

const { blank, listItem } = proseMirrorSchema.nodes;

/** Three underscores become a blank. */
const blankInputRule = new InputRule(/___$/, (state, _match, start, end) =>
  state.tr.replaceWith(start, end, blank.create()),
);

/** Further underscores belong to that blank. Input rules see an inline node as U+FFFC. */
const blankTailInputRule = new InputRule(/\ufffc_$/, (state, _match, start) =>
  state.doc.nodeAt(start)?.type === blank ? state.tr : null,
);

function createEnterCommand(
  kind: FieldKind,
  onSubmit: () => void,
  isBeforeLineField: () => boolean,
): Command {
  if (kind === 'line')
    return () => {
      onSubmit();
      return true;
    };
  return chainCommands(
    splitListItem(listItem),
    (state, dispatch) => kind === 'text' && moveToUnfilledLabel(state, dispatch),
    (state, dispatch) => isBeforeLineField() && exitOnEmptyLastLine(onSubmit)(state, dispatch),
  );
}

/**
 * Creates a field's state with the caret at its end. Enter calls `onSubmit` in a `line` field, and
 * on the empty last line of a field that comes before one.
 */
export function createEditorState(
  { kind, content }: Pick<EditorField, 'kind' | 'content'>,
  onSubmit: () => void,
  isBeforeLineField = (): boolean => false,
): EditorState {
  const doc = proseMirrorSchema.nodeFromJSON(content);

  return EditorState.create({
    doc,
    selection: Selection.atEnd(doc),
    plugins: [
      createFieldKindPlugin(kind),
      history(),
      inputRules({
        rules: [
          blankInputRule,
          blankTailInputRule,
          ...(kind === 'document' ? LIST_INPUT_RULES : []),
        ],
      }),
      keymap({
        Enter: createEnterCommand(kind, onSubmit, isBeforeLineField),
        'Shift-Enter': insertNode({ type: 'hardBreak' }),
        Backspace: chainCommands(undoInputRule, deleteAtomBackward),
        Tab: goToNextCell(1),
        'Shift-Tab': goToNextCell(-1),
        'Mod-b': EDITOR_ACTIONS.bold.command,
        'Mod-i': EDITOR_ACTIONS.italic.command,
        'Mod-u': EDITOR_ACTIONS.underline.command,
        'Mod-z': undo,
        'Mod-y': redo,
        'Shift-Mod-z': redo,
      }),
      keymap(baseKeymap),
      tableEditing(),
    ],
  });
}
