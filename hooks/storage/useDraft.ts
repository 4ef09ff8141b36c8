import { useMemo } from 'react';

import {
  deleteSetting,
  readSetting,
  writeSetting,
  type SettingDefinition,
} from '@/lib/storage/settingRepository';

import { useWorkspace } from './useWorkspace';

export interface DraftAccess<Value> {
  readDraft: () => Promise<Value | null>;
  /** `null` deletes the draft, without the autosave's delay. */
  writeDraft: (draft: Value | null) => void;
}

/** Autosaves work that is not in a record yet, so that it survives the end of the process. */
export function useDraft<Value>(setting: SettingDefinition<Value | null>): DraftAccess<Value> {
  const { autosave, database } = useWorkspace();

  return useMemo(
    () => ({
      async readDraft() {
        // The editor that closed last may still be deleting its draft.
        const isWritePending = setting.key in autosave.statusStore.getState();
        return isWritePending ? null : readSetting(database, setting);
      },
      writeDraft(draft) {
        autosave.schedule(setting.key, (transaction) =>
          draft === null
            ? deleteSetting(transaction, setting.key)
            : writeSetting(transaction, setting, draft),
        );
        if (draft === null) void autosave.flush();
      },
    }),
    [autosave, database, setting],
  );
}
