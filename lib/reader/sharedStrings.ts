import { FileFormatError } from '@/lib/office/fileFormatError';

const ITEM_START_TAG = /<(?:\w+:)?(?:si|sstItem)\s*\/?>/;
const ITEM_END_TAG = /<\/(?:\w+:)?(?:si|sstItem)>/;
/** Captures a shared-string cell up to its value, past any formula, and the value: an index into the table. */
const STRING_CELL =
  /(\st\s*=\s*["']s["'][^<>/]*>(?:[^<]|<\/?(?:\w+:)?f\b)*<(?:\w+:)?v\b[^<>]*>\s*)(\d+)/g;

/**
 * Returns the text from each item's start tag to the next one. A lazy match up to the end tag would
 * take quadratic time in Hermes, which first scans to the end of the input.
 */
export function splitSharedStrings(xml: string): string[] {
  return xml.split(ITEM_START_TAG).slice(1);
}

/** An empty element has no end tag. */
function getItemContent(item: string): string {
  return item.slice(0, Math.max(0, item.search(ITEM_END_TAG)));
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
    return `${cellStart}${usedItems.push(`<si>${getItemContent(item)}</si>`) - 1}`;
  });
  return { worksheetXml: renumberedXml, stringsXml: `<sst>${usedItems.join('')}</sst>` };
}
