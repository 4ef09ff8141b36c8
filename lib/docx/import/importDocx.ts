import type { GenerateId } from '@/lib/common/ids';
import type { ProgressListener } from '@/lib/common/scheduling';
import { FileFormatError } from '@/lib/office/fileFormatError';
import { findChild, parseXml, type XmlElement } from '@/lib/office/xml';
import { createRichText } from '@/lib/richText/builders';
import type { TopLevelNode } from '@/lib/richText/types';

import { isAtColumnTop } from '../conventions';
import { createProgressReporter, type ProgressReporter } from '../progress';
import { fitToColumns } from './fitToColumns';
import { FontUsage } from './fontUsage';
import { readHeadersAndFooters } from './headersAndFooters';
import type { FlatBlock, ImportContext } from './importContext';
import { groupLosses, type ImportedDocx, type ImportedPicture } from './importedDocx';
import { ListCounter } from './listCounter';
import { nestLists } from './nestLists';
import { readNotes } from './notes';
import { readColumnCount, readPageSetup, resolveSectionBreaks } from './pageLayout';
import { isFillColor } from './properties';
import { splitBody } from './splitBody';
import { StyleSheet } from './styleSheet';
import {
  createPartContext,
  findPartPath,
  openWordPackage,
  readBlocks,
  type WordPackage,
} from './wordPackage';

/** The share of an import that precedes unpacking the pictures. */
const BODY_SHARE = 0.9;

export interface ImportOptions {
  generateId: GenerateId;
  onProgress?: ProgressListener;
}

async function createImportContext(
  wordPackage: WordPackage,
  generateId: GenerateId,
): Promise<ImportContext> {
  async function readOptionalPart(type: string): Promise<XmlElement | undefined> {
    const partPath = findPartPath(wordPackage, type);
    return partPath ? wordPackage.archive.readXml(partPath) : undefined;
  }
  return {
    generateId,
    styleSheet: new StyleSheet(await readOptionalPart('styles')),
    listCounter: new ListCounter(await readOptionalPart('numbering')),
    fontUsage: new FontUsage(),
    losses: [],
    pictures: new Map(),
    noteReferences: [],
    sections: [],
  };
}

async function readBody(
  wordPackage: WordPackage,
  context: ImportContext,
  reportProgress: ProgressReporter,
): Promise<TopLevelNode[]> {
  const { archive, mainPartPath } = wordPackage;
  const chunks = splitBody(await archive.readText(mainPartPath));
  const partContext = await createPartContext(wordPackage, mainPartPath, 'body', context);
  const blocks: FlatBlock[][] = [];
  for (const [index, chunk] of chunks.entries()) {
    await reportProgress((BODY_SHARE * index) / chunks.length);
    const root = parseXml(chunk);
    const body = findChild(root, 'w:body');
    if (!body) throw new FileFormatError('wrongFormat', `${mainPartPath} has no w:body element`);
    const pageColor = findChild(root, 'w:background')?.attributes['w:color'];
    blocks.push(await readBlocks(body, { ...partContext, hasBackground: isFillColor(pageColor) }));
  }
  return resolveSectionBreaks(nestLists(blocks.flat()), context);
}

async function readPictures(
  { archive }: WordPackage,
  context: ImportContext,
  reportProgress: ProgressReporter,
): Promise<ImportedPicture[]> {
  const pictures: ImportedPicture[] = [];
  const bytesByPartPath = new Map<string, Uint8Array>();
  for (const { partPath, ...picture } of context.pictures.values()) {
    await reportProgress(BODY_SHARE + ((1 - BODY_SHARE) * pictures.length) / context.pictures.size);
    const bytes = bytesByPartPath.get(partPath) ?? (await archive.readBytes(partPath));
    bytesByPartPath.set(partPath, bytes);
    pictures.push({ ...picture, bytes });
  }
  return pictures;
}

/** No space prints at the top of a column, so a heading there can take the default. */
function restoreHeadingSpaces(nodes: TopLevelNode[]): void {
  nodes.forEach((node, index) => {
    if (node.type === 'heading' && isAtColumnTop(nodes, index)) node.attrs.spaceBeforePt = null;
  });
}

/** Converts a Word file to rich text, and stores nothing. Throws FileFormatError for a bad file. */
export async function importDocx(
  bytes: Uint8Array,
  { generateId, onProgress }: ImportOptions,
): Promise<ImportedDocx> {
  const reportProgress = createProgressReporter(onProgress);
  const wordPackage = await openWordPackage(bytes);
  const context = await createImportContext(wordPackage, generateId);

  const bodyNodes = await readBody(wordPackage, context, reportProgress);
  const footnotes = await readNotes(wordPackage, 'footnote', context);
  const endnotes = await readNotes(wordPackage, 'endnote', context);
  const { footer, leadingNodes, trailingNodes } = await readHeadersAndFooters(wordPackage, context);
  const nodes = [...leadingNodes, ...bodyNodes, ...footnotes, ...endnotes, ...trailingNodes];
  restoreHeadingSpaces(nodes);

  const pageSetup = readPageSetup(context);
  const columnCount = readColumnCount(context.sections[0], context);
  fitToColumns(nodes, pageSetup, columnCount);
  const pictures = await readPictures(wordPackage, context, reportProgress);
  onProgress?.(1);
  return {
    content: { body: createRichText(nodes), pageSetup, columnCount, footer },
    pictures,
    losses: groupLosses(context.losses),
  };
}
