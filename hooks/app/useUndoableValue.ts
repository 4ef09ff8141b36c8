import { useState } from 'react';

export interface UndoableValue<Value> {
  value: Value;
  setValue: (value: Value) => void;
  canUndo: boolean;
  undo: () => void;
}

/** Component state that can be stepped back to each earlier value. */
export function useUndoableValue<Value>(initialValue: Value): UndoableValue<Value> {
  const [history, setHistory] = useState<Value[]>([]);
  return {
    value: history.at(-1) ?? initialValue,
    setValue: (value) => setHistory([...history, value]),
    canUndo: history.length > 0,
    undo: () => setHistory(history.slice(0, -1)),
  };
}
