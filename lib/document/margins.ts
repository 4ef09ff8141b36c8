import { PAGE_DIMENSIONS, POINTS_PER_MM, type PageSetup } from '@/lib/page/pageSetup';

export type MarginSide = keyof PageSetup['marginsPt'];

export const OPPOSITE_MARGIN_SIDES: [MarginSide, MarginSide][] = [
  ['top', 'bottom'],
  ['left', 'right'],
];

/** The width and height that margins must leave: enough for three columns of a few words. */
const MIN_CONTENT_LENGTH_MM = 80;

export function convertToMillimetres(lengthPt: number): number {
  return Math.round((10 * lengthPt) / POINTS_PER_MM) / 10;
}

/** Returns the most that `side` and its opposite may add up to, when they exceed it. */
export function findExceededMarginLimitMm(
  { pageSize, marginsPt }: PageSetup,
  side: MarginSide,
): number | null {
  const { widthPt, heightPt } = PAGE_DIMENSIONS[pageSize];
  const isVertical = side === 'top' || side === 'bottom';
  const totalPt = isVertical ? marginsPt.top + marginsPt.bottom : marginsPt.left + marginsPt.right;
  const limitMm =
    Math.round(convertToMillimetres(isVertical ? heightPt : widthPt)) - MIN_CONTENT_LENGTH_MM;
  return convertToMillimetres(totalPt) > limitMm ? limitMm : null;
}
