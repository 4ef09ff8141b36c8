import { getBottom } from '@/lib/pagination/pageGeometry';

import type { EditorLayout } from './editorLayout';

export interface LocatedSectionBreak {
  position: number;
  pageIndex: number;
  /** The bottom of the content before the break, in canvas coordinates. */
  top: number;
}

export function locateSectionBreaks({
  pages,
  geometry,
  pagePitch,
  sectionBreakPositions,
}: EditorLayout): LocatedSectionBreak[] {
  const fragments = pages.flat();
  return sectionBreakPositions.map((position, breakIndex) => {
    const pageIndex =
      fragments.findLast(({ sectionIndex }) => sectionIndex <= breakIndex)?.pageIndex ?? 0;
    const columns = (pages[pageIndex] ?? []).filter(
      ({ sectionIndex }) => sectionIndex <= breakIndex,
    );
    const contentBottom = geometry.content.top + Math.max(0, ...columns.map(getBottom));
    return { position, pageIndex, top: pageIndex * pagePitch + contentBottom };
  });
}
