import type { ImageAsset } from '@/lib/richText/assets';
import type { FigureNode } from '@/lib/richText/types';
import type { PictureServices } from '@/lib/services/pictureServices';
import type { Database } from '@/lib/storage/database';
import {
  readFigure,
  readFigureRendering,
  writeFigureRendering,
} from '@/lib/storage/figureRepository';
import { runOptionalWrite } from '@/lib/storage/optionalWrite';

import { rasterizeFigure } from './render/rasterizeFigure';

/** Returns a stored figure as a PNG at the printed size in `attrs`, and keeps it for later launches. */
export async function loadFigureAsset(
  services: Pick<PictureServices, 'loadGraphics'>,
  database: Database,
  attrs: FigureNode['attrs'],
): Promise<ImageAsset> {
  const storedBase64 = await readFigureRendering(database, attrs);
  if (storedBase64) return { status: 'loaded', mimeType: 'image/png', base64: storedBase64 };

  const figure = await readFigure(database, attrs.figureId);
  if (!figure) return { status: 'missing' };
  const base64 = await rasterizeFigure(await services.loadGraphics(), figure, attrs);
  runOptionalWrite(database, (transaction) => writeFigureRendering(transaction, attrs, base64));
  return { status: 'loaded', mimeType: 'image/png', base64 };
}
