import { useStableCallback } from '@/hooks/app/useStableCallback';
import {
  deleteSetting,
  writeSetting,
  type SettingDefinition,
} from '@/lib/storage/settingRepository';

import { useWorkspace } from './useWorkspace';

/**
 * Returns a stable function that autosaves work which is not in a record yet, so that it survives
 * the end of the process. `null` deletes the draft.
 */
export function useDraftWriter<Value>(
  setting: SettingDefinition<Value | null>,
): (draft: Value | null) => void {
  const { autosave } = useWorkspace();
  return useStableCallback((draft: Value | null) =>
    autosave.schedule(setting.key, (transaction) =>
      draft === null
        ? deleteSetting(transaction, setting.key)
        : writeSetting(transaction, setting, draft),
    ),
  );
}
