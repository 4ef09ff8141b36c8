import type { PrintableDocument } from '@/lib/page/printableDocument';
import { splitSections, type Block } from '@/lib/pagination/blocks';
import type { DocumentLayout } from '@/lib/pagination/layOutDocument';
import type { Fragment } from '@/lib/pagination/paginateSections';

function hasWrappedImage({ boxes }: Fragment): boolean {
  return boxes.some(({ content }) => content.kind === 'float');
}

/** Returns the first of `blocks` that starts after `column`, unless a break already ends it. */
function findNextBlock({ boxes }: Fragment, blocks: Block[]): Block | undefined {
  const lastIndex = Math.max(...boxes.map(({ content }) => blocks.indexOf(content.block)));
  return lastIndex < 0 || blocks[lastIndex]?.kind === 'break' ? undefined : blocks[lastIndex + 1];
}

/**
 * When LibreOffice balances the columns before a section break, it leaves a wrapped image behind in
 * the first one. This lists the blocks that start such columns, as indexes into the blocks of all
 * sections, so that the export can break the columns there for it.
 */
export function findColumnStartIndexes({ sections, pages }: DocumentLayout): number[] {
  const blocks = sections.flatMap((section) => section.blocks);
  const fragments = pages.flat();
  return sections.slice(0, -1).flatMap((section, sectionIndex) => {
    const sectionFragments = fragments.filter((fragment) => fragment.sectionIndex === sectionIndex);
    const lastPageIndex = sectionFragments.at(-1)?.pageIndex;
    const columns = sectionFragments.filter(({ pageIndex }) => pageIndex === lastPageIndex);
    return columns
      .slice(0, Math.max(0, columns.findLastIndex(hasWrappedImage)))
      .flatMap((column) => findNextBlock(column, section.blocks) ?? [])
      .map((block) => blocks.indexOf(block));
  });
}

export function findColumnStartNodes(
  printable: PrintableDocument,
  columnStartIndexes: number[],
): Set<Block['node']> {
  if (columnStartIndexes.length === 0) return new Set();
  const blocks = splitSections(printable).flatMap((section) => section.blocks);
  return new Set(columnStartIndexes.flatMap((index) => blocks[index]?.node ?? []));
}
