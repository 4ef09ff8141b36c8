import { useMemo, useState } from 'react';

import { useAsyncValue, type AsyncValue } from '@/hooks/app/useAsyncValue';
import { useStableCallback } from '@/hooks/app/useStableCallback';
import { yieldToEventLoop } from '@/lib/common/scheduling';
import {
  applyCommand,
  createEditorState,
  type EditorState,
  type EquationCommand,
} from '@/lib/math/keyboard/editorState';
import type { PreviewLayout } from '@/lib/math/keyboard/previewLayout';

type PreviewEngine = typeof import('@/lib/math/keyboard/previewEngine');

export interface EquationEditorModel {
  state: EditorState;
  engine: AsyncValue<PreviewEngine>;
  /** `null` until the engine is ready, and for unsupported LaTeX. */
  layout: PreviewLayout | null;
  isUnsupported: boolean;
  /** These three are stable. */
  dispatch: (command: EquationCommand) => void;
  setSource: (latex: string) => void;
  insertSource: (latex: string) => void;
}

async function loadEngine(): Promise<PreviewEngine> {
  // Evaluating MathJax blocks the JavaScript thread, so the keyboard is mounted first.
  await yieldToEventLoop();
  return import('@/lib/math/keyboard/previewEngine');
}

/** Holds the equation being edited, with its history and its preview. */
export function useEquationEditor(initialLatex: string): EquationEditorModel {
  const engine = useAsyncValue(loadEngine);
  const readyEngine = engine.status === 'ready' ? engine.value : null;
  const initialState = useMemo(
    () => createEditorState(initialLatex, initialLatex ? readyEngine?.openLatex(initialLatex) : []),
    [readyEngine, initialLatex],
  );
  const [editedState, setEditedState] = useState<EditorState | null>(null);
  const state = editedState ?? initialState;

  const root = state.draft.expression?.root;
  const layout = useMemo(
    () => (root && readyEngine ? readyEngine.tryLayoutExpression(root) : null),
    [readyEngine, root],
  );

  const dispatch = useStableCallback((command: EquationCommand) => {
    // A stored equation has no tree to edit until the engine has opened it.
    if (initialLatex && !readyEngine) return;
    setEditedState((current) => applyCommand(current ?? initialState, command));
  });
  const setSource = useStableCallback((latex: string) => {
    if (readyEngine) dispatch({ type: 'setSource', latex, root: readyEngine.openLatex(latex) });
  });
  const insertSource = useStableCallback((latex: string) => {
    const nodes = readyEngine?.openLatex(latex);
    if (nodes) dispatch({ type: 'insertNodes', nodes });
  });

  const isUnsupported = readyEngine !== null && layout === null;
  return { state, engine, layout, isUnsupported, dispatch, setSource, insertSource };
}
