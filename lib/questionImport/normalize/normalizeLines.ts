/** Stage 2: rewrites the layouts that hide labels, so that the lines read as if typed plainly. */
import type { Line } from '@/lib/questionImport/text/line';

import { normalizeBullets } from './bullets';
import { normalizeItemLabels } from './itemLabels';
import { pairKeyRows } from './keyRows';
import { unfoldLayoutTables } from './layoutTables';
import { bracketMarginMarks } from './marginMarks';
import { removePageLabels } from './pageLabels';
import { normalizeQuestionNumbers } from './questionNumbers';
import { splitRunOnQuestions } from './runOnQuestions';
import { repairScannedLabels } from './scannedLabels';

const NORMALIZERS = [
  unfoldLayoutTables,
  removePageLabels,
  normalizeBullets,
  normalizeItemLabels,
  normalizeQuestionNumbers,
  repairScannedLabels,
  splitRunOnQuestions,
  bracketMarginMarks,
  pairKeyRows,
];

export function normalizeLines(lines: Line[]): Line[] {
  return NORMALIZERS.reduce((result, normalize) => normalize(result), lines);
}
