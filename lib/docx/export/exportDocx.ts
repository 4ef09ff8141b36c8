import { Document, Packer, type FileChild } from 'docx';

import type { ProgressListener } from '@/lib/common/scheduling';
import { calculateColumnWidthPt, PAGE_DIMENSIONS } from '@/lib/page/pageSetup';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { RichTextAssets } from '@/lib/richText/assets';
import { DEFAULT_TAB_WIDTH_PT } from '@/lib/richText/attributes';
import type { ColumnCount, TopLevelNode } from '@/lib/richText/types';

import { findColumnStartNodes } from '../columnStarts';
import { isAtColumnTop } from '../conventions';
import { createProgressReporter, type ProgressReporter } from '../progress';
import { convertToTwips } from '../units';
import { convertBlock } from './blocks';
import { ComponentCache } from './componentCache';
import { createContainer, type ExportContext } from './exportContext';
import { ListRegistry } from './listRegistry';
import { buildFooter, buildSectionProperties } from './sections';
import { createBreak, createSpacer } from './spacers';
import { buildStyles } from './styles';
import { removeInvalidCharacters } from './xmlText';

const AUTHOR_NAME = 'Chalkleaf';
/** Word 2010 layout. In later modes LibreOffice hides marks that are tabbed into an end indent. */
const COMPATIBILITY_VERSION = 14;
/** The share of an export that precedes packing. */
const CONVERSION_SHARE = 0.5;

export interface ExportOptions extends Pick<ExportContext, 'rasterizeEquation'> {
  /** From `findColumnStartIndexes`. */
  columnStartIndexes?: number[];
  onProgress?: ProgressListener;
}

interface Section {
  columnCount: ColumnCount;
  children: FileChild[];
}

/** Word leaves a heading's space even at the top of a column. */
function removeSpaceAtColumnTops(nodes: TopLevelNode[]): TopLevelNode[] {
  return nodes.map((node, index) =>
    node.type === 'heading' && isAtColumnTop(nodes, index)
      ? { ...node, attrs: { ...node.attrs, spaceBeforePt: 0 } }
      : node,
  );
}

async function convertSections(
  { body, columnCount, pageSetup }: PrintableDocument,
  context: ExportContext,
  reportProgress: ProgressReporter,
): Promise<Section[]> {
  let section: Section = { columnCount, children: [] };
  const sections = [section];
  for (const [index, node] of removeSpaceAtColumnTops(body.content).entries()) {
    switch (node.type) {
      case 'sectionBreak':
        // This paragraph carries the section's properties.
        section.children.push(createSpacer());
        section = { columnCount: node.attrs.columns, children: [] };
        sections.push(section);
        break;
      case 'pageBreak':
      case 'columnBreak':
        section.children.push(createBreak(node.type));
        break;
      default: {
        const container = createContainer(calculateColumnWidthPt(pageSetup, section.columnCount));
        section.children.push(...convertBlock(node, container, context));
      }
    }
    await reportProgress((CONVERSION_SHARE * (index + 1)) / body.content.length);
  }
  return sections;
}

/** Writes `printable` as an editable Word file. */
export async function exportDocx(
  printable: PrintableDocument,
  assets: RichTextAssets,
  { rasterizeEquation, columnStartIndexes = [], onProgress }: ExportOptions,
): Promise<Uint8Array> {
  const { pageSetup } = printable;
  const { pageSize, marginsPt } = pageSetup;
  const listRegistry = new ListRegistry();
  const context: ExportContext = {
    pageSetup,
    textHeightPt: PAGE_DIMENSIONS[pageSize].heightPt - marginsPt.top - marginsPt.bottom,
    assets,
    rasterizeEquation,
    listRegistry,
    componentCache: new ComponentCache(),
    columnStartNodes: findColumnStartNodes(printable, columnStartIndexes),
  };
  const sections = await convertSections(printable, context, createProgressReporter(onProgress));

  const file = new Document({
    title: removeInvalidCharacters(printable.title),
    creator: AUTHOR_NAME,
    lastModifiedBy: AUTHOR_NAME,
    compatibility: { version: COMPATIBILITY_VERSION },
    defaultTabStop: convertToTwips(DEFAULT_TAB_WIDTH_PT),
    styles: buildStyles(pageSetup),
    numbering: { config: listRegistry.definitions },
    sections: sections.map(({ columnCount, children }, index) => ({
      properties: buildSectionProperties(pageSetup, columnCount),
      // Later sections inherit the footer.
      footers: index === 0 ? { default: buildFooter(printable) } : undefined,
      children,
    })),
  });
  // `Packer.toBuffer` needs Node's Buffer, which Hermes lacks.
  const bytes = new Uint8Array(await Packer.toArrayBuffer(file));
  onProgress?.(1);
  return bytes;
}
