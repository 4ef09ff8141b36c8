import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Autosave } from './autosave';
import type { DatabaseReader, Transaction } from './database';

export interface EditableRecord {
  id: string;
  updatedAt: number;
}

/** How one kind of record is read and written. Declare each as a module constant. */
export interface RecordKind<Value extends EditableRecord> {
  name: string;
  read(reader: DatabaseReader, id: string): Promise<Value | null>;
  write(transaction: Transaction, value: Value): Promise<void>;
}

/** Returns the edited value, or its argument when nothing changes. */
export type RecordUpdater<Value> = (value: Value) => Value;

export function getRecordKey(kind: { name: string }, id: string): string {
  return `${kind.name}:${id}`;
}

/**
 * The current value of each record that is open in a screen or has unsaved edits. Screens that
 * show the same record share one value, and every edit goes to the autosave.
 */
export class RecordStore {
  readonly valueStore: StoreApi<Record<string, EditableRecord | undefined>> = createStore(
    () => ({}),
  );
  private readonly retainCounts = new Map<string, number>();

  constructor(
    private readonly reader: DatabaseReader,
    private readonly autosave: Autosave,
    private readonly getCurrentTime: () => number,
  ) {
    autosave.statusStore.subscribe(() => this.evictUnusedRecords());
  }

  /** Keeps the record in memory until the returned function is called, which also saves it. */
  retainRecord(key: string): () => void {
    this.retainCounts.set(key, (this.retainCounts.get(key) ?? 0) + 1);
    return () => {
      this.retainCounts.set(key, (this.retainCounts.get(key) ?? 0) - 1);
      this.evictUnusedRecords();
      void this.autosave.flush();
    };
  }

  /** Returns the latest value, including unsaved edits, or `null` when there is no such record. */
  async loadRecord<Value extends EditableRecord>(
    kind: RecordKind<Value>,
    id: string,
  ): Promise<Value | null> {
    const storedValue = this.getLoadedRecord(kind, id) ?? (await kind.read(this.reader, id));
    // Another screen may have loaded and edited the record during the read.
    const value = this.getLoadedRecord(kind, id) ?? storedValue;
    const key = getRecordKey(kind, id);
    if (value && this.retainCounts.get(key)) this.valueStore.setState({ [key]: value });
    return value;
  }

  getLoadedRecord<Value extends EditableRecord>(
    kind: RecordKind<Value>,
    id: string,
  ): Value | undefined {
    return this.valueStore.getState()[getRecordKey(kind, id)] as Value | undefined;
  }

  /** Adds or replaces a record. It can be opened and edited at once, even when storage is full. */
  putRecord<Value extends EditableRecord>(kind: RecordKind<Value>, record: Value): void {
    const key = getRecordKey(kind, record.id);
    const value = { ...record, updatedAt: this.getCurrentTime() };
    this.autosave.schedule(key, (transaction) => kind.write(transaction, value));
    this.valueStore.setState({ [key]: value });
  }

  private updateLoadedRecord<Value extends EditableRecord>(
    kind: RecordKind<Value>,
    id: string,
    updater: RecordUpdater<Value>,
  ): void {
    const value = this.getLoadedRecord(kind, id);
    if (!value) return;
    const editedValue = updater(value);
    if (editedValue !== value) this.putRecord(kind, editedValue);
  }

  /** Edits a record: synchronously when it is loaded, otherwise after reading it. */
  async updateRecord<Value extends EditableRecord>(
    kind: RecordKind<Value>,
    id: string,
    updater: RecordUpdater<Value>,
  ): Promise<void> {
    if (this.getLoadedRecord(kind, id)) return this.updateLoadedRecord(kind, id, updater);
    const releaseRecord = this.retainRecord(getRecordKey(kind, id));
    try {
      await this.loadRecord(kind, id);
      this.updateLoadedRecord(kind, id, updater);
    } finally {
      releaseRecord();
    }
  }

  private evictUnusedRecords(): void {
    const unsavedKeys = this.autosave.statusStore.getState();
    const usedEntries = Object.entries(this.valueStore.getState()).filter(
      ([key]) => this.retainCounts.get(key) || unsavedKeys[key],
    );
    this.valueStore.setState(Object.fromEntries(usedEntries), true);
  }
}
