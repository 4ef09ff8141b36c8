import type { GenerateId } from '@/lib/common/ids';
import { convertPlainText } from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import type { RichText } from '@/lib/richText/types';

import { buildEntries } from './entries/buildEntries';
import type { SplitEntry } from './entries/entry';
import { assertTextSize } from './limits';
import { normalizeLines } from './normalize/normalizeLines';
import { readLines } from './read/readLines';
import { segmentLines } from './segments/segmentLines';

/**
 * Splits a paper into its heading, sections, directions and questions, in reading order. Only
 * labels are dropped, and no answer is guessed. Throws `QuestionImportError` past a limit.
 */
export function splitQuestions(richText: RichText, generateId: GenerateId): SplitEntry[] {
  assertTextSize(getPlainText(richText));
  const lines = normalizeLines(readLines(richText.content));
  return buildEntries(segmentLines(lines), generateId);
}

/** Splits typed, pasted or scanned text. */
export function splitText(text: string, generateId: GenerateId): SplitEntry[] {
  assertTextSize(text);
  return splitQuestions(convertPlainText(text), generateId);
}
