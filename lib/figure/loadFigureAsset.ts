import type { ImageAsset } from '@/lib/richText/assets';
import type { FigureNode } from '@/lib/richText/types';
import type { PictureServices } from '@/lib/services/pictureServices';
import type { DatabaseReader } from '@/lib/storage/database';
import { UnreadableRecordError } from '@/lib/storage/errors';
import { readFigure } from '@/lib/storage/figureRepository';

import { rasterizeFigure } from './render/rasterizeFigure';

/** Rasterises a stored figure at the printed size in `attrs`. An unreadable record is missing. */
export async function loadFigureAsset(
  services: Pick<PictureServices, 'loadGraphics'>,
  reader: DatabaseReader,
  attrs: FigureNode['attrs'],
): Promise<ImageAsset> {
  const figure = await readFigure(reader, attrs.figureId).catch((error: unknown) => {
    if (error instanceof UnreadableRecordError) return null;
    throw error;
  });
  if (!figure) return { status: 'missing' };
  const base64 = rasterizeFigure(await services.loadGraphics(), figure, attrs);
  return { status: 'loaded', mimeType: 'image/png', base64 };
}
