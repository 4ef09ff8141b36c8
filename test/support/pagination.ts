import { DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import { splitSections } from '@/lib/pagination/blocks';
import { buildFlow } from '@/lib/pagination/buildFlow';
import { paginateSections, type Fragment } from '@/lib/pagination/paginateSections';
import { resolveTextFormat } from '@/lib/pagination/textFormat';
import type { TextMeasurer } from '@/lib/pagination/textMetrics';
import { createHeading, createParagraph, createRichText } from '@/lib/richText/builders';
import { findNodes, getPlainText } from '@/lib/richText/traversal';
import type { ColumnCount, ParagraphAttrs, TopLevelNode } from '@/lib/richText/types';

export const LINE_HEIGHT = 100;
const NO_SPACING = { spaceBeforePt: 0, spaceAfterPt: 0 };

/** Creates a paragraph with one line per character. */
export function createLines(text: string, attrs: Partial<ParagraphAttrs> = {}) {
  return createParagraph(text, { ...NO_SPACING, ...attrs });
}

export function createTitle(text: string) {
  return createHeading(2, text, NO_SPACING);
}

export function createSectionBreak(columns: ColumnCount) {
  return { type: 'sectionBreak', attrs: { columns } } as const;
}

export function createFloatedPicture(text: string, heightPt: number) {
  const attrs = { filePath: 'a.png', widthPt: 9, heightPt, wrap: 'left' } as const;
  return createParagraph([{ type: 'picture', attrs }, text], NO_SPACING);
}

/** Sets every character on a line of its own. A picture floats, `heightPt` lines high. */
export const characterMeasurer: TextMeasurer = {
  prepareBlocks: () => undefined,
  measureBlock(block) {
    const format = resolveTextFormat(block, 12);
    const area = { left: format.left, width: format.width };
    return {
      format,
      lines: [...(getPlainText(block.node) || ' ')].map((_, index) => ({
        ...area,
        from: index,
        to: index + 1,
        top: index * LINE_HEIGHT,
        height: LINE_HEIGHT,
      })),
      floats: findNodes(block.node, 'picture').map(({ attrs }) => ({
        ...area,
        side: 'left',
        offset: 0,
        top: 0,
        height: attrs.heightPt * LINE_HEIGHT,
      })),
      tabWidthsByOffset: {},
      gutter: null,
      isLabelHanging: true,
    };
  },
};

export function createPrintable(
  content: TopLevelNode[],
  fields: Partial<PrintableDocument> = {},
): PrintableDocument {
  return {
    title: 'Unit test',
    body: createRichText(content),
    pageSetup: DEFAULT_PAGE_SETUP,
    columnCount: 1,
    footer: { text: '', pageNumberPattern: '' },
    ...fields,
  };
}

/** Paginates for pages that hold `lineCount` lines. */
export function paginateContent(
  content: TopLevelNode[],
  lineCount: number,
  columnCount: ColumnCount = 1,
  options: Partial<PrintableDocument> = {},
) {
  const flows = splitSections(createPrintable(content, { columnCount })).map((section) => ({
    ...section,
    ...buildFlow(section.blocks, characterMeasurer),
  }));
  return paginateSections(flows, lineCount * LINE_HEIGHT, options);
}

export function getFragmentText({ boxes }: Fragment) {
  return boxes
    .map(({ content }) =>
      content.kind === 'line' ? getPlainText(content.block.node).charAt(content.line.from) : '',
    )
    .join('');
}

/** Returns the text of each page, with `|` between columns and `/` between sections. */
export function describePages(...parameters: Parameters<typeof paginateContent>) {
  const pages: string[] = [];
  for (const fragment of paginateContent(...parameters)) {
    const previousText = pages[fragment.pageIndex];
    const separator = fragment.columnIndex > 0 ? '|' : '/';
    pages[fragment.pageIndex] =
      (previousText === undefined ? '' : previousText + separator) + getFragmentText(fragment);
  }
  return pages;
}
