import { createRange } from '@/lib/common/createRange';
import { createBlockLine, sliceLine, type Line } from '@/lib/questionImport/text/line';
import { createParagraph, createTable, createTableCell } from '@/lib/richText/builders';
import type { TableCellNode, TableNode } from '@/lib/richText/types';

const TABLE_ROW = /^\|.*\|$/;
/** The row under a table's header: `|---|:-:|`. */
const DELIMITER_ROW = /^\|(?: *:?-+:? *\|)+$/;
const TABLE_CELL = /\|[^|]*(?=\|)/g;

function splitRow(line: Line): TableCellNode[] {
  return [...line.text.matchAll(TABLE_CELL)].map(({ 0: source, index }) =>
    createTableCell([createParagraph(sliceLine(line, index + 1, index + source.length).nodes)]),
  );
}

/** Short rows are padded with empty cells. */
function buildTable(rowLines: Line[]): TableNode {
  const rows = rowLines.map(splitRow);
  const columnIndexes = createRange(Math.max(...rows.map((cells) => cells.length)));
  return createTable(
    rows.map((cells) => columnIndexes.map((index) => cells[index] ?? createTableCell([]))),
  );
}

export function parseMarkdownTables(lines: Line[]): Line[] {
  let tableEnd = 0;
  return lines.flatMap((line, index) => {
    if (index < tableEnd) return [];
    if (!TABLE_ROW.test(line.text) || !DELIMITER_ROW.test(lines[index + 1]?.text ?? ''))
      return line;
    tableEnd = index + 2;
    while (TABLE_ROW.test(lines[tableEnd]?.text ?? '')) tableEnd++;
    return createBlockLine(buildTable([line, ...lines.slice(index + 2, tableEnd)]));
  });
}
