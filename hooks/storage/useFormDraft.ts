import { useState } from 'react';

import type { Database, Transaction } from '@/lib/storage/database';

import { useWorkspace } from './useWorkspace';

/** The values that were submitted but not saved, by form key. */
const retainedValuesByDatabase = new WeakMap<Database, Map<string, unknown>>();

function getRetainedValues(database: Database): Map<string, unknown> {
  const values = retainedValuesByDatabase.get(database) ?? new Map<string, unknown>();
  retainedValuesByDatabase.set(database, values);
  return values;
}

export interface FormDraft<Value> {
  value: Value;
  setValue: (value: Value) => void;
  hasChanges: boolean;
  /** True while the value outlives the form. */
  isRetained: boolean;
  /** Keeps the value and its later edits in memory, until `releaseValue`. */
  retainValue: () => void;
  releaseValue: () => void;
  /** Runs `write` in a transaction. If that rejects, the value is retained. */
  save: <Result>(write: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
}

/**
 * The value of a form that has a Save button. After a failed save, such as with full storage, the
 * next form with the same `key` opens with the unsaved value in place of `initialValue`.
 */
export function useFormDraft<Value>(key: string, initialValue: Value): FormDraft<Value> {
  const { database } = useWorkspace();
  const retainedValues = getRetainedValues(database) as Map<string, Value>;
  const [value, setValue] = useState(retainedValues.get(key) ?? initialValue);
  const [isRetained, setIsRetained] = useState(retainedValues.has(key));

  function retainValue(): void {
    retainedValues.set(key, value);
    setIsRetained(true);
  }

  function releaseValue(): void {
    retainedValues.delete(key);
    setIsRetained(false);
  }

  return {
    value,
    setValue(nextValue) {
      if (retainedValues.has(key)) retainedValues.set(key, nextValue);
      setValue(nextValue);
    },
    hasChanges: JSON.stringify(value) !== JSON.stringify(initialValue),
    isRetained,
    retainValue,
    releaseValue,
    async save(write) {
      retainValue();
      const result = await database.runTransaction(write);
      releaseValue();
      return result;
    },
  };
}
