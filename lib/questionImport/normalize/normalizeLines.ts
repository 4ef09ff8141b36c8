/** Stage 2: rewrites the layouts that hide labels, so that the lines read as if typed plainly. */
import type { Line } from '@/lib/questionImport/text/line';

import { normalizeBullets } from './bullets';
import { unfoldLayoutTables } from './layoutTables';
import { bracketMarginMarks } from './marginMarks';
import { splitRunOnQuestions } from './runOnQuestions';

const NORMALIZERS = [unfoldLayoutTables, normalizeBullets, splitRunOnQuestions, bracketMarginMarks];

export function normalizeLines(lines: Line[]): Line[] {
  return NORMALIZERS.reduce((result, normalize) => normalize(result), lines);
}
