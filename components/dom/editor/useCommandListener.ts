import { useDOMImperativeHandle, type DOMImperativeFactory } from 'expo/dom';
import { useEffect, useEffectEvent, type Ref } from 'react';
import { flushSync } from 'react-dom';

import { useStableCallback } from '@/hooks/app/useStableCallback';
import type { EditorViewHandle } from '@/lib/editor/bridge';

/** Receives the native side's commands through `ref`, and calls `onReady` once it can. */
export function useCommandListener<Command>(
  ref: Ref<EditorViewHandle>,
  onCommand: (command: Command) => void,
  onReady: () => void,
): void {
  // Rendering a batch at once moves the focus to a new field before the keyboard can close.
  const runCommands = useStableCallback((commandsJson: unknown) =>
    flushSync(() => {
      for (const command of JSON.parse(String(commandsJson))) onCommand(command);
    }),
  );
  useDOMImperativeHandle(ref as Ref<DOMImperativeFactory>, () => ({ runCommands }), [runCommands]);

  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    reportReady();
  }, []);
}
