import {
  applyCommand,
  createEditorState,
  type EquationCommand,
} from '@/lib/math/keyboard/editorState';
import { getKeyRows, KEY_TABS, type MathKey } from '@/lib/math/keyboard/keyLayout';
import { buildMatrixLatex } from '@/lib/math/keyboard/templates';

export const QUADRATIC_FORMULA = 'x=\\frac{-b\\pm\\sqrt{b^{2}-4ac}}{2a}';
export const QUADRATIC_FORMULA_KEYS =
  'x, Equals, Fraction, Minus, b, Plus or minus, Square root, b, Square, Minus, 4, a, c, Next box, 2, a';

export const CONTROL_COMMANDS: Record<string, EquationCommand> = {
  'Move left': { type: 'moveCaret', direction: 'left' },
  'Move right': { type: 'moveCaret', direction: 'right' },
  'Next box': { type: 'moveToNextSlot' },
  Backspace: { type: 'deleteBackward' },
  Undo: { type: 'undo' },
  Redo: { type: 'redo' },
};

/** A key that opens a sheet gets one typical answer. */
function listKeyCommands({ label, action }: MathKey): [string, EquationCommand][] {
  switch (action.type) {
    case 'toggleModifier':
      return [];
    case 'openTextPrompt':
      return [[label, { type: 'insertText', text: 'दूरी [km]' }]];
    case 'openMatrixPicker':
      return [[label, { type: 'insertLatex', latex: buildMatrixLatex(action.environment, 2, 2) }]];
    default:
      return [[label, action]];
  }
}

/** The command of every key on every tab, by label. */
export const KEY_COMMANDS = Object.fromEntries(
  [
    ...KEY_TABS.flatMap((tab) => getKeyRows(tab)),
    ...getKeyRows('letters', { isCapital: true, isUpright: true }),
  ]
    .flat()
    .flatMap(listKeyCommands),
);

/** `labels` is a comma-separated list of key labels. */
export function pressKeys(labels: string, initialState = createEditorState()) {
  return labels.split(', ').reduce((state, label) => {
    const command = CONTROL_COMMANDS[label] ?? KEY_COMMANDS[label];
    if (!command) throw new Error(`No key has the label "${label}"`);
    return applyCommand(state, command);
  }, initialState);
}
