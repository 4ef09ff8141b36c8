import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  ImageRun,
  TextRun,
  TextWrappingType,
  type IFloating,
  type IImageOptions,
  type XmlComponent,
} from 'docx';

import { i18n } from '@/lib/i18n';
import { PIXELS_PER_POINT } from '@/lib/page/pageSetup';
import { getImageKey } from '@/lib/richText/assets';
import type { ImageAttrs, ImageNode } from '@/lib/richText/types';

import { EMU_PER_POINT } from '../units';
import type { ExportContext } from './exportContext';

const WRAP_GAP_EMU = { side: 8 * EMU_PER_POINT, bottom: 4 * EMU_PER_POINT };

interface ImageSource extends Pick<IImageOptions, 'altText' | 'run'> {
  type: 'png' | 'jpg';
  data: Uint8Array;
}

function buildFloating(side: 'left' | 'right'): IFloating {
  const textSide = side === 'left' ? 'right' : 'left';
  return {
    horizontalPosition: { relative: 'column', align: side },
    verticalPosition: { relative: 'paragraph', offset: 0 },
    wrap: { type: TextWrappingType.SQUARE, side: textSide },
    margins: { [textSide]: WRAP_GAP_EMU.side, bottom: WRAP_GAP_EMU.bottom },
    allowOverlap: false,
  };
}

export function createImageRun(
  source: ImageSource,
  { widthPt, heightPt, wrap }: ImageAttrs,
  maxWidthPt: number,
): ImageRun {
  const scale = PIXELS_PER_POINT * Math.min(1, Math.max(maxWidthPt, 1) / widthPt);
  return new ImageRun({
    ...source,
    transformation: { width: widthPt * scale, height: heightPt * scale },
    floating: wrap === 'inline' ? undefined : buildFloating(wrap),
  });
}

export function convertImage(
  node: ImageNode,
  maxWidthPt: number,
  { assets, textHeightPt }: ExportContext,
): XmlComponent {
  const asset = assets.images[getImageKey(node)];
  if (asset?.status !== 'loaded') return new TextRun(i18n.t('missingImage', { ns: 'docx' }));
  const type = asset.mimeType === 'image/png' ? 'png' : 'jpg';
  const widthAtMaxHeightPt = (textHeightPt * node.attrs.widthPt) / node.attrs.heightPt;
  return createImageRun(
    { type, data: fromBase64(asset.base64) },
    node.attrs,
    Math.min(maxWidthPt, widthAtMaxHeightPt),
  );
}
