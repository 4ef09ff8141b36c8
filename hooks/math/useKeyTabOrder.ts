import { useCallback } from 'react';
import { z } from 'zod';

import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { KEY_TABS, type KeyTab } from '@/lib/math/keyboard/keyLayout';
import { runOptionalWrite } from '@/lib/storage/optionalWrite';
import { readSetting, writeSetting, type SettingDefinition } from '@/lib/storage/settingRepository';

const GENERAL_TABS: KeyTab[] = ['letters', 'symbols'];
const SUBJECT_TABS = KEY_TABS.filter((tab) => tab !== 'basic' && !GENERAL_TABS.includes(tab));

const RECENT_TAB: SettingDefinition<KeyTab> = {
  key: 'math.recentTab',
  schema: z.enum(SUBJECT_TABS),
  defaultValue: 'trigonometry',
};

/** Lists the tabs after Basic. The subject tab last used in an earlier equation needs no scroll. */
export function useKeyTabOrder(): {
  scrollingTabs: KeyTab[];
  saveRecentTab: (tab: KeyTab) => void;
} {
  const { database } = useWorkspace();
  const stored = useAsyncValue(useCallback(() => readSetting(database, RECENT_TAB), [database]));
  const recentTab = stored.status === 'ready' ? stored.value : RECENT_TAB.defaultValue;

  function saveRecentTab(tab: KeyTab): void {
    if (!SUBJECT_TABS.includes(tab)) return;
    runOptionalWrite(database, (transaction) => writeSetting(transaction, RECENT_TAB, tab));
  }

  return {
    scrollingTabs: [...new Set([...GENERAL_TABS, recentTab, ...SUBJECT_TABS])],
    saveRecentTab,
  };
}
