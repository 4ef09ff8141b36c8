import type { Paper } from '@/lib/paper/paper';
import { getPaperName } from '@/lib/paper/screenLabels';

/** Leaves space in a file name for the suffixes, which tell a key from a pupil's copy. */
const MAX_TITLE_LENGTH_BEFORE_SUFFIX = 36;

/** Names an exported copy: "Half-yearly maths - Set B - Answer key". */
export function formatDocumentTitle(paper: Paper, ...suffixes: string[]): string {
  const title = getPaperName(paper);
  const usedSuffixes = suffixes.filter(Boolean);
  if (usedSuffixes.length === 0) return title;
  return [
    [...title].slice(0, MAX_TITLE_LENGTH_BEFORE_SUFFIX).join('').trim(),
    ...usedSuffixes,
  ].join(' - ');
}
