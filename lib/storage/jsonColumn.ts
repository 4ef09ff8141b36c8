import type { ZodType } from 'zod';

import { UnreadableRecordError } from './errors';

/** Parses and validates a JSON column. `recordName` identifies the row in the error. */
export function parseJsonColumn<Value>(
  schema: ZodType<Value>,
  json: string,
  recordName: string,
): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new UnreadableRecordError(`${recordName} does not match its schema`, { cause });
  }
}

/** For list rows, where one unreadable record must not fail the query: returns `null` for it. */
export function tryParseJsonColumn<Value>(schema: ZodType<Value>, json: string): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
