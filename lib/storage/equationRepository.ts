import type { EquationRendering, RichTextAssets } from '@/lib/richText/assets';

import type { DatabaseReader, SqlValue, Transaction } from './database';

export const MAX_STORED_RENDERING_COUNT = 3000;
const MAX_STORED_ROW_LENGTH = 100_000;
const ROWS_PER_STATEMENT = 100;

/** `svg` is null for unsupported LaTeX. */
interface RenderingRow {
  key: string;
  svg: string | null;
  widthEm: number;
  heightEm: number;
  depthEm: number;
}

/** Returns the stored renderings among `equationKeys`. */
export async function readRenderings(
  reader: DatabaseReader,
  equationKeys: string[],
): Promise<RichTextAssets['equations']> {
  const rows = await reader.getAllAsync<RenderingRow>(
    `SELECT equation_key AS key, svg, width_em AS widthEm, height_em AS heightEm, depth_em AS depthEm
     FROM equation_renderings WHERE equation_key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(equationKeys)],
  );
  return Object.fromEntries(
    rows.map(({ key, svg, ...size }): [string, EquationRendering] => [
      key,
      svg === null ? { status: 'unsupported' } : { status: 'rendered', svg, ...size },
    ]),
  );
}

/** Stores `renderings`, except oversized ones, and evicts the oldest rows past the limit. */
export async function writeRenderings(
  transaction: Transaction,
  renderings: RichTextAssets['equations'],
): Promise<void> {
  const rows = Object.entries(renderings)
    .map(([key, rendering]): SqlValue[] =>
      rendering.status === 'rendered'
        ? [key, rendering.svg, rendering.widthEm, rendering.heightEm, rendering.depthEm]
        : [key, null, 0, 0, 0],
    )
    .filter((row) => row.join('').length <= MAX_STORED_ROW_LENGTH);

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await transaction.runAsync(
      `INSERT OR REPLACE INTO equation_renderings (equation_key, svg, width_em, height_em, depth_em)
       VALUES ${batch.map(() => '(?, ?, ?, ?, ?)').join(', ')}`,
      batch.flat(),
    );
  }
  await transaction.runAsync(
    'DELETE FROM equation_renderings WHERE id <= (SELECT MAX(id) FROM equation_renderings) - ?',
    [MAX_STORED_RENDERING_COUNT],
  );
}
