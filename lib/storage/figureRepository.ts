import { figureSchema, type Figure } from '@/lib/figure/figure';
import type { FigureNode } from '@/lib/richText/types';

import type { DatabaseReader, Transaction } from './database';
import { tryParseJsonColumn } from './jsonColumn';
import type { SettingDefinition } from './settingRepository';
import { upsertRow } from './upsertRow';

export interface FigureRecord extends Figure {
  id: string;
  /** The width chosen in the studio. A node that refers to the figure has its own size. */
  widthPt: number;
}

/** The unsaved edit of the figure `figureId`, or of a new figure for `null`. */
export function defineDraftSetting(figureId: string | null): SettingDefinition<Figure | null> {
  return { key: `figure.draft.${figureId ?? 'new'}`, schema: figureSchema, defaultValue: null };
}

/** Returns `null` for a missing or unreadable figure, so that the text around it still opens. */
export async function readFigure(reader: DatabaseReader, figureId: string): Promise<Figure | null> {
  const row = await reader.getFirstAsync<{ content: string }>(
    'SELECT content FROM figures WHERE id = ?',
    [figureId],
  );
  return row && tryParseJsonColumn(figureSchema, row.content);
}

/** Several nodes may refer to one figure, so an edit must be written under a new id. */
export async function writeFigure(
  transaction: Transaction,
  { id, widthPt, objects, axes }: FigureRecord,
): Promise<void> {
  const content = JSON.stringify({ objects, axes });
  await upsertRow(transaction, 'figures', { id, width_pt: widthPt, content });
}

/** Returns the base64 PNG stored for the figure at this width, to the nearest point. */
export async function readFigureRendering(
  reader: DatabaseReader,
  { figureId, widthPt }: FigureNode['attrs'],
): Promise<string | null> {
  const row = await reader.getFirstAsync<{ pngBase64: string }>(
    'SELECT png_base64 AS pngBase64 FROM figure_renderings WHERE id = ? AND width_pt = ?',
    [figureId, Math.round(widthPt)],
  );
  return row && row.pngBase64;
}

export async function writeFigureRendering(
  transaction: Transaction,
  { figureId, widthPt }: FigureNode['attrs'],
  pngBase64: string,
): Promise<void> {
  await upsertRow(transaction, 'figure_renderings', {
    id: figureId,
    width_pt: Math.round(widthPt),
    png_base64: pngBase64,
  });
}
