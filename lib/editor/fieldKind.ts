import { Plugin, PluginKey, type Command, type EditorState } from 'prosemirror-state';

import type { FieldKind } from './bridge';

const fieldKindKey = new PluginKey<FieldKind>('fieldKind');

/** Keeps `kind` in the editor state, where commands can read it. */
export function createFieldKindPlugin(kind: FieldKind): Plugin<FieldKind> {
  return new Plugin({ key: fieldKindKey, state: { init: () => kind, apply: () => kind } });
}

export function getFieldKind(state: EditorState): FieldKind {
  return fieldKindKey.getState(state) ?? 'text';
}

/** Disables `command` in a `line` field. */
export function requireBlockField(command: Command): Command {
  return (state, dispatch) => getFieldKind(state) !== 'line' && command(state, dispatch);
}
