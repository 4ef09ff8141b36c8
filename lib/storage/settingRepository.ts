import type { ZodType } from 'zod';

import type { DatabaseReader, Transaction } from './database';
import { tryParseJsonColumn } from './jsonColumn';

/** Each feature declares its own settings. */
export interface SettingDefinition<Value> {
  key: string;
  schema: ZodType<Value>;
  /** Applies while the setting is absent or unreadable. */
  defaultValue: Value;
}

export async function readSetting<Value>(
  reader: DatabaseReader,
  setting: SettingDefinition<Value>,
): Promise<Value> {
  const row = await reader.getFirstAsync<{ value: string }>(
    'SELECT value FROM settings WHERE key = ?',
    [setting.key],
  );
  return (row && tryParseJsonColumn(setting.schema, row.value)) ?? setting.defaultValue;
}

export async function writeSetting<Value>(
  transaction: Transaction,
  setting: SettingDefinition<Value>,
  value: Value,
): Promise<void> {
  await transaction.runAsync('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
    setting.key,
    JSON.stringify(value),
  ]);
}

export async function deleteSetting(transaction: Transaction, key: string): Promise<void> {
  await transaction.runAsync('DELETE FROM settings WHERE key = ?', [key]);
}
