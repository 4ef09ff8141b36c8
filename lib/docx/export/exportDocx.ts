import { ColumnBreak, Document, Packer, PageBreak, Table, type Paragraph } from 'docx';

import type { ProgressListener } from '@/lib/common/scheduling';
import { calculateColumnWidthPt } from '@/lib/page/pageSetup';
import type { PrintableDocument } from '@/lib/page/printableDocument';
import type { RichTextAssets } from '@/lib/richText/assets';
import { DEFAULT_TAB_WIDTH_PT } from '@/lib/richText/attributes';
import type { ColumnCount } from '@/lib/richText/types';

import { createProgressReporter, type ProgressReporter } from '../progress';
import { convertToTwips } from '../units';
import { convertBlock } from './blocks';
import { createContainer, type ExportContext } from './exportContext';
import { ListRegistry } from './listRegistry';
import { createSpacer } from './paragraphs';
import { buildFooter, buildSectionProperties } from './sections';
import { buildStyles } from './styles';
import { removeInvalidCharacters } from './xmlText';

const AUTHOR_NAME = 'Chalkleaf';
/** Word 2010 layout. In later modes LibreOffice hides marks that are tabbed into an end indent. */
const COMPATIBILITY_VERSION = 14;
/** The share of an export that precedes packing. */
const CONVERSION_SHARE = 0.5;

export interface ExportOptions extends Pick<ExportContext, 'rasterizeEquation'> {
  onProgress?: ProgressListener;
}

interface Section {
  columnCount: ColumnCount;
  children: (Paragraph | Table)[];
}

async function convertSections(
  { body, columnCount, pageSetup }: PrintableDocument,
  context: ExportContext,
  reportProgress: ProgressReporter,
): Promise<Section[]> {
  let section: Section = { columnCount, children: [] };
  const sections = [section];
  for (const [index, node] of body.content.entries()) {
    switch (node.type) {
      case 'sectionBreak':
        section = { columnCount: node.attrs.columns, children: [] };
        sections.push(section);
        break;
      case 'pageBreak':
        section.children.push(createSpacer({ children: [new PageBreak()] }));
        break;
      case 'columnBreak':
        section.children.push(createSpacer({ children: [new ColumnBreak()] }));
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

/**
 * A section's properties go on its last paragraph. If that is the spacer after a table, LibreOffice
 * drops it and moves the table out of the section's columns.
 */
function addSectionEnd(children: Section['children']): Section['children'] {
  const needsSpacer = children.length === 0 || children.at(-2) instanceof Table;
  return needsSpacer ? [...children, createSpacer()] : children;
}

/** Writes `printable` as an editable Word file. */
export async function exportDocx(
  printable: PrintableDocument,
  assets: RichTextAssets,
  { rasterizeEquation, onProgress }: ExportOptions,
): Promise<Uint8Array> {
  const { pageSetup } = printable;
  const listRegistry = new ListRegistry();
  const context: ExportContext = {
    pageSetup,
    assets,
    rasterizeEquation,
    listRegistry,
    convertedEquations: new Map(),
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
      children: addSectionEnd(children),
    })),
  });
  // `Packer.toBuffer` needs Node's Buffer, which Hermes lacks.
  const bytes = new Uint8Array(await Packer.toArrayBuffer(file));
  onProgress?.(1);
  return bytes;
}
