import { useDatabaseQuery } from '@/hooks/storage/useDatabaseQuery';
import { LAST_BACKUP_TIME } from '@/lib/backup/workspaceContents';
import type { DatabaseReader } from '@/lib/storage/database';
import { readSetting } from '@/lib/storage/settingRepository';

function readLastBackupTime(reader: DatabaseReader): Promise<number | null> {
  return readSetting(reader, LAST_BACKUP_TIME);
}

/** `null` when there has been no backup, and `undefined` until the setting is read. */
export function useLastBackupTime(): number | null | undefined {
  const query = useDatabaseQuery(readLastBackupTime);
  return query.status === 'ready' ? query.value : undefined;
}
