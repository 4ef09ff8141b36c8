import { latexToMath } from 'docx/math';
import { array, assert, constantFrom, oneof, property, string } from 'fast-check';

import keyFaces from '@/assets/mathKeyFaces.json';
import { renderKeyFaces } from '@/dev/math/renderKeyFaces';
import { getCaretKey, listCarets } from '@/lib/math/expression/caret';
import { parseLatex } from '@/lib/math/expression/parseLatex';
import { applyCommand, createEditorState, type Draft } from '@/lib/math/keyboard/editorState';
import { layoutExpression } from '@/lib/math/keyboard/previewEngine';
import { buildTextLatex } from '@/lib/math/keyboard/templates';
import { renderEquation } from '@/lib/math/renderEquation';
import { CONTROL_COMMANDS, KEY_COMMANDS } from '@/test/support/mathKeys';

const RUN_OPTIONS = { seed: 3, numRuns: 300 };

const keyCommands = Object.values(KEY_COMMANDS);
const templateCommands = keyCommands.filter(
  (command) => command.type !== 'insertLatex' || /\{|\\left/.test(command.latex),
);
const commandSequences = array(
  oneof(
    constantFrom(...keyCommands),
    constantFrom(...templateCommands),
    constantFrom(...Object.values(CONTROL_COMMANDS)),
    constantFrom(CONTROL_COMMANDS['Move left']!, CONTROL_COMMANDS.Backspace!),
  ),
  { maxLength: 30, size: 'max' },
);

function assertForAnyKeySequence(checkDraft: (draft: Draft) => void) {
  assert(
    property(commandSequences, (commands) =>
      checkDraft(commands.reduce(applyCommand, createEditorState()).draft),
    ),
    RUN_OPTIONS,
  );
}

test('any key sequence gives LaTeX that renders', () => {
  assertForAnyKeySequence(({ latex }) => {
    expect(renderEquation(latex, false).status).toBe('rendered');
  });
});

test('any key sequence gives LaTeX that parses back to the same tree', () => {
  assertForAnyKeySequence(({ latex, expression }) => {
    expect(parseLatex(latex)).toEqual(expression!.root);
  });
});

test('any key sequence leaves the caret at a position that the preview shows', () => {
  assertForAnyKeySequence(({ expression }) => {
    const caretKeys = layoutExpression(expression!.root).caretBoxes.map((box) => box.caretKey);
    expect(caretKeys).toContain(getCaretKey(expression!.caret));
  });
});

test('the preview of any key sequence locates each caret position once', () => {
  assertForAnyKeySequence(({ expression }) => {
    const carets = layoutExpression(expression!.root).caretBoxes.map((box) => box.caret);
    expect(carets).toEqual(listCarets(expression!.root));
  });
});

test('the output of every key converts to a Word equation', () => {
  for (const command of keyCommands) {
    const { latex } = applyCommand(createEditorState(), command).draft;
    expect(() => latexToMath(latex)).not.toThrow();
  }
});

test('any typed text renders as one unit', () => {
  assert(
    property(string({ minLength: 1 }), (text) => {
      const latex = buildTextLatex(text);
      expect(renderEquation(latex, false).status).toBe('rendered');
      expect(parseLatex(latex)).toEqual([{ type: 'atom', latex }]);
    }),
    RUN_OPTIONS,
  );
});

test('the stored key faces match the output of "npm run key-faces"', () => {
  expect(keyFaces).toEqual(renderKeyFaces());
});

test('every key face renders', () => {
  expect(Object.entries(keyFaces).filter(([, face]) => face.pathData === '')).toEqual([]);
});
