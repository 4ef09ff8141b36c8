import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { CFB, read, type WorkBook, type WorkSheet } from 'xlsx';

import { openOfficeArchive, type OfficeArchive } from '@/lib/office/archive';
import { FileFormatError } from '@/lib/office/fileFormatError';
import { findMainPartPath, readRelationships } from '@/lib/office/relationships';
import { readZipDirectory } from '@/lib/office/zipDirectory';

import { findHiddenIndexes } from './hiddenIndexes';
import { applyNumberFormats } from './numberFormats';
import { selectSharedStrings, splitSharedStrings } from './sharedStrings';
import { parseNextChunk, type ChunkParser, type Sheet } from './sheet';

/** Characters of worksheet XML that are parsed in one step. */
const CHUNK_LENGTH = 60_000;
/** The parts that xlsx reads besides a worksheet and its strings. */
const SHARED_PART_PATTERN =
  /(content_types\]|docprops.\w+|(workbook|styles|metadata|person)\d*)\.xml(\.rels)?$/i;

/** Splits a worksheet between numbered rows into worksheets of about `CHUNK_LENGTH` characters. */
function splitWorksheetXml(xml: string): string[] {
  if (!xml.trimEnd().endsWith('worksheet>')) {
    throw new FileFormatError('corrupt', 'The worksheet element is not closed');
  }
  const rowStart = /<(\w+:)?row\s[^>]*\br="/g;
  const dataStartIndex = xml.search(rowStart);
  const dataEndIndex = xml.lastIndexOf('</', xml.lastIndexOf('sheetData>'));
  if (dataStartIndex < 0 || dataEndIndex < dataStartIndex) return [xml];

  const chunks: string[] = [];
  for (let startIndex = dataStartIndex; startIndex < dataEndIndex;) {
    rowStart.lastIndex = startIndex + CHUNK_LENGTH;
    const endIndex = rowStart.exec(xml)?.index ?? dataEndIndex;
    chunks.push(
      xml.slice(0, dataStartIndex) + xml.slice(startIndex, endIndex) + xml.slice(dataEndIndex),
    );
    startIndex = endIndex;
  }
  return chunks;
}

async function readSharedParts(
  archive: OfficeArchive,
  bytes: Uint8Array,
): Promise<Map<string, Uint8Array>> {
  const parts = new Map<string, Uint8Array>();
  for (const entry of readZipDirectory(bytes)) {
    const path = entry.path.replaceAll('\\', '/');
    if (!SHARED_PART_PATTERN.test(path)) continue;
    // Unlike `readBytes`, `readText` applies the size limit for XML.
    parts.set(path, utf8fromStringLoose(await archive.readText(path)));
  }
  return parts;
}

/** xlsx gets an uncompressed copy, as its own unzipping has no size limit and checks no CRC. */
function parseParts(parts: Map<string, Uint8Array>, sheetIndex: number): WorkBook {
  const container = CFB.utils.cfb_new();
  parts.forEach((content, path) => CFB.utils.cfb_add(container, path, content));
  try {
    return read(CFB.write(container, { fileType: 'zip', type: 'array' }), {
      type: 'array',
      sheets: sheetIndex,
      dense: true,
      cellFormula: false,
      cellHTML: false,
      cellNF: true,
    });
  } catch (cause) {
    throw new FileFormatError('corrupt', `The workbook cannot be parsed: ${String(cause)}`, {
      cause,
    });
  }
}

function parseWorksheet(
  parts: Map<string, Uint8Array>,
  sheetIndex: number,
  locale?: string,
): WorkSheet {
  const workbook = parseParts(parts, sheetIndex);
  const [worksheet] = Object.values(workbook.Sheets);
  if (!worksheet) throw new FileFormatError('corrupt', `Sheet ${sheetIndex} cannot be parsed`);
  applyNumberFormats(worksheet, { locale, usesDate1904: workbook.Workbook?.WBProps?.date1904 });
  return worksheet;
}

/** Lists the visible worksheets of an XLSX file. `locale` defaults to the device's. */
export async function readWorkbook(bytes: Uint8Array, locale?: string): Promise<Sheet[]> {
  const archive = await openOfficeArchive(bytes);
  const workbookPath = await findMainPartPath(archive);
  const workbook = await archive.readXml(workbookPath);
  const sheetList = workbook.children.find(({ name }) => /(^|:)sheets$/.test(name));
  if (!sheetList) throw new FileFormatError('wrongFormat', `${workbookPath} lists no sheets`);
  const relationships = await readRelationships(archive, workbookPath);
  const sharedParts = await readSharedParts(archive, bytes);
  const stringsPath = relationships.find(
    ({ type, path }) => type === 'sharedStrings' && archive.hasPart(path),
  )?.path;
  const strings = stringsPath ? splitSharedStrings(await archive.readText(stringsPath)) : [];

  async function createChunkParsers(path: string, sheetIndex: number): Promise<ChunkParser[]> {
    return splitWorksheetXml(await archive.readText(path)).map((xml) => () => {
      const { worksheetXml, stringsXml } = selectSharedStrings(xml, strings);
      const parts = new Map(sharedParts).set(path, utf8fromStringLoose(worksheetXml));
      if (stringsPath) parts.set(stringsPath, utf8fromStringLoose(stringsXml));
      return {
        worksheet: parseWorksheet(parts, sheetIndex, locale),
        rowOffset: 0,
        hidden: findHiddenIndexes(xml),
      };
    });
  }

  return sheetList.children.flatMap(({ attributes }, sheetIndex) => {
    const { name = '', state = 'visible', 'r:id': partId } = attributes;
    // A macro module is listed as a sheet with an empty id.
    if (state !== 'visible' || partId === '') return [];
    const part = relationships.find(({ id }) => id === partId);
    if (!part) throw new FileFormatError('corrupt', `Sheet "${name}" has no part`);
    if (part.type !== 'worksheet') return [];
    return {
      name,
      readFirstRows: async () => parseNextChunk(await createChunkParsers(part.path, sheetIndex)),
    };
  });
}
