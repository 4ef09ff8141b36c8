import { createRange } from '@/lib/common/createRange';
import type { DocumentLayout } from '@/lib/pagination/layOutDocument';
import { COLUMN_GAP, type Rectangle } from '@/lib/pagination/pageGeometry';

/** Returns the columns at the end of a page that no text has reached, in page coordinates. */
export function locateEmptyColumns(
  { pages, sections, geometry: { content } }: DocumentLayout,
  pageIndex: number,
): Rectangle[] {
  const lastFragment = pages[pageIndex]?.at(-1);
  if (!lastFragment) return [];
  const { sectionIndex, columnIndex, top, width } = lastFragment;
  const emptyColumnCount = (sections[sectionIndex]?.columnCount ?? 1) - columnIndex - 1;
  return createRange(emptyColumnCount, columnIndex + 1).map((index) => ({
    left: content.left + index * (width + COLUMN_GAP),
    top: content.top + top,
    width,
    height: content.height - top,
  }));
}
