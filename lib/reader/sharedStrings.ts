import { FileFormatError } from '@/lib/office/fileFormatError';

const STRING_ITEM = /<((?:\w+:)?(?:si|sstItem))\s*(?:\/>|>([^]*?)<\/\1>)/g;
/** Captures a shared-string cell up to its value, past any formula, and the value: an index into the table. */
const STRING_CELL =
  /(\st\s*=\s*["']s["'][^<>/]*>(?:[^<]|<\/?(?:\w+:)?f\b)*<(?:\w+:)?v\b[^<>]*>\s*)(\d+)/g;

/** Returns the unparsed content of each item in a shared strings part. */
export function splitSharedStrings(xml: string): string[] {
  return Array.from(xml.matchAll(STRING_ITEM), (match) => match[2] ?? '');
}

/**
 * Gives `worksheetXml` a table of only the strings that it uses. xlsx would otherwise parse all of
 * a workbook's strings for each chunk of rows.
 */
export function selectSharedStrings(
  worksheetXml: string,
  items: string[],
): { worksheetXml: string; stringsXml: string } {
  const usedItems: string[] = [];
  const renumberedXml = worksheetXml.replace(STRING_CELL, (_, cellStart: string, index: string) => {
    const item = items[Number(index)];
    if (item === undefined) {
      throw new FileFormatError('corrupt', `Shared string ${index} of ${items.length} is missing`);
    }
    return `${cellStart}${usedItems.push(`<si>${item}</si>`) - 1}`;
  });
  return { worksheetXml: renumberedXml, stringsXml: `<sst>${usedItems.join('')}</sst>` };
}
