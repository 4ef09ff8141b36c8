import { useCallback, useState } from 'react';

import { showErrorToast } from '@/hooks/app/toastStore';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { readSetting, writeSetting, type SettingDefinition } from '@/lib/storage/settingRepository';

import { useWorkspace } from './useWorkspace';

/** A remembered choice. It has its default until it is read, and a change applies at once. */
export function useSetting<Value>(
  setting: SettingDefinition<Value>,
): [Value, (value: Value) => void] {
  const { database } = useWorkspace();
  const [chosenValue, setChosenValue] = useState<Value>();
  const stored = useAsyncValue(
    useCallback(() => readSetting(database, setting), [database, setting]),
  );

  function changeValue(value: Value): void {
    setChosenValue(value);
    database
      .runTransaction((transaction) => writeSetting(transaction, setting, value))
      .catch(showErrorToast);
  }

  const storedValue = stored.status === 'ready' ? stored.value : setting.defaultValue;
  return [chosenValue ?? storedValue, changeValue];
}
