import type { ImageAsset } from '@/lib/richText/assets';
import type { FigureNode } from '@/lib/richText/types';
import type { PictureServices } from '@/lib/services/pictureServices';
import type { DatabaseReader } from '@/lib/storage/database';
import { readFigure } from '@/lib/storage/figureRepository';

import { rasterizeFigure } from './render/rasterizeFigure';

/** Rasterises a stored figure at the printed size in `attrs`. */
export async function loadFigureAsset(
  services: Pick<PictureServices, 'loadGraphics'>,
  reader: DatabaseReader,
  attrs: FigureNode['attrs'],
): Promise<ImageAsset> {
  const figure = await readFigure(reader, attrs.figureId);
  if (!figure) return { status: 'missing' };
  const base64 = rasterizeFigure(await services.loadGraphics(), figure, attrs);
  return { status: 'loaded', mimeType: 'image/png', base64 };
}
