import { getRecordKey, type EditableRecord, type RecordKind } from './recordStore';
import type { Workspace } from './workspace';

/** The records of `kind` whose latest edits exist only in memory. */
export function getUnsavedRecords<Value extends EditableRecord>(
  { autosave, recordStore }: Workspace,
  kind: RecordKind<Value>,
): Value[] {
  const keyPrefix = getRecordKey(kind, '');
  return Object.keys(autosave.statusStore.getState())
    .filter((key) => key.startsWith(keyPrefix))
    .flatMap((key) => recordStore.getLoadedRecord(kind, key.slice(keyPrefix.length)) ?? []);
}
