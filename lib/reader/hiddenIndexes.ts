import { MAX_COLUMN_COUNT, type HiddenIndexes } from './sheet';

const HIDDEN_ELEMENT = /<(?:\w+:)?(row|col)\s[^<>]*\bhidden=["'](?:1|true)["'][^<>]*>/g;

/** Converts a one-based attribute of `startTag` to an index. */
function readIndex(startTag: string, attributeName: string): number {
  return Number(new RegExp(`\\s${attributeName}=["'](\\d+)`).exec(startTag)?.[1]) - 1;
}

/** xlsx reports these only with `cellStyles`, which also creates a cell for each styled blank. */
export function findHiddenIndexes(worksheetXml: string): HiddenIndexes {
  const rows = new Set<number>();
  const columns = new Set<number>();
  for (const [startTag, elementName] of worksheetXml.matchAll(HIDDEN_ELEMENT)) {
    if (elementName === 'row') {
      rows.add(readIndex(startTag, 'r'));
    } else {
      const lastIndex = Math.min(readIndex(startTag, 'max'), MAX_COLUMN_COUNT);
      for (let index = readIndex(startTag, 'min'); index <= lastIndex; index++) columns.add(index);
    }
  }
  return { rows, columns };
}
