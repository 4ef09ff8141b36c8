import type { PictureNode } from '@/lib/richText/types';

/** Outlines in a square of 100 units. */
const OUTLINE_PATHS = {
  apple: 'M50 30C20 10 2 50 22 80q14 18 28 8q14 10 28-8C98 50 80 10 50 30q-2-14 10-22',
  boat: 'M8 70h84L76 90H24zM52 70V8l32 52H52M46 22L20 60h26z',
  fish: 'M6 50Q40 10 74 50L94 30v40L74 50Q40 90 6 50M34 32q10 18 0 36M22 45a2 2 0 1 0 .1 0',
  house: 'M6 48L50 10l44 38zM16 48v44h68V48M42 92V64h18v28',
  kite: 'M50 4l28 28l-28 42l-28-42zM50 4v70M22 32h56M50 74q-16 10 0 14t-8 9',
  star: 'M50 6l12 32l33 1l-26 21l9 33l-28-19l-28 19l9-33L5 39l33-1z',
  tree: 'M42 94V66C6 72 6 30 28 28C32 0 68 0 72 28C94 30 94 72 58 66v28z',
};
const PICTURE_SIZE_PX = 500;

export type WorksheetPictureName = keyof typeof OUTLINE_PATHS;
export const WORKSHEET_PICTURE_NAMES = Object.keys(OUTLINE_PATHS) as WorksheetPictureName[];

export function createWorksheetPicture(name: WorksheetPictureName, sizePt = 60): PictureNode {
  return {
    type: 'picture',
    attrs: { filePath: `pictures/${name}.png`, widthPt: sizePt, heightPt: sizePt, wrap: 'inline' },
  };
}

/** Returns a line drawing as a data URL. It needs a browser. */
export function drawWorksheetPicture(name: WorksheetPictureName): string {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = PICTURE_SIZE_PX;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas context');
  context.scale(PICTURE_SIZE_PX / 100, PICTURE_SIZE_PX / 100);
  context.lineWidth = 2.5;
  context.lineJoin = context.lineCap = 'round';
  context.stroke(new Path2D(OUTLINE_PATHS[name]));
  return canvas.toDataURL('image/png');
}
